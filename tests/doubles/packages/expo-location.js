// expo-location as it behaves on a phone. The phone's state is a global, so it outlives `killApp()`.
const GRANTED = { granted: true, canAskAgain: true, android: { accuracy: 'fine' } };

export const PERMISSIONS = {
  granted: GRANTED,
  notAsked: { granted: false, canAskAgain: true },
  deniedForGood: { granted: false, canAskAgain: false },
  coarseOnAndroid: { ...GRANTED, android: { accuracy: 'coarse' } },
  reducedOnIos: { granted: true, canAskAgain: true, ios: { accuracy: 'reduced' } },
};

const freshPhone = () => ({
  permission: GRANTED,
  answer: null,
  hasServices: true,
  isAppInFront: true,
  // Task name to options. A registration outlives a restart.
  tasks: new Map(),
  starts: 0,
  requests: 0,
  watchers: new Set(),
});

export const locator = (globalThis.locator ??= freshPhone());

export const resetLocator = () => Object.assign(locator, freshPhone());

export const Accuracy = { High: 4, BestForNavigation: 6 };

export const ActivityType = { OtherNavigation: 4 };

export const getForegroundPermissionsAsync = async () => locator.permission;

export async function requestForegroundPermissionsAsync() {
  locator.requests += 1;
  if (locator.permission.canAskAgain) locator.permission = locator.answer ?? locator.permission;
  return locator.permission;
}

export const hasServicesEnabledAsync = async () => locator.hasServices;

// With the services off, Android starts without complaint and delivers nothing.
export async function startLocationUpdatesAsync(task, options) {
  if (!locator.permission.granted) throw new Error('Not authorized to use background location services');
  if (!locator.isAppInFront) throw new Error('Foreground service cannot be started in the background');
  locator.tasks.set(task, options);
  locator.starts += 1;
}

export const hasStartedLocationUpdatesAsync = async (task) => locator.tasks.has(task);

export async function stopLocationUpdatesAsync(task) {
  if (!locator.tasks.delete(task)) throw new Error(`Task '${task}' not found`);
}

export async function watchPositionAsync(options, onLocation) {
  locator.watchers.add(onLocation);
  return { remove: () => locator.watchers.delete(onLocation) };
}
