import * as Speech from 'expo-speech';
import { SOUND_FILES } from '../../../assets/sounds';
import {
  LONGEST_SOUND_SEC,
  OVERDUE_SEC,
  SAME_SOUND_GAP_MS,
  SPEECH_FROM_SEC,
  SPEECH_UNTIL_SEC,
  STALE_CUE_MS,
} from '../../config/sounds';
import { createListeners } from '../../utils/listeners';
import { createQueue } from '../../utils/queue';
import { logError } from '../log';
import { giveBackFocus, isMusicPlaying, prepareForSound } from './mode';
import { openPlayer } from './player';

// One sound at a time. Timers stop in the background, so everything here follows the player's own reports.

const STATUS_EVERY_MS = 100;

const enqueue = createQueue();
const changes = createListeners();
let current = null;
// `{ cue, volume, askedAt }` for each cue that is waiting for the current sound to end.
let waiting = [];

const logFailure = (error) => logError('sound', error);

function setCurrent(playback) {
  current = playback;
  changes.tell();
}

function silence({ isSpeaking, close }) {
  if (isSpeaking) Speech.stop().catch(logFailure);
  close();
}

function end(playback) {
  if (playback !== current) return;
  setCurrent(null);
  // On iOS it is pausing that gives another app's music its volume back.
  playback.player.pause();
  silence(playback);
  if (!playback.hasPlayed) giveBackFocus().catch(logFailure);
  for (const turn of waiting.splice(0)) play(turn).catch(logFailure);
}

// Speech by itself neither lowers other apps nor wakes a speaker, so it rides on the silent tail of its sound.
function speak(playback) {
  const { cue, volume } = playback;
  const onEnd = () => end(playback);
  playback.isSpeaking = true;
  // Android reads the whole tag as a language, and so would not know "en-GB".
  Speech.speak(cue.speech, { language: 'en', volume, onDone: onEnd, onError: onEnd });
}

function follow(playback, { playing, currentTime, didJustFinish, error }) {
  // A sound that a call interrupts must not carry on after the call.
  const wasInterrupted = playback.hasPlayed && !playing;
  playback.hasPlayed ||= didJustFinish || (playing && currentTime > 0);
  const isInTail = playback.cue.hasSpeechTail && currentTime >= SPEECH_FROM_SEC;
  if (didJustFinish || error || wasInterrupted || (isInTail && !playback.cue.speech)) end(playback);
  else if (isInTail && !playback.isSpeaking) speak(playback);
}

// Each sound gets a new player: there is nothing to rewind, and no idle one for a headset's button to replay.
function begin(cue, volume) {
  const playback = { cue, volume, startedAt: performance.now(), hasPlayed: false, isSpeaking: false };
  const options = { updateInterval: STATUS_EVERY_MS, keepAudioSessionActive: isMusicPlaying() };
  Object.assign(
    playback,
    openPlayer(SOUND_FILES[cue.sound], options, (status) => follow(playback, status)),
  );
  const replaced = current;
  setCurrent(playback);
  try {
    if (replaced) silence(replaced);
    playback.player.volume = volume;
    playback.player.play();
  } catch (error) {
    end(playback);
    throw error;
  }
}

function mayPlay({ sound, rank, isAsked }, volume) {
  if (!current) return true;
  const isSame = sound === current.cue.sound && volume === current.volume;
  if (isSame && performance.now() - current.startedAt < SAME_SOUND_GAP_MS) return false;
  return isAsked || rank >= current.cue.rank;
}

export function endOverdueSound() {
  if (!current) return;
  const lengthSec = current.cue.speech ? SPEECH_UNTIL_SEC : LONGEST_SOUND_SEC;
  if (performance.now() - current.startedAt > (lengthSec + OVERDUE_SEC) * 1000) end(current);
}

function play(turn) {
  const { cue, volume, askedAt } = turn;
  return enqueue(async () => {
    endOverdueSound();
    if (performance.now() - askedAt > STALE_CUE_MS) return;
    if (cue.waitsItsTurn && !cue.isAsked && current?.cue.rank >= cue.rank) waiting.push(turn);
    else if (mayPlay(cue, volume)) {
      await prepareForSound(cue);
      begin(cue, volume);
    }
  });
}

/** Resolves once the sound has started, is waiting, or has lost to a greater one. One that `isAsked` never loses. */
export const playCue = (cue, volume) => play({ cue, volume, askedAt: performance.now() });

export function endUnaskedSound() {
  waiting = [];
  if (current && !current.cue.isAsked) end(current);
}

export const isMusicLowered = () => current !== null && !current.cue.isAmbient;

export const onSoundChange = changes.listen;
