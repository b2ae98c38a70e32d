import { offsetFrom } from '../../../src/utils/geo.js';
import { createRandom } from '../../support/random.js';
import { go, lift, ORIGIN, PHONES, rest, simulateRide } from '../../support/rides.js';
import { during, expectNear, recordEvents, recordRide, SEEDS, seedsUpTo } from './recordRide.js';

const HILL = [
  go(150, 1.2),
  go(200, 1.2, { gradePct: 9 }),
  go(150, 1.2),
  go(100, 1.2, { gradePct: -5 }),
  go(150, 1.2),
];
const FLAT = [go(900, 1.3)];
const eastM = (point) => offsetFrom(ORIGIN, point).x;
const pointsBetween = ({ points }, fromM, toM) =>
  points.filter((point) => eastM(point) > fromM && eastM(point) < toM);

test('a clean hill gives its ascent, descent and steepest grade', () => {
  const ride = recordRide(HILL);
  expectNear(ride.ascentM, 18, 0.5);
  expectNear(ride.descentM, 5, 0.5);
  expectNear(ride.maxGradePct, 9, 0.6);
  expectNear(ride.views[220].gradePct, 9, 0.3);
});

test('the steepest grade may be a descent', () => {
  expectNear(recordRide([go(100, 1), go(120, 1, { gradePct: -11 }), go(60, 1)]).maxGradePct, 11, 0.6);
});

test('a ramp of 30 m reads as steep, though the flat on either side dilutes it', () => {
  expectNear(recordRide([go(100, 1.2), go(30, 1.2, { gradePct: 8 }), go(100, 1.2)]).maxGradePct, 7, 1);
});

test('stored heights follow the ground', () => {
  const ride = recordRide(HILL);
  ride.points.forEach((point) => expectNear(point.altM, 40 + ride.stateAt(point.t).heightM, 0.5));
});

test.each([
  ['a clean phone', {}, 7],
  ['a noisy barometer', { phone: PHONES.android, barometer: true }, 12],
])('with %s, stored grades lie where the slope was', (_, options, slackM) => {
  const ride = recordRide(HILL, options);
  const steep = ride.points.filter((point) => point.gradePct >= 4.5);
  expectNear(ride.stateAt(steep[0].t).distanceM, 150, slackM);
  expectNear(ride.stateAt(steep.at(-1).t).distanceM, 350, slackM);
});

test('a hill that is lost in the noise gives dashes, and not a flat trip', () => {
  const ride = recordRide(HILL, { phone: { ...PHONES.android, altitudeM: 20 }, seed: 2 });
  expect(ride).toMatchObject({ ascentM: null, descentM: null, maxGradePct: null });
});

describe('the 10 m rule', () => {
  test.each([10.5, 0, -1, null])(
    'an altitude accuracy of %p gives dashes, even with a barometer',
    (altAccuracyM) => {
      const ride = recordRide(HILL, { barometer: true, vary: () => ({ altAccuracyM }) });
      expect(ride).toMatchObject({ ascentM: null, descentM: null, maxGradePct: null, sounds: [] });
      expect(ride.views.filter((view) => view.gradePct !== null)).toEqual([]);
      expect(ride.points.filter((point) => point.gradePct !== null || point.altM !== null)).toEqual([]);
      expectNear(ride.distanceM, 750, 1);
    },
  );

  test('an elevation stands in for a poor altitude', () => {
    const vary = (fix) => ({ altAccuracyM: 25, altM: 0, elevationM: fix.altM });
    expectNear(recordRide(HILL, { vary }).ascentM, 18, 0.5);
  });

  test('only the stretch with no altitude shows a dash, and it leaves no step', () => {
    const ride = recordRide(FLAT, { vary: during(200, 260, () => ({ altM: 0, altAccuracyM: 0 })) });
    expect(new Set(pointsBetween(ride, 262, 335).map((point) => point.gradePct))).toEqual(new Set([null]));
    expect(ride).toMatchObject({ ascentM: 0, descentM: 0, maxGradePct: 0 });
  });
});

