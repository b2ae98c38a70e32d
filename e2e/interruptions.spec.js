import {
  choose,
  expect,
  expectFigure,
  figure,
  openApp,
  openTab,
  press,
  stopAndSave,
  test,
} from './support/app.js';
import { addChair, linkStandIn } from './support/monitor.js';
import { ride, skipAhead } from './support/ride.js';

// The stand-in draws 5 A, so a kilometre at 2 m/s takes 0.7 Ah.
const RIDE_USE = /^Trip use: 0\.[678] Ah$/;

async function rideWithMonitor(page) {
  await openApp(page);
  await addChair(page);
  await linkStandIn(page);
  await press(page, 'Start');
  await expectFigure(page, 'Trip use', 'under 0.1 Ah');
  await ride(page, { metres: 1000 });
  await expectFigure(page, 'Trip use', RIDE_USE);
}

test('a trip that is reopened next morning is saved with the figures of the ride', async ({ page }) => {
  await rideWithMonitor(page);
  await press(page, 'Pause');
  await skipAhead(page, 8 * 3600);
  await page.reload();
  await press(page, 'Save');
  await expect(page.getByRole('dialog', { name: 'Save this trip' })).toBeVisible();
  await press(page, 'Save');
  await expectFigure(page, 'Use per km', /^Use per km: 0\.[678]\d Ah\/km$/);
  await expectFigure(page, 'Duration', /^Duration: 8:[23]\d$/);
});

test('the save sheet says that another device will not get the battery readings', async ({ page }) => {
  await rideWithMonitor(page);
  await addChair(page, { name: 'Scooter' });
  await openTab(page, 'Record');
  await press(page, 'Stop');
  await choose(page, 'Scooter');
  await expect(page.getByRole('alert')).toContainText('another device’s monitor');
  await press(page, 'Save');
  await expect(figure(page, 'Max speed')).toBeVisible();
  await expect(figure(page, 'Energy')).toHaveCount(0);
});

test('a trip whose device is deleted on the way is offered as Unassigned', async ({ page }) => {
  await rideWithMonitor(page);
  await addChair(page, { name: 'Scooter' });
  await press(page, /^Everyday chair/);
  await press(page, 'Delete device');
  await press(page, 'Delete');
  await openTab(page, 'Record');
  await press(page, 'Stop');
  await expect(page.getByRole('radio', { name: 'Unassigned' })).toBeChecked();
});

test('riding goes on counting after the clock is set back', async ({ page }) => {
  await openApp(page);
  await press(page, 'Start');
  await ride(page, { metres: 200 });
  await expectFigure(page, 'Distance', '0.20 km');
  await expectFigure(page, 'Elapsed', /^Elapsed: 1:4[1-9]$/);
  await skipAhead(page, -3600);
  await ride(page, { metres: 200 });
  await stopAndSave(page);
  await expectFigure(page, 'Distance', '0.40 km');
  await expectFigure(page, 'Duration', /^Duration: 3:[23]\d$/);
});

test('a paused demo ride draws no power', async ({ page }) => {
  await openApp(page);
  await press(page, 'Try a demo ride');
  await expectFigure(page, 'Power', /^Power: \d{3} W$/);
  await press(page, 'Pause');
  await expectFigure(page, 'Power', '0 W');
});
