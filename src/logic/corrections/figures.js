// A corrected trip's figures. Some were first measured from readings that are not stored, so measuring the stored
// points again comes out a little differently. Each total is therefore the saved one times the share that is kept.
import { measureInSlices } from '../files/routeFigures.js';
import { visitInSlices } from '../../utils/slices.js';
import { createHeightFigures, finishHeightFigures, stepHeightFigures } from '../track/height/figures.js';
import { fromTimes, lengthOf, without } from './ranges.js';

const TOTALS = ['distanceM', 'movingSec', 'elapsedSec', 'ascentM', 'descentM'];
const PEAKS = ['maxSpeedMps', 'maxGradePct'];

export const ROUTE_FIGURES = ['startedAt', 'endedAt', 'segments', ...TOTALS, ...PEAKS];

function* measure(points) {
  if (points.length === 0) return {};
  const { figures } = yield* measureInSlices(points);
  // Only the recorder knows how accurate a point was, so this route was imported.
  if (points[0].accuracyM === null) return figures;
  let heights = createHeightFigures();
  yield* visitInSlices(points, (point) => (heights = stepHeightFigures(heights, point)));
  return { ...figures, ...finishHeightFigures(heights) };
}

const shareOf = (saved, kept, all) => (all > 0 ? saved * Math.min(1, kept / all) : Math.min(saved, kept));
const peakOf = (saved, kept) => Math.min(saved, kept);

function follow(rule, saved, kept = null, all = null) {
  if (kept === all) return saved;
  if (kept === null) return null;
  // What is left out may have been all that kept a figure from being measured.
  if (saved === null) return all === null ? kept : null;
  return rule(saved, kept, all);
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
  for (const name of TOTALS) figures[name] = follow(shareOf, whole[name], kept[name], all[name]);
  for (const name of PEAKS) figures[name] = follow(peakOf, whole[name], kept[name], all[name]);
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
