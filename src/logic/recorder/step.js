import { stepCues } from '../sounds/cues.js';
import { onObservation, onPause, onRestart, onResume, onScreen, onStart, onStop } from './controls.js';
import { followRide, onReadout, onRelink } from './power.js';
import { onFix, onPreview, onTrackReading } from './sensors.js';
import { viewRecorder } from './view.js';

function onRiddenFix(before, fix, settings) {
  const result = onFix(before, fix, settings);
  return { ...result, state: followRide(result.state, fix.t) };
}

const HANDLERS = {
  start: onStart,
  pause: onPause,
  resume: onResume,
  stop: onStop,
  restart: onRestart,
  observation: onObservation,
  relink: onRelink,
  screen: onScreen,
  fix: onRiddenFix,
  preview: onPreview,
  pressure: onTrackReading,
  tilt: onTrackReading,
  readout: onReadout,
  tick: (state) => ({ state }),
};

/** The one way in: an event gives the next state, the rows to add to the open trip, and the sounds to play. */
export function stepRecorder(before, event, settings) {
  const handle = Number.isFinite(event.t) && HANDLERS[event.type];
  if (!handle) return { state: before, points: [], samples: [], observations: [], sounds: [] };
  const {
    state,
    points = [],
    samples = [],
    observations = [],
    sounds = [],
  } = handle(before, event, settings);
  const cued = stepCues(state.cues, event, viewRecorder(state, event.t), settings);
  return {
    state: cued.cues === state.cues ? state : { ...state, cues: cued.cues },
    points,
    samples,
    observations,
    sounds: [...sounds, ...cued.sounds],
  };
}
