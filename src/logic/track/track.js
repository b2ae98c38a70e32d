// Turns fixes and pressure readings into a trip's points, figures and slope chimes. docs/accuracy.md
// walks through the stages. The state is plain data of bounded size, and no step changes it in place.
import { OUTAGE, SPEED } from '../../config/track.js';
import { cleanFix, isAccurate } from './fix.js';
import { createHeightSources, heightAtFix, takeHeightReading } from './heightSources.js';
import { createJumps, stepJumps } from './position/jumps.js';
import { isStill, liveSpeedMps } from './position/motion.js';
import { createRoute, keepPoints } from './route.js';
import { createSegment, cutSegment, endSegment, extendSegment } from './segment.js';
import { tipOf } from './position/strides.js';
import { figuresOf, totalsOfPoints } from './totals.js';
import { countRidden, createVehicle, seemsAboard, stepVehicle } from './position/vehicle.js';

export const createTrack = (device = null) => ({
  heightSources: createHeightSources(device),
  vehicle: createVehicle(),
  jumps: createJumps(),
  ...createSegment(device),
  // The newest fix of any quality, or null after a break.
  heard: null,
  shownM: 0,
});

const resultOf = (track) => ({ track, points: [], sounds: [] });
const pathOf = (track) => track.path ?? track;
const mayBeAboard = (track, t) => seemsAboard(track.vehicle, t, tipOf(pathOf(track).strides)?.movingSec ?? 0);

function liveDistanceM(track) {
  const { route } = track;
  const { trail } = pathOf(track).strides;
  const tailM = trail.length > 1 ? trail.at(-1).alongM - trail[0].alongM : 0;
  return route.totals.distanceM + route.unsettledM + tailM;
}

const showing = (result, shownM) => ({ ...result, track: { ...result.track, shownM } });
const showingTotal = (result) => showing(result, result.track.route.totals.distanceM);

function board(track, vehicle, t) {
  const { route } = track;
  const ridden = keepPoints(route, countRidden(route, track.vehicle, t));
  return showingTotal(cutSegment(resultOf({ ...track, vehicle, jumps: createJumps(), route: ridden })));
}

function ride(track, fix, steepPct) {
  const paceMps = pathOf(track).motion.pace.mps;
  const riderTopMps = Math.max(paceMps, track.route.totals.maxSpeedMps);
  const { jumps, fixes, isNewPlace } = stepJumps(track.jumps, fix, { paceMps, riderTopMps });
  const before = resultOf({ ...track, jumps });
  const result = fixes.reduce(
    (soFar, next) => extendSegment(soFar, next, steepPct),
    isNewPlace ? endSegment(before) : before,
  );
  if (mayBeAboard(result.track, fix.t)) return { ...result, sounds: [] };
  // Straightening shortens the route a little, and the figure on screen should not tick backwards.
  return showing(result, Math.max(track.shownM, liveDistanceM(result.track)));
}

function takeFix(before, raw, { steepPct }) {
  if (raw.t <= before.heard?.t) return resultOf(before);
  const { sources, height } = heightAtFix(before.heightSources, raw);
  const fix = isAccurate(raw) ? cleanFix(raw, height) : null;
  const track = { ...before, heard: { t: raw.t }, heightSources: sources };
  if (!fix) return resultOf(track);
  const vehicle = stepVehicle(track.vehicle, fix, track.route.totals);
  if (!vehicle.isAboard) return ride({ ...track, vehicle }, fix, steepPct);
  return track.vehicle.isAboard ? resultOf({ ...track, vehicle }) : board(track, vehicle, fix.t);
}

function takeBreak(track) {
  if (track.heard === null) return resultOf(track);
  return showingTotal(
    endSegment(resultOf({ ...track, heard: null, vehicle: createVehicle(), jumps: createJumps() })),
  );
}

/** Takes a `fix`, a `break`, a `pressure`, a `tilt` or a monitor's `reading`. The points that it returns are final. */
export function stepTrack(track, event, settings) {
  if (event.type === 'fix') return takeFix(track, event, settings);
  if (event.type === 'break') return takeBreak(track);
  if (event.type === 'reading') return resultOf(track);
  const heightSources = takeHeightReading(track.heightSources, event);
  return resultOf(heightSources === track.heightSources ? track : { ...track, heightSources });
}

/** The points that were not final yet, and the trip's figures. */
export function finishTrack(track) {
  const ended = endSegment(resultOf(track));
  return { points: ended.points, totals: figuresOf(ended.track.route.totals) };
}

/** What Record shows at `t`. `notCounting` is null, 'vehicle', 'weak', 'jump' or 'still'. */
export function viewTrack(track, t) {
  const { heard, jumps, vehicle } = track;
  const { motion } = pathOf(track);
  const blank = {
    distanceM: track.shownM,
    speedMps: null,
    gradePct: null,
    gradeSource: null,
    notCounting: null,
  };
  if (heard === null) return blank;
  if (mayBeAboard(track, t)) return { ...blank, notCounting: 'vehicle' };
  const staleMs = 1000 * Math.max(SPEED.staleSec, 2 * Math.min(jumps.intervalSec ?? 0, OUTAGE.minSec));
  if (t - heard.t > staleMs) return blank;
  if (!jumps.last || t - jumps.last.t > staleMs) {
    return { ...blank, notCounting: vehicle.previous?.t === heard.t ? 'jump' : 'weak' };
  }
  return {
    distanceM: track.shownM,
    speedMps: liveSpeedMps(motion),
    gradePct: jumps.last.height ? track.terrain.gradePct : null,
    gradeSource: (jumps.last.height && track.terrain.gradeSource) ?? null,
    notCounting: isStill(motion, t) ? 'still' : null,
  };
}

/** The points that may still change, oldest first, for the live map. */
export const unsettledPoints = (track) => track.route.points;

/** The newest fix that was taken for true, or null after a break. */
export const believedFix = (track) => track.jumps.last;

/** The track of a trip of which only the stored points are left. It goes on in a new segment. */
export function trackAfter(points, device) {
  const totals = totalsOfPoints(points);
  return { ...createTrack(device), route: createRoute(totals), shownM: totals.distanceM };
}
