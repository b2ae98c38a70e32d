// The open trip's observations, which are part of its state until it is saved.
import { TRAIL } from '../../config/recording.js';
import { isAccurate } from '../track/fix.js';
import { believedFix } from '../track/track.js';
import { extendTrail, placeAt } from './trail.js';

const changing = (change) => (state, event) => ({
  state: state.trip ? { ...state, observations: change(state, event) } : state,
});

export const onObservation = changing(({ observations, trail }, { t, id = t, category, text = '' }) => [
  ...observations.filter((old) => old.id !== id),
  { id, t, category, text, ...placeAt(trail, t) },
]);

export const onObservationEdit = changing(({ observations }, { id, category, text }) =>
  observations.map((old) => (old.id === id ? { ...old, category, text } : old)),
);

export const onObservationDelete = changing(({ observations }, { id }) =>
  observations.filter((old) => old.id !== id),
);

// An accurate fix that the track did not believe is a jump, and says nothing. A weak one says roughly where.
function trailAfter({ trail, track, pausedRide }, fix, { notCounting, gps }) {
  const believed = [track, pausedRide?.track]
    .map((each) => each && believedFix(each))
    .find((each) => each?.t === fix.t);
  if (believed) return extendTrail(trail, believed, true);
  const isWeak = !isAccurate(fix) && fix.accuracyM > 0 && fix.accuracyM <= TRAIL.roughAccuracyM;
  const isCarried = notCounting === 'vehicle' && gps === 'good' && fix.accuracyM > 0;
  return isWeak || isCarried ? extendTrail(trail, fix, false) : trail;
}

/** After a fix: follows the rider, and places again each observation that the fixes had not passed yet. */
export function placeObservations(state, fix, view) {
  const trail = trailAfter(state, fix, view);
  if (trail === state.trail) return state;
  if (state.observations.every(({ isSettled }) => isSettled)) return { ...state, trail };
  const observations = state.observations.map((old) =>
    old.isSettled ? old : { ...old, ...placeAt(trail, old.t) },
  );
  return { ...state, trail, observations };
}
