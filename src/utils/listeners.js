/** A list of callbacks. `listen` returns the function that takes its callback off the list. */
export function createListeners() {
  const callbacks = new Set();
  return {
    listen(callback) {
      callbacks.add(callback);
      return () => {
        callbacks.delete(callback);
      };
    },
    tell(...news) {
      [...callbacks].forEach((callback) => callback(...news));
    },
  };
}
