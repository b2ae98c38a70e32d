// Holds what the phone's height sensors have read, and gives each fix its height. Fixes can come late and in
// batches, so a reading waits here and is matched to its fix by time.
import { BAROMETER, MAX_ALTITUDE_ERROR_M, MAX_HEIGHT_M, READINGS } from '../../config/height.js';
import { roundTo } from '../../utils/numbers.js';
import { isKnownWithin } from './fix.js';
import {
  addTilt,
  closeTiltBin,
  createMount,
  isDirection,
  isTiltBinFull,
  isTiltBinReady,
} from './height/tilt/mount.js';
import { blend } from './maths.js';

export const createHeightSources = (device) => ({
  pressures: [],
  tilts: [],
  mount: device?.isPhoneMounted ? createMount() : null,
  tiltBin: null,
  north: null,
});

const appended = (readings, reading) => [...readings.slice(1 - READINGS.maxCount), reading];
const notBefore = (readings, t) => readings.filter((reading) => reading.t >= t - READINGS.freshMs);

function readingAt(readings, t) {
  let nearest = null;
  for (const reading of readings) {
    if (Math.abs(reading.t - t) <= (nearest ? Math.abs(nearest.t - t) : READINGS.freshMs)) nearest = reading;
  }
  return nearest;
}

// The standard atmosphere. Only changes in the result are used, so the day's weather does not matter.
const heightAtPressureM = (hPa) => 44330 * (1 - (hPa / 1013.25) ** (1 / 5.255));

function takePressure(sources, { t, hPa }) {
  if (!(Number.isFinite(hPa) && hPa >= BAROMETER.minHPa && hPa <= BAROMETER.maxHPa)) return sources;
  const heightM = heightAtPressureM(hPa);
  const last = sources.pressures.at(-1);
  if (!last || Math.abs(t - last.t) >= BAROMETER.binMs) {
    return { ...sources, pressures: appended(sources.pressures, { t, m: roundTo(heightM, 2), count: 1 }) };
  }
  const count = last.count + 1;
  const mean = { t: last.t, m: roundTo(blend(last.m, heightM, 1 / count), 2), count };
  return { ...sources, pressures: [...sources.pressures.slice(0, -1), mean] };
}

function withTiltBinClosed(sources) {
  const { tiltBin, north } = sources;
  const isNorthFresh = north !== null && Math.abs(tiltBin.t - north.t) <= READINGS.freshMs;
  const { mount, reading } = closeTiltBin(sources.mount, tiltBin, isNorthFresh ? north : null);
  return { ...sources, mount, tiltBin: null, tilts: appended(sources.tilts, reading) };
}

function takeTilt(before, event) {
  const { pressures, tilts, mount, tiltBin, north } = isTiltBinFull(before.tiltBin, event.t)
    ? withTiltBinClosed(before)
    : before;
  return { pressures, tilts, mount, tiltBin: addTilt(tiltBin, event), north };
}

/** Takes a `pressure`, a `tilt` or a `north` event. */
export function takeHeightReading(sources, event) {
  if (event.type === 'pressure') return takePressure(sources, event);
  if (sources.mount === null || !isDirection(event)) return sources;
  return event.type === 'tilt' ? takeTilt(sources, event) : { ...sources, north: event };
}

const isHeight = (m) => Number.isFinite(m) && Math.abs(m) <= MAX_HEIGHT_M;

/** Null where the spec's rule allows no grade, whatever the sensors say. */
function heightOf({ t, altM, altAccuracyM, elevationM }, { pressures, tilts }) {
  const isLookedUp = isHeight(elevationM);
  if (!isLookedUp && !(isHeight(altM) && isKnownWithin(altAccuracyM, MAX_ALTITUDE_ERROR_M))) return null;
  return {
    altM: roundTo(isLookedUp ? elevationM : altM, 2),
    isLookedUp,
    barometerM: readingAt(pressures, t)?.m ?? null,
    tilt: readingAt(tilts, t)?.pose ?? null,
  };
}

/** Takes every fix that is in order, however poor. `height` travels with it, as `move.height`. */
export function heightAtFix(before, raw) {
  const sources = isTiltBinReady(before.tiltBin, raw.t) ? withTiltBinClosed(before) : before;
  const { pressures, tilts } = sources;
  return {
    sources: { ...sources, pressures: notBefore(pressures, raw.t), tilts: notBefore(tilts, raw.t) },
    height: heightOf(raw, sources),
  };
}
