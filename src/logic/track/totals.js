// The trip's figures. They grow only as points become final, so taking a point back needs no undoing.
import { haversineM } from '../../utils/geo.js';
import { roundTo } from '../../utils/numbers.js';
import { climbFigures, createClimb, restartClimb, stepClimb } from './height/climb.js';

export const createTotals = () => ({
  distanceM: 0,
  movingSec: 0,
  maxSpeedMps: 0,
  maxGradePct: null,
  segments: 0,
  climb: createClimb(),
});

/** Counts a final point. `previous` is null for the first of a segment, and `ground` where height is unknown. */
export function addToTotals(totals, previous, point, ground) {
  const climb = previous ? totals.climb : restartClimb(totals.climb);
  const steepestPct = ground?.steepestPct ?? null;
  return {
    distanceM: totals.distanceM + (previous ? haversineM(previous, point) : 0),
    movingSec: totals.movingSec + (previous ? point.movingSec - previous.movingSec : 0),
    maxSpeedMps: Math.max(totals.maxSpeedMps, point.speedMps),
    maxGradePct:
      steepestPct === null ? totals.maxGradePct : Math.max(totals.maxGradePct ?? 0, roundTo(steepestPct, 1)),
    segments: totals.segments + (previous ? 0 : 1),
    climb: ground ? stepClimb(climb, ground) : climb,
  };
}

export const figuresOf = ({ climb, ...figures }) => ({
  ...figures,
  ...climbFigures(climb),
});
