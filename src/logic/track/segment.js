// Carries believable fixes through the stages that make a segment: speed, motion, position, height, points.
// Each function takes and gives a step's result so far: `{ track, points, sounds }`.
import { stepFollower } from './position/follower.js';
import { createJitter, restartJitter, stepJitter } from './position/jitter.js';
import { createMotion, stepMotion } from './position/motion.js';
import { addPoint, closeRoute, createRoute } from './route.js';
import { createSpeed, restartSpeed, stepSpeed } from './position/speed.js';
import { createStrides, stepStrides, tipOf } from './position/strides.js';
import { createTerrain, restartTerrain, stepTerrain } from './height/terrain.js';

export const createSegment = () => ({
  jitter: createJitter(),
  speed: createSpeed(),
  motion: createMotion(),
  follower: null,
  strides: createStrides(),
  terrain: createTerrain(),
  route: createRoute(),
});

function addMark(result, mark) {
  const { route, finals } = addPoint(result.track.route, mark, result.track.terrain);
  return { ...result, track: { ...result.track, route }, points: [...result.points, ...finals] };
}

function addMove({ track, points, sounds }, move, steepPct) {
  const follower = stepFollower(track.follower, move);
  const { strides, picked } = stepStrides(track.strides, move, follower.position);
  const ground = stepTerrain(track.terrain, move, tipOf(strides).alongM, steepPct);
  const moved = { ...track, follower, strides, terrain: ground.terrain };
  return picked.reduce(addMark, { track: moved, points, sounds: [...sounds, ...ground.sounds] });
}

export function extendSegment(result, fix, steepPct) {
  const { jitter, fix: steadied } = stepJitter(result.track.jitter, fix);
  const { speed, sample } = stepSpeed(result.track.speed, steadied);
  const { motion, moves } = stepMotion(result.track.motion, sample);
  const sensed = { ...result, track: { ...result.track, jitter, speed, motion } };
  return moves.reduce((soFar, move) => addMove(soFar, move, steepPct), sensed);
}

/** Ends the segment at its last point. */
export function cutSegment({ track, points, sounds }) {
  const { route, finals } = closeRoute(track.route, track.terrain);
  const learned = {
    jitter: restartJitter(track.jitter),
    speed: restartSpeed(track.speed),
    terrain: restartTerrain(track.terrain),
  };
  return {
    track: { ...track, ...createSegment(), ...learned, route },
    points: [...points, ...finals],
    sounds,
  };
}

/** Ends the segment where the rider is. */
export function endSegment(result) {
  const { trail } = result.track.strides;
  return cutSegment(trail.length > 1 ? addMark(result, trail.at(-1)) : result);
}
