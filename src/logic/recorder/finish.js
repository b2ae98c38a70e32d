import { totalUsage } from '../monitor/usage.js';
import { extendSketch, finishSketch } from '../sketch/sketch.js';
import { finishTrack } from '../track/track.js';
import { createRecorder } from './state.js';

/** What to store for a stopped trip: its figures, its last points and its sketch. */
export function finishRecording({ timeline, track, usage, sketch, unsketched, powerSeries }) {
  const { points, totals } = finishTrack(track);
  const elapsedSec = Math.round(timeline.earlierMs / 1000);
  return {
    figures: {
      ...totals,
      ...totalUsage(usage),
      endedAt: timeline.sinceT,
      elapsedSec,
      movingSec: Math.min(elapsedSec, Math.round(totals.movingSec)),
    },
    points,
    sketch: finishSketch(extendSketch(sketch, [...unsketched, ...points]), powerSeries),
  };
}

/** The state once the trip is saved or discarded. What a demo saw and heard goes with it. */
export function closeRecording({ trip, isScreenOn, gps, link, cues }) {
  return { ...createRecorder(), isScreenOn, ...(!trip.isDemo && { gps, link, cues }) };
}
