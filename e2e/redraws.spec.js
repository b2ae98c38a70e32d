import { expect, expectFigure, figure, openApp, openTab, press, test } from './support/app.js';
import { addChair, linkStandIn } from './support/monitor.js';
import { installRedrawWatch, POWER_FIGURES, redrawnDuring } from './support/redraws.js';
import { ride, skipAhead } from './support/ride.js';

test.beforeEach(async ({ page }) => {
  await installRedrawWatch(page);
  await openApp(page);
});

test('monitor frames redraw only the power figures', async ({ page }) => {
  await addChair(page);
  await linkStandIn(page);
  await expectFigure(page, 'Charge', /98/);
  const charge = figure(page, 'Charge');
  // A tick can come between the jump in time and the next frame, and rightly redraws more. A fault shows every time.
  await expect(async () => {
    const before = await charge.textContent();
    const redrawn = await redrawnDuring(page, async () => {
      await skipAhead(page, 900);
      await expect(charge).not.toHaveText(before);
    });
    await expectFigure(page, 'Charge', /\d+%/);
    expect(redrawn.length).toBeGreaterThan(0);
    expect(redrawn.filter((text) => !POWER_FIGURES.test(text))).toEqual([]);
  }).toPass({ intervals: [300], timeout: 30_000 });
});

test('Record is not drawn behind another tab, and is up to date on return', async ({ page }) => {
  await press(page, 'Start');
  await ride(page, { metres: 100 });
  await openTab(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  // The navigator draws once more, a moment after the tab has changed.
  await expect.poll(() => redrawnDuring(page, () => page.waitForTimeout(500))).toEqual([]);
  const redrawn = await redrawnDuring(page, () => ride(page, { metres: 200 }));
  expect(redrawn.filter((text) => /Distance|Elapsed/.test(text))).toEqual([]);
  await openTab(page, 'Record');
  await expectFigure(page, 'Distance', '0.30 km');
});
