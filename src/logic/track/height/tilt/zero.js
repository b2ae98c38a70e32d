// Learns which pitch is level, with no calibration. There are two witnesses: how the pitch, added up along the way,
// departs from the measured height; and the way being level on average. Each counts by how sure it is.
import { ZERO } from '../../../../config/height.js';
import { blend } from '../../maths.js';

export const createZero = () => ({
  // Fading sums: the way ridden and the height that the pitch has gained on the measured one,
  runM: 0,
  gainM: 0,
  // the part of it that looked level and the mean pitch along that,
  flatGroundM: 0,
  byFlatGroundPct: 0,
  // and the error of the measured height.
  errorM: 0,
  pct: null,
  sigma: null,
  isContradicted: false,
});

export const isZeroKnown = ({ sigma }) => sigma !== null && sigma <= ZERO.maxSigma;

function weigh({ runM, gainM, flatGroundM, byFlatGroundPct, errorM }) {
  const byHeightPct = (100 * gainM) / runM;
  const heightVariance = ((100 * errorM) / runM) ** 2;
  // Where the heights rule it out, the way was not level.
  const conflict = Math.max(0, (byFlatGroundPct - byHeightPct) ** 2 - ZERO.conflictZ ** 2 * heightVariance);
  const flatGroundVariance =
    Math.max(
      ZERO.minFlatGroundSigma ** 2,
      (ZERO.flatGroundSigma ** 2 * ZERO.flatGroundM) / Math.max(1, flatGroundM),
    ) + conflict;
  const heightShare = flatGroundVariance / (flatGroundVariance + heightVariance);
  return {
    byHeightPct,
    byHeightSigma: Math.sqrt(heightVariance),
    pct: byFlatGroundPct + heightShare * (byHeightPct - byFlatGroundPct),
    sigma: Math.sqrt(heightShare * heightVariance),
  };
}

/** A ride that began on a hill takes the hill for level, and the level for a slope. Only the heights can hint at it. */
function isContradicted({ pct, byHeightPct, byHeightSigma }, { meanPct, flatGroundM }, wasContradicted) {
  const gradePct = meanPct - pct;
  const againstPct = Math.sign(gradePct) * (byHeightPct - pct);
  // The longer the even stretch, the less likely that it was all one steep hill, until the heights are sure of it.
  const unlikelyPct = (ZERO.contradictionPct * flatGroundM) / ZERO.flatGroundM;
  const surePct = ZERO.contradictionZ * byHeightSigma;
  const limitPct =
    Math.max(ZERO.contradictionPct, Math.min(unlikelyPct, surePct)) * (wasContradicted ? 0.5 : 1);
  return Math.abs(gradePct) > ZERO.slopePct && againstPct > limitPct;
}

/** `meanPct` is the pitch over the last few metres, and `riseM` what the measured height did along `runM`. */
export function stepZero(zero, pitchPct, meanPct, { runM, riseM, errorM }) {
  if (runM === 0 && zero.runM === 0) return zero;
  const keep = Math.exp(-runM / ZERO.memoryM);
  const looksFlat = !isZeroKnown(zero) || Math.abs(meanPct - zero.pct) < ZERO.flatGroundPct + zero.sigma;
  const flatRunM = looksFlat ? runM : 0;
  const flatGroundM = keep * zero.flatGroundM + flatRunM;
  const sums = {
    runM: keep * zero.runM + runM,
    gainM: keep * zero.gainM + (pitchPct * runM) / 100 - riseM,
    flatGroundM,
    byFlatGroundPct:
      flatRunM > 0 ? blend(zero.byFlatGroundPct, pitchPct, flatRunM / flatGroundM) : zero.byFlatGroundPct,
    errorM: Math.max(errorM, blend(zero.errorM, errorM, runM / ZERO.errorMemoryM)),
  };
  const estimate = weigh(sums);
  const { pct, sigma } = estimate;
  return {
    ...sums,
    pct,
    sigma,
    isContradicted: isContradicted(estimate, { meanPct, flatGroundM }, zero.isContradicted),
  };
}
