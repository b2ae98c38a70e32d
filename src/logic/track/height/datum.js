// The level only knows changes in height. The datum is what to add to it for a height above sea level.
import { DATUM } from '../../../config/height.js';
import { blend } from '../maths.js';

export const createDatum = () => ({ m: 0, learnedSec: 0 });

/** It is a plain mean at first, and then moves so slowly that GPS wander does not show as a slope. */
export function stepDatum(datum, gapM, sec) {
  const weightSec = Math.max(sec, 1);
  const learnedSec = Math.min(DATUM.learnSec, datum.learnedSec + weightSec);
  const memorySec = datum.learnedSec < DATUM.learnSec ? learnedSec : DATUM.followSec;
  return { m: blend(datum.m, gapM, weightSec / memorySec), learnedSec };
}
