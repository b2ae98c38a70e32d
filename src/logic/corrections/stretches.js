// Splits a trip where a rider is likely to want to: at its rests, and around what went much faster than the rest.
import { FAST_TIMES_PACE, LEG_MS, MAX_OFFERED, MIN_FAST_M, MIN_REST_MS } from '../../config/corrections.js';
import { MOVING_MPS } from '../../config/track.js';
import { haversineM } from '../../utils/geo.js';
import { between, joined, lengthOf } from './ranges.js';
import { distanceIn, pointRunsIn } from './ruler.js';

// A vehicle takes about this long to pull away from a stop.
const PULLING_AWAY_MS = 2 * LEG_MS;
const GENTLER_SHARE = 0.25;

// A rest is often one long step, which must not swallow the riding before it.
function legsOf({ points, at, segments }) {
  const legs = [];
  for (const [first, last] of segments) {
    for (let [start, i] = [first, first + 1]; i <= last; i++) {
      const ends = i === last || at[i] - at[start] >= LEG_MS || at[i + 1] - at[i] >= LEG_MS;
      if (!ends || at[i] === at[start]) continue;
      const mps = (1000 * haversineM(points[start], points[i])) / (at[i] - at[start]);
      legs.push({ from: at[start], to: at[i], mps });
      start = i;
    }
  }
  return legs;
}

const longest = (ranges) =>
  joined([...ranges].sort((a, b) => lengthOf([b]) - lengthOf([a])).slice(0, MAX_OFFERED));

function fastRanges(ruler, moving, stops) {
  const paces = moving.map(({ mps }) => mps).sort((a, b) => a - b);
  const fastMps = FAST_TIMES_PACE * paces[Math.floor(GENTLER_SHARE * paces.length)];
  const isNear = (earlier, later) => earlier <= later && later - earlier <= PULLING_AWAY_MS;
  const fast = joined(
    moving.filter(({ mps }) => mps > fastMps),
    MIN_REST_MS,
  );
  return longest(fast.filter((range) => distanceIn(ruler, [range]) >= MIN_FAST_M)).map(({ from, to }) => ({
    from: stops.findLast((stop) => isNear(stop.to, from))?.to ?? from,
    to: stops.find((stop) => isNear(to, stop.from))?.from ?? to,
  }));
}

function offeredByTheClock(ruler) {
  const moving = legsOf(ruler).filter(({ mps }) => mps >= MOVING_MPS);
  const ridden = joined(moving);
  const stops = joined([
    { from: ruler.from, to: ridden[0]?.from },
    ...between(ridden),
    { from: ridden.at(-1)?.to, to: ruler.to },
  ]);
  const rests = longest(stops.filter((stop) => lengthOf([stop]) >= MIN_REST_MS));
  return [...rests, ...fastRanges(ruler, moving, stops)];
}

function topSpeedIn(ruler, range) {
  const ridden = pointRunsIn(ruler, [range]).flatMap(([first, last]) => ruler.points.slice(first + 1, last));
  return ridden.reduce((top, { speedMps }) => (speedMps > top ? speedMps : top), null);
}

/** The whole trip as stretches `{ from, to, distanceM, topMps }`. `topMps` is null where it is not known. */
export function findStretches(ruler) {
  const { kind, at, segments } = ruler;
  const offered =
    kind === 'time'
      ? offeredByTheClock(ruler)
      : segments.slice(0, 2 * MAX_OFFERED).map(([first, last]) => ({ from: at[first], to: at[last] }));
  // A few seconds at either end are not worth a row of their own.
  const margin = kind === 'time' ? LEG_MS : 0;
  const cuts = offered
    .flatMap(({ from, to }) => [from, to])
    .filter((cut) => cut > ruler.from + margin && cut < ruler.to - margin);
  const edges = [...new Set([ruler.from, ...cuts, ruler.to])].sort((a, b) => a - b);
  return edges.slice(1).map((to, i) => {
    const range = { from: edges[i], to };
    return { ...range, distanceM: distanceIn(ruler, [range]), topMps: topSpeedIn(ruler, range) };
  });
}
