import { readFileSync } from 'node:fs';
import { storage } from '../../doubles/packages/expo-file-system';
import { buildExportFile } from '../../support/library';
import { freshInstall, killApp } from '../../support/phone';
import { CHAIR, rowCounts } from '../../support/storedTrips';
import { exportFile, importText, query } from '../../support/transfer';

const VERSION_1 = readFileSync('tests/fixtures/export-version-1.jsonl', 'utf8');
const DAY_MS = 24 * 3_600_000;

const trips = () => require('../../../src/services/trips');
const devices = () => require('../../../src/services/devices');
const folders = () => require('../../../src/services/folders');
const corrections = () => require('../../../src/services/corrections');
const lastBackup = () => require('../../../src/services/transfer/lastBackup');
const getPrefs = () => require('../../../src/services/prefs').getPrefs();

const ride = () => trips().getTrip('late-ride');
const backUp = async () => (await exportFile('export', null)).text;

/** Imports with these answers to its questions, and gives the `questions` beside the result. */
async function importAnswering(text, ...answers) {
  const questions = [];
  const result = await importText(text, { ask: (question) => answers[questions.push(question) - 1] });
  expect(questions).toHaveLength(answers.length);
  expect(await query("SELECT id FROM trips WHERE state = 'importing'")).toEqual([]);
  return { ...result, questions };
}

/** A backup made after `change`, on a phone that then has the first version again. */
async function backupAfter(change) {
  await importText(VERSION_1);
  await change();
  const text = await backUp();
  freshInstall();
  await importText(VERSION_1);
  return text;
}

async function leaveOutTheEnd(options) {
  const recording = await corrections().readRecording('late-ride');
  const leftOut = [{ from: recording.ruler.from + 5000, to: recording.ruler.from + 50_000 }];
  await corrections().correctTrip(recording, { leftOut, deviceId: 'chair' }, options);
}

beforeEach(freshInstall);

describe('records that differ', () => {
  test('are named with both values, and stay or go as the rider answers', async () => {
    const changed = await backupAfter(async () => {
      await trips().editTrip('late-ride', { title: 'Night shop' });
      await query('UPDATE serviceRecords SET cost = 90');
      await query("UPDATE observations SET text = 'Mended'");
    });
    const { questions } = await importAnswering(changed, false);
    expect(questions[0].differences).toEqual([
      {
        name: 'Trip “Shop & <park>”',
        changes: ['Title: “Shop & <park>” here, “Night shop” in the file', 'Observations: not the same'],
      },
      { name: 'Service record of 2 Jun 2026', changes: ['Cost: 84.50 here, 90.00 in the file'] },
    ]);
    expect(await ride()).toMatchObject({ title: 'Shop & <park>' });

    expect((await importAnswering(changed, true)).message).toMatch(/^Took the file’s version of 2 records/);
    expect(await ride()).toMatchObject({
      title: 'Night shop',
      observations: [{ id: 'step', text: 'Mended' }],
    });
    expect(await query('SELECT cost FROM serviceRecords')).toEqual([{ cost: 90 }]);
    expect((await importAnswering(changed)).message).toMatch(/^Nothing new/);
  });

  test('a correction comes with its figures and its drawing, and can still be put back', async () => {
    let corrected;
    const changed = await backupAfter(async () => {
      await leaveOutTheEnd();
      corrected = await ride();
    });
    expect(corrected.distanceM).toBeLessThan(20);
    await importAnswering(changed, true);
    expect(await ride()).toEqual({ ...corrected, serial: expect.any(Number) });
    expect(await rowCounts()).toMatchObject({ trips: 1, trackPoints: 5, observations: 1 });
    await importAnswering(VERSION_1, true);
    expect(await ride()).toMatchObject({ distanceM: 33.36, correction: null });
  });

  test('what a version 1 file could not hold is neither a difference nor overwritten', async () => {
    await importText(VERSION_1);
    await query("UPDATE devices SET serial = 'Q-17', name = 'Spare'");
    await query('UPDATE trips SET consumedAh = 0.2, heardShare = 1');
    const { questions } = await importAnswering(VERSION_1, true);
    expect(questions[0].differences).toHaveLength(1);
    expect(await devices().listDevices()).toMatchObject([{ name: 'Städtchen 6', serial: 'Q-17' }]);
  });

  test('a file that has a trip in no folder leaves it where it was filed', async () => {
    const unfiled = await backupAfter(() => folders().deleteFolder('summer'));
    expect((await importAnswering(unfiled)).message).toMatch(/^Nothing new/);
  });

  test('cancelling at the question changes nothing', async () => {
    const changed = await backupAfter(leaveOutTheEnd);
    const [before, controller] = [await rowCounts(), new AbortController()];
    const { message } = await importText(changed, {
      signal: controller.signal,
      ask: () => controller.abort(),
    });
    expect(message).toBe('Not imported. It was cancelled.');
    expect(await rowCounts()).toEqual(before);
  });
});

describe('a device of the same name', () => {
  const addNamesake = () => devices().addDevice({ ...CHAIR, name: 'städtchen 6' });

  test('can be joined, and is not asked about again', async () => {
    const id = await addNamesake();
    const { questions } = await importAnswering(VERSION_1, true, true);
    expect(questions.map(({ kind }) => kind)).toEqual(['join', 'replace']);
    expect(await devices().listDevices()).toMatchObject([{ id, isActive: true, capacityAh: 50 }]);
    for (const table of ['trips', 'serviceRecords', 'batteryEvents', 'reports']) {
      expect(await query(`SELECT deviceId FROM ${table}`)).toEqual([{ deviceId: id }]);
    }
    expect((await importAnswering(VERSION_1)).message).toMatch(/^Nothing new/);
  });

  test('or kept apart under a name of its own', async () => {
    await addNamesake();
    await importAnswering(VERSION_1, false);
    expect(await ride()).toMatchObject({ deviceName: 'Städtchen 6 (2)' });
    expect((await importAnswering(VERSION_1)).message).toMatch(/^Nothing new/);
  });
});

