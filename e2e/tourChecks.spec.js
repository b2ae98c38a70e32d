// Spoils a real screen in one way at a time, to show that each of the tour's checks can fail.
import { button, expect, openApp, test } from './support/app.js';
import {
  axeFaults,
  focusFaults,
  glanceFaults,
  layoutFaults,
  mainControlFaults,
  wordingFaults,
} from './support/tour/checks.js';

const mainFaults = (page) => mainControlFaults(page, ['Try a demo ride', 'Start']);
const notchFaults = (page) => glanceFaults(page, { top: 10 });
const enhancedFaults = (page) => axeFaults(page, 'highContrast');

const START = '[aria-label=Start]';
const MUSIC = '[aria-label=Music]';
const DEMO_WORDS = '[aria-label="Try a demo ride"] > :last-child';

const styled = (selector, css) => (page) =>
  page.locator(selector).evaluate((element, text) => (element.style.cssText += text), css);
const named = (name) => (page) =>
  page.locator(MUSIC).evaluate((element, text) => (element.ariaLabel = text), name);
const filled = (selector, html) => (page) =>
  page.locator(selector).evaluate((element, text) => (element.innerHTML = text), html);

const SPOILINGS = [
  [axeFaults, named(''), /^button-name/],
  [axeFaults, styled(DEMO_WORDS, 'color: #444'), /^color-contrast:/],
  [enhancedFaults, styled(DEMO_WORDS, 'color: #999'), /^color-contrast-enhanced/],
  [layoutFaults, styled(MUSIC, 'min-height: 0; height: 47px'), /“Music” is only 48 by 47/],
  [layoutFaults, styled(MUSIC, 'left: 30px'), /“Music” is clipped/],
  [layoutFaults, styled(MUSIC, 'right: 30px'), /“.*” overlaps “Music”/],
  [layoutFaults, filled(MUSIC, ''), /“Music” is blank/],
  [layoutFaults, filled(MUSIC, '<svg><path d="M0 NaN"/></svg>'), /A drawing is blank/],
  [layoutFaults, styled(DEMO_WORDS, 'width: 30px'), /“demo”.* is broken across lines/],
  [layoutFaults, styled(DEMO_WORDS, 'height: 4px; overflow: hidden'), /“demo”.* is clipped/],
  [layoutFaults, styled(DEMO_WORDS, 'top: 36px'), /“demo”.* spills out of its control/],
  [mainFaults, styled(START, 'min-height: 63px'), /“Start” is only 63 high/],
  [mainFaults, styled(START, 'top: -2px'), /“Start” is too near “Try a demo ride”/],
  [mainFaults, styled(START, 'top: 100px'), /“Start” is out of sight/],
  [notchFaults, styled(MUSIC, 'top: -10px'), /“Music” is outside the safe area/],
  [notchFaults, styled(DEMO_WORDS, 'height: 4px; overflow: auto'), /Record needs scrolling/],
  [focusFaults, styled(START, 'outline: none'), /“Start” has no focus ring/],
  [focusFaults, styled(START, 'top: 500px'), /“Start” has the focus out of sight/],
  [wordingFaults, filled(DEMO_WORDS, 'A safe route'), /“safe”/],
  [wordingFaults, named('Accessible routes'), /“Accessible”/],
];

test('each check passes Record as it is, and fails it once it is spoilt', async ({ page }) => {
  await openApp(page, { prefs: { theme: 'highContrast' } });
  for (const [check, spoil, fault] of SPOILINGS) {
    await page.reload();
    await button(page, 'Start').press('Shift');
    await expect.poll(() => check(page)).toEqual([]);
    await spoil(page);
    expect.soft(await check(page)).toContainEqual(expect.stringMatching(fault));
  }
});
