import polyline from '@mapbox/polyline';
import {
  FINEST_DISTANCE_BIN_M,
  FINEST_OUTLINE_SHARE,
  FINEST_POWER_BIN_SEC,
  MAX_OUTLINE_POINTS,
  SKETCH_BATCH,
} from '../../config/sketch.js';
import { haversineM } from '../../utils/geo.js';
import { createDrawnRoute, extendRoute, fitRoute, runsOf, wholeSegments } from './route.js';
import { addToSeries, createSeries, finishSeries, pairsBetween } from './series.js';

// A sketch is all that screens draw of a trip. It grows with the ride and has a bounded size,
// so that neither Save nor a screen reads the trip's points.
export const createSketch = () => ({
  route: createDrawnRoute(),
  speed: createSeries(FINEST_DISTANCE_BIN_M),
  elevation: createSeries(FINEST_DISTANCE_BIN_M),
  distanceM: 0,
  last: null,
});

function addBatch(sketch, points) {
  let { distanceM, last } = sketch;
  const distancesM = points.map((point) => {
    if (last?.segment === point.segment) distanceM += haversineM(last, point);
    last = point;
    return distanceM;
  });
  // Points far apart, as in a planned route, are not a gap. Only an unknown value is.
  const along = (field) =>
    points.flatMap((point, i) => {
      const from = [distancesM[i - 1] ?? sketch.distanceM, (points[i - 1] ?? sketch.last)?.[field]];
      const to = [distancesM[i], point[field]];
      return [...pairsBetween(from, to, FINEST_DISTANCE_BIN_M), to];
    });
  return {
    route: extendRoute(sketch.route, runsOf(points, sketch.last)),
    speed: addToSeries(sketch.speed, along('speedMps')),
    elevation: addToSeries(sketch.elevation, along('altM')),
    distanceM,
    last,
  };
}

export function extendSketch(sketch, points) {
  // Simplifying is quadratic at worst, so a long import goes in slices.
  const sliceSize = 16 * SKETCH_BATCH;
  let extended = sketch;
  for (let i = 0; i < points.length; i += sliceSize)
    extended = addBatch(extended, points.slice(i, i + sliceSize));
  return extended;
}

export const createPowerSeries = () => createSeries(FINEST_POWER_BIN_SEC);

export const addPower = (series, samples, startedAt) =>
  addToSeries(
    series,
    samples.map(({ t, watts }) => [(t - startedAt) / 1000, watts]),
  );

// The encoded-polyline alphabet has no space.
function encodeOutline({ runs, toleranceM }, distanceM) {
  const coarse = fitRoute(
    { runs: wholeSegments(runs), toleranceM: Math.max(toleranceM, FINEST_OUTLINE_SHARE * distanceM) },
    MAX_OUTLINE_POINTS / 4,
    MAX_OUTLINE_POINTS,
  );
  return coarse.runs
    .map(({ positions }) => polyline.encode(positions.map(({ lat, lon }) => [lat, lon])))
    .join(' ');
}

/** An outline's lines, each a list of `{ lat, lon }`. */
export const decodeOutline = (outline) =>
  outline
    .split(' ')
    .filter(Boolean)
    .map((line) => polyline.decode(line).map(([lat, lon]) => ({ lat, lon })));

/** Speed and elevation run along metres, and power along seconds since the start. */
export const finishSketch = ({ route, speed, elevation, distanceM }, powerSeries) => ({
  outline: encodeOutline(route, distanceM),
  runs: route.runs,
  series: {
    speed: finishSeries(speed),
    elevation: finishSeries(elevation),
    power: finishSeries(powerSeries),
  },
});
