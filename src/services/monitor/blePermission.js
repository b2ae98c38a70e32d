import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12 = 31;

function neededOnAndroid() {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  // Android 12 ignores a request for fine location without coarse, and reading a name needs "connect".
  const location = [ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION];
  return Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ...location] : location;
}

/** iOS prompts when the manager is made, and tells of a refusal through its state. */
export async function mayScan() {
  if (Platform.OS !== 'android') return true;
  const grants = await Promise.all(neededOnAndroid().map((name) => PermissionsAndroid.check(name)));
  return grants.every(Boolean);
}

export const askToScan = () => PermissionsAndroid.requestMultiple(neededOnAndroid());
