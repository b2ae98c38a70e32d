import { MOUNT_EVENTS } from '../../config/recording.js';
import { stepCues } from '../sounds/cues.js';
import { stepAhead } from './ahead.js';
import { onCarryOver } from './carryOver.js';
import { onClock, onDraft, onPause, onRestart, onResume, onScreen, onStart, onStop } from './controls.js';
import { onObservation, onObservationDelete, onObservationEdit, placeObservations } from './observations.js';
import { onDismissPausedRide } from './pausedRide.js';
import { followRide, onReadout, onRelink } from './power.js';
import { stepRest } from './rest.js';
import { onFix, onPreview, onTrackReading } from './sensors.js';
import { noteTime } from './timeline.js';
import { viewRecorder } from './view.js';

const HANDLERS = {
  start: onStart,
  pause: onPause,
  resume: onResume,
  stop: onStop,
  restart: onRestart,
  carryOver: onCarryOver,
  observation: onObservation,
  editObservation: onObservationEdit,
  deleteObservation: onObservationDelete,
  dismissPausedRide: onDismissPausedRide,
  draft: onDraft,
  clock: onClock,
  relink: onRelink,
  screen: onScreen,
  fix: onFix,
  preview: onPreview,
  pressure: onTrackReading,
  tilt: onTrackReading,
  north: onTrackReading,
  readout: onReadout,
  tick: (state) => ({ state }),
};

const NOTHING = { points: [], samples: [], sounds: [] };

// A restart asks how long the trip lay dead, and a change of the clock comes beside the event that showed it.
const UNTIMED = ['restart', 'clock'];

const timed = (state, { type, t }) =>
  state.trip && !UNTIMED.includes(type) ? { ...state, timeline: noteTime(state.timeline, t) } : state;

/** The one way in: an event gives the next state, the rows to add to the open trip, and the sounds to play. */
export function stepRecorder(before, event, settings) {
  const handle = Number.isFinite(event.t) && HANDLERS[event.type];
  if (!handle) return { ...NOTHING, state: before };
  if (MOUNT_EVENTS.includes(event.type)) return { ...NOTHING, ...handle(before, event, settings) };
  const result = { ...NOTHING, ...handle(timed(before, event), event, settings) };
  const view = viewRecorder(result.state, event.t);
  const isNewFix = event.type === 'fix' && result.state.gps !== before.gps;
  const state = isNewFix ? placeObservations(followRide(result.state, event.t), event, view) : result.state;
  const rested = stepRest(state, event, view);
  const cued = stepCues(state.cues, event, view, settings);
  const foretold = stepAhead(state, event, view, settings);
  return {
    ...result,
    state: { ...state, rest: rested.rest, cues: cued.cues, ahead: foretold.ahead },
    sounds: [...result.sounds, ...rested.sounds, ...cued.sounds, ...foretold.sounds],
  };
}
