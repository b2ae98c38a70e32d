import { disk } from '../../doubles/expoSqlite';
import { locator } from '../../doubles/packages/expo-location';
import { freshInstall } from '../../support/phone';
import { START_T, go, simulateRide } from '../../support/rides';
import { freezeClock, launchApp, saveRide } from '../../support/runningApp';
import { storedRows } from '../../support/storedTrips';

// 600 m, one fix a second: fix N is 2N metres along.
const { events: fixes } = simulateRide([go(600, 2)]);
const secondsIn = (sec) => jest.setSystemTime(START_T + sec * 1000);

async function startedApp() {
  const app = launchApp();
  await app.reopenTrip();
  await app.startTrip();
  return app;
}

beforeEach(() => {
  freshInstall();
  freezeClock(START_T);
});

test('updates run through a pause, and stop with Save, which leaves no recorder state', async () => {
  const app = await startedApp();
  await app.deliver(fixes.slice(0, 101));
  await app.pauseTrip();
  expect(locator.tasks.size).toBe(1);
  await app.deliver(fixes.slice(101, 150));
  expect((await app.view()).isMovingWhilePaused).toBe(true);
  secondsIn(150);
  await app.resumeTrip();
  await app.deliver(fixes.slice(150, 201));
  expect(await saveRide(app)).toMatchObject({
    state: 'saved',
    segments: 2,
    elapsedSec: 150,
    distanceM: expect.closeTo(300, 0),
  });
  expect(locator.tasks.size).toBe(0);
  expect(await app.rows('SELECT ordinal FROM journal UNION SELECT ordinal FROM checkpoints')).toEqual([]);
});

test('with the screen locked, every batch may come to a cold start', async () => {
  await startedApp();
  for (let i = 0; i < fixes.length; i += 60)
    await launchApp({ isInFront: false }).deliver(fixes.slice(i, i + 60));
  const app = launchApp();
  await app.reopenTrip();
  expect((await app.view()).phase).toBe('recording');
  expect(await saveRide(app)).toMatchObject({
    segments: 1,
    elapsedSec: 300,
    distanceM: expect.closeTo(600, 0),
  });
});

test('overlapping calls, a reversed batch, fractional times and an iOS error change nothing', async () => {
  const app = await startedApp();
  const fractional = fixes.map((fix) => ({ ...fix, t: fix.t + 0.25 }));
  await Promise.all([
    app.deliver(fractional.slice(0, 150).reverse()),
    app.runTasks({ error: { code: 0, message: 'kCLErrorLocationUnknown' } }),
    app.deliver(fractional.slice(100)),
  ]);
  expect(await saveRide(app)).toMatchObject({ segments: 1, distanceM: expect.closeTo(600, 0) });
  expect((await storedRows('points')).filter(({ t }) => !Number.isInteger(t))).toEqual([]);
});

test('a trip that lay dead comes back paused where it ended, even if a fix beats the screen', async () => {
  await (await startedApp()).deliver(fixes.slice(0, 101));
  const app = launchApp();
  await app.deliver([fixes[200]]);
  expect(await app.reopenTrip()).toEqual(expect.any(String));
  expect(await app.view()).toMatchObject({ phase: 'paused', elapsedSec: 100 });
  await app.resumeTrip();
  await app.deliver(fixes.slice(201));
  expect(await saveRide(app)).toMatchObject({
    segments: 2,
    elapsedSec: 200,
    distanceM: expect.closeTo(398, 0),
  });
});

test.each(['pause', 'stop'])('a kill after %s changes nothing', async (control) => {
  const before = await startedApp();
  await before.deliver(fixes.slice(0, 51));
  await before[`${control}Trip`]();
  const { phase } = await before.view();
  secondsIn(5000);
  const app = launchApp();
  await app.reopenTrip();
  expect(await app.view()).toMatchObject({ phase, elapsedSec: 50 });
});

test('time with no fixes survives a kill', async () => {
  const before = await startedApp();
  for (const sec of [85, 90]) await before.tick(START_T + 1000 * sec);
  secondsIn(900);
  const app = launchApp();
  await app.reopenTrip();
  expect((await app.view()).elapsedSec).toBe(90);
});

test('an observation made before the first fix survives a kill', async () => {
  const app = await startedApp();
  await app.addObservation({ category: 'kerb', text: '' });
  expect(await launchApp().rows('SELECT category, lat FROM observations')).toEqual([
    { category: 'kerb', lat: null },
  ]);
});

test('an observation is not pinned where an earlier trip ended', async () => {
  const app = await startedApp();
  await app.deliver(fixes.slice(0, 51));
  await saveRide(app);
  await app.startTrip();
  await app.addObservation({ category: 'kerb', text: '' });
  expect(await app.rows('SELECT lat FROM observations')).toEqual([{ lat: null }]);
});

