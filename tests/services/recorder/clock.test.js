import { START_T, go, simulateRide } from '../../support/rides';
import { launchApp, saveRide, startRiding } from '../../support/runningApp';
import { storedRows } from '../../support/storedTrips';

const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];

// Ten minutes, one fix a second.
const { events: fixes } = simulateRide([go(900, 1.5)]);

/** `errorMs(sec)` is how far the phone's clock is out. The fixes' stamps are out with it unless `bySatellite`. */
async function ride(app, stretch, errorMs, bySatellite) {
  for (const fix of stretch) {
    const phoneT = fix.t + errorMs((fix.t - START_T) / 1000);
    await app.deliver([bySatellite ? fix : { ...fix, t: phoneT }], phoneT);
  }
}

function expectTenMinutes(trip, slackSec = 10) {
  expect(Math.abs(trip.elapsedSec - 600)).toBeLessThanOrEqual(slackSec);
  expect(Math.abs(trip.distanceM - 900)).toBeLessThanOrEqual(15);
}

describe.each([
  ['the phone', false],
  ['the satellites', true],
])('with fixes stamped by %s', (_, bySatellite) => {
  test.each([
    ['an hour back for a minute', -HOUR, 60],
    ['a day ahead for 9 s', DAY, 9],
    ['five minutes ahead for four', 5 * MINUTE, 240],
  ])('a clock that is %s leaves a ride of ten minutes', async (__, ms, forSec) => {
    const app = await startRiding(START_T);
    await ride(app, fixes, (sec) => (sec >= 200 && sec < 200 + forSec ? ms : 0), bySatellite);
    // The journal says the same as the running app did.
    await app.rows('DELETE FROM checkpoints');
    const trip = await saveRide(launchApp());
    expectTenMinutes(trip);
    expect(Math.abs(trip.endedAt - START_T - 10 * MINUTE)).toBeLessThanOrEqual(10_000);
    expect((await storedRows('points')).at(-1).t).toBeLessThanOrEqual(trip.endedAt + 2000);
  });

  test('a reboot into 2020, Resume, then network time leaves a ride of ten minutes', async () => {
    await ride(await startRiding(START_T), fixes.slice(0, 300), () => 0);
    const wrongMs = Date.UTC(2020, 0, 1) - fixes[300].t;
    jest.setSystemTime(fixes[300].t + wrongMs);
    const app = launchApp();
    await app.reopenTrip();
    await app.resumeTrip();
    const afterReboot = fixes.slice(300).map((fix) => ({ ...fix, t: fix.t + 2 * MINUTE }));
    await ride(app, afterReboot, (sec) => (sec < 450 ? wrongMs - 2 * MINUTE : 0), bySatellite);
    const trip = await saveRide(app);
    expectTenMinutes(trip);
    expect(trip.endedAt - START_T).toBeLessThan(13 * MINUTE);
  });
});

test('ten hours in which the app lay dead are no part of the trip', async () => {
  await (await startRiding(START_T)).deliver(fixes.slice(0, 300));
  const later = fixes.slice(300).map((fix) => ({ ...fix, t: fix.t + 10 * HOUR }));
  const app = launchApp({ isInFront: false });
  await app.deliver(later.slice(0, 1));
  await app.deliver(later.slice(1));
  const trip = await saveRide(app);
  expectTenMinutes(trip);
  expect(JSON.parse(trip.pauses)).toEqual([{ fromT: fixes[299].t, toT: later[0].t }]);
});

test('a silence that late fixes fill is part of the trip after all', async () => {
  const app = await startRiding(START_T);
  const { events } = simulateRide([go(2400, 1)]);
  await app.deliver(events.slice(0, 100));
  await app.tick(events.at(-1).t);
  await app.deliver(events.slice(100));
  expect(await saveRide(app)).toMatchObject({ elapsedSec: 2400, distanceM: expect.closeTo(2400, -1) });
});

test.each([
  [0, 10],
  [200, 10],
  [200, 100],
])('from fix %i, %i that each come 180 s late and then the backlog lose nothing', async (from, count) => {
  const app = await startRiding(START_T);
  const caughtUpT = fixes[from + count].t + 180_000;
  for (const [i, fix] of fixes.entries()) {
    const lateT = i < from + count ? fix.t + 180_000 : caughtUpT + 10 * (i - from - count);
    await app.deliver([fix], i < from ? fix.t : Math.max(fix.t, lateT));
  }
  expect(await saveRide(app)).toMatchObject({
    segments: 1,
    elapsedSec: 600,
    movingSec: 600,
    distanceM: expect.closeTo(900, 0),
  });
});

test('one stamp from the future costs no later fix', async () => {
  const app = await startRiding(START_T);
  await app.deliver(fixes.slice(0, 300));
  await app.deliver([{ ...fixes[300], t: fixes[300].t + DAY }], fixes[300].t);
  await app.deliver(fixes.slice(301));
  expectTenMinutes(await saveRide(app), 0);
});

test('an observation that was begun while the clock was a day ahead costs the trip no time', async () => {
  const app = await startRiding(START_T);
  await ride(app, fixes.slice(0, 220), (sec) => (sec >= 200 && sec < 209 ? DAY : 0));
  await app.addObservation({ t: fixes[205].t + DAY, category: 'kerb', text: '' });
  await app.deliver(fixes.slice(220));
  expectTenMinutes(await saveRide(app));
});
