import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { createQueue } from '../../utils/queue';

// The audio mode is global, and each call resets what it omits, so only this file sets it.

const enqueue = createQueue();
let appliedMode = null;
let isMusicOn = false;

function applyMode(modeWithoutMusic) {
  return enqueue(async () => {
    // Lock-screen controls need the audio to ourselves.
    const interruptionMode = isMusicOn ? 'doNotMix' : modeWithoutMusic;
    if (interruptionMode === appliedMode) return;
    await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode });
    appliedMode = interruptionMode;
  });
}

/** A sound that repeats every few seconds mixes in, as lowering another app's music would make it pump. */
export const prepareForSound = ({ isAmbient }) => applyMode(isAmbient ? 'mixWithOthers' : 'duckOthers');

export function prepareForMusic() {
  isMusicOn = true;
  return applyMode('duckOthers');
}

export function noteMusicStopped() {
  isMusicOn = false;
}

export const isMusicPlaying = () => isMusicOn;

/** Android gives audio focus back when a player stops playing, so never after one that failed to start. */
export function giveBackFocus() {
  return enqueue(async () => {
    if (Platform.OS !== 'android' || isMusicOn) return;
    await setIsAudioActiveAsync(false);
    await setIsAudioActiveAsync(true);
  });
}
