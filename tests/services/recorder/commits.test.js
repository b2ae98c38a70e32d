import { decodeFrame, encodeFrame } from '../../../src/logic/monitor/frame';
import { freshInstall } from '../../support/phone';
import { START_T, go, simulateRide } from '../../support/rides';
import { freezeClock, launchApp } from '../../support/runningApp';
import { SHUNT_KEY } from '../../support/shunt';
import { storedRows } from '../../support/storedTrips';

const fixes = simulateRide([go(60, 2)]).events;

async function startedApp() {
  freshInstall();
  freezeClock(START_T);
  const app = launchApp();
  await app.startTrip();
  return app;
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
  const app = await startedApp();
  const { read } = require('../../../src/services/database/database');
  const exec = await read((db) => jest.spyOn(db, 'execAsync'));
  for (const [sec, fix] of fixes.entries()) {
    await app.deliver([fix]);
    await sendReadings(sec);
  }
  expect(exec.mock.calls.filter(([sql]) => sql === 'COMMIT')).toHaveLength(fixes.length);
  await app.stopTrip();
  launchApp();
  expect(await storedRows('samples')).toHaveLength(fixes.length);
});

test('with no fixes every reading is stored at once, and when fixes end a reading waits two seconds at most', async () => {
  const app = await startedApp();
  await sendReadings(0);
  expect(await storedRows('samples')).toHaveLength(1);
  await app.deliver([fixes[1]]);
  for (const sec of [1, 2, 3]) await sendReadings(sec);
  expect(await storedRows('samples')).toHaveLength(4);
});
