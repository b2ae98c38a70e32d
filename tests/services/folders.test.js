import { folderSchema } from '../../src/logic/records/folder';
import { freshInstall, killApp } from '../support/phone';
import { storeTrip } from '../support/storedTrips';

const service = () => require('../../src/services/folders');
const idsIn = async (folderId) => (await service().listTripIdsIn(folderId)).sort();

beforeEach(async () => {
  freshInstall();
  for (const id of ['a', 'b', 'c']) await storeTrip({ id });
  await storeTrip({ id: 'half-imported', state: 'importing' });
});

test('folders and the trips moved into them outlast a restart', async () => {
  const later = await service().addFolder({ name: 'Week 10' });
  const earlier = await service().addFolder({ name: 'Holiday' });
  await service().renameFolder(earlier, { name: 'week 2' });
  await service().moveTrips(['a', 'b'], later);
  killApp();

  expect(await service().getFolderIndex()).toEqual({
    folders: [
      { id: earlier, name: 'week 2', tripCount: 0 },
      { id: later, name: 'Week 10', tripCount: 2 },
    ],
    tripCount: 3,
    unfiledCount: 1,
  });
  expect(await idsIn(later)).toEqual(['a', 'b']);
  expect(await idsIn(null)).toEqual(['c']);
  expect(await idsIn(undefined)).toEqual(['a', 'b', 'c']);
});

test('a trip leaves its folder when it is moved out or the folder is deleted', async () => {
  const id = await service().addFolder({ name: 'Holiday' });
  await service().moveTrips(['a', 'b'], id);
  await service().moveTrips(['a'], null);
  expect(await idsIn(id)).toEqual(['b']);

  await service().deleteFolder(id);
  expect(await service().getFolderIndex()).toEqual({ folders: [], tripCount: 3, unfiledCount: 3 });
});

test.each([
  ['  ', 'Give this folder a name.'],
  [' HOLIDAY ', 'There is already a folder with this name.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
])('the name %p is refused', (name, message) => {
  const { error } = folderSchema([{ name: 'Holiday' }]).safeParse({ name });
  expect(error.issues.map((issue) => issue.message)).toEqual([message]);
});
