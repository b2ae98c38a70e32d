import { storedItems } from '../../doubles/packages/@react-native-async-storage/async-storage';
import { disk } from '../../doubles/expoSqlite';
import { keychain } from '../../doubles/packages/expo-secure-store';
import { State, radio, resetRadio, setRadioState } from '../../doubles/packages/react-native-ble-plx';
import { killApp } from '../../support/phone';
import { READOUT_OFF_FRAME, SHUNT, SHUNT_KEY, broadcast } from '../../support/shunt';
import { CHAIR, storedRows, storeTrip } from '../../support/storedTrips';
import { freshPhone, setAppState, wait } from '../../support/phoneSystem';

const OTHER = { ...SHUNT, address: 'C3:1F:00:00:00:02' };

const app = () => ({
  ...require('../../../src/services/database/database'),
  ...require('../../../src/services/devices'),
  ...require('../../../src/services/monitor/feed'),
  ...require('../../../src/services/monitor/links'),
  ...require('../../../src/services/rideSums'),
  ...require('../../../src/services/recorder/recorder'),
  ...require('../../../src/logic/recorder/view'),
});

const view = async () => app().viewRecorder((await app().getRecorder()).state, Date.now());
const control = (type, fields) => app().record([{ type, t: Date.now(), ...fields }]);
const rowsOf = (table) => app().read((db) => db.getAllAsync(`SELECT * FROM ${table}`));

let deviceId;

async function startFeed() {
  const stop = app().startMonitorFeed();
  await wait(0);
  return stop;
}

async function link(id = deviceId, monitor = SHUNT, key = SHUNT_KEY) {
  await app().linkMonitor(id, monitor, key);
  await wait(0);
}

beforeEach(async () => {
  await freshPhone();
  deviceId = await app().addDevice(CHAIR);
});
afterEach(() => expect(radio.faults).toEqual([]));

test('with no monitor linked, Bluetooth is never touched', async () => {
  await startFeed();
  expect(app().getMonitorFeed()).toEqual({ deviceId, isLinked: false, isStandIn: false, trouble: null });
  expect(radio.managers).toBe(0);
});

test('a linked monitor reaches Record without a trip, once a second, and a neighbour’s does not', async () => {
  await startFeed();
  await link();
  const told = jest.fn();
  app().onRecorderChange(told);
  await broadcast(10);
  await broadcast(2, { address: OTHER.address, amps: -50 });
  expect(await view()).toMatchObject({ monitor: 'receiving', watts: 120, socPct: 80 });
  expect(told).toHaveBeenCalledTimes(10);
});

test('a trip’s use survives a locked screen and a restart, and the key is stored nowhere else', async () => {
  await link();
  await startFeed();
  await control('start', { id: 'trip', deviceId });
  await broadcast(5);
  // The last readings are stored with the next tick.
  await wait(5);
  await control('tick');
  await wait(895);

  // A new fake clock drops the dead app's timers.
  jest.useFakeTimers({ now: Date.now() });
  killApp();
  resetRadio();
  keychain.isLocked = true;
  await startFeed();
  await control('resume');
  await broadcast(5, { consumedAh: -3.5 });
  await control('stop');
  const schema = (await rowsOf('sqlite_master')).filter(({ type }) => type === 'table');
  const tables = await Promise.all(schema.map(({ name }) => rowsOf(name)));
  expect(JSON.stringify([tables, [...storedItems], await app().getRecorder()])).not.toContain(SHUNT_KEY);

  await app().saveRecording({ title: 'Shops', deviceId });
  expect(await rowsOf('trips')).toMatchObject([{ consumedAh: 2.5, consumptionPartial: 0, peakWatts: null }]);
  expect(await storedRows('samples')).toMatchObject(Array(10).fill({ watts: 120, midpointDevPct: 1 }));
});

