import Papa from 'papaparse';
import { button, choose, expect, expectFigure, openApp, openTab, press, tap, test } from './support/app.js';
import { download, openTransfer, seedLibrary } from './support/library.js';
import { printPdf } from './support/pdf.js';

const LIBRARY = {
  devices: [{ name: 'Town chair' }],
  trips: [{ title: 'Market', device: 'Town chair', distanceM: 1000, gradePct: 2, consumedAh: 1 }],
};

const METRIC_UNIT = /\bkm\b|\d m\b|^m$/m;

async function expectMilesOnly(page) {
  const screen = page.getByRole('main');
  await expect(screen).toContainText('0.62 mi');
  expect(await screen.innerText()).not.toMatch(METRIC_UNIT);
}

test('acceptance 4: a 1,000 m trip is 0.62 mi on every screen and in both exports', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, LIBRARY);
  await openTab(page, 'Trips');
  await expect(button(page, /^Market, 1\.00 km/)).toBeVisible();
  await openTab(page, 'Settings');
  await choose(page, /^Imperial/);

  await openTransfer(page);
  await press(page, /Choose trips/);
  await expectMilesOnly(page);
  await press(page, 'Back');
  await press(page, 'Back');

  await openTab(page, 'Record');
  await expectFigure(page, 'This week', /^This week: 0\.00 mi/);
  expect(await page.getByRole('main').innerText()).not.toMatch(METRIC_UNIT);

  await openTab(page, 'Devices');
  await press(page, /Town chair/);
  await expectMilesOnly(page);
  await press(page, 'Back');

  await openTab(page, 'Trips');
  await expectMilesOnly(page);
  await press(page, 'Activity map');
  await expectMilesOnly(page);
  await press(page, 'Back');

  await press(page, /^Market, /);
  await expectFigure(page, 'Max speed', '3.6 mph');
  await expectFigure(page, 'Ascent', '66 ft');
  await expectFigure(page, 'Use per mi', '1.61 Ah/mi');
  await expectMilesOnly(page);

  await press(page, 'Add to report');
  await tap(page.getByRole('switch', { name: /Ride-by-ride tables/ }));
  await press(page, 'Preview');
  await expectMilesOnly(page);
  const { text } = await printPdf(page);
  expect(text).toContain('Market 0.62 mi');
  expect(text).not.toMatch(METRIC_UNIT);
  const { content } = await download(page, 'Export CSV');
  const rows = Papa.parse(content).data;
  const headings = rows.find((row) => row.includes('Title'));
  expect(rows.find((row) => row.includes('Market'))[headings.indexOf('Distance (mi)')]).toBe('0.6214');
  expect(content).not.toMatch(METRIC_UNIT);
});
