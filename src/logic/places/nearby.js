// The places around the rider, made ready so that a fix finds what lies ahead with one search.
import RBush from 'rbush';
import { AHEAD, NODE_M, SLOPES } from '../../config/places.js';
import { haversineM, offsetFrom, positionAt, RADIANS } from '../../utils/geo.js';
import { memoryOf } from './memory.js';
import { boxAround, notedPlaces, searchAround, slopePlaces } from './places.js';

const MIN_ALIGNMENT = Math.cos(AHEAD.headingDeg * RADIANS);

function directionOf(from, to) {
  const { x, y } = offsetFrom(from, to);
  const lengthM = Math.hypot(x, y) || 1;
  return { x: x / lengthM, y: y / lengthM };
}

/**
 * A gate is a spot, with a direction, from which a slope is `aheadM` away; on the slope that is negative.
 * They lie along the route that was ridden, and along the straight line into the slope.
 */
function gatesOver(place, route, sound) {
  const isClimb = sound === 'climbAhead';
  const nodes = isClimb ? route.nodes : [...route.nodes].reverse();
  const [entry, exit] = isClimb
    ? [route.from, route.to]
    : [route.to, route.from].map((i) => nodes.length - 1 - i);
  const slope = { place, route, sound, entry: nodes[entry] };
  const gates = [];
  for (let i = Math.max(0, entry - SLOPES.approachNodes); i <= exit; i++) {
    const direction = directionOf(nodes[Math.max(0, i - 2)], nodes[Math.max(i, 1)]);
    gates.push({ slope, position: nodes[i], direction, aheadM: (entry - i) * NODE_M });
  }
  const into = directionOf(nodes[entry], nodes[Math.min(exit, entry + 6)]);
  for (let aheadM = NODE_M; aheadM <= SLOPES.approachNodes * NODE_M; aheadM += NODE_M) {
    const position = positionAt(nodes[entry], { x: -aheadM * into.x, y: -aheadM * into.y });
    gates.push({ slope, position, direction: into, aheadM });
  }
  return gates;
}

function slopeEntry(place, route) {
  const reachM = ((route.to - route.from) / 2 + SLOPES.approachNodes + 1) * NODE_M;
  let gates = null;
  // Most slopes on the map are never come near.
  const gatesOf = () =>
    (gates ??= new RBush().load(
      ['climbAhead', 'descentAhead']
        .flatMap((sound) => gatesOver(place, route, sound))
        .map((gate) => ({ ...gate, ...boxAround(gate.position, 0) })),
    ));
  return { ...boxAround(route.nodes[(route.from + route.to) >> 1], reachM), gatesOf };
}

/** `{ places, notedIndex, slopeIndex }`, without what the rider has marked as gone. */
export function nearbyPlaces({ hills, observations, marks }, steepPct) {
  const isThere = ({ status }) => status !== 'gone';
  const noted = notedPlaces(observations, marks).filter(isThere);
  const slopes = slopePlaces(hills, marks, steepPct).filter(isThere);
  return {
    places: [...slopes, ...noted],
    notedIndex: new RBush().load(noted.map((place) => ({ ...boxAround(place.position, 0), place }))),
    slopeIndex: new RBush().load(
      slopes.flatMap((place) => place.routes.map((route) => slopeEntry(place, route))),
    ),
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
  return searchAround(notedIndex, course.position, leadM + AHEAD.asideM).flatMap(({ place }) => {
    const { alongM, asideM } = relativeTo(course, place.position);
    const isAhead = alongM >= AHEAD.minM && alongM <= leadM && asideM <= Math.min(AHEAD.asideM, alongM);
    return isAhead ? { place, aheadM: alongM } : [];
  });
}

/** For each slope whose route the course follows, the nearest gate. */
export function gatesPassed({ slopeIndex }, course) {
  const { position, direction } = course;
  const nearest = new Map();
  for (const { gatesOf } of searchAround(slopeIndex, position, AHEAD.asideM)) {
    for (const gate of searchAround(gatesOf(), position, AHEAD.asideM)) {
      if (gate.direction.x * direction.x + gate.direction.y * direction.y < MIN_ALIGNMENT) continue;
      const offM = haversineM(position, gate.position);
      if (offM <= (nearest.get(gate.slope)?.offM ?? AHEAD.asideM)) nearest.set(gate.slope, { gate, offM });
    }
  }
  return [...nearest.values()].map(({ gate }) => gate);
}

export const courseOf = (from, position) => ({ position, direction: directionOf(from, position) });
