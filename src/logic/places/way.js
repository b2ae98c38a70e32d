// A way is a chain of nodes, NODE_M apart, that some trip was the first to ride:
// - `corners` are the `[node, lat, lon]` that give its shape. Nodes -1 and `visits.length` join it to its neighbours.
// - `visits` counts the trips over each node, and `bands` holds each node's grade band as one character.
// - `passes` are the heights of its newest passes: see pool.js.
// A span, `[wayId, fromNode, toNode]`, is a part of a way in the direction that it was ridden.
import { WAYS } from '../../config/places.js';
import { positionAt, wrapLon } from '../../utils/geo.js';
import { roundTo } from '../../utils/numbers.js';
import { simplifyLine } from '../sketch/simplify.js';

const cornerAt = (node, { lat, lon }) => [node, roundTo(lat, 6), roundTo(lon, 6)];

export const cornerPosition = ([, lat, lon]) => ({ lat, lon });

export function positionOn({ corners }, node) {
  const next = corners.findIndex(([at]) => at >= node);
  const [toNode, toLat, toLon] = corners[next];
  if (toNode === node) return { lat: toLat, lon: toLon };
  const [fromNode, lat, lon] = corners[next - 1];
  const share = (node - fromNode) / (toNode - fromNode);
  return { lat: lat + share * (toLat - lat), lon: wrapLon(lon + share * wrapLon(toLon - lon)) };
}

/** The positions that draw a way from one node to a later one. */
export function lineOn(way, fromNode, toNode) {
  const inner = way.corners.filter(([node]) => node > fromNode && node < toNode).map(cornerPosition);
  return [positionOn(way, fromNode), ...inner, positionOn(way, toNode)];
}

export const nodesOf = ([, fromNode, toNode]) =>
  Array.from({ length: Math.abs(toNode - fromNode) + 1 }, (_, i) => fromNode + (toNode < fromNode ? -i : i));

/** `before` and `after` are the positions, if any, at which it meets other ways. */
export function layWay(id, steps, origin, { before, after }) {
  const nodes = steps.map((step, node) => ({ ...positionAt(origin, step), node }));
  const corners = [
    before && cornerAt(-1, before),
    ...simplifyLine(nodes, WAYS.toleranceM).map((corner) => cornerAt(corner.node, corner)),
    after && cornerAt(steps.length, after),
  ];
  return {
    id,
    corners: corners.filter(Boolean),
    visits: steps.map(() => 0),
    bands: '',
    passes: { kept: [], hasDropped: false },
  };
}

/** `[fromNode, toNode]` of each run of nodes that some trip still passes. */
export function riddenRuns({ visits }) {
  const runs = [];
  visits.forEach((count, node) => {
    if (count === 0) return;
    if (visits[node - 1] > 0) runs.at(-1)[1] = node;
    else runs.push([node, node]);
  });
  return runs;
}

/** Keeps no shape of the parts that only a deleted trip had ridden. */
export function trimWay(way) {
  const corners = riddenRuns(way).flatMap(([fromNode, toNode]) => {
    const ends = [...new Set([fromNode, toNode])].map((node) => cornerAt(node, positionOn(way, node)));
    const [first, last] = [
      fromNode === 0 ? -1 : fromNode + 1,
      toNode + (toNode === way.visits.length - 1 ? 1 : -1),
    ];
    const others = way.corners.filter(
      ([node]) => node >= first && node <= last && node !== fromNode && node !== toNode,
    );
    return [...ends, ...others].sort(([a], [b]) => a - b);
  });
  return { ...way, corners };
}

/** No node of the way is further from here than half its length. */
export function middleOf(way) {
  const runs = riddenRuns(way);
  const middle = Math.round((runs[0][0] + runs.at(-1)[1]) / 2);
  return positionOn(way, middle);
}

/** For each way of a trip's spans, the sorted `[fromNode, toNode]` that it rode. Riding back over them adds none. */
export function rangesByWay(spans) {
  const ranges = new Map();
  const ordered = spans.map(([id, a, b]) => [id, Math.min(a, b), Math.max(a, b)]).sort((a, b) => a[1] - b[1]);
  for (const [id, fromNode, toNode] of ordered) {
    if (!ranges.has(id)) ranges.set(id, []);
    const last = ranges.get(id).at(-1);
    if (last && fromNode <= last[1]) last[1] = Math.max(last[1], toNode);
    else ranges.get(id).push([fromNode, toNode]);
  }
  return ranges;
}

export const meanVisits = ({ visits }) => visits.reduce((sum, count) => sum + count) / visits.length;

export function addVisits(visits, ranges, change) {
  for (const [fromNode, toNode] of ranges)
    for (let node = fromNode; node <= toNode; node++) visits[node] += change;
  return visits;
}
