/** Work that outlives its request. Failures are logged, and shutdown waits for what is under way. */
export function createBackground(log) {
  const running = new Set();
  return {
    run(what, work) {
      const task = work()
        .catch((err) => log.error({ err }, `${what} failed`))
        .finally(() => running.delete(task));
      running.add(task);
    },
    async settled() {
      while (running.size) await Promise.all(running);
    },
  };
}
