import { createZero, stepZero } from '../../../src/logic/track/height/tilt/zero.js';
import { clamp } from '../../../src/utils/numbers.js';
import { createRandom } from '../../support/random.js';
import { rest } from '../../support/rides.js';
import { COMPASSES, MOUNTED_DEVICE, MOUNTS } from '../../support/tiltRides.js';
import { GPS_ALONE, LEAD_IN, RAMP, RAMPS, recordMounted, simulate, sourcesOf, way } from './recordMounted.js';
import { expectNear, recordEvents, seedsUpTo, soundNames } from './recordRide.js';

/** From 0 to 1, between two values. */
const progress = (value, from, to) => clamp((value - from) / (to - from), 0, 1);
const reclines = (degrees, fromSec, toSec) => ({
  posture: ({ sec }) => ({ leanDeg: degrees * progress(sec, fromSec, toSec) }),
});

describe('no false chime, and a ramp afterwards still chimes', () => {
  const inHand = createRandom(3);
  const pickedUp = ({ sec }) => {
    if (sec > 85 && sec < 100) return { leanDeg: 25 * Math.sin(1.3 * sec), spinDeg: 15 * inHand.normal() };
    return { leanDeg: sec < 100 ? 0 : 5 };
  };
  const sprints = [rest(8), way(60, 0, 3.5), rest(8), way(60, 0, 3.5), rest(8), way(50)];

  test.each([
    ['a seat that reclines at a rest', [rest(20), way(110)], reclines(12, 86, 93)],
    ['a seat that comes up at a rest', [rest(20), way(110)], reclines(-5, 86, 93)],
    ['a seat that reclines far while riding', [way(160)], reclines(25, 85, 95)],
    ['a phone that is picked up and put back', [way(160)], { posture: pickedUp }],
    ['hard braking, felt briefly', sprints, { fusionSec: 1 }],
    ['hard braking, not felt', sprints, { fusionSec: 60 }],
    [
      'kerbs',
      [way(100)],
      {
        posture: ({ distanceM: m }) => ({
          bumpPct: m > 100 && m < 190 && m % 20 < 1 ? 18 * Math.sign(m - 150) : 0,
        }),
      },
    ],
    ['a dropped kerb', [way(2, -12), way(10), way(2, 12), way(40)], {}],
    [
      'cambers, with the phone turned to the side',
      [way(130)],
      {
        mount: MOUNTS.turned,
        posture: ({ distanceM: m }) => ({ camberPct: m > 100 && m < 200 ? 7 * Math.sign(m - 150) : 0 }),
      },
    ],
  ])('%s', (_, legs, options) => {
    const ride = recordMounted([...LEAD_IN, ...legs, ...RAMP], options);
    const rampAtM = legs.reduce((sum, { metres = 0 }) => sum + metres, 100);
    expect(soundNames(ride)).toEqual(['climb']);
    expectNear(ride.chimesAtM[0], rampAtM + 8, 6);
    expect(ride.ascentM + ride.descentM).toBeLessThan(3);
    expect(ride.maxGradePct).toBeLessThan(10);
  });
});

test('a seat that reclines by 8° while riding seldom chimes', () => {
  const rides = seedsUpTo(4).map((seed) =>
    recordMounted([...LEAD_IN, way(50)], { seed, ...reclines(8, 85, 89) }),
  );
  expect(rides.flatMap(soundNames).length).toBeLessThanOrEqual(1);
});

test('a slope that the barometer refutes is taken out of the figures', () => {
  const ride = recordMounted([...LEAD_IN, way(150)], {
    posture: ({ sec }) => ({ leanDeg: sec > 85 ? 5 : 0 }),
  });
  expect(ride.maxGradePct).toBeLessThan(3);
  expect(ride.ascentM).toBe(0);
});

