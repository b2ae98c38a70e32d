import { ROUTE } from '../../../src/config/height.js';
import { unsettledPoints } from '../../../src/logic/track/track.js';
import { aroundSlowBus, poorlySeen, shopVisit, TRICKLE_AMPS, withMonitor } from '../../support/dayOut.js';
import { drive, go, PHONES, randomLegs, rest, simulateRide } from '../../support/rides.js';
import { expectNear, recordEvents, recordRide, seedsUpTo } from './recordRide.js';

const chairOf = (kmh) => ({ type: 'power_chair', topSpeedMps: kmh / 3.6 });
const SCOOTER = { type: 'scooter', topSpeedMps: null };
const MANUAL_CHAIR = { type: 'manual_chair', topSpeedMps: 6 / 3.6 };
const noisy = (legs, seed = 1) => simulateRide(legs, { phone: PHONES.iphone, barometer: true, seed });

describe('indoors', () => {
  test.each([
    { everySec: 1, spreadM: 20, accuracyM: 15, speedMps: null },
    { everySec: 6, spreadM: 30, accuracyM: 20 },
    { everySec: 20, spreadM: 35, accuracyM: 22 },
    { everySec: 24, spreadM: 25, accuracyM: 18, speedNoiseMps: 0.15 },
    { everySec: 30, spreadM: 10, accuracyM: 6 },
  ])('a fix every $everySec s, hopping within $spreadM m, counts nothing', (guesses) => {
    for (const seed of seedsUpTo(3)) {
      const ride = recordEvents(shopVisit({ minutes: 15, seed, ...guesses }).events);
      expectNear(ride.distanceM, 300, 30);
      expectNear(ride.movingSec, 240, 40);
      expectNear(ride.maxSpeedMps, 1.25, 0.2);
    }
  });

  test('a trip that is stopped indoors ends at the door', () => {
    const { events } = shopVisit({ minutes: 10, everySec: 10, spreadM: 30, accuracyM: 20 });
    const ride = recordEvents(events.filter(({ t }) => t < events[0].t + 700_000));
    expectNear(ride.distanceM, 150, 1);
    expect(ride.views.at(-1)).toMatchObject({ speedMps: 0, notCounting: 'still' });
  });

  test.each([1, 10, 30])('a real ride that is seen as badly, every %d s, counts', (everySec) => {
    const options = { phone: PHONES.betweenBuildings, everySec, vary: poorlySeen };
    const { distanceM, truth } = recordRide(randomLegs(2, { minutes: 12 }), options);
    expectNear(distanceM / truth.distanceM, 1, 0.12);
  });

  test('such a ride shows its speed before it is far enough to count, and loses nothing by the wait', () => {
    const ride = recordRide([rest(60), go(120, 1.2)], { vary: poorlySeen });
    expect(ride.views[85]).toMatchObject({ distanceM: 0, notCounting: null });
    expectNear(ride.views[85].speedMps, 1.2, 0.05);
    expectNear(ride.distanceM, 120, 1);
    expectNear(ride.movingSec, 100, 2);
  });
});

describe('being carried at a pace that a rider might have', () => {
  function expectBusLeftOut({ events, truth }, device) {
    const ride = recordEvents(events, { device });
    expectNear(ride.distanceM, 700, 14);
    expectNear(ride.maxSpeedMps, truth.maxSpeedMps, 0.4);
    expect(ride.segments).toBe(2);
    expect(ride.views.map(({ notCounting }) => notCounting)).toContain('vehicle');
  }

  test.each([
    [21, chairOf(10), 1.4],
    [16, chairOf(10), 10 / 3.6],
    [12, chairOf(6), 1.4],
    [30, chairOf(20), 5],
    [18, MANUAL_CHAIR, 1.4],
  ])('a bus at %d km/h is too fast for %j', (kmh, device, riderMps) => {
    expectBusLeftOut(noisy(aroundSlowBus(kmh, riderMps)), device);
  });

  test.each([
    [18, 1, 1.4],
    [13, 5, 1.4],
    [14, 1, 4],
  ])('a bus at %d km/h shows in a trickle heard every %d s', (kmh, everySec, riderMps) => {
    expectBusLeftOut(withMonitor(noisy(aroundSlowBus(kmh, riderMps)), { everySec }), SCOOTER);
  });

  const vary = ({ altM }, { sec }) => ({ altM: altM - Math.max(0, 10 - Math.abs(sec - 390) / 9) });

  test.each([
    ['a monitor', SCOOTER, withMonitor],
    ['a manual chair', MANUAL_CHAIR, (ride) => ride],
  ])('with %s, all of a bus goes though poor GPS sinks on its way to the first stop', (_, device, fit) => {
    const legs = aroundSlowBus(18).toSpliced(-2, 0, drive(300, 5), rest(20));
    for (const seed of seedsUpTo(3)) {
      expectBusLeftOut(fit(simulateRide(legs, { phone: PHONES.android, seed, vary })), device);
    }
  });

  test('a nudge of the joystick aboard does not undo what the trickle showed', () => {
    const ride = withMonitor(noisy(aroundSlowBus(18)));
    const isNudge = ({ type, t }) => type === 'reading' && (t - ride.events[0].t) % 20_000 === 0;
    const events = ride.events.map((event) => (isNudge(event) ? { ...event, reading: { amps: -6 } } : event));
    expectBusLeftOut({ ...ride, events }, SCOOTER);
  });

  test.each([18, 40])('a descent to the stop of a bus at %d km/h still counts', (kmh) => {
    const legs = [go(100, 1.4), go(500, 4, { gradePct: -6 }), rest(50), drive(1500, kmh / 3.6), rest(20)];
    expectBusLeftOut(noisy([...legs, go(100, 1.4)]), MANUAL_CHAIR);
  });

  test('a bus going downhill is still too fast for a chair with motors', () => {
    const legs = [go(350, 1.4), rest(45), drive(800, 6, { gradePct: -6 }), rest(20), go(350, 1.4)];
    expectBusLeftOut(noisy(legs), chairOf(10));
  });
});

