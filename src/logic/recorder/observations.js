// The open trip's observations, which are part of its state until it is saved.
import { WHEREABOUTS } from '../../config/recording.js';
import { isAccurate } from '../track/fix.js';
import { believedFix } from '../track/track.js';
import { addSpot, placeAt } from './whereabouts.js';

const changing = (change) => (state, event) => ({
  state: state.trip ? { ...state, observations: change(state, event) } : state,
});

export const onObservation = changing(({ observations, whereabouts }, { t, id = t, category, text = '' }) => [
  ...observations.filter((old) => old.id !== id),
  { id, t, category, text, ...placeAt(whereabouts, t) },
]);

export const onObservationEdit = changing(({ observations }, { id, category, text }) =>
  observations.map((old) => (old.id === id ? { ...old, category, text } : old)),
);

export const onObservationDelete = changing(({ observations }, { id }) =>
  observations.filter((old) => old.id !== id),
);

// An accurate fix that the track did not believe is a jump, and says nothing. A weak one says roughly where.
function whereaboutsAfter({ whereabouts, track, pausedRide }, fix, { notCounting, gps }) {
  const believed = [track, pausedRide?.track]
    .map((each) => each && believedFix(each))
    .find((each) => each?.t === fix.t);
  if (believed) return addSpot(whereabouts, believed, true);
  const isWeak = !isAccurate(fix) && fix.accuracyM > 0 && fix.accuracyM <= WHEREABOUTS.roughAccuracyM;
  const isCarried = notCounting === 'vehicle' && gps === 'good' && fix.accuracyM > 0;
  return isWeak || isCarried ? addSpot(whereabouts, fix, false) : whereabouts;
}

/** After a fix: follows the rider, and places again each observation that the fixes had not passed yet. */
export function placeObservations(state, fix, view) {
  const whereabouts = whereaboutsAfter(state, fix, view);
  if (whereabouts === state.whereabouts) return state;
  if (state.observations.every(({ isSettled }) => isSettled)) return { ...state, whereabouts };
  const observations = state.observations.map((old) =>
    old.isSettled ? old : { ...old, ...placeAt(whereabouts, old.t) },
  );
  return { ...state, whereabouts, observations };
}
