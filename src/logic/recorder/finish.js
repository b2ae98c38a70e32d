import { createUsage, isAnotherDevice, totalUsage } from '../monitor/usage.js';
import { createPowerSeries, extendSketch, finishSketch } from '../sketch/sketch.js';
import { finishTrack } from '../track/track.js';
import { heardDeviceIdOf } from './power.js';
import { createRecorder } from './state.js';
import { knownPauses } from './timeline.js';

/** What to store for a stopped trip that is saved to `deviceId`: its figures, its last points and its sketch. */
export function finishRecording(state, deviceId) {
  const { trip, timeline, track, sketch, pointsSinceSketch } = state;
  const heardDeviceId = heardDeviceIdOf(state);
  const keepsReadings = !isAnotherDevice(heardDeviceId, deviceId);
  const usage = keepsReadings ? state.usage : createUsage(trip.startedAt);
  const powerSeries = keepsReadings ? state.powerSeries : createPowerSeries();
  const { points, totals } = finishTrack(track);
  // Rounded as on Record, so that Save changes no figure.
  const elapsedSec = Math.floor(timeline.earlierMs / 1000);
  return {
    figures: {
      ...totals,
      ...totalUsage(usage),
      monitorDeviceId: keepsReadings ? heardDeviceId : null,
      endedAt: timeline.sinceT,
      elapsedSec,
      movingSec: Math.min(elapsedSec, Math.round(totals.movingSec)),
    },
    points,
    pauses: knownPauses(timeline, trip.startedAt),
    keepsReadings,
    sketch: finishSketch(extendSketch(sketch, [...pointsSinceSketch, ...points]), powerSeries),
  };
}

/** The state once the trip is saved or discarded. What a demo saw and heard goes with it. */
export function closeRecording({ trip, isScreenOn, hearsMonitorWhileLocked, gps, link, cues }) {
  return {
    ...createRecorder(),
    isScreenOn,
    hearsMonitorWhileLocked,
    ...(!trip.isDemo && { gps, link, cues }),
  };
}
