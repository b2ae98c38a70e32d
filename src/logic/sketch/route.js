import {
  FINEST_TOLERANCE_M,
  GRADE_BANDS_FROM_PCT,
  MAX_ROUTE_POINTS,
  MAX_ROUTE_RUNS,
} from '../../config/sketch.js';
import { haversineM, roundPosition } from '../../utils/geo.js';
import { simplifyLine } from './simplify.js';

// A route is a list of runs `{ segment, band, lengthM, positions }`: stretches of one segment in one grade band.
// Neighbouring runs of a segment share a position. `band` is null where the grade is unknown.

export const gradeBand = (gradePct) =>
  gradePct == null
    ? null
    : GRADE_BANDS_FROM_PCT.filter((fromPct) => Math.abs(gradePct) >= fromPct).length - 1;

/** The runs that `points` draw, carrying on from the point before them, if any. */
export function runsOf(points, previous) {
  const runs = [];
  let from = previous;
  for (const point of points) {
    if (from?.segment === point.segment) {
      const band = gradeBand(point.gradePct);
      const last = runs.at(-1);
      if (last?.segment !== point.segment || last.band !== band) {
        runs.push({ segment: point.segment, band, lengthM: 0, positions: [roundPosition(from)] });
      }
      runs.at(-1).positions.push(roundPosition(point));
      runs.at(-1).lengthM += haversineM(from, point);
    }
    from = point;
  }
  return runs;
}

const joinRuns = (a, b) => ({
  segment: a.segment,
  band: b.lengthM > a.lengthM ? b.band : a.band,
  lengthM: a.lengthM + b.lengthM,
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

const joinSameBands = (runs) => joinWhere(runs, (a, b) => a.band === b.band);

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
  const at = shortest(joinable, (i) => Math.min(runs[i].lengthM, runs[i + 1].lengthM));
  return joinSameBands([...runs.slice(0, at), joinRuns(runs[at], runs[at + 1]), ...runs.slice(at + 2)]);
}

/** Coarsens a route until it is within the limits. `maxPositions` must be at least twice `maxRuns`. */
export function fitRoute(route, maxRuns, maxPositions) {
  let { runs, toleranceM } = route;
  while (runs.length > maxRuns) runs = shedRun(runs);
  while (countPositions(runs) > maxPositions) {
    toleranceM *= 1.4;
    runs = simplifyRuns(runs, toleranceM);
  }
  return { runs, toleranceM };
}

export const createRoute = () => ({ runs: [], toleranceM: FINEST_TOLERANCE_M });

export function extendRoute({ runs, toleranceM }, added) {
  const longer = joinSameBands([...runs, ...simplifyRuns(added, toleranceM)]);
  return fitRoute({ runs: longer, toleranceM }, MAX_ROUTE_RUNS, MAX_ROUTE_POINTS);
}
