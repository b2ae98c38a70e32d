import { writeFile } from 'node:fs/promises';
import { AGEING_CHAIR, ageingPack } from '../tests/support/ageingPack.js';
import { button, expect, expectFigure, openApp, openTab, press, tap, test } from './support/app.js';
import { seedLibrary } from './support/library.js';
import { addChair, linkStandIn, openEquipment } from './support/monitor.js';
import { printPdf } from './support/pdf.js';

const SAG_TREND = '50% more than 0.60 V in Jan 2026';

test('half a year of an ageing pack shows on the Battery page and on the PDF’s first page', async ({
  page,
}, info) => {
  await openApp(page);
  await seedLibrary(page, ageingPack());
  await openTab(page, 'Devices');
  await press(page, new RegExp(AGEING_CHAIR));
  await press(page, /^Battery Age/);
  await expectFigure(page, 'Ridden', '726 km');
  await expectFigure(page, 'Voltage sag at 10 A', '0.90 V');
  await expectFigure(page, 'Midpoint deviation under load', '2.4%');
  await expect(page.getByText(SAG_TREND)).toBeVisible();
  await expect(page.getByText(/Cold raises sag too/)).toBeVisible();

  await press(page, 'Report for a technician');
  await page.getByLabel('First day').fill('2026-01-01');
  await page.getByLabel('Last day').fill('2026-06-30');
  for (const name of ['Trips', 'Observations']) await tap(page.getByRole('checkbox', { name, exact: true }));
  await press(page, 'Preview');
  const summary = await printPdf(page);
  expect(summary.pages).toHaveLength(1);
  for (const words of [
    'Quickie Q500 M · Serial number SN 40417',
    'Fitted 20 Aug 2024',
    '22 months',
    SAG_TREND,
    'leaves out 2 of 183 rides: 1 on which the monitor was not heard, 1 measured only in part',
    'Tyres overdue since 4 May 2026',
  ])
    expect(summary.text).toContain(words);

  await press(page, 'Back');
  await tap(page.getByRole('switch', { name: /Ride-by-ride tables/ }));
  await press(page, 'Preview');
  const { pages, bytes } = await printPdf(page);
  await writeFile(info.outputPath('report.pdf'), bytes);
  expect(pages[0]).toContain(SAG_TREND);
  expect(pages.length).toBeGreaterThan(10);
  expect(pages.filter((text) => !text.includes(AGEING_CHAIR))).toEqual([]);
});

test('a monitor moves to another device with its key, and gives a resting voltage only at rest', async ({
  page,
}) => {
  await openApp(page);
  await addChair(page);
  await addChair(page, { name: 'Spare chair' });
  await linkStandIn(page);
  await openEquipment(page, 'Spare chair');
  await press(page, 'Move it here');
  await press(page, 'Move monitor');
  await expect(page.getByText('Linked to Spare chair')).toBeVisible();
  await expectFigure(page, 'Power', '120 W');

  const take = button(page, 'Take it from the monitor');
  await press(page, 'Back');
  await press(page, 'Add battery event');
  await expect(page.getByText(/is in use or charging/)).toBeVisible();
  await expect(take).toBeDisabled();
  await press(page, 'Back');
  await press(page, /^Connected equipment/);
  await tap(page.getByRole('radio', { name: 'At rest' }));
  await press(page, 'Back');
  await press(page, 'Add battery event');
  await tap(take);
  await expect(page.getByRole('textbox', { name: /Resting voltage/ })).toHaveValue('25.6');
});
