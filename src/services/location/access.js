import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

const NOTIFICATIONS_ASKED_FROM_API = 33;

// An approximate grant reports `granted` too.
const isApproximate = ({ android, ios }) => android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';

async function troubleWith(permission) {
  // With the services off, iOS also reports the permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  if (!permission.granted) return permission.canAskAgain ? 'denied' : 'blocked';
  return isApproximate(permission) ? 'approximate' : null;
}

/** What keeps a trip from being recorded: denied, blocked, approximate, servicesOff, or null. It never prompts. */
export const checkLocationAccess = async () => troubleWith(await Location.getForegroundPermissionsAsync());

export async function askLocationAccess() {
  // On Android even a request for what is already granted sends the app to the background for a moment.
  const trouble =
    (await checkLocationAccess()) && (await troubleWith(await Location.requestForegroundPermissionsAsync()));
  // Android shows the recording notification only with this. A trip records either way.
  if (!trouble && Platform.OS === 'android' && Platform.Version >= NOTIFICATIONS_ASKED_FROM_API) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
  return trouble;
}
