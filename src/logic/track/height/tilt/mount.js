// Turns the direction of "up" in the phone's axes into the chair's pitch and roll, about once a second, and notices
// when the phone is not firm. Both angles count from wherever the phone was when it last came to rest in its mount.
import { MOUNT } from '../../../../config/height.js';
import { RADIANS } from '../../../../utils/geo.js';
import { roundTo } from '../../../../utils/numbers.js';
import { blend } from '../../maths.js';

/** `axes` is null while the phone is loose. `seating` counts the times that it has come to rest. */
export const createMount = () => ({ up: null, shake: 0, sway: 0, count: 0, axes: null, seating: 0 });

export function isDirection({ x, y, z }) {
  const isNumbers = typeof x === 'number' && typeof y === 'number' && typeof z === 'number';
  return isNumbers && Math.abs(x * x + y * y + z * z - 1) < MOUNT.unitSlack;
}

/** This runs five times a second, so it only adds up. */
export function addTilt(bin, { t, x, y, z }) {
  if (bin === null) return { fromT: t, t, x, y, z };
  return { fromT: bin.fromT, t, x: bin.x + x, y: bin.y + y, z: bin.z + z };
}

export const isTiltBinFull = (bin, t) => bin !== null && Math.abs(t - bin.fromT) >= MOUNT.maxBinMs;

/** A fix closes the bin early, so that it has the newest tilt. */
export const isTiltBinReady = (bin, t) =>
  bin !== null && bin.fromT <= t && bin.t - bin.fromT >= MOUNT.minBinMs;

const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = (a, b) => [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
const turnBetween = (a, b) => 100 * Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);

function unit([x, y, z]) {
  const length = Math.hypot(x, y, z) || 1;
  return [roundTo(x / length, 5), roundTo(y / length, 5), roundTo(z / length, 5)];
}

const TOP = [0, 1, 0];
const OUT_OF_SCREEN = [0, 0, 1];

/** The screen faces the rider, so its level edge runs across the chair. A flat phone has its top ahead. */
function axesAt(up) {
  const [x, y, z] = up;
  const isTopDown = y < -Math.abs(x);
  const isFlat = z > Math.cos((isTopDown ? MOUNT.facingAwayDeg : MOUNT.flatDeg) * RADIANS);
  const right = unit(isFlat ? cross(TOP, up) : cross(up, OUT_OF_SCREEN));
  return { isFlat, up, right, ahead: unit(cross(up, right)) };
}

function withShake({ up: last, shake, sway, count }, up) {
  const turn = last ? Math.min(turnBetween(last, up), MOUNT.maxCountedTurn) : 0;
  return {
    up,
    count: Math.min(count + 1, MOUNT.swayCount),
    shake: roundTo(blend(shake, turn, 1 / MOUNT.shakeCount), 2),
    sway: roundTo(blend(sway, turn, 1 / (count + 1)), 2),
  };
}

function seat(mount, up) {
  const next = { ...mount, ...withShake(mount, up) };
  const { axes, shake, sway, seating } = next;
  const isSwaying = sway > MOUNT.looseSway;
  if (axes) {
    const isLoose = isSwaying || shake > MOUNT.looseShake || turnBetween(axes.up, up) > MOUNT.movedTurn;
    return isLoose ? { ...next, axes: null } : next;
  }
  const isOnItsFace = up[2] < -Math.SQRT1_2;
  const isFirm = !isSwaying && shake < MOUNT.firmShake && !isOnItsFace;
  return isFirm ? { ...next, axes: axesAt(up), seating: seating + 1 } : next;
}

/** Which way the mount's "ahead" points, in degrees clockwise from north, or null. */
function headingDegOf({ ahead, right }, north) {
  if (!north) return null;
  const towards = [north.x, north.y, north.z];
  return roundTo(Math.atan2(-dot(towards, right), dot(towards, ahead)) / RADIANS, 0);
}

/** `north` is the compass's reading at the time, if any. The reading's `pose` is null while the phone is loose. */
export function closeTiltBin(before, { t, x, y, z }, north) {
  const up = unit([x, y, z]);
  const mount = seat(before, up);
  const { axes, seating } = mount;
  const angleTo = (axis) => roundTo(100 * Math.atan2(dot(up, axis), dot(up, axes.up)), 2);
  const pose = axes && {
    seating,
    isFlat: axes.isFlat,
    pitchPct: angleTo(axes.ahead),
    rollPct: angleTo(axes.right),
    headingDeg: headingDegOf(axes, north),
  };
  return { mount, reading: { t, pose } };
}
