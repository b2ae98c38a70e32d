import {
  MAX_OUTLINE_POINTS,
  MAX_ROUTE_POINTS,
  MAX_ROUTE_RUNS,
  SKETCH_BATCH,
} from '../../../src/config/sketch';
import { gradeBand, runsOf } from '../../../src/logic/sketch/route';
import { simplifyLine } from '../../../src/logic/sketch/simplify';
import {
  createPowerSeries,
  createSketch,
  decodeOutline,
  extendSketch,
  finishSketch,
} from '../../../src/logic/sketch/sketch';
import { haversineM, positionAt } from '../../../src/utils/geo';

const point = (x, y, more) => ({
  ...positionAt({ lat: 50, lon: 4 }, { x, y }),
  segment: 0,
  gradePct: 0,
  ...more,
});

function sketchOf(points) {
  let sketch = createSketch();
  for (let i = 0; i < points.length; i += SKETCH_BATCH)
    sketch = extendSketch(sketch, points.slice(i, i + SKETCH_BATCH));
  return finishSketch(sketch, createPowerSeries());
}

test('bands go by absolute grade, from their lower edge', () => {
  expect([null, 0, 2.9, 3, -6, 9.9, -10, 40].map(gradeBand)).toEqual([null, 0, 0, 1, 2, 2, 3, 3]);
});

test('no line joins two segments', () => {
  const runs = runsOf([
    point(0, 0),
    point(10, 0),
    point(500, 0, { segment: 1 }),
    point(510, 0, { segment: 1 }),
  ]);
  expect(runs.map(({ lengthM }) => Math.round(lengthM))).toEqual([10, 10]);
});

test('simplifying keeps the far end of an out-and-back', () => {
  const line = [0, 50, 100, 50, 20].map((x) => point(x, 0));
  expect(simplifyLine(line, 1)).toEqual([line[0], line[2], line[4]]);
});

test('a winding 50 km ride stays within the limits, whole and unbroken', () => {
  const points = Array.from({ length: 10_000 }, (_, i) =>
    point(3 * i, 150 * Math.sin(i / 30), { gradePct: 12 * Math.sin(i / 17) }),
  );
  const { runs, outline } = sketchOf(points);
  expect(runs.length).toBeLessThanOrEqual(MAX_ROUTE_RUNS);
  expect(runs.flatMap(({ positions }) => positions).length).toBeLessThanOrEqual(MAX_ROUTE_POINTS);
  expect(decodeOutline(outline).flat().length).toBeLessThanOrEqual(MAX_OUTLINE_POINTS);
  expect(haversineM(runs[0].positions[0], points[0])).toBeLessThan(0.1);
  expect(haversineM(runs.at(-1).positions.at(-1), points.at(-1))).toBeLessThan(0.1);
  runs.slice(1).forEach((run, i) => expect(run.positions[0]).toEqual(runs[i].positions.at(-1)));
});

test('more segments than runs keeps the longest', () => {
  const points = Array.from({ length: 300 }, (_, segment) => [
    point(1000 * segment, 0, { segment }),
    point(1000 * segment + (segment === 7 ? 900 : 10), 0, { segment }),
  ]).flat();
  const { runs } = sketchOf(points);
  expect(runs).toHaveLength(MAX_ROUTE_RUNS);
  expect(runs.map(({ segment }) => segment)).toContain(7);
});
