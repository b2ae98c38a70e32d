import { readFileSync } from 'node:fs';
import { disk } from '../../doubles/expoSqlite';
import { storage } from '../../doubles/packages/expo-file-system';
import { buildExportFile } from '../../support/library';
import { freshInstall, killApp } from '../../support/phone';
import { CHAIR, rowCounts } from '../../support/storedTrips';
import { exportFile, importText, query } from '../../support/transfer';

const VERSION_1 = readFileSync('tests/fixtures/export-version-1.jsonl', 'utf8');
const trips = () => require('../../../src/services/trips');
const devices = () => require('../../../src/services/devices');
const recorder = () => require('../../../src/services/recorder/recorder');
const startTrip = () => recorder().record([{ type: 'start', t: Date.now(), id: 'live' }]);

let long;
beforeAll(async () => {
  const ride = { device: 'Chair', distanceM: 2000, everySec: 1, consumedAh: 1 };
  long = await buildExportFile({ devices: [{ name: 'Chair' }], trips: Array(12).fill(ride) });
});
beforeEach(freshInstall);

/** A task that calls `act` once, when about half of the file is in. */
function atHalfWay(act, task) {
  const once = jest.fn(act);
  return { ...task, onProgress: ({ fraction }) => fraction > 0.4 && once.mock.calls.length === 0 && once() };
}

test('a version 1 file gives a trip that opens, on its local day, with its route drawn', async () => {
  expect(await importText(VERSION_1)).toEqual({
    name: 'backup.jsonl',
    isImported: true,
    message: 'Added 1 trip, 1 device, 1 battery event, 1 service record, 1 folder and 1 report.',
  });
  const trip = await trips().getTrip('late-ride');
  expect(trip).toMatchObject({ day: '2026-07-01', deviceName: 'Städtchen 6', folderId: 'summer' });
  expect(new Set(trip.runs.map(({ segment }) => segment))).toEqual(new Set([0, 1]));
  expect(trip.series.power.values).toContain(120);
  expect(storage).toMatchObject({ files: new Map(), openHandles: 0 });
});

test('nothing that is already here is overwritten unasked, and the active device stays active', async () => {
  const ownId = await devices().addDevice(CHAIR);
  await importText(VERSION_1);
  await trips().editTrip('late-ride', { title: 'Renamed', deviceId: null });
  await devices().editDevice('chair', { name: 'Spare' });
  expect((await importText(VERSION_1)).message).toBe(
    'Kept your version of 2 records that the file has differently: Trip “Renamed” and Device “Spare”.',
  );
  expect(await trips().getTrip('late-ride')).toMatchObject({ title: 'Renamed', deviceId: null });
  expect(await devices().listDevices()).toMatchObject([
    { name: 'Spare', isActive: false },
    { id: ownId, isActive: true },
  ]);
});

test('a GPX file adds its route once, and nothing where the trip that it came from is', async () => {
  await importText(VERSION_1);
  const gpx = await exportFile('gpx', ['late-ride']);
  expect((await importText(gpx.text)).message).toMatch(/^Nothing new/);
  freshInstall();
  expect((await importText(gpx.text)).message).toBe('Added 1 trip.');
  expect((await importText(gpx.text)).message).toMatch(/^Nothing new/);
  const backup = await exportFile('export', null);
  freshInstall();
  expect((await importText(backup.text)).message).toBe('Added 1 trip.');
  expect(await rowCounts()).toMatchObject({ trackPoints: 5, observations: 1 });
});

test.each([
  ['damage near the end', () => long.replace(/"count":\d+/, '"count":1'), 'Lines were lost'],
  [
    'a device that it does not hold',
    () => long.replace('"id":"device Chair"', '"id":"other"'),
    'refers to a device',
  ],
  [
    'a repeated observation',
    () => VERSION_1.replace(/.*"observation".*\n/, '$&$&').replace('"count":9', '"count":10'),
    'same id',
  ],
])('a file with %s leaves nothing behind', async (_, content, cause) => {
  expect(await importText(content())).toMatchObject({
    isImported: false,
    message: expect.stringContaining(cause),
  });
  expect(await rowCounts()).toEqual({});
});

test('trips stay hidden until the whole file is in, and cancelling removes them', async () => {
  const controller = new AbortController();
  let look;
  const cancel = () => {
    look = Promise.all([query('SELECT id FROM trips'), trips().listTrips({ limit: 10 })]);
    controller.abort();
  };
  const { message } = await importText(long, atHalfWay(cancel, { signal: controller.signal }));
  const [staged, listed] = await look;
  expect(staged.length).toBeGreaterThan(0);
  expect(listed.trips).toEqual([]);
  expect(message).toBe('Not imported. It was cancelled.');
  expect(await rowCounts()).toEqual({});
});

test('a full disk is named, and what was staged is cleared after a restart', async () => {
  const { message } = await importText(
    long,
    atHalfWay(() => (disk.isFull = true)),
  );
  expect(message).toContain('not enough free storage');
  killApp();
  disk.isFull = false;
  expect((await trips().listTrips({ limit: 10 })).trips).toEqual([]);
  await require('../../../src/services/transfer/importFiles').clearUnfinishedImport();
  expect(await rowCounts()).toEqual({});
});

test('an import is refused while a trip is open', async () => {
  await startTrip();
  expect((await importText(VERSION_1)).message).toContain('A trip is being recorded');
  expect(await query('SELECT id FROM trips')).toEqual([{ id: 'live' }]);
});

test('a trip started during an import is stored at once, and the import gives way', async () => {
  const order = [];
  const result = await importText(
    long,
    atHalfWay(() => startTrip().then(() => order.push('recorded'))),
  );
  order.push('import ended');
  expect(order).toEqual(['recorded', 'import ended']);
  expect(result.message).toContain('A trip is being recorded');
  expect(await query('SELECT id, state FROM trips')).toEqual([{ id: 'live', state: 'recording' }]);
});
