import { playFor, playingPlayers, speaker } from '../doubles/packages/expo-audio';
import { vibrations } from '../doubles/packages/expo-haptics';
import { voice } from '../doubles/packages/expo-speech';
import { freshInstall } from '../support/phone';
import { heardSounds, listenAfresh } from '../support/sounds';

const service = () => require('../../src/services/audio/sounds');
const changePrefs = (fields) => require('../../src/services/prefs').changePrefs(fields);
const announcements = () =>
  require('react-native').AccessibilityInfo.announceForAccessibility.mock.calls.flat();

const FIGURES = { gradePct: 8.2, socPct: 30, count: 1, units: 'metric', elapsedSec: 600 };
const cue = (sound, fields) => ({ t: Date.now(), sound, ...FIGURES, ...fields });
const play = (...sounds) => service().playSounds(sounds.map((sound) => cue(sound)));

let shown;

beforeEach(async () => {
  jest.useFakeTimers();
  freshInstall();
  listenAfresh();
  shown = [];
  service().onCue(({ text }) => shown.push(text));
  await changePrefs({ soundsOn: true, soundVolume: 0.4 });
});

test('a chime plays at the chosen volume, even locked or on silent, and gives the audio back', async () => {
  await play('climb');
  const mode = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' };
  expect(speaker.heard).toEqual([{ source: 'climb', volume: 0.4, mode }]);
  expect(speaker.hasFocus).toBe(true);
  await playFor(2);
  expect(speaker).toMatchObject({ hasFocus: false, players: [] });
});

test('sounds are off on a new install, and a cue is still shown and announced', async () => {
  freshInstall();
  service().onCue(({ text }) => shown.push(text));
  await play('climb');
  expect(heardSounds()).toEqual([]);
  expect(shown).toEqual(['Steep climb, about 8%']);
  expect(announcements()).toEqual(shown);
  expect(vibrations).toEqual([]);
});

test('a kind that is switched off does not silence a lesser one', async () => {
  await changePrefs({ slopeSoundsOn: false });
  await play('climb', 'gpsBack');
  expect(heardSounds()).toEqual(['gpsBack']);
});

test('of one batch only the most important plays, and it is shown last', async () => {
  await play('gpsBack', 'lowBattery', 'climb');
  expect(heardSounds()).toEqual(['lowBattery']);
  expect(shown).toEqual(['GPS signal is back', 'Steep climb, about 8%', 'Battery low: 30% left']);
});

test('a more important sound cuts in, and a lesser one is dropped', async () => {
  await Promise.all([play('gpsBack'), play('climb'), play('monitorLost')]);
  expect(playingPlayers().map(({ source }) => source)).toEqual(['climb']);
  await playFor(2);
  expect(heardSounds()).toEqual(['gpsBack', 'climb']);
});

test('a late batch plays and shows no stale chime, by the clock of the recorder', async () => {
  await service().playSounds([cue('climb', { t: Date.now() - 11_000 })]);
  expect([...heardSounds(), ...shown]).toEqual([]);
  require('../../src/services/clock').setScriptedClock(() => 5000);
  await service().playSounds([cue('descent', { t: 4000 })]);
  expect(heardSounds()).toEqual(['descent']);
});

test('a sound that fails is still shown, holds nothing, and does not block the next', async () => {
  speaker.isRefusing = true;
  await play('lowBattery');
  expect(shown).toHaveLength(1);
  expect(speaker.players).toEqual([]);
  speaker.isRefusing = false;
  await play('pause');
  expect(heardSounds()).toEqual(['pause']);
});

test('neither an unknown sound nor a broken listener reaches the recorder', async () => {
  await expect(play('fanfare')).resolves.toBeUndefined();
  service().onCue(() => {
    throw new Error('broken view');
  });
  await play('climb');
  expect(heardSounds()).toEqual(['climb']);
});

test('a player that never reports its end does not block sounds for good', async () => {
  await play('lowBattery');
  jest.advanceTimersByTime(4000);
  await play('pause');
  expect(playingPlayers().map(({ source }) => source)).toEqual(['pause']);
});

test('a sound that a call interrupts is not left to resume', async () => {
  await play('climb');
  await playFor(0.4);
  playingPlayers()[0].pause();
  await playFor(0);
  expect(speaker.players).toEqual([]);
});

test('muting cuts a sound short', async () => {
  await play('climb');
  await changePrefs({ soundsOn: false });
  expect(speaker).toMatchObject({ hasFocus: false, players: [] });
});

