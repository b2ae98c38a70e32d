import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { storage } from '../../doubles/packages/expo-file-system';
import { shared } from '../../doubles/packages/expo-sharing';
import { buildExportFile } from '../../support/library';
import { freshInstall } from '../../support/phone';
import { exportFile, importText, query } from '../../support/transfer';

const VERSION_1 = readFileSync('tests/fixtures/export-version-1.jsonl', 'utf8');
const VERSION_2 = readFileSync('tests/fixtures/export-version-2.jsonl', 'utf8');
const linesOf = ({ text }) =>
  text
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
const importLongTrips = async () =>
  importText(await buildExportFile({ trips: Array(3).fill({ distanceM: 4000, everySec: 1 }) }));

beforeEach(async () => {
  freshInstall();
  shared.length = 0;
  await importText(VERSION_1);
});

test('a backup is written in format version 2, with nothing of the monitor link or an open trip', async () => {
  freshInstall();
  await importText(VERSION_2);
  await query(
    "INSERT INTO monitorLinks (id, deviceId, bleAddress, name) VALUES ('link', 'chair', 'AA:BB', 'Shunt')",
  );
  await query("INSERT INTO trips (id, state) VALUES ('live', 'recording')");
  const file = await exportFile('export', null);
  expect(linesOf(file).slice(1)).toEqual(linesOf({ text: VERSION_2 }).slice(1));
  expect(file.name).toMatch(/^trips-backup-.*\.jsonl$/);
});

test('a chosen trip brings its device and folder, but no other records', async () => {
  await importText(VERSION_2);
  const kinds = linesOf(await exportFile('export', ['late-ride']))
    .slice(1)
    .map(({ line }) => line);
  expect(kinds).toEqual(['device', 'folder', 'trip', 'observation', 'points', 'samples', 'end']);
});

test('a trip longer than one batch keeps every point, in order', async () => {
  await importLongTrips();
  const batches = linesOf(await exportFile('export', null)).filter(({ line }) => line === 'points');
  expect(batches.slice(0, 3).map(({ rows }) => [rows[0][0], rows.length])).toEqual([
    [0, 1000],
    [1_000_000, 1000],
    [2_000_000, 501],
  ]);
});

test('the trips CSV has a row for each trip, in the rider’s units and on the trip’s own clock', async () => {
  await require('../../../src/services/prefs').changePrefs({ units: 'imperial' });
  const file = await exportFile('csv', ['late-ride']);
  expect(file).toMatchObject({ name: '2026-07-01-Shop-park.csv', mimeType: 'text/csv' });
  expect(Papa.parse(file.text, { header: true, skipEmptyLines: true }).data).toMatchObject([
    {
      Date: '2026-07-01',
      Started: '2026-07-01T00:30:00+01:00',
      Title: 'Shop & <park>',
      'Distance (mi)': '0.0207',
      'Charge used (Ah)': '0.1',
      Device: 'Städtchen 6',
      Folder: 'Summer',
    },
  ]);
});

test('a full disk leaves no partial file, and the share sheet stays shut', async () => {
  await importLongTrips();
  storage.freeBytes = 400_000;
  await expect(exportFile('export', null)).rejects.toThrow(
    'Nothing was exported. There is not enough free storage.',
  );
  expect([storage.files.size, shared.length]).toEqual([0, 0]);
});

test('a trip deleted part-way fails the export rather than shortening it', async () => {
  const onProgress = () => require('../../../src/services/trips').deleteTrip('late-ride');
  await expect(exportFile('export', null, { onProgress })).rejects.toThrow('A trip was deleted');
  expect([storage.files.size, shared.length]).toEqual([0, 0]);
});

test('progress rises to the end, and only the latest export stays in the cache', async () => {
  await exportFile('gpx', null);
  await importLongTrips();
  const fractions = [];
  await exportFile('export', null, { onProgress: ({ fraction }) => fractions.push(fraction) });
  expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 1]);
  expect(storage.files.size).toBe(1);
});

test('with nothing saved there is nothing to share', async () => {
  freshInstall();
  await expect(exportFile('export', null)).rejects.toThrow('no saved trips');
});

test.each([
  ['trip', () => require('../../../src/services/trips').deleteTrip('late-ride')],
  ['device', () => require('../../../src/services/devices').deleteDevice('chair', { keepTrips: true })],
  ['report', () => require('../../../src/services/reports').deleteReport('any')],
])('deleting a %s also removes the copy that was kept for the share sheet', async (_, remove) => {
  const copies = () => [...storage.files.keys()].filter((uri) => uri.includes('/outbox/'));
  await exportFile('export', null);
  expect(copies()).toHaveLength(1);
  await remove();
  expect(copies()).toEqual([]);
});
