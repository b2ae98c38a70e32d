import { recipes } from '../../../scripts/sounds/recipes';
import { storage } from './expo-file-system';

// Plays nothing, and keeps time only through `playFor`. A stored file is playable if it starts "audio <seconds>".
const BUNDLED_SEC = Object.fromEntries(recipes.map(({ name, totalSec }) => [name, totalSec]));

const silence = () => ({ players: [], heard: [], mode: null, hasFocus: false, isRefusing: false });

/** `heard` has `{ source, volume, mode }` for each start. With `isRefusing`, play() throws, as it can on iOS. */
export const speaker = (globalThis.phoneSpeaker ??= silence());

export const resetSpeaker = () => Object.assign(speaker, silence());

export const playingPlayers = () => speaker.players.filter((player) => player.playing);

function durationOf(source) {
  if (!source.uri) return BUNDLED_SEC[source] || 1;
  const content = Buffer.concat(storage.files.get(source.uri) ?? []).toString();
  return content.startsWith('audio ') ? parseFloat(content.slice('audio '.length)) : null;
}

class AudioPlayer {
  listeners = new Set();
  volume = 1;
  playing = false;
  isBuffering = false;
  currentTime = 0;
  lockScreen = null;
  lockScreenActivations = 0;

  constructor(source, options) {
    this.options = options;
    if (source) this.replace(source);
  }

  get paused() {
    return !this.playing;
  }

  addListener(name, listener) {
    if (name === 'playbackStatusUpdate') this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  report(extra) {
    const { playing, currentTime, duration } = this;
    const status = {
      playing,
      currentTime,
      duration,
      isLoaded: duration !== null,
      didJustFinish: false,
      ...extra,
    };
    Promise.resolve().then(() => [...this.listeners].forEach((listener) => listener(status)));
  }

  mustBeAlive() {
    if (!speaker.players.includes(this))
      throw new Error('Cannot use a shared object that was already released');
  }

  replace(source) {
    Object.assign(this, { source, duration: durationOf(source), currentTime: 0, playing: false });
    this.report(this.duration === null && { error: 'Source error' });
  }

  play() {
    this.mustBeAlive();
    if (speaker.isRefusing) throw new Error('Session activation failed');
    speaker.hasFocus ||= speaker.mode?.interruptionMode !== 'mixWithOthers';
    if (this.playing || this.duration === null || this.currentTime >= this.duration) return;
    this.playing = true;
    speaker.heard.push({ source: this.source, volume: this.volume, mode: speaker.mode });
    this.report();
  }

  pause() {
    this.mustBeAlive();
    this.stop();
  }

  stop(extra) {
    this.playing = false;
    if (!this.options.keepAudioSessionActive && playingPlayers().length === 0) speaker.hasFocus = false;
    this.report(extra);
  }

  async seekTo(sec) {
    this.currentTime = sec;
    this.advance(0);
  }

  advance(sec) {
    this.currentTime = Math.min(this.duration, this.currentTime + sec);
    if (this.currentTime === this.duration) this.stop({ didJustFinish: true });
    else this.report();
  }

  setActiveForLockScreen(isActive, metadata) {
    this.lockScreenActivations += 1;
    this.lockScreen = isActive ? metadata : null;
  }

  updateLockScreenMetadata(metadata) {
    this.lockScreen &&= metadata;
  }

  clearLockScreenControls() {
    this.lockScreen = null;
  }

  remove() {}

  release() {
    this.playing = false;
    speaker.players = speaker.players.filter((player) => player !== this);
  }
}

export function createAudioPlayer(source = null, options = {}) {
  const player = new AudioPlayer(source, options);
  speaker.players.push(player);
  return player;
}

/** Each call resets what it omits. */
export async function setAudioModeAsync(mode) {
  speaker.mode = mode;
}

export async function setIsAudioActiveAsync(isActive) {
  if (!isActive) playingPlayers().forEach((player) => player.pause());
  speaker.hasFocus &&= isActive;
}

const { setImmediate } = jest.requireActual('node:timers');

/** Lets everything that is playing run on, then waits for the app to react. No timer is involved. */
export async function playFor(sec) {
  playingPlayers().forEach((player) => player.advance(sec));
  await new Promise(setImmediate);
}
