import { disk } from '../doubles/expoSqlite';
import { playFor, playingPlayers, speaker } from '../doubles/packages/expo-audio';
import { willPick } from '../doubles/packages/expo-document-picker';
import { File, Paths, storage, wipeFiles } from '../doubles/packages/expo-file-system';
import { freshInstall, killApp } from '../support/phone';
import { listenAfresh } from '../support/sounds';

const library = () => require('../../src/services/music/library');
const playback = () => require('../../src/services/music/playback');
const listTracks = () => require('../../src/services/music/tracks').listTracks();
const titles = async () => (await listTracks()).map(({ title }) => title);
const musicPlayer = () => speaker.players.find(({ source }) => source.uri);

function nowPlaying() {
  const { track, isPlaying, positionSec } = playback().getMusic();
  return [track?.title, isPlaying, positionSec];
}

const song = (name, seconds = 100) => ({ name, content: `audio ${seconds} of ${name}` });

function importFiles(...files) {
  willPick(...files);
  return library().importMusic();
}

beforeEach(() => {
  freshInstall();
  wipeFiles();
  listenAfresh();
});

describe('the library', () => {
  test('a file that cannot be played is named, leaves no copy, and the others import', async () => {
    const broken = { name: 'notes.mp3', content: 'a shopping list' };
    const result = await importFiles(song('Mr. Blue <b>.MP3', 61), broken, song('Café'));
    expect(result).toEqual({
      addedCount: 2,
      refused: [{ name: 'notes.mp3', reason: expect.stringMatching(/damaged/) }],
    });
    killApp();
    const tracks = await listTracks();
    expect(tracks).toMatchObject([
      { title: 'Mr. Blue <b>', durationSec: 61, fileName: expect.stringMatching(/^[\w-]+\.mp3$/) },
      { title: 'Café', durationSec: 100 },
    ]);
    expect([...storage.files.keys()]).toEqual(
      tracks.map(({ fileName }) => `file:///documents/music/${fileName}`),
    );
    expect(speaker).toMatchObject({ players: [], heard: [] });
  });

  test('the same file is added once under any name, and another of its name and length is added', async () => {
    const one = song('One.mp3');
    await importFiles(one);
    const other = { ...one, content: one.content.replace('One', 'Uno') };
    const { addedCount, refused } = await importFiles(one, { ...one, name: 'Copy.mp3' }, other, other);
    expect(addedCount).toBe(1);
    expect(refused.map(({ reason }) => reason)).toEqual(
      Array(3).fill('It is already in the playlist, as “One”.'),
    );
    expect([await titles(), storage.files.size]).toEqual([['One', 'One'], 2]);
  });

  test('a full disk is named and leaves no copy', async () => {
    await listTracks();
    disk.isFull = true;
    const { refused } = await importFiles(song('One.mp3'));
    expect(refused[0].reason).toMatch(/not enough free storage/);
    expect(storage.files.size).toBe(0);
  });

  test('deleting the playing track stops it, and removes its copy and any stray one', async () => {
    await importFiles(song('One.mp3'));
    new File(Paths.document, 'music', 'stray.mp3').write('audio 1');
    await playback().playMusic();
    await library().deleteTrack((await listTracks())[0].id);
    expect(nowPlaying()).toEqual([undefined, false, 0]);
    expect([await titles(), storage.files.size, speaker.players]).toEqual([[], 0, []]);
  });
});

