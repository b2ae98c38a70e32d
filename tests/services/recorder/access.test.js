import { PERMISSIONS, locator } from '../../doubles/packages/expo-location';
import { freshInstall } from '../../support/phone';
import { START_T, go, simulateRide } from '../../support/rides';
import { freezeClock, launchApp } from '../../support/runningApp';

const trouble = () => require('../../../src/services/recorder/sources').getLocationTrouble();

beforeEach(() => {
  freshInstall();
  freezeClock(START_T);
});

test.each([
  ['denied', { permission: PERMISSIONS.notAsked }],
  ['blocked', { permission: PERMISSIONS.notAsked, answer: PERMISSIONS.deniedForGood }],
  ['approximate', { permission: PERMISSIONS.coarseOnAndroid }],
  ['approximate', { permission: PERMISSIONS.reducedOnIos }],
  ['servicesOff', { hasServices: false }],
])('Start answers "%s" and makes no trip', async (expected, phone) => {
  Object.assign(locator, phone);
  const app = launchApp();
  expect(await app.startTrip()).toBe(expected);
  expect(await app.rows('SELECT id FROM trips')).toEqual([]);
  expect(locator.tasks.size).toBe(0);
});

test('updates that cannot start leave no trip', async () => {
  const app = launchApp();
  locator.isAppInFront = false;
  await expect(app.startTrip()).rejects.toThrow('Foreground service');
  expect(await app.rows('SELECT id FROM trips')).toEqual([]);
});

test('Start asks for a fix each second, with no pausing or deferral by the system', async () => {
  Object.assign(locator, { permission: PERMISSIONS.notAsked, answer: PERMISSIONS.granted });
  expect(await launchApp().startTrip()).toBeNull();
  expect([...locator.tasks.values()]).toEqual([
    {
      accuracy: 6,
      timeInterval: 1000,
      distanceInterval: 0,
      deferredUpdatesInterval: Number.MIN_SAFE_INTEGER,
      activityType: 4,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({ notificationTitle: expect.any(String) }),
    },
  ]);
});

test('access that is already granted is not requested again', async () => {
  expect(await launchApp().startTrip()).toBeNull();
  expect(locator.requests).toBe(0);
});

test('Android 13 is asked for the recording notification, and a refusal does not stop the trip', async () => {
  const app = launchApp();
  const { PermissionsAndroid, Platform } = require('react-native');
  Object.defineProperties(Platform, { OS: { value: 'android' }, Version: { value: 33 } });
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  expect(await app.startTrip()).toBeNull();
  expect(request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
  expect((await app.view()).phase).toBe('recording');
});

test('access lost mid-trip is named, keeps the trip, and updates start again when it is back', async () => {
  const app = launchApp();
  await app.startTrip();
  await app.deliver(simulateRide([go(100, 2)]).events);
  locator.permission = PERMISSIONS.deniedForGood;
  await app.checkSources();
  expect(trouble()).toBe('blocked');
  expect(await app.view()).toMatchObject({ phase: 'recording', distanceM: expect.closeTo(100, -1) });

  locator.permission = PERMISSIONS.granted;
  await app.checkSources();
  await app.checkSources();
  expect(trouble()).toBeNull();
  expect(locator.starts).toBe(2);
});

test('positions before a trip move the map and never prompt', async () => {
  const app = launchApp();
  const stop = require('../../../src/services/recorder/preview').startPreview();
  await new Promise((resolve) => setTimeout(resolve, 0));
  const [watcher] = locator.watchers;
  await watcher({ timestamp: START_T, coords: { latitude: 1, longitude: 2, accuracy: 5 } });
  expect((await app.getRecorder()).state).toMatchObject({
    trip: null,
    gps: { position: { lat: 1, lon: 2 } },
  });
  stop();
  await new Promise((resolve) => setTimeout(resolve, 0));
  expect(locator.watchers.size).toBe(0);
});
