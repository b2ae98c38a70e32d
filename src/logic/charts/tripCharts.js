import { figureText, heightFigure, speedFigure, UNIT_SYSTEMS } from '../../utils/units.js';
import { wattsFigure } from '../monitor/figures.js';

// The least height of each chart's axis, so that sensor noise on a level, steady ride does not look like hills.
const MIN_SPEED_SPAN_MPS = 0.5;
const MIN_ELEVATION_SPAN_M = 10;
const MIN_POWER_SPAN_W = 20;

// A longer trip's power is charted in hours, not minutes.
const MAX_SEC_IN_MINUTES = 2 * 3600;

// A chart is `{ stretches, end, low, high, isFromZero, xUnit, yUnit, summary }` in the rider's units.
// A stretch is a list of `{ x, y }` with no gap in it. A scale's `size` is its unit in the series' own unit.

function stretchesOf({ step, values }, along, up) {
  const stretches = [];
  values.forEach((value, i) => {
    if (value === null) return;
    const pointAt = (bins) => ({ x: Math.min(bins * step, along.end) / along.size, y: value / up.size });
    // A stretch runs to the outer edges of its bins, so that a single bin still has a width.
    if (i === 0 || values[i - 1] === null) stretches.push([pointAt(i)]);
    stretches.at(-1).push(pointAt(i + 0.5));
    if ((values[i + 1] ?? null) === null) stretches.at(-1).push(pointAt(i + 1));
  });
  return stretches;
}

function rangeOf(least, most, { minSpan, isFromZero }) {
  if (isFromZero) return [Math.min(0, least), Math.max(most, minSpan)];
  const padding = Math.max(0, minSpan - (most - least)) / 2;
  return [least - padding, most + padding];
}

function chartOf(series, along, up) {
  const known = series.values.filter((value) => value !== null).sort((a, b) => a - b);
  if (known.length === 0 || !(along.end > 0)) return null;
  const [least, most] = [known[0], known.at(-1)];
  const [low, high] = rangeOf(least, most, up);
  const [leastText, mostText] = [least, most].map((value) => figureText(up.figureOf(value)));
  const range = leastText === mostText ? `Steady at ${mostText}` : `From ${leastText} to ${mostText}`;
  const hasGaps = known.length < Math.max(series.values.length, Math.floor(along.end / series.step) - 1);
  return {
    stretches: stretchesOf(series, along, up),
    end: along.end / along.size,
    low: low / up.size,
    high: high / up.size,
    isFromZero: Boolean(up.isFromZero),
    xUnit: along.unit,
    yUnit: up.unit,
    summary: hasGaps ? `${range}, with gaps where nothing was measured` : range,
  };
}

function alongDistance({ distanceM }, units) {
  const { longM, long } = UNIT_SYSTEMS[units];
  return { end: distanceM, size: longM, unit: long };
}

// Each of these is null when the trip has nothing to draw.

export function speedChart(trip, units) {
  const { longM, speed } = UNIT_SYSTEMS[units];
  return chartOf(trip.series.speed, alongDistance(trip, units), {
    size: longM / 3600,
    unit: speed,
    minSpan: MIN_SPEED_SPAN_MPS,
    isFromZero: true,
    figureOf: (mps) => speedFigure(mps, units),
  });
}

export function elevationChart(trip, units) {
  const { shortM, short } = UNIT_SYSTEMS[units];
  return chartOf(trip.series.elevation, alongDistance(trip, units), {
    size: shortM,
    unit: short,
    minSpan: MIN_ELEVATION_SPAN_M,
    figureOf: (metres) => heightFigure(metres, units),
  });
}

/** It runs along the clock, pauses included, because a chair draws power while it stands. */
export function powerChart({ series, startedAt, endedAt }) {
  const end = (endedAt - startedAt) / 1000;
  const along = end > MAX_SEC_IN_MINUTES ? { end, size: 3600, unit: 'h' } : { end, size: 60, unit: 'min' };
  // Readings go on into a pause that the trip never comes out of.
  const { step, values } = series.power;
  return chartOf({ step, values: values.slice(0, Math.ceil(end / step)) }, along, {
    size: 1,
    unit: 'W',
    minSpan: MIN_POWER_SPAN_W,
    isFromZero: true,
    figureOf: wattsFigure,
  });
}
