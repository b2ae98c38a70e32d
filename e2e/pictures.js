// Makes the pictures in docs/pictures from the browser build.
import { chromium, expect } from '@playwright/test';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { APPS } from '../scripts/lib/apps.js';
import { buildApp } from '../scripts/lib/build.js';
import { inRoot, main } from '../scripts/lib/commands.js';
import { serveFolder } from '../scripts/lib/server.js';
import { findTestBrowser, installMissingBrowser } from '../scripts/lib/testBrowser.js';
import { figure, openApp, press } from './support/app.js';
import { seedLibrary } from './support/library.js';
import { linkStandIn } from './support/monitor.js';
import { ride, stand } from './support/ride.js';

const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-IE', reducedMotion: 'reduce' };
const MARGIN_PX = 24;
const RIDE_TIMEOUT_MS = 180_000;
const DAY_MS = 86_400_000;
const CHAIR = 'Everyday chair';

// Over the top of the demo's hill, where the route has all four colours.
const FAR_ENOUGH = /0\.4[1-4]/;

const LOOKS = [
  { theme: 'dark', layout: 'compact' },
  { theme: 'light', layout: 'largeNumerals' },
  { theme: 'highContrast', layout: 'compact' },
];

async function pictureDemoRide(browser, url, prefs) {
  const page = await browser.newPage(PHONE);
  await openApp(page, { url, prefs });
  await press(page, 'Try a demo ride');
  await expect(figure(page, 'Distance')).toContainText(FAR_ENOUGH, { timeout: RIDE_TIMEOUT_MS });
  return page.screenshot();
}

/** A ride each day since last week began, and tyres that are due. */
function recentLibrary() {
  const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();
  const dayCount = 8 + Math.floor((Date.now() - startOfISOWeek(Date.now())) / DAY_MS);
  const trips = Array.from({ length: dayCount }, (_, daysAgo) => {
    const distanceM = 1400 + ((daysAgo * 1700) % 3100);
    return { device: CHAIR, startedAt: inDays(-daysAgo - 0.05), distanceM, consumedAh: distanceM / 400 };
  });
  const tyres = { category: 'tyre', day: inDays(-356).slice(0, 10), nextDueDay: inDays(9).slice(0, 10) };
  return { devices: [{ name: CHAIR, capacityAh: 55, serviceRecords: [tyres] }], trips };
}

async function pictureTrip(browser, url) {
  const page = await browser.newPage(PHONE);
  const pictures = [];
  async function takeWhen(locator) {
    await locator.waitFor();
    // The map and the figures measure themselves, and draw again.
    await page.waitForTimeout(500);
    pictures.push(await page.screenshot());
  }
  await openApp(page, { url, prefs: { layout: 'largeNumerals' } });
  await seedLibrary(page, recentLibrary());
  await linkStandIn(page);
  await stand(page, 2);
  await takeWhen(figure(page, 'This week'));
  await press(page, 'Start');
  await ride(page, { metres: 700, headingDeg: 100, msPerFix: 30 });
  await ride(page, { metres: 160, headingDeg: 60, gradePct: 4, msPerFix: 80 });
  await ride(page, { metres: 70, headingDeg: 20, gradePct: 8, msPerFix: 80 });
  await takeWhen(page.getByText(/^Steep climb/));
  await press(page, 'Stop');
  await takeWhen(page.getByRole('dialog'));
  await press(page, 'Save');
  await takeWhen(figure(page, 'Max speed'));
  return pictures;
}

const framed = (picture) =>
  `<img style="border-radius: 28px; outline: 1px solid #7C7A89"
    src="data:image/png;base64,${picture.toString('base64')}">`;

async function saveInRow(browser, name, pictures) {
  const page = await browser.newPage();
  const row = `display: flex; width: max-content; gap: ${MARGIN_PX}px; padding: ${MARGIN_PX}px; margin: 0`;
  await page.setContent(
    `<!doctype html><body style="${row}; background: #34343F">${pictures.map(framed).join('')}</body>`,
  );
  await page.locator('body').screenshot({ path: inRoot(`docs/pictures/${name}.png`) });
}

await main(async () => {
  buildApp(APPS.phone);
  installMissingBrowser();
  const { server, url } = await serveFolder(APPS.phone.output, 0);
  const browser = await chromium.launch({ executablePath: findTestBrowser() });
  try {
    await saveInRow(browser, 'riding', await pictureTrip(browser, url));
    const looks = await Promise.all(LOOKS.map((prefs) => pictureDemoRide(browser, url, prefs)));
    await saveInRow(browser, 'record', looks);
  } finally {
    await browser.close();
    server.close();
  }
});
