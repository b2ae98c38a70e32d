import { STILL_RECORDING_MS } from '../../config/recording.js';
import { createUsage } from '../monitor/usage.js';
import { createWayBack } from '../monitor/wayBack.js';
import { createPowerSeries, createSketch } from '../sketch/sketch.js';
import { createTrack } from '../track/track.js';
import { clearPauseWatch, recentPosition, restartGps } from './gps.js';
import { feedUsage } from './power.js';
import { createRecorder } from './state.js';
import { openTimeline, pauseTimeline, resumeTimeline, stopTimeline } from './timeline.js';

export function onStart(state, { t, id, deviceId = null, device = null, utcOffsetMin = 0, isDemo = false }) {
  if (state.trip) return { state };
  // A demo happens somewhere else, on another battery.
  const before = isDemo ? { ...createRecorder(), isScreenOn: state.isScreenOn } : state;
  return {
    state: {
      ...before,
      gps: restartGps(before.gps),
      trip: { id, deviceId, device, startedAt: t, utcOffsetMin, isDemo },
      timeline: openTimeline(t),
      track: createTrack(device),
      usage: createUsage(t),
      wayBack: createWayBack(),
      sketch: createSketch(),
      unsketched: [],
      powerSeries: createPowerSeries(),
      pins: [],
    },
  };
}

const movingTimeline = (move) => (state, event) => {
  const timeline = state.trip && move(state.timeline, event.t);
  if (timeline === state.timeline) return { state };
  return feedUsage({ ...state, timeline, gps: clearPauseWatch(state.gps) }, event);
};

export const onPause = movingTimeline(pauseTimeline);
export const onResume = movingTimeline(resumeTimeline);
export const onStop = movingTimeline(stopTimeline);

/** The app was opened with a trip still open. Unless fixes kept arriving, it paused when the app last ran. */
export function onRestart(state, { t, lastRanT, isSourceRunning }) {
  const keptRecording = isSourceRunning && t - lastRanT <= STILL_RECORDING_MS;
  const wasCutOff = state.timeline?.phase === 'recording' && !keptRecording;
  return wasCutOff ? onPause(state, { type: 'pause', t: lastRanT }) : { state };
}

export function onObservation(state, { t, id, category, text, position = recentPosition(state.gps, t) }) {
  if (!state.trip) return { state };
  const observation = { id, t, lat: position?.lat ?? null, lon: position?.lon ?? null, category, text };
  const pins = position ? [...state.pins, { id, ...position }] : state.pins;
  return { state: { ...state, pins }, observations: [observation] };
}

export const onScreen = (state, { isOn }) => ({ state: { ...state, isScreenOn: isOn } });
