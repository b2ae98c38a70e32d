// A browser has no secure store. It hears only the stand-in, whose key is no secret, and only a key that
// has read the monitor's frames is ever stored.
const nameOf = (deviceId) => `monitorKey.${deviceId}`;

export const readMonitorKey = async (deviceId) => localStorage.getItem(nameOf(deviceId));

export const storeMonitorKey = async (deviceId, keyHex) => localStorage.setItem(nameOf(deviceId), keyHex);

export const forgetMonitorKey = async (deviceId) => localStorage.removeItem(nameOf(deviceId));
