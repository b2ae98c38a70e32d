import {
  button,
  choose,
  expect,
  expectFigure,
  openApp,
  openTab,
  press,
  stopAndSave,
  tap,
  tapTwice,
  test,
} from './support/app.js';
import { audioFile, importAudio } from './support/audio.js';
import { addChair } from './support/monitor.js';
import { ride, skipAhead, stand } from './support/ride.js';
import { PHONE_SIZES, resize, takePicture } from './support/tour/walk.js';

const SLOW_MS = 550;

const status = (page) => page.getByRole('status');
const sheet = (page, name) => page.getByRole('dialog', { name });
const slot = (page) => page.getByTestId('message');

async function expectClearOf({ x, y }, control) {
  const box = await control.boundingBox();
  expect(x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height).toBe(false);
}

async function startAndRide(page, metres) {
  await press(page, 'Start');
  await ride(page, { metres });
}

test.beforeEach(({ page }) => openApp(page));

test('a slow double tap on Start, Add observation or Stop acts once', async ({ page }) => {
  await tapTwice(button(page, 'Start'), SLOW_MS);
  await tapTwice(button(page, 'Add observation'), SLOW_MS);
  await expect(sheet(page, 'Add observation')).toBeVisible();
  await press(page, 'Cancel');
  await expect(status(page)).toContainText('Recording');

  for (const size of [PHONE_SIZES.landscape, PHONE_SIZES.phone]) {
    await resize(page, size);
    const spot = await tapTwice(button(page, 'Stop'), SLOW_MS);
    await expect(sheet(page, 'Save this trip')).toBeVisible();
    await expectClearOf(spot, button(page, 'Save'));
    await press(page, 'Keep recording');
  }

  await press(page, 'Stop');
  await press(page, 'Discard');
  await press(page, 'Keep it');
  await press(page, 'Discard');
  await press(page, 'Discard trip');
  await expect(status(page)).toContainText('Ready');
});

test('a bin tapped twice deletes nothing, and its question opens clear of the finger', async ({ page }) => {
  await press(page, 'Music');
  await importAudio(
    page,
    ...[...'ABCDEFGHIJKL'].map((name) => audioFile(`${name}.wav`, 1 + name.charCodeAt(0) / 100)),
  );
  await expect(button(page, 'Delete L')).toBeVisible();
  // First find where the final button usually is, then tap the bin that lies there.
  await button(page, 'Delete A').press('Enter');
  const final = page.getByRole('dialog').getByRole('button').first();
  const usual = await final.boundingBox();
  await page.keyboard.press('Escape');
  const bin = button(page, 'Delete H');
  await bin.evaluate((element, y) => {
    let list = element;
    while (list.scrollHeight <= list.clientHeight + 100) list = list.parentElement;
    list.scrollTop += element.getBoundingClientRect().y - y;
  }, usual.y);
  const spot = await tapTwice(bin, SLOW_MS);
  expect(Math.abs(spot.y - usual.y - usual.height / 2)).toBeLessThan(usual.height / 2);
  await expectClearOf(spot, final);
  await takePicture(page, 'slips/raised question');
  await press(page, 'Cancel');
  await expect(bin).toBeVisible();
});

test('a forgotten Stop ends the trip where the riding ended, unless the rest is kept', async ({ page }) => {
  await startAndRide(page, 240);
  for (let rests = 0; rests < 18; rests++) {
    await stand(page, 4);
    await skipAhead(page, 600);
  }
  await stand(page, 10);
  await expect(slot(page)).toContainText('Your trip is still open');
  await press(page, 'Stop');
  const saving = sheet(page, 'Save this trip');
  await expect(saving).toContainText(/where the riding ended. It leaves out 3 h \d min at rest/);
  await expectFigure(saving, 'Elapsed', /: 2:[01]\d$/);
  await takePicture(page, 'slips/long rest');
  await press(page, 'Keep the rest');
  await expectFigure(saving, 'Elapsed', /: 3:0\d:\d\d$/);
  await press(page, 'Leave out the rest');
  await press(page, 'Save');
  await expectFigure(page, 'Duration', /: 2:[01]\d$/);
});

test('after a forgotten Resume, one tap counts the stretch, also one ridden with the save sheet open', async ({
  page,
}) => {
  await startAndRide(page, 100);
  await press(page, 'Pause');
  await ride(page, { metres: 100 });
  await press(page, 'Resume');
  await expect(slot(page)).toContainText(/Count the 0\.(09|10) km/);
  await press(page, 'Count');
  await expectFigure(page, 'Distance', /0\.(19|20|21) km/);

  await press(page, 'Stop');
  await ride(page, { metres: 100 });
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('You are moving');
  await press(page, 'Keep recording');
  await press(page, 'Leave it out');
  await expect(button(page, 'Count')).toHaveCount(0);
  await stopAndSave(page);
  await expectFigure(page, 'Distance', /0\.(19|20|21) km/);
});

test('a mis-tapped observation is corrected or deleted on the spot', async ({ page }) => {
  await startAndRide(page, 60);
  await press(page, 'Add observation');
  await press(page, 'Ramp');
  await tap(button(slot(page), 'Edit'));
  await choose(page, 'Kerb');
  await page.getByRole('textbox').fill('Too high');
  await press(page, 'Save');

  await press(page, 'Add observation');
  await press(page, 'Obstacle');
  await press(page, 'Add observation');
  await press(page, 'Edit last one');
  await press(page, 'Delete');
  await press(page, 'Delete observation');
  await expect(slot(page)).not.toContainText('Observation added');
  await stopAndSave(page);
  await expect(page.getByText('Too high')).toBeVisible();
  await expect(page.getByText(/Kerb/).first()).toBeVisible();
  await expect(page.getByText(/Ramp|Obstacle/)).toHaveCount(0);
});

test('the save sheet keeps its title and device through Back, Keep recording and a restart', async ({
  page,
}) => {
  const title = page.getByRole('textbox', { name: 'Title' });
  async function expectDraft() {
    await expect(title).toHaveValue('To the pier');
    await expect(page.getByRole('radio', { name: 'Scooter' })).toBeChecked();
  }
  await addChair(page);
  await addChair(page, { name: 'Scooter' });
  await openTab(page, 'Record');
  await startAndRide(page, 40);
  await press(page, 'Stop');
  await title.fill('To the pier');
  await choose(page, 'Scooter');
  await page.keyboard.press('Escape');
  await press(page, 'Stop');
  await expectDraft();
  await press(page, 'Keep recording');
  await press(page, 'Stop');
  await expectDraft();
  await page.reload();
  await expectDraft();
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'To the pier' })).toBeVisible();
  await expect(page.getByText('Scooter').filter({ visible: true }).first()).toBeVisible();
});
