import { Worker } from 'node:worker_threads';

/** A connection in its own thread. Queries are answered in the order they were sent. */
export function openThread(path) {
  const worker = new Worker(new URL('./worker.js', import.meta.url), {
    workerData: { path },
    execArgv: [],
  });
  const exited = new Promise((resolve) => worker.once('exit', resolve));
  const waiting = [];
  let failure;

  function fail(error) {
    failure ??= Object.assign(new Error(error.message ?? error.code), { code: error.code });
    for (const { reject } of waiting.splice(0)) reject(failure);
  }

  worker.on('error', fail);
  exited.then(() => fail({ message: 'The database is closed' }));
  worker.on('message', ({ result, error }) => {
    const { resolve, reject } = waiting.shift();
    if (error) reject(Object.assign(new Error(error.message), { code: error.code }));
    else resolve(result);
  });

  return {
    run: ({ sql, parameters = [] }) =>
      new Promise((resolve, reject) => {
        if (failure) throw failure;
        worker.postMessage({ sql, parameters });
        waiting.push({ resolve, reject });
      }),
    close() {
      worker.postMessage(null);
      return exited;
    },
  };
}