describe('playback', () => {
  beforeEach(async () => {
    await importFiles(song('One.mp3'), song('Two.mp3', 200), song('Three.mp3'));
    await playback().playMusic();
  });

  test('one player works through the list with no screen, then rests at the top', async () => {
    await playFor(100);
    expect(nowPlaying()).toEqual(['Two', true, 0]);
    expect(speaker.players).toMatchObject([{ lockScreen: { title: 'Two' }, lockScreenActivations: 1 }]);
    expect(speaker.mode).toMatchObject({ interruptionMode: 'doNotMix', shouldPlayInBackground: true });
    await playFor(200);
    await playFor(100);
    expect(nowPlaying()).toEqual(['One', false, 0]);
    expect(playingPlayers()).toEqual([]);
  });

  test('an end that is reported twice skips no track', async () => {
    musicPlayer().report({ didJustFinish: true });
    await playFor(100);
    expect(nowPlaying()).toEqual(['Two', true, 0]);
  });

  test('skip and seek stay within the list and the track', async () => {
    const { skipToNext, skipToPrevious, seekMusicTo, pauseMusic } = playback();
    await skipToNext();
    await seekMusicTo(100);
    await playFor(1);
    expect(nowPlaying()).toEqual(['Two', true, 101]);
    await skipToPrevious();
    expect(nowPlaying()).toEqual(['Two', true, 0]);
    await seekMusicTo(200);
    await playFor(0);
    expect(nowPlaying()).toEqual(['Three', true, 0]);
    await pauseMusic();
    await skipToNext();
    expect(nowPlaying()).toEqual(['One', false, 0]);
    await skipToPrevious();
    expect(nowPlaying()).toEqual(['Three', false, 0]);
  });

  test('seeking past the end of the last track ends the playlist, as playing to its end does', async () => {
    await playback().playTrack((await listTracks())[2]);
    await playback().seekMusicTo(100);
    await playFor(1);
    expect(nowPlaying()).toEqual(['One', false, 0]);
    expect(playingPlayers()).toEqual([]);
  });

  test('a pause and a resume from the lock screen are followed', async () => {
    musicPlayer().pause();
    await playFor(0);
    expect(nowPlaying()).toEqual(['One', false, 0]);
    musicPlayer().play();
    await playFor(5);
    expect(nowPlaying()).toEqual(['One', true, 5]);
  });

  test('a track whose copy has gone is named and passed over', async () => {
    new File(Paths.document, 'music', (await listTracks())[1].fileName).delete();
    await playFor(100);
    expect(nowPlaying()).toEqual(['Three', true, 0]);
    expect(playback().getMusic().problem).toBe('“Two” could not be played.');
  });

  test('a refusal to play is shown, and the next try works', async () => {
    await playback().pauseMusic();
    speaker.isRefusing = true;
    await playback().playMusic();
    expect(playback().getMusic()).toMatchObject({ isPlaying: false, problem: '“One” could not be played.' });
    speaker.isRefusing = false;
    await playback().playMusic();
    expect(playback().getMusic()).toMatchObject({ isPlaying: true, problem: null });
  });

  describe('under awareness sounds', () => {
    const chime = (sound) =>
      require('../../src/services/audio/sounds').playSounds([{ t: Date.now(), sound, gradePct: 8 }]);

    beforeEach(() => require('../../src/services/prefs').changePrefs({ soundsOn: true }));
    afterEach(() => jest.restoreAllMocks());

    test('two overlapping sounds lower it, never stop it, and leave its volume as it was', async () => {
      await chime('gpsBack');
      await playFor(0.6);
      await chime('climb');
      await playFor(0.6);
      expect(musicPlayer()).toMatchObject({ volume: 0.2, playing: true });
      await playFor(0.6);
      expect(musicPlayer()).toMatchObject({ volume: 1, playing: true });
      expect(speaker.heard.map(({ mode }) => mode.interruptionMode)).toEqual(Array(3).fill('doNotMix'));
    });

    test('a sound that never reports its end does not leave it lowered', async () => {
      await chime('climb');
      jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 4000);
      musicPlayer().advance(4);
      await playFor(0);
      expect(musicPlayer().volume).toBe(1);
    });

    test('once it is paused, a sound lowers other apps and does not stop them', async () => {
      await playback().pauseMusic();
      await chime('climb');
      expect(speaker.mode.interruptionMode).toBe('duckOthers');
    });
  });
});
