// A hill is a steep stretch as one route takes it, uphill, with the way before and after:
// - `spans` and `line` give its nodes, as parts of ways and as an encoded polyline.
// - `slopes` lists `[steepPct, fromNode, toNode, gradePct, errorM]`, for each threshold that a rider can choose.
// - `lat`, `lon` and `reachM` give a circle around it.
import polyline from '@mapbox/polyline';
import RBush from 'rbush';
import { NODE_M, SAME_SLOPE_M, SLOPES, WAYS } from '../../config/places.js';
import { SOUND_DEFAULTS, STEEP_RANGE_PCT } from '../../config/sounds.js';
import { haversineM, offsetFrom } from '../../utils/geo.js';
import { roundTo } from '../../utils/numbers.js';
import { findSlopes } from './slopes.js';
import { nodesOf, positionOn } from './way.js';

export const hillLine = ({ line }) => polyline.decode(line).map(([lat, lon]) => ({ lat, lon }));

/** The nodes of some spans, in order, with their pooled heights. One that no trip passes any more is null. */
function chainOf(spans, { ways, groundOf }) {
  return spans.flatMap((span) => {
    const way = ways.get(span[0]);
    const direction = span[2] < span[1] ? -1 : 1;
    return nodesOf(span).map((node) => {
      if (!(way?.visits[node] > 0)) return null;
      const ground = groundOf(way)[node];
      return { way, node, ...ground, ...(ground && { riseM: direction * ground.riseM }) };
    });
  });
}

function spansOf(chain) {
  const spans = [];
  for (const { way, node } of chain) {
    const last = spans.at(-1);
    const goesOn =
      last?.[0] === way.id && Math.abs(node - last[2]) === 1 && (node - last[2]) * (last[2] - last[1]) >= 0;
    if (goesOn) last[2] = node;
    else spans.push([way.id, node, node]);
  }
  return spans;
}

const turnedRound = (chain) =>
  chain.map((node) => (node.riseM === undefined ? node : { ...node, riseM: -node.riseM })).reverse();

function hillAt(chain, { from, to, gradePct }) {
  const first = Math.max(0, from - SLOPES.approachNodes);
  const part = chain.slice(first, to + SLOPES.approachNodes + 1);
  const nodes = gradePct > 0 ? part : turnedRound(part);
  const foot = gradePct > 0 ? from - first : part.length - 1 - (to - first);
  const slopes = [];
  for (
    let steepPct = STEEP_RANGE_PCT.min;
    steepPct <= STEEP_RANGE_PCT.max;
    steepPct += STEEP_RANGE_PCT.step
  ) {
    for (const slope of findSlopes(nodes, [foot, foot + to - from], steepPct)) {
      if (slope.gradePct < 0) continue;
      slopes.push([steepPct, slope.from, slope.to, roundTo(slope.gradePct, 1), roundTo(slope.errorM, 1)]);
    }
  }
  const positions = nodes.map(({ way, node }) => positionOn(way, node));
  return {
    ...positions[nodes.length >> 1],
    reachM: Math.ceil((nodes.length * NODE_M) / 2),
    spans: spansOf(nodes),
    line: polyline.encode(positions.map(({ lat, lon }) => [lat, lon])),
    slopes,
  };
}

/** What is steep by the gentlest threshold or by the usual one, joined where they overlap and cut to a bounded length. */
function steepRanges(chain, range) {
  const found = [STEEP_RANGE_PCT.min, SOUND_DEFAULTS.steepPct].flatMap((pct) =>
    findSlopes(chain, range, pct),
  );
  const joined = [];
  for (const slope of found.sort((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && slope.from <= last.to && last.gradePct * slope.gradePct > 0)
      last.to = Math.max(last.to, slope.to);
    else joined.push({ ...slope });
  }
  return joined.flatMap((slope) => {
    const pieces = Math.ceil((slope.to - slope.from + 1) / SLOPES.maxNodes);
    const startOf = (piece) => slope.from + Math.round((piece * (slope.to - slope.from + 1)) / pieces);
    return Array.from({ length: pieces }, (_, i) => ({ ...slope, from: startOf(i), to: startOf(i + 1) - 1 }));
  });
}

/** The hills on the parts of a chain that are still ridden, within `[first, last]` if that is given. */
function hillsOn(chain, [first, last] = [0, chain.length - 1]) {
  const hills = [];
  for (let start = 0, end; start < chain.length; start = end + 1) {
    end = chain.indexOf(null, start);
    if (end < 0) end = chain.length;
    const part = chain.slice(start, end);
    const range = [Math.max(0, first - start), Math.min(part.length - 1, last - start)];
    hills.push(...steepRanges(part, range).map((slope) => hillAt(part, slope)));
  }
  return hills.filter(({ slopes }) => slopes.length > 0);
}

export const hillsAlong = (spans, ground) => hillsOn(chainOf(spans, ground));

/** What is left of a hill by the heights as they are now. */
export function judgeAgain({ spans, slopes }, ground) {
  const first = slopes.reduce((least, [, fromNode]) => Math.min(least, fromNode), Infinity);
  const last = slopes.reduce((most, [, , toNode]) => Math.max(most, toNode), 0);
  return hillsOn(chainOf(spans, ground), [first, last]);
}

/** Gives a test of whether a hill, with its approaches, lies wholly along some points, `{ x, y }` from `origin`. */
export function liesAlong(points, origin) {
  const index = new RBush().load(points.map(({ x, y }) => ({ minX: x, maxX: x, minY: y, maxY: y })));
  const reachM = WAYS.matchM;
  return (hill) =>
    hillLine(hill).every((position) => {
      const { x, y } = offsetFrom(origin, position);
      return index.collides({ minX: x - reachM, maxX: x + reachM, minY: y - reachM, maxY: y + reachM });
    });
}

// The two sides of a hump lie along the same line, but run opposite ways.
const runsWith = (hill, other) =>
  hill.spans.some(([id, from, to]) =>
    other.spans.some(
      ([otherId, otherFrom, otherTo]) => id === otherId && (to - from) * (otherTo - otherFrom) > 0,
    ),
  );

/** A hill that is ridden both ways, or lap after lap, is found each time. */
export function withoutRepeats(hills) {
  const kept = [];
  for (const hill of [...hills].sort((a, b) => b.reachM - a.reachM)) {
    const covers = (other) => {
      if (haversineM(hill, other) > SAME_SLOPE_M || !runsWith(hill, other)) return false;
      return liesAlong(
        hillLine(other).map((position) => offsetFrom(other, position)),
        other,
      )(hill);
    };
    if (!kept.some(covers)) kept.push(hill);
  }
  return kept;
}
