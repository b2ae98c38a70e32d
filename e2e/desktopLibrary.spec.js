import { buildExportFile } from '../tests/support/library.js';
import { button, choose, expect, expectFigure, press } from './support/app.js';
import {
  dragFiles,
  openDesktop,
  openDesktopWith,
  saveFolderName,
  select,
  test,
  tripButtons,
} from './support/desktop.js';
import { download, payloadOf } from './support/library.js';

const TRIPS = [
  { title: 'Canal', startedAt: '2026-06-01T10:00:00+01:00', distanceM: 1000, mps: 0.5 },
  { title: 'allotment', startedAt: '2026-06-02T10:00:00+01:00', distanceM: 2000, mps: 2 },
  { title: 'Bakery', startedAt: '2026-06-03T10:00:00+01:00', distanceM: 500, mps: 1 },
];

const GPX = `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk><name>Planned</name><trkseg>
  <trkpt lat="53.35" lon="-6.26"/><trkpt lat="53.351" lon="-6.26"/></trkseg></trk></gpx>`;

test('dropped files are each imported or refused by name, and a second drop adds nothing', async ({
  page,
  launcher,
}) => {
  const backup = { name: 'backup.jsonl', content: await buildExportFile({ trips: TRIPS }) };
  const files = [backup, { name: 'empty.gpx', content: '' }, { name: 'route.gpx', content: GPX }];
  const notice = (name) => page.getByRole('alert').filter({ hasText: name });
  await openDesktop(page, launcher.url);

  await dragFiles(page, files, ['dragenter']);
  await expect(page.getByText('Drop to import')).toBeVisible();
  await dragFiles(page, files, ['drop']);
  await expect(notice('backup.jsonl')).toContainText('Added 3 trips');
  await expect(notice('empty.gpx')).toContainText(/Not imported.*empty/);
  await expect(notice('route.gpx')).toContainText('Added 1 trip');
  await expect(page.getByText('Drop to import')).toBeHidden();
  await press(page, 'Done');

  await dragFiles(page, files, ['dragenter', 'drop']);
  await press(page, 'Done');
  await expect(tripButtons(page)).toHaveText(['Bakery', 'allotment', 'Canal', 'Planned']);
});

test('each column sorts both ways', async ({ page, launcher }) => {
  await openDesktopWith(page, launcher.url, { trips: TRIPS });
  const orders = {
    title: ['allotment', 'Bakery', 'Canal'],
    distance: ['allotment', 'Canal', 'Bakery'],
    duration: ['Canal', 'allotment', 'Bakery'],
    date: ['Bakery', 'allotment', 'Canal'],
  };
  for (const [column, titles] of Object.entries(orders)) {
    await press(page, `Sort by ${column}`);
    await expect(tripButtons(page)).toHaveText(titles);
    await press(page, `Sort by ${column}`);
    await expect(tripButtons(page)).toHaveText([...titles].reverse());
  }
});

test('a selection reaches over pages, and deleting the last page leads to the one before', async ({
  page,
  launcher,
}) => {
  await openDesktopWith(page, launcher.url, { trips: Array(26).fill({ distanceM: 50 }) });
  await expect(tripButtons(page)).toHaveCount(25);
  await select(page, 'all');
  await expect(page.getByText('26 of 26 trips selected')).toBeVisible();
  const { content } = await download(page, 'Export GPX');
  expect(content.match(/<trk>/g)).toHaveLength(26);
  await select(page, 'all');

  await press(page, 'Next page');
  await expect(tripButtons(page)).toHaveText(['Trip 1']);
  await select(page, 'Trip 1');
  await press(page, 'Delete');
  await press(page, 'Delete');
  await expect(page.getByText('25 trips, none selected')).toBeVisible();
  await expect(tripButtons(page)).toHaveCount(25);
});

