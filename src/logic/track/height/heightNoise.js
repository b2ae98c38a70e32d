// Learns how much each kind of height source wanders, since a phone's stated accuracy says little about it.
// A steady slope cancels out of the change in slope from one stretch to the next; what is left is noise.
import { HEIGHT_KINDS, NOISE } from '../../../config/height.js';
import { clamp, roundTo } from '../../../utils/numbers.js';
import { median } from '../maths.js';

// A rate is the variance that a source's error gains each second, in m². A tally is a fading mean of rates.
const NO_TALLY = { sum: 0, count: 0 };
const UNKNOWN = { quick: NO_TALLY, slow: NO_TALLY, recent: [], rate: null };
const meanOf = ({ sum, count }) => sum / count;

export const createNoise = () => ({ marks: [], gps: UNKNOWN, steady: UNKNOWN, joltM: 0 });

function rateOf(quick, slow, kind) {
  const quickRate = NOISE.floorRate + meanOf(quick);
  // A receiver that smooths its altitude looks calm over seconds, and shows its wander only over longer stretches.
  const slowRatio =
    (slow.sum / quickRate + NOISE.priorSlowRatio * NOISE.priorCount) / (slow.count + NOISE.priorCount);
  // A few samples can be calm by luck, so the estimate starts wide.
  const caution = 1 + NOISE.cautionCount / quick.count + (NOISE.cautionCount / quick.count) ** 2 / 2;
  return quickRate * clamp(slowRatio, 1, HEIGHT_KINDS[kind].maxSlowRatio) * caution;
}

function doubted(learned, kind) {
  if (learned.quick.count <= NOISE.keptCount) return learned;
  const quick = { sum: meanOf(learned.quick) * NOISE.keptCount, count: NOISE.keptCount };
  return { ...UNKNOWN, quick, rate: rateOf(quick, NO_TALLY, kind) };
}

/** After a break the sky may be another, so what was learned is only a first guess. */
export const restartNoise = ({ gps, steady }) => ({
  ...createNoise(),
  gps: doubted(gps, 'gps'),
  steady: doubted(steady, 'steady'),
});

function stretchBetween(from, to, kind) {
  const runM = to.alongM - from.alongM;
  const driftSec = Math.min(to[kind] - from[kind], HEIGHT_KINDS[kind].memorySec);
  return { slope: (to.levelM - from.levelM) / runM, weight: driftSec / runM ** 2 };
}

/** The rate seen across the last two stretches of `span` marks each. */
function rateAcross(marks, kind, span) {
  const before = stretchBetween(marks.at(-1 - 2 * span), marks.at(-1 - span), kind);
  const after = stretchBetween(marks.at(-1 - span), marks.at(-1), kind);
  return (after.slope - before.slope) ** 2 / (before.weight + after.weight);
}

const addRate = ({ sum, count }, rate) => ({ sum: NOISE.keep * sum + rate, count: NOISE.keep * count + 1 });

function learn(learned, marks, kind) {
  if (marks.length < 3) return learned;
  const quickRate = rateAcross(marks, kind, 1);
  const recent = [...learned.recent.slice(1 - NOISE.recentRates), roundTo(quickRate, 4)];
  // The foot of a hill gives two or three high rates, and must not pass for noise. A worse sky goes on giving them.
  const usualRate =
    NOISE.floorRate + Math.max(median(recent), learned.rate === null ? 0 : meanOf(learned.quick));
  const maxRate = NOISE.outlierRatio * usualRate;
  const quick = addRate(learned.quick, Math.min(quickRate, maxRate));
  const hasSlowRate = marks.length > 2 * NOISE.slowSpan;
  const slow = hasSlowRate
    ? addRate(
        learned.slow,
        Math.min(rateAcross(marks, kind, NOISE.slowSpan), maxRate * HEIGHT_KINDS[kind].maxSlowRatio),
      )
    : learned.slow;
  return { quick, slow, recent, rate: rateOf(quick, slow, kind) };
}

export function stepNoise(noise, node, kind) {
  const otherKind = kind === 'gps' ? 'steady' : 'gps';
  const last = noise.marks.at(-1);
  if (!last || node[otherKind] !== last[otherKind]) return { ...noise, marks: [node] };
  if (node[kind] - last[kind] < NOISE.markSec) return noise;
  const marks = [...noise.marks.slice(-2 * NOISE.slowSpan), node];
  return { ...noise, marks, [kind]: learn(noise[kind], marks, kind) };
}

/** A calm source that jolts now and then has errors of that size, however low its rate. */
export function noteJolt(noise, joltM, sec) {
  if (joltM === 0 && noise.joltM === 0) return noise;
  return { ...noise, joltM: Math.max(joltM, noise.joltM * Math.exp(-sec / NOISE.joltMemorySec)) };
}

/** The variance, in m², of a height change that one kind of source measured over `sec`. */
export function varianceOver(noise, kind, sec) {
  if (sec <= 0) return 0;
  const wanderM2 = (noise[kind].rate ?? Infinity) * Math.min(sec, HEIGHT_KINDS[kind].memorySec);
  return Math.max(wanderM2, (NOISE.joltShare * noise.joltM) ** 2);
}
