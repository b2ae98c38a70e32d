import { MAX_MARKS, MAX_STREET_LINES } from '../../../src/config/activity.js';
import { activityLines, openingOf } from '../../../src/logic/activity/heat.js';
import { marksInView, strokesInView } from '../../../src/logic/map/inView.js';
import { memoryOf } from '../../../src/logic/places/memory.js';
import { haversineM, positionAt } from '../../../src/utils/geo.js';
import { HILL, metresOf, passAlong, street, tripsAlong } from '../../support/places.js';
import { ORIGIN } from '../../support/rides.js';

const waysOf = (...trips) => [...memoryOf(trips.flat()).ways.values()];

const lengthOf = (lines) =>
  lines
    .flatMap(({ positions }) => positions.slice(1).map((to, i) => haversineM(positions[i], to)))
    .reduce((a, b) => a + b, 0);

/** The level that most of a street is drawn in. */
function levelOfStreet(lines, northM) {
  const onStreet = lines.filter(({ positions }) => Math.abs(metresOf(positions[0]).y - northM) < 20);
  return onStreet.sort((a, b) => lengthOf([b]) - lengthOf([a]))[0]?.level;
}

test('a street is one line, as hot as its own count of trips', () => {
  const counts = [1, 2, 6, 19, 60];
  const ways = waysOf(
    counts.flatMap((count, i) => tripsAlong(street(100 * i, 300), count, { firstDay: 100 * i })),
  );
  const lines = activityLines(ways, 'often');
  expect(counts.map((_, i) => levelOfStreet(lines, 100 * i))).toEqual([0, 1, 2, 3, 4]);
  expect(Math.abs(lengthOf(lines) / 1500 - 1)).toBeLessThan(0.05);
});

test('doubling back and crossing make no way hotter', () => {
  const thereAndBack = tripsAlong([...street(0), [0, 0]], 1);
  const crossing = tripsAlong(
    [
      [300, -300],
      [300, 300],
    ],
    1,
  );
  const lines = activityLines(waysOf(thereAndBack, crossing), 'often');
  expect(new Set(lines.map(({ level }) => level))).toEqual(new Set([0]));
  expect(lengthOf(lines)).toBeLessThan(1260);
});

test('a ride with 17 pauses keeps all its stretches', () => {
  const points = Array.from({ length: 18 }, (_, segment) =>
    passAlong(street(50 * segment, 120), { seed: segment }).map((point) => ({ ...point, segment })),
  ).flat();
  expect(activityLines(waysOf({ points }), 'often')).toHaveLength(18);
});

test('a 14 km ride keeps to its streets', () => {
  const stairs = Array.from({ length: 141 }, (_, i) => [100 * Math.ceil(i / 2), 100 * Math.floor(i / 2)]);
  const lines = activityLines(waysOf(tripsAlong(stairs, 1, { positionM: 0 })), 'often');
  const offStreetM = (metres) => Math.abs(metres - 100 * Math.round(metres / 100));
  const middles = lines.flatMap(({ positions }) =>
    positions
      .slice(1)
      .map((to, i) =>
        metresOf({ lat: (to.lat + positions[i].lat) / 2, lon: (to.lon + positions[i].lon) / 2 }),
      ),
  );
  expect(middles.filter(({ x, y }) => Math.min(offStreetM(x), offStreetM(y)) > 3)).toEqual([]);
  expect(lengthOf(lines)).toBeGreaterThan(13_600);
});

test('the steep layer colours a hill by its grade, and leaves ground with no heights unknown', () => {
  const blind = tripsAlong(street(100), 1).map(({ points }) => ({
    points: points.map((point) => ({ ...point, altM: null })),
  }));
  const lines = activityLines(waysOf(tripsAlong(HILL, 3), blind), 'steep');
  expect([0, 100].map((northM) => levelOfStreet(lines, northM))).toEqual([0, -1]);
  expect(Math.abs(lengthOf(lines.filter(({ level }) => level === 2)) - 145)).toBeLessThan(25);
});

test.each([1, 4])('the map opens where most riding is, with %i of 9 trips far away', (farCount) => {
  const far = tripsAlong(street(0), farCount, { origin: { lat: 41.4, lon: 2.2 } });
  const opening = openingOf(waysOf(far, tripsAlong(street(0), 8 - farCount), tripsAlong(street(400), 1)));
  const reachM = opening.map((position) => haversineM(ORIGIN, position)).reduce((a, b) => Math.max(a, b));
  expect(Math.abs(reachM - 720)).toBeLessThan(20);
});

test('a map with too much to hold draws what is in view', () => {
  const at = (i) => positionAt(ORIGIN, { x: 60 * (i % 40), y: 60 * Math.floor(i / 40) });
  const lines = Array.from({ length: 1600 }, (_, i) => [at(i), at(i + 40)]);
  const marks = lines.map(([position]) => ({ position }));
  const frame = { width: 300, height: 300 };
  const [close, wide] = [1, 20].map((scale) => ({ centre: at(820), scale }));
  const [{ lines: closeLines }] = strokesInView([{ lines }], close, frame);
  expect(closeLines).toContain(lines[820]);
  expect(closeLines).not.toContain(lines[0]);
  expect(strokesInView([{ lines }], wide, frame)[0].lines).toHaveLength(MAX_STREET_LINES);
  expect(marksInView(marks, close, frame)).toContain(marks[820]);
  expect(marksInView(marks, wide, frame).length).toBeLessThanOrEqual(MAX_MARKS);
});
