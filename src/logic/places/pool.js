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

/** What a trip's steps along a span say of its heights: one pass for each source that they came from. */
export function passesOver([, fromNode, toNode], steps, { key, t }) {
  const count = Math.abs(toNode - fromNode) + 1;
  const direction = toNode < fromNode ? -1 : 1;
  const nodes = spread(steps, count).map((riseM, i) =>
    riseM === null
      ? null
      : {
          ...steps[Math.floor(((i + 0.5) * steps.length) / count)].quality,
          cm: roundTo(100 * direction * riseM, 0),
        },
  );
  if (direction < 0) nodes.reverse();
  return [...new Set(nodes.filter(Boolean).map(({ source }) => source))].map((source) => {
    const isOwn = (node) => node !== null && node.source === source;
    const own = nodes.filter(isOwn);
    const meanOf = (field) => roundTo(own.reduce((sum, node) => sum + node[field], 0) / own.length, 4);
    const first = nodes.findIndex(isOwn);
    return {
      ...{ key, t, fromNode: Math.min(fromNode, toNode) + first },
      rises: nodes.slice(first, nodes.findLastIndex(isOwn) + 1).map((node) => (isOwn(node) ? node.cm : null)),
      stepM2: meanOf('stepM2'),
      farM2: meanOf('farM2'),
    };
  });
}

/** The variance of a rise over `count` nodes: it builds up, until the error has wandered as far as it goes. */
export const riseVariance = ({ stepM2, farM2 }, count) => Math.min(count * stepM2, farM2);

// Some error belongs to the place, such as a windy corner's, and no number of passes averages it away.
const pooledVariance = (sum, field) =>
  Math.max(sum[field] / sum.weight ** 2, Math.min(sum.newest[field] / 2, POOL.least[field]));

/**
 * Gives each node's `{ riseM, stepM2, farM2 }` or null, and the passes that still count anywhere.
 * A pass fades by the weight of those after it, so many poor ones do not push out one good one.
 */
export function poolPasses(passes, nodeCount) {
  const sums = Array.from({ length: nodeCount }, () => ({
    newest: null,
    later: 0,
    weight: 0,
    cm: 0,
    stepM2: 0,
    farM2: 0,
  }));
  const kept = [...passes]
    .sort((a, b) => b.t - a.t)
    .filter((pass) => {
      const fullWeight = 1 / riseVariance(pass, POOL.weighedOverNodes);
      let counts = false;
      pass.rises.forEach((cm, i) => {
        const sum = sums[pass.fromNode + i];
        const laterPasses = sum.later / fullWeight;
        if (cm === null || laterPasses >= POOL.maxPasses) return;
        const weight = fullWeight * POOL.fade ** laterPasses;
        sum.newest ??= pass;
        sum.later += fullWeight;
        sum.weight += weight;
        sum.cm += weight * cm;
        sum.stepM2 += weight * weight * pass.stepM2;
        sum.farM2 += weight * weight * pass.farM2;
        counts = true;
      });
      return counts;
    });
  const ground = sums.map((sum) =>
    sum.weight === 0
      ? null
      : {
          riseM: sum.cm / sum.weight / 100,
          stepM2: pooledVariance(sum, 'stepM2'),
          farM2: pooledVariance(sum, 'farM2'),
        },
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
    const errorPct = (100 * Math.sqrt(riseVariance(ground[node], count))) / (count * NODE_M);
    if (errorPct <= POOL.maxBandErrorPct) return gradeBand((100 * riseM) / (count * NODE_M));
  }
  return UNKNOWN_BAND;
}

/** Each node's grade band, over the shortest stretch around it that is sure enough. */
export const bandsOf = (ground) => ground.map((_, node) => bandAt(ground, node)).join('');
