import { batteryFigureSteps } from '../monitor/storedTrip.js';
import { addPower, createPowerSeries, createSketch, extendSketch, finishSketch } from '../sketch/sketch.js';
import { routeFiguresOf } from './figures.js';
import { losesReadings, previewOf } from './preview.js';
import { asTimes, between, fromTimes, joined, without } from './ranges.js';
import { noBatteryFigures } from './recording.js';
import { countedOf, pointRunsIn } from './ruler.js';
import { pointsKeptBy, keepSamples } from './stored.js';

// Simplifying a line costs far more for each row than measuring it.
const ROWS_PER_SKETCH_SLICE = 512;

const ALL_TIME = { from: 0, to: Number.MAX_SAFE_INTEGER };

function* sketchOf(points, samples, startedAt) {
  let [sketch, power] = [createSketch(), createPowerSeries()];
  for (let i = 0; i < Math.max(points.length, samples.length); i += ROWS_PER_SKETCH_SLICE) {
    sketch = extendSketch(sketch, points.slice(i, i + ROWS_PER_SKETCH_SLICE));
    power = addPower(power, samples.slice(i, i + ROWS_PER_SKETCH_SLICE), startedAt);
    yield;
  }
  return finishSketch(sketch, power);
}

// Where the end is kept, so is a last reading that came just after Stop.
function countedTimesOf({ ruler, pauses }, counted, keptPoints) {
  if (ruler.kind !== 'time') {
    const spans = keptPoints.map(([first, last]) => ({
      from: ruler.points[first].t,
      to: ruler.points[last].t,
    }));
    return joined(spans.filter(({ from, to }) => from !== null && to !== null));
  }
  const open = counted.map(({ from, to }) => ({ from, to: to === ruler.to ? ALL_TIME.to : to }));
  return without(open, fromTimes(pauses.filter(({ isErased }) => isErased)));
}

function* leaveOut(recording, leftOut) {
  const { trip, ruler, samples, pauses } = recording;
  const counted = countedOf(ruler, leftOut);
  const keptPoints = pointRunsIn(ruler, counted);
  const points = pointsKeptBy(keptPoints, ruler.points);
  const route = yield* routeFiguresOf(recording, { leftOut, counted, points });
  const readingTimes = asTimes(countedTimesOf(recording, counted, keptPoints));
  const ranges = readingTimes.map(({ fromT, toT }) => ({ fromT, toT: Math.min(toT, route.endedAt) }));
  const battery = yield* batteryFigureSteps({
    samples: keepSamples(readingTimes, samples),
    points: ruler.points,
    ranges,
    pauses: trip.pauses ? pauses : null,
  });
  return { figures: { ...route, ...battery }, keptPoints, points, readingTimes };
}

const leaveAllIn = ({ whole, ruler }) => ({
  figures: whole,
  keptPoints: ruler.segments,
  points: ruler.points,
  readingTimes: asTimes([ALL_TIME]),
});

/**
 * Yields now and then. The recording needs its `samples` too. Gives the trip's new `fields` and `sketch`, and the `leftOutIds` of its observations.
 * It always starts from the whole trip, so putting everything back gives exactly the figures that were saved.
 */
export function* correctRecording(recording, { leftOut, deviceId }) {
  const { whole, samples, monitorDeviceId } = recording;
  const preview = previewOf(recording, leftOut);
  if (preview.isEmpty) throw new Error('Nothing would be left of this trip. Delete it instead.');
  const kept = leftOut.length > 0 ? yield* leaveOut(recording, leftOut) : leaveAllIn(recording);
  const hasLostReadings = losesReadings(recording, deviceId);
  const figures = { ...kept.figures, ...(hasLostReadings && noBatteryFigures()) };
  const readingTimes = hasLostReadings ? [] : kept.readingTimes;
  const correction =
    leftOut.length > 0 || hasLostReadings
      ? JSON.stringify({ leftOut, keptPoints: kept.keptPoints, readingTimes, whole })
      : null;
  return {
    fields: { ...figures, deviceId, monitorDeviceId, correction },
    sketch: yield* sketchOf(kept.points, keepSamples(readingTimes, samples), figures.startedAt),
    leftOutIds: preview.leftOutObservations.map(({ id }) => id),
  };
}

/** The pauses of a trip once what it leaves out is erased. A later correction must not count those gaps again. */
export function pausesAfterErasing({ ruler, pauses }, leftOut) {
  if (ruler.kind !== 'time') return null;
  const erased = asTimes(between(countedOf(ruler, leftOut))).map((gap) => ({ ...gap, isErased: true }));
  const earlier = pauses.flatMap((pause) =>
    asTimes(without(fromTimes([pause]), leftOut)).map((rest) => ({ ...pause, ...rest })),
  );
  return JSON.stringify([...earlier, ...erased]);
}
