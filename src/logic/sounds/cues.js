import { holdSignal, NO_SIGNAL } from './signal.js';
import {
  watchBattery,
  watchGps,
  watchMonitor,
  watchMoving,
  watchPause,
  watchPhase,
  watchProgress,
  watchWayBack,
} from './watchers.js';

const WATCHERS = Object.entries({
  phase: watchPhase,
  gps: watchGps,
  monitor: watchMonitor,
  batteryLevelsSounded: watchBattery,
  hasWayBackSounded: watchWayBack,
  hasPauseSounded: watchPause,
  movingSoundedT: watchMoving,
  progress: watchProgress,
});

const NEW_TRIP = {
  gps: NO_SIGNAL,
  monitor: NO_SIGNAL,
  movingSoundedT: null,
  progress: null,
  hasWayBackSounded: false,
};
const NEW_MONITOR = { monitor: NO_SIGNAL, batteryLevelsSounded: 0 };

export const createCues = () => ({ phase: 'idle', hasPauseSounded: false, ...NEW_TRIP, ...NEW_MONITOR });

function forget(cues, { type }, { phase }) {
  if (type === 'start' && phase !== cues.phase) return { ...cues, ...NEW_TRIP };
  if (type === 'relink') return { ...cues, ...NEW_MONITOR };
  if (type !== 'restart') return cues;
  // The time that the app was closed is no evidence of a lost signal.
  return { ...cues, phase, gps: holdSignal(cues.gps).part, monitor: holdSignal(cues.monitor).part };
}

/** Turns changes in what Record shows into sounds. The rider's switches are applied later, by the player. */
export function stepCues(before, event, view, settings) {
  let cues = forget(before, event, view);
  const sounds = [];
  if (event.type === 'restart') return { cues, sounds };
  for (const [name, watch] of WATCHERS) {
    const { part, cue } = watch(cues[name], event, view, settings);
    if (part !== cues[name]) cues = { ...cues, [name]: part };
    if (cue) sounds.push({ t: event.t, ...cue });
  }
  return { cues, sounds };
}
