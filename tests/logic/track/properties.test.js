import * as fc from 'fast-check';
import { MAX_RIDER_MPS } from '../../../src/config/track.js';
import { haversineM, positionAt } from '../../../src/utils/geo.js';
import { drive, go, PHONES, randomLegs, rest, simulateRide } from '../../support/rides.js';
import { expectNear, recordEvents, soundNames } from './recordRide.js';

const RUNS = { seed: 20260314, numRuns: 40 };
const between = (min, max) => fc.integer({ min: 10 * min, max: 10 * max }).map((tenths) => tenths / 10);

const shape = fc.record({ turnDeg: between(-180, 180), gradePct: between(-15, 15) });
const leg = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(between(1, 120), between(0.2, 6.5), shape).map((args) => go(...args)) },
  { weight: 2, arbitrary: between(1, 90).map(rest) },
  { weight: 1, arbitrary: fc.tuple(between(20, 600), between(3, 30)).map((args) => drive(...args)) },
);

const oddValue = fc.constantFrom(null, undefined, 0, -1, NaN, Infinity, 1e-9, 25, 1e12);
const FIELDS = ['altM', 'accuracyM', 'altAccuracyM', 'speedMps', 'elevationM', 'hPa'];
const fault = fc.oneof(
  fc.constant(() => []),
  fc.constant((event) => [{ type: 'break', t: event.t }, event]),
  fc.constant((event) => [event, event, { ...event, t: event.t + 0.4 }]),
  fc
    .tuple(fc.constantFrom(...FIELDS), oddValue)
    .map(([field, value]) => (event) => [{ ...event, [field]: value }]),
  between(-300, 300).map((y) => (event) => [
    event.type === 'fix' ? { ...event, ...positionAt(event, { x: 0, y }) } : event,
  ]),
);
const faultSpell = fc.record({ from: fc.nat(600), length: fc.integer({ min: 1, max: 60 }), fault });

const eventLists = fc
  .record({
    legs: fc.array(leg, { minLength: 1, maxLength: 8 }),
    spells: fc.array(faultSpell, { maxLength: 6 }),
    phone: fc.constantFrom(...Object.values(PHONES), { ...PHONES.iphone, speedScale: null }),
    everySec: fc.constantFrom(1, 0.5, 3, 30),
    origin: fc.record({ lat: between(-85, 85), lon: between(-180, 180) }),
    barometer: fc.boolean(),
    seed: fc.nat(),
  })
  .map(({ legs, spells, ...options }) =>
    simulateRide(legs, options).events.flatMap((event, i) => {
      const spell = spells.find(({ from, length }) => i >= from && i < from + length);
      return spell ? spell.fault(event) : [event];
    }),
  );

const forAnyRide = (check) =>
  fc.assert(
    fc.property(eventLists, (events) => check(recordEvents(events), events)),
    RUNS,
  );
const stepsOf = (points) =>
  points
    .slice(1)
    .map((to, i) => [points[i], to])
    .filter(([from, to]) => from.segment === to.segment);

/** The paths of values that JSON would not bring back. */
function unstorable(value, path = '') {
  if (value !== null && typeof value === 'object') {
    return Object.entries(value).flatMap(([key, part]) => unstorable(part, `${path}.${key}`));
  }
  return value === undefined || (typeof value === 'number' && !Number.isFinite(value)) ? [path] : [];
}

function deepFreeze(value) {
  if (value !== null && typeof value === 'object' && !Object.isFrozen(value)) {
    Object.values(Object.freeze(value)).forEach(deepFreeze);
  }
  return value;
}

test('distance is the haversine sum of the stored points within each segment', () => {
  forAnyRide(({ points, distanceM }) => {
    expect(distanceM).toBeCloseTo(
      stepsOf(points).reduce((sum, [from, to]) => sum + haversineM(from, to), 0),
      6,
    );
  });
});

test('no figure, point, sound or view is NaN or infinite', () => {
  forAnyRide((ride) => expect(unstorable(ride)).toEqual([]));
});

test('moving time never exceeds elapsed time, nor speed the limit', () => {
  forAnyRide(({ movingSec, maxSpeedMps }, events) => {
    const elapsedSec = events.length > 0 ? (events.at(-1).t - events[0].t) / 1000 : 0;
    expect(movingSec).toBeGreaterThanOrEqual(0);
    expect(movingSec).toBeLessThanOrEqual(elapsedSec + 0.01);
    expect(maxSpeedMps).toBeLessThanOrEqual(MAX_RIDER_MPS);
  });
});

test('points are in order of time, in segments numbered from 0 with at least two points each', () => {
  forAnyRide(({ points, segments }) => {
    expect(points.filter((point, i) => point.t <= points[i - 1]?.t)).toEqual([]);
    const numbers = Array.from({ length: segments }, (_, i) => i);
    expect([...new Set(points.map((point) => point.segment))]).toEqual(numbers);
    expect([...new Set(stepsOf(points).map(([from]) => from.segment))]).toEqual(numbers);
  });
});

test('storing the state as JSON after every event changes nothing, and no step alters its input', () => {
  forAnyRide((ride, events) => {
    const stored = recordEvents(events, { carry: (track) => deepFreeze(JSON.parse(JSON.stringify(track))) });
    expect(JSON.stringify(stored)).toBe(JSON.stringify(ride));
  });
});

test('stamps that are a few milliseconds off the second give the same points, figures and chimes', () => {
  const rides = fc.record({
    seed: fc.nat(),
    mps: fc.constantFrom(1.5, 4),
    phone: fc.constantFrom(...Object.values(PHONES)),
    barometer: fc.boolean(),
  });
  const property = fc.property(rides, ({ mps, ...options }) => {
    const { events } = simulateRide(randomLegs(options.seed, { minutes: 4, mps }), options);
    const offBy = (t) => ((7 * (t / 1000)) % 11) - 5;
    const exact = recordEvents(events);
    const off = recordEvents(events.map((event) => ({ ...event, t: event.t + offBy(event.t) })));
    expect([off.points.length, soundNames(off)]).toEqual([exact.points.length, soundNames(exact)]);
    for (const figure of ['ascentM', 'descentM', 'maxGradePct'])
      expectNear(off[figure] ?? 0, exact[figure] ?? 0, 0.2);
  });
  fc.assert(property, RUNS);
});

test('the state is as small after three hours as after ten minutes', () => {
  const { events } = simulateRide(randomLegs(7, { minutes: 180 }), {
    phone: PHONES.android,
    barometer: true,
  });
  const bytesAfter = (count) => JSON.stringify(recordEvents(events.slice(0, count)).track).length;
  expect(bytesAfter(events.length)).toBeLessThan(1.15 * bytesAfter(1200));
});
