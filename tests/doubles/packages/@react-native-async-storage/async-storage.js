// A global, so that it outlives the `jest.resetModules()` that stands for killing the app.
export const storedItems = (globalThis.asyncStorageItems ??= new Map());

export default {
  getItem: async (key) => storedItems.get(key) ?? null,
  setItem: async (key, value) => void storedItems.set(key, value),
};
