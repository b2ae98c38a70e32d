import * as fc from 'fast-check';
import { MAX_GPX_WAYPOINTS } from '../../../src/config/files';
import { readFile } from '../../../src/logic/files/readFile';
import { METRES_PER_DEGREE } from '../../../src/utils/geo';
import { entriesIn, pointsOf, recordsOf, sourceOf } from '../../support/sources';

const START_T = Date.UTC(2026, 5, 30, 14);
const [HOUR_MS, WEEK_MS] = [3_600_000, 7 * 24 * 3_600_000];

const pointAt = (seconds, northM) => ({
  t: START_T + 1000 * seconds,
  lat: 52 + northM / METRES_PER_DEGREE,
  lon: 0.12,
  altM: 40,
});

/** A flat 900 m in 10 minutes, each point changed by what `change(point, index)` gives. */
const ride = (change = () => {}) =>
  Array.from({ length: 61 }, (_, i) => pointAt(10 * i, 15 * i)).map((point, i) => ({
    ...point,
    ...change(point, i),
  }));

function gpxOf(points, { encoding = 'UTF-8', name = 'Café' } = {}) {
  const tag = (tagName, value) => (value == null ? '' : `<${tagName}>${value}</${tagName}>`);
  const pointXml = ({ t, lat, lon, altM, speedMps }) =>
    `<trkpt lat="${lat}" lon="${lon}">${tag('ele', altM)}${tag('time', t && new Date(t).toISOString())}${tag('speed', speedMps)}</trkpt>`;
  return `<?xml version="1.0" encoding="${encoding}"?><gpx><trk><name>${name}</name><trkseg>${points.map(pointXml).join('')}</trkseg></trk></gpx>`;
}

async function read(points) {
  const entries = await entriesIn(gpxOf(points));
  const notices = entries.filter(({ type }) => type === 'notice').map(({ text }) => text);
  return { ...recordsOf(entries, 'trip')[0], notice: notices.join(' '), points: pointsOf(entries) };
}

const at = (indexes, change) => (point, i) => indexes.includes(i) && change(point, i);
const later = (ms) => (point) => ({ t: point.t + ms });

test.each([
  ['a point at 0,0', at([30], () => ({ lat: 0, lon: 0 })), '1 position'],
  ['every other point at 0,0', (_, i) => i % 2 && { lat: 0, lon: 0 }, '30 positions'],
  ['a point 2 km aside', at([30], () => ({ lon: 0.15 })), '1 position'],
  ['three points, each elsewhere', at([30, 31, 32], (_, i) => ({ lon: i })), '3 positions'],
  [
    'a point aside among untimed ones',
    (_, i) => i % 2 && { t: null, lon: i === 31 ? 0.2 : 0.12 },
    '1 position',
  ],
  ['a first time from before a week rollover', at([0], later(-1024 * WEEK_MS)), '1 time'],
  ['many such times', (point, i) => i < 20 && later(-1024 * WEEK_MS)(point), '20 times'],
  ['a last time a day late', at([60], later(24 * HOUR_MS)), '1 time'],
  ['a time an hour ahead', at([30], later(HOUR_MS)), '1 time'],
  ['a time an hour behind', at([30], later(-HOUR_MS)), '1 time'],
  ['a time years ahead', at([30], later(500 * WEEK_MS)), '1 time'],
  ['heights of 0 before the first real one', at([0, 1], () => ({ altM: 0 })), '2 heights'],
  ['a long run of zero heights', (_, i) => i > 10 && i < 50 && { altM: 0 }, '39 heights'],
  ['a no-data height', at([30], () => ({ altM: -32768 })), '1 height'],
  ['a no-data height that an airliner could have', at([0, 30], () => ({ altM: 9999 })), '2 heights'],
  ['every other point untimed', (_, i) => i % 2 && { t: null }, null],
  ['only its ends timed', (_, i) => i % 60 && { t: null }, null],
  ['speeds that mean unknown', at([0, 30], () => ({ speedMps: 255 })), null],
])('a ride with %s has its true figures', async (_, change, leftOut) => {
  const trip = await read(ride(change));
  expect(trip).toMatchObject({ segments: 1, elapsedSec: 600, movingSec: 600, ascentM: 0, descentM: 0 });
  expect(trip.distanceM).toBeCloseTo(900, 1);
  expect(trip.maxSpeedMps).toBeCloseTo(1.5, 2);
  expect(trip.endedAt - trip.startedAt).toBeLessThanOrEqual(600_000);
  if (leftOut) expect(trip.notice).toContain(`Left out ${leftOut} that cannot be true.`);
  else expect(trip.notice).toBe('');
});

test('a stale first position is left out', async () => {
  const trip = await read(ride(at([0], () => ({ lon: 0.2 }))));
  expect(trip).toMatchObject({ distanceM: expect.closeTo(885, 1), elapsedSec: 590 });
});

test('a leap between two long stretches keeps both, and adds neither distance nor climb', async () => {
  const trip = await read(ride((_, i) => i > 30 && { lon: 1, altM: 500 }));
  expect(trip).toMatchObject({ segments: 2, distanceM: expect.closeTo(885, 1), ascentM: 0 });
  expect(trip.notice).toBe('Did not count 1 impossible jump in the route.');
});

