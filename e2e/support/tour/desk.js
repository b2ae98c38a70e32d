import { buildExportFile } from '../../../tests/support/library.js';
import { prepareApp, press } from '../app.js';
import { dragFiles, openDesktop, saveFolderName, select } from '../desktop.js';
import { importFiles } from '../library.js';
import { whileFilesAreSlow } from './mishaps.js';
import { LIBRARY, LONG_NAMES, UNREADABLE_FILE } from './records.js';

const A_SECOND_PAGE = Array.from({ length: 24 }, () => ({
  startedAt: '2026-05-01T10:00:00Z',
  distanceM: 50,
}));

async function folders({ page, stopAt }) {
  await press(page, 'New folder');
  await press(page, 'Save');
  await stopAt('New folder, with an error', 'Give this folder a name');
  await saveFolderName(page, LONG_NAMES.folder);
  await press(page, `${LONG_NAMES.folder}, 0 trips`);
  await stopAt('An empty folder', 'This folder is empty');
  await press(page, 'Delete folder');
  await stopAt('Delete folder question', 'Its trips are kept');
  await press(page, 'Cancel');
  await press(page, 'Rename folder');
  await page.getByRole('textbox').fill('Changed');
  await press(page, 'Cancel');
  await stopAt('Close question', 'without saving?');
  await press(page, 'Discard changes');
}

export async function theLibrary({ page, stopAt, look }) {
  await prepareApp(page, look);
  await openDesktop(page, look.url);
  await stopAt('Library, empty', 'No trips yet');
  await dragFiles(page, [UNREADABLE_FILE], ['dragenter']);
  await stopAt('Drop target', 'Drop to import');
  await dragFiles(page, [UNREADABLE_FILE], ['dragleave']);
  await folders({ page, stopAt });

  const content = await buildExportFile({ ...LIBRARY, trips: [...LIBRARY.trips, ...A_SECOND_PAGE] });
  await whileFilesAreSlow(page, async () => {
    await importFiles(page, { name: 'library.jsonl', content }, UNREADABLE_FILE);
    await stopAt('Library import in progress', 'Keep the app open');
  });
  await stopAt('Import results', 'Import finished');
  await press(page, 'Done');
  await select(page, 'Hill');
  await stopAt('Library', 'Page 1 of 2');
  await press(page, 'Move to folder');
  await stopAt('Move to folder', 'A new folder');
  await press(page, 'Cancel');
  await press(page, 'Delete');
  await stopAt('Delete trips question', 'Delete 1 trip?');
  await press(page, 'Cancel');

  await press(page, LONG_NAMES.trip);
  await stopAt('Library trip', 'No dropped kerb');
  await press(page, 'Edit title and notes');
  await stopAt('Edit library trip', 'Edit trip');
  await press(page, 'Cancel');
  await press(page, 'Settings');
  await stopAt('Library settings', 'Your library');
  await press(page, 'Disclaimer');
  await stopAt('Library disclaimer', 'not a medical device');
}
