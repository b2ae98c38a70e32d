import { positionAt } from '../../../src/utils/geo.js';
import { createRandom } from '../../support/random.js';
import { drive, go, PHONES, rest } from '../../support/rides.js';
import { during, expectNear, recordRide, SEEDS } from './recordRide.js';

const around = (journey, mps = 1.4) => [go(280, mps), rest(50), ...journey, rest(25), go(210, mps), rest(10)];
const BUS = [drive(800, 11), rest(20), drive(600, 12, { gradePct: 9 })];
const CRAWL = Array.from({ length: 5 }, () => [drive(45, 3.2), rest(15)]).flat();

test.each([
  ['a bus with a stop', around(BUS), {}],
  ['a bus, on a phone that gives no speed', around(BUS), { phone: { ...PHONES.iphone, speedScale: null } }],
  ['a bus, with a fix every 5 s', around(BUS), { everySec: 5 }],
  ['a bus that a scooter boards', around(BUS, 3.8), {}],
  ['a bus that starts in traffic', around([drive(40, 3.2), rest(15), ...BUS]), {}],
  ['a bus that meets traffic', around([...BUS, rest(15), ...CRAWL, ...BUS]), {}],
  ['a bus that ends in traffic', around([...BUS, rest(15), ...CRAWL]), {}],
])('%s is left out', (_, legs, options) => {
  for (const seed of SEEDS.slice(0, 3)) {
    const ride = recordRide(legs, { phone: PHONES.iphone, barometer: true, seed, ...options });
    expectNear(ride.distanceM, 490, 14);
    expectNear(ride.maxSpeedMps, ride.truth.maxSpeedMps, 0.4);
    expect(ride.ascentM).toBeLessThan(2);
    expect(ride).toMatchObject({ segments: 2, sounds: [] });
  }
});

test('the ride between two buses counts', () => {
  const ride = recordRide(around([...BUS, rest(20), go(90, 1.4), rest(40), ...BUS]), {
    phone: PHONES.android,
  });
  expectNear(ride.distanceM, 580, 15);
  expect(ride.segments).toBe(3);
});

test('a trip that starts aboard begins when the rider does', () => {
  const ride = recordRide([drive(900, 12), rest(20), go(140, 1.4)]);
  expectNear(ride.distanceM, 140, 2);
  expect(ride.segments).toBe(1);
});

test('a metro ride with no fixes draws no line', () => {
  const legs = [go(140, 1.4), rest(60), drive(1500, 15), rest(200), go(140, 1.4)];
  const ride = recordRide(legs, { vary: during(110, 450, () => null) });
  expectNear(ride.distanceM, 280, 2);
  expect(ride.segments).toBe(2);
});

test('a fast scooter is not a vehicle', () => {
  const ride = recordRide([go(200, 1.4), go(1500, 6), rest(10)], { phone: PHONES.iphone });
  expectNear(ride.distanceM, 1700, 12);
  expect(ride.views.some((view) => view.notCounting === 'vehicle')).toBe(false);
});

test('wildly scattered fixes with no speed are not a vehicle', () => {
  const { normal } = createRandom(1);
  const vary = (fix) => ({
    ...positionAt(fix, { x: 3 * normal(), y: 3 * normal() }),
    accuracyM: 10,
    speedMps: null,
  });
  const ride = recordRide([go(1000, 1.3)], { vary });
  expect(ride.views.some((view) => view.notCounting === 'vehicle')).toBe(false);
  expectNear(ride.distanceM, 1000, 200);
});

test('a rider who is much faster after the bus than before it is soon counted again', () => {
  const ride = recordRide([go(140, 1.2), rest(50), ...BUS, rest(20), go(2000, 4)]);
  expectNear(ride.distanceM, 2140, 200);
});

test('Record says why it is not counting all the way, stops included, and holds the distance', () => {
  const { views } = recordRide(around(BUS));
  const aboard = views.slice(256, 410);
  expect(new Set(aboard.map((view) => view.notCounting))).toEqual(new Set(['vehicle']));
  expect(new Set(aboard.map((view) => Math.round(view.distanceM)))).toEqual(new Set([280]));
  expect(views.at(-30).notCounting).toBeNull();
});
