// Joins the stages that turn believable fixes into the way that was ridden: speed, motion, follower, strides.
import { stepFollower } from './follower.js';
import { createJitter, restartJitter, stepJitter } from './jitter.js';
import { createMotion, stepMotion } from './motion.js';
import { createSpeed, restartSpeed, stepSpeed } from './speed.js';
import { createStrides, stepStrides, tipOf } from './strides.js';

export const createPath = () => ({
  jitter: createJitter(),
  speed: createSpeed(),
  motion: createMotion(),
  follower: null,
  strides: createStrides(),
});

/** Forgets the positions, and keeps what was learned about the phone. */
export const restartPath = ({ jitter, speed }) => ({
  ...createPath(),
  jitter: restartJitter(jitter),
  speed: restartSpeed(speed),
});

/** Each of the `steps` is a `move`, how far along the segment it ends, and the points `picked` for storing. */
export function stepPath(path, fix) {
  const { jitter, fix: steadied } = stepJitter(path.jitter, fix);
  const { speed, sample } = stepSpeed(path.speed, steadied);
  const { motion, moves } = stepMotion(path.motion, sample);
  let { follower, strides } = path;
  const steps = moves.map((move) => {
    follower = stepFollower(follower, move);
    const stride = stepStrides(strides, move, follower.position);
    strides = stride.strides;
    return { move, alongM: tipOf(strides).alongM, picked: stride.picked };
  });
  return { path: { jitter, speed, motion, follower, strides }, steps };
}

/** Where the rider has got to, or null if that is the point picked last. */
export const unpickedTip = ({ strides: { trail } }) => (trail.length > 1 ? trail.at(-1) : null);
