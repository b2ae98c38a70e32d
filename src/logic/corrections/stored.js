// What a trip's row keeps of a correction. Its points and samples stay whole, so all of it can be put back.
import { z } from 'zod';

const timeRange = z.object({ fromT: z.number(), toT: z.number() });
const ordinal = z.int().nonnegative();

const correctionSchema = z.object({
  // As the rider chose it, on the trip's ruler.
  leftOut: z.array(z.object({ from: z.number(), to: z.number() })),
  // The first and last ordinal of each segment that still counts.
  keptPoints: z.array(z.tuple([ordinal, ordinal])),
  // When the monitor's readings count. It is empty if they came from another device.
  readingTimes: z.array(timeRange),
  // The figures with nothing left out.
  whole: z.record(z.string(), z.number().nullable()),
});

function jsonField(schema) {
  const holdsIt = (text) => {
    try {
      return schema.safeParse(JSON.parse(text)).success;
    } catch {
      return false;
    }
  };
  return z.string().refine(holdsIt).nullable();
}

export const correctionField = jsonField(correctionSchema);
export const pausesField = jsonField(z.array(timeRange.extend({ isErased: z.boolean().optional() })));

export const correctionOf = (trip) => (trip.correction ? JSON.parse(trip.correction) : null);

/** The kept points of a batch that follows `skipped` others. Each kept run of points is a segment. */
export function pointsKeptBy(keptPoints, points, skipped = 0) {
  return keptPoints.flatMap(([first, last], segment) =>
    points
      .slice(Math.max(0, first - skipped), Math.max(0, last + 1 - skipped))
      .map((point) => (point.segment === segment ? point : { ...point, segment })),
  );
}

const isWithin = (times, { t }) => times.some(({ fromT, toT }) => t >= fromT && t <= toT);

export const keepSamples = (times, samples) => samples.filter((sample) => isWithin(times, sample));

/** The same samples as runs of ordinals, each `[first, last]`. */
export function sampleRunsIn(times, samples) {
  const runs = [];
  samples.forEach((sample, i) => {
    if (!isWithin(times, sample)) return;
    if (runs.at(-1)?.[1] === i - 1) runs.at(-1)[1] = i;
    else runs.push([i, i]);
  });
  return runs;
}

/** What counts of a batch of a trip's 'points' or 'samples', which follows `skipped` others. */
export function countedRows(trip, type, rows, skipped) {
  const correction = correctionOf(trip);
  if (!correction) return rows;
  return type === 'points'
    ? pointsKeptBy(correction.keptPoints, rows, skipped)
    : keepSamples(correction.readingTimes, rows);
}
