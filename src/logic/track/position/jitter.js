// Most phones smooth their positions, but some receivers scatter each fix by a metre or more. This learns
// the scatter and smooths by as much as it calls for, which for a steady receiver is not at all.
import { JITTER, SPEED } from '../../../config/track.js';
import { haversineM, offsetFrom, roundPosition } from '../../../utils/geo.js';
import { roundTo } from '../../../utils/numbers.js';
import { blendPosition, median, secondsBetween } from '../maths.js';

export const createJitter = () => ({ last: null, step: null, smoothed: null, swervesM: [] });

/** Forgets the positions, and keeps what was learned about the phone. */
export const restartJitter = ({ swervesM }) => ({ ...createJitter(), swervesM });

// A swerve is how much a step differs from the one before. Turns and starts are too rare to move the median.
function withSwerve(swervesM, before, step) {
  if (!before || !step) return swervesM;
  return [
    ...swervesM.slice(1 - JITTER.swerves),
    roundTo(Math.hypot(step.x - before.x, step.y - before.y), 1),
  ];
}

function stepBetween(from, to) {
  if (!from || secondsBetween(from, to) > SPEED.sparseSec) return null;
  const { x, y } = offsetFrom(from, to);
  // A repeated position is a receiver holding still, which says nothing about its scatter.
  if (x === 0 && y === 0) return null;
  return { x: roundTo(x, 2), y: roundTo(y, 2) };
}

export function stepJitter(jitter, fix) {
  const step = stepBetween(jitter.last, fix);
  const swervesM = withSwerve(jitter.swervesM, jitter.step, step);
  const excessM = swervesM.length < JITTER.minSwerves ? 0 : median(swervesM) - JITTER.calmSwerveM;
  const gapM = step && haversineM(jitter.smoothed, fix);
  const share = step && excessM > 0 ? gapM / (gapM + JITTER.slackPerSwerve * excessM) : 1;
  const smoothed = roundPosition(share < 1 ? blendPosition(jitter.smoothed, fix, share) : fix);
  const last = { t: fix.t, lat: fix.lat, lon: fix.lon };
  return { jitter: { last, step, smoothed, swervesM }, fix: { ...fix, ...smoothed } };
}