test.each([
  ['in front', (app) => app],
  ['with every batch coming to a cold start', () => launchApp({ isInFront: false })],
])('a clock that is set back an hour loses no riding, %s', async (_, appFor) => {
  let app = await startedApp();
  await app.deliver(fixes.slice(0, 101));
  secondsIn(100 - 3600);
  const later = fixes.slice(101).map((fix) => ({ ...fix, t: fix.t - 3_600_000 }));
  for (const batch of [later.slice(0, 1), later.slice(1, 100), later.slice(100)]) {
    app = appFor(app);
    await app.deliver(batch);
  }
  // The second in which the clock changed cannot be timed.
  expect(await saveRide(app)).toMatchObject({ elapsedSec: 299, distanceM: expect.closeTo(600, -1) });

  locator.isAppInFront = true;
  await app.startTrip();
  expect((await app.getRecorder()).state.trip.startedAt).toBe(Date.now());
});

test.each([
  ['fast', 180],
  ['slow', -180],
  ['a day out', 86_400],
])(
  "a phone whose clock is %s against the fixes' still records, and pauses at the right place",
  async (_, aheadSec) => {
    secondsIn(aheadSec);
    let app = await startedApp();
    for (const [sec, fix] of fixes.entries()) {
      if (sec === 50) app = launchApp({ isInFront: false });
      await app.deliver([fix], START_T + (sec + aheadSec) * 1000);
      if (sec === 100) await app.pauseTrip();
      if (sec === 200) await app.resumeTrip();
    }
    expect((await app.view()).gps).toBe('good');
    const { distanceM, ...trip } = await saveRide(app);
    expect(trip).toMatchObject({ segments: 2, elapsedSec: 200 });
    expect(Math.abs(distanceM - 400)).toBeLessThanOrEqual(10);
  },
);

test('a backlog that drains one fix at a time keeps its own times', async () => {
  const app = await startedApp();
  for (const [i, fix] of fixes.entries()) await app.deliver([fix], START_T + 300_000 + 50 * i);
  expect(await saveRide(app)).toMatchObject({
    segments: 1,
    movingSec: 300,
    distanceM: expect.closeTo(600, 0),
  });
});

test('a full disk is reported, Save keeps the trip open, and nothing is lost once there is room', async () => {
  const app = await startedApp();
  disk.isFull = true;
  await app.deliver(fixes);
  await app.addObservation({ category: 'ramp', text: 'Steep' });
  expect((await app.getRecorder()).writeError).toMatch('not enough free storage');
  await expect(saveRide(app)).rejects.toThrow('not enough free storage');
  expect((await app.view()).phase).toBe('stopped');

  disk.isFull = false;
  expect((await saveRide(app)).distanceM).toBeCloseTo(600, 0);
  expect(await app.rows('SELECT text FROM observations')).toEqual([{ text: 'Steep' }]);
  const times = (await storedRows('points')).map(({ t }) => t);
  expect(times[0]).toBe(START_T);
  expect(times).toEqual([...new Set(times)]);
});

test('Start twice, and Save twice, act once', async () => {
  const app = launchApp();
  await Promise.all([app.startTrip(), app.startTrip(), app.startDemoTrip().then(app.stopTrip)]);
  await app.stopTrip();
  const ids = await Promise.all([1, 2].map(() => app.saveTrip({ title: 'Ride', deviceId: null })));
  expect(ids).toEqual([expect.any(String), null]);
  expect(await app.rows('SELECT id FROM trips')).toHaveLength(1);
});

test('Discard leaves no row', async () => {
  const app = await startedApp();
  await app.deliver(fixes);
  await app.addObservation({ category: 'other', text: 'Gone' });
  await app.stopTrip();
  await app.discardTrip();
  for (const table of ['trips', 'trackPoints', 'observations', 'journal', 'checkpoints']) {
    expect(await app.rows(`SELECT * FROM ${table}`)).toEqual([]);
  }
});

test('a trip takes the active device, and is saved as Unassigned if that was deleted meanwhile', async () => {
  const app = launchApp();
  const devices = require('../../../src/services/devices');
  const deviceId = await devices.addDevice({ name: 'Chair', type: 'manual_chair', batteryChemistry: 'none' });
  await app.startTrip();
  expect(await app.rows('SELECT deviceId FROM trips')).toEqual([{ deviceId }]);
  await devices.deleteDevice(deviceId, { keepTrips: false });
  await app.stopTrip();
  await app.saveTrip({ title: 'Ride', deviceId });
  expect(await app.rows('SELECT state, deviceId FROM trips')).toEqual([{ state: 'saved', deviceId: null }]);
});

test('a task left registered with no trip stops itself', async () => {
  locator.tasks.set('trip-recording', {});
  await launchApp({ isInFront: false }).deliver([fixes[0]]);
  expect(locator.tasks.size).toBe(0);
});
