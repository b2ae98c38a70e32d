import { MAX_SERIES_BINS } from '../../config/sketch.js';

// A series holds a bounded number of bins, each `[sum, count]` or null. Its bins double in width as it fills.
export const createSeries = (binWidth) => ({ binWidth, bins: [] });

const merge = (a, b) => (a && b ? [a[0] + b[0], a[1] + b[1]] : (a ?? b ?? null));

const halve = (bins) =>
  Array.from({ length: Math.ceil(bins.length / 2) }, (_, i) => merge(bins[2 * i], bins[2 * i + 1]));

/** Adds `[x, value]` pairs. One with an unknown value or place is left out, and so leaves a gap. */
export function addToSeries(series, pairs) {
  const known = pairs.filter(([x, value]) => Number.isFinite(x) && x >= 0 && Number.isFinite(value));
  if (known.length === 0) return series;
  let { binWidth } = series;
  let bins = [...series.bins];
  for (const [x, value] of known) {
    for (; x >= binWidth * MAX_SERIES_BINS; binWidth *= 2) bins = halve(bins);
    const index = Math.floor(x / binWidth);
    while (bins.length <= index) bins.push(null);
    bins[index] = merge(bins[index], [value, 1]);
  }
  return { binWidth, bins };
}

/** Pairs on the straight line between two others, enough to leave no bin between them empty. */
export function pairsBetween([fromX, fromValue], [toX, toValue], finestBinWidth) {
  if (!Number.isFinite(fromValue) || !Number.isFinite(toValue)) return [];
  const count = Math.ceil((toX - fromX) / Math.max(finestBinWidth, toX / MAX_SERIES_BINS));
  return Array.from({ length: Math.max(0, count - 1) }, (_, i) => {
    const share = (i + 1) / count;
    return [fromX + share * (toX - fromX), fromValue + share * (toValue - fromValue)];
  });
}

/** `{ step, values }`, where `values[i]` is the mean from `i × step` to the next step, or null. */
export const finishSeries = ({ binWidth, bins }) => ({
  step: binWidth,
  values: bins.map((bin) => bin && Math.round((100 * bin[0]) / bin[1]) / 100),
});
