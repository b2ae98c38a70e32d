// Gravity cannot say which edge of a flat phone is ahead. Its top is assumed, and the slopes that the measured height
// shows weigh that against the other three edges.
import { FACING } from '../../../../config/height.js';
import { roundTo } from '../../../../utils/numbers.js';

const NO_STRETCH = { runM: 0, measuredM: 0, pitchM: 0, rollM: 0 };

/** `scores[n]` is the log likelihood that the edge ahead is `n` quarter turns from the top. */
export const createFacing = () => ({ quarterTurns: 0, scores: [0, 0, 0, 0], stretch: NO_STRETCH });

function turned(pitch, roll, quarterTurns) {
  return [pitch, roll, -pitch, -roll][quarterTurns % 4] + 0;
}

export function facePose({ quarterTurns }, pose) {
  if (quarterTurns === 0) return pose;
  const { pitchPct, rollPct } = pose;
  return {
    ...pose,
    pitchPct: turned(pitchPct, rollPct, quarterTurns),
    rollPct: turned(pitchPct, rollPct, quarterTurns + 1),
  };
}

/** The edge in use is beaten, though no other has won yet. */
export const isFacingInDoubt = ({ quarterTurns, scores }) => scores[quarterTurns] < -FACING.doubtScore;

export const isFacingProved = ({ scores }) =>
  scores.filter((score) => score > -FACING.doubtScore).length === 1;

export function stepFacing(facing, { gradePct, camberPct }, { runM, riseM, errorM }) {
  const { quarterTurns, stretch: before } = facing;
  const stretch = {
    runM: before.runM + runM,
    measuredM: before.measuredM + riseM,
    pitchM: before.pitchM + (gradePct * runM) / 100,
    rollM: before.rollM + (camberPct * runM) / 100,
  };
  if (stretch.runM < FACING.stretchM) return { ...facing, stretch };
  const varianceM2 = errorM ** 2 + FACING.tiltErrorM ** 2;
  const totals = facing.scores.map((score, edge) => {
    const missM = stretch.measuredM - turned(stretch.pitchM, stretch.rollM, edge + 4 - quarterTurns);
    return score - missM ** 2 / (2 * varianceM2);
  });
  const best = totals.reduce((a, b) => Math.max(a, b));
  const scores = totals.map((total) => roundTo(Math.max(total - best, -FACING.maxScore), 2));
  const rivals = scores.filter((score) => score > -FACING.winScore);
  return {
    quarterTurns: rivals.length === 1 ? totals.indexOf(best) : quarterTurns,
    scores,
    stretch: NO_STRETCH,
  };
}
