import { viewLink } from '../monitor/link.js';
import { viewTrack } from '../track/track.js';
import { viewGps } from './gps.js';
import { uncountedM } from './pausedRide.js';
import { viewPower } from './power.js';
import { viewRest } from './rest.js';
import { elapsedMs } from './timeline.js';

const NO_TRIP = {
  phase: 'idle',
  elapsedSec: 0,
  distanceM: 0,
  speedMps: null,
  gradePct: null,
  gradeSource: null,
  notCounting: null,
  tripAh: null,
  uncountedM: null,
  restingSinceT: null,
  elapsedSecAtRest: null,
};
const HELD = { speedMps: null, gradePct: null, gradeSource: null, notCounting: null };

function viewTrip(state, t) {
  const { timeline, track } = state;
  return {
    phase: timeline.phase,
    elapsedSec: Math.floor(elapsedMs(timeline, t) / 1000),
    ...viewTrack(track, t),
    ...(timeline.phase !== 'recording' && HELD),
    ...viewPower(state, t),
    ...viewRest(state, t),
    uncountedM: uncountedM(state),
  };
}

/** What Record shows at `t`, as one flat object. */
export const viewRecorder = (state, t) => ({
  isScreenOn: state.isScreenOn,
  hearsMonitorWhileLocked: state.hearsMonitorWhileLocked,
  ...viewGps(state.gps, t),
  ...viewLink(state.link, t),
  ...(state.trip ? viewTrip(state, t) : NO_TRIP),
});
