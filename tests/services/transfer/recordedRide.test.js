import { decodeFrame, encodeFrame } from '../../../src/logic/monitor/frame';
import { freshInstall } from '../../support/phone';
import { go, simulateRide } from '../../support/rides';
import { SHUNT_KEY } from '../../support/shunt';
import { CHAIR, rowCounts } from '../../support/storedTrips';
import { exportFile, importText } from '../../support/transfer';

function readoutAt(t, i) {
  const values = { volts: 24.3, amps: -7.1, consumedAh: -1 - i / 500, socPct: 80, midpointVolts: 12.1 };
  return { type: 'readout', t, readout: decodeFrame(encodeFrame(values, SHUNT_KEY, i), SHUNT_KEY) };
}

async function recordRide(deviceId) {
  const { record, saveRecording } = require('../../../src/services/recorder/recorder');
  const { events } = simulateRide([go(200, 1.5), go(200, 1.5, { gradePct: -7 })], { seed: 3 });
  const [startT, endT] = [events[0].t, events.at(-1).t].map(Math.round);
  await record([
    { type: 'start', t: startT, id: 'ride', deviceId, utcOffsetMin: 60 },
    { type: 'observation', t: startT, id: 'before any fix', category: 'ramp', text: '' },
    ...events.flatMap((event, i) => [event, readoutAt(Math.round(event.t), i)]),
    { type: 'stop', t: endT },
  ]);
  await saveRecording({ title: 'Downhill', deviceId });
}

async function storedTrip() {
  const { outline, runs, series, ...trip } = await require('../../../src/services/trips').getTrip('ride');
  return { trip, power: series.power, counts: await rowCounts() };
}

test('a ride as the recorder stores it comes back on a new phone, without the monitor’s key', async () => {
  freshInstall();
  const deviceId = await require('../../../src/services/devices').addDevice(CHAIR);
  await require('../../../src/services/monitor/keyStore').storeMonitorKey(deviceId, SHUNT_KEY);
  await recordRide(deviceId);
  const before = await storedTrip();
  expect(before.counts.powerSamples).toBeGreaterThan(200);

  const { text } = await exportFile('export', null);
  expect(text).not.toContain(SHUNT_KEY);
  freshInstall();
  expect((await importText(text)).message).toBe('Added 1 trip and 1 device.');
  expect(await storedTrip()).toEqual(before);
});
