import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { encodeFrame } from '../../../src/logic/monitor/frame';
import { motion } from '../../doubles/packages/expo-sensors';
import { voice } from '../../doubles/packages/expo-speech';
import { radio } from '../../doubles/packages/react-native-ble-plx';
import { isAndroid } from '../../doubles/system';
import { go, PHONES, simulateRide } from '../../support/rides';
import { SHUNT, SHUNT_KEY } from '../../support/shunt';
import { heardSounds } from '../../support/sounds';
import {
  closeApp,
  openOnRecord,
  restartWithNoScreen,
  returnToApp,
  sense,
  swipeAway,
} from '../../support/wholeApp';

const MPS = 1.5;
const AMPS = 6;
const MINUTE_MS = 60_000;
// An hour, with a hill in each third.
const LEGS = [8, -8, 8].flatMap((gradePct) => [go(900, MPS), go(200, MPS, { gradePct }), go(700, MPS)]);

// Others' logs are not ours to ship. RIDE_LOGS names a folder that has vehicle_then_walk.csv.
const testWithLogs = process.env.RIDE_LOGS ? test : test.skip;

const services = () => ({
  ...require('../../../src/services/database/database'),
  ...require('../../../src/services/devices'),
  ...require('../../../src/services/monitor/links'),
  ...require('../../../src/services/prefs'),
});

const rowsOf = (table) => services().read((db) => db.getAllAsync(`SELECT * FROM ${table}`));

// The charge falls from 35% to 25%.
function frameAt(t, startT) {
  const hours = (t - startT) / 60 / MINUTE_MS;
  const reading = { volts: 24, amps: -AMPS, consumedAh: -39 - AMPS * hours, socPct: 35 - 10 * hours };
  return { type: 'frame', t, data: encodeFrame(reading, SHUNT_KEY, Math.floor(t / 1000) % 0x10000) };
}

async function stopAndSave(app) {
  // A trip that the app finds open as it starts is offered in a sheet.
  await app.press(app.screen.queryByRole('button', { name: 'Save' }) ? 'Save' : 'Stop');
  await app.press('Save');
  const [trip] = await rowsOf('trips');
  expect(trip.state).toBe('saved');
  return trip;
}

afterEach(closeApp);

test('a locked hour with a monitor and hills outlives a swipe, and saves its distance, use and chimes', async () => {
  let app = await openOnRecord();
  motion.permission = 'granted';
  await app.perform(async () => {
    const { changePrefs, linkMonitor, listDevices } = services();
    await changePrefs({ soundsOn: true, tripSoundsOn: false, spokenProgressOn: true, units: 'metric' });
    await linkMonitor((await listDevices())[0].id, SHUNT, SHUNT_KEY);
  });
  await app.press('Start');

  const startT = Date.now();
  const phone = isAndroid() ? PHONES.android : PHONES.iphone;
  const { events, truth } = simulateRide(LEGS, { phone, startT, barometer: true });
  // The monitor falls silent for the 46th minute.
  const isSilent = (t) => Math.floor((t - startT) / MINUTE_MS) === 45;
  const withFrames = events.flatMap((event) =>
    event.type === 'fix' && !isSilent(event.t) ? [frameAt(event.t, startT), event] : [event],
  );
  const rideUntil = (minute) => {
    const count = withFrames.findLastIndex(({ t }) => t < startT + minute * MINUTE_MS) + 1;
    return sense(withFrames.splice(0, count));
  };

  await rideUntil(0.1);
  await app.setAppState('background');
  await rideUntil(20);
  if (isAndroid()) await swipeAway();
  await rideUntil(40);
  if (isAndroid()) await restartWithNoScreen();
  await rideUntil(Infinity);
  const heardLocked = heardSounds().filter((sound) => sound !== 'progress');
  if (!isAndroid()) await swipeAway();

  app = await returnToApp();
  await sense([1, 2, 3].map((sec) => frameAt(Date.now() + sec * 1000, startT)));
  const trip = await stopAndSave(app);

  expect(Math.abs(trip.distanceM / truth.distanceM - 1)).toBeLessThan(0.02);
  expect(Math.abs(trip.consumedAh - AMPS)).toBeLessThanOrEqual(0.1);
  const hills = ['climb', 'descent', 'climb'];
  const monitorSounds = ['lowBattery', 'monitorLost', 'monitorBack'];
  expect(heardLocked.filter((sound) => hills.includes(sound))).toEqual(hills);
  expect(heardLocked.filter((sound) => monitorSounds.includes(sound))).toEqual(
    isAndroid() ? monitorSounds : [],
  );
  expect(heardLocked).not.toContain('gpsLost');
  expect(voice.spoken.map(({ text }) => parseInt(text))).toEqual([1, 2, 3, 4, 5]);
  // Android listens for one second in four, and an iPhone only until it is locked.
  const { length: samples } = await rowsOf('powerSamples');
  expect(isAndroid() ? samples > 800 : samples < 15).toBe(true);
  expect(radio.faults).toEqual([]);
});

testWithLogs(
  'a real log of a drive and then a walk counts only the walk, through a locked screen',
  async () => {
    const csv = readFileSync(`${process.env.RIDE_LOGS}/vehicle_then_walk.csv`, 'utf8');
    const { data } = Papa.parse(csv, { header: true, dynamicTyping: true, skipEmptyLines: true });
    const app = await openOnRecord();
    await app.press('Start');
    await app.setAppState('background');
    const shiftMs = Date.now() - data[0].t;
    await sense(data.map((fix) => ({ ...fix, type: 'fix', t: fix.t + shiftMs })));
    await swipeAway();
    const { distanceM } = await stopAndSave(await returnToApp());
    expect(distanceM).toBeGreaterThan(50);
    expect(distanceM).toBeLessThan(400);
  },
);
