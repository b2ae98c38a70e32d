import { test as base, expect } from '@playwright/test';
import { installRideBench } from './ride.js';

export { expect };

/** Playwright's `test`, which also fails on any error that the page does not catch. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await run(page);
    expect(errors).toEqual([]);
  },
});

/** Call it before the app opens. Unless `hasRealGps`, the rides in ride.js supply its positions and clock. */
export async function prepareApp(page, { prefs, textScale = 1, hasRealGps = false }) {
  await page.addInitScript(
    ([json, scale]) => {
      if (!localStorage.getItem('prefs')) localStorage.setItem('prefs', json);
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(`html { font-size: ${100 * scale}% }`);
      document.adoptedStyleSheets = [sheet];
    },
    [JSON.stringify({ disclaimerAcceptedAt: 1, ...prefs }), textScale],
  );
  if (!hasRealGps) await installRideBench(page);
}

/** Opens the app past onboarding. */
export async function openApp(page, { url = '/', ...options } = {}) {
  await prepareApp(page, options);
  await page.goto(url);
  // A trip that was left open puts a sheet over the tabs.
  await page.getByRole('tab', { name: 'Record', includeHidden: true }).waitFor();
}

// A little more than the app's own limits for a double tap.
const DOUBLE_TAP = { ms: 2200, px: 56 };
const lastTaps = new WeakMap();

async function spotOf(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function pressAsSwitch(element) {
  element.focus();
  element.click();
}

/** Clicks. Where that would make a double tap, it presses as a switch does, at no spot, instead of waiting. */
export async function tap(locator) {
  const spot = await spotOf(locator);
  const last = lastTaps.get(locator.page());
  const isSoon = last && Date.now() - last.t < DOUBLE_TAP.ms;
  if (isSoon && Math.hypot(spot.x - last.x, spot.y - last.y) < DOUBLE_TAP.px)
    return locator.evaluate(pressAsSwitch);
  await locator.click();
  lastTaps.set(locator.page(), { ...spot, t: Date.now() });
}

// However long the computer takes over the second tap, to the page it comes `gapMs` after the first.
function holdClockAfterTap(gapMs) {
  const readClock = performance.now.bind(performance);
  function hold() {
    const limit = readClock() + gapMs;
    performance.now = () => Math.min(readClock(), limit);
  }
  addEventListener('click', hold, { once: true, capture: true });
}

/** Taps one spot twice, `gapMs` apart, whatever has come to lie there by the second time. */
export async function tapTwice(locator, gapMs) {
  const page = locator.page();
  await page.waitForTimeout(Math.max(0, (lastTaps.get(page)?.t ?? 0) + DOUBLE_TAP.ms - Date.now()));
  const spot = await spotOf(locator);
  await page.evaluate(holdClockAfterTap, gapMs);
  await page.mouse.click(spot.x, spot.y);
  await page.waitForTimeout(gapMs);
  await page.mouse.click(spot.x, spot.y);
  await page.evaluate(() => delete performance.now);
  lastTaps.set(page, { ...spot, t: Date.now() });
  return spot;
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const press = (page, name) => tap(button(page, name));

export const choose = (page, name) => tap(page.getByRole('radio', { name, exact: true }));

export const openTab = (page, name) => tap(page.getByRole('tab', { name, exact: true }));

/** A labelled figure. Its accessible name is "Label: value unit". */
export const figure = (scope, label) => scope.getByRole('group', { name: new RegExp(`^${label}:`) });

export const expectFigure = (scope, label, text) =>
  expect(figure(scope, label)).toHaveAccessibleName(typeof text === 'string' ? `${label}: ${text}` : text);

/** Stops the open trip and saves it, which ends on Trip detail. */
export async function stopAndSave(page, title) {
  await press(page, 'Stop');
  if (title) await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await press(page, 'Save');
  await expect(button(page, 'Back')).toBeVisible();
}
