import { Barometer, Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { PRESSURE_EVERY_MS } from '../config/sounds';
import { createListeners } from '../utils/listeners';
import { onAppFrontChange } from './appFront';
import { now } from './clock';
import { logError } from './log';

const grants = createListeners();

// On iOS the barometer claims to be granted, yet prompts once it is listened to. The pedometer reports the true
// state of the same motion permission. Android needs none.
async function accessThrough(readPermission) {
  if (!(await Barometer.isAvailableAsync())) return 'absent';
  if (Platform.OS !== 'ios') return 'granted';
  const { granted, canAskAgain } = await readPermission();
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

/** 'absent', 'unasked', 'denied' or 'granted'. It never prompts. */
export const getBarometerAccess = () => accessThrough(Pedometer.getPermissionsAsync);

export async function askForBarometer() {
  const access = await accessThrough(Pedometer.requestPermissionsAsync);
  grants.tell();
  return access;
}

/** Gives pressure events where that needs no prompt, also once it is allowed mid-ride. Returns how to stop. */
export function startBarometer(onPressure) {
  let subscription = null;
  let isStopped = false;

  function report({ pressure }) {
    if (pressure > 0) onPressure({ type: 'pressure', t: now(), hPa: pressure });
  }

  async function subscribe() {
    try {
      if ((await getBarometerAccess()) !== 'granted' || isStopped) return;
      subscription?.remove();
      Barometer.setUpdateInterval(PRESSURE_EVERY_MS);
      subscription = Barometer.addListener(report);
    } catch (error) {
      // The ride goes on with GPS altitude alone.
      logError('barometer', error);
    }
  }

  // The system may have dropped the sensor while the app was away, or the rider allowed it in Settings.
  const stops = [grants.listen(subscribe), onAppFrontChange((isInFront) => isInFront && subscribe())];
  subscribe();
  return () => {
    isStopped = true;
    stops.forEach((stop) => stop());
    subscription?.remove();
  };
}
