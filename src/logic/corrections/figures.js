// A corrected trip's figures. Some were first measured from readings that are not stored, so measuring the stored
// points again comes out a little differently. Each total is therefore the saved one times the share that is kept.
import { ROWS_PER_SLICE } from '../../config/corrections.js';
import { measureRoute } from '../files/routeFigures.js';
import { createHeightFigures, finishHeightFigures, stepHeightFigures } from '../track/height/figures.js';
import { fromTimes, lengthOf, without } from './ranges.js';

const TOTALS = ['distanceM', 'movingSec', 'elapsedSec', 'ascentM', 'descentM'];
const PEAKS = ['maxSpeedMps', 'maxGradePct'];

export const ROUTE_FIGURES = ['startedAt', 'endedAt', 'segments', ...TOTALS, ...PEAKS];

// Only the recorder knows how accurate a point was.
const isImported = (points) => points[0]?.accuracyM === null;

const combine = (pick, a, b) => (a == null || b == null ? (a ?? b ?? null) : pick(a, b));

function* measure(points) {
  const figures = {};
  let height = createHeightFigures();
  for (let i = 0; i < points.length; i += ROWS_PER_SLICE) {
    height = points.slice(i, i + ROWS_PER_SLICE).reduce(stepHeightFigures, height);
    // One more point, for the step into the next slice.
    const slice = measureRoute(points.slice(i, i + ROWS_PER_SLICE + 1)).figures;
    for (const name of TOTALS) figures[name] = combine((a, b) => a + b, figures[name], slice[name]);
    for (const name of [...PEAKS, 'endedAt']) figures[name] = combine(Math.max, figures[name], slice[name]);
    figures.startedAt = combine(Math.min, figures.startedAt, slice.startedAt);
    yield;
  }
  return isImported(points) ? figures : { ...figures, ...finishHeightFigures(height) };
}

function shareOf(saved, kept, all) {
  if (saved === null || kept === all) return saved;
  if (kept == null) return null;
  return all > 0 ? saved * Math.min(1, kept / all) : Math.min(saved, kept);
}

function peakOf(saved, kept, all) {
  if (saved === null || kept === all) return saved;
  return kept == null ? null : Math.min(saved, kept);
}

/** The duration of a timed trip, less what is left out. Its pauses never were part of it. */
export function elapsedSecOf({ whole, pauses }, leftOut) {
  const leftOutMs = lengthOf(without(leftOut, fromTimes(pauses)));
  return whole.elapsedSec === null ? null : Math.max(0, Math.round(whole.elapsedSec - leftOutMs / 1000));
}

/** Yields now and then. `points` are the kept ones, and `counted` the ranges that they lie in. */
export function* routeFiguresOf(recording, { leftOut, counted, points }) {
  const { whole, ruler } = recording;
  const all = yield* measure(ruler.points);
  const kept = yield* measure(points);
  const figures = { startedAt: kept.startedAt ?? null, endedAt: kept.endedAt ?? null };
  for (const name of TOTALS) figures[name] = shareOf(whole[name], kept[name], all[name]);
  for (const name of PEAKS) figures[name] = peakOf(whole[name], kept[name], all[name]);
  if (ruler.kind === 'time') {
    figures.startedAt = counted[0].from;
    figures.endedAt = counted.at(-1).to;
    figures.elapsedSec = elapsedSecOf(recording, leftOut);
  }
  const elapsedSec = figures.elapsedSec && Math.round(figures.elapsedSec);
  return {
    ...figures,
    distanceM: figures.distanceM ?? 0,
    segments: points.length > 0 ? points.at(-1).segment + 1 : 0,
    elapsedSec,
    movingSec: figures.movingSec && Math.min(elapsedSec ?? Infinity, Math.round(figures.movingSec)),
  };
}