test('it follows the open trip’s device, and then the active one', async () => {
  const scooterId = await app().addDevice({ ...CHAIR, name: 'Scooter' });
  await link();
  await link(scooterId, OTHER);
  await startFeed();
  await control('start', { id: 'trip', deviceId });
  await app().makeDeviceActive(scooterId);
  await broadcast(2);
  expect((await view()).watts).toBe(120);

  await control('stop');
  await app().discardRecording();
  await broadcast(2);
  expect(await view()).toMatchObject({ monitor: 'linked', watts: null });
  await broadcast(2, { address: OTHER.address, amps: -10 });
  expect([(await view()).watts, app().getMonitorFeed().deviceId]).toEqual([240, scooterId]);
});

test.each([
  ['another device leaves out', () => app().addDevice({ ...CHAIR, name: 'Scooter' }), null, 0],
  ['Unassigned keeps', () => null, 2.5, 4],
])('saving a trip to %s the readings of the first one’s monitor', async (_, choose, consumedAh, samples) => {
  await link();
  await startFeed();
  await control('start', { id: 'trip', deviceId });
  await broadcast(2);
  await broadcast(2, { consumedAh: -3.5 });
  await control('stop');
  await app().saveRecording({ title: 'Shops', deviceId: await choose() });
  expect(await rowsOf('trips')).toMatchObject([{ consumedAh }]);
  expect(await storedRows('samples')).toHaveLength(samples);
});

test('a reading from before the clock was set back is not shown as live', async () => {
  await link();
  await startFeed();
  await broadcast(2);
  jest.setSystemTime(Date.now() - 3_600_000);
  expect(await view()).toMatchObject({ monitor: 'unavailable', watts: null });
});

test('another monitor linked in mid-trip does not add the difference of two counters', async () => {
  await link();
  await startFeed();
  await control('start', { id: 'trip', deviceId });
  await broadcast(2);
  await link(deviceId, OTHER);
  await broadcast(2, { address: OTHER.address, consumedAh: -40 });
  expect((await view()).tripAh).toBeLessThan(0.1);
});

test('in the background it scans only during a trip', async () => {
  await link();
  await startFeed();
  await setAppState('background');
  expect(radio.scan).toBeNull();
  await setAppState('active');
  await control('start', { id: 'trip', deviceId });
  await setAppState('background');
  expect(radio.scan).not.toBeNull();
});

test.each([
  ['Unlink', () => app().unlinkMonitor(deviceId)],
  ['deleting the device', () => app().deleteDevice(deviceId, { keepTrips: true })],
])('%s removes the key, the figures and the scan', async (_, remove) => {
  await link();
  await startFeed();
  await broadcast(2);
  await remove();
  await broadcast(2);
  expect([keychain.items.size, radio.scan, app().getMonitorFeed().isLinked]).toEqual([0, null, false]);
  expect((await view()).watts).toBeNull();
});

test('a key that cannot be stored leaves the old link as it was', async () => {
  await link();
  keychain.failure = 'The keystore is unavailable.';
  await expect(link(deviceId, OTHER)).rejects.toThrow('keystore');
  expect(await rowsOf('monitorLinks')).toMatchObject([{ bleAddress: SHUNT.address }]);
});

test('an Unlink that fails keeps the link with its key', async () => {
  await link();
  disk.isFull = true;
  await expect(app().unlinkMonitor(deviceId)).rejects.toThrow('storage');
  disk.isFull = false;
  expect([(await rowsOf('monitorLinks')).length, await app().findMonitorKey(deviceId)]).toEqual([
    1,
    SHUNT_KEY,
  ]);
});

test('a monitor that is moved leaves its old device, and takes its key along', async () => {
  await link();
  const spareId = await app().addDevice({ ...CHAIR, name: 'Spare' });
  await app().moveMonitor(deviceId, spareId, SHUNT);
  expect(await rowsOf('monitorLinks')).toMatchObject([{ deviceId: spareId }]);
  expect([keychain.items.size, await app().findMonitorKey(spareId)]).toEqual([1, SHUNT_KEY]);
});

