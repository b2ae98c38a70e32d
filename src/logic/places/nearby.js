// The places around the rider, made ready so that a fix finds what lies ahead with one search.
import RBush from 'rbush';
import { AHEAD, NODE_M, SLOPES } from '../../config/places.js';
import { offsetFrom, positionAt, RADIANS, wrapLon } from '../../utils/geo.js';
import { clamp } from '../../utils/numbers.js';
import { memoryOf } from './memory.js';
import { boxAround, notedPlaces, searchAround, slopePlaces } from './places.js';

const MIN_ALIGNMENT = Math.cos(AHEAD.headingDeg * RADIANS);

// The way to a slope is followed in straight legs, short enough for a corner.
const NODES_PER_LEG = 4;
const STRAIGHT_LEG_M = 60;

function directionOf(from, to) {
  const { x, y } = offsetFrom(from, to);
  const lengthM = Math.hypot(x, y) || 1;
  return { x: x / lengthM, y: y / lengthM };
}

/** A route over a slope in one direction: its `nodes`, where the slope begins and ends, and the straight line in. */
function approachOf(place, route, sound) {
  const isClimb = sound === 'climbAhead';
  const nodes = isClimb ? route.nodes : [...route.nodes].reverse();
  const [first, last] = isClimb
    ? [route.from, route.to]
    : [route.to, route.from].map((i) => nodes.length - 1 - i);
  const into = directionOf(nodes[first], nodes[Math.min(last, first + NODES_PER_LEG)]);
  return { place, route, sound, nodes, first, last, into, entry: nodes[first] };
}

/** `aheadM` is how far the slope is from the leg's start, which on the slope is negative. */
function legOf(approach, from, to, aheadM) {
  const { x, y } = offsetFrom(from, to);
  const { minX, maxX, minY, maxY } = boxAround(from, AHEAD.asideM);
  const [east, north] = [wrapLon(to.lon - from.lon), to.lat - from.lat];
  return {
    minX: minX + Math.min(0, east),
    maxX: maxX + Math.max(0, east),
    minY: minY + Math.min(0, north),
    maxY: maxY + Math.max(0, north),
    approach,
    position: from,
    direction: directionOf(from, to),
    lengthM: Math.hypot(x, y),
    aheadM,
  };
}

function legsOf(approach) {
  const { nodes, first, last, entry, into } = approach;
  const legs = [];
  for (let to = last; to > Math.max(0, first - SLOPES.approachNodes); to -= NODES_PER_LEG) {
    const from = Math.max(0, to - NODES_PER_LEG);
    legs.push(legOf(approach, nodes[from], nodes[to], (first - from) * NODE_M));
  }
  const behind = (metres) => positionAt(entry, { x: -metres * into.x, y: -metres * into.y });
  for (let aheadM = STRAIGHT_LEG_M; aheadM <= AHEAD.maxLeadM + STRAIGHT_LEG_M; aheadM += STRAIGHT_LEG_M) {
    legs.push(legOf(approach, behind(aheadM), behind(aheadM - STRAIGHT_LEG_M), aheadM));
  }
  return legs;
}

const legsOver = (place) =>
  place.routes.flatMap((route) =>
    ['climbAhead', 'descentAhead'].flatMap((sound) => legsOf(approachOf(place, route, sound))),
  );

/** `{ places, notedIndex, slopeIndex }`, without what the rider has marked as gone. */
export function nearbyPlaces({ hills, observations, marks }, steepPct) {
  const isThere = ({ status }) => status !== 'gone';
  const noted = notedPlaces(observations, marks).filter(isThere);
  const slopes = slopePlaces(hills, marks, steepPct).filter(isThere);
  return {
    places: [...slopes, ...noted],
    notedIndex: new RBush().load(noted.map((place) => ({ ...boxAround(place.position, 0), place }))),
    slopeIndex: new RBush().load(slopes.flatMap(legsOver)),
  };
}

const isSurePlace = ({ lat, isApproximate, isLeftOut }) => lat != null && !isApproximate && !isLeftOut;

/** The same for the whole of some replayed rides, which is what the app would remember once they were saved. */
export function placesOfRides(rides, steepPct) {
  const { hills } = memoryOf(rides.map(({ points }) => ({ t: points[0]?.t, points })));
  const observations = rides.flatMap((ride) => ride.observations).filter(isSurePlace);
  return nearbyPlaces({ hills, observations, marks: [] }, steepPct);
}

function relativeTo({ position, direction }, target) {
  const { x, y } = offsetFrom(position, target);
  return { alongM: x * direction.x + y * direction.y, asideM: Math.abs(x * direction.y - y * direction.x) };
}

/** The noted places on a `course`, `{ position, direction }`, up to `leadM` ahead: `{ place, aheadM }`. */
export function notedAhead({ notedIndex }, course, leadM) {
  const { position, direction } = course;
  const middle = positionAt(position, { x: (direction.x * leadM) / 2, y: (direction.y * leadM) / 2 });
  return searchAround(notedIndex, middle, Math.hypot(leadM / 2, AHEAD.asideM)).flatMap(({ place }) => {
    const { alongM, asideM } = relativeTo(course, place.position);
    const isAhead = alongM >= AHEAD.minM && alongM <= leadM && asideM <= Math.min(AHEAD.asideM, alongM);
    return isAhead ? { place, aheadM: alongM } : [];
  });
}

/** Each slope that a course leads to or is on, as `{ approach, aheadM }`, by the nearest of its legs. */
export function slopesAhead({ slopeIndex }, { position, direction }) {
  const nearest = new Map();
  for (const leg of searchAround(slopeIndex, position, 0)) {
    if (leg.direction.x * direction.x + leg.direction.y * direction.y < MIN_ALIGNMENT) continue;
    const { approach, lengthM, aheadM } = leg;
    const { alongM, asideM } = relativeTo(leg, position);
    const offM = Math.hypot(asideM, alongM - clamp(alongM, 0, lengthM));
    if (offM <= (nearest.get(approach)?.offM ?? AHEAD.asideM))
      nearest.set(approach, { approach, offM, aheadM: aheadM - alongM });
  }
  return [...nearest.values()];
}

export const courseOf = (from, position) => ({ position, direction: directionOf(from, position) });
