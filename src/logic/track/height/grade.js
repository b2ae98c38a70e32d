// Reads grades off the profile. A window is the ground between two nodes, with the `sigma` of its grade and the
// `source` that most of that comes from. `noises` has that of `gps` and `barometer`, and `tiltWanderPct`.
import { GRADE } from '../../../config/height.js';
import { varianceOver } from './noise.js';

/** The variance, in m², of a height change that tilt gave over `runM`. */
export const tiltVarianceOver = (wanderPct, runM) =>
  (wanderPct / 100) ** 2 * Math.min(runM, GRADE.tiltMemoryM) * runM;

function windowBetween(from, to, noises) {
  const runM = to.alongM - from.alongM;
  const gpsM2 = varianceOver(noises.gps, 'gps', to.gps - from.gps);
  const barometerM2 = varianceOver(noises.barometer, 'barometer', to.barometer - from.barometer);
  const tiltM2 = tiltVarianceOver(noises.tiltWanderPct, to.tilt - from.tilt);
  const largestM2 = Math.max(gpsM2, barometerM2, tiltM2);
  return {
    source: largestM2 === gpsM2 ? 'gps' : largestM2 === barometerM2 ? 'barometer' : 'tilt',
    fromM: from.alongM,
    runM,
    pct: (100 * (to.levelM - from.levelM)) / runM,
    sigma: (100 * Math.sqrt(gpsM2 + barometerM2 + tiltM2)) / runM,
  };
}

const isUsable = ({ runM, sigma }) => runM >= GRADE.minWindowM && sigma <= GRADE.maxSigma;

export const isClearOfNoise = ({ pct, sigma, source }) => Math.abs(pct) >= GRADE.clearZ[source] * sigma;

/** The usable windows that end at the rider, shortest first. */
export function windowsBehind(nodes, noises) {
  const [last, windows] = [nodes.at(-1), []];
  for (let i = nodes.length - 2; nodes[i]?.stretch === last.stretch; i -= 1) {
    windows.push(windowBetween(nodes[i], last, noises));
  }
  return windows.filter(isUsable);
}

const isFine = (window) => window !== undefined && window.sigma <= GRADE.fineSigma[window.source];

/** The same, centred on one node as far as the profile's ends allow. Tilt gives a grade within the node itself. */
export function windowsAround(nodes, index, noises) {
  const { stretch, tiltPct } = nodes[index];
  const windows = tiltPct === null ? [] : [{ source: 'tilt', pct: tiltPct, sigma: noises.tiltWanderPct }];
  const outwards = (i, step) => (nodes[i + step]?.stretch === stretch ? i + step : i);
  let [first, last] = [index, index];
  const canWiden = () => outwards(first, -1) !== first || outwards(last, 1) !== last;
  while (canWiden() && !isFine(windows.at(-1))) {
    first = outwards(first, -1);
    last = outwards(last, 1);
    const window = windowBetween(nodes[first], nodes[last], noises);
    if (isUsable(window)) windows.push(window);
  }
  return windows;
}

/** For the live grade: the shortest window that is good enough, else the surest; undefined if there is none. */
export function bestWindow(windows) {
  const good = windows.find(({ sigma, source }) => sigma <= GRADE.goodSigma[source]);
  return good ?? windows.reduce((best, window) => (window.sigma < best.sigma ? window : best), windows[0]);
}

/** The windows up to the first that disagrees with a shorter one, and so has reached other ground. */
function onSameSlope(windows) {
  let [lowPct, highPct] = [-Infinity, Infinity];
  const end = windows.findIndex(({ pct, sigma }) => {
    lowPct = Math.max(lowPct, pct - GRADE.agreeZ * sigma);
    highPct = Math.min(highPct, pct + GRADE.agreeZ * sigma);
    return lowPct > highPct;
  });
  return end < 0 ? windows : windows.slice(0, end);
}

/** Takes away a reading that is within the noise, and next to nothing from a clear one. */
function beyondNoise(pct, sigma) {
  const noisePct = GRADE.shrinkZ * sigma;
  return Math.abs(pct) > noisePct ? pct - noisePct ** 2 / pct : 0;
}

/** Tilt's noise adds to the grade of the hill that it is on, so a place counts by how far it stands out from that. */
const evenHillPct = ({ pct, sigma, source }) =>
  source === 'tilt' && sigma <= GRADE.evenSigma ? beyondNoise(pct, sigma) : 0;

const cautiousPct = ({ pct, sigma }) => Math.abs(pct) - GRADE.cautionZ * sigma;
// A ride has hundreds of short windows, so chance makes one of them look steep.
const isBeyondChance = (window) => cautiousPct(window) > 0;
const tellsFlatFromSlope = (window) => window.sigma <= GRADE.maxFlatSigma || isClearOfNoise(window);

/**
 * The grade to store for a place, or null. It colours the map, and the steepest is the trip's max grade. The largest
 * of many noisy readings would be too large, so this is the one that is steepest after allowing for its noise.
 */
export function storedGradePct(windows) {
  if (!windows.some(tellsFlatFromSlope)) return null;
  const slope = onSameSlope(windows);
  const widest = slope.at(-1);
  const steepest = slope
    .filter(isBeyondChance)
    .reduce((best, window) => (cautiousPct(window) > cautiousPct(best) ? window : best), widest);
  const hillPct = evenHillPct(widest);
  return hillPct + beyondNoise(steepest.pct - hillPct, steepest.sigma);
}
