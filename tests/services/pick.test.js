import { willPick } from '../doubles/packages/expo-document-picker';
import { storage } from '../doubles/packages/expo-file-system';
import { freshInstall } from '../support/phone';
import { becomeAndroid } from '../support/phoneSystem';

const OWN_FILES = ['content://documents/a.gpx', 'content://documents/b.gpx'];

const pickFiles = () => require('../../src/services/files/pick').pickFiles({ multiple: true });

beforeEach(() => {
  freshInstall();
  becomeAndroid({ version: 34 });
  willPick({ name: 'a.gpx', content: 'first' }, { name: 'b.gpx', content: 'second' });
});

test("on Android the app makes its own copies, and releasing them leaves the rider's files", async () => {
  const { openPicked, releasePicked } = require('../../src/services/files/picked');
  const files = await pickFiles();
  expect(files.map(openPicked)).toMatchObject([
    { name: 'a.gpx', size: 5 },
    { name: 'b.gpx', size: 6 },
  ]);
  files.forEach(releasePicked);
  expect([...storage.files.keys()]).toEqual(OWN_FILES);
});

test('a copy that runs out of space leaves nothing behind', async () => {
  storage.freeBytes = 8;
  await expect(pickFiles()).rejects.toThrow('No space');
  expect([...storage.files.keys()]).toEqual(OWN_FILES);
});