test('the bell rings with sounds off, once for a double tap, and says when it could not', async () => {
  await changePrefs({ soundsOn: false });
  await Promise.all([service().ringBell(), service().ringBell()]);
  expect(heardSounds()).toEqual(['bell']);
  jest.advanceTimersByTime(800);
  await service().ringBell();
  expect(heardSounds()).toEqual(['bell', 'bell']);
  await playFor(2);
  speaker.isRefusing = true;
  await service().ringBell();
  expect(shown.at(-1)).toBe('The bell could not be played');
});

test('vibration is an option that works while muted', async () => {
  await changePrefs({ soundsOn: false, vibrationOn: true });
  await play('climb');
  await play('gpsBack');
  expect(vibrations).toEqual(['warning', 'success']);
});

test('the moving sound is off by default, mixes with other apps, and is shown once', async () => {
  await play('moving');
  expect([...heardSounds(), ...shown]).toEqual([]);
  await changePrefs({ movingSoundOn: true });
  await play('moving');
  await playFor(2);
  await service().playSounds([cue('moving', { isRepeat: true })]);
  expect(speaker.heard.map(({ mode }) => mode.interruptionMode)).toEqual(['mixWithOthers', 'mixWithOthers']);
  expect(shown).toHaveLength(1);
});

describe('spoken progress', () => {
  test('is off by default', async () => {
    await play('progress');
    expect([...heardSounds(), ...announcements()]).toEqual([]);
  });

  async function startSpeaking() {
    await changePrefs({ spokenProgressOn: true });
    await play('progress');
    await playFor(0.3);
    expect(voice.spoken).toEqual([]);
    await playFor(0.7);
    await playFor(0.5);
  }

  test('follows its lead-in, and keeps other apps lowered until it is done', async () => {
    await startSpeaking();
    expect(voice.spoken).toMatchObject([{ text: '1 kilometre in 10 minutes. Battery 30%.', volume: 0.4 }]);
    expect(announcements()).toEqual([]);
    expect(speaker.hasFocus).toBe(true);
    voice.spoken[0].onDone();
    expect(speaker).toMatchObject({ hasFocus: false, players: [] });
  });

  test('gives the audio back even if the voice never answers', async () => {
    await startSpeaking();
    await playFor(11);
    expect(speaker).toMatchObject({ hasFocus: false, players: [] });
  });

  test('gives way to a chime, which its late end does not cut short', async () => {
    await startSpeaking();
    await play('descent');
    expect(voice.stops).toBe(1);
    voice.spoken[0].onDone();
    expect(playingPlayers().map(({ source }) => source)).toEqual(['descent']);
  });
});

describe('cues ahead', () => {
  const hill = () => cue('climbAhead', { lengthM: 148 });
  const kerb = () => cue('notedAhead', { category: 'kerb', text: 'High\n on the left', aheadM: 29 });

  test('are shown in short and spoken in whole words, one after the other', async () => {
    await service().playSounds([kerb(), hill()]);
    expect(shown).toEqual([
      'You noted a kerb 30 m ahead: High on the left',
      'Steep climb ahead, about 8% for 150 m',
    ]);
    await playFor(1);
    voice.spoken[0].onDone();
    await playFor(0);
    await playFor(1);
    expect(voice.spoken.map(({ text }) => text)).toEqual([
      'Steep climb ahead, about 8% for 150 metres',
      'You noted a kerb 30 metres ahead: High on the left',
    ]);
  });

  test('unspoken, give the audio back after their notes, and are announced', async () => {
    await changePrefs({ speakAheadOn: false });
    await service().playSounds([hill()]);
    await playFor(1);
    expect(voice.spoken).toEqual([]);
    expect(announcements()).toEqual(shown);
    expect(speaker).toMatchObject({ hasFocus: false, players: [] });
  });

  test('wait for a slope chime, but not until they are stale or past muting', async () => {
    await play('climb');
    await service().playSounds([kerb()]);
    await playFor(2);
    await playFor(0);
    expect(heardSounds()).toEqual(['climb', 'notedAhead']);
    await service().playSounds([hill()]);
    jest.advanceTimersByTime(10_500);
    await playFor(11);
    await play('descent');
    await service().playSounds([hill()]);
    await changePrefs({ soundsOn: false });
    await playFor(2);
    expect(heardSounds()).toEqual(['climb', 'notedAhead', 'descent']);
  });
});

test('the volume is set by a note that is no cue', async () => {
  await service().playVolumeSample();
  expect(speaker.heard).toMatchObject([{ source: 'volumeSample', volume: 0.4 }]);
  expect(shown).toEqual([]);
});
