// Joins the stages that turn believable fixes into the way that was ridden: speed, motion, follower, strides.
import { stepFollower } from './follower.js';
import { finishMotion, stepMotion } from './motion.js';
import { createMotion } from './moves.js';
import { createSpeed, restartSpeed, stepSpeed } from './speed.js';
import { createStrides, stepStrides, tipOf } from './strides.js';

export const createPath = () => ({
  speed: createSpeed(),
  motion: createMotion(),
  follower: null,
  strides: createStrides(),
});

/** Forgets the positions, and keeps what was learned about the phone. */
export const restartPath = ({ speed }) => ({ ...createPath(), speed: restartSpeed(speed) });

function follow(path, { motion, moves }) {
  let { follower, strides } = path;
  const steps = moves.map((move) => {
    follower = stepFollower(follower, move);
    const stride = stepStrides(strides, move, follower.position);
    strides = stride.strides;
    return { move, alongM: tipOf(strides).alongM, picked: stride.picked };
  });
  return { path: { ...path, motion, follower, strides }, steps };
}

/**
 * Each of the `steps` is a `move`, how far along the segment it ends, and the points `picked` for storing.
 * A `fix` of null says that no more will come, which settles what was waiting for one.
 */
export function stepPath(path, fix) {
  if (fix === null) return follow(path, finishMotion(path.motion));
  const { speed, sample } = stepSpeed(path.speed, fix);
  return follow({ ...path, speed }, stepMotion(path.motion, sample));
}

/** Where the rider has got to, or null if that is the point picked last. */
export const unpickedTip = ({ strides: { trail } }) => (trail.length > 1 ? trail.at(-1) : null);
