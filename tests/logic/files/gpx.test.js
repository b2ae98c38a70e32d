import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { MAX_GPX_BYTES } from '../../../src/config/files';
import { writeGpx } from '../../../src/logic/files/gpx/writer';
import { readFile } from '../../../src/logic/files/readFile';
import { joinText } from '../../support/library';
import { entriesIn, pointsOf, recordsOf, sourceOf } from '../../support/sources';

const gpxOf = (entries) => joinText(writeGpx(() => entries));
const document = (body) => `<?xml version="1.0"?>\n<gpx version="1.1">${body}</gpx>`;
const point = (lat, inner = '') => `<trkpt lat="${lat}" lon="0">${inner}</trkpt>`;
const track = (...points) => `<trk><trkseg>${points.join('')}</trkseg></trk>`;
const at = (clock) => `<time>2026-06-30T${clock}Z</time>`;
const tripsIn = async (body) => recordsOf(await entriesIn(document(body), 'Walk.gpx'), 'trip');

describe('writing', () => {
  test('a trip has one trkseg per segment, its waypoints first, and no exponent or bare markup', async () => {
    const gpx = await gpxOf(await entriesIn(readFileSync('tests/fixtures/export-version-1.jsonl')));
    expect(gpx.match(/<(wpt|trk|trkseg)\b/g)).toEqual(['<wpt', '<trk', '<trkseg', '<trkseg']);
    expect(gpx).toContain('<name>Shop &amp; &lt;park&gt;</name>');
    expect(gpx).toContain(
      '<trkpt lat="51.478" lon="0.0000004"><ele>20</ele><time>2026-06-30T23:30:00.000Z</time>',
    );
    const entries = await entriesIn(gpx);
    expect(entries[0]).toMatchObject({ originalId: 'late-ride', record: { utcOffsetMin: 60, segments: 2 } });
    expect(recordsOf(entries, 'observation')).toMatchObject([{ category: 'kerb', text: 'No dropped kerb' }]);
  });

  const tripWith = (title, lat, lon) => [
    { type: 'trip', record: { id: 'a', title, notes: '', utcOffsetMin: 0 } },
    { type: 'points', rows: [{ t: null, lat, lon, altM: null, segment: 0 }] },
  ];

  test.each([0, 1])('a trip whose isDemo is %i is read back so', async (isDemo) => {
    const [trip, points] = tripWith('Ride', 1, 1);
    const gpx = await gpxOf([{ ...trip, record: { ...trip.record, isDemo } }, points]);
    expect(recordsOf(await entriesIn(gpx), 'trip')).toMatchObject([{ isDemo }]);
  });

  test('what XML and the schema cannot hold is left out or respelt', async () => {
    const gpx = await gpxOf(tripWith('a\u0000b\uD800c🙂', -1e-12, 179.9999999999));
    expect(gpx).toContain('<name>abc🙂</name>');
    expect(gpx).toContain('lat="0" lon="-180"');
  });

  test('any title and position come back as written', async () => {
    const markup = fc.constantFrom('&amp;', '&#65;', '<b>', ']]>', '"', "'", '007', ' ', 'é', '🙂', '$&');
    const title = fc
      .string({ unit: markup, maxLength: 12 })
      .map((text) => text.trim())
      .filter(Boolean);
    const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
    const property = fc.asyncProperty(title, degrees(90), degrees(179.9), async (text, lat, lon) => {
      const entries = await entriesIn(await gpxOf(tripWith(text, lat, lon)));
      expect(entries[0].record.title).toBe(text);
      expect(pointsOf(entries)).toMatchObject([{ lat: expect.closeTo(lat, 8), lon: expect.closeTo(lon, 8) }]);
    });
    await fc.assert(property, { seed: 7 });
  });
});

