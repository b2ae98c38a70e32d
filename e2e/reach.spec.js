import { button, expect, expectFigure, openApp, openTab, prepareApp, press, test } from './support/app.js';
import { ride, skipAhead } from './support/ride.js';
import { focusFaults } from './support/tour/checks.js';
import { PHONE_SIZES, resize } from './support/tour/walk.js';

const MAX_TAB_PRESSES = 40;

/** Presses Tab until the control has the focus, which must be plain to see at each stop on the way. */
async function tabTo(control) {
  const page = control.page();
  await expect(control).toBeVisible();
  for (let presses = 0; presses < MAX_TAB_PRESSES; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
    expect(await focusFaults(page)).toEqual([]);
  }
  throw new Error(`Tab never reaches ${control}`);
}

async function pressByKey(control, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function typeInto(page, name, text) {
  await pressByKey(page.getByRole('textbox', { name }), 'ControlOrMeta+a');
  await page.keyboard.type(text);
}

test('a new rider records, saves and finds a trip by keyboard alone', async ({ page }) => {
  await prepareApp(page, { prefs: { disclaimerAcceptedAt: null } });
  await page.goto('/');
  await pressByKey(button(page, 'I understand'));
  await typeInto(page, 'Name', 'Red chair');
  await pressByKey(page.getByRole('radio', { name: 'Manual chair' }), 'Space');
  await expect(page.getByRole('radio', { name: 'No battery' })).toBeChecked();
  await pressByKey(button(page, 'Add device'));

  await pressByKey(button(page, 'Start'), 'Space');
  await expect(button(page, 'Pause')).toBeFocused();
  await ride(page, { metres: 100 });
  await pressByKey(button(page, 'Add observation'));
  await expect(page.getByRole('heading', { name: 'Add observation' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Add observation')).toBeFocused();
  await page.keyboard.press('Enter');
  await typeInto(page, 'Note', 'High kerb');
  await pressByKey(button(page, 'Kerb'));
  await pressByKey(button(page, 'Pause'));
  await pressByKey(button(page, 'Resume'));
  await expect(button(page, 'Pause')).toBeFocused();
  await ride(page, { metres: 100 });

  await pressByKey(button(page, 'Stop'));
  await typeInto(page, 'Title', 'No hands');
  await pressByKey(button(page, 'Save'));
  await expect(page.getByText('High kerb')).toBeVisible();
  await pressByKey(button(page, 'Zoom in'));
  await pressByKey(button(page, 'Back'));
  await pressByKey(page.getByRole('tab', { name: 'Trips' }));
  await pressByKey(button(page, /^No hands.*Red chair/));
  await expectFigure(page, 'Distance', /0\.(19|20|21) km/);
});

for (const textScale of [1, 2]) {
  test(`the main controls stay in place through a trip, at ${100 * textScale}% text`, async ({ page }) => {
    async function placesOf(...names) {
      const places = [];
      for (const size of Object.values(PHONE_SIZES)) {
        await resize(page, size);
        for (const name of names) places.push(await button(page, name).boundingBox());
      }
      return places;
    }
    // Start gives part of its width to Stop.
    const cornerOf = ({ x, y }) => ({ x, y });

    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openApp(page, { textScale });
    const before = await placesOf('Start');
    await press(page, 'Start');
    const started = await placesOf('Pause');
    expect(started.map(cornerOf)).toEqual(before.map(cornerOf));

    const waiting = await placesOf('Add observation', 'Pause', 'Stop');
    await skipAhead(page, 5000);
    await ride(page, { metres: 60 });
    expect(await placesOf('Add observation', 'Pause', 'Stop')).toEqual(waiting);
    await press(page, 'Pause');
    expect(await placesOf('Add observation', 'Resume', 'Stop')).toEqual(waiting);
  });
}

test('a half-typed date is pointed out, not taken for no date', async ({ page }) => {
  await openApp(page);
  await press(page, 'Start');
  await press(page, 'Stop');
  await press(page, 'Save');
  await press(page, 'Back');
  await openTab(page, 'Trips');
  await press(page, 'Filter');
  await page.getByLabel('First day', { exact: true }).pressSequentially('11');
  await page.getByRole('heading', { name: 'Filter trips' }).click();
  await press(page, 'Show trips');
  await expect(page.getByRole('alert')).toContainText('Choose a date');
  await press(page, 'Clear First day');
  await press(page, 'Show trips');
  await expect(page.getByRole('dialog')).toBeHidden();
});
