import path from 'node:path';
import { expect } from '../app.js';
import { axeFaults, glanceFaults, layoutFaults, mainControlFaults, wordingFaults } from './checks.js';

const WALK_TIMEOUT_MS = 150_000;
const STEP_TIMEOUT_MS = 20_000;

// Text is at its tightest at 125%, just before icons give up their room, and at 200%.
const LOOKS = [
  { theme: 'dark', textScale: 1 },
  { theme: 'light', textScale: 2 },
  { theme: 'highContrast', textScale: 1.25 },
];

export const PHONE_SIZES = {
  narrow: { width: 320, height: 568 },
  landscape: { width: 667, height: 375 },
  tablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
};

/** Runs in the page. Views measure themselves and draw again, so this waits for a few frames of no change. */
async function settle() {
  const [QUIET_FRAMES, MAX_FRAMES] = [3, 15];
  let quietFrames = 0;
  // The app learns of new insets at the end of a transition.
  await Promise.allSettled(
    document
      .getAnimations()
      .filter((one) => one instanceof CSSTransition)
      .map(({ finished }) => finished),
  );
  const observer = new MutationObserver(() => (quietFrames = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frame = 0; frame < MAX_FRAMES && quietFrames++ < QUIET_FRAMES; frame++)
    await new Promise(requestAnimationFrame);
  observer.disconnect();
}

const devToolsOf = new WeakMap();

/** `insets` are what a notch and a home bar take. */
export async function resize(page, { width, height, insets }) {
  if (!devToolsOf.has(page)) devToolsOf.set(page, await page.context().newCDPSession(page));
  await Promise.all([
    devToolsOf.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets: { ...insets } }),
    page.setViewportSize({ width, height }),
  ]);
  await page.evaluate(settle);
}

/** What is wrong with the layout as it stands, in a window of that `size`. */
export async function faultsAt(page, size, main = []) {
  const checks = [layoutFaults(page), mainControlFaults(page, main), glanceFaults(page, size.insets ?? {})];
  return (await Promise.all(checks)).flat();
}

export async function takePicture(page, name) {
  const folder = process.env.TOUR_PICTURES;
  if (folder) await page.screenshot({ path: path.join(folder, `${name}.png`) });
}

/** The window ends at the last of `sizes`, which is where axe looks and the tour goes on. */
async function inspect(page, { name, main, theme, sizes }) {
  const faults = [];
  for (const [sizeName, size] of Object.entries(sizes)) {
    await resize(page, size);
    const found = await faultsAt(page, size, main);
    faults.push(...found.map((fault) => `${sizeName}: ${fault}`));
    await takePicture(page, `${theme}/${sizeName}/${name}`);
  }
  faults.push(...(await wordingFaults(page)), ...(await axeFaults(page, theme)));
  return faults.map((fault) => `${name}, ${fault}`);
}

/**
 * Declares a test for each chapter in each look. A chapter calls `stopAt(name, sign, main)` at all that it
 * reaches: `sign` is a text or locator that shows it has arrived, and `main` names its main controls.
 */
export function walkTour(test, chapters, sizes) {
  for (const { theme, textScale } of LOOKS) {
    for (const [title, chapter] of Object.entries(chapters)) {
      test(`tour: ${title}, ${theme} theme, ${100 * textScale}% text`, async ({ page, appUrl }) => {
        test.setTimeout(WALK_TIMEOUT_MS);
        page.setDefaultTimeout(STEP_TIMEOUT_MS);
        await page.emulateMedia({ reducedMotion: 'reduce' });

        async function stopAt(name, sign, main = []) {
          const locator = sign.waitFor ? sign : page.getByText(sign);
          await expect(locator.filter({ visible: true }).first()).toBeVisible();
          // A page's body is drawn in slices, after its title.
          await page.evaluate(
            () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 3000 })),
          );
          expect.soft(await inspect(page, { name, main, theme, sizes })).toEqual([]);
        }

        await chapter({ page, stopAt, look: { url: appUrl, prefs: { theme }, textScale } });
      });
    }
  }
}