test('trips go back to a restored device and folder', async () => {
  await importText(VERSION_1);
  await devices().deleteDevice('chair', { keepTrips: true });
  await folders().deleteFolder('summer');
  expect((await importAnswering(VERSION_1)).message).toContain('Put 1 trip back with its device or folder.');
  expect(await ride()).toMatchObject({ deviceId: 'chair', folderId: 'summer' });
});

test('a folder whose name is here is that folder', async () => {
  const id = await folders().addFolder({ name: 'SUMMER' });
  await importAnswering(VERSION_1);
  expect((await folders().getFolderIndex()).folders).toEqual([{ id, name: 'SUMMER', tripCount: 1 }]);
  expect((await importAnswering(VERSION_1)).message).toMatch(/^Nothing new/);
});

test('due dates that the first release had settled stay so', async () => {
  const [, service] = VERSION_1.match(/(.*"serviceRecord".*\n)/);
  const later = service
    .replace('"brakes","day":"2026-06-02"', '"again","day":"2026-12-01"')
    .replace('2026-12-02', '2027-06-01');
  await importText(VERSION_1.replace(service, service + later).replace('"count":9', '"count":10'));
  expect(await query('SELECT id, isDueSettled FROM serviceRecords ORDER BY day')).toEqual([
    { id: 'brakes', isDueSettled: 1 },
    { id: 'again', isDueSettled: 0 },
  ]);
});

describe('a trip’s GPX', () => {
  async function phoneWithItsGpx() {
    await importText(VERSION_1);
    const { text } = await exportFile('gpx', ['late-ride']);
    freshInstall();
    await importText(text);
    return (await query('SELECT id FROM trips'))[0].id;
  }

  test('gives way to the backup, which keeps the note that the rider gave the copy', async () => {
    const copyId = await phoneWithItsGpx();
    await trips().editTrip(copyId, { notes: 'Typed here' });
    expect((await importAnswering(VERSION_1, false)).message).toContain('Replaced 1 GPX route');
    expect(await rowCounts()).toMatchObject({ trips: 1, trackPoints: 5, powerSamples: 2, observations: 1 });
    expect(await ride()).toMatchObject({ notes: 'Typed here', deviceId: 'chair', consumedAh: 0.1 });
  });

  test('adds nothing from inside another backup, where the recording is here', async () => {
    await phoneWithItsGpx();
    const backup = await backUp();
    freshInstall();
    await importText(VERSION_1);
    expect((await importAnswering(backup)).message).toMatch(/^Nothing new/);
    expect(await rowCounts()).toMatchObject({ trips: 1 });
  });

  test('stays beside another ride at the same time', async () => {
    await phoneWithItsGpx();
    await importAnswering(VERSION_1.replaceAll(',51.47', ',51.48'));
    expect(await rowCounts()).toMatchObject({ trips: 2 });
  });

  test('holds nothing that a correction left out', async () => {
    await importText(VERSION_1);
    await leaveOutTheEnd();
    const { text } = await exportFile('gpx', ['late-ride']);
    expect(text).toContain('51.4791');
    expect(text).not.toMatch(/51\.478[12]|kerb/);
  });

  test('is refused for a trip with no route, and leaves one out of several with a remark', async () => {
    await importText(await buildExportFile({ trips: [{ id: 'ridden' }, { id: 'parked' }] }));
    await query("DELETE FROM trackPoints WHERE tripSerial = (SELECT serial FROM trips WHERE id = 'parked')");
    const { exportTrips } = require('../../../src/services/transfer/exportTrips');
    await expect(exportTrips('gpx', ['parked'])).rejects.toThrow('This trip has no route');
    expect(await exportTrips('gpx', null)).toEqual({
      remark: 'The GPX file leaves out 1 trip with no route.',
    });
  });
});

test('a reminder is due a month after the first trip that no backup holds', async () => {
  const sinceBackup = async () => lastBackup().getTripsSinceBackup(await getPrefs());
  await importText(VERSION_1);
  expect((await getPrefs()).lastBackupAt).toBe(Date.UTC(2026, 6, 2, 8));
  expect(await sinceBackup()).toEqual({ tripCount: 0, remindAt: null });

  const startedAt = '2026-07-10T10:00:00Z';
  await importText(await buildExportFile({ trips: [{ startedAt }, { startedAt, isDemo: true }] }));
  expect(await sinceBackup()).toEqual({ tripCount: 1, remindAt: Date.parse(startedAt) + 30 * DAY_MS });
  await lastBackup().putOffBackupReminder();
  expect((await sinceBackup()).remindAt).toBeGreaterThan(Date.now() + 29 * DAY_MS);

  await lastBackup().noteBackup(Date.UTC(2026, 7, 20));
  expect(await sinceBackup()).toEqual({ tripCount: 0, remindAt: null });
});

test('the files of a killed import or export are gone after the next start, and no others', async () => {
  const { File, Paths } = require('expo-file-system');
  const leftovers = [
    'outbox/half.jsonl',
    'DocumentPicker/a.gpx',
    'Print/a.pdf',
    require('node:crypto').randomUUID(),
  ];
  for (const path of [...leftovers, 'ExponentAsset-1.wav'])
    new File(Paths.cache, path).create({ intermediates: true });
  killApp();
  await require('../../../src/services/transfer/importFiles').clearUnfinishedImport();
  expect([...storage.files.keys()]).toEqual(['file:///cache/ExponentAsset-1.wav']);
});
