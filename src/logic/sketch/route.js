import {
  FINEST_TOLERANCE_M,
  GRADE_BANDS_FROM_PCT,
  MAX_ROUTE_POINTS,
  MAX_ROUTE_RUNS,
} from '../../config/sketch.js';
import { haversineM, roundPosition } from '../../utils/geo.js';
import { simplifyLine } from './simplify.js';

// A route is a list of runs `{ segment, band, lengthM, riseM, positions }`: stretches of one segment in one grade
// band. Neighbouring runs of a segment share a position. `band` is null where the grade is unknown.

export const gradeBand = (gradePct) =>
  gradePct == null
    ? null
    : GRADE_BANDS_FROM_PCT.filter((fromPct) => Math.abs(gradePct) >= fromPct).length - 1;

const STEEP_BAND = 2;

/** A steep climb and the steep descent that follows it are two stretches, though they have one colour. */
const isSameStretch = (a, b) => a.band === b.band && !(a.band >= STEEP_BAND && a.riseM * b.riseM < 0);

/** The runs that `points` draw, carrying on from the point before them, if any. */
export function runsOf(points, previous) {
  const runs = [];
  let from = previous;
  for (const point of points) {
    if (from?.segment === point.segment) {
      const { segment, gradePct } = point;
      const lengthM = haversineM(from, point);
      const step = { band: gradeBand(gradePct), riseM: ((gradePct ?? 0) / 100) * lengthM };
      if (runs.at(-1)?.segment !== segment || !isSameStretch(runs.at(-1), step)) {
        runs.push({ segment, band: step.band, lengthM: 0, riseM: 0, positions: [roundPosition(from)] });
      }
      const run = runs.at(-1);
      run.positions.push(roundPosition(point));
      run.lengthM += lengthM;
      run.riseM += step.riseM;
    }
    from = point;
  }
  return runs;
}

const joinRuns = (a, b) => ({
  segment: a.segment,
  band: b.lengthM > a.lengthM ? b.band : a.band,
  lengthM: a.lengthM + b.lengthM,
  // The first release stored runs without it.
  riseM: (a.riseM ?? 0) + (b.riseM ?? 0),
  positions: [...a.positions, ...b.positions.slice(1)],
});

function joinWhere(runs, belongTogether) {
  const joined = [];
  for (const run of runs) {
    const last = joined.at(-1);
    if (last?.segment === run.segment && belongTogether(last, run))
      joined[joined.length - 1] = joinRuns(last, run);
    else joined.push(run);
  }
  return joined;
}

const joinSameStretches = (runs) => joinWhere(runs, isSameStretch);

/** One run per segment, for a casing or an outline. */
export const wholeSegments = (runs) => joinWhere(runs, () => true);

const simplifyRuns = (runs, toleranceM) =>
  runs.map((run) => ({ ...run, positions: simplifyLine(run.positions, toleranceM) }));

const countPositions = (runs) => runs.reduce((count, run) => count + run.positions.length, 0);

// The shortest run takes a neighbour's colour. Only when each segment is down to one run is a segment dropped.
function shedRun(runs) {
  const hasNext = (i) => runs[i + 1]?.segment === runs[i].segment;
  const indexes = runs.map((_, i) => i);
  const joinable = indexes.filter(hasNext);
  const shortest = (list, lengthOf) => list.reduce((a, b) => (lengthOf(b) < lengthOf(a) ? b : a));
  if (joinable.length === 0) {
    // The last run may still be growing.
    const dropped = shortest(indexes.slice(0, -1), (i) => runs[i].lengthM);
    return runs.filter((_, i) => i !== dropped);
  }
  // One run keeps the steepest colour, so that the map goes on showing the trip's max grade.
  const steepest = runs.reduce((a, b) =>
    ((b.band ?? -1) - (a.band ?? -1) || b.lengthM - a.lengthM) > 0 ? b : a,
  );
  const at = shortest(joinable, (i) => {
    const pair = [runs[i], runs[i + 1]];
    return pair.includes(steepest) ? Infinity : Math.min(pair[0].lengthM, pair[1].lengthM);
  });
  return joinSameStretches([...runs.slice(0, at), joinRuns(runs[at], runs[at + 1]), ...runs.slice(at + 2)]);
}

/** Coarsens a route until it is within the limits. `maxPositions` must be at least twice `maxRuns`. */
export function fitRoute(route, maxRuns, maxPositions) {
  let { runs, toleranceM } = route;
  while (runs.length > maxRuns) runs = shedRun(runs);
  while (countPositions(runs) > maxPositions) {
    // Far over the limit, small steps would only go through the whole route again and again.
    toleranceM *= Math.max(1.4, Math.sqrt(countPositions(runs) / maxPositions));
    runs = simplifyRuns(runs, toleranceM);
  }
  return { runs, toleranceM };
}

export const createDrawnRoute = () => ({ runs: [], toleranceM: FINEST_TOLERANCE_M });

export function extendRoute({ runs, toleranceM }, added) {
  const longer = joinSameStretches([...runs, ...simplifyRuns(added, toleranceM)]);
  return fitRoute({ runs: longer, toleranceM }, MAX_ROUTE_RUNS, MAX_ROUTE_POINTS);
}
