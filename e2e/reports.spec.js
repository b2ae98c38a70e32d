import Papa from 'papaparse';
import { button, choose, expect, expectFigure, openApp, openTab, press, tap, test } from './support/app.js';
import { download, seedLibrary } from './support/library.js';
import { printPdf } from './support/pdf.js';

const CHAIR = 'Quickie Q500';
const HOSTILE_NOTE = '=SUM(A1) <script>alert("x")</script> & crème,\nsecond line';

const LIBRARY = {
  devices: [
    {
      name: CHAIR,
      serviceRecords: [
        { day: '2026-06-02', category: 'brakes', provider: 'Müller & Sons', cost: 84.5, note: HOSTILE_NOTE },
        { day: '2026-06-30', category: 'tyre', provider: 'Wheel Works', nextDueDay: '2026-12-30' },
      ],
      batteryEvents: [{ kind: 'test', restingVoltage: 25.4, note: 'Load test passed' }],
    },
  ],
  trips: [
    {
      title: 'Market run',
      device: CHAIR,
      consumedAh: 2.5,
      observations: [{ category: 'kerb', text: 'High step' }],
    },
    { title: 'Canal path', device: CHAIR, startedAt: '2026-06-20T09:00:00+01:00', distanceM: 2000 },
    { title: 'Library visit', device: CHAIR, startedAt: '2026-06-30T23:50:00+01:00', distanceM: 500 },
  ],
};

async function startJuneReport(page, options) {
  await openApp(page, options);
  await seedLibrary(page, LIBRARY);
  await openTab(page, 'Reports');
  await press(page, 'New report');
  await page.getByLabel('First day').fill('2026-06-01');
  await page.getByLabel('Last day').fill('2026-06-30');
}

async function leaveOut(page, ...sections) {
  for (const name of sections) await tap(page.getByRole('checkbox', { name, exact: true }));
}

test('acceptance 9: a Service-only PDF has the service records and no trips', async ({ page }) => {
  await startJuneReport(page);
  await leaveOut(page, 'Trips', 'Battery', 'Observations');
  await press(page, 'Preview');
  const { text } = await printPdf(page);
  expect(text).toContain(CHAIR);
  expect(text).toContain('2 Jun 2026 Brakes Müller & Sons — 84.50');
  expect(text).toContain('30 Jun 2026 Tyres Wheel Works 30 Dec 2026');
  expect(text).toContain('<script>alert("x")</script> & crème');
  expect(text).not.toMatch(/trip|Market run|Canal path|Library visit|km|batter|High step/i);
});

test('the preview, the PDF and the CSV agree, in the rider’s units', async ({ page }) => {
  await startJuneReport(page, { prefs: { units: 'imperial' } });
  await tap(page.getByRole('switch', { name: /Ride-by-ride tables/ }));
  await press(page, 'Preview');
  await expectFigure(page, 'Distance', '2.17 mi');
  await expectFigure(page, 'Charge used', '2.5 Ah');

  const { text } = await printPdf(page);
  expect(text).toContain('Market run 0.62 mi');
  expect(text).toContain('0.62 mi 2.5 Ah 60 Wh 4.02 Ah/mi 24.0 V 0.4%');
  expect(text).not.toMatch(/km|53\.8/);

  const { name, content } = await download(page, 'Export CSV');
  expect(name).toBe('report-2026-06-01-to-2026-06-30-Quickie-Q500.csv');
  const rows = Papa.parse(content).data;
  const headings = rows.find((row) => row.includes('Title'));
  expect(rows.find((row) => row.includes('Market run'))[headings.indexOf('Distance (mi)')]).toBe('0.6214');
  expect(rows.flat()).toContain(`'${HOSTILE_NOTE}`);
});

test('a saved report outlives a restart, and can be deleted', async ({ page }) => {
  await startJuneReport(page);
  await tap(page.getByRole('switch', { name: /Include coordinates/ }));
  await press(page, 'Preview');
  await press(page, 'Save report');
  await expect(page.getByText('Saved in Reports')).toBeVisible();

  await page.reload();
  await openTab(page, 'Reports');
  await expect(page.getByText('Includes coordinates')).toBeVisible();
  await press(page, /1 Jun 2026 to 30 Jun 2026/);
  await expectFigure(page, 'Trips', '3');
  await press(page, 'Delete report');
  await press(page, 'Delete');
  await expect(page.getByText('No saved reports yet')).toBeVisible();
});

test('the form names what is wrong and keeps the rest', async ({ page }) => {
  await startJuneReport(page);
  await page.getByLabel('Last day').fill('2026-05-31');
  await leaveOut(page, 'Trips', 'Battery', 'Service', 'Observations');
  await press(page, 'Preview');
  await expect(page.getByText('The last day cannot be before the first.')).toBeVisible();
  await expect(page.getByText('Choose at least one section.')).toBeVisible();
  await expect(page.getByLabel('First day')).toHaveValue('2026-06-01');

  await choose(page, 'This year');
  await choose(page, 'Unassigned');
  await tap(page.getByRole('checkbox', { name: 'Trips' }));
  await press(page, 'Preview');
  await expect(page.getByText('No trips on these dates.')).toBeVisible();
  await expect(button(page, 'Export PDF')).toBeEnabled();
});
