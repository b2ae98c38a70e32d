// Like the real store, it refuses odd names, and a locked phone can read only what was written to allow that.
globalThis.keychain ??= { items: new Map(), isLocked: false, failure: null };

export const { keychain } = globalThis;
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';

function checkAccess(name) {
  if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key provided to SecureStore.');
  if (keychain.failure) throw new Error(keychain.failure);
}

export async function setItemAsync(name, value, { keychainAccessible } = {}) {
  checkAccess(name);
  keychain.items.set(name, { value, keychainAccessible });
}

export async function getItemAsync(name) {
  checkAccess(name);
  const item = keychain.items.get(name);
  if (item && keychain.isLocked && item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
    throw new Error('User interaction is not allowed.');
  }
  return item?.value ?? null;
}

export async function deleteItemAsync(name) {
  checkAccess(name);
  keychain.items.delete(name);
}
