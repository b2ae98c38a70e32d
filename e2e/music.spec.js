import { button, expect, expectFigure, openApp, openTab, press, tap, test } from './support/app.js';
import { audioFile, audioLog, heardSounds, importAudio, listenToAudio, musicState } from './support/audio.js';
import { ride } from './support/ride.js';

const player = (page) => page.getByRole('region', { name: 'Player' });
const expectMusic = (page, state) => expect.poll(() => musicState(page)).toMatchObject(state);

async function openMusicFromSettings(page) {
  await openTab(page, 'Settings');
  await tap(page.getByRole('button', { name: 'Music Play your own' }));
}

async function importAndPlay(page, ...files) {
  await importAudio(page, ...files);
  await expect(page.getByText(/tracks? added/)).toBeVisible();
  await press(page, 'Play music');
}

async function dragToMiddle(slider) {
  const { mouse } = slider.page();
  const { x, y, width, height } = await slider.boundingBox();
  await mouse.move(x + 10, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2, { steps: 5 });
  // The time follows the finger before it lets go.
  await expect(slider).toHaveAttribute('aria-valuetext', /^(0:5[89]|1:0[012]) of 2:00/);
  await mouse.up();
}

const storedCopies = (page) =>
  page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('music');
    return (await Array.fromAsync(folder.keys())).length;
  });

test.beforeEach(({ page }) => listenToAudio(page));

test('acceptance 11: the second track plays from its midpoint, and recording is unaffected', async ({
  page,
}) => {
  await openApp(page);
  await press(page, 'Start');
  await ride(page, { metres: 100 });
  await press(page, 'Music');
  await importAndPlay(page, audioFile('First.wav', 60), audioFile('Second.wav', 120));
  await expectMusic(page, { duration: 60, paused: false });

  await press(page, 'Next track');
  await expectMusic(page, { duration: 120, paused: false });
  await expect(player(page)).toContainText('Second');
  await dragToMiddle(page.getByRole('slider', { name: 'Position in track' }));
  const seeked = await page.waitForFunction(
    () => window.musicElement.currentTime > 58 && window.musicElement.currentTime,
  );
  const currentTime = await seeked.jsonValue();
  expect(currentTime).toBeLessThan(64);

  await ride(page, { metres: 100 });
  await press(page, 'Back');
  await ride(page, { metres: 100 });
  await expectFigure(page, 'Distance', '0.30 km');
  await expect(button(page, 'Pause')).toBeVisible();
  await expect.poll(async () => (await musicState(page)).currentTime).toBeGreaterThan(currentTime + 1);
});

test('two overlapping sounds lower the music, never stop it, and leave its volume as it was', async ({
  page,
}) => {
  await openApp(page, { prefs: { soundsOn: true } });
  await press(page, 'Music');
  await importAndPlay(page, audioFile('Song.wav', 120));
  await press(page, 'Back');
  await expectMusic(page, { paused: false, volume: 1 });

  // From within the page, so that the bell falls within the first sound on a slow machine too.
  const ringing = page.evaluate(async () => {
    while (!window.audioLog.some(({ name, type }) => name === 'start' && type === 'playing'))
      await new Promise(requestAnimationFrame);
    document.querySelector('[aria-label="Ring bell"]').click();
  });
  await Promise.all([ringing, press(page, 'Start')]);
  await expect.poll(() => heardSounds(page)).toHaveLength(2);
  await expectMusic(page, { paused: false, volume: 1 });

  const reports = (await audioLog(page)).filter(({ name }) => name === 'music');
  expect(reports.map(({ type, volume }) => `${type} ${volume}`)).toEqual([
    'playing 1',
    'volumechange 0.2',
    'volumechange 1',
  ]);
});

test('the playlist moves on by itself, and the buttons step through a track', async ({ page }) => {
  await openApp(page);
  await openMusicFromSettings(page);
  await importAndPlay(page, audioFile('Short.wav', 1), audioFile('Long.wav', 90), audioFile('Last.wav', 30));
  await expectMusic(page, { duration: 90, paused: false });
  await press(page, 'Pause music');
  const slider = page.getByRole('slider', { name: 'Position in track' });
  await slider.fill('20');
  await expect(slider).toHaveAttribute('aria-valuetext', '0:20 of 1:30');
  await press(page, 'Forward 15 seconds');
  await expectMusic(page, { currentTime: 35, paused: true });
  await press(page, 'Rewind 15 seconds');
  await expectMusic(page, { currentTime: 20, paused: true });
});

test('a bad file is named, the others outlive a restart, and deleting removes the copy', async ({ page }) => {
  await openApp(page);
  await openMusicFromSettings(page);
  await expect(page.getByText(/No music yet/)).toBeVisible();
  const broken = { name: 'Broken.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('not audio') };
  await importAudio(page, audioFile('Café <b>.wav', 20), broken, audioFile('Other.wav', 40));
  await expect(page.getByText('Broken.mp3 was not added')).toBeVisible();
  await expect(page.getByText('2 tracks added')).toBeVisible();
  expect(await storedCopies(page)).toBe(2);

  await page.reload();
  await openMusicFromSettings(page);
  await tap(page.getByRole('button', { name: /^Other/ }));
  await expectMusic(page, { duration: 40, paused: false });
  await press(page, 'Delete Other');
  await press(page, 'Delete');
  await expectMusic(page, { paused: true });
  await expect(player(page)).toContainText('Café <b>');
  await expect.poll(() => storedCopies(page)).toBe(1);
});
