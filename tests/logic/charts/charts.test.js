import * as fc from 'fast-check';
import { axisAround, axisUpTo } from '../../../src/logic/charts/axis.js';
import { elevationChart, powerChart, speedChart } from '../../../src/logic/charts/tripCharts.js';

const labels = ({ ticks }) => ticks.map(({ label }) => label);
const spans = ({ stretches }) => stretches.map((stretch) => [stretch[0].x, stretch.at(-1).x]);

const powered = (values, minutes) =>
  powerChart({ startedAt: 0, endedAt: minutes * 60_000, series: { power: { step: 60, values } } });

test('axes are labelled with round numbers', () => {
  expect(labels(axisAround(-40, 230, 3))).toEqual(['−100', '0', '100', '200', '300']);
  expect(labels(axisUpTo(0.62, 4))).toEqual(['0.0', '0.2', '0.4', '0.6']);
});

test('an axis always covers its values in a few distinct labels', () => {
  const covers = (low, hundredths) => {
    const axis = axisAround(low, low + hundredths / 100, 3);
    expect(axis.from).toBeLessThanOrEqual(low + 1e-9);
    expect(axis.to).toBeGreaterThanOrEqual(low + hundredths / 100 - 1e-9);
    expect(axis.ticks.length).toBeLessThanOrEqual(5);
    expect(new Set(labels(axis)).size).toBe(axis.ticks.length);
  };
  fc.assert(fc.property(fc.integer({ min: -500, max: 9000 }), fc.integer({ min: 1, max: 1e6 }), covers), {
    seed: 6,
  });
});

test('a gap in power stays a gap, and charging goes below zero', () => {
  const chart = powered([100, 120, null, null, -30], 5);
  expect(spans(chart)).toEqual([
    [0, 2],
    [4, 5],
  ]);
  expect(chart).toMatchObject({ low: -30, high: 120, xUnit: 'min' });
  expect(chart.summary).toBe('From −30 W to 120 W, with gaps where nothing was measured');
});

test('a monitor that went quiet leaves the rest of the trip empty', () => {
  const chart = powered([100, 100], 30);
  expect([spans(chart), chart.end]).toEqual([[[0, 2]], 30]);
  expect(chart.summary).toMatch(/gaps/);
});

test('readings from after the trip’s end are not drawn', () => {
  const chart = powered([100, 120, null, -300], 2);
  expect([spans(chart), chart.summary]).toEqual([[[0, 2]], 'From 100 W to 120 W']);
});

test('charts are in the rider’s units', () => {
  const series = { speed: { step: 500, values: [1, 2] }, elevation: { step: 500, values: [30.48, 60.96] } };
  const trip = { distanceM: 1000, series };
  expect(speedChart(trip, 'metric')).toMatchObject({ end: 1, summary: 'From 3.6 km/h to 7.2 km/h' });
  expect(elevationChart(trip, 'imperial')).toMatchObject({
    end: expect.closeTo(0.62),
    high: expect.closeTo(200),
    xUnit: 'mi',
    yUnit: 'ft',
  });
});

test('a level ride is drawn level, and one with no altitude has no chart', () => {
  const withHeights = (values) => ({ distanceM: 20, series: { elevation: { step: 10, values } } });
  expect(elevationChart(withHeights([50, 50.2]), 'metric')).toMatchObject({
    low: expect.closeTo(45.1),
    high: expect.closeTo(55.1),
    summary: 'Steady at 50 m',
  });
  expect(elevationChart(withHeights([]), 'metric')).toBeNull();
});
