import * as fc from 'fast-check';
import { POOL } from '../../../src/config/places.js';
import { runAtOnce } from '../../../src/utils/slices.js';
import {
  changeMemory,
  createMemory,
  forgetTrip,
  memoryOf,
  rememberTrip,
} from '../../../src/logic/places/memory.js';
import { slopePlaces } from '../../../src/logic/places/places.js';
import { steepStretches } from '../../../src/logic/places/steepStretches.js';
import { replayRide } from '../../../src/logic/recorder/replay.js';
import { HEIGHTS, HILL, metresOf, passAlong, street, tripsAlong } from '../../support/places.js';
import { go, rideScript, simulateRide } from '../../support/rides.js';

const slopesOf = ({ hills }, steepPct = 6) => slopePlaces(hills, [], steepPct);
const slopesAfter = (...trips) => slopesOf(memoryOf(trips.flat()));

function rememberAll(trips) {
  let memory = createMemory();
  const learned = trips.map((trip, key) => {
    const result = rememberTrip(memory, { ...trip, key });
    memory = result.memory;
    return { key, spans: result.spans };
  });
  return { memory, learned };
}

const forget = (memory, trip) => changeMemory(memory, runAtOnce(forgetTrip(memory, trip)));

test.each([
  ['uphill', HILL],
  ['downhill', [...HILL].reverse()],
  ['there and back', [...HILL, ...[...HILL].reverse().slice(1)]],
])('one pass %s with a barometer gives one slope, from its foot to its top', (_, route) => {
  const slopes = slopesAfter(tripsAlong(route, 1));
  expect(slopes).toHaveLength(1);
  const [{ gradePct, lengthM, line }] = slopes;
  expect(Math.abs(gradePct - 8)).toBeLessThan(0.8);
  expect(Math.abs(lengthM - 150)).toBeLessThanOrEqual(20);
  expect(Math.abs(metresOf(line[0]).x - 200)).toBeLessThan(20);
});

test('poor GPS needs many passes, and many poor passes do not wash out one good one', () => {
  const poor = (count, firstDay) => tripsAlong(HILL, count, { heights: HEIGHTS.android, firstDay });
  expect(slopesAfter(poor(1))).toHaveLength(0);
  expect(slopesAfter(poor(30))).toHaveLength(1);
  const [slope] = slopesAfter(tripsAlong(HILL, 1), poor(40, 1));
  expect(Math.abs(slope.gradePct - 8)).toBeLessThan(0.8);
});

test('points that do not say how good they are count as poor GPS', () => {
  const imported = (count) => tripsAlong(HILL, count, { heights: HEIGHTS.unknown });
  expect([1, 25].map((count) => slopesAfter(imported(count)).length)).toEqual([0, 1]);
});

test('level ground has no slope, whatever altitude each day gives it', () => {
  expect(slopesAfter(tripsAlong(street(0, 1500), 12, { heights: HEIGHTS.android }))).toEqual([]);
});

test('a bridge and the paths across and along beneath it do not blur into a slope', () => {
  const bridge = [
    [0, 0, 8],
    [600, 0, 8],
  ];
  const across = [
    [300, -300],
    [300, 300],
  ];
  const along = [
    [200, 5],
    [400, 5],
  ];
  expect(
    slopesAfter([bridge, across, along].flatMap((route, i) => tripsAlong(route, 3, { firstDay: 3 * i }))),
  ).toEqual([]);
});

test('a slope that later passes do not find fades, however often it was ridden', () => {
  const level = (count) => tripsAlong(street(0, 550), count, { firstDay: 50 });
  expect([1, 8].map((count) => slopesAfter(tripsAlong(HILL, 50), level(count)).length)).toEqual([1, 0]);
});

test("a slope is steep by the rider's own threshold", () => {
  const memory = memoryOf(
    tripsAlong(
      [
        [0, 0, 0],
        [200, 0, 0],
        [400, 0, 9.5],
        [600, 0, 9.5],
        [700, 0, 20.5],
      ],
      3,
    ),
  );
  expect([4, 6, 10, 14].map((steepPct) => slopesOf(memory, steepPct).length)).toEqual([2, 1, 1, 0]);
});

