let deliver = null;
let stopWatching = null;

export const recordsInBackground = false;

// A browser's timers keep running.
export const onLocationDelivery = () => () => {};

export function receiveLocations(onLocations) {
  deliver = onLocations;
}

// expo-location's watcher does not ask a browser for high accuracy.
export async function watchLocation(onLocation) {
  const id = navigator.geolocation.watchPosition(onLocation, null, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(id);
}

export async function stopUpdates() {
  stopWatching?.();
  stopWatching = null;
}

export async function startUpdates() {
  await stopUpdates();
  stopWatching = await watchLocation((location) => deliver([location]));
}

export const areUpdatesRunning = async () => stopWatching !== null;
