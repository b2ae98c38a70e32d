import { decodeFrame, encodeFrame } from '../../../src/logic/monitor/frame';
import { replayRide } from '../../../src/logic/recorder/replay';
import { databaseBytes, disk } from '../../doubles/expoSqlite';
import { freshInstall } from '../../support/phone';
import { PHONES, START_T, go, rest, simulateRide } from '../../support/rides';
import { freezeClock, launchApp, saveRide, startRiding } from '../../support/runningApp';
import { SHUNT_KEY } from '../../support/shunt';
import { storedRows } from '../../support/storedTrips';

const { events: fixes } = simulateRide([go(400, 2), go(200, 1.5, { gradePct: 8 }), rest(20), go(400, 2)], {
  phone: PHONES.iphone,
  seed: 4,
});

function readoutAt({ t }) {
  const sec = (t - START_T) / 1000;
  const frame = encodeFrame({ volts: 24, amps: -6, consumedAh: -1 - sec / 600, socPct: 80 }, SHUNT_KEY, sec);
  return { type: 'readout', t, readout: decodeFrame(frame, SHUNT_KEY) };
}

async function rideAndKill() {
  const app = await startRiding(START_T);
  const { record } = require('../../../src/services/recorder/recorder');
  for (let i = 0; i < fixes.length; i += 5) {
    const batch = fixes.slice(i, i + 5);
    await app.deliver(batch);
    await record(batch.map(readoutAt));
    if (i === 100) await app.addObservation({ category: 'kerb', text: 'By my front door' });
  }
  await app.tick(Date.now() + 2000);
  return { file: databaseBytes(), t: Date.now() };
}

// The ride takes seconds, so every test opens a copy of the same one.
let killed;

async function ridden(prefs) {
  killed ??= await rideAndKill();
  freshInstall();
  freezeClock(killed.t);
  disk.startsWith = killed.file;
  const app = launchApp();
  await require('../../../src/services/prefs').changePrefs(prefs);
  return app;
}

async function savedAfter(damage) {
  await (await ridden()).rows(damage);
  const { id, ...trip } = await saveRide(launchApp());
  const observations = await launchApp().rows('SELECT t, lat, lon, text FROM observations');
  return { trip, observations, points: await storedRows('points'), samples: await storedRows('samples') };
}

let whole;
beforeAll(async () => {
  whole = await savedAfter('SELECT 1');
});

test.each([
  [
    'a key is changed in each checkpoint',
    `UPDATE checkpoints SET json = replace(json, '"totals"', '"sums"')`,
  ],
  [
    'the newest checkpoint is cut off',
    'UPDATE checkpoints SET json = substr(json, 1, 99) WHERE ordinal = (SELECT max(ordinal) FROM checkpoints)',
  ],
  ['the checkpoints are from another version', "UPDATE checkpoints SET version = '0'"],
  ['there is no checkpoint', 'DELETE FROM checkpoints'],
])('the trip is the same when %s', async (_, damage) => {
  expect(whole.trip).toMatchObject({
    distanceM: expect.closeTo(1000, -2),
    consumedAh: expect.closeTo(0.9, 0),
  });
  expect(await savedAfter(damage)).toEqual(whole);
});

test('a replay of the whole journal tells its progress, and one from a checkpoint has none to tell', async () => {
  async function progressOnLaunch() {
    const app = launchApp();
    const shares = [];
    require('../../../src/services/recorder/restore').onReplayProgress((share) => shares.push(share));
    await app.getRecorder();
    return shares;
  }
  await ridden();
  expect(await progressOnLaunch()).toEqual([]);
  await launchApp().rows('DELETE FROM checkpoints');
  const shares = await progressOnLaunch();
  expect(shares.length).toBeGreaterThan(0);
  expect(shares.every((share, i) => share > (shares[i - 1] ?? 0) && share < 1)).toBe(true);
});

test('with no checkpoint and a journal that has lost its beginning, the stored rows carry the trip on', async () => {
  const app = await ridden();
  await app.rows('DELETE FROM checkpoints');
  await app.rows("UPDATE journal SET events = '[{' WHERE ordinal = 0");
  const trip = await saveRide(launchApp());
  expect(trip.distanceM).toBeGreaterThan(0.9 * whole.trip.distanceM);
  expect(trip.elapsedSec).toBeGreaterThan(0.9 * whole.trip.elapsedSec);
  expect(await launchApp().rows('SELECT text FROM observations')).toEqual([{ text: 'By my front door' }]);
});

test('an event that throws costs only itself, not the Stop in its batch', async () => {
  const app = await startRiding(START_T);
  const { record } = require('../../../src/services/recorder/recorder');
  await record([
    { type: 'readout', t: START_T, readout: null },
    { type: 'stop', t: START_T },
  ]);
  expect(await require('../../../src/services/log').readLog()).toMatchObject([
    { where: 'recording a readout' },
  ]);
  expect((await app.view()).phase).toBe('stopped');
  expect((await launchApp().view()).phase).toBe('stopped');
});

test('neither the journal nor a checkpoint holds the monitor key', async () => {
  const rows = await (
    await ridden()
  ).rows('SELECT events FROM journal UNION ALL SELECT json FROM checkpoints');
  expect(rows.length).toBeGreaterThan(100);
  expect(JSON.stringify(rows).toLowerCase()).not.toContain(SHUNT_KEY.toLowerCase());
});

test('readings are kept only when asked, for one trip, and replay to its figures without its notes', async () => {
  const kept = () => require('../../../src/services/recorder/keptRide');
  await saveRide(await ridden());
  expect(await kept().getKeptRide()).toBeNull();

  const trip = await saveRide(await ridden({ keepsNextRide: true }));
  expect((await require('../../../src/services/prefs').getPrefs()).keepsNextRide).toBe(false);
  let script = '';
  jest
    .spyOn(require('../../../src/services/files/share'), 'shareText')
    .mockImplementation(async (_, __, pieces) => {
      for await (const piece of pieces) script += piece;
    });
  await kept().shareKeptRide();
  expect(script).not.toContain('front door');
  const { distanceM, elapsedSec, consumedAh, ascentM } = trip;
  expect(replayRide(JSON.parse(script)).figures).toMatchObject({
    distanceM,
    elapsedSec,
    consumedAh,
    ascentM,
  });

  await require('../../../src/services/trips').deleteTrip(trip.id);
  expect(await launchApp().rows('SELECT ordinal FROM keptReadings')).toEqual([]);
});
