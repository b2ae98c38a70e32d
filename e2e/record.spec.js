import {
  button,
  choose,
  expect,
  expectFigure,
  figure,
  openApp,
  openTab,
  press,
  stopAndSave,
  tap,
  test,
} from './support/app.js';
import { installRideBench, ride, skipAhead, stand } from './support/ride.js';

const ABOUT_300_M = /Distance: 0\.(29|30|31) km/;
const status = (page) => page.getByRole('status');

/** How many separate lines a map draws for the route. The casing has one for each segment. */
async function drawnSegments(map) {
  const casing = await map.locator('g path[stroke="#0A0A0F"]').first().getAttribute('d');
  return casing.match(/M/g).length;
}

async function start(page) {
  await press(page, 'Start');
  await expect(status(page)).toContainText('Recording');
}

test('acceptance 1: with location denied, Start explains and makes no trip', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openApp(page, { hasRealGps: true });
  await press(page, 'Start');
  await expect(page.getByRole('dialog', { name: /Location permission/ })).toContainText('GPS position');
  await press(page, 'Open settings');
  await expect(page.getByRole('dialog')).toContainText('address bar');
  await press(page, 'OK');
  await press(page, 'Not now');
  await page.reload();
  await expect(status(page)).toContainText('Ready');
  await openTab(page, 'Trips');
  await expect(page.getByText('No trips yet — start one from Record')).toBeVisible();
});

test('acceptance 2: a pause excludes its distance and starts a new segment', async ({ page }) => {
  await openApp(page);
  await start(page);
  await ride(page, { metres: 200 });
  await press(page, 'Pause');
  await ride(page, { metres: 100 });
  await expect(page.getByText('You are moving, but the trip is paused')).toBeVisible();
  await press(page, 'Resume');
  await expect(status(page)).toContainText('Recording');
  await ride(page, { metres: 100 });
  await stopAndSave(page);
  await expectFigure(page, 'Distance', ABOUT_300_M);
  expect(await drawnSegments(page.getByRole('img', { name: /map/i }).first())).toBe(2);
});

test('acceptance 3: a saved trip is first in Trips, with its stats, route and observation', async ({
  page,
}) => {
  await openApp(page);
  await start(page);
  await ride(page, { metres: 40 });
  await stopAndSave(page, 'Earlier');
  await press(page, 'Back');
  await start(page);
  await ride(page, { metres: 150 });
  await press(page, 'Add observation');
  await page.getByRole('textbox').fill('No dropped kerb');
  await press(page, 'Kerb');
  await ride(page, { metres: 150, headingDeg: 0 });
  await stopAndSave(page, 'To the shops');
  await press(page, 'Back');
  await openTab(page, 'Trips');
  const first = page.getByRole('button', { name: /Earlier|To the shops/ }).first();
  await expect(first).toContainText('To the shops');
  await tap(first);
  await expectFigure(page, 'Distance', ABOUT_300_M);
  await expectFigure(page, 'Max speed', /7\.\d km\/h/);
  await expect(page.getByText('No dropped kerb')).toBeVisible();
  expect(await drawnSegments(page.getByRole('img', { name: /map/i }).first())).toBe(1);
});

test('acceptance 12: offline and with no altitude, a trip saves with its distance and no grade', async ({
  page,
  context,
}) => {
  await openApp(page);
  await context.setOffline(true);
  await start(page);
  await ride(page, { metres: 300, altAccuracyM: null });
  await expect(figure(page, 'Grade')).toContainText('—');
  await stopAndSave(page);
  await expectFigure(page, 'Distance', ABOUT_300_M);
  await expect(figure(page, 'Max grade')).toContainText('—');
});

test('a hill shows its grade and colours the route, live and once saved', async ({ page }) => {
  await openApp(page);
  await start(page);
  await ride(page, { metres: 120 }, { metres: 140, gradePct: 8 });
  await expectFigure(page, 'Grade', /\+(7\.[5-9]|8\.[0-5])%/);
  const steep = page.locator('path[stroke="#F07C1C"]').filter({ visible: true });
  await ride(page, { metres: 40, gradePct: 8, headingDeg: 45 });
  await expect(steep.first()).toBeVisible();
  await stopAndSave(page);
  await expect(steep).toHaveCount(1);
});

