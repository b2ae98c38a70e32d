import { isAndroid, isAway } from '../system';

const newPhone = () => ({
  hasBarometer: true,
  permission: 'undetermined',
  answer: 'granted',
  prompts: 0,
  listeners: new Set(),
  hasGyroscope: true,
  motionListeners: new Set(),
  motionEvent: null,
});

export const motion = (globalThis.phoneMotion ??= newPhone());

export const resetMotion = () => Object.assign(motion, newPhone());

// With the patch, Android's barometer outlives a locked screen and a destroyed activity, as an iPhone's does.
export const emitPressure = (pressure) => motion.listeners.forEach((listener) => listener({ pressure }));

function prompt() {
  if (motion.permission !== 'undetermined') return;
  motion.prompts += 1;
  motion.permission = motion.answer;
}

const response = (status) => ({ status, granted: status === 'granted', canAskAgain: status !== 'denied' });

// As in the real module, the barometer always claims to be granted, and listening to it prompts on iOS.
export const Barometer = {
  isAvailableAsync: async () => motion.hasBarometer,
  getPermissionsAsync: async () => response('granted'),
  setUpdateInterval() {},
  addListener(listener) {
    if (!isAndroid()) prompt();
    motion.listeners.add(listener);
    return { remove: () => motion.listeners.delete(listener) };
  },
};

export const Pedometer = {
  getPermissionsAsync: async () => response(motion.permission),
  async requestPermissionsAsync() {
    prompt();
    return response(motion.permission);
  },
};

const GRAVITY = 9.80665;
const STILL = { x: 0, y: 0, z: 0 };

const vector = (timestamp, valueAt) => ({ x: valueAt('x'), y: valueAt('y'), z: valueAt('z'), timestamp });

const cross = (a, b) => ({ x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x });

/** The yaw counts from the world's first level axis, which is east on Android and north on an iPhone. */
function yawOf(up, north) {
  const [first, second] = isAndroid() ? [cross(north, up), north] : [north, cross(up, north)];
  return Math.atan2(-first.y, second.y);
}

function motionEvent(up, { north, shake = STILL, laggingShake }) {
  const timestamp = Date.now() / 1000;
  const isLagging = isAndroid() && laggingShake;
  // iOS gives the phone's own acceleration with the sign of its gravity, and Android with the opposite one.
  const sign = isAndroid() ? 1 : -1;
  return {
    acceleration: vector(
      timestamp - (isLagging ? 0.2 : 0),
      (axis) => sign * (isLagging ? laggingShake : shake)[axis],
    ),
    accelerationIncludingGravity: vector(timestamp, (axis) => sign * shake[axis] - GRAVITY * up[axis]),
    rotation: {
      alpha: north ? yawOf(up, north) : 1.2,
      beta: Math.asin(up.y),
      gamma: Math.atan2(-up.x, up.z),
      timestamp,
    },
    rotationRate: { alpha: 0, beta: 0, gamma: 0, timestamp },
    interval: isAndroid() ? 200 : 0.2,
    orientation: 0,
  };
}

/**
 * One DeviceMotion event, for a phone whose "up" and `north` are these unit vectors, under the acceleration `shake`.
 * Android sends each sensor's latest value: one may still hold `laggingShake`, the first events lack some (`only`
 * names those that are there), and away from the front the last event repeats.
 */
export function emitMotion(up, { only, ...sensed } = {}) {
  if (!(isAndroid() && isAway())) motion.motionEvent = motionEvent(up, sensed);
  const fields = Object.entries(motion.motionEvent ?? {}).filter(([name]) => only?.includes(name) ?? true);
  motion.motionListeners.forEach((listener) => listener(Object.fromEntries(fields)));
}

// Listening needs no permission on either system.
export const DeviceMotion = {
  isAvailableAsync: async () => motion.hasGyroscope,
  setUpdateInterval() {},
  addListener(listener) {
    motion.motionListeners.add(listener);
    return { remove: () => motion.motionListeners.delete(listener) };
  },
};
