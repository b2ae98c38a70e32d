import { STAND_IN_KEY } from '../src/logic/monitor/standIn.js';
import {
  button,
  expect,
  expectFigure,
  figure,
  openApp,
  openTab,
  press,
  stopAndSave,
  test,
} from './support/app.js';
import { download, openTransfer, seedLibrary } from './support/library.js';
import { addChair, backToRecord, linkStandIn, openEquipment, tellStandIn } from './support/monitor.js';
import { ride, skipAhead } from './support/ride.js';

const keyField = (page) => page.getByRole('textbox', { name: 'Encryption Key' });
const shown = (page, text) =>
  page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });

async function openSetup(page, options) {
  await openApp(page, options);
  await addChair(page);
  await openEquipment(page);
  await expect(page.getByRole('radio', { name: /Stand-in monitor/ })).toBeChecked();
}

async function openLinked(page) {
  await openApp(page);
  await addChair(page);
  await linkStandIn(page);
  await expectFigure(page, 'Power', '120 W');
}

async function startTrip(page) {
  await press(page, 'Start');
  await expectFigure(page, 'Trip use', 'under 0.1 Ah');
}

// The stand-in starts at -1.0 Ah and its counter steps every 72 s, so a jump of 30 minutes is 2.5 Ah.
const HALF_AN_HOUR_SEC = 1800;

test('acceptance 5: a 31-character key gives an error, and Link is disabled', async ({ page }) => {
  await openSetup(page);
  await keyField(page).fill(STAND_IN_KEY.slice(0, 31));
  await expect(page.getByRole('alert')).toContainText('The key must have 32 characters, and this has 31.');
  await expect(button(page, 'Link')).toBeDisabled();

  await keyField(page).fill(STAND_IN_KEY);
  await expect(button(page, 'Link')).toBeEnabled();
});

test('acceptance 6: 24.0 V and -5.0 A show as 120 W on Record', async ({ page }) => {
  await openLinked(page);
  await expectFigure(page, 'Power', '120 W');
  await expectFigure(page, 'Voltage', '24.0 V');
  await expectFigure(page, 'Charge', '98%');
  await expect(shown(page, 'Stand-in')).toBeVisible();
});

test('acceptance 7: a silent monitor goes stale, then unavailable, and recording continues', async ({
  page,
}) => {
  await openLinked(page);
  await startTrip(page);
  await tellStandIn(page, 'Silent');
  await ride(page, { seconds: 15 });
  await expect(shown(page, 'Stale')).toBeVisible();
  await expect(shown(page, /^\d\d s ago$/)).toBeVisible();
  await expectFigure(page, 'Power', '120 W');

  await ride(page, { seconds: 85 });
  await expect(shown(page, 'Unavailable')).toBeVisible();
  await expectFigure(page, 'Power', 'not available');
  await expectFigure(page, 'Distance', /0\.(19|20) km/);
  await expect(button(page, 'Pause')).toBeVisible();
});

test('acceptance 8: a count from -1.0 to -3.5 Ah is a trip of 2.5 Ah', async ({ page }) => {
  await openLinked(page);
  await startTrip(page);
  await skipAhead(page, HALF_AN_HOUR_SEC);
  await expectFigure(page, 'Trip use', '2.5 Ah');
  await stopAndSave(page);
  await expectFigure(page, 'Trip use', '2.5 Ah');
  await expectFigure(page, 'Energy', /6[01] Wh/);
  // Nothing was heard in the half hour that was skipped.
  await expectFigure(page, 'Peak power', 'not available');
});

test('the link and a trip’s use outlast a restart', async ({ page }) => {
  await openLinked(page);
  await startTrip(page);
  await ride(page, { metres: 30 });
  await tellStandIn(page, 'Silent');
  await skipAhead(page, HALF_AN_HOUR_SEC);
  await page.reload();
  await press(page.getByRole('dialog'), 'Resume');
  await tellStandIn(page, 'Drawing 5 A');
  await expectFigure(page, 'Trip use', /^Trip use: 2\.[56] Ah/);
});

test('a missed end says "at least", and the save sheet listens for a last reading', async ({ page }) => {
  await openLinked(page);
  await startTrip(page);
  await skipAhead(page, HALF_AN_HOUR_SEC);
  await expectFigure(page, 'Trip use', '2.5 Ah');
  await tellStandIn(page, 'Silent');
  await skipAhead(page, 600);
  await press(page, 'Stop');
  await expect(shown(page, /Listening for a last battery reading/)).toBeVisible();
  await press(page, 'Save');
  await expectFigure(page, 'Trip use', /at least 2\.[56] Ah/);
});

test('charging shows on Record, and a low charge on Music too', async ({ page }) => {
  await openLinked(page);
  await tellStandIn(page, 'Charging');
  await expectFigure(page, 'Power', 'Charging');
  await tellStandIn(page, 'Low charge');
  await expectFigure(page, 'Charge', '18%');
  await expectFigure(page, 'Range', /In reserve/);
  await expect(shown(page, 'Battery low')).toBeVisible();
  await press(page, 'Music');
  await expect(shown(page, 'Battery low: 18% left')).toBeVisible();
});

test('a key with a typo is refused, and one pasted with spaces is taken', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSetup(page);
  await keyField(page).fill(`${STAND_IN_KEY.slice(0, 31)}0`);
  await expect(shown(page, 'Key does not match this monitor')).toBeVisible();
  await expect(button(page, 'Link')).toBeDisabled();

  const spaced = STAND_IN_KEY.toUpperCase().replace(/..../g, '$& ');
  await page.evaluate((text) => navigator.clipboard.writeText(text), spaced);
  await press(page, 'Paste');
  await press(page, 'Link');
  await expect(shown(page, 'Live')).toBeVisible();
});

test('the key is in no export, and Unlink removes it and the power figures', async ({ page }) => {
  const storedText = () => page.evaluate(() => JSON.stringify(localStorage));
  await openLinked(page);
  await openTransfer(page);
  const { content } = await download(page, 'Export everything');
  expect(content).toContain('Everyday chair');
  expect(content).not.toContain(STAND_IN_KEY);
  await press(page, 'Back');

  expect(await storedText()).toContain(STAND_IN_KEY);
  await openEquipment(page);
  await press(page, 'Unlink');
  await press(page, 'Unlink monitor');
  await expect(keyField(page)).toBeVisible();
  expect(await storedText()).not.toContain(STAND_IN_KEY);
  await backToRecord(page);
  await expect(figure(page, 'Power')).toHaveCount(0);
});

test('the range waits for three measured trips, and says so', async ({ page }) => {
  const measured = (title, consumedAh) => ({
    title,
    startedAt: `2026-06-${10 * consumedAh}T10:00:00Z`,
    device: 'Everyday chair',
    distanceM: 1000,
    consumedAh,
  });
  const devices = [{ name: 'Everyday chair', capacityAh: 50 }];
  await openApp(page);
  await seedLibrary(page, { devices, trips: [measured('Shops', 1), measured('Park', 2)] });
  await linkStandIn(page);
  await expectFigure(page, 'Range', /not available/);
  await expect(shown(page, 'Needs 3 trips')).toBeVisible();

  await seedLibrary(page, {
    devices,
    trips: [measured('Shops', 1), measured('Park', 2), measured('Pier', 1.5)],
  });
  await openTab(page, 'Record');
  // 78% of 50 Ah, at the second heaviest trip's 1.5 Ah a kilometre.
  await expectFigure(page, 'Range, about', '26 km');
});
