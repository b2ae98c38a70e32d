// Turns fixes and sensor readings into a trip's points, figures and slope chimes. docs/dev/track-position.md
// walks through the stages. The state is plain data of bounded size, and no step changes it in place.
import { OUTAGE, STALE_FIX_SEC } from '../../config/track.js';
import { cleanFix, isAccurate } from './fix.js';
import { createHeightSources, heightAtFix, takeHeightReading } from './heightSources.js';
import { countRidden } from './position/boarding.js';
import { stepCarried } from './position/carried.js';
import { createJumps, stepJumps } from './position/jumps.js';
import { ceilingMps, createLimit, limitAt, stepLimit } from './position/limit.js';
import { isStill, liveSpeedMps } from './position/motion.js';
import { tipOf } from './position/strides.js';
import { aboardAt, createVehicle, seemsAboard, stepVehicle } from './position/vehicle.js';
import { createRoute, keepPoints } from './route.js';
import { createSegment, cutSegment, endSegment, extendSegment } from './segment.js';
import { figuresOf, totalsOfPoints } from './totals.js';

/** `device` is `{ type, topSpeedMps, isPhoneMounted }`, or null. */
export const createTrack = (device = null) => ({
  heightSources: createHeightSources(device),
  limit: createLimit(device),
  vehicle: createVehicle(),
  jumps: createJumps(),
  ...createSegment(device),
  // The newest fix of any quality, or null after a break.
  heard: null,
  shownM: 0,
});

/** The track of a trip of which only the stored points are left. It goes on in a new segment. */
export function trackAfter(points, device) {
  const totals = totalsOfPoints(points);
  return { ...createTrack(device), route: createRoute(totals), shownM: totals.distanceM };
}

const resultOf = (track) => ({ track, points: [], sounds: [] });
const mayBeAboard = ({ vehicle, path }, t) => seemsAboard(vehicle, t, tipOf(path.strides)?.movingSec ?? 0);

function liveDistanceM({ route, path }) {
  const { trail } = path.strides;
  const tailM = trail.length > 1 ? trail.at(-1).alongM - trail[0].alongM : 0;
  return route.totals.distanceM + route.unsettledM + tailM;
}

const showing = (result, shownM) => ({ ...result, track: { ...result.track, shownM } });
const showingTotal = (result) => showing(result, result.track.route.totals.distanceM);

/** Ends the segment after its first `riddenCount` unsettled points. The others were the vehicle's. */
function board({ track, points }, vehicle, riddenCount) {
  const aboard = { ...track, vehicle, jumps: createJumps(), route: keepPoints(track.route, riddenCount) };
  return showingTotal(cutSegment({ track: aboard, points, sounds: [] }));
}

function boardAt(result, from, t) {
  const { route, vehicle } = result.track;
  const before = { ...route, points: route.points.slice(0, from) };
  return board(result, aboardAt(vehicle, t), countRidden(before, result.track, route.points[from].t));
}

function ride(track, fix, steepPct) {
  const paceMps = track.path.motion.pace.mps;
  const riderTopMps = Math.max(paceMps, track.route.totals.maxSpeedMps);
  const { jumps, fixes, isNewPlace } = stepJumps(track.jumps, fix, { paceMps, riderTopMps });
  const before = resultOf({ ...track, jumps });
  const extended = fixes.reduce(
    (soFar, next) => extendSegment(soFar, next, steepPct),
    isNewPlace ? endSegment(before) : before,
  );
  const { carried, from } = stepCarried(extended.track);
  if (from !== null) return boardAt(extended, from, fix.t);
  const result = { ...extended, track: { ...extended.track, carried } };
  if (mayBeAboard(result.track, fix.t)) return { ...result, sounds: [] };
  // Straightening shortens the route a little, and the figure on screen should not tick backwards.
  return showing(result, Math.max(track.shownM, liveDistanceM(result.track)));
}

function takeFix(before, raw, { steepPct }) {
  if (raw.t <= before.heard?.t) return resultOf(before);
  const { sources, height } = heightAtFix(before.heightSources, raw);
  const track = { ...before, heard: { t: raw.t }, heightSources: sources };
  if (!isAccurate(raw)) return resultOf(track);
  const fix = cleanFix(raw, height, ceilingMps(track.limit));
  const vehicle = stepVehicle(track.vehicle, fix, track.route.totals, limitAt(track.limit, fix.t));
  if (!vehicle.isAboard) return ride({ ...track, vehicle }, fix, steepPct);
  if (track.vehicle.isAboard) return resultOf({ ...track, vehicle });
  return board(resultOf(track), vehicle, countRidden(track.route, track, fix.t));
}

// No slope is steep enough to chime once the riding is over.
const endRiding = (track) => endSegment(extendSegment(resultOf(track), null, Infinity));

function takeBreak(track) {
  if (track.heard === null) return resultOf(track);
  return showingTotal(endRiding({ ...track, heard: null, vehicle: createVehicle(), jumps: createJumps() }));
}

const withPart = (track, name, part) => resultOf(part === track[name] ? track : { ...track, [name]: part });

/** Takes a `fix`, a `break`, a `pressure`, a `tilt`, a `north` or a monitor's `reading`. The points that it returns are final. */
export function stepTrack(track, event, settings) {
  if (event.type === 'fix') return takeFix(track, event, settings);
  if (event.type === 'break') return takeBreak(track);
  if (event.type === 'reading') return withPart(track, 'limit', stepLimit(track.limit, event));
  return withPart(track, 'heightSources', takeHeightReading(track.heightSources, event));
}

/** The points that were not final yet, and the trip's figures. */
export function finishTrack(track) {
  const ended = endRiding(track);
  return { points: ended.points, totals: figuresOf(ended.track.route.totals) };
}

/** What Record shows at `t`. `notCounting` is null, 'vehicle', 'weak', 'jump' or 'still'. */
export function viewTrack(track, t) {
  const { heard, jumps, path, terrain, vehicle } = track;
  const blank = {
    distanceM: track.shownM,
    speedMps: null,
    gradePct: null,
    gradeSource: null,
    notCounting: null,
  };
  if (heard === null) return blank;
  if (mayBeAboard(track, t)) return { ...blank, notCounting: 'vehicle' };
  const staleMs = 1000 * Math.max(STALE_FIX_SEC, 2 * Math.min(jumps.intervalSec ?? 0, OUTAGE.minSec));
  if (t - heard.t > staleMs) return blank;
  if (!jumps.last || t - jumps.last.t > staleMs) {
    return { ...blank, notCounting: vehicle.previous?.t === heard.t ? 'jump' : 'weak' };
  }
  return {
    ...blank,
    ...(jumps.last.height && { gradePct: terrain.gradePct, gradeSource: terrain.gradeSource ?? null }),
    speedMps: liveSpeedMps(path.motion),
    notCounting: isStill(path.motion, t) ? 'still' : null,
  };
}

/** The newest fix that was taken for true, or null after a break. */
export const believedFix = (track) => track.jumps.last;

/** The time of the newest point that is final, or null. */
export const lastFinalT = (track) => track.route.totals.lastT;

/** The points that may still change, oldest first, for the live map. */
export const unsettledPoints = (track) => track.route.points;
