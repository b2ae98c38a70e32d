// Plays a ride's events into the doubles of the phone's own sensors.
import { playFor, playingPlayers } from '../doubles/packages/expo-audio';
import { emitMotion, emitPressure } from '../doubles/packages/expo-sensors';
import { advertise } from '../doubles/packages/react-native-ble-plx';
import { isAndroid, isAway } from '../doubles/system';
import { asLocation } from './runningApp';
import { SHUNT } from './shunt';

// A phone tells north as a part of each motion event.
let north;

const SENSORS = {
  fix: (fix) => require('expo-task-manager').runTasks({ data: { locations: [asLocation(fix)] } }),
  pressure: ({ hPa }) => emitPressure(hPa),
  tilt: ({ shake, ...up }) => emitMotion(up, { north, shake }),
  north: (event) => void (north = event),
  frame: ({ data }) => advertise({ id: SHUNT.address, manufacturerData: data }),
};

async function moveClockTo(t) {
  const ms = t - Date.now();
  if (ms <= 0) return;
  // Away from the front, Android runs no timers.
  if (isAndroid() && isAway()) jest.setSystemTime(t);
  else await jest.advanceTimersByTimeAsync(ms);
  if (playingPlayers().length > 0) await playFor(ms / 1000);
}

/** `events` are in order, and each is given at its own `t`. */
export async function senseRide(events) {
  for (const event of events) {
    await moveClockTo(event.t);
    await SENSORS[event.type](event);
  }
}
