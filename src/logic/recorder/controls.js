import { STILL_RECORDING_MS } from '../../config/recording.js';
import { createUsage } from '../monitor/usage.js';
import { createWayBack } from '../monitor/wayBack.js';
import { createPowerSeries, createSketch } from '../sketch/sketch.js';
import { createTrack } from '../track/track.js';
import { clearPauseWatch, listenAfresh, restartGps } from './gps.js';
import { createPausedRide } from './pausedRide.js';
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
      pointsSinceSketch: [],
      powerSeries: createPowerSeries(),
      whereabouts: [],
      observations: [],
    },
  };
}

const movingTimeline = (move) => (state, event) => {
  const timeline = state.trip && move(state.timeline, event.t);
  if (timeline === state.timeline) return { state };
  const hasPaused = state.timeline.phase === 'recording';
  const pausedRide = hasPaused ? createPausedRide(state.trip.device, timeline.sinceT) : state.pausedRide;
  // The rider who moves off with the save sheet open is still moving once it is closed.
  const gps = hasPaused || timeline.phase === 'recording' ? clearPauseWatch(state.gps) : state.gps;
  return feedUsage({ ...state, timeline, pausedRide, gps }, event);
};

export const onPause = movingTimeline(pauseTimeline);
export const onResume = movingTimeline(resumeTimeline);
export const onStop = movingTimeline(stopTimeline);

/** The app was opened with a trip still open. Unless fixes kept arriving, it paused when the app last ran. */
export function onRestart(before, { t, isSourceRunning }) {
  if (!before.trip) return { state: before };
  const { phase, heardT } = before.timeline;
  const state = { ...before, gps: listenAfresh(before.gps, t) };
  const keptRecording = isSourceRunning && t - heardT <= STILL_RECORDING_MS;
  return phase === 'recording' && !keptRecording ? onPause(state, { type: 'pause', t: heardT }) : { state };
}

export const onScreen = (state, { isOn, hearsMonitorWhileLocked = false }) => ({
  state: { ...state, isScreenOn: isOn, hearsMonitorWhileLocked },
});

/** What the rider has filled in on the save sheet. */
export const onDraft = (state, { draft }) => ({ state: state.trip ? { ...state, draft } : state });

export const onClock = (state, { clock }) => ({ state: state.trip ? { ...state, clock } : state });
