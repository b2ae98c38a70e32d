// Holds what the phone's height sensors have read, and gives each fix its height.
import { MAX_ALTITUDE_ERROR_M, MAX_HEIGHT_M } from '../../config/height.js';
import { roundTo } from '../../utils/numbers.js';
import { isKnownWithin } from './fix.js';
import { addPressure, barometerHeightAt, forgetPressureBefore } from './height/barometer.js';

export const createHeightSources = () => ({ pressures: [] });

/** Takes a `pressure` or a `tilt` event. */
export function takeHeightReading(sources, event) {
  if (event.type !== 'pressure') return sources;
  const pressures = addPressure(sources.pressures, event);
  return pressures === sources.pressures ? sources : { ...sources, pressures };
}

const isHeight = (m) => Number.isFinite(m) && Math.abs(m) <= MAX_HEIGHT_M;

/** `m` is the steadiest height at hand, and `altM` the best one above sea level. */
function heightOf({ altM, altAccuracyM, elevationM }, barometerM) {
  const hasElevation = isHeight(elevationM);
  if (!hasElevation && !(isHeight(altM) && isKnownWithin(altAccuracyM, MAX_ALTITUDE_ERROR_M))) return null;
  const bestM = roundTo(hasElevation ? elevationM : altM, 2);
  if (barometerM !== null) return { source: 'barometer', m: barometerM, altM: bestM };
  return { source: hasElevation ? 'map' : 'gps', m: bestM, altM: bestM };
}

/** Takes every fix that is in order, however poor. `height` travels with it, as `move.height`. */
export const heightAtFix = (sources, raw) => ({
  sources: { ...sources, pressures: forgetPressureBefore(sources.pressures, raw.t) },
  height: heightOf(raw, barometerHeightAt(sources.pressures, raw.t)),
});
