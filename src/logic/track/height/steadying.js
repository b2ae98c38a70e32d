// A squeeze leaks away, so a squeezed barometer errs by about the size of its steps, and poor GPS errs by more.
// While GPS stands in for one, the two share the say, each by how sure it is.
import { STEADYING } from '../../../config/height.js';
import { isOnlySqueezed } from './crossCheck.js';
import { errorOf } from './noise.js';

function barometerShare({ gps, barometer, check }) {
  if (barometer.level.origin === null || !isOnlySqueezed(check)) return 0;
  const gpsErrorM = errorOf(gps.noise, 'gps');
  return gpsErrorM === Infinity ? 0 : gpsErrorM ** 2 / (gpsErrorM ** 2 + check.largestStepM ** 2);
}

const riseOf = (before, after) => after.level.smoothM - before.level.smoothM;

/** What to add to GPS's rise along one move. */
export function steadyingM(before, after) {
  const share = barometerShare(after);
  if (share === 0) return 0;
  // Its level leaves out a step, and a change during a rest, but not their leaking away. So they are put back.
  const leftOutM = before.barometer.level.offsetM - after.barometer.level.offsetM;
  const isLift = Math.abs(leftOutM) > STEADYING.liftSteps * after.check.largestStepM;
  const barometerRiseM = riseOf(before.barometer, after.barometer) + (isLift ? 0 : leftOutM);
  return share * (barometerRiseM - riseOf(before.gps, after.gps));
}

/** The noise of GPS's level: less of its own wander, and some of the barometer's steps. */
export function steadiedNoise(altitude) {
  const [{ noise }, share] = [altitude.gps, barometerShare(altitude)];
  if (share === 0) return noise;
  const joltM = STEADYING.joltSteps * share * altitude.check.largestStepM;
  return { ...noise, rate: (1 - share) * noise.rate, joltM: Math.max(noise.joltM, joltM) };
}
