import {
  button,
  expect,
  expectFigure,
  figure,
  openApp,
  openTab,
  prepareApp,
  press,
  tap,
  test,
} from './support/app.js';
import { seedLibrary } from './support/library.js';
import { addChair, linkStandIn, tellStandIn } from './support/monitor.js';
import { ride, skipAhead, stand } from './support/ride.js';
import { faultsAt, PHONE_SIZES, resize, takePicture } from './support/tour/walk.js';

const DAY_MS = 86_400_000;
const CHAIR = 'Everyday chair';
const WHILE_RECORDING = ['Add observation', 'Ring bell', 'Pause', 'Stop'];
const RIDE_FIGURES = ['Speed', 'Distance', 'Elapsed', 'Grade', 'Power', 'Charge', 'Trip use'];

const SIZES = {
  ...PHONE_SIZES,
  small: { width: 375, height: 667, insets: { top: 20 } },
  notchedLandscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
};

const slot = (page) => page.getByTestId('message');
const turnButton = (page) => button(page, /^More figures/);

async function rideWithMonitor(page, options) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, options);
  await addChair(page);
  await linkStandIn(page);
  await press(page, 'Start');
  await ride(page, { metres: 120, gradePct: 2 });
}

/** Turns through every page, which must each be whole, and gives the labels of the figures on each. */
async function pagesAt(page, size, name) {
  await resize(page, size);
  const count = (await turnButton(page).count()) && Number((await turnButton(page).textContent()).at(-1));
  const pages = [];
  for (let turns = 0; turns < Math.max(1, count); turns++) {
    expect.soft(await faultsAt(page, size, WHILE_RECORDING), name).toEqual([]);
    await takePicture(page, `glance/${name} ${turns + 1}`);
    const labels = await page.getByRole('group').evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
    pages.push(labels.map((label) => label.split(':')[0]));
    if (count) await turnButton(page).press('Enter');
  }
  return pages;
}

test('before Start, Record has the gauge, the week, what is due and the GPS', async ({ page }) => {
  const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();
  const service = { category: 'tyre', day: daysAgo(200).slice(0, 10), nextDueDay: daysAgo(-9).slice(0, 10) };
  await openApp(page, { prefs: { layout: 'largeNumerals' } });
  await expect(page.getByRole('status')).toContainText('No GPS yet');
  await seedLibrary(page, {
    devices: [{ name: CHAIR, serviceRecords: [service] }],
    trips: [0, 7].map((days) => ({ device: CHAIR, startedAt: daysAgo(days), distanceM: 1000 + 100 * days })),
  });
  await linkStandIn(page);
  await resize(page, SIZES.phone);
  await stand(page, 2);
  await expect(page.getByRole('status')).toHaveAccessibleName(`Ready, ${CHAIR}, GPS good`);
  await expectFigure(page, 'Charge', '98%');
  await expectFigure(page, 'This week', '1.00 km, Last week 1.70 km');
  await expect(figure(page, 'Elapsed')).toHaveCount(0);
  await expect(button(page, 'Try a demo ride')).toHaveCount(0);
  await takePicture(page, 'glance/before Start');

  await tap(button(page, /^Tyres? due/));
  await expect(page.getByRole('heading', { name: CHAIR })).toBeVisible();
  await press(page, 'Back');
  await openTab(page, 'Settings');
  await press(page, /^Demo ride/);
  await expect(page.getByRole('status')).toHaveAccessibleName('Recording, Demo ride');
});

test('in large numerals the map keeps its share, and no message moves or hides a figure', async ({
  page,
}) => {
  await rideWithMonitor(page, { prefs: { layout: 'largeNumerals' } });
  await expectFigure(page, 'Grade', /, by GPS$/);
  expect(await pagesAt(page, SIZES.phone, 'large')).toEqual([expect.arrayContaining(RIDE_FIGURES)]);
  const speed = await figure(page, 'Speed').boundingBox();
  expect(speed.y / SIZES.phone.height).toBeGreaterThan(0.3);

  await press(page, 'Ring bell');
  await expect(slot(page)).toContainText('Bell rung');
  await skipAhead(page, 30);
  await expect(slot(page)).toContainText('GPS lost');
  expect(await figure(page, 'Speed').boundingBox()).toEqual(speed);

  await tellStandIn(page, 'Low charge');
  await press(page, 'Pause');
  await expect(slot(page)).toContainText('Battery low');
  await press(page, 'Ring bell');
  await expect(slot(page)).not.toContainText('Bell');
  await expect(figure(page, 'Charge')).toBeInViewport({ ratio: 1 });
  // Only an iPhone stops hearing the monitor.
  await expect(page.getByText(/while locked|screen is off/)).toHaveCount(0);
});

for (const [textScale, theme, layout] of [
  [1.3, 'highContrast', 'largeNumerals'],
  [1.5, 'light', 'compact'],
]) {
  test(`at ${100 * textScale}% text every figure is whole, a button's turn away`, async ({ page }) => {
    await rideWithMonitor(page, { textScale, prefs: { theme, layout } });
    await skipAhead(page, 36_000);
    await ride(page, { metres: 120, gradePct: 2 });
    await expect(slot(page)).toContainText('Battery low');
    await expect(page.getByText(/way back/i)).toBeAttached();
    for (const name of ['small', 'narrow', 'landscape', 'notchedLandscape']) {
      const pages = await pagesAt(page, SIZES[name], `${textScale} ${name}`);
      expect.soft(pages.flat(), name).toEqual(expect.arrayContaining(RIDE_FIGURES));
      if (name === 'small') expect.soft(pages[0]).toEqual(expect.arrayContaining(['Speed', 'Grade']));
      if (name === 'narrow') expect.soft(pages.flat().at(-1)).toBe('Power');
      await expect(slot(page)).toBeInViewport({ ratio: 1 });
    }
  });
}

test('onboarding shows Units, and the sheets their choices, on a phone lying flat', async ({ page }) => {
  const expectInSight = (role, name) =>
    expect(page.getByRole(role, { name, exact: true })).toBeInViewport({ ratio: 0.99 });
  await prepareApp(page, { textScale: 1.3, prefs: { disclaimerAcceptedAt: null } });
  await page.goto('/');
  for (const size of [SIZES.small, SIZES.narrow, SIZES.landscape]) {
    await resize(page, size);
    await expectInSight('radio', 'Imperial');
  }
  await press(page, 'I understand');
  await page.getByRole('textbox', { name: 'Name' }).fill(CHAIR);
  await press(page, 'Add device');
  await press(page, 'Start');
  await press(page, 'Add observation');
  for (const kind of ['Obstacle', 'Other']) await expectInSight('button', kind);
  await press(page, 'Cancel');
  await press(page, 'Stop');
  for (const device of [CHAIR, 'Unassigned']) await expectInSight('radio', device);
});
