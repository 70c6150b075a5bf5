/** Returns a function that runs async tasks one after another, whether or not they succeed. */
export function createTurns() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
