import { SKETCH_BATCH } from '../../config/sketch.js';
import { isPosition } from '../../utils/geo.js';
import { extendSketch } from '../sketch/sketch.js';
import { stepTrack } from '../track/track.js';
import { stepGps } from './gps.js';
import { forgetPausesBefore, locate } from './timeline.js';

function sketchPoints({ sketch, unsketched }, points) {
  if (points.length === 0) return null;
  const waiting = [...unsketched, ...points];
  if (waiting.length < SKETCH_BATCH) return { unsketched: waiting };
  return { sketch: extendSketch(sketch, waiting), unsketched: [] };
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
  const { hasCrossedPause, isPaused } = locate(state.timeline, fix.t);
  const next = { ...state, gps: stepGps(state.gps, fix, isPaused && state.timeline.phase === 'paused') };
  if (!hasCrossedPause) return feedTrack(next, [fix], settings);
  const segmentEnd = { type: 'break', t: fix.t };
  if (isPaused) return feedTrack(next, [segmentEnd], settings);
  return feedTrack(
    { ...next, timeline: forgetPausesBefore(state.timeline, fix.t) },
    [segmentEnd, fix],
    settings,
  );
}

/** Pressure, tilt and the monitor's current matter to the track only while it is being ridden. */
export function onTrackReading(state, reading, settings) {
  const isRiding = state.trip && !locate(state.timeline, reading.t).isPaused;
  return isRiding ? feedTrack(state, [reading], settings) : { state };
}
