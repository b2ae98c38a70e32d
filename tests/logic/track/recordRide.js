import { createTrack, finishTrack, stepTrack, viewTrack } from '../../../src/logic/track/track.js';
import { positionAt } from '../../../src/utils/geo.js';
import { simulateRide } from '../../support/rides.js';

/** Runs events through the track. `views` is what Record showed at each fix; `carry` stands for storage. */
export function recordEvents(events, { steepPct = 6, device = null, carry = (track) => track } = {}) {
  let track = createTrack(device);
  const [points, sounds, views] = [[], [], []];
  for (const event of events) {
    const result = stepTrack(track, event, { steepPct });
    track = carry(result.track);
    points.push(...result.points);
    sounds.push(...result.sounds);
    if (event.type === 'fix') views.push(viewTrack(track, event.t));
  }
  const finished = finishTrack(track);
  return { ...finished.totals, points: [...points, ...finished.points], sounds, views, track };
}

export function recordRide(legs, options = {}) {
  const ride = simulateRide(legs, options);
  return { ...recordEvents(ride.events, options), ...ride };
}

export const seedsUpTo = (count) => Array.from({ length: count }, (_, i) => i + 1);
export const SEEDS = seedsUpTo(6);

export const soundNames = ({ sounds }) => sounds.map(({ sound }) => sound);

export const shiftedNorth = (fix, metres) => positionAt(fix, { x: 0, y: metres });

export const during = (fromSec, toSec, change) => (fix, at) =>
  at.sec >= fromSec && at.sec < toSec ? change(fix, at) : {};

export function expectNear(value, target, slack) {
  expect(value).toEqual(expect.any(Number));
  expect(value).toBeGreaterThanOrEqual(target - slack);
  expect(value).toBeLessThanOrEqual(target + slack);
}
