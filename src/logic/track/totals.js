// The trip's figures. They grow only as points become final, so taking a point back needs no undoing.
import { haversineM } from '../../utils/geo.js';
import { createHeightFigures, finishHeightFigures, stepHeightFigures } from './height/figures.js';

export const createTotals = () => ({
  distanceM: 0,
  movingSec: 0,
  maxSpeedMps: 0,
  segments: 0,
  lastT: null,
  heights: createHeightFigures(),
});

/** Counts a final point. `previous` is null for the first of a segment. */
export const addToTotals = (totals, previous, point) => ({
  distanceM: totals.distanceM + (previous ? haversineM(previous, point) : 0),
  movingSec: totals.movingSec + (previous ? point.movingSec - previous.movingSec : 0),
  maxSpeedMps: Math.max(totals.maxSpeedMps, point.speedMps),
  segments: totals.segments + (previous ? 0 : 1),
  lastT: point.t,
  heights: stepHeightFigures(totals.heights, point),
});

/** The running totals after stored points, each with the `movingSec` so far in its segment. */
export const totalsOfPoints = (points) =>
  points.reduce(
    (totals, point, i) =>
      addToTotals(totals, points[i - 1]?.segment === point.segment ? points[i - 1] : null, point),
    createTotals(),
  );

export const figuresOf = ({ heights, lastT, ...figures }) => ({
  ...figures,
  ...finishHeightFigures(heights),
});
