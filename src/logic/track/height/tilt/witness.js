// A seat that leans, a camber and a reverse can all look like a slope, but only a slope changes the height.
// Where tilt's slope is suspect, its chime waits until the barometer has seen some of the same rise.
import { WITNESS } from '../../../../config/height.js';

/** For the slope that the chair is on: its sign, its length so far, and its rise by tilt and as measured. */
export const NO_SLOPE = { sign: 0, runM: 0, tiltM: 0, measuredM: 0 };

export function stepWitness(witness, gradePct, { runM, riseM }) {
  if (Math.abs(gradePct) < WITNESS.slopePct) return NO_SLOPE;
  const sign = Math.sign(gradePct);
  const before = sign === witness.sign ? witness : NO_SLOPE;
  return {
    sign,
    runM: before.runM + runM,
    tiltM: before.tiltM + (sign * gradePct * runM) / 100,
    measuredM: before.measuredM + sign * riseM,
  };
}

/** A ramp has one grade from its foot on, seldom over 1 in 10. A seat takes seconds to lean, and often leans further. */
const isLikeRamp = ({ runM }, { gradePct, steepeningPct }) =>
  runM <= WITNESS.rampFootM &&
  Math.abs(gradePct) <= WITNESS.rampPct &&
  steepeningPct <= WITNESS.rampSteepeningPct;

export function mayChime(witness, shape, { source, isDirectionSure }) {
  // GPS is too coarse to be a witness, and waiting for it would silence real hills.
  if (source !== 'barometer') return true;
  const isRamp = isLikeRamp(witness, shape);
  if (isRamp && isDirectionSure) return true;
  return (
    witness.measuredM >= Math.max(WITNESS.share * witness.tiltM, WITNESS.minRiseM[isRamp ? 'ramp' : 'other'])
  );
}