describe('what is not a vehicle', () => {
  function expectAllCounted({ events, truth }, device) {
    const ride = recordEvents(events, { device });
    expectNear(ride.distanceM / truth.distanceM, 1, 0.02);
    expect(ride.segments).toBe(1);
  }
  const downhill = (mps) => [go(200, 1.4), rest(20), go(400, mps, { gradePct: -7 }), go(100, 1.4)];
  const trickle = { ampsOf: () => TRICKLE_AMPS };

  test.each([6, 10, 15, 20])('a top speed of %d km/h, with a slope on top', (kmh) => {
    const legs = [rest(10), go(400, kmh / 3.6), rest(20), go(400, (1.15 * kmh) / 3.6, { gradePct: -2 })];
    expectAllCounted(simulateRide(legs, { phone: PHONES.android }), chairOf(kmh));
  });

  test('a manual chair that runs away downhill', () => {
    expectAllCounted(noisy(downhill(4.5)), MANUAL_CHAIR);
  });

  test('a descent is kept though it ends over 25 km/h', () => {
    const legs = [go(200, 1.4), go(800, 4, { gradePct: -5 }), go(100, 9.5, { gradePct: -8 }), go(300, 1.4)];
    expectNear(recordEvents(noisy(legs).events, { device: MANUAL_CHAIR }).distanceM, 1250, 60);
  });

  test('freewheeling downhill with the motors off', () => {
    expectAllCounted(withMonitor(noisy(downhill(4)), trickle), SCOOTER);
  });

  test.each([
    ['from a halt', [go(100, 1.4), rest(20), go(400, 4, { gradePct: -7 })]],
    ['gently, from a halt', [go(100, 1.4), rest(20), go(1000, 4, { gradePct: -4 })]],
    ['with speed gathered on the way', [go(200, 1.4), go(800, 4, { gradePct: -5 })]],
  ])('freewheeling %s, on a poor altitude with no barometer', (_, legs) => {
    for (const seed of seedsUpTo(4)) {
      expectAllCounted(withMonitor(simulateRide(legs, { phone: PHONES.android, seed }), trickle), SCOOTER);
    }
  });

  test('points that were held back in doubt keep their heights, and the state stays bounded', () => {
    const legs = [go(100, 1.4), rest(20), go(3000, 4, { gradePct: -2.7 }), go(200, 1.4)];
    const { events } = withMonitor(simulateRide(legs, { phone: PHONES.android }), trickle);
    let mostOpen = 0;
    const carry = (track) => {
      mostOpen = Math.max(mostOpen, unsettledPoints(track).length);
      return track;
    };
    const held = recordEvents(events, { device: SCOOTER, carry });
    expect(mostOpen).toBe(ROUTE.heldPoints);
    expect(held.points).toEqual(recordEvents(events.filter(({ type }) => type === 'fix')).points);
  });

  test('a 20 km/h scooter that passes 25 km/h downhill', () => {
    const ride = noisy([go(300, 5.5), rest(20), go(800, 27 / 3.6, { gradePct: -6 }), go(200, 5.5)]);
    expectAllCounted(ride, { ...SCOOTER, topSpeedMps: 20 / 3.6 });
  });

  test('being pushed', () => {
    expectAllCounted(withMonitor(noisy([rest(10), go(500, 1.9)]), trickle), chairOf(6));
  });

  test('motors that drive faster than the top speed that was chosen', () => {
    expectAllCounted(withMonitor(noisy([rest(10), go(800, 4)])), chairOf(6));
  });

  test('a scooter whose monitor is heard only at rest', () => {
    const ride = withMonitor(noisy([rest(20), go(400, 4), rest(20), go(400, 4), rest(20)]));
    const events = ride.events.filter(({ type, t }) => type !== 'reading' || ride.stateAt(t).speedMps === 0);
    expectAllCounted({ ...ride, events }, SCOOTER);
  });
});
