import { offsetFrom, positionAt } from '../../../src/utils/geo.js';
import { createRandom } from '../../support/random.js';
import { go, ORIGIN, PHONES, randomLegs, rest } from '../../support/rides.js';
import { during, expectNear, recordRide, SEEDS, shiftedNorth } from './recordRide.js';

const STREET = [go(240, 1.2)];
const repeat = (times, legs) => Array.from({ length: times }, () => legs).flat();
const farthestOffStreetM = ({ points }) =>
  points.reduce((farthest, point) => Math.max(farthest, Math.abs(offsetFrom(ORIGIN, point).y)), 0);

describe('a clean ride', () => {
  test('gives its distance, moving time and top speed', () => {
    const ride = recordRide([go(120, 1.2), rest(40), go(200, 2, { turnDeg: 90 })]);
    expectNear(ride.distanceM, 320, 1);
    expectNear(ride.movingSec, 200, 2);
    expectNear(ride.maxSpeedMps, 2, 0.05);
    expect(ride.segments).toBe(1);
  });

  test.each([0.5, 2, 6, 25])('measures the same with a fix every %d s', (everySec) => {
    for (const speedMps of [1.2, null, -1]) {
      expectNear(recordRide([go(180, 1.2)], { everySec, vary: () => ({ speedMps }) }).distanceM, 180, 1);
    }
  });

  test('keeps the corners of short blocks', () => {
    const legs = repeat(6, [go(18, 1, { turnDeg: 90 }), go(18, 1, { turnDeg: -90 })]);
    expectNear(recordRide(legs).distanceM, 216, 2);
  });

  test('keeps the turns of a switchback ramp', () => {
    expectNear(recordRide(repeat(12, [go(8, 0.8, { turnDeg: 180 })])).distanceM, 96, 3);
  });

  test('does not cut a curve short', () => {
    expectNear(recordRide([go(300, 1.4, { curveDeg: 540 })]).distanceM, 300, 3);
  });

  test('crosses the date line', () => {
    expectNear(recordRide(STREET, { origin: { lat: -16.8, lon: 179.999 } }).distanceM, 240, 1);
  });

  test('counts creeping as distance, but not as moving time', () => {
    const ride = recordRide([go(70, 0.22)]);
    expectNear(ride.distanceM, 70, 2);
    expect(ride.movingSec).toBe(0);
  });

  test('leaves short halts out of the moving time', () => {
    expectNear(recordRide(repeat(10, [go(24, 1.2), rest(3)])).movingSec, 200, 4);
  });
});

describe('standing still', () => {
  test.each(['android', 'iphone', 'betweenBuildings'])('adds nothing with the %s noise', (name) => {
    for (const seed of SEEDS) {
      const ride = recordRide([rest(900)], { phone: PHONES[name], seed });
      expect(ride).toMatchObject({ distanceM: 0, movingSec: 0, segments: 0, points: [], ascentM: null });
    }
  });

  test('adds nothing when the phone gives no speed', () => {
    const phone = { ...PHONES.iphone, speedScale: null };
    expect(SEEDS.map((seed) => recordRide([rest(900)], { phone, seed }).distanceM)).toEqual([
      0, 0, 0, 0, 0, 0,
    ]);
  });

  test('adds no time when the phone goes on repeating its last speed', () => {
    const ride = recordRide([go(120, 1.2), rest(200)], { vary: () => ({ speedMps: 1.2 }) });
    expectNear(ride.movingSec, 100, 5);
  });
});

