import { gradeBand, runsOf } from '../../../src/logic/sketch/route.js';
import {
  createHeightFigures,
  finishHeightFigures,
  stepHeightFigures,
} from '../../../src/logic/track/height/figures.js';
import { BAROMETER_FAULTS, withFaultyBarometer } from '../../support/barometerFaults.js';
import { go, lift, PHONES, rest, simulateRide } from '../../support/rides.js';
import { expectNear, recordEvents, recordRide, seedsUpTo, soundNames } from './recordRide.js';

const slope = (metres, gradePct) => go(metres, 1.5, { gradePct });
const SEEDS = seedsUpTo(3);

function withFault(legs, fault, options) {
  const { events } = simulateRide(legs, { ...options, barometer: true });
  return recordEvents(withFaultyBarometer(events, fault, options.seed));
}

describe('a barometer that misbehaves is set aside', () => {
  const HILL = [slope(200, 0), slope(350, 9), slope(150, 0)];

  test('a stuck one leaves the hill to GPS', () => {
    for (const seed of SEEDS) {
      const ride = withFault(HILL, BAROMETER_FAULTS.stuck, { phone: PHONES.iphone, seed });
      expect(soundNames(ride)).toEqual(['climb']);
      expectNear(ride.ascentM, 31.5, 6);
      expect(ride.views.at(-1).gradeSource).toBe('gps');
    }
  });

  test('so does one that flickers but ignores the hill, once GPS is sure of it', () => {
    const ride = withFault([...HILL, slope(300, -9)], BAROMETER_FAULTS.numb, {
      phone: PHONES.iphone,
      seed: 1,
    });
    expect(soundNames(ride)).toContain('descent');
    expectNear(ride.descentM, 27, 6);
  });

  test('a squeezed one finds no hills on the flat', () => {
    for (const seed of SEEDS) {
      const ride = withFault([slope(900, 0)], BAROMETER_FAULTS.squeezed, { phone: PHONES.iphone, seed });
      expect(ride).toMatchObject({ sounds: [], ascentM: 0, descentM: 0 });
    }
  });

  test('a squeezed one still keeps poor GPS from drifting into a hill', () => {
    const vary = (fix, { sec }) => ({ altM: fix.altM + 0.04 * sec });
    for (const seed of SEEDS) {
      const options = { phone: PHONES.android, seed, vary };
      expect(recordRide([slope(1200, 0)], options).ascentM).toBeGreaterThan(20);
      expect(withFault([slope(1200, 0)], BAROMETER_FAULTS.squeezed, options).ascentM ?? 0).toBe(0);
    }
  });

  test('and helps it to measure a real one, in which a lift has no part', () => {
    for (const seed of SEEDS) {
      const legs = [...HILL, lift(40, 30), slope(200, 0)];
      const ride = withFault(legs, BAROMETER_FAULTS.squeezed, { phone: PHONES.android, seed });
      expect(soundNames(ride)).toEqual(['climb']);
      expectNear(ride.ascentM, 31.5, 6);
    }
  });

  test('it is believed again once it works', () => {
    const { events } = simulateRide(HILL, { phone: PHONES.android, barometer: true });
    const [early, late] = [events.slice(0, 160), events.slice(160)];
    const ride = recordEvents([...withFaultyBarometer(early, BAROMETER_FAULTS.stuck), ...late]);
    expectNear(ride.ascentM, 31.5, 3);
    expect(ride.views.at(-1).gradeSource).toBe('barometer');
  });

  test.each([
    ['slides 25 m in the first minute', (sec) => 25 * Math.exp(-sec / 20)],
    ['jumps by 30 m and stays there', (sec) => (sec > 200 ? 30 : 0)],
  ])('a sound one outlasts a GPS altitude that %s', (_, errorMAt) => {
    const vary = (fix, { sec }) => ({ altM: fix.altM + errorMAt(sec) });
    const ride = recordRide([slope(500, 0)], { phone: PHONES.iphone, barometer: true, vary });
    expect(ride).toMatchObject({ sounds: [], ascentM: 0, descentM: 0 });
    expect(ride.views.at(-1).gradeSource).toBe('barometer');
  });
});

