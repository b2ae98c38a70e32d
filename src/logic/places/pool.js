// Combines the passes over a way into one grade for each node.
// A pass is `{ key, t, fromNode, rises, stepM2, farM2 }`: its trip's key and start, the rise at each node in
// centimetres (towards the way's end, or null), and the variances of one rise and of a long stretch.
import { NODE_M, POOL } from '../../config/places.js';
import { roundTo } from '../../utils/numbers.js';
import { gradeBand } from '../sketch/route.js';

export const UNKNOWN_BAND = '-';

/** Shares the steps' rises out over `count` nodes, which keeps their sum. */
function spread(steps, count) {
  const stepsPerNode = steps.length / count;
  return Array.from({ length: count }, (_, node) => {
    const [from, to] = [node * stepsPerNode, (node + 1) * stepsPerNode];
    let riseM = 0;
    for (let i = Math.floor(from); i < Math.min(steps.length, to - 1e-9); i++) {
      if (steps[i].riseM === null) return null;
      riseM += steps[i].riseM * (Math.min(to, i + 1) - Math.max(from, i));
    }
    return riseM;
  });
}

/** What a trip's steps along a span say of its heights, or null if nothing. */
export function passOver([, fromNode, toNode], steps, { key, t }) {
  const measured = steps.filter(({ riseM }) => riseM !== null);
  if (measured.length === 0) return null;
  const meanOf = (field) =>
    measured.reduce((sum, { variances }) => sum + variances[field], 0) / measured.length;
  const direction = toNode < fromNode ? -1 : 1;
  const rises = spread(steps, Math.abs(toNode - fromNode) + 1).map((riseM) =>
    riseM === null ? null : roundTo(100 * direction * riseM, 0),
  );
  return {
    key,
    t,
    fromNode: Math.min(fromNode, toNode),
    rises: direction < 0 ? rises.reverse() : rises,
    stepM2: roundTo(meanOf('stepM2'), 4),
    farM2: roundTo(meanOf('farM2'), 3),
  };
}

/** The variance of a rise over `count` nodes: it builds up, until the error has wandered as far as it goes. */
export const varianceOver = ({ stepM2, farM2 }, count) => Math.min(count * stepM2, farM2);

/**
 * Gives each node's `{ riseM, stepM2, farM2 }` or null, and the passes that still count anywhere.
 * A pass fades by the weight of those after it, so many poor ones do not push out one good one.
 */
export function poolPasses(passes, nodeCount) {
  const sums = Array.from({ length: nodeCount }, () => ({ later: 0, weight: 0, cm: 0, stepM2: 0, farM2: 0 }));
  const kept = [...passes]
    .sort((a, b) => b.t - a.t)
    .filter((pass) => {
      const fullWeight = 1 / varianceOver(pass, POOL.weighedOverNodes);
      let counts = false;
      pass.rises.forEach((cm, i) => {
        const sum = sums[pass.fromNode + i];
        const laterPasses = sum.later / fullWeight;
        if (cm === null || laterPasses >= POOL.maxPasses) return;
        const weight = fullWeight * POOL.fade ** laterPasses;
        sum.later += fullWeight;
        sum.weight += weight;
        sum.cm += weight * cm;
        sum.stepM2 += weight * weight * pass.stepM2;
        sum.farM2 += weight * weight * pass.farM2;
        counts = true;
      });
      return counts;
    });
  const ground = sums.map(({ weight, cm, stepM2, farM2 }) =>
    weight === 0
      ? null
      : { riseM: cm / weight / 100, stepM2: stepM2 / weight ** 2, farM2: farM2 / weight ** 2 },
  );
  return { ground, kept };
}

function bandAt(ground, node) {
  if (!ground[node]) return UNKNOWN_BAND;
  let [riseM, count] = [ground[node].riseM, 1];
  for (let reach = 1; reach <= POOL.maxBandReachNodes; reach++) {
    for (const beside of [ground[node - reach], ground[node + reach]]) {
      if (beside) [riseM, count] = [riseM + beside.riseM, count + 1];
    }
    const errorPct = (100 * Math.sqrt(varianceOver(ground[node], count))) / (count * NODE_M);
    if (errorPct <= POOL.maxBandErrorPct) return gradeBand((100 * riseM) / (count * NODE_M));
  }
  return UNKNOWN_BAND;
}

/** Each node's grade band, over the shortest stretch around it that is sure enough. */
export const bandsOf = (ground) => ground.map((_, node) => bandAt(ground, node)).join('');
