// The pitch over the last few metres, from which a mounted phone's live grade and chime are read.
import { INCLINE, RECENT } from '../../../../config/height.js';
import { roundTo } from '../../../../utils/numbers.js';
import { blend } from '../../maths.js';

export const createRecent = (wanderPct = RECENT.firstWanderPct) => ({
  // Short stretches `{ runM, pct }`, oldest first, and two windows on them that end at the rider.
  cells: [],
  short: null,
  long: null,
  // The mean pitch before the short window.
  earlierPct: null,
  // The standard deviation of the short window on even ground.
  wanderPct,
});

function windowOn(cells, { metres, minCells }) {
  let [runM, sum, count] = [0, 0, 0];
  while (count < cells.length && (runM < metres || count < minCells)) {
    count += 1;
    const cell = cells[cells.length - count];
    runM += cell.runM;
    sum += cell.pct * cell.runM;
  }
  return { runM, pct: sum / runM, count };
}

/** A steady slope cancels out of the change from one half of the long window to the other. */
function learnWander(wanderPct, short, long, runM) {
  if (long.count === short.count) return wanderPct;
  const changePct = (Math.abs(short.pct - long.pct) * long.runM) / (long.runM - short.runM);
  // The foot of a ramp is a change too, and must not pass for noise.
  const seenPct = Math.min(RECENT.wanderPerChange * changePct, RECENT.outlierRatio * wanderPct);
  return Math.max(RECENT.minWanderPct, blend(wanderPct, seenPct, runM / RECENT.wanderMemoryM));
}

export function stepRecent(recent, pct, runM) {
  const last = recent.cells.at(-1);
  const isOpen = last?.runM < RECENT.cellM;
  const cellM = roundTo((isOpen ? last.runM : 0) + runM, 2);
  if (cellM === 0) return recent;
  const cell = { runM: cellM, pct: roundTo(isOpen ? blend(last.pct, pct, runM / cellM) : pct, 2) };
  const cells = [...(isOpen ? recent.cells.slice(0, -1) : recent.cells), cell];
  const [short, long] = [windowOn(cells, RECENT.short), windowOn(cells, RECENT.long)];
  const justBefore = cells.at(-1 - short.count) ?? cells[0];
  return {
    cells: cells.slice(-long.count),
    short,
    long,
    earlierPct: blend(recent.earlierPct ?? pct, justBefore.pct, runM / RECENT.earlierM),
    wanderPct: learnWander(recent.wanderPct, short, long, runM),
  };
}

export const isSteadyEnough = ({ short, wanderPct }) =>
  short?.runM >= RECENT.short.metres && wanderPct <= RECENT.maxWanderPct;

/** The short window's grade, and how much steeper its last few cells have become. */
export function shapeOf({ cells, short }, zeroPct) {
  const gradePct = short.pct - zeroPct;
  const earlier = cells.at(-Math.min(short.count, RECENT.steepeningCells));
  return { gradePct, steepeningPct: Math.sign(gradePct) * (cells.at(-1).pct - earlier.pct) };
}

/** Whether the ground has been steep for the whole of the short window. */
export function isSteepNow({ cells, short, long, earlierPct, wanderPct }, zeroPct, steepPct) {
  const along = (pct) => Math.sign(short.pct - zeroPct) * (pct - zeroPct);
  const gradePct = along(short.pct);
  if (gradePct < steepPct) return false;
  const grades = cells.slice(-short.count).map(({ pct }) => along(pct));
  // A kerb gives one steep cell among gentle ones.
  const othersPct = (gradePct * short.count - grades.reduce((a, b) => Math.max(a, b))) / (short.count - 1);
  const isThroughout =
    grades.every((pct) => pct >= RECENT.gentlestShare * steepPct) &&
    othersPct >= RECENT.othersShare * steepPct;
  // A ramp has a grade. A seat that is reclining goes on getting steeper.
  const isSteepening = grades.at(-1) > Math.min(gradePct + RECENT.maxSteepeningPct, INCLINE.maxGradePct);
  // On a slope just under the threshold, noise crosses it again and again. A longer window has less of it.
  const standsOut = ({ pct, runM }) => {
    const marginPct = RECENT.onsetZ * wanderPct * Math.sqrt(short.runM / runM);
    return along(pct) >= Math.max(steepPct, Math.max(0, along(earlierPct)) + marginPct);
  };
  return (
    isThroughout && !isSteepening && (standsOut(short) || standsOut(long) || along(earlierPct) >= steepPct)
  );
}
