import * as SecureStore from 'expo-secure-store';

// The default would make the key unreadable while the phone is locked, and let it travel in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// A name may hold only letters, digits, ".", "-" and "_", and an imported device's id could hold anything.
const nameOf = (deviceId) =>
  `monitorKey.${deviceId.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`)}`;

/** The key of a device's monitor, or null. */
export const readMonitorKey = (deviceId) => SecureStore.getItemAsync(nameOf(deviceId), OPTIONS);

export const storeMonitorKey = (deviceId, keyHex) =>
  SecureStore.setItemAsync(nameOf(deviceId), keyHex, OPTIONS);

export const forgetMonitorKey = (deviceId) => SecureStore.deleteItemAsync(nameOf(deviceId), OPTIONS);
