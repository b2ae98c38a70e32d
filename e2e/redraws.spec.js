import { expect, expectFigure, openApp, openTab, press, test } from './support/app.js';
import { addChair, linkStandIn } from './support/monitor.js';
import { installRedrawWatch, redrawnDuring } from './support/redraws.js';
import { ride, skipAhead } from './support/ride.js';

test.beforeEach(async ({ page }) => {
  await installRedrawWatch(page);
  await openApp(page);
});

test('monitor frames redraw only the power figures', async ({ page }) => {
  await addChair(page);
  await linkStandIn(page);
  await expectFigure(page, 'Charge', /98/);
  const redrawn = await redrawnDuring(page, async () => {
    await skipAhead(page, 3600);
    await expectFigure(page, 'Charge', /90/);
  });
  expect(redrawn.length).toBeGreaterThan(0);
  expect(redrawn.filter((text) => !/^Power.*Trip use.*Charge.*Voltage/.test(text))).toEqual([]);
});

test('Record is not drawn behind another tab, and is up to date on return', async ({ page }) => {
  await press(page, 'Start');
  await ride(page, { metres: 100 });
  await openTab(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  const redrawn = await redrawnDuring(page, () => ride(page, { metres: 200 }));
  expect(redrawn.filter((text) => /Distance|Elapsed/.test(text))).toEqual([]);
  await openTab(page, 'Record');
  await expectFigure(page, 'Distance', '0.30 km');
});
