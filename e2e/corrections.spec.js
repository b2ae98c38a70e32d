import { exportFileOf, recordTrip } from '../tests/support/busTrip.js';
import {
  button,
  choose,
  expect,
  expectFigure,
  figure,
  openApp,
  openTab,
  press,
  tap,
  test,
} from './support/app.js';
import { download, importFiles, openTransfer } from './support/library.js';

const stretch = (page, index) => page.getByRole('checkbox').nth(index);
const figureNames = (page) =>
  page.getByRole('group', { name: /: / }).evaluateAll((figures) => figures.map(({ ariaLabel }) => ariaLabel));

async function openBusTrip(page) {
  await openApp(page);
  await openTransfer(page);
  await importFiles(page, { name: 'bus.jsonl', content: await exportFileOf(recordTrip()) });
  await expect(page.getByRole('alert')).toContainText('Added');
  await press(page, 'Back');
  await openTab(page, 'Trips');
  await press(page, /^To town, /);
  await expectFigure(page, 'Distance', '2.00 km');
}

test('a bus ride and a forgotten Stop are left out, put back, and at last erased', async ({ page }) => {
  await openBusTrip(page);
  const asSaved = await figureNames(page);
  await press(page, 'Correct this trip');
  await expect(stretch(page, 1)).toHaveAccessibleName(/1\.2\d km, .* up to 18\.\d\skm\/h/);
  await tap(stretch(page, 1));
  await tap(stretch(page, 3));
  await expect(page.getByText('2.00 km becomes 0.80 km')).toBeVisible();
  await expectFigure(page, 'End', '10:13');
  await press(page, 'Save changes');
  await expectFigure(page, 'Distance', '0.80 km');
  await expectFigure(page, 'Max speed', '5.8 km/h');
  await expectFigure(page, 'Trip use', '0.8 Ah');
  await expect(page.getByText('Seen from the bus')).toHaveCount(0);
  expect((await download(page, 'Export GPX')).content).not.toContain('Seen from the bus');

  await press(page, 'Correct this trip');
  await press(page, 'Put everything back');
  await press(page, 'Save changes');
  await expect(page.getByText('Seen from the bus')).toBeVisible();
  expect(await figureNames(page)).toEqual(asSaved);

  await press(page, 'Correct this trip');
  await tap(stretch(page, 1));
  await press(page, 'Erase what is left out');
  await press(page, 'Erase');
  await expectFigure(page, 'Distance', '0.80 km');
  await press(page, 'Correct this trip');
  await expect(button(page, 'Save changes')).toBeDisabled();
  await expect(button(page, 'Put everything back')).toHaveCount(0);
});

test('buttons move the start, the end and any stretch, and another device gets no readings', async ({
  page,
}) => {
  await openBusTrip(page);
  await press(page, 'Correct this trip');
  await expect(button(page, 'Start earlier')).toBeDisabled();
  await press(page, 'Start later');
  await choose(page, '10 min');
  for (let i = 0; i < 2; i++) await press(page, 'End earlier');
  await choose(page, '1 min');
  await press(page, 'Leave out a stretch');
  await press(page, 'Stretch from earlier');
  for (const [label, time] of Object.entries({ Start: '10:01', From: '10:09', To: '10:11', End: '10:20' }))
    await expectFigure(page, label, time);
  await choose(page, 'Scooter');
  await expect(page.getByRole('alert')).toContainText('another device’s monitor');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save changes');
  await expectFigure(page, 'Duration', '17:00');
  await expect(figure(page, 'Trip use')).toHaveCount(0);
  await press(page, 'Back');
  await expect(button(page, /^To town, .*17:00.*10:01, Scooter/)).toBeVisible();
});

test('an observation and a steep stretch are shown on the map, and an observation is edited and deleted', async ({
  page,
}) => {
  await openBusTrip(page);
  for (const name of [/^Show on the map: Climb/, /^Show 1 on the map/]) {
    await press(page, name);
    await expect(page.getByRole('dialog').getByRole('img', { name: 'Route map' })).toBeVisible();
    await press(page, 'Close');
  }
  await press(page, 'Edit observation 1');
  await choose(page, 'Ramp');
  await page.getByRole('textbox', { name: 'Note' }).fill('Steep at the bakery');
  await press(page, 'Save');
  await expect(button(page, /Ramp, 10:01, Steep at the bakery/)).toBeVisible();
  await press(page, 'Edit observation 2');
  await press(page, 'Delete observation');
  await press(page, 'Delete');
  await expect(button(page, /^Show 2 on the map.*Nearly home/)).toBeVisible();
  await expect(page.getByText('Seen from the bus')).toHaveCount(0);
});