test('riding half of a known hill leaves it whole', () => {
  const half = [
    [0, 0, 0],
    [200, 0, 0],
    [275, 0, 6],
    [275, 200, 6],
  ];
  const slopes = slopesAfter(tripsAlong(HILL, 1), tripsAlong(half, 3, { firstDay: 1 }));
  expect(slopes).toHaveLength(1);
  expect(slopes[0].lengthM).toBeGreaterThan(125);
});

test('a pause halfway up a known hill leaves it whole', () => {
  const paused = passAlong(HILL, { seed: 9 }).map((point, i) => ({ ...point, segment: i < 46 ? 0 : 1 }));
  expect(
    slopesAfter(tripsAlong(HILL, 1), { t: 1, points: paused }).map(({ lengthM }) => lengthM > 125),
  ).toEqual([true]);
});

test('the memory grows with the ground covered, and not with the passes', () => {
  const [once, often] = [1, 3 * POOL.maxPasses].map((count) => memoryOf(tripsAlong(HILL, count)));
  expect([often.ways.size, often.hills.length]).toEqual([once.ways.size, 1]);
  for (const { passes } of often.ways.values()) expect(passes.kept.length).toBeLessThan(2 * POOL.maxPasses);
});

test('a hill on the date line stays where it was ridden', () => {
  const origin = { lat: -16.8, lon: 179.9975 };
  const slopes = slopesAfter(tripsAlong(HILL, 2, { origin }));
  expect(slopes.map(({ line }) => [line[0].lon > 179.99, line.at(-1).lon < -179.99])).toEqual([[true, true]]);
});

test('forgetting a trip takes its hill and its own ground, and leaves what others rode', () => {
  const { memory, learned } = rememberAll([
    ...tripsAlong(HILL, 1),
    ...tripsAlong(street(0, 150), 1, { firstDay: 1 }),
  ]);
  const left = forget(memory, learned[0]);
  expect(left.hills).toEqual([]);
  const eastM = [...left.ways.values()].flatMap(({ corners }) =>
    corners.map(([, lat, lon]) => metresOf({ lat, lon }).x),
  );
  expect(eastM.reduce((a, b) => Math.max(a, b))).toBeLessThan(165);
});

test('any trips, learned and forgotten in any order, leave nothing', () => {
  const metres = fc.integer({ min: 0, max: 4 }).map((block) => 45 * block);
  const route = fc.array(fc.tuple(metres, metres, fc.integer({ min: 0, max: 12 })), {
    minLength: 2,
    maxLength: 6,
  });
  const leavesNothing = (routes) => {
    const { memory, learned } = rememberAll(
      routes.map(([corners], seed) => ({ t: seed, points: passAlong(corners, { seed }) })),
    );
    const order = learned.sort((a, b) => routes[a.key][1] - routes[b.key][1]);
    const left = order.reduce((before, trip) => {
      const after = forget(before, trip);
      expect(JSON.stringify([...after.ways.values()].map(({ corners }) => corners))).not.toContain('null');
      return after;
    }, memory);
    expect([left.ways.size, left.hills]).toEqual([0, []]);
  };
  fc.assert(fc.property(fc.array(fc.tuple(route, fc.nat()), { maxLength: 8 }), leavesNothing), {
    seed: 16,
    numRuns: 25,
  });
});

test('a trip with no route, or with one point, is learned as nothing', () => {
  const [point] = passAlong(HILL);
  expect(memoryOf([{ points: [] }, { points: [point] }, { points: [point, point] }]).ways.size).toBe(0);
});

test("a trip's steep stretches are listed in order, each with its direction", () => {
  const legs = [
    go(150, 1.5),
    go(120, 1.5, { gradePct: 8 }),
    go(150, 1.5),
    go(90, 1.5, { gradePct: -11 }),
    go(150, 1.5),
  ];
  const { sketch, figures } = replayRide(rideScript(simulateRide(legs, { barometer: true }).events));
  const stretches = steepStretches({ ...sketch, ...figures });
  expect(stretches.map(({ gradePct }) => Math.round(gradePct / 2.75))).toEqual([3, -4]);
  expect(stretches.map(({ fromM }) => Math.round(fromM / 30))).toEqual([5, 14]);
});
