import { keepOutOfCloudBackup } from '../../src/services/backup';

test('on iOS the Documents folder is kept out of iCloud, by a path that is valid in a URL', async () => {
  await keepOutOfCloudBackup();
  expect(globalThis.pathsKeptOutOfBackup).toEqual(['/app%20data/Documents']);
});
