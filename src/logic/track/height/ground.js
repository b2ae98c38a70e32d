// The ground at a place already passed, judged from both sides so that it does not lag.
import { GROUND, ZERO } from '../../../config/height.js';
import { roundTo } from '../../../utils/numbers.js';
import { sumOf } from '../maths.js';
import { minSwingOf } from './climb.js';
import { storedGradePct, tiltVarianceOver, windowsAround } from './grade.js';
import { errorOf } from './noise.js';
import { noisesOf } from './terrain.js';

function nearestIndex(nodes, alongM) {
  const after = nodes.findIndex((node) => node.alongM >= alongM);
  if (after <= 0) return after === 0 ? 0 : nodes.length - 1;
  return nodes[after].alongM - alongM < alongM - nodes[after - 1].alongM ? after : after - 1;
}

/** The poorest source that was in use around a node. */
function sourceAround(nodes, index) {
  const [before, after] = [nodes[Math.max(0, index - 1)], nodes[Math.min(nodes.length - 1, index + 1)]];
  return ['gps', 'barometer', 'tilt'].find((source) => after[source] > before[source]) ?? 'gps';
}

function errorAt(noises, source, { zero }) {
  if (source !== 'tilt') return errorOf(noises[source], source);
  const zeroM = (Math.min(zero.sigma ?? Infinity, ZERO.maxSigma) / 100) * GROUND.tiltErrorOverM;
  return Math.sqrt(tiltVarianceOver(noises.tiltWanderPct, GROUND.tiltErrorOverM) + zeroM ** 2);
}

/** The mean over equally many nodes on each side, so that a steady slope keeps its height. */
function smoothLevelM(nodes, index, halfSec) {
  const secAt = (i) => nodes[i].sec;
  const isLike = (i) => nodes[i]?.stretch === nodes[index].stretch && nodes[i].tiltPct === null;
  const fits = (reach) =>
    isLike(index - reach) &&
    isLike(index + reach) &&
    secAt(index + reach) - secAt(index - reach) <= 2 * halfSec;
  let reach = 0;
  while (fits(reach + 1)) reach += 1;
  return sumOf(nodes.slice(index - reach, index + reach + 1), (node) => node.levelM) / (2 * reach + 1);
}

/** A stored point's height fields, or null if nothing is known. */
export function groundAt(terrain, alongM) {
  const { nodes } = terrain.profile;
  if (nodes.length === 0) return null;
  const noises = noisesOf(terrain);
  const index = nearestIndex(nodes, alongM);
  const source = sourceAround(nodes, index);
  const errorM = errorAt(noises, source, terrain.incline);
  const gradePct = storedGradePct(windowsAround(nodes, index, noises));
  const smoothing = Math.min(1, minSwingOf(source, errorM) / GROUND.fullSmoothingSwingM);
  const levelM =
    smoothLevelM(nodes, index, smoothing * GROUND.smoothSec[source]) +
    ((gradePct ?? 0) / 100) * (alongM - nodes[index].alongM);
  return {
    altM: roundTo(levelM + terrain.datum.m, 1),
    gradePct: gradePct === null ? null : roundTo(gradePct, 1),
    levelM: roundTo(levelM, 2),
    heightSource: source,
    heightErrorM: Number.isFinite(errorM) ? roundTo(errorM, 2) : null,
  };
}
