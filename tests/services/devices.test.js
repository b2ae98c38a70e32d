import { disk } from '../doubles/expoSqlite';
import { keychain } from '../doubles/packages/expo-secure-store';
import { freshInstall } from '../support/phone';
import { CHAIR, rowCounts, storeTrip } from '../support/storedTrips';

const devices = () => require('../../src/services/devices');
const history = () => require('../../src/services/deviceHistory');
const add = (name) => devices().addDevice({ ...CHAIR, name });

async function activeNames() {
  return (await devices().listDevices()).filter(({ isActive }) => isActive).map(({ name }) => name);
}

async function addDeviceWithEverything() {
  const { insertRow } = require('../../src/services/database/rows');
  const deviceId = await add('Chair');
  const day = '2026-07-01';
  await history().batteryEvents.add(deviceId, { day, kind: 'charge' });
  await history().serviceRecords.add(deviceId, { day, category: 'tyre' });
  await storeTrip({ id: 'trip', deviceId, distanceM: 1200 });
  await require('../../src/services/monitor/keyStore').storeMonitorKey(deviceId, 'ab'.repeat(16));
  await require('../../src/services/database/database').write(async (db) => {
    await insertRow(db, 'monitorLinks', { id: 'link', deviceId, bleAddress: 'AA', name: 'Shunt' });
    await insertRow(db, 'reports', {
      id: 'r',
      deviceId,
      fromDay: day,
      toDay: day,
      sections: '',
      createdAt: 0,
    });
  });
  return deviceId;
}

beforeEach(() => {
  freshInstall();
  keychain.items.clear();
  keychain.failure = null;
});

test('exactly one device is active through adding, choosing and deleting', async () => {
  await add('First');
  const second = await add('Second');
  await add('Third');
  expect(await activeNames()).toEqual(['First']);
  await devices().makeDeviceActive(second);
  expect(await activeNames()).toEqual(['Second']);
  await devices().deleteDevice(second, { keepTrips: true });
  expect(await activeNames()).toEqual(['Third']);
});

test('a device totals its saved trips alone', async () => {
  const deviceId = await addDeviceWithEverything();
  await storeTrip({ id: 'open', deviceId, state: 'recording', distanceM: 50 });
  expect(await devices().getDevice(deviceId)).toMatchObject({
    tripCount: 1,
    distanceM: 1200,
    monitorName: 'Shunt',
  });
  expect(await devices().getDevice('gone')).toBeNull();
});

test('deleting a device with its trips leaves no row and no key', async () => {
  await devices().deleteDevice(await addDeviceWithEverything(), { keepTrips: false });
  expect(await rowCounts()).toEqual({});
  expect(keychain.items.size).toBe(0);
});

test('deleting a device and keeping its trips leaves those whole, and nothing else', async () => {
  await devices().deleteDevice(await addDeviceWithEverything(), { keepTrips: true });
  expect(await rowCounts()).toEqual({
    trips: 1,
    tripSketches: 1,
    trackPoints: 3,
    powerSamples: 1,
    observations: 1,
  });
  expect(keychain.items.size).toBe(0);
});

test('an open trip outlives its device', async () => {
  const deviceId = await add('Chair');
  await storeTrip({ id: 'open', deviceId, state: 'recording' });
  await devices().deleteDevice(deviceId, { keepTrips: false });
  expect(await rowCounts()).toMatchObject({ trips: 1, trackPoints: 3 });
});

test('a delete that fails keeps the link and its key', async () => {
  const deviceId = await addDeviceWithEverything();
  const before = await rowCounts();
  disk.isFull = true;
  await expect(devices().deleteDevice(deviceId, { keepTrips: false })).rejects.toThrow('storage');
  disk.isFull = false;
  expect(await rowCounts()).toEqual(before);
  expect(keychain.items.size).toBe(1);
});

test('a keystore that refuses does not stop a delete', async () => {
  const deviceId = await addDeviceWithEverything();
  keychain.failure = 'Keychain unavailable';
  await devices().deleteDevice(deviceId, { keepTrips: false });
  expect(await rowCounts()).toEqual({});
});

test('a history lists one device, newest day first, after edits and deletes', async () => {
  const { serviceRecords } = history();
  const [deviceId, otherId] = [await add('Chair'), await add('Scooter')];
  for (const day of ['2026-03-01', '2026-01-01', '2026-02-01']) {
    await serviceRecords.add(deviceId, { day, category: 'tyre' });
  }
  await serviceRecords.add(otherId, { day: '2026-04-01', category: 'motor' });
  const [march, , january] = await serviceRecords.list(deviceId);
  await serviceRecords.remove(march.id);
  await serviceRecords.edit(january.id, { day: '2026-05-01' });
  expect((await serviceRecords.list(deviceId)).map(({ day }) => day)).toEqual(['2026-05-01', '2026-02-01']);
});
