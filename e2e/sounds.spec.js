import { SOUNDS } from '../src/logic/sounds/catalogue.js';
import { button, expect, openApp, openTab, press, tap, test } from './support/app.js';
import { heardSounds, listenToAudio, waitForReport } from './support/audio.js';
import { ALOUD, ride } from './support/ride.js';

const SLOPES_ONLY = { soundsOn: true, tripSoundsOn: false };

const namesHeard = async (page) => (await heardSounds(page)).map(({ name }) => name);
const flip = (page, name) => tap(page.getByRole('switch', { name }));

async function openSounds(page) {
  await openTab(page, 'Settings');
  await tap(page.getByRole('button', { name: 'Awareness sounds' }));
}

const rideOverHills = (page, ...grades) =>
  ride(
    page,
    ...grades.flatMap((gradePct) => [
      { metres: 100, ...ALOUD },
      { metres: 80, gradePct, ...ALOUD },
    ]),
  );

test.beforeEach(({ page }) => listenToAudio(page));

test('a hill chimes once, at the volume chosen on the sounds screen', async ({ page }) => {
  await openApp(page);
  await openSounds(page);
  await flip(page, 'Play sounds');
  await flip(page, 'Trip controls');
  await page.getByRole('slider', { name: 'Volume' }).fill('40');
  await expect.poll(() => heardSounds(page)).toEqual([{ name: 'volumeSample', volume: 0.4 }]);
  await press(page, 'Back');
  await openTab(page, 'Record');
  await press(page, 'Start');

  await rideOverHills(page, 8);
  await expect(page.getByText(/Steep climb/)).toBeVisible();
  await expect.poll(() => namesHeard(page)).toContain('climb');
  await rideOverHills(page, -8);
  await expect
    .poll(async () => (await heardSounds(page)).slice(1))
    .toEqual([
      { name: 'climb', volume: 0.4 },
      { name: 'descent', volume: 0.4 },
    ]);
});

test('with sounds off, as on a new install, nothing plays but the bell', async ({ page }) => {
  await openApp(page);
  await press(page, 'Start');
  await rideOverHills(page, 8);
  await expect(page.getByText(/Steep climb/)).toBeVisible();
  await press(page, 'Pause');
  await press(page, 'Ring bell');
  await expect.poll(() => namesHeard(page)).toEqual(['bell']);
});

test('the bell needs no trip, and one tap on Record mutes the rest', async ({ page }) => {
  await openApp(page, { prefs: { soundsOn: true } });
  await press(page, 'Ring bell');
  await expect.poll(() => namesHeard(page)).toEqual(['bell']);
  await waitForReport(page, 'bell', 'emptied');
  await press(page, 'Start');
  await expect.poll(() => namesHeard(page)).toEqual(['bell', 'start']);
  await press(page, 'Mute sounds');
  await expect(button(page, 'Turn sounds on')).toBeVisible();
  await press(page, 'Pause');
  await expect(button(page, 'Resume')).toBeVisible();
  await press(page, 'Turn sounds on');
  await expect(button(page, 'Mute sounds')).toBeVisible();
  await press(page, 'Resume');
  await expect.poll(() => namesHeard(page)).toEqual(['bell', 'start', 'resume']);
});

test('a higher threshold lets a gentler hill pass', async ({ page }) => {
  await openApp(page, { prefs: SLOPES_ONLY });
  await openSounds(page);
  await page.getByRole('slider', { name: 'Chime from a grade of' }).fill('9');
  await press(page, 'Steeper');
  await expect(page.getByText('10%', { exact: true })).toBeVisible();
  await press(page, 'Back');
  await openTab(page, 'Record');
  await press(page, 'Start');
  await rideOverHills(page, 8, -13);
  await expect.poll(() => namesHeard(page)).toEqual(['descent']);
});

test('every sound has a preview that the browser really plays', async ({ page }) => {
  await openApp(page);
  await openSounds(page);
  await expect(page.getByText(/misses short ramps and kerbs/)).toBeVisible();
  const previews = await page.getByRole('button', { name: /: hear / }).all();
  for (const [i, preview] of previews.entries()) {
    await tap(preview);
    await expect.poll(() => namesHeard(page)).toHaveLength(i + 1);
  }
  expect((await namesHeard(page)).sort()).toEqual(Object.keys(SOUNDS).sort());
});
