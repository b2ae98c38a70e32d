/** Runs async jobs one at a time, in order. A failed job rejects for its own caller only. */
export function createQueue() {
  let last = Promise.resolve();
  return function enqueue(job) {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
