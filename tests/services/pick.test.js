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

test('a file that its provider streams is read whole, and one that gives nothing is not called damaged', async () => {
  willPick(
    { name: 'cloud.gpx', content: 'streamed', isStreamed: true },
    { name: 'offline.gpx', isStreamed: true },
    { name: 'blank.gpx', content: '', isStreamed: true },
  );
  const { openPicked } = require('../../src/services/files/picked');
  const [cloud, ...empties] = await pickFiles();
  expect(Buffer.from(await openPicked(cloud).readBytes(0, cloud.size)).toString()).toBe('streamed');
  expect(empties).toHaveLength(2);
  for (const file of empties) expect(() => openPicked(file)).toThrow('save it to this phone first');
});
