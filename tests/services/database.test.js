import { disk } from '../doubles/expoSqlite';
import { freshInstall, killApp } from '../support/phone';

const load = () => require('../../src/services/database/database');
const addFolder = (id) => (db) => db.runAsync('INSERT INTO folders VALUES (?, ?)', [id, 'Summer']);
const folderIds = async () =>
  (await load().read((db) => db.getAllAsync('SELECT id FROM folders'))).map(({ id }) => id);

beforeEach(freshInstall);

test('a failing transaction leaves nothing, and does not undo one that overlaps it', async () => {
  const failing = load().write(async (db) => {
    await addFolder('lost')(db);
    throw new Error('refused');
  });
  const passing = load().write(addFolder('kept'));
  await expect(failing).rejects.toThrow('refused');
  await passing;
  expect(await folderIds()).toEqual(['kept']);
});

test('a transaction that was left open costs one write, not every later one', async () => {
  await load().read((db) => db.execAsync("BEGIN; INSERT INTO folders VALUES ('stray', '')"));
  await expect(load().write(addFolder('a'))).rejects.toThrow('transaction');
  await load().write(addFolder('a'));
  expect(await folderIds()).toEqual(['a']);
});

test('a full disk is reported as such', async () => {
  await folderIds();
  disk.isFull = true;
  await expect(load().write(addFolder('a'))).rejects.toThrow('not enough free storage');
});

test('so is a browser that refuses more room', async () => {
  const refused = () => Promise.reject(new Error('Error code 10: disk I/O error'));
  await expect(load().write(refused)).rejects.toThrow('may be full');
});

test('a database that cannot be opened is reported, kept, and opened on a later try', async () => {
  await load().write(addFolder('a'));
  killApp();
  disk.isCorrupt = true;
  await expect(folderIds()).rejects.toThrow('is damaged');
  disk.isCorrupt = false;
  expect(await folderIds()).toEqual(['a']);
});

test('a database from a newer release is refused', async () => {
  await load().read((db) => db.execAsync('PRAGMA user_version = 999'));
  killApp();
  await expect(folderIds()).rejects.toThrow('newer version');
});

test('the database itself refuses a second open trip', async () => {
  const open = (id, state) =>
    load().write((db) => db.runAsync('INSERT INTO trips (id, state) VALUES (?, ?)', [id, state]));
  await open('a', 'paused');
  await expect(open('b', 'recording')).rejects.toThrow('UNIQUE');
});
