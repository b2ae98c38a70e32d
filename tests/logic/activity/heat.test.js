import polyline from '@mapbox/polyline';
import * as fc from 'fast-check';
import { HOTTEST_LEVEL, MAX_LINES_PER_WARM_LEVEL, MAX_ROUTE_LINES } from '../../../src/config/activity.js';
import { heatLines } from '../../../src/logic/activity/heat.js';
import { haversineM, offsetFrom, positionAt } from '../../../src/utils/geo.js';

const HOME = { lat: 53.8, lon: -1.55 };

const outline = (corners, origin = HOME) =>
  polyline.encode(corners.map(([x, y]) => positionAt(origin, { x, y })).map(({ lat, lon }) => [lat, lon]));

// A street running east, ridden `count` times with a few metres of GPS error.
const street = (northM, count) =>
  Array.from({ length: count }, (_, i) => {
    const y = northM + ((i * 7) % 11) - 5;
    return outline([0, 300, 600].map((x) => [x, y]));
  });

function levelOfStreet(lines, northM) {
  const onStreet = lines.filter(({ positions }) => Math.abs(offsetFrom(HOME, positions[0]).y - northM) < 20);
  return onStreet.at(-1)?.level;
}

test('no trips draw nothing, and one trip is cool even where it doubles back', () => {
  expect(heatLines([])).toEqual([]);
  const thereAndBack = outline([0, 500, 0].map((x) => [x, 0]));
  expect(heatLines([thereAndBack]).map(({ level }) => level)).toEqual([0]);
});

test.each([0, 5, 10, 15])('the more a street is ridden the hotter it is, %i m off the grid', (shiftM) => {
  const streets = [1, 2, 6, 30].map((count, i) => ({ count, northM: shiftM + 200 * i }));
  const lines = heatLines(streets.flatMap(({ northM, count }) => street(northM, count)));
  expect(streets.map(({ northM }) => levelOfStreet(lines, northM))).toEqual([0, 1, 2, 3]);
});

test('routes that only cross are not warm', () => {
  const crossing = outline([-300, 300].map((y) => [300, y]));
  expect(heatLines([...street(0, 1), crossing]).map(({ level }) => level)).toEqual([0, 0]);
});

test('among 2,000 trips, a single day out stays and two alternating streets are both hot', () => {
  const [out, back] = [street(0, 1000), street(400, 1000)];
  const trips = out.flatMap((trip, i) => [trip, back[i]]);
  trips[1501] = street(50_000, 1)[0];
  const lines = heatLines(trips);
  expect([0, 400, 50_000].map((northM) => levelOfStreet(lines, northM))).toEqual([3, 3, 0]);
});

test('a route over the date line stays where it was ridden', () => {
  const taveuni = { lat: -16.8, lon: 179.999 };
  const trip = outline(
    [0, 600].map((x) => [x, 0]),
    taveuni,
  );
  const lines = heatLines([trip, trip]);
  expect(lines.at(-1).level).toBe(1);
  for (const position of lines.flatMap(({ positions }) => positions)) {
    expect(haversineM(taveuni, position)).toBeLessThan(610);
  }
});

test('any library gives a capped number of drawable lines, coolest first', () => {
  const metres = fc.integer({ min: -1500, max: 1500 });
  const trip = fc.array(fc.tuple(metres, metres), { minLength: 2, maxLength: 8 }).map((xy) => outline(xy));
  const isDrawable = (trips) => {
    const lines = heatLines(trips);
    const levels = lines.map(({ level }) => level);
    expect(lines.length).toBeLessThanOrEqual(MAX_ROUTE_LINES + HOTTEST_LEVEL * MAX_LINES_PER_WARM_LEVEL);
    expect(levels).toEqual([...levels].sort());
    expect(lines.every(({ positions }) => positions.length >= 2)).toBe(true);
  };
  fc.assert(fc.property(fc.array(trip, { maxLength: 500, size: 'max' }), isDrawable), {
    seed: 6,
    numRuns: 6,
  });
});
