import { button, choose, expect, openApp, openTab, press, stopAndSave, tap, test } from './support/app.js';
import { heardSounds, listenToAudio } from './support/audio.js';
import { ALOUD, ride } from './support/ride.js';

const SOUNDS_AHEAD = { soundsOn: true, tripSoundsOn: false, slopeSoundsOn: false, speakAheadOn: false };
const QUICKLY = { mps: 4 };

const cuesHeard = async (page) => (await heardSounds(page)).map(({ name }) => name);
const message = (page) => page.getByTestId('message');

/** Starts a trip at the foot of the test's street. The page's rider is put back there by a reload. */
async function startAgain(page) {
  await page.evaluate(() => {
    const rider = JSON.parse(sessionStorage.getItem('rideBench'));
    sessionStorage.setItem('rideBench', JSON.stringify({ ...rider, eastM: 0, altM: 50 }));
  });
  await page.reload();
  await press(page, 'Start');
}

async function deleteShownTrip(page) {
  await press(page, 'Delete trip');
  await press(page, 'Delete');
}

test('a hill and a kerb are told on the next trip, and not once those trips are deleted', async ({
  page,
}) => {
  await listenToAudio(page);
  await openApp(page, { prefs: SOUNDS_AHEAD });
  await press(page, 'Start');
  await ride(
    page,
    { metres: 200, ...QUICKLY },
    { metres: 120, gradePct: 8, ...QUICKLY },
    { metres: 120, ...QUICKLY },
  );
  await press(page, 'Add observation');
  await press(page, 'Kerb');
  await ride(page, { metres: 40, ...QUICKLY });
  await stopAndSave(page, 'First');
  await press(page, 'Back');
  await openTab(page, 'Trips');
  await press(page, 'Activity map');
  await choose(page, 'How steep');
  await expect(button(page, /^Slope, about [78]%/)).toBeVisible();
  expect(await cuesHeard(page)).toEqual([]);

  await startAgain(page);
  await ride(page, { metres: 160, ...QUICKLY, ...ALOUD });
  await expect(message(page)).toContainText(/Steep climb ahead, about [78]% for 1[123]0 m/);
  await expect.poll(() => cuesHeard(page)).toEqual(['climbAhead']);
  await ride(page, { metres: 240, ...QUICKLY, ...ALOUD });
  await expect(message(page)).toContainText(/You noted a kerb \d0 m ahead/);
  await expect.poll(() => cuesHeard(page)).toEqual(['climbAhead', 'notedAhead']);
  await tap(message(page).getByRole('button', { name: 'Silence' }));
  await press(page, 'Silence this place');
  await stopAndSave(page, 'Second');
  await deleteShownTrip(page);

  await openTab(page, 'Trips');
  await press(page, 'Activity map');
  await choose(page, 'Observations');
  await press(page, /^Kerb.*Silenced/);
  await press(page, 'Tell me again');
  await expect(button(page, /^Kerb.*earlier trips/)).toBeVisible();
  await press(page, 'Back');
  await press(page, /^First/);
  await deleteShownTrip(page);
  await expect(page.getByText('No trips yet')).toBeVisible();

  await startAgain(page);
  await ride(page, { metres: 440, ...QUICKLY, ...ALOUD });
  expect(await cuesHeard(page)).toEqual([]);
});
