import * as fc from 'fast-check';
import { freshInstall } from '../../support/phone';
import { PHONES, START_T, go, rest, simulateRide } from '../../support/rides';
import { freezeClock, launchApp } from '../../support/runningApp';
import { storedRows } from '../../support/storedTrips';

const LEGS = [
  rest(5),
  go(200, 3),
  go(150, 2.5, { turnDeg: 80, gradePct: 8 }),
  rest(15),
  go(250, 3, { turnDeg: -60 }),
];
const CONTROLS = { 70: 'pauseTrip', 90: 'resumeTrip', 150: 'addObservation' };

/** Rides through the location task. `mishaps` are taken in turn, one for each call of it. */
async function savedTrip(fixes, mishaps) {
  freshInstall();
  freezeClock(START_T);
  let app = launchApp();
  await app.startTrip();
  for (let next = 0, call = 0; next < fixes.length; call++) {
    const { batch, repeats, kills } = mishaps[call % mishaps.length];
    const control = Object.keys(CONTROLS).find((sec) => sec >= next && sec < next + batch);
    const end = control ? Number(control) + 1 : next + batch;
    await app.deliver(fixes.slice(Math.max(0, next - repeats), end));
    if (control) await app[CONTROLS[control]]({ category: 'kerb', text: '' });
    if (kills) app = launchApp({ isInFront: kills === 'reopened' });
    next = end;
  }
  await app.stopTrip();
  app = launchApp();
  await app.saveTrip({ title: 'Ride', deviceId: null });
  const [{ id, ...trip }] = await app.rows('SELECT * FROM trips');
  return {
    trip,
    points: await storedRows('points'),
    sketches: await app.rows('SELECT runs, series FROM tripSketches'),
    observations: await app.rows('SELECT t, lat, lon FROM observations'),
  };
}

const mishap = fc.record({
  batch: fc.integer({ min: 1, max: 14 }),
  repeats: fc.nat(5),
  kills: fc.constantFrom(false, false, 'woken', 'reopened'),
});

test('killed after any event, with fixes doubled and batched, the saved trip is the same', async () => {
  const property = fc.asyncProperty(
    fc.nat(1000),
    fc.array(mishap, { minLength: 6 }),
    async (seed, mishaps) => {
      const { events } = simulateRide(LEGS, { phone: PHONES.iphone, seed });
      const untroubled = await savedTrip(events, [{ batch: 1, repeats: 0, kills: false }]);
      expect(untroubled.trip).toMatchObject({ segments: 2, distanceM: expect.closeTo(550, -2) });
      expect(await savedTrip(events, mishaps)).toEqual(untroubled);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 5, endOnFailure: true });
});
