import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, expectFigure, openApp, openTab, press, stopAndSave, tap, test } from './support/app.js';
import { installDatabase } from './support/database.js';
import { ride } from './support/ride.js';

async function shared(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return readFileSync(await download.path());
}

test('the first release’s records open, with its open trip', async ({ page }) => {
  await openApp(page);
  await installDatabase(page, 'tests/fixtures/database-version-1.db');
  await page.reload();
  await expect(page.getByRole('dialog', { name: 'Your trip is still open' })).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByRole('dialog', { name: 'Save this trip' })).toBeVisible();
  await press(page, 'Save');
  await expectFigure(page, 'Distance', '0.48 km');
  await expectFigure(page, 'Duration', '6:01');
  await press(page, 'Back');
  await openTab(page, 'Trips');
  await expect(page.getByText('To the library')).toBeVisible();
});

test('a database that cannot open is said plainly, and can be shared with the log', async ({ page }) => {
  const buffer = Buffer.from('Not a database. '.repeat(1000));
  await openApp(page);
  await installDatabase(page, { name: 'trips.db', mimeType: 'application/octet-stream', buffer });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('The file that holds your records is damaged.');
  expect((await shared(page, 'Share records file')).equals(buffer)).toBe(true);
  expect(String(await shared(page, 'Share error log'))).toContain('file is not a database');
});

test('a trip’s kept readings go through the replay command', async ({ page }) => {
  async function openProblems() {
    await openTab(page, 'Settings');
    await tap(page.getByRole('button', { name: 'Report a problem' }));
  }
  await openApp(page);
  await openProblems();
  await tap(page.getByRole('switch', { name: 'Keep the next trip’s readings' }));
  await press(page, 'Back');
  await openTab(page, 'Record');
  await press(page, 'Start');
  await ride(page, { metres: 100 });
  await stopAndSave(page);
  await press(page, 'Back');
  await openProblems();
  await expect(page.getByRole('switch')).not.toBeChecked();
  const input = await shared(page, 'Share readings');
  const { stdout } = spawnSync(process.execPath, ['scripts/replay.js'], { input });
  expect(JSON.parse(stdout).distanceM).toBeCloseTo(100, -1);
});
