// A phone's speed can read a third low at walking pace. The ratio to the real speed is learned from the positions.
import { SPEED_SCALE } from '../../../config/track.js';
import { clamp } from '../../../utils/numbers.js';

export const createScale = () => ({ travelledM: SPEED_SCALE.priorM, reportedM: SPEED_SCALE.priorM });

export const scaleRatio = ({ travelledM, reportedM }) =>
  clamp(travelledM / reportedM, SPEED_SCALE.minRatio, SPEED_SCALE.maxRatio);

export function learnScale(scale, travelledMps, reportedMps, sec) {
  // Both tests treat the two speeds alike, since picking by one of them would bias the ratio.
  const isRiding = (travelledMps + reportedMps) / 2 >= SPEED_SCALE.minMps;
  const agree =
    Math.max(travelledMps, reportedMps) <= SPEED_SCALE.maxDisagreement * Math.min(travelledMps, reportedMps);
  if (!isRiding || !agree) return scale;
  const keep = Math.max(0, 1 - (reportedMps * sec) / SPEED_SCALE.memoryM);
  return {
    travelledM: keep * scale.travelledM + travelledMps * sec,
    reportedM: keep * scale.reportedM + reportedMps * sec,
  };
}
