// Carries believable fixes through the stages that make a segment: speed, motion, position, height, points.
// Each function takes and gives a step's result so far: `{ track, points, sounds }`.
import { createCarried } from './position/carried.js';
import { createPath, restartPath, stepPath, unpickedTip } from './position/path.js';
import { addPoint, closeRoute, createRoute } from './route.js';
import { createTerrain, restartTerrain, stepTerrain } from './height/terrain.js';

export const createSegment = () => ({
  path: createPath(),
  terrain: createTerrain(),
  route: createRoute(),
  carried: createCarried(),
});

function addMark(result, mark) {
  const { track } = result;
  const { route, finals } = addPoint(track.route, mark, track.terrain, track.carried.isInDoubt);
  return { ...result, track: { ...track, route }, points: [...result.points, ...finals] };
}

function addStep({ track, points, sounds }, { move, alongM, picked }, steepPct) {
  const ground = stepTerrain(track.terrain, move, alongM, steepPct);
  const moved = { ...track, terrain: ground.terrain };
  return picked.reduce(addMark, { track: moved, points, sounds: [...sounds, ...ground.sounds] });
}

export function extendSegment(result, fix, steepPct) {
  const { path, steps } = stepPath(result.track.path, fix);
  const followed = { ...result, track: { ...result.track, path } };
  return steps.reduce((soFar, step) => addStep(soFar, step, steepPct), followed);
}

/** Ends the segment at its last point. */
export function cutSegment({ track, points, sounds }) {
  const { route, finals } = closeRoute(track.route, track.terrain);
  const learned = {
    path: restartPath(track.path),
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
  const tip = unpickedTip(result.track.path);
  return cutSegment(tip ? addMark(result, tip) : result);
}