test('folders are made, renamed and deleted, and their trips are kept', async ({ page, launcher }) => {
  await openDesktopWith(page, launcher.url, { trips: TRIPS });
  await select(page, 'Canal');
  await select(page, 'Bakery');
  await press(page, 'Move to folder');
  await press(page, 'A new folder');
  await saveFolderName(page, 'Town');
  await press(page, 'Not in a folder, 1 trip');
  await expect(tripButtons(page)).toHaveText(['allotment']);

  await press(page, 'New folder');
  await saveFolderName(page, ' town');
  await expect(page.getByRole('alert')).toContainText('There is already a folder with this name.');
  await saveFolderName(page, 'Coast');

  await press(page, 'Town, 2 trips');
  await press(page, 'Rename folder');
  await saveFolderName(page, 'City');
  await expect(page.getByRole('heading', { name: 'City' })).toBeVisible();
  await expect(tripButtons(page)).toHaveText(['Bakery', 'Canal']);

  await press(page, 'Delete folder');
  await press(page, 'Delete folder');
  await expect(button(page, 'Not in a folder, 3 trips')).toBeVisible();
  await expect(tripButtons(page)).toHaveCount(3);
});

test('the keyboard alone imports, selects, opens, files and comes back', async ({ page, launcher }) => {
  const { keyboard } = page;
  // Asked for early, because Playwright takes a moment to start catching pickers and a key press does not wait.
  const chooser = page.waitForEvent('filechooser');
  await openDesktop(page, launcher.url);
  await keyboard.press('ControlOrMeta+o');
  const buffer = Buffer.from(await buildExportFile({ trips: TRIPS }));
  await (await chooser).setFiles({ name: 'trips.jsonl', mimeType: 'text/plain', buffer });
  await button(page, 'Done').press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Sort by title').focus();
  for (const key of ['ArrowDown', 'ArrowDown', 'Space']) await keyboard.press(key);
  await expect(page.getByRole('checkbox', { name: 'Select allotment' })).toBeChecked();
  await keyboard.press('Enter');
  await expectFigure(page, 'Distance', '2.00 km');
  await keyboard.press('Escape');
  await expect(button(page, 'allotment')).toBeFocused();

  await button(page, 'New folder').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Folder name' })).toBeFocused();
  await keyboard.type('Garden');
  await keyboard.press('Enter');
  await expect(button(page, 'Garden, 0 trips')).toBeVisible();
});

test('a trip is renamed, and units apply everywhere after a restart', async ({ page, launcher }) => {
  await openDesktopWith(page, launcher.url, { trips: TRIPS });
  await press(page, 'Canal');
  await press(page, 'Edit title and notes');
  await page.getByRole('textbox', { name: 'Title' }).fill('Towpath');
  await press(page, 'Cancel');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await press(page, 'Settings');
  await choose(page, 'Imperial');
  await press(page, 'Done');
  await expectFigure(page, 'Distance', '0.62 mi');

  await page.reload();
  await expect(page.getByRole('row').filter({ hasText: 'Towpath' })).toContainText('0.62 mi');
});

test('titles sort as people read them, folders show, and typed notes outlast an import and Back', async ({
  page,
  launcher,
}) => {
  const titles = ['École', 'Ride 2', 'Ride 10', 'Zoo'];
  const trips = titles.toReversed().map((title) => ({ title, folderId: title === 'Zoo' ? 'outings' : null }));
  await openDesktopWith(page, launcher.url, { folders: [{ id: 'outings', name: 'Outings' }], trips });
  await press(page, 'Sort by title');
  await expect(tripButtons(page)).toHaveText(titles);
  await expect(page.getByRole('row', { name: /Zoo/ })).toContainText('Outings');

  const notes = page.getByRole('textbox', { name: 'Notes' });
  // Asked for early, as above.
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Zoo');
  await press(page, 'Edit title and notes');
  await notes.fill('Half a thought');
  await page.keyboard.press('Control+o');
  await (await chooser).setFiles(payloadOf({ name: 'route.gpx', content: GPX }));
  await press(page, 'Done');
  await page.goBack();
  await press(page, 'Keep editing');
  await expect(notes).toHaveValue('Half a thought');
  await press(page, 'Save');
  await expect(notes).toBeHidden();

  await page.goBack();
  await expect(tripButtons(page)).toHaveCount(5);
  await press(page, 'Zoo');
  await press(page, 'Back');
  await expect.poll(() => page.evaluate(() => history.state)).toBeNull();
});