describe('reading', () => {
  test('figures come from the points, within segments and without the recorder’s filters', async () => {
    const first = point(0, `<ele>10</ele>${at('10:00:00')}`) + point(0.001, `<ele>30</ele>${at('10:00:10')}`);
    const second = point(1, `<ele>90</ele>${at('11:00:00')}`) + point(1, `<ele>91</ele>${at('11:01:00')}`);
    expect(
      await tripsIn(`<trk><trkseg>${first}</trkseg><trkseg/><trkseg>${second}</trkseg></trk>`),
    ).toMatchObject([
      {
        title: 'Walk',
        segments: 2,
        distanceM: expect.closeTo(111.2, 1),
        elapsedSec: 70,
        movingSec: 10,
        maxSpeedMps: expect.closeTo(11.12, 1),
        ascentM: 20,
        descentM: 0,
      },
    ]);
  });

  test('a planned route has no date, duration or speed, and an empty height is not 0', async () => {
    const entries = await entriesIn(
      document('<rte><rtept lat="1" lon="2"><ele></ele></rtept><rtept lat="1.1" lon="2"/></rte>'),
    );
    expect(entries[0].record).toMatchObject({
      startedAt: null,
      elapsedSec: null,
      maxSpeedMps: null,
      ascentM: null,
    });
    expect(pointsOf(entries).map(({ altM }) => altM)).toEqual([null, null]);
  });

  test('an impossible position is dropped, breaks the segment and is reported', async () => {
    const entries = await entriesIn(document(track(point(3), point(100), point(''), '<trkpt/>', point(4))));
    expect(pointsOf(entries).map(({ lat, segment }) => [lat, segment])).toEqual([
      [3, 0],
      [4, 1],
    ]);
    expect(entries.at(-1).text).toBe('Left out 3 points with no valid position.');
  });

  test.each([
    ['2026-06-30T23:30:00Z'],
    ['2026-06-30T23:30:00'],
    ['2026-06-30 23:30:00.000 UTC'],
    ['2026-07-01T00:45:00+01:15'],
    ['2026-06-30T20:00:00-0330'],
  ])('%s is half past eleven at night in UTC', async (time) => {
    const [trip] = await tripsIn(track(point(1, `<time>${time}</time>`)));
    expect(trip.startedAt).toBe(Date.UTC(2026, 5, 30, 23, 30));
  });

  test('a written offset is kept as the trip’s own', async () => {
    const [trip] = await tripsIn(track(point(1, '<time>2026-06-30T20:00:00-03:30</time>')));
    expect(trip.utcOffsetMin).toBe(-210);
  });

  test.each(['0001-01-01T00:00:00Z', '1970-01-01T00:00:00Z'])('%s stands for no time', async (time) => {
    const [trip] = await tripsIn(track(point(1, `<time>${time}</time>`), point(1, at('10:00:00'))));
    expect(trip).toMatchObject({ startedAt: Date.UTC(2026, 5, 30, 10), elapsedSec: 0 });
  });

  test('one unreadable time costs only that time', async () => {
    const entries = await entriesIn(document(track(point(1, at('10:00:00')), point(2, '<time>soon</time>'))));
    expect(pointsOf(entries).map(({ t }) => t)).toEqual([Date.UTC(2026, 5, 30, 10), null]);
    expect(entries.at(-1).text).toBe('Could not read the time of 1 point.');
  });

  test('prefixes, capitals, decimal commas and leading blank lines change nothing', async () => {
    const odd =
      '\uFEFF\r\n<?xml version="1.0"?><g:GPX xmlns:g="x"><g:Trk><g:TRKSEG><g:trkpt LAT=" 1,5" Lon=\'0\'/></g:TRKSEG></g:Trk></g:GPX>';
    expect(await entriesIn(odd)).toEqual(await entriesIn(document(track(point(1.5)))));
  });

  test('a waypoint goes to the trip under way at its time, else to the nearest', async () => {
    const waypoints = `<wpt lat="1" lon="0">${at('12:00:30')}<name>Timed</name></wpt><wpt lat="1.1" lon="0"><name>Near</name></wpt>`;
    const tracks =
      track(point(1, at('10:00:00'))) + track(point(5, at('12:00:00')), point(5, at('12:01:00')));
    const entries = await entriesIn(document(waypoints + tracks));
    expect(entries.filter(({ record }) => record).map(({ record }) => record.text ?? 'trip')).toEqual([
      'trip',
      'Near',
      'trip',
      'Timed',
    ]);
  });

  test('a waypoint noted after arriving stays with its trip, though another took the same street', async () => {
    const rideAt = (hour) => track(point(1, at(`${hour}:00:00`)), point(1.001, at(`${hour}:02:00`)));
    const waypoint = `<wpt lat="1.001" lon="0">${at('17:05:00')}<name>Door</name></wpt>`;
    const entries = await entriesIn(document(waypoint + rideAt('09') + rideAt('17')));
    expect(entries.filter(({ record }) => record).map(({ type }) => type)).toEqual([
      'trip',
      'trip',
      'observation',
    ]);
  });

  test('a loop and the same loop the other way round are different trips', async () => {
    const loop = [0, 1, 3, 2, 0].map((lat) => point(lat));
    const [there, back] = await tripsIn(track(...loop) + track(...loop.toReversed()));
    expect(there.id).not.toBe(back.id);
  });

  test.each([
    ['has no points', document('<trk><trkseg/></trk><wpt lat="1" lon="1"/>'), 'It holds no route'],
    ['is cut off', document(track(point(1))).slice(0, -10), 'cut off'],
    ['has crossed tags', document('\n<trk><trkseg></trk></trkseg>'), 'damaged at line 3'],
    ['is other XML', '<?xml version="1.0"?><kml></kml>', 'not a trip export file or a GPX file'],
    ['has ambiguous dates', document(track(point(1, '<time>01/02/2026 10:00</time>'))), '“01/02/2026 10:00”'],
  ])('a file that %s is refused with its cause', async (_, text, cause) => {
    await expect(entriesIn(text)).rejects.toThrow(cause);
  });

  test('a file over the limit is refused unread', async () => {
    const source = { ...sourceOf(document('')), size: MAX_GPX_BYTES + 1 };
    await expect(readFile(source).next()).rejects.toThrow(
      'It is 51 MB, and the limit for a GPX file is 50 MB.',
    );
  });
});