describe('a stretch with no heights', () => {
  const blindBetween =
    (fromM, toM) =>
    (_, { distanceM }) =>
      distanceM > fromM && distanceM < toM ? { altAccuracyM: 12 } : {};

  test('on the only hill of a long ride gives its rise, and no max grade or late chime', () => {
    const ride = recordRide([slope(600, 0), slope(150, 8), slope(400, 0)], { vary: blindBetween(590, 760) });
    expectNear(ride.ascentM, 12, 0.5);
    expect(ride).toMatchObject({ maxGradePct: null, sounds: [] });
  });

  test('that is much of the ride gives dashes, and not a flat trip', () => {
    const legs = [slope(150, 0), slope(100, 8), rest(30), slope(100, -8), slope(150, 0)];
    const ride = recordRide(legs, { vary: blindBetween(140, 360) });
    expect(ride).toMatchObject({ ascentM: null, descentM: null, maxGradePct: null });
  });

  test('does not hide a hill that was measured', () => {
    const ride = recordRide([slope(100, 0), slope(100, 8), slope(300, 0)], { vary: blindBetween(260, 500) });
    expectNear(ride.ascentM, 8, 0.5);
    expectNear(ride.maxGradePct, 8, 0.5);
  });
});

test('poor GPS that finds the way down but loses the way up in its noise gives a dash for the ascent', () => {
  const point = (i) => ({
    lat: 0,
    lon: i / 1000,
    segment: 0,
    altM: 100 - 10 * i,
    levelM: -10 * i,
    heightSource: 'gps',
    heightErrorM: 8,
  });
  const figures = finishHeightFigures(
    [0, 1, 2, 3, 4].map(point).reduce(stepHeightFigures, createHeightFigures()),
  );
  expect(figures.ascentM).toBeNull();
  expectNear(figures.descentM, 37, 3);
});

describe('the figures follow from the stored points', () => {
  const figuresOf = (points) => finishHeightFigures(points.reduce(stepHeightFigures, createHeightFigures()));
  const HILLS = [slope(100, 0), slope(200, 4), slope(80, 0), slope(100, -7), slope(60, 0)];

  test.each([
    ['a barometer', { phone: PHONES.android, barometer: true }],
    ['GPS alone', { phone: PHONES.iphone }],
  ])('with %s, max grade is the steepest colour on the map, wherever the ride stops', (_, options) => {
    const { events } = simulateRide(HILLS, options);
    for (const share of [0.4, 0.6, 0.8, 1]) {
      const { points, ascentM, descentM, maxGradePct } = recordEvents(events.slice(0, share * events.length));
      const bands = runsOf(points).map(({ band }) => band ?? -1);
      expect(bands.reduce((a, b) => Math.max(a, b))).toBe(gradeBand(maxGradePct) ?? -1);
      expect(figuresOf(points)).toEqual({ ascentM, descentM, maxGradePct });
    }
  });

  test('a noisy 4% hill is not coloured as steep', () => {
    for (const seed of SEEDS) {
      const ride = recordRide([slope(100, 0), slope(400, 4)], {
        phone: PHONES.android,
        barometer: true,
        seed,
      });
      expectNear(ride.maxGradePct, 4.5, 1.2);
    }
  });

  test('leaving a stretch out takes its hill with it', () => {
    const kept = recordRide(HILLS).points.filter(({ gradePct }, i) => i > 65 || gradePct < 1);
    const cutAt = kept.findIndex((point, i) => point.t - kept[i - 1]?.t > 60_000);
    const figures = figuresOf(kept.map((point, i) => ({ ...point, segment: i < cutAt ? 0 : 1 })));
    expect(figures.ascentM).toBe(0);
    expectNear(figures.descentM, 7, 0.5);
  });

  test('points that have only an altitude and a grade are measured too', () => {
    const points = recordRide(HILLS).points.map(({ levelM, heightSource, heightErrorM, ...point }) => point);
    const { ascentM, descentM, maxGradePct } = figuresOf(points);
    expectNear(ascentM, 8, 0.7);
    expectNear(descentM, 7, 0.7);
    expectNear(maxGradePct, 7, 0.3);
  });
});
