import { readFileSync } from 'node:fs';
import { buildExportFile } from '../tests/support/library.js';
import { button, expect, openApp, openTab, prepareApp, press, test } from './support/app.js';
import { chooseFiles, download, importFiles, openTransfer, payloadOf } from './support/library.js';

const BACKUP = {
  name: 'backup.jsonl',
  content: readFileSync('tests/fixtures/export-version-1.jsonl', 'utf8'),
};

async function startOnboarding(page) {
  await prepareApp(page, { prefs: { disclaimerAcceptedAt: null } });
  await page.goto('/');
  await press(page, 'I understand');
}

test('a new phone restores its backup at onboarding', async ({ page }) => {
  await startOnboarding(page);
  await chooseFiles(page, [payloadOf(BACKUP)], 'Restore a backup');
  await expect(page.getByRole('alert')).toContainText('Added 1 trip, 1 device');
  await press(page, 'Done');
  await openTab(page, 'Settings');
  await expect(button(page, /^Export and import/)).toContainText('Last backup: 2 Jul 2026');
});

test('a chair named at onboarding is joined, and a changed backup offers its versions', async ({ page }) => {
  await startOnboarding(page);
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Städtchen 6');
  await press(page, 'Add device');
  await openTransfer(page);
  await importFiles(page, BACKUP);
  await press(page, 'Join them');
  await expect(page.getByRole('dialog')).toContainText('Capacity: none here, 50 Ah in the file');
  await press(page, 'Use the file’s');
  await expect(page.getByRole('alert')).toContainText('Joined “Städtchen 6”');

  const content = BACKUP.content.replace('Shop & <park>', 'Night shop').replace('84.5', '90');
  await importFiles(page, { name: 'later.jsonl', content });
  await expect(page.getByRole('dialog', { name: '2 records differ' })).toContainText(
    'Cost: 84.50 here, 90.00 in the file',
  );
  await press(page, 'Use the file’s');
  await expect(page.getByRole('alert')).toContainText('Took the file’s version of 2 records');
  const { content: now } = await download(page, 'Export everything');
  expect(now.match(/"line":"device"/g)).toHaveLength(1);
  expect(now).toMatch(/"cost":90,.*"title":"Night shop"/s);
});

test('trips that have gone a month without a backup bring a reminder, until one is made', async ({
  page,
}) => {
  await openApp(page, { hasRealGps: true });
  await openTransfer(page);
  const later = await buildExportFile({ trips: [{ startedAt: '2025-03-01T10:00:00Z' }] });
  const earlier = { ...BACKUP, content: BACKUP.content.replaceAll('2026-', '2024-') };
  await importFiles(page, earlier, { name: 'later.jsonl', content: later });
  await expect(page.getByRole('alert')).toHaveCount(2);
  await press(page, 'Back');
  await openTab(page, 'Trips');
  await expect(page.getByText('1 trip not backed up', { exact: true })).toBeVisible();
  await press(page, 'Back up');
  await download(page, 'Export everything');
  await press(page, 'Back');
  await expect(button(page, 'Activity map')).toBeVisible();
  await expect(button(page, 'Back up')).toBeHidden();
});
