// The state of the motion stage, and the moves that change it. A move is a sample that was ridden.
import { MOTION, MOVING_MPS, PACE } from '../../../config/track.js';
import { haversineM, roundPosition } from '../../../utils/geo.js';
import { clamp, roundTo } from '../../../utils/numbers.js';
import { blend, blendPosition, secondsBetween, speedBetween } from '../maths.js';
import { createCourse } from './course.js';

export const createMotion = () => ({
  isRolling: false,
  // The last sample that was passed on or given up. The held ones follow it.
  last: null,
  held: [],
  // From 0 to 1: how far the held samples go towards proving a change.
  proof: 0,
  pace: { mps: 0, heldSec: 0 },
  rest: null,
  course: createCourse(),
});

/** The pace is a steady speed: it averages out noise over several seconds, yet follows a real change at once. */
export function stepPace(pace, { speedMps, sec, isMeasured }) {
  if (sec === 0) return pace;
  const hasChanged = Math.abs(speedMps - pace.mps) > PACE.changeMps;
  const steadySec = isMeasured ? PACE.measuredSec : PACE.inferredSec;
  const heldSec = Math.min(pace.heldSec, hasChanged ? PACE.changeSec : steadySec) + sec;
  return { mps: blend(pace.mps, speedMps, sec / heldSec), heldSec };
}

export function roll(motion, samples, lead = []) {
  let { pace } = motion;
  const moves = samples.map((sample) => {
    const isHalted = sample.speedMps < Math.min(MOVING_MPS, MOTION.stopPaceShare * motion.pace.mps);
    pace = stepPace(pace, sample);
    const isMoving = pace.mps >= MOVING_MPS && !isHalted;
    return { ...sample, kind: 'move', paceMps: pace.mps, movingSec: isMoving ? sample.sec : 0 };
  });
  return {
    motion: { ...createMotion(), isRolling: true, last: samples.at(-1), pace },
    moves: [...lead, ...moves],
  };
}

export const halt = (sample, kind) => ({ ...sample, kind, paceMps: 0, movingSec: 0 });
export const restAt = (sample) => ({
  ...createMotion(),
  last: sample,
  rest: { since: sample, centre: roundPosition(sample) },
});

export const stop = ({ last }, sample) => ({
  motion: { ...restAt(last), last: sample },
  moves: [halt(last, 'stop')],
});

export function stopSpeedMps({ pace }, { accuracyM, isMeasured }) {
  const leastMps = clamp(MOTION.stopMpsPerAccuracyM * accuracyM, MOTION.stopMps, MOVING_MPS);
  return clamp(MOTION.stopPaceShare * pace.mps, leastMps, isMeasured ? MOVING_MPS : Infinity);
}

export const recentred = (rest, sample, sec) => ({
  ...rest,
  centre: roundPosition(blendPosition(rest.centre, sample, sec / MOTION.restMemorySec)),
});

/** The sample as one straight move from `from`. At a known speed, the time left over was spent at rest. */
export function leapTo(from, sample, knownMps) {
  const spanSec = secondsBetween(from, sample);
  const speedMps = Math.min(sample.ceilingMps, knownMps ?? speedBetween(from, sample));
  const sec = knownMps ? Math.min(spanSec, haversineM(from, sample) / speedMps) : spanSec;
  return { ...sample, speedMps: roundTo(speedMps, 2), sec: roundTo(sec, 3), isLeap: true };
}
