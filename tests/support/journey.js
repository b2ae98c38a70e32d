// What really happened on a ride: legs in, the true state at every tick and the true totals out.
import { MOVING_MPS } from '../../src/config/track.js';

export const TICK_SEC = 0.1;
const RADIANS = Math.PI / 180;
const ACCELERATION_MPS2 = 0.8;

/** `turnDeg` is a corner at the leg's start, and `curveDeg` a bend spread along it. */
export const go = (metres, mps, { turnDeg = 0, curveDeg = 0, gradePct = 0 } = {}) => ({
  metres,
  mps,
  turnDeg,
  curveDeg,
  gradePct,
});
export const drive = (metres, mps, shape) => ({ ...go(metres, mps, shape), isDriven: true });
export const rest = (seconds) => ({ seconds, riseM: 0 });
export const lift = (seconds, riseM) => ({ seconds, riseM });

/** With `isSmooth`, speed changes take time; without, they are instant, so that times are easy to work out. */
export function travel(legs, { isSmooth = false } = {}) {
  const truth = { distanceM: 0, movingSec: 0, maxSpeedMps: 0, ascentM: 0, descentM: 0 };
  const now = { x: 0, y: 0, heightM: 0, speedMps: isSmooth ? 0 : (legs[0]?.mps ?? 0), gradePct: 0 };
  const states = [{ ...now, distanceM: 0, bearingDeg: 90 }];
  let heading = 0;

  function tick(leg, targetMps) {
    const maxChange = isSmooth ? ACCELERATION_MPS2 * TICK_SEC : Infinity;
    now.speedMps += Math.max(-maxChange, Math.min(maxChange, targetMps - now.speedMps));
    now.gradePct = leg.gradePct ?? 0;
    const stepM = now.speedMps * TICK_SEC;
    const riseM = (stepM * now.gradePct) / 100;
    if (leg.curveDeg) heading += (leg.curveDeg * RADIANS * stepM) / leg.metres;
    now.x += stepM * Math.cos(heading);
    now.y += stepM * Math.sin(heading);
    now.heightM += riseM + (leg.seconds ? (leg.riseM * TICK_SEC) / leg.seconds : 0);
    if (!leg.isDriven) {
      truth.distanceM += stepM;
      truth.movingSec += now.speedMps >= MOVING_MPS ? TICK_SEC : 0;
      truth.maxSpeedMps = Math.max(truth.maxSpeedMps, now.speedMps);
      truth[riseM > 0 ? 'ascentM' : 'descentM'] += Math.abs(riseM);
    }
    states.push({ ...now, distanceM: truth.distanceM, bearingDeg: 90 - heading / RADIANS });
    return stepM;
  }

  legs.forEach((leg, i) => {
    for (let ticks = Math.round((leg.seconds ?? 0) / TICK_SEC); ticks > 0; ticks -= 1) tick(leg, 0);
    heading += (leg.turnDeg ?? 0) * RADIANS;
    const brakes = isSmooth && !legs[i + 1]?.metres;
    for (let leftM = leg.metres ?? 0; leftM > 1e-6;) {
      leftM -= tick(leg, brakes ? Math.min(leg.mps, Math.sqrt(leftM) + 0.05) : leg.mps);
    }
  });
  return { states, truth };
}
