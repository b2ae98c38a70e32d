// Finds a vehicle that stays under the ceiling, among the points that are not final yet. It takes a good stretch over the
// device's own limit to tell one from noise, and a longer one to tell it from a slope.
import { CARRIED, MAX_RIDER_MPS } from '../../../config/track.js';
import { altitudeErrorM } from '../height/altitude.js';
import { downhillLimitMps, limitAt } from './limit.js';

/** `run` is all the way since the limit was passed. The points up to `rolledT` are known to be the rider's. */
export const createCarried = (rolledT = null) => ({ run: null, rolledT, isInDoubt: false });

export const isHalt = (point) => point.speedMps === 0;

export const countRolled = (points, { rolledT }) =>
  rolledT === null ? 0 : points.findLastIndex((point) => point.t <= rolledT) + 1;

/** A descent whose speed was gathered on the way stays the rider's, even if it ends too fast to count. */
export const isFreewheeling = ({ run, isInDoubt }) => run !== null && !run.hasPulledAway && !isInDoubt;

const isOver = (limit, { t, speedMps }) => speedMps > (limitAt(limit, t) ?? MAX_RIDER_MPS);

/** The stretch up to the newest point in which the metres over the limit most outweigh those under it. */
function fastStretch(points, limit, rolledCount) {
  let stretch = { from: 0, excessM: 0 };
  let excessM = 0;
  for (let i = points.length - 1; i >= Math.max(1, rolledCount) && excessM > -CARRIED.pullAwayM; i -= 1) {
    excessM += (isOver(limit, points[i]) ? 1 : -1) * (points[i].alongM - points[i - 1].alongM);
    if (excessM > stretch.excessM) stretch = { from: i, excessM };
  }
  return stretch;
}

function beginRun(points, from, levelM) {
  const halt = points.slice(0, from).findLast(isHalt);
  const hasPulledAway = halt !== undefined && points[from].alongM - halt.alongM <= CARRIED.pullAwayM;
  return { alongM: points.at(-1).alongM, levelM, fastM: 0, fallM: 0, hasPulledAway };
}

/** Only the fast metres need a fall to explain them. */
function extendRun(run, tip, levelM, limit) {
  const share = isOver(limit, tip) ? 1 : 0;
  return {
    alongM: tip.alongM,
    levelM,
    fastM: run.fastM + share * (tip.alongM - run.alongM),
    fallM: run.fallM + share * (run.levelM - levelM),
    hasPulledAway: run.hasPulledAway || isHalt(tip),
  };
}

// Nobody boards without stopping, so speed that was gathered on the way is most likely the rider's own.
function proofFor({ hasPulledAway }, { rollsFreely }) {
  if (!hasPulledAway) return CARRIED.unlikely;
  return rollsFreely ? CARRIED.doubtful : CARRIED.likely;
}

/** The fall beyond what rolling takes, in height errors. Poor heights err by metres, which only a long run outweighs. */
function spareFallZ({ fastM, fallM }, { altitude }, { downhillPct }) {
  const errorM = Math.min(CARRIED.maxErrorM, altitudeErrorM(altitude));
  return (fallM - (downhillPct / 100) * fastM) / errorM;
}

/** `from` is the index of the first point that the device cannot have made by itself, or null. */
export function stepCarried({ route: { points }, limit, terrain, carried: before }) {
  const { from, excessM } = fastStretch(points, limit, countRolled(points, before));
  if (excessM === 0) return { carried: createCarried(before.rolledT), from: null };
  const tip = points.at(-1);
  const soFar = before.run ?? beginRun(points, from, terrain.levelM);
  const run = extendRun(soFar, tip, terrain.levelM, limit);
  const proof = proofFor(soFar, limit);
  const fallZ = spareFallZ(run, terrain, proof);
  // Nobody gets off without stopping either, so until a halt any verdict can wait for more of the way.
  const cautionZ = isHalt(tip) ? 0 : CARRIED.movingZ;
  const hasRolled = fallZ > proof.rolledZ + cautionZ;
  const carried = { ...before, run, isInDoubt: !hasRolled };
  if (excessM < proof.excessM) return { carried, from: null };
  if (hasRolled && isHalt(tip)) return { carried: createCarried(tip.t), from: null };
  const mayBeRolling = tip.speedMps <= downhillLimitMps(limit) && fallZ > -(proof.carriedZ + cautionZ);
  return { carried, from: mayBeRolling ? null : from };
}
