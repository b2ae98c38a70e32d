// Holds recent pressure readings, as heights, until the fixes that they belong to arrive.
import { BAROMETER } from '../../../config/height.js';
import { roundTo } from '../../../utils/numbers.js';
import { blend } from '../maths.js';

// The standard atmosphere. Only changes in the result are used, so the day's weather does not matter.
const heightAtPressureM = (hPa) => 44330 * (1 - (hPa / 1013.25) ** (1 / 5.255));

export function addPressure(readings, { t, hPa }) {
  const isPlausible = Number.isFinite(hPa) && hPa >= BAROMETER.minHPa && hPa <= BAROMETER.maxHPa;
  if (!isPlausible) return readings;
  const heightM = heightAtPressureM(hPa);
  const last = readings.at(-1);
  if (!last || Math.abs(t - last.t) >= BAROMETER.binMs) {
    return [...readings.slice(1 - BAROMETER.maxReadings), { t, m: roundTo(heightM, 2), count: 1 }];
  }
  const count = last.count + 1;
  return [...readings.slice(0, -1), { t: last.t, m: roundTo(blend(last.m, heightM, 1 / count), 2), count }];
}

/** The barometer's height at a fix's time, or null if it was silent then. */
export function barometerHeightAt(readings, t) {
  let nearest = null;
  for (const reading of readings) {
    if (Math.abs(reading.t - t) <= (nearest ? Math.abs(nearest.t - t) : BAROMETER.freshMs)) nearest = reading;
  }
  return nearest?.m ?? null;
}

export const forgetPressureBefore = (readings, t) =>
  readings.filter((reading) => reading.t >= t - BAROMETER.freshMs);
