// A steady speed: it averages out noise over several seconds, yet follows a real change at once.
import { PACE } from '../../../config/track.js';
import { blend } from '../maths.js';

export const createPace = () => ({ mps: 0, heldSec: 0 });

export function stepPace(pace, { speedMps, sec, isMeasured }) {
  if (sec === 0) return pace;
  const hasChanged = Math.abs(speedMps - pace.mps) > PACE.changeMps;
  const steadySec = isMeasured ? PACE.measuredSec : PACE.inferredSec;
  const heldSec = Math.min(pace.heldSec, hasChanged ? PACE.changeSec : steadySec) + sec;
  return { mps: blend(pace.mps, speedMps, sec / heldSec), heldSec };
}