describe('on flat ground', () => {
  test('GPS wander seldom reads as steep, and adds little ascent', () => {
    const rides = seedsUpTo(40).map((seed) => recordRide(FLAT, { phone: PHONES.android, seed }));
    const views = rides.flatMap((ride) => ride.views);
    expect(views.filter((view) => Math.abs(view.gradePct) >= 6).length / views.length).toBeLessThan(0.03);
    expect(rides.reduce((sum, ride) => sum + ride.ascentM, 0) / rides.length).toBeLessThan(5);
  });

  test('an altitude that a receiver smooths heavily is not taken for a calm one', () => {
    const chimes = SEEDS.flatMap((seed) => {
      const errorM = createRandom(seed).wander(2, 55, 10);
      return recordRide(FLAT, { vary: (fix) => ({ altM: fix.altM + errorM(1) }) }).sounds;
    });
    expect(chimes.length).toBeLessThanOrEqual(1);
  });

  test('a sky that turns poor is learned within minutes', () => {
    const chimes = seedsUpTo(20).flatMap((seed) => {
      const errorM = createRandom(seed).wander(1, 60, 2);
      const vary = (fix, { sec }) => ({
        altM: fix.altM + errorM(1) * Math.min(6, 1 + Math.max(0, sec - 400) / 10),
      });
      return recordRide([go(1500, 1.3)], { vary }).sounds;
    });
    expect(chimes.length / 30).toBeLessThan(1);
  });

  test('an altitude that sinks at each rest and comes back is no climb', () => {
    const legs = Array.from({ length: 8 }, () => [go(60, 1), rest(40)]).flat();
    const sunkM = (sec) => (sec >= 60 ? (sec - 60) / 10 : Math.max(0, 4 - sec));
    const ride = recordRide(legs, {
      vary: (fix, { sec }) => ({ altM: fix.altM - (sec < 60 ? 0 : sunkM(sec % 100)) }),
    });
    expect(ride.ascentM).toBeLessThan(4);
    expect(ride.sounds).toEqual([]);
  });

  test.each([false, true])('a lift adds no ascent (barometer: %p)', (barometer) => {
    const ride = recordRide([go(150, 1.2), rest(5), lift(20, 15), rest(5), go(150, 1.2)], { barometer });
    expect(ride).toMatchObject({ ascentM: 0, sounds: [] });
  });
});

describe('the barometer', () => {
  const withAir = (errorMAt) => {
    const { events } = simulateRide(FLAT, { phone: PHONES.android, barometer: true });
    const hPaPerM = 0.12;
    const shifted = (event) => ({
      ...event,
      hPa: event.hPa - hPaPerM * errorMAt((event.t - events[0].t) / 1000),
    });
    return recordEvents(events.map((event) => (event.type === 'pressure' ? shifted(event) : event)));
  };

  test('measures a hill that GPS alone cannot', () => {
    for (const seed of SEEDS) {
      const ride = recordRide(HILL, { phone: PHONES.android, barometer: true, seed });
      expectNear(ride.ascentM, 18, 2);
      expectNear(ride.maxGradePct, 9, 1.5);
    }
  });

  test.each([27, 58, 220, 278])(
    'noise that looks like a short slope by chance, as on seed %d, is no max grade',
    (seed) => {
      expect(recordRide(FLAT, { phone: PHONES.android, barometer: true, seed }).maxGradePct).toBeLessThan(2);
    },
  );

  test.each([
    ['a door', (sec) => (sec > 300 ? 4 : 0)],
    ['a gust', (sec) => (sec > 300 && sec < 304 ? -5 : 0)],
    ['a shop, in and out', (sec) => (sec > 200 && sec < 320 ? 3 : 0)],
  ])('%s causes no chime and no ascent', (_, errorMAt) => {
    const ride = withAir(errorMAt);
    expect(ride.sounds).toEqual([]);
    expect(ride.ascentM + ride.descentM).toBeLessThan(1);
  });

  test('coming and going leaves no step', () => {
    const vary = (fix) => ({ altM: fix.altM + 55 });
    const ride = recordRide(HILL, { vary, barometer: (sec) => sec % 140 < 70 });
    expectNear(ride.ascentM, 18, 1.5);
    expectNear(ride.descentM, 5, 1.5);
  });

  test('readings ahead of a late batch of fixes are matched by time', () => {
    const { events } = simulateRide(HILL, { phone: PHONES.android, barometer: true });
    const arrivalT = ({ type, t }) => (type === 'fix' ? Math.ceil(t / 20_000) * 20_000 + 1 : t);
    const batched = [...events].sort((a, b) => arrivalT(a) - arrivalT(b));
    expect(recordEvents(batched).points).toEqual(recordEvents(events).points);
  });

  test.each([0, -3, NaN, null, 101_325, '1013'])('a reading of %p is ignored', (hPa) => {
    const { events } = simulateRide(HILL);
    const mixed = events.flatMap((fix) => [{ type: 'pressure', t: fix.t, hPa }, fix]);
    expect(recordEvents(mixed).points).toEqual(recordEvents(events).points);
  });
});
