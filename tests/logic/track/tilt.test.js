import { createPitch, stepPitch } from '../../../src/logic/track/height/tilt/pitch.js';
import {
  createRecent,
  isSteepNow,
  shapeOf,
  stepRecent,
} from '../../../src/logic/track/height/tilt/recent.js';
import { mayChime } from '../../../src/logic/track/height/tilt/witness.js';
import { rest } from '../../support/rides.js';
import { COMPASSES, MOUNTED_DEVICE, MOUNTS, SURFACES } from '../../support/tiltRides.js';
import { GPS_ALONE, LEAD_IN, RAMP, RAMPS, recordMounted, simulate, sourcesOf, way } from './recordMounted.js';
import { expectNear, recordEvents, seedsUpTo, soundNames } from './recordRide.js';

describe('ramps of 12 m chime on the ramp, each its own way', () => {
  test.each([
    ...Object.entries(MOUNTS).map(([name, mount], i) => [
      `on a mount that is ${name}`,
      { mount, seed: i + 1 },
    ]),
    ['with no compass', { compass: COMPASSES.none }],
    ['with a compass that a magnet holds', { compass: COMPASSES.held }],
    ['on cobbles', { surface: SURFACES.cobbles }],
    ['on GPS alone', GPS_ALONE],
  ])('%s', (_, options) => {
    const ride = recordMounted(RAMPS, options);
    expect(soundNames(ride)).toEqual(['climb', 'descent']);
    expectNear(ride.chimesAtM[0], 108, 5);
    expectNear(ride.chimesAtM[1], 145, 5);
    expectNear(ride.maxGradePct, 8, 2.2);
  });
});

test('the live grade, the chime and the stored points agree on a ramp, and say that they are from tilt', () => {
  const ride = recordMounted([...LEAD_IN, way(25, 9, 1), way(30)], { surface: SURFACES.perfect });
  const liveMaxPct = ride.views.reduce((max, { gradePct }) => Math.max(max, gradePct), 0);
  [liveMaxPct, ride.maxGradePct].forEach((pct) => expectNear(pct, 9, 0.7));
  expectNear(ride.sounds[0].gradePct, 7.7, 1.7);
  expectNear(ride.ascentM, 2.25, 0.5);
  expect(sourcesOf(ride).at(-1)).toBe('tilt');
  expect(ride.points.at(-1).heightSource).toBe('tilt');
});

test.each([
  ['on a device whose phone is not mounted', { device: { type: 'scooter' } }],
  ['where the altitude accuracy is over 10 m', { vary: () => ({ altAccuracyM: 11 }) }],
])('tilt changes nothing %s', (_, options) => {
  const { events } = simulate(RAMPS, options);
  const record = (list) => recordEvents(list, { device: MOUNTED_DEVICE, ...options });
  const [withTilt, without] = [events, events.filter(({ type }) => type !== 'tilt')].map(record);
  expect([withTilt.points, withTilt.views, withTilt.sounds]).toEqual([without.points, without.views, []]);
});

test('the unevenness of a long hill adds under a point to its max grade, on average', () => {
  const maxima = seedsUpTo(4).map(
    (seed) => recordMounted([...LEAD_IN, way(200, 8), way(40)], { seed }).maxGradePct,
  );
  expectNear(maxima.reduce((sum, pct) => sum + pct) / maxima.length, 8, 1);
});

test.each([
  ['a ramp of 1 in 7', [way(12, 14, 1)], 112],
  ['a hill that steepens gradually', [2, 3, 4, 5, 6, 7, 8, 8].map((pct) => way(8, pct)), 152],
  ['a ramp just after a stop', [rest(6), way(3), way(15, 8)], 118],
])('the barometer confirms %s in time for its chime', (_, legs, beforeM) => {
  const ride = recordMounted([...LEAD_IN, ...legs, way(20)]);
  expect(soundNames(ride)).toEqual(['climb']);
  expect(ride.chimesAtM[0]).toBeLessThan(beforeM);
});

test('the rounded foot of a ramp, taken slowly, is not mistaken for a seat that leans', () => {
  const foot = [0, 0, 0, 0, 0.9, 1.8, 2.7, 3.6, 4.5, 5.4, 6.3, 7.2, 8.1];
  const recent = foot.reduce((before, pct) => stepRecent(before, pct, 1), createRecent());
  const unseen = { sign: 1, runM: 5, tiltM: 0.2, measuredM: 0 };
  expect(mayChime(unseen, shapeOf(recent, 0), { source: 'barometer', isDirectionSure: true })).toBe(true);
});

test('on rough ground, a slope that 5 m cannot tell from the noise is told by 10 m', () => {
  const isSteepAfter = (metres) => {
    const pitches = [...Array(20).fill(0), ...Array(metres).fill(8)];
    const recent = pitches.reduce((before, pct) => stepRecent(before, pct, 1), createRecent());
    return isSteepNow({ ...recent, wanderPct: 2.8 }, 0, 6);
  };
  expect([6, 10].map(isSteepAfter)).toEqual([false, true]);
});