describe('never the wrong direction', () => {
  const reversingBetween = (fromM, toM) => ({
    posture: ({ distanceM }) => ({ isReversing: distanceM > fromM + 0.3 && distanceM < toM }),
  });

  const backingDown = (mps) => [rest(6), way(3, 0, mps), way(15, -8, mps), way(3, 0, mps), rest(6), way(30)];

  describe.each([
    ['on GPS alone', GPS_ALONE],
    ['on GPS alone, with a compass that steel bends', { ...GPS_ALONE, compass: COMPASSES.bent }],
    ['on GPS alone, with a compass that a magnet holds', { ...GPS_ALONE, compass: COMPASSES.held }],
    ['with a barometer and no compass', { compass: COMPASSES.none }],
  ])('%s', (_, phone) => {
    test.each([0.6, 1.1, 1.3])('turning round and backing down a ramp at %d m/s', (mps) => {
      const ride = recordMounted([...LEAD_IN, ...backingDown(mps), ...RAMP], {
        ...phone,
        ...reversingBetween(100, 121),
      });
      expect(soundNames(ride)).toEqual(['climb']);
      expectNear(ride.chimesAtM[0], 159, 6);
    });

    test('backing up along the way that was come, and onto a slope', () => {
      const legs = [...LEAD_IN, rest(4), way(10, 0, 1, 180), way(20, 8, 1), way(10, 0, 1)];
      expect(soundNames(recordMounted(legs, { ...phone, ...reversingBetween(100, 150) }))).not.toContain(
        'descent',
      );
    });
  });

  test('a slope after 60 m of reversing on the level', () => {
    const legs = [...LEAD_IN, rest(4), way(60, 0, 1), way(20, 8, 1), way(10, 0, 1)];
    expect(soundNames(recordMounted(legs, { ...GPS_ALONE, ...reversingBetween(100, 200) }))).not.toContain(
      'descent',
    );
  });

  const turningOnSlope = (degrees) => ({
    posture: ({ sec, distanceM }) => {
      const angle = (Math.PI * degrees * progress(sec, 114, 120)) / 180;
      return Math.abs(distanceM - 140) < 1
        ? { groundPct: 8 * Math.cos(angle), camberPct: 8 * Math.sin(angle) }
        : {};
    },
  });

  test.each([
    [360, 8, ['climb']],
    [180, -8, ['climb', 'descent']],
  ])('turning by %d° on the spot on a slope', (degrees, gradePct, expected) => {
    const legs = [...LEAD_IN, way(40, 8), rest(14), way(40, gradePct, 1.3, degrees), way(50)];
    expect(soundNames(recordMounted(legs, turningOnSlope(degrees)))).toEqual(expected);
  });

  test('a flat phone with no compass and its top towards the rider', () => {
    const phone = { mount: { ...MOUNTS.flat, spinDeg: 180 }, compass: COMPASSES.none };
    expect(soundNames(recordMounted([...LEAD_IN, ...RAMP], phone))).not.toContain('descent');
  });

  test.each([
    [8, true],
    [0, false],
  ])(
    'after 300 m that poor GPS measured as %d points, a drop in pitch is doubted: %s',
    (measuredPct, isDoubted) => {
      const metre = { runM: 1, riseM: measuredPct / 100, errorM: 8 };
      const zero = Array.from({ length: 300 }).reduce(
        (before) => stepZero(before, 8, 8, metre),
        createZero(),
      );
      expect(stepZero(zero, 0, 0, metre).isContradicted).toBe(isDoubted);
    },
  );

  test('a ride that begins on a hill', () => {
    expect(soundNames(recordMounted([rest(2), way(120, -8), way(120)]))).toEqual(['descent']);
  });
});

describe('where GPS is lost for a while', () => {
  function recordWithOutage(legs, [fromSec, toSec], options) {
    const { events } = simulate(legs, { ...GPS_ALONE, ...options });
    const isLost = ({ type, t }) =>
      type === 'fix' && t > events[0].t + 1000 * fromSec && t < events[0].t + 1000 * toSec;
    return recordEvents(
      events.filter((event) => !isLost(event)),
      { device: MOUNTED_DEVICE },
    );
  }

  test.each([6, 13, 25])('a slope that begins in a gap of %d s is not taken for level', (sec) => {
    const ride = recordWithOutage([rest(2), way(200), way(90, -8), way(100)], [154, 154 + sec]);
    expect(soundNames(ride)).toEqual(['descent']);
    expectNear(ride.maxGradePct, 8, 2.2);
  });

  test.each([8, 40])('a seat that reclines at an unseen rest of %d s is no slope', (sec) => {
    const ride = recordWithOutage(
      [rest(2), way(200), rest(sec), way(100)],
      [152, 160 + sec],
      reclines(5, 158, 162),
    );
    expect(ride.sounds).toEqual([]);
  });
});

describe('falling back', () => {
  const HILL = [...LEAD_IN, way(150, 8), way(80)];

  test('a sensor that stops on a hill leaves no step and no second chime', () => {
    const ride = recordMounted(HILL, { posture: ({ sec }) => (sec > 120 && sec < 215 ? null : {}) });
    expect(soundNames(ride)).toEqual(['climb']);
    expect(sourcesOf(ride).slice(-3)).toEqual(['tilt', 'barometer', 'tilt']);
    expectNear(ride.ascentM, 12, 1.2);
    ride.points.slice(1).forEach((point, i) => expectNear(point.levelM, ride.points[i].levelM, 1));
  });

  test.each([
    ['upright', 90],
    ['flat', 0],
    ['flat', 90],
  ])(
    'a phone that is %s chimes again after a silence in which the way turned by 90° and %d°',
    (name, turnDeg) => {
      const legs = [...LEAD_IN, way(300), way(60, 0, 1.3, 90), way(160, 0, 1.3, turnDeg), ...RAMPS.slice(2)];
      const posture = ({ distanceM }) => (distanceM > 130 && distanceM < 490 ? null : {});
      expect(soundNames(recordMounted(legs, { mount: MOUNTS[name], posture }))).toEqual(['climb', 'descent']);
    },
  );

  test('a phone in a bag is never trusted', () => {
    const random = createRandom(2);
    const [lean, spin] = [random.wander(8, 15), random.wander(8, 15)];
    const ride = recordMounted(HILL, { posture: () => ({ leanDeg: lean(0.2), spinDeg: spin(0.2) }) });
    expect(soundNames(ride)).toEqual(['climb']);
    expect(sourcesOf(ride)).not.toContain('tilt');
  });
});
