// Each check gives a sentence for each fault that it finds on the page as it stands.
import { AxeBuilder } from '@axe-core/playwright';
import { button } from '../app.js';
import { findLayoutFaults } from './layoutFaults.js';
import { LONG_NAMES } from './records.js';

// Not the app's own tokens, so that shrinking those fails here.
const TARGET_PX = { any: 48, main: 64, mainGap: 20 };

const VERDICTS = /\b(?:(?:in)?accessible|(?:un)?safe(?:r|st|ly)?|wheelchair.friendly|step.free)\b/gi;

/** All of axe's usual rules, with its rule for target size, and 7:1 text in high contrast. */
export async function axeFaults(page, theme) {
  const rules = {
    'target-size': { enabled: true },
    'color-contrast-enhanced': { enabled: theme === 'highContrast' },
  };
  // It would otherwise load all of axe into the page again, twice for each run.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // Its other mode opens a second page for each run, for frames that this app does not have.
  const axe = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ rules, resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Small, clipped or overlapping controls and words. Only a rider's own long name may be cut short. */
export const layoutFaults = (page) =>
  page.evaluate(findLayoutFaults, { minTargetPx: TARGET_PX.any, mayBeShortened: Object.values(LONG_NAMES) });

/** Words, shown or spoken, that would judge a route for the rider. */
export async function wordingFaults(page) {
  const words = await page.evaluate(() => {
    const spoken = [...document.querySelectorAll('[aria-label]')].map(({ ariaLabel }) => ariaLabel);
    return [document.body.innerText, ...spoken].join('\n');
  });
  return (words.match(VERDICTS) ?? []).map((word) => `It says “${word}”`);
}

const gapBetween = (a, b) =>
  Math.max(b.x - a.x - a.width, a.x - b.x - b.width, b.y - a.y - a.height, a.y - b.y - b.height);

function sightOf(element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  const isInSight = [y + 2, y + height - 2].every((edgeY) =>
    element.contains(document.elementFromPoint(x + width / 2, edgeY)),
  );
  return { x, y, width, height, isInSight };
}

/** The buttons of these names are for use on the move: high, well apart and in sight without scrolling. */
export async function mainControlFaults(page, names) {
  const front = page.locator('[role=dialog], [role=main]').filter({ visible: true }).last();
  const boxes = await Promise.all(names.map((name) => button(front, name).evaluate(sightOf)));
  const faults = [];
  for (const [i, box] of boxes.entries()) {
    if (Math.round(box.height) < TARGET_PX.main) faults.push(`“${names[i]}” is only ${box.height} high`);
    if (!box.isInSight) faults.push(`“${names[i]}” is out of sight`);
    for (const [j, earlier] of boxes.slice(0, i).entries()) {
      if (Math.round(gapBetween(earlier, box)) < TARGET_PX.mainGap)
        faults.push(`“${names[i]}” is too near “${names[j]}”`);
    }
  }
  return faults;
}

/** On Record, with no sheet over it: nothing scrolls, and every control and figure is clear of the `insets`. */
export const glanceFaults = (page, insets) =>
  page.evaluate(({ top = 0, right = 0, bottom = 0, left = 0 }) => {
    const title = [...document.querySelectorAll('h1')].find(({ textContent }) => textContent === 'Record');
    if (!title?.checkVisibility() || title.closest('[inert], [aria-hidden=true]')) return [];
    const parts = [...title.parentElement.querySelectorAll('*')].filter((part) => !part.closest('[inert]'));
    const scrolls = (part) =>
      /auto|scroll/.test(getComputedStyle(part).overflowY) && part.scrollHeight > part.clientHeight + 1;
    function isOutside(part) {
      const box = part.getBoundingClientRect();
      const margins = [
        box.top - top,
        box.left - left,
        innerWidth - right - box.right,
        innerHeight - bottom - box.bottom,
      ];
      return part.matches('button, [role=group], [role=status]') && margins.some((margin) => margin < -1);
    }
    const boxOf = (selector) => title.parentElement.querySelector(selector).getBoundingClientRect();
    const isSlotCovered = boxOf('[data-testid=message]').top < boxOf('[role=status]').bottom;
    return [
      ...(isSlotCovered ? ['The message slot runs into the top row'] : []),
      ...parts.filter(scrolls).map(() => 'Record needs scrolling'),
      ...parts.filter(isOutside).map(({ ariaLabel }) => `“${ariaLabel}” is outside the safe area`),
    ];
  }, insets);

/** What has the keyboard's focus must be ringed, and not hidden behind anything. */
export const focusFaults = (page) =>
  page.evaluate(() => {
    const focused = document.activeElement;
    // Past the last control, the focus leaves the page.
    if (focused === document.body) return [];
    const name = `“${focused.ariaLabel ?? focused.textContent.slice(0, 40)}”`;
    const { outlineStyle, outlineWidth } = getComputedStyle(focused);
    const { x, y, width, height } = focused.getBoundingClientRect();
    const isInSight = [y + 2, y + height - 2].some((edgeY) =>
      focused.contains(document.elementFromPoint(x + width / 2, edgeY)),
    );
    return [
      (outlineStyle === 'none' || parseFloat(outlineWidth) === 0) && `${name} has no focus ring`,
      !isInSight && `${name} has the focus out of sight`,
    ].filter(Boolean);
  });