test('a duration is estimated for an untimed end and says so, but not for most of a route', async () => {
  expect(await read(ride((_, i) => i > 40 && { t: null }))).toMatchObject({
    elapsedSec: 600,
    notice: expect.stringContaining('estimate'),
  });
  expect(await read(ride((_, i) => i > 10 && { t: null }))).toMatchObject({ elapsedSec: null });
});

test('a slow ride whose rounded points repeat is moving throughout', async () => {
  const points = Array.from({ length: 1201 }, (_, i) => pointAt(i, 0.6 * i));
  const trip = await read(points.map((point) => ({ ...point, lat: point.lat.toFixed(5) })));
  expect(trip).toMatchObject({ movingSec: 1200, distanceM: expect.closeTo(720, -1) });
});

test('a rest between two points is not moving time', async () => {
  const trip = await read([...ride(), pointAt(603, 904.5), pointAt(4203, 904.5)]);
  expect(trip).toMatchObject({ elapsedSec: 4203, movingSec: 603 });
});

test('a car’s or a train’s track stays whole, whatever its speed, its stops and the gaps in its log', async () => {
  const leg = fc.record({ mps: fc.constantFrom(0, 1.5, 14, 35, 85), isLogged: fc.boolean() });
  const property = fc.asyncProperty(
    fc.array(leg, { minLength: 1, maxLength: 5 }),
    fc.constantFrom(1, 5, 60),
    async (legs, everySec) => {
      const points = [pointAt(0, 0)];
      let [seconds, northM, speedMps] = [0, 0, legs[0].mps];
      for (const { mps, isLogged } of legs) {
        for (let i = 1; i <= 120; i += 1) {
          speedMps += Math.max(-2, Math.min(2, mps - speedMps));
          [seconds, northM] = [seconds + 1, northM + speedMps];
          if (i === 120 || (isLogged && i % everySec === 0)) points.push(pointAt(seconds, northM));
        }
      }
      const trip = await read(points);
      expect(trip).toMatchObject({ notice: '', distanceM: expect.closeTo(northM, 0), elapsedSec: seconds });
    },
  );
  await fc.assert(property, { seed: 18, numRuns: 60 });
});

test('so does a flight', async () => {
  const trip = await read(Array.from({ length: 30 }, (_, i) => pointAt(60 * i, 15_000 * i)));
  expect(trip).toMatchObject({ notice: '', maxSpeedMps: expect.closeTo(250, 0), points: { length: 30 } });
});

test('a planned route keeps its long legs, also when every point has the same time', async () => {
  for (const t of [null, START_T]) {
    const trip = await read(ride((point, i) => ({ t, lat: point.lat + (i === 60 ? 1 : 0) })));
    expect(trip).toMatchObject({ notice: '', elapsedSec: null, points: { length: 61 } });
  }
});

test('the average speed is never above the top speed', async () => {
  const step = fc.record({
    seconds: fc.constantFrom(0, 1, 1, 7, 600),
    lengthM: fc.constantFrom(0, 0.2, 1.1, 9, 90),
    isTimed: fc.boolean(),
    speedMps: fc.constantFrom(null, 0, 1),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 40 }), async (steps) => {
    let [atSec, northM] = [0, 0];
    const { distanceM, elapsedSec, movingSec, maxSpeedMps } = await read(
      steps.map(({ seconds, lengthM, isTimed, speedMps }) => ({
        ...pointAt((atSec += seconds), (northM += lengthM)),
        ...(isTimed ? { speedMps } : { t: null }),
      })),
    );
    fc.pre(movingSec > 0);
    expect(distanceM / movingSec).toBeLessThanOrEqual(maxSpeedMps);
    expect(movingSec).toBeLessThanOrEqual(elapsedSec);
  });
  await fc.assert(property, { seed: 18 });
});

test.each([
  ['ISO-8859-1', (text) => Buffer.from(text, 'latin1'), 'Café', 'Café'],
  ['windows-1251', (text) => Buffer.from(text, 'latin1'), 'Ïàðê', 'Парк'],
  ['Shift_JIS', (text) => Buffer.from(text, 'latin1'), '\x8c\xf6\x89\x80', '公園'],
  ['UTF-16', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'), 'Café', 'Café'],
  ['utf-16', (text) => Buffer.from(text, 'utf8'), 'Café', 'Café'],
])('a file that declares %s keeps its letters', async (encoding, save, name, title) => {
  const entries = await entriesIn(save(gpxOf(ride(), { encoding, name })));
  expect(recordsOf(entries, 'trip')).toMatchObject([{ title }]);
});

test('a file is refused as soon as it passes a count', async () => {
  const source = sourceOf(`<gpx>${'<wpt lat="1" lon="1"/>'.repeat(10 * MAX_GPX_WAYPOINTS)}</gpx>`);
  const readBytes = jest.spyOn(source, 'readBytes');
  await expect(readFile(source).next()).rejects.toThrow('It holds more than 20,000 waypoints.');
  expect(readBytes.mock.lastCall[0]).toBeLessThan(source.size / 9);
});
