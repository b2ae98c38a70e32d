import { synthesise } from '../../scripts/sounds/synthesise.js';
import { encodeWav } from '../../scripts/sounds/wav.js';
import { press } from './app.js';

// The browser's own players do the playing. This only notes what each one reports.
function runInPage() {
  const watched = new WeakSet();
  const { play } = HTMLMediaElement.prototype;
  window.audioLog = [];
  HTMLMediaElement.prototype.play = function () {
    const name = this.src.startsWith('blob:') ? 'music' : this.src.match(/\/(\w+)\.[^/]*wav/)[1];
    if (name === 'music') window.musicElement = this;
    for (const type of watched.has(this) ? [] : ['playing', 'pause', 'volumechange', 'emptied']) {
      this.addEventListener(type, () => window.audioLog.push({ name, type, volume: this.volume }));
    }
    watched.add(this);
    return play.call(this);
  };
}

/** Call it before the app opens. */
export const listenToAudio = (page) => page.addInitScript(runInPage);

/** Waits for a sound's player to report `playing`, or `emptied` once it is over. */
export const waitForReport = (page, name, type) =>
  page.waitForFunction(
    (wanted) => window.audioLog.some((report) => `${report.name} ${report.type}` === wanted),
    `${name} ${type}`,
  );

export const audioLog = (page) => page.evaluate(() => window.audioLog);

/** `{ name, volume }` for each awareness sound that has begun to play. */
export async function heardSounds(page) {
  const starts = (await audioLog(page)).filter(({ name, type }) => type === 'playing' && name !== 'music');
  return starts.map(({ name, volume }) => ({ name, volume }));
}

export const musicState = (page) =>
  page.evaluate(() => {
    const { duration, currentTime, paused, volume } = window.musicElement ?? {};
    return { duration, currentTime, paused, volume };
  });

/** A real WAV file of one held note. */
export function audioFile(name, lengthSec) {
  const rateHz = 8000;
  const voice = { partials: [[1, 1]], attackSec: 0.1 };
  const notes = [{ hz: 440, atSec: 0, lengthSec: lengthSec - 0.1 }];
  const samples = synthesise({ voice, notes, rateHz, leadInSec: 0, lufs: -30, totalSec: lengthSec });
  return { name, mimeType: 'audio/wav', buffer: encodeWav(samples, rateHz) };
}

/** From the Music screen. */
export async function importAudio(page, ...files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Import audio files')]);
  await chooser.setFiles(files);
}
