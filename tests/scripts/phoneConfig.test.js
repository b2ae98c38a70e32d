import { spawnSync } from 'node:child_process';

const TEST_KEY = `AIza${'x'.repeat(35)}`;

function runNode(args, env) {
  const { status, stdout, stderr } = spawnSync(process.execPath, args, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...env },
  });
  if (status !== 0) throw new Error(stderr);
  return JSON.parse(stdout);
}

function generate(googleMapsKey) {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const { extra, ios, _internal } = runNode(args, { GOOGLE_MAPS_API_KEY: googleMapsKey });
  const { manifest } = _internal.modResults.android.manifest;
  const [application] = manifest.application;
  return { extra, ios, manifest, application, plist: _internal.modResults.ios.infoPlist };
}

const nameOf = (element) => element.$['android:name'];
const permissionsWhere = ({ manifest }, matches) =>
  manifest['uses-permission']
    .filter((element) => matches(element.$))
    .map((element) => nameOf(element).replace('android.permission.', ''))
    .sort();
const mapsKeyIn = ({ application }) =>
  application['meta-data'].find((element) => nameOf(element) === 'com.google.android.geo.API_KEY')?.$[
    'android:value'
  ];

let build;
beforeAll(() => {
  build = generate('');
});

describe('the Android manifest', () => {
  test('asks for what recording, sound and the monitor need, and no more', () => {
    expect(permissionsWhere(build, (attributes) => attributes['tools:node'] !== 'remove')).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('removes the permissions that libraries bring along', () => {
    expect(permissionsWhere(build, (attributes) => attributes['tools:node'] === 'remove')).toEqual([
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('does not mark scans as never for location, which would hide some broadcasts', () => {
    expect(permissionsWhere(build, (attributes) => 'android:usesPermissionFlags' in attributes)).toEqual([]);
  });

  test('takes hands-free links', () => {
    const schemes = build.application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
    expect(schemes.map(({ $ }) => $['android:scheme'])).toContain('wheelchairtrip');
  });

  test('turns cloud backup off', () => {
    expect(build.application.$['android:allowBackup']).toBe('false');
  });

  test('allows both orientations', () => {
    expect(build.application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  test('declares the service that keeps music playing', () => {
    const types = build.application.service.map((service) => service.$['android:foregroundServiceType']);
    expect(types).toEqual(['mediaPlayback']);
  });
});

describe('Info.plist', () => {
  test('lets location and audio run in the background, and not Bluetooth', () => {
    expect([...build.plist.UIBackgroundModes].sort()).toEqual(['audio', 'location']);
  });

  test('adopts scenes, without which iOS 27 ends the app at launch', () => {
    expect(build.plist.UIApplicationSceneManifest.UISceneConfigurations).toEqual({
      UIWindowSceneSessionRoleApplication: [
        expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }),
      ],
    });
  });

  test.each([
    ['NSLocationWhenInUseUsageDescription', /record your trips/],
    ['NSLocationAlwaysAndWhenInUseUsageDescription', /record your trips/],
    ['NSMotionUsageDescription', /barometer/],
    ['NSBluetoothAlwaysUsageDescription', /battery monitor/],
  ])('gives the real reason in %s', (key, reason) => {
    expect(build.plist[key]).toMatch(reason);
  });

  test.each(['NSMicrophoneUsageDescription', 'NSFaceIDUsageDescription'])('has no %s', (key) => {
    expect(build.plist).not.toHaveProperty(key);
  });

  test('keeps preferences out of iCloud', () => {
    expect(build.plist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('allows tablets and both orientations', () => {
    expect(build.ios.supportsTablet).toBe(true);
    expect(build.plist.UISupportedInterfaceOrientations).toEqual(
      expect.arrayContaining(['UIInterfaceOrientationPortrait', 'UIInterfaceOrientationLandscapeLeft']),
    );
  });
});

describe('the Google Maps key', () => {
  test('is absent by default, and the app is told so', () => {
    expect(mapsKeyIn(build)).toBeUndefined();
    expect(build.extra.hasGoogleMapsKey).toBe(false);
  });

  test('reaches the manifest, while the app is told only that there is one', () => {
    const withKey = generate(` ${TEST_KEY}\n`);
    expect(mapsKeyIn(withKey)).toBe(TEST_KEY);
    expect(withKey.extra).toEqual({ hasGoogleMapsKey: true });
  });

  test('is refused if it is a placeholder', () => {
    expect(() => generate('YOUR_KEY_HERE')).toThrow('GOOGLE_MAPS_API_KEY is not a Google key');
  });
});

test.each([
  ['ios', true],
  ['android', false],
])('react-native-blob-util is linked on %s: %s', (platform, isLinked) => {
  const autolinking = require.resolve('expo/bin/autolinking');
  const { dependencies } = runNode([autolinking, 'react-native-config', '--platform', platform, '--json']);
  expect(dependencies).toHaveProperty('react-native-ble-plx');
  expect('react-native-blob-util' in dependencies).toBe(isLinked);
});
