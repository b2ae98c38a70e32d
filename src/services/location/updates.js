import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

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
  foregroundService: {
    notificationTitle: 'A trip is open',
    notificationBody: 'Open the app to pause or stop it.',
    notificationColor: '#C9A84C',
  },
};

export const recordsInBackground = true;

/** Call at module scope: the system unregisters a task that is not defined when its event comes. */
export function receiveLocations(onLocations) {
  // An iOS error comes with no locations, and must not end the trip.
  defineTask(TASK, ({ data }) => onLocations(data?.locations ?? []));
}

/** Android allows this only while the app is in front. */
export const startUpdates = () => Location.startLocationUpdatesAsync(TASK, OPTIONS);

export const areUpdatesRunning = () => Location.hasStartedLocationUpdatesAsync(TASK);

export async function stopUpdates() {
  if (await areUpdatesRunning()) await Location.stopLocationUpdatesAsync(TASK);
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