test("a ride through the browser's real geolocation", async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  const cdp = await context.newCDPSession(page);
  const moveTo = (metres) =>
    cdp.send('Emulation.setGeolocationOverride', {
      latitude: 53 + metres / 111_195,
      longitude: -6,
      accuracy: 4,
      speed: 4,
    });
  await moveTo(0);
  await openApp(page, { hasRealGps: true });
  await start(page);
  const startedAt = Date.now();
  let metres = 0;
  while (metres < 50) {
    metres = Math.min(55, (4 * (Date.now() - startedAt)) / 1000);
    await moveTo(metres);
    await page.waitForTimeout(1000);
  }
  await stopAndSave(page);
  await expectFigure(page, 'Distance', /0\.0[56] km/);
});

test('a reload mid-trip offers the trip, whole, and the time away is not counted', async ({ page }) => {
  await openApp(page);
  await start(page);
  await ride(page, { metres: 200 });
  await expectFigure(page, 'Distance', '0.20 km');
  await page.addInitScript(() => window.addEventListener('load', () => window.rideBench.skip(3_600_000)));
  await page.reload();
  await expectFigure(page.getByRole('dialog', { name: 'Your trip is still open' }), 'Distance', '0.20 km');
  await expect(button(page, 'Save')).toBeVisible();
  await press(page, 'Resume');
  await expect(status(page)).toContainText('Recording');
  await ride(page, { metres: 100 });
  await stopAndSave(page);
  await expectFigure(page, 'Distance', ABOUT_300_M);
  await expectFigure(page, 'Duration', /: 2:\d\d/);
});

test('Record says when GPS is awaited, weak or lost, and speed falls to 0 at a stop', async ({ page }) => {
  await openApp(page);
  await start(page);
  await expect(page.getByText('Waiting for GPS')).toBeVisible();
  await ride(page, { metres: 40 });
  await expectFigure(page, 'Speed', '7.2 km/h');
  await stand(page, 8);
  await expectFigure(page, 'Speed', '0.0 km/h');
  await ride(page, { metres: 20, accuracyM: 60 });
  await expect(page.getByText('Weak GPS: not counting')).toBeVisible();
  await skipAhead(page, 30);
  await expect(page.getByText('The trip goes on')).toBeVisible();
});

test('a permission taken away mid-trip is explained, and the trip can still be saved', async ({
  page,
  context,
}) => {
  await openApp(page);
  await start(page);
  await ride(page, { metres: 100 });
  await context.clearPermissions();
  await skipAhead(page, 30);
  await expect(page.getByText(/Your trip so far is kept/)).toBeVisible();
  await stopAndSave(page);
  await expectFigure(page, 'Distance', '0.10 km');
});

test('onboarding leads to Record, and the demo ride asks nothing of any other origin', async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await installRideBench(page);
  await page.goto('/');
  await expect(page.getByText('not a medical device')).toBeVisible();
  await choose(page, 'Imperial');
  await press(page, 'I understand');
  await page.getByRole('textbox', { name: 'Name' }).fill('Everyday chair');
  await press(page, 'Add device');
  await expect(status(page)).toContainText('Everyday chair');
  await press(page, 'Try a demo ride');
  await expectFigure(page, 'Power', /\d+ W/);
  await expectFigure(page, 'Distance', /0\.0[2-9] mi/);
  await stopAndSave(page);
  await press(page, 'Back');
  await expect(figure(page, 'Power')).toHaveCount(0);
  for (const tab of ['Devices', 'Reports', 'Settings', 'Trips']) await openTab(page, tab);
  await expect(page.getByRole('button', { name: /Demo ride/ }).first()).not.toContainText('Everyday chair');
  expect([...origins]).toEqual([baseURL]);
});

test('a second tab says why it cannot open the records', async ({ page, context }) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('already open in another tab')).toBeVisible();
  await page.close();
  await press(second, 'Try again');
  await expect(button(second, 'Start')).toBeVisible();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('units start as imperial, and the first device can be skipped', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
    await press(page, 'I understand');
    await press(page, 'Skip');
    await press(page, 'Try a demo ride');
    await expectFigure(page, 'Distance', /0\.0\d mi/);
  });
});
