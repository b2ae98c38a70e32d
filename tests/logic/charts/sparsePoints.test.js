import {
  createPowerSeries,
  createSketch,
  extendSketch,
  finishSketch,
} from '../../../src/logic/sketch/sketch.js';
import { positionAt } from '../../../src/utils/geo.js';

function elevationOf(heightsM, spacingM) {
  const points = heightsM.map((altM, i) => ({
    ...positionAt({ lat: 53.8, lon: -1.55 }, { x: 0, y: i * spacingM }),
    altM,
    segment: 0,
  }));
  const sketch = points.reduce((sofar, point) => extendSketch(sofar, [point]), createSketch());
  return finishSketch(sketch, createPowerSeries()).series.elevation.values;
}

test.each([15, 95, 4000, 900_000])('points %i m apart give an unbroken, rising elevation', (spacingM) => {
  const values = elevationOf([10, 20, 30, 40], spacingM);
  expect(values).not.toContain(null);
  expect(values).toEqual([...values].sort((a, b) => a - b));
});

test('a point with no altitude leaves a gap', () => {
  expect(elevationOf([10, null, 30], 22)).toEqual([10, null, null, null, 30]);
});
