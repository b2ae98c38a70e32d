// Riding during a pause is measured on a track of its own, so that a rider who forgot Resume can count it after all.
import { COUNTABLE_PAUSE } from '../../config/recording.js';
import { createTrack, stepTrack, viewTrack } from '../track/track.js';

export const createPausedRide = (device, t) => ({
  track: createTrack(device),
  fromT: t,
  stillT: t,
  distanceM: 0,
});

export function stepPausedRide(ride, fix, settings) {
  if (!ride?.track) return ride;
  const { track } = stepTrack(ride.track, fix, settings);
  const { distanceM } = viewTrack(track, fix.t);
  return { ...ride, track, distanceM, stillT: distanceM < COUNTABLE_PAUSE.stillM ? fix.t : ride.stillT };
}

/** Once the fixes have passed the pause, only what they measured is kept. */
export const closePausedRide = (ride) => ride && { ...ride, track: null };

/** The metres that could still be counted, or null. */
export const uncountedM = ({ pausedRide, timeline }) =>
  timeline.phase === 'recording' && pausedRide?.distanceM >= COUNTABLE_PAUSE.minM
    ? pausedRide.distanceM
    : null;

/** The event that counts them. The trip goes on from just before the rider moved off, so a long wait stays out. */
export function countingAmendment({ pausedRide: { fromT, stillT }, timeline }, t) {
  const resumeT = Math.max(fromT, stillT - COUNTABLE_PAUSE.leadMs);
  return { type: 'amend', t, kind: 'countPause', afterT: fromT - 1, resumeT, untilT: timeline.sinceT };
}

export const onDismissPausedRide = (state) => ({ state: { ...state, pausedRide: null } });
