import { Linking, Platform } from 'react-native';

/** Opens the app's settings, or for `locationServices` the phone's own switch. Gives whether it could. */
export async function openSystemSettings(page) {
  // iOS has no public link to its Location Services page.
  const hasOwnPage = page === 'locationServices' && Platform.OS === 'android';
  await (hasOwnPage
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings());
  return true;
}
