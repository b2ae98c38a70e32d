// Learns how much a height source wanders, since a phone's stated accuracy says little about it.
// A steady slope cancels out of the change in slope from one stretch to the next; what is left is noise.
import { NOISE } from '../../../config/height.js';
import { clamp, roundTo } from '../../../utils/numbers.js';
import { median } from '../maths.js';

// A rate is the variance that a source's error gains each second, in m². A tally is a fading mean of rates.
const NO_TALLY = { sum: 0, count: 0 };
const meanOf = ({ sum, count }) => sum / count;

export const createNoise = () => ({
  marks: [],
  quick: NO_TALLY,
  slow: NO_TALLY,
  recent: [],
  rate: null,
  joltM: 0,
});

function rateOf(quick, slow, source) {
  const quickRate = NOISE.floorRate + meanOf(quick);
  // A receiver that smooths its altitude looks calm over seconds, and shows its wander only over longer stretches.
  const slowRatio =
    (slow.sum / quickRate + NOISE.priorSlowRatio * NOISE.priorCount) / (slow.count + NOISE.priorCount);
  // A few samples can be calm by luck, so the estimate starts wide.
  const caution = 1 + NOISE.cautionCount / quick.count + (NOISE.cautionCount / quick.count) ** 2 / 2;
  return quickRate * clamp(slowRatio, 1, NOISE.maxSlowRatio[source]) * caution;
}

/** After a break the sky may be another, so what was learned is only a first guess. */
export function restartNoise(noise, source) {
  if (noise.quick.count <= NOISE.keptCount) return { ...noise, marks: [], joltM: 0 };
  const quick = { sum: meanOf(noise.quick) * NOISE.keptCount, count: NOISE.keptCount };
  return { ...createNoise(), quick, rate: rateOf(quick, NO_TALLY, source) };
}

function stretchBetween(from, to, source) {
  const runM = to.alongM - from.alongM;
  const driftSec = Math.min(to.sec - from.sec, NOISE.memorySec[source]);
  return { slope: (to.levelM - from.levelM) / runM, weight: driftSec / runM ** 2 };
}

/** The rate seen across the last two stretches of `span` marks each. */
function rateAcross(marks, source, span) {
  const before = stretchBetween(marks.at(-1 - 2 * span), marks.at(-1 - span), source);
  const after = stretchBetween(marks.at(-1 - span), marks.at(-1), source);
  return (after.slope - before.slope) ** 2 / (before.weight + after.weight);
}

const addRate = ({ sum, count }, rate) => ({ sum: NOISE.keep * sum + rate, count: NOISE.keep * count + 1 });

function learn(learned, marks, source) {
  const quickRate = rateAcross(marks, source, 1);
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
        Math.min(rateAcross(marks, source, NOISE.slowSpan), maxRate * NOISE.maxSlowRatio[source]),
      )
    : learned.slow;
  return { quick, slow, recent, rate: rateOf(quick, slow, source) };
}

/** Takes a mean level `{ alongM, levelM, sec }`. */
export function stepNoise(noise, mark, source) {
  if (mark.sec - noise.marks.at(-1)?.sec < NOISE.markSec) return noise;
  const marks = [...noise.marks.slice(-2 * NOISE.slowSpan), mark];
  return { ...noise, marks, ...(marks.length >= 3 && learn(noise, marks, source)) };
}

/** A calm source that jolts now and then has errors of that size, however low its rate. */
export function noteJolt(noise, joltM, sec) {
  if (joltM === 0 && noise.joltM === 0) return noise;
  return { ...noise, joltM: Math.max(joltM, noise.joltM * Math.exp(-sec / NOISE.joltMemorySec)) };
}

/** The variance, in m², of a height change that the source measured over `sec`. Infinite until it is learned. */
export function varianceOver({ rate, joltM }, source, sec) {
  if (sec <= 0) return 0;
  return Math.max(
    (rate ?? Infinity) * Math.min(sec, NOISE.memorySec[source]),
    (NOISE.joltShare * joltM) ** 2,
  );
}

/** The standard deviation of a height change between two places that are far apart. */
export const errorOf = (noise, source) => Math.sqrt(varianceOver(noise, source, Infinity));
