// Draws every icon in assets/icons from artwork.js.
import { chromium } from '@playwright/test';
import { inRoot, main } from '../lib/commands.js';
import { findTestBrowser, installMissingBrowser } from '../lib/testBrowser.js';
import { iconSvg } from './artwork.js';

// Android crops a launcher icon or a splash image to a circle 61% as wide, and the mark must stay inside it.
const CROPPED_SCALE = 0.66;
const ROUNDED = 220;

const ICONS = {
  icon: { sizePx: 1024, scale: 1, ground: 0 },
  adaptive: { sizePx: 1024, scale: CROPPED_SCALE },
  monochrome: { sizePx: 1024, scale: CROPPED_SCALE, isMonochrome: true },
  notification: { sizePx: 96, scale: 1.3, isMonochrome: true },
  favicon: { sizePx: 96, scale: 1.15, ground: ROUNDED },
  'desktop-192': { sizePx: 192, scale: 1, ground: ROUNDED },
  'desktop-512': { sizePx: 512, scale: 1, ground: ROUNDED },
};

await main(async () => {
  installMissingBrowser();
  const browser = await chromium.launch({ executablePath: findTestBrowser() });
  const page = await browser.newPage();
  for (const [name, { sizePx, ...drawing }] of Object.entries(ICONS)) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`<body style="margin: 0; display: grid">${iconSvg(drawing)}</body>`);
    await page.screenshot({ path: inRoot(`assets/icons/${name}.png`), omitBackground: true });
  }
  await browser.close();
});