test('the monitor of a device that is not active is noted as heard', async () => {
  const spareId = await app().addDevice({ ...CHAIR, name: 'Spare' });
  await link(spareId);
  await wait(3600);
  const { watchLinkedMonitor } = require('../../../src/services/monitor/watch');
  const stop = watchLinkedMonitor(await app().getMonitorLink(spareId), () => {});
  await broadcast(10);
  stop();
  expect(Date.now() - (await app().getMonitorLink(spareId)).lastSeenAt).toBeLessThan(2000);
});

test('a low level does not sound again after a restart, until the battery has been charged', async () => {
  async function soundedAfterRestart(...charges) {
    killApp();
    const sounded = [];
    require('../../../src/services/audio/sounds').onCue(({ sound }) => sounded.push(sound));
    const stop = await startFeed();
    for (const socPct of charges) await broadcast(5, { socPct });
    stop();
    return sounded;
  }
  await link();
  expect(await soundedAfterRestart(25)).toEqual(['lowBattery']);
  expect(await soundedAfterRestart(24, 90)).toEqual([]);
  expect(await soundedAfterRestart(25)).toEqual(['lowBattery']);
});

test('a trip begun with no device keeps its readings only for the monitor’s device', async () => {
  await control('start', { id: 'trip' });
  await link();
  await startFeed();
  await broadcast(5);
  await control('stop');
  expect((await view()).heardDeviceId).toBe(deviceId);
  await app().saveRecording({ title: 'Out', deviceId: await app().addDevice({ ...CHAIR, name: 'Spare' }) });
  expect([(await rowsOf('trips'))[0].consumedAh, await storedRows('samples')]).toEqual([null, []]);
});

test('a lost key, then a changed one, are each told until the right one is entered', async () => {
  const newKey = `ff${SHUNT_KEY.slice(2)}`;
  await link();
  keychain.items.clear();
  await startFeed();
  expect(app().getMonitorFeed()).toMatchObject({ isLinked: true, trouble: 'keyLost' });

  await link();
  await broadcast(2, { key: newKey });
  expect([app().getMonitorFeed().trouble, (await view()).problem]).toEqual([null, 'key']);

  await link(deviceId, SHUNT, newKey);
  await broadcast(1, { key: newKey });
  expect(await view()).toMatchObject({ problem: null, watts: 120 });
});

test('Bluetooth off and Instant Readout off are told, but not one short frame among whole ones', async () => {
  await link();
  const stop = await startFeed();
  const troubles = [];
  app().onMonitorFeedChange(({ trouble }) => troubles.push(trouble));
  setRadioState(State.PoweredOff);
  await wait(1);
  setRadioState(State.PoweredOn);
  await broadcast(2);
  await broadcast(3, { data: READOUT_OFF_FRAME });
  expect(troubles).toEqual(['bluetoothOff', null]);
  await broadcast(10, { data: READOUT_OFF_FRAME });
  await broadcast(1);
  expect(troubles.slice(2)).toEqual(['readoutOff', null]);
  stop();
  await wait(0);
  expect(radio.scan).toBeNull();
});

test('a range rests on the device’s ten latest whole trips of 500 m or more', async () => {
  await app().editDevice(deviceId, { capacityAh: 50 });
  const measured = { deviceId, distanceM: 500, consumedAh: 1 };
  for (let i = 0; i < 12; i++)
    await storeTrip({ ...measured, id: `day ${i}`, startedAt: i * 864e5, consumedAh: i });
  const unfit = [
    { distanceM: 499 },
    { consumptionPartial: 1 },
    { consumedAh: null },
    { consumedAh: 0.1 },
    { isDemo: 1 },
    { deviceId: null },
  ];
  for (const [i, fields] of unfit.entries())
    await storeTrip({ ...measured, id: `unfit ${i}`, startedAt: 1e12, ...fields });
  const { capacityAh, trips } = await app().getRangeBasis(deviceId);
  expect([capacityAh, trips.map(({ consumedAh }) => consumedAh)]).toEqual([
    50,
    [11, 10, 9, 8, 7, 6, 5, 4, 3, 2],
  ]);
});
