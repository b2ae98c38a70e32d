import { readFileSync } from 'node:fs';
import { databaseBytes, disk } from '../doubles/expoSqlite';
import { freshInstall, killApp } from '../support/phone';

const load = () => require('../../src/services/database/database');

const addTrips = (count) =>
  load().write(async (db) => {
    for (let i = 0; i < count; i++) {
      const notes = `Private note ${i}. `.repeat(1 + ((i * 7) % 40));
      await db.runAsync("INSERT INTO trips (id, state, notes) VALUES (?, 'saved', ?)", [`trip ${i}`, notes]);
    }
  });

function fileNow() {
  const bytes = databaseBytes();
  killApp();
  return bytes;
}

describe.each([
  ['a new file', null],
  ['the first release’s file', readFileSync(`${__dirname}/../fixtures/database-version-1.db`)],
])('in %s', (_, startsWith) => {
  const deleteTrips = (ids) => require('../../src/services/trips').deleteTrips(ids);
  const ids = Array.from({ length: 500 }, (__, i) => `trip ${i}`);

  beforeEach(async () => {
    freshInstall();
    disk.startsWith = startsWith;
    await addTrips(0);
  });

  test('deleting trips gives their room back', async () => {
    const before = fileNow().length;
    await addTrips(ids.length);
    expect(fileNow().length).toBeGreaterThan(before + 150_000);
    await deleteTrips(ids);
    const after = fileNow();
    expect(after.length).toBeLessThanOrEqual(before + 4096);
    expect(after.includes('Private note')).toBe(false);
  });

  test('a deleted note cannot be read in it', async () => {
    await addTrips(ids.length);
    const gone = [3, 77, 250, 251, 499];
    for (const i of gone) await deleteTrips([ids[i]]);
    const file = fileNow();
    expect(gone.filter((i) => file.includes(`Private note ${i}. `))).toEqual([]);
    expect(file.includes('Private note 4. ')).toBe(true);
  });
});