describe('a faulty position', () => {
  test.each([15, 120, 5000])('a first fix %d m off draws no line', (metres) => {
    const ride = recordRide(STREET, { vary: during(0, 1, (fix) => shiftedNorth(fix, metres)) });
    expectNear(ride.distanceM, 240, 2);
    expect(farthestOffStreetM(ride)).toBeLessThan(1);
    expect(ride.segments).toBe(1);
  });

  test.each([8, 25, 70])('a reflection of %d m is bridged', (metres) => {
    const ride = recordRide(STREET, { vary: during(60, 69, (fix) => shiftedNorth(fix, metres)) });
    expectNear(ride.distanceM, 240, 1);
    expectNear(ride.movingSec, 200, 2);
    expect(farthestOffStreetM(ride)).toBeLessThan(1);
  });

  test('a jump that stays starts a new segment, and adds no distance', () => {
    const ride = recordRide(STREET, { vary: during(100, Infinity, (fix) => shiftedNorth(fix, 90)) });
    expectNear(ride.distanceM, 240, 2);
    expect(ride.segments).toBe(2);
  });

  test.each([30.5, 0, -1, null, NaN])('fixes with an accuracy of %p are dropped', (accuracyM) => {
    expect(recordRide(STREET, { vary: () => ({ accuracyM }) }).distanceM).toBe(0);
  });

  test.each([1.2, null])('a phone’s scatter from fix to fix adds little, with a speed of %p', (speedMps) => {
    const { normal } = createRandom(1);
    const vary = (fix) => ({ ...positionAt(fix, { x: 0.4 * normal(), y: 0.4 * normal() }), speedMps });
    expectNear(recordRide([go(720, 1.2)], { vary }).distanceM, 720, 15);
  });
});

test.each([1.2, null])(
  'a position that is renewed only every 4 s is followed, with a speed of %p',
  (speedMps) => {
    let renewed;
    function vary(fix, { sec }) {
      if (sec % 4 === 0) renewed = fix;
      return { lat: renewed.lat, lon: renewed.lon, speedMps };
    }
    const ride = recordRide([...repeat(4, [go(120, 1.2, { turnDeg: 70 })]), rest(10)], { vary });
    expectNear(ride.distanceM, 480, 7);
    expectNear(ride.movingSec, 400, 6);
  },
);

describe('an outage', () => {
  test('is bridged when the rider could have ridden it', () => {
    const ride = recordRide(STREET, { vary: during(50, 120, () => null) });
    expectNear(ride.distanceM, 240, 1);
    expectNear(ride.movingSec, 200, 2);
    expect(ride.segments).toBe(1);
  });

  test.each([1.2, null])('spent indoors adds only the time to cross it, with a speed of %p', (speedMps) => {
    const vary = (fix, { sec }) => (sec > 90 && sec < 1010 ? null : { speedMps });
    expectNear(recordRide([go(120, 1.2), rest(900), go(120, 1.2)], { vary }).movingSec, 200, 4);
  });
});

describe('a faulty speed', () => {
  test.each([0, null, 0.65, 1.15])('a speed scaled by %p leaves the figures right', (speedScale) => {
    for (const seed of SEEDS) {
      const legs = randomLegs(seed, { minutes: 15 });
      const { truth, ...ride } = recordRide(legs, { phone: { ...PHONES.android, speedScale }, seed });
      expectNear(ride.distanceM / truth.distanceM, 1, 0.025);
      expectNear(ride.movingSec / truth.movingSec, 1, 0.03);
      expectNear(ride.maxSpeedMps, truth.maxSpeedMps, 0.4);
    }
  });

  test('a speed that drops to 0 while the position advances loses nothing', () => {
    const ride = recordRide(STREET, { vary: during(60, 130, () => ({ speedMps: 0 })) });
    expectNear(ride.distanceM, 240, 1);
    expectNear(ride.movingSec, 200, 2);
  });

  test('a spike sets no top speed', () => {
    expectNear(recordRide(STREET, { vary: during(60, 62, () => ({ speedMps: 6 })) }).maxSpeedMps, 1.2, 0.1);
  });
});

test.each([
  ['a slow manual chair', 0.6, 'iphone', 0.05],
  ['a scooter at 15 km/h', 4, 'android', 0.01],
  ['a chair between tall buildings', 1.5, 'betweenBuildings', 0.05],
])('%s is measured through the noise', (_, mps, name, slack) => {
  for (const seed of SEEDS) {
    const ride = recordRide(randomLegs(seed, { minutes: 20, mps }), { phone: PHONES[name], seed });
    expectNear(ride.distanceM / ride.truth.distanceM, 1, slack);
  }
});
