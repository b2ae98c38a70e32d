// Learns how much each kind of height source wanders, since a phone's stated accuracy says little about it.
// A steady slope cancels out of the change in slope from one stretch to the next; what is left is noise.
import { HEIGHT_KINDS, NOISE } from '../../config/height.js';

const UNKNOWN = { sum: 0, count: 0, rate: null };

/** A `rate` is the variance that a source's error gains each second, in m². */
export const createNoise = () => ({ marks: [], gps: UNKNOWN, steady: UNKNOWN });

export const restartNoise = (noise) => ({ ...noise, marks: [] });

function stretchBetween(from, to, kind) {
  const runM = to.alongM - from.alongM;
  const driftSec = Math.min(to[kind] - from[kind], HEIGHT_KINDS[kind].memorySec);
  return { slope: (to.levelM - from.levelM) / runM, weight: driftSec / runM ** 2 };
}

function learn({ sum, count, rate }, seenRate) {
  // The foot of a real hill must not pass for noise.
  const limit = rate === null ? Infinity : Math.max(NOISE.minOutlierM2PerSec, NOISE.outlierRatio * rate);
  const next = { sum: NOISE.keep * sum + Math.min(seenRate, limit), count: NOISE.keep * count + 1 };
  // A few samples can be calm by luck, so the estimate starts wide.
  const caution = 1 + 8 / next.count + 30 / next.count ** 2;
  return { ...next, rate: (NOISE.floorM2PerSec + next.sum / next.count) * caution };
}

export function stepNoise(noise, node, kind) {
  const otherKind = kind === 'gps' ? 'steady' : 'gps';
  const last = noise.marks.at(-1);
  if (!last || node[otherKind] !== last[otherKind]) return { ...noise, marks: [node] };
  if (node[kind] - last[kind] < NOISE.markSec) return noise;
  const marks = [...noise.marks.slice(-2), node];
  if (marks.length < 3) return { ...noise, marks };
  const [before, after] = [
    stretchBetween(marks[0], marks[1], kind),
    stretchBetween(marks[1], marks[2], kind),
  ];
  const seenRate = (after.slope - before.slope) ** 2 / (before.weight + after.weight);
  return { ...noise, marks, [kind]: learn(noise[kind], seenRate) };
}

/** The variance, in m², of a height change that one kind of source measured over `sec`. */
export function varianceOver(noise, kind, sec) {
  if (sec <= 0) return 0;
  return (noise[kind].rate ?? Infinity) * Math.min(sec, HEIGHT_KINDS[kind].memorySec);
}
