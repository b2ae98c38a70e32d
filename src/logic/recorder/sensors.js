import { SKETCH_BATCH } from '../../config/sketch.js';
import { isPosition } from '../../utils/geo.js';
import { extendSketch } from '../sketch/sketch.js';
import { stepTrack } from '../track/track.js';
import { stepGps } from './gps.js';
import { closePausedRide, stepPausedRide } from './pausedRide.js';
import { locate, passPausesBefore } from './timeline.js';

export function sketchPoints({ sketch, pointsSinceSketch }, points) {
  if (points.length === 0) return null;
  const waiting = [...pointsSinceSketch, ...points];
  if (waiting.length < SKETCH_BATCH) return { pointsSinceSketch: waiting };
  return { sketch: extendSketch(sketch, waiting), pointsSinceSketch: [] };
}

function feedTrack(state, events, settings) {
  let { track } = state;
  const points = [];
  const sounds = [];
  for (const event of events) {
    const result = stepTrack(track, event, settings);
    track = result.track;
    points.push(...result.points);
    sounds.push(...result.sounds);
  }
  return { state: { ...state, track, ...sketchPoints(state, points) }, points, sounds };
}

const isNew = ({ gps }, fix) => isPosition(fix) && fix.t > (gps.newestT ?? -Infinity);

/** A position from before Start only moves the map, even if the clock has been set back since the last. */
export function onPreview(state, fix) {
  return {
    state: !state.trip && isPosition(fix) ? { ...state, gps: stepGps(state.gps, fix, false) } : state,
  };
}

export function onFix(state, fix, settings) {
  if (!state.trip || !isNew(state, fix) || fix.t < state.trip.startedAt) return { state };
  const { timeline } = state;
  const { hasCrossedPause, isPaused } = locate(timeline, fix.t);
  const next = { ...state, gps: stepGps(state.gps, fix, isPaused && timeline.phase !== 'recording') };
  if (!hasCrossedPause) return feedTrack(next, [fix], settings);
  const segmentEnd = { type: 'break', t: fix.t };
  if (isPaused) {
    return feedTrack(
      { ...next, pausedRide: stepPausedRide(state.pausedRide, fix, settings) },
      [segmentEnd],
      settings,
    );
  }
  const pausedRide = timeline.phase === 'recording' ? closePausedRide(state.pausedRide) : state.pausedRide;
  return feedTrack(
    { ...next, pausedRide, timeline: passPausesBefore(timeline, fix.t) },
    [segmentEnd, fix],
    settings,
  );
}

/** Pressure, tilt and the monitor's current matter to the track only while it is being ridden. */
export function onTrackReading(state, reading, settings) {
  const isRiding = state.trip && !locate(state.timeline, reading.t).isPaused;
  return isRiding ? feedTrack(state, [reading], settings) : { state };
}
