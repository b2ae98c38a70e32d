// Gravity cannot say which edge of a flat phone is ahead. The compass suggests one, or else the top is assumed, and the
// slopes that the measured height shows have the last word.
import { FACING } from '../../../../config/height.js';
import { RADIANS } from '../../../../utils/geo.js';
import { roundTo } from '../../../../utils/numbers.js';
import { hasFollowedTurn, isCompassKnown, isCompassSound } from './compass.js';

const EDGES = [0, 1, 2, 3];
const NO_STRETCH = { runM: 0, measuredM: 0, pitchM: 0, rollM: 0 };
const UNTRIED = { stretch: NO_STRETCH, hasCornered: false };

/** `scores[n]` is the log likelihood that the edge ahead is `n` quarter turns from the top. */
export const createFacing = () => ({ quarterTurns: 0, scores: [0, 0, 0, 0], ...UNTRIED });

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

/** A compass that a magnet holds suggests any edge until a corner, and only a barometer would stop the wrong chime. */
export const isFacingUsable = (facing, source) =>
  facing.quarterTurns === 0 || facing.hasCornered || source === 'barometer' || isFacingProved(facing);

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
  return { ...facing, scores, stretch: NO_STRETCH };
}

/** Undefined while the compass has no clear answer. */
function suggestedEdge(compass) {
  if (!isCompassKnown(compass)) return undefined;
  if (!isCompassSound(compass)) return 0;
  const { ahead, right } = compass.usual;
  const leastM = Math.hypot(ahead, right) * Math.cos(FACING.compassDeg * RADIANS);
  return EDGES.find((edge) => turned(ahead, right, edge) >= leastM);
}

export function chooseEdge(facing, compass) {
  const { quarterTurns, scores } = facing;
  const rivals = EDGES.filter((edge) => scores[edge] > -FACING.winScore);
  const edge = rivals.length === 1 ? rivals[0] : suggestedEdge(compass);
  const isBetter = edge !== quarterTurns && scores[edge] > -FACING.doubtScore;
  if (isBetter) return { quarterTurns: edge, scores, ...UNTRIED };
  return edge === quarterTurns && hasFollowedTurn(compass) ? { ...facing, hasCornered: true } : facing;
}
