// Ascent, descent and max grade, from stored points alone. The recorder and a corrected trip both use this,
// and the map is coloured from the same points' grades, so the two always agree.
import { CLIMB, FIGURES } from '../../../config/height.js';
import { haversineM } from '../../../utils/geo.js';
import { createClimb, minSwingOf, restartClimb, stepClimb } from './climb.js';

export const createHeightFigures = () => ({
  climb: createClimb(),
  maxGradePct: null,
  distanceM: 0,
  // The distance with no height at all, and with none good enough to show a hill.
  blindM: 0,
  coarseM: 0,
  hasHiddenSlope: false,
  lastSeen: null,
  previous: null,
});

/** A first-release or an imported point has only an altitude, of unknown quality. */
function groundOf({ levelM, altM, gradePct, heightSource, heightErrorM }) {
  if (!heightSource) {
    return altM == null ? null : { levelM: altM, gradePct, source: null, minSwingM: CLIMB.unratedSwingM };
  }
  if (heightErrorM === null) return null;
  const isSureSlope = heightSource === 'tilt' && Math.abs(gradePct) >= CLIMB.sureTiltPct;
  const minSwingM = minSwingOf(heightSource, isSureSlope ? 0 : heightErrorM);
  return { levelM, gradePct, source: heightSource, minSwingM };
}

/** The ground is higher or lower after a stretch with no heights, so that stretch had a slope of unknown grade. */
function hidSlope({ lastSeen, blindM }, ground) {
  if (!lastSeen || !ground || blindM === lastSeen.blindM) return false;
  const slopeM = (CLIMB.slopePct / 100) * (blindM - lastSeen.blindM);
  return Math.abs(ground.levelM - lastSeen.levelM) > Math.max(slopeM, ground.minSwingM);
}

export function stepHeightFigures(figures, point) {
  const { lat, lon, segment, gradePct = null, altM = null } = point;
  const isJoined = figures.previous?.segment === segment;
  const runM = isJoined ? haversineM(figures.previous, point) : 0;
  const climb = isJoined ? figures.climb : restartClimb(figures.climb);
  const ground = groundOf(point);
  // A segment's first point colours no line.
  const hasGrade = isJoined && gradePct !== null;
  return {
    climb: ground ? stepClimb(climb, ground) : climb,
    maxGradePct: hasGrade ? Math.max(figures.maxGradePct ?? 0, Math.abs(gradePct)) : figures.maxGradePct,
    distanceM: figures.distanceM + runM,
    blindM: figures.blindM + (altM === null ? runM : 0),
    coarseM: figures.coarseM + (ground?.minSwingM <= FIGURES.maxUnseenM ? 0 : runM),
    hasHiddenSlope: figures.hasHiddenSlope || (isJoined && hidSlope(figures, ground)),
    lastSeen: ground ? { levelM: ground.levelM, blindM: figures.blindM } : isJoined ? figures.lastSeen : null,
    previous: { lat, lon, segment },
  };
}

/** A slope that was found is always told. "Flat" is told only where most of the way was measured. */
export function finishHeightFigures({ climb, maxGradePct, distanceM, blindM, coarseM, hasHiddenSlope }) {
  const isMostlySeen = distanceM > 0 && !hasHiddenSlope && blindM <= FIGURES.maxBlindShare * distanceM;
  const isFinelySeen = isMostlySeen && coarseM <= FIGURES.maxCoarseShare * distanceM;
  const told = (metres) => (metres > 0 || isFinelySeen ? metres : null);
  return {
    ascentM: told(climb.ascentM),
    descentM: told(climb.descentM),
    maxGradePct: isMostlySeen || maxGradePct >= CLIMB.slopePct ? maxGradePct : null,
  };
}
