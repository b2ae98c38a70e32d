// A ruler says how far through its trip each point is: by the clock, or in metres on a route with no usable times.
import { haversineM } from '../../utils/geo.js';
import { visitInSlices } from '../../utils/slices.js';
import { without } from './ranges.js';

const runsByTheClock = (points) => points.every(({ t }, i) => t !== null && !(t < points[i - 1]?.t));

/** Yields now and then. `whole` is the trip's figures with nothing left out. */
export function* makeRuler(whole, points) {
  const alongM = [];
  const segments = [];
  yield* visitInSlices(points, (point, i) => {
    const continues = points[i - 1]?.segment === point.segment;
    alongM.push((alongM[i - 1] ?? 0) + (continues ? haversineM(points[i - 1], point) : 0));
    if (continues) segments.at(-1)[1] = i;
    else segments.push([i, i]);
  });
  const route = { points, alongM, segments };
  if (whole.startedAt === null || !runsByTheClock(points)) {
    return { ...route, kind: 'distance', at: alongM, from: 0, to: alongM.at(-1) ?? 0 };
  }
  const at = points.map(({ t }) => t);
  const from = Math.min(whole.startedAt, at[0] ?? Infinity);
  return { ...route, kind: 'time', at, from, to: Math.max(from, whole.endedAt ?? from, at.at(-1) ?? from) };
}

export const countedOf = ({ from, to }, leftOut) => without([{ from, to }], leftOut);

/** How many values from the start of a sorted list pass the test. */
function countWhile(values, passes) {
  let [low, high] = [0, values.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(values[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The runs of points that lie wholly in the ranges, each as its first and last index. A lone point is no run. */
export function pointRunsIn({ at, segments }, ranges) {
  return ranges.flatMap(({ from, to }) => {
    const first = countWhile(at, (value) => value < from);
    const last = countWhile(at, (value) => value <= to) - 1;
    return segments
      .map(([start, end]) => [Math.max(start, first), Math.min(end, last)])
      .filter(([a, b]) => a < b);
  });
}

export const distanceIn = (ruler, ranges) =>
  pointRunsIn(ruler, ranges).reduce(
    (sum, [first, last]) => sum + ruler.alongM[last] - ruler.alongM[first],
    0,
  );
