// Makes docs/record.png: the browser build on its demo ride, in the three themes.
import { chromium, expect } from '@playwright/test';
import { figure, openApp, press } from './support/app.js';
import { APPS } from '../scripts/lib/apps.js';
import { buildApp } from '../scripts/lib/build.js';
import { inRoot, main } from '../scripts/lib/commands.js';
import { serveFolder } from '../scripts/lib/server.js';
import { findTestBrowser, installMissingBrowser } from '../scripts/lib/testBrowser.js';

const PHONE = { width: 390, height: 844 };
const MARGIN_PX = 24;
const RIDE_TIMEOUT_MS = 180_000;

// Over the top of the demo's hill, where the route has all four colours.
const FAR_ENOUGH = /0\.3[6-9]/;

const LOOKS = [
  { theme: 'dark', layout: 'compact' },
  { theme: 'light', layout: 'largeNumerals' },
  { theme: 'highContrast', layout: 'compact' },
];

async function pictureDemoRide(browser, url, prefs) {
  const page = await browser.newPage({ viewport: PHONE, locale: 'en-IE' });
  await openApp(page, { url, prefs });
  await press(page, 'Try a demo ride');
  await expect(figure(page, 'Distance')).toContainText(FAR_ENOUGH, { timeout: RIDE_TIMEOUT_MS });
  return page.screenshot();
}

const framed = (picture) =>
  `<img style="border-radius: 28px; outline: 1px solid #7C7A89"
    src="data:image/png;base64,${picture.toString('base64')}">`;

await main(async () => {
  buildApp(APPS.phone);
  installMissingBrowser();
  const { server, url } = await serveFolder(APPS.phone.output, 0);
  const browser = await chromium.launch({ executablePath: findTestBrowser() });
  try {
    const pictures = await Promise.all(LOOKS.map((prefs) => pictureDemoRide(browser, url, prefs)));
    const page = await browser.newPage();
    const row = `display: flex; width: max-content; gap: ${MARGIN_PX}px; padding: ${MARGIN_PX}px; margin: 0`;
    await page.setContent(
      `<!doctype html><body style="${row}; background: #34343F">${pictures.map(framed).join('')}</body>`,
    );
    await page.locator('body').screenshot({ path: inRoot('docs/record.png') });
  } finally {
    await browser.close();
    server.close();
  }
});