test.each([
  ['noise in the speed takes nothing from a rise in pitch', 0.15, 2],
  ['speeding up explains a rise in pitch away', 0.8, 0],
])('%s', (_, gainMps, expectedPct) => {
  const step = (before, t, speedMps, pitchPct) =>
    stepPitch(before, { t, kind: 'move', speedMps }, { pitchPct, rollPct: 0 }, { runM: 1 }).pitch;
  expect(step(step(createPitch(), 0, 1, 0), 1000, 1 + gainMps, 2).pct).toBe(expectedPct);
});

const camberAfterRamp = ({ distanceM: m }) => ({ camberPct: m > 200 && m < 230 ? 7 : 0 });

test.each([90, 180, -90])(
  'with a barometer, a flat phone that is turned by %d° chimes its first ramp, and no camber',
  (spinDeg) => {
    const ride = recordMounted([rest(2), way(160), ...RAMP, way(60)], {
      mount: { ...MOUNTS.flat, spinDeg },
      posture: camberAfterRamp,
    });
    expect(soundNames(ride)).toEqual(['climb']);
    expectNear(ride.chimesAtM[0], 168, 5);
  },
);

test.each(['none', 'held'])(
  'with the compass "%s", one hill shows which edge of a flat phone is ahead',
  (name) => {
    const legs = [...LEAD_IN, way(120, 8), way(100), way(12, -8, 1), way(20)];
    const ride = recordMounted(legs, { mount: MOUNTS.flatSideways, compass: COMPASSES[name] });
    expect(soundNames(ride)).toEqual(['climb', 'descent']);
  },
);

describe.each([90, 180, -90])(
  'a flat phone on GPS alone, whose compass suggests an edge %d° from the top',
  (deg) => {
    const recordFlat = (legs, options) =>
      recordMounted([rest(2), ...legs, ...RAMP, way(60)], {
        ...GPS_ALONE,
        posture: camberAfterRamp,
        ...options,
      });

    test('chimes the first ramp after a corner, and no camber', () => {
      const ride = recordFlat([way(110), way(50, 0, 1.3, 90)], { mount: { ...MOUNTS.flat, spinDeg: deg } });
      expect(soundNames(ride)).toEqual(['climb']);
      expectNear(ride.chimesAtM[0], 168, 5);
    });

    test('gives no wrong chime if a magnet holds that compass', () => {
      const eastDeg = 90;
      const ride = recordFlat([way(160)], { mount: MOUNTS.flat, compass: () => () => eastDeg + deg });
      expect([ride.sounds, sourcesOf(ride).at(-1)]).toEqual([[], 'gps']);
    });
  },
);

test('a ramp that is taken slowly after a stop chimes, since the compass shows that it is no reverse', () => {
  const ride = recordMounted(
    [rest(2), way(160), rest(6), way(2, 0, 0.7), way(12, 8, 0.7), way(20)],
    GPS_ALONE,
  );
  expect(soundNames(ride)).toEqual(['climb']);
});

test('a pause does not make it learn again', () => {
  const { events } = simulate([...LEAD_IN, rest(20), way(25), ...RAMP]);
  const pauseAt = events.findIndex(({ t }) => t > events[0].t + 90_000);
  events.splice(pauseAt, 40, { type: 'break', t: events[pauseAt].t });
  expect(soundNames(recordEvents(events, { device: MOUNTED_DEVICE }))).toEqual(['climb']);
});

test('late batches of fixes are matched to their tilt by time', () => {
  const arrivalT = ({ type, t }) => (type === 'fix' ? Math.ceil(t / 15_000) * 15_000 + 1 : t);
  const batched = simulate(RAMPS).events.sort((a, b) => arrivalT(a) - arrivalT(b));
  expect(soundNames(recordEvents(batched, { device: MOUNTED_DEVICE }))).toEqual(['climb', 'descent']);
});

test('readings that are no direction are ignored, and the state survives JSON unchanged', () => {
  const { events } = simulate([...LEAD_IN, rest(10), ...RAMP], { mount: MOUNTS.flat });
  const odd = [
    {},
    { x: 0, y: 0, z: 0 },
    { x: NaN, y: 0, z: 1 },
    { x: null, y: 0, z: 1 },
    { x: 0, y: '0', z: 9.8 },
  ];
  const mixed = events.flatMap((event, i) =>
    event.type === 'fix'
      ? [...['tilt', 'north'].map((type) => ({ type, t: event.t, ...odd[i % odd.length] })), event]
      : [event],
  );
  const carry = (track) => JSON.parse(JSON.stringify(track));
  const clean = recordEvents(events, { device: MOUNTED_DEVICE });
  expect(recordEvents(mixed, { device: MOUNTED_DEVICE, carry })).toEqual(clean);
});
