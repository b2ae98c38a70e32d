import { decodeFrame, encodeFrame } from '../../../src/logic/monitor/frame';
import { disk } from '../../doubles/expoSqlite';
import { START_T, go, rest, simulateRide } from '../../support/rides';
import { launchApp, startRiding } from '../../support/runningApp';
import { SHUNT_KEY } from '../../support/shunt';
import { storedRows } from '../../support/storedTrips';

const fixes = simulateRide([go(60, 2)]).events;

async function countingCommits() {
  const { read } = require('../../../src/services/database/database');
  const exec = await read((db) => jest.spyOn(db, 'execAsync'));
  return () => exec.mock.calls.filter(([sql]) => sql === 'COMMIT').length;
}

async function sendReadings(sec) {
  const { record } = require('../../../src/services/recorder/recorder');
  const t = START_T + 1000 * sec + 300;
  const frame = encodeFrame({ volts: 24, amps: -5, consumedAh: -1, socPct: 80 }, SHUNT_KEY, sec);
  jest.setSystemTime(t);
  await record([{ type: 'pressure', t, hPa: 1005 }]);
  await record([{ type: 'readout', t, readout: decodeFrame(frame, SHUNT_KEY) }]);
  await record([{ type: 'tick', t }]);
}

test('pressure, power and a fix share one commit a second, and no sample is lost', async () => {
  const app = await startRiding(START_T);
  const commits = await countingCommits();
  for (const [sec, fix] of fixes.entries()) {
    await app.deliver([fix]);
    await sendReadings(sec);
  }
  expect(commits()).toBe(fixes.length);
  await app.stopTrip();
  launchApp();
  expect(await storedRows('samples')).toHaveLength(fixes.length);
});

test('with no fixes, a reading waits two seconds at most', async () => {
  await startRiding(START_T);
  for (const sec of [0, 1, 2]) await sendReadings(sec);
  await launchApp().stopTrip();
  expect((await storedRows('samples')).map(({ t }) => t - START_T)).toEqual([300, 1300]);
});

test('a parked chair commits once in five seconds, and at once when it moves off', async () => {
  const app = await startRiding(START_T);
  const { events } = simulateRide([rest(260), go(20, 2)]);
  await app.deliver(events.slice(0, 200));
  const commits = await countingCommits();
  for (const fix of events.slice(200, 260)) await app.deliver([fix]);
  expect(commits()).toBe(10);
  for (const fix of events.slice(-5)) await app.deliver([fix]);
  expect(commits()).toBe(15);
});

test('on a full disk no retry is larger than one row of the journal', async () => {
  const app = await startRiding(START_T);
  const run = await require('../../../src/services/database/database').read((db) =>
    jest.spyOn(db, 'runAsync'),
  );
  const { events } = simulateRide([go(3000, 2)]);
  disk.isFull = true;
  const retries = [];
  for (let i = 0; i < events.length; i += 250) {
    run.mockClear();
    await app.deliver(events.slice(i, i + 250));
    retries.push(JSON.stringify(run.mock.calls).length);
  }
  expect(new Set(retries.slice(2)).size).toBe(1);
  disk.isFull = false;
  await app.pauseTrip();
  expect((await launchApp().view()).distanceM).toBeCloseTo(3000, -1);
});

test('a rider who unlocks during a slow commit is left with the screen on', async () => {
  await startRiding(START_T);
  const app = launchApp({ isInFront: false });
  await app.deliver(fixes.slice(0, 5));
  disk.commitMs = 20;
  const deliveries = [app.deliver([fixes[5]]), app.deliver([fixes[6]])];
  await new Promise((resolve) => setTimeout(resolve, 5));
  deliveries.push(app.deliver([fixes[7]]));
  require('react-native').AppState.currentState = 'active';
  await Promise.all([...deliveries, app.pauseTrip()]);
  expect(await app.view()).toMatchObject({ isScreenOn: true, phase: 'paused' });
});

test('tilt tells the screen nothing, so it causes no redraw', async () => {
  const app = await startRiding(START_T);
  const { onRecorderChange, record } = require('../../../src/services/recorder/recorder');
  const listener = jest.fn();
  onRecorderChange(listener);
  await record([{ type: 'tilt', t: START_T + 200, x: 0, y: 0.6, z: 0.8 }]);
  expect(listener).not.toHaveBeenCalled();
  await app.deliver(fixes.slice(1, 2));
  expect(listener).toHaveBeenCalled();
});
