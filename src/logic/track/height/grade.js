// Reads grades off the profile. The window is as short as the noise allows, and never under 10 m.
import { GRADE, HEIGHT_KINDS } from '../../../config/height.js';
import { varianceOver } from './heightNoise.js';

function windowBetween(from, to, noise) {
  const runM = to.alongM - from.alongM;
  const gpsM2 = varianceOver(noise, 'gps', to.gps - from.gps);
  const steadyM2 = varianceOver(noise, 'steady', to.steady - from.steady);
  const { goodSigma, chimeZ } = HEIGHT_KINDS[gpsM2 > steadyM2 ? 'gps' : 'steady'];
  return {
    fromM: from.alongM,
    runM,
    pct: (100 * (to.levelM - from.levelM)) / runM,
    sigma: (100 * Math.sqrt(gpsM2 + steadyM2)) / runM,
    goodSigma,
    chimeZ,
  };
}

const isTelling = ({ runM, sigma }) => runM >= GRADE.minWindowM && sigma <= GRADE.maxSigma;

/** The windows that end at the rider and are sure enough to mean something, shortest first. */
export function windowsBehind(nodes, noise) {
  const windows = [];
  for (let i = nodes.length - 2; i >= 0; i -= 1) windows.push(windowBetween(nodes[i], nodes.at(-1), noise));
  return windows.filter(isTelling);
}

/** The same, centred on one node as far as the profile's ends allow. */
export function windowsAround(nodes, index, noise) {
  const windows = [];
  let [first, last] = [index, index];
  while (first > 0 || last < nodes.length - 1) {
    [first, last] = [Math.max(0, first - 1), Math.min(nodes.length - 1, last + 1)];
    windows.push(windowBetween(nodes[first], nodes[last], noise));
  }
  return windows.filter(isTelling);
}

/** The shortest window that is sure, else the surest; undefined if there is none. */
export function bestWindow(windows) {
  const sure = windows.find(({ sigma, goodSigma }) => sigma <= goodSigma);
  return sure ?? windows.reduce((best, window) => (window.sigma < best.sigma ? window : best), windows[0]);
}

const vouchedPct = ({ pct, sigma }) => Math.abs(pct) - GRADE.vouchedZ * sigma;
const isSure = ({ pct, sigma, chimeZ }) => sigma <= GRADE.steepestMaxSigma || Math.abs(pct) >= chimeZ * sigma;

/** The steepest grade that the windows vouch for, or null. The largest of many noisy readings would be too large. */
export function steepestPct(windows) {
  const sure = windows.filter(isSure);
  if (sure.length === 0) return null;
  const { pct, sigma } = sure.reduce((best, window) =>
    vouchedPct(window) > vouchedPct(best) ? window : best,
  );
  // This takes away a reading that is within the noise, and next to nothing from a clear one.
  const noisePct = GRADE.shrinkZ * sigma;
  return Math.abs(pct) > noisePct ? Math.abs(pct) - noisePct ** 2 / Math.abs(pct) : 0;
}
