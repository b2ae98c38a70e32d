import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createListeners } from '../../utils/listeners';
import { isAppInFront } from '../appFront';
import { logError } from '../log';

const TASK = 'trip-recording';

// With the defaults, Android spaces fixes 25 to 100 m apart, and iOS pauses by itself and never resumes.
const OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // This tells iOS that the ride need not follow roads.
  activityType: Location.ActivityType.OtherNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // In the background, iOS holds a fix back until it is this much newer than the last. At the default of 0, one
  // stamp from the future would hold back all that follow. Android's patch mends the same test.
  ...(Platform.OS === 'ios' && { deferredUpdatesInterval: Number.MIN_SAFE_INTEGER }),
  foregroundService: {
    notificationTitle: 'A trip is open',
    notificationBody: 'Open the app to pause or stop it.',
    notificationColor: '#C9A84C',
  },
};

const deliveries = createListeners();

// Android destroys a runtime that it started with no screen whenever no task is running 2 s after one has finished,
// even while fixes keep coming. So the first task there stays unfinished until a screen or the trip's end takes over.
let releaseRuntime;
let runtimeReleased = new Promise((resolve) => (releaseRuntime = resolve));

function holdRuntime() {
  const released = runtimeReleased;
  runtimeReleased = null;
  return Platform.OS === 'android' && !isAppInFront() ? released : null;
}

export const recordsInBackground = true;

/** Timers stand still on a locked Android phone, so work that falls due there must look at each delivery. */
export const onLocationDelivery = deliveries.listen;

/** Call at module scope: the system unregisters a task that is not defined when its event comes. */
export function receiveLocations(onLocations) {
  defineTask(TASK, async ({ data, error }) => {
    // An iOS error comes with no locations, and must not end the trip.
    if (error) logError('location', error);
    deliveries.tell();
    await Promise.all([holdRuntime(), onLocations(data?.locations ?? [])]);
  });
}

/** Android allows this only while the app is in front. */
export function startUpdates() {
  releaseRuntime();
  return Location.startLocationUpdatesAsync(TASK, OPTIONS);
}

export const areUpdatesRunning = () => Location.hasStartedLocationUpdatesAsync(TASK);

export async function stopUpdates() {
  if (await areUpdatesRunning()) await Location.stopLocationUpdatesAsync(TASK);
  releaseRuntime();
}

/** Positions for the map before a trip. On iOS their altitude is on another datum, so they never join one. */
export async function watchLocation(onLocation) {
  const options = { accuracy: Location.Accuracy.High, timeInterval: 1000, distanceInterval: 0 };
  // Left to itself, Android raises a settings dialog each time.
  const subscription = await Location.watchPositionAsync(
    { ...options, mayShowUserSettingsDialog: false },
    onLocation,
  );
  return () => subscription.remove();
}
