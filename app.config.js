import { withInfoPlist, withMainActivity } from 'expo/config-plugins.js';
import { LINK_SCHEME } from './src/config/handsFree.js';

const NAME = 'Wheelchair Trip Tracker';
const APP_ID = 'app.wheelchairtriptracker';
const NEAR_BLACK = '#0A0A0F';

const LOCATION_REASON =
  'Your location is used to record your trips, also while the screen is locked. It stays on this device.';
const MOTION_REASON = 'The barometer is used to measure slopes more steadily than GPS can alone.';
const BLUETOOTH_REASON = 'Bluetooth is used to listen to your battery monitor. Nothing is sent to it.';

function readGoogleMapsKey() {
  const key = process.env.GOOGLE_MAPS_API_KEY?.trim();
  if (!key) return undefined;
  // A placeholder would pass for a key, and Android would then crash as the first map opens.
  if (!/^AIza[\w-]{35}$/.test(key)) {
    throw new Error('GOOGLE_MAPS_API_KEY is not a Google key (39 characters, starting with AIza).');
  }
  return key;
}

// expo-task-manager adds this mode for periodic fetching, which the app never does.
const withoutFetchMode = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });

const END_OF_ON_CREATE = '    super.onCreate(null)\n';
const LINKS_ACTING_ONCE = `    // Android hands a rebuilt activity the link that first opened it, which must not act again.
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      intent.setData(null)
    }
${END_OF_ON_CREATE}  }

  // React Native drops a link that comes before JavaScript is running, so it is kept as the launch link.
  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
`;

const withLinksActingOnce = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(LINKS_ACTING_ONCE)) return mod;
    if (!contents.includes(END_OF_ON_CREATE))
      throw new Error('MainActivity is not the one that app.config.js edits.');
    mod.modResults.contents = contents.replace(END_OF_ON_CREATE, LINKS_ACTING_ONCE);
    return mod;
  });

const icon = (name) => `./assets/icons/${name}.png`;
const androidPermissions = (...names) => names.map((name) => `android.permission.${name}`);
const googleMapsKey = readGoogleMapsKey();

export default {
  name: NAME,
  slug: 'wheelchair-trip-tracker',
  scheme: LINK_SCHEME,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: NEAR_BLACK,
  icon: icon('icon'),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Documents has no such setting: src/services/backup.ios.js excludes it at start-up.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: icon('adaptive'),
      monochromeImage: icon('monochrome'),
      backgroundColor: NEAR_BLACK,
    },
    allowBackup: false,
    // Without RECEIVE_BOOT_COMPLETED, Android kills the app at the first background fix (expo/expo 48935).
    permissions: androidPermissions('RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'),
    // The template and the libraries add these, and the app uses none of them.
    blockedPermissions: androidPermissions(
      'ACTIVITY_RECOGNITION',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ),
  },
  web: { output: 'single', lang: 'en-GB', themeColor: NEAR_BLACK, favicon: icon('favicon') },
  plugins: [
    // The first in this list is the last to run.
    withoutFetchMode,
    withLinksActingOnce,
    // Built with Xcode 27, an app without scenes is ended at launch (expo/expo 46664).
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: icon('adaptive'), imageWidth: 280, backgroundColor: NEAR_BLACK }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        // Never asked for, but the App Store wants a text for every request that a library could make.
        locationAlwaysAndWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: LOCATION_REASON,
        motionUsagePermission: MOTION_REASON,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        androidForegroundServiceIcon: icon('notification'),
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_REASON }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'react-native-ble-plx',
      { bluetoothAlwaysPermission: BLUETOOTH_REASON, neverForLocation: false, isBackgroundEnabled: false },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    ['expo-secure-store', { faceIDPermission: false }],
    // The app is in English, and a right-to-left phone would mirror it and the marks on its map.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
};
