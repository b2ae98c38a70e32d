import { buildExportFile } from '../tests/support/library.js';
import { button, expect, openApp, press, tap, test } from './support/app.js';
import { download, importFiles, openTransfer, seedLibrary } from './support/library.js';

const LIBRARY = {
  devices: [{ name: 'Quickie Q500', serviceRecords: [{ provider: 'Hôpital Müller' }], batteryEvents: [{}] }],
  trips: [
    { title: 'Shop & <park>', device: 'Quickie Q500', consumedAh: 2.5, observations: [{ category: 'kerb' }] },
    { title: 'Canal', startedAt: '2026-06-16T09:00:00+01:00' },
  ],
};

const resultOf = (page, name) => page.getByRole('alert').filter({ hasText: name });
const afterFirstLine = (text) => text.slice(text.indexOf('\n'));

test('a backup restores everything on a new phone, and importing it again adds nothing', async ({
  page,
  browser,
}) => {
  await openApp(page);
  await seedLibrary(page, LIBRARY);
  await openTransfer(page);
  const backup = await download(page, 'Export everything');
  expect(backup.name).toMatch(/^trips-backup-\d{4}-\d\d-\d\d\.jsonl$/);

  const newPhone = await browser.newPage();
  await openApp(newPhone);
  await openTransfer(newPhone);
  await importFiles(newPhone, backup, { ...backup, name: 'copy.jsonl' });
  await expect(resultOf(newPhone, backup.name)).toContainText(
    'Added 2 trips, 1 device, 1 battery event and 1 service record.',
  );
  await expect(resultOf(newPhone, 'copy.jsonl')).toContainText('Nothing new');
  await newPhone.reload();
  await openTransfer(newPhone);
  const again = await download(newPhone, 'Export everything');
  expect(afterFirstLine(again.content)).toBe(afterFirstLine(backup.content));
  await newPhone.close();
});

test('each bad file is named with its cause, and the good one still imports', async ({ page }) => {
  const good = await buildExportFile(LIBRARY);
  await openApp(page);
  await openTransfer(page);
  await importFiles(
    page,
    { name: 'empty.jsonl', content: '' },
    { name: 'half.jsonl', content: good.slice(0, good.length / 2) },
    { name: 'shopping.txt', content: 'Milk, eggs' },
    { name: 'future.jsonl', content: good.replace('"version":2', '"version":3') },
    { name: 'windows.jsonl', content: `\uFEFF${good.replaceAll('\n', '\r\n')}` },
  );
  await expect(resultOf(page, 'empty.jsonl')).toContainText('It is empty');
  await expect(resultOf(page, 'half.jsonl')).toContainText('cut off');
  await expect(resultOf(page, 'shopping.txt')).toContainText('not a trip export file');
  await expect(resultOf(page, 'future.jsonl')).toContainText('newer version');
  await expect(resultOf(page, 'windows.jsonl')).toContainText('Added 2 trips');
});

test('a chosen trip leaves the others and the service history behind', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, LIBRARY);
  await openTransfer(page);
  await press(page, 'Choose trips');
  await expect(button(page, 'Export file')).toBeDisabled();
  await tap(page.getByRole('checkbox', { name: /Shop & <park>/ }));

  const { content } = await download(page, 'Export file');
  expect(content).toContain('Shop & <park>');
  expect(content).toContain('Quickie Q500');
  expect(content).not.toMatch(/Canal|Müller/);
  const gpx = await download(page, 'Export GPX');
  expect(gpx.name).toBe('2026-06-15-Shop-park.gpx');
  expect(gpx.content).toContain('<name>Shop &amp; &lt;park&gt;</name>');
});

test('a long import shows its progress, and cancelling it adds nothing', async ({ page }) => {
  const trips = Array.from({ length: 100 }, () => ({ distanceM: 3000, everySec: 1, consumedAh: 2 }));
  const content = await buildExportFile({ trips });
  await openApp(page);
  await openTransfer(page);
  await importFiles(page, { name: 'years.jsonl', content });
  await expect(page.getByRole('progressbar', { name: /years\.jsonl · [1-9]/ })).toBeVisible();
  await press(page, 'Cancel');
  await expect(resultOf(page, 'years.jsonl')).toContainText('Not imported. It was cancelled.');
  await press(page, 'Choose trips');
  await expect(page.getByText('No trips yet')).toBeVisible();
});
