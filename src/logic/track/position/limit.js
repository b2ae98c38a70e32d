// The speed beyond which the device cannot be moving by itself, from its top speed and from its battery monitor.
import { LIMIT, MAX_RIDER_MPS } from '../../../config/track.js';
import { roundTo } from '../../../utils/numbers.js';
import { blend } from '../maths.js';

export const createLimit = (device) => ({
  deviceMps: device?.topSpeedMps > 0 ? LIMIT.topSpeedRatio * device.topSpeedMps + LIMIT.noiseMps : null,
  // Motors hold a chair or a scooter back on a slope. Anything else can run away.
  rollsFreely: !['power_chair', 'scooter'].includes(device?.type),
  // The latest spell in which the current hardly changed, and when the motors last drew.
  steady: null,
  drivenT: null,
  // Earlier spells of a trickle. A nudge of the joystick, or a gap in the readings, does not undo what they showed.
  parked: [],
});

const isTrickle = (spell) => spell !== null && Math.abs(spell.amps) <= LIMIT.trickleAmps;
const isWithin = ({ fromT, toT }, t) => t >= fromT && t <= toT + LIMIT.freshSec * 1000;

function parkedSpells({ steady, parked }) {
  const isKept = isTrickle(steady) && steady.toT - steady.fromT >= LIMIT.parkedSec * 1000;
  return isKept ? [...parked.slice(1 - LIMIT.maxSpells), steady] : parked;
}

/** Takes a monitor's reading. */
export function stepLimit(limit, { t, reading: { amps } }) {
  const { steady } = limit;
  if (!Number.isFinite(amps) || t <= steady?.toT) return limit;
  const follows = steady !== null && t - steady.toT <= LIMIT.maxGapSec * 1000;
  if (follows && Math.abs(amps - steady.amps) <= LIMIT.steadyAmps) {
    const meanAmps = roundTo(blend(steady.amps, amps, LIMIT.meanShare), 3);
    return { ...limit, steady: { ...steady, toT: t, amps: meanAmps } };
  }
  const drivenT = follows && Math.abs(amps) >= LIMIT.motorAmps ? t : limit.drivenT;
  return { ...limit, steady: { fromT: t, toT: t, amps }, drivenT, parked: parkedSpells(limit) };
}

/** The speed that the rider never passes, even downhill: 25 km/h, or more on a device whose top speed is near that. */
export const ceilingMps = ({ deviceMps }) => Math.max(MAX_RIDER_MPS, LIMIT.downhillRatio * (deviceMps ?? 0));

/** The limit at a recent instant, or null if neither the device nor its monitor sets one. */
export function limitAt(limit, t) {
  const { deviceMps, steady, drivenT, parked } = limit;
  const pushedMps = Math.min(LIMIT.pushedMps, deviceMps ?? Infinity);
  if (parked.some((spell) => isWithin(spell, t))) return pushedMps;
  if (drivenT !== null && t <= drivenT + LIMIT.freshSec * 1000) return ceilingMps(limit);
  return isTrickle(steady) && isWithin(steady, t) ? pushedMps : deviceMps;
}

export const downhillLimitMps = (limit) =>
  limit.rollsFreely || limit.deviceMps === null ? ceilingMps(limit) : LIMIT.downhillRatio * limit.deviceMps;
