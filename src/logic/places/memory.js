// Learning and forgetting a trip. These are generators, so that a caller can let the screen draw between their steps.
// `known` is `{ ways, hills }`: a list with the hills that the trip meets, and a map by id with its ways and theirs.
// Both return the changes: `{ changedWays, removedWayIds, addedHills, removedHills }`.
import { POOL } from '../../config/places.js';
import { runAtOnce } from '../../utils/slices.js';
import { hillsAlong, judgeAgain, liesAlong, withoutRepeats } from './hills.js';
import { createMatcher } from './match.js';
import { bandsOf, passesOver, poolPasses } from './pool.js';
import { stepsOf, unbrokenStretches } from './steps.js';
import { addVisits, rangesByWay, trimWay } from './way.js';

function createGround(knownWays) {
  const ways = new Map(knownWays);
  const pooled = new Map();
  return {
    ways,
    groundOf(way) {
      if (!pooled.has(way)) pooled.set(way, poolPasses(way.passes.kept, way.visits.length).ground);
      return pooled.get(way);
    },
    /** Replaces a way with one that has these visits and passes. */
    change(way, visits, passes) {
      const { ground, kept } = poolPasses(passes, visits.length);
      const hasDropped = way.passes.hasDropped || kept.length < passes.length;
      const changed = { ...way, visits, bands: bandsOf(ground), passes: { kept, hasDropped } };
      pooled.set(changed, ground);
      ways.set(way.id, changed);
      return changed;
    },
  };
}

function* judgeAll(hills, ground) {
  const judged = [];
  for (const hill of hills) {
    judged.push(...judgeAgain(hill, ground));
    yield;
  }
  return judged;
}

/** The hills that some spans ride any part of. */
export function hillsMet(hills, spans) {
  const ranges = rangesByWay(spans);
  const isMet = ([id, a, b]) =>
    ranges.get(id)?.some(([fromNode, toNode]) => fromNode <= Math.max(a, b) && toNode >= Math.min(a, b));
  return hills.filter((hill) => hill.spans.some(isMet));
}

/** Follows a trip along the `corners` and `visits` of the ways near it. Of what it returns, `spans` is its route. */
export function* traceTrip(nearWays, points, nextWayId) {
  const origin = points[0];
  const ways = new Map(nearWays);
  const matchSteps = createMatcher(ways, nextWayId, origin);
  const [stretches, steps] = [[], []];
  for (const stretch of unbrokenStretches(points)) {
    steps.push(stepsOf(stretch, origin));
    stretches.push(yield* matchSteps(steps.at(-1)));
  }
  const newWays = [...ways].filter(([id]) => id >= nextWayId);
  return { origin, stretches, steps, newWays, spans: stretches.flat().map(({ span }) => span) };
}

/** `key` is a number that `forgetTrip` will know the trip by, and `t` is its start. */
export function* learnTrip(known, { origin, stretches, steps: stepsByStretch, newWays, spans }, { key, t }) {
  const ground = createGround([...known.ways, ...newWays]);
  const ridden = stretches.flat();
  const ranges = rangesByWay(spans);
  const changedWays = [];
  for (const [id, wayRanges] of ranges) {
    const way = ground.ways.get(id);
    const passes = ridden.flatMap(({ span, steps }) =>
      span[0] === id ? passesOver(span, steps, { key, t }) : [],
    );
    changedWays.push(
      ground.change(way, addVisits([...way.visits], wayRanges, 1), [...passes, ...way.passes.kept]),
    );
    yield;
  }

  const found = [];
  for (const stretch of stretches) {
    found.push(
      ...hillsAlong(
        stretch.map(({ span }) => span),
        ground,
      ),
    );
    yield;
  }
  // A hill that the trip rode whole, approaches and all, has just been looked for. One that it only met has not.
  const removedHills = hillsMet(known.hills, spans);
  const tests = removedHills.length > 0 ? stepsByStretch.map((steps) => liesAlong(steps, origin)) : [];
  const judged = yield* judgeAll(
    removedHills.filter((hill) => !tests.some((wasRidden) => wasRidden(hill))),
    ground,
  );
  const addedHills = withoutRepeats([...found, ...judged]);
  return { changedWays, removedWayIds: [], addedHills, removedHills };
}

/** Also returns `thinWayIds`: ways left with few passes, whose dropped ones are worth learning again. */
export function* forgetTrip(known, { key, spans }) {
  const ground = createGround(known.ways);
  const ranges = rangesByWay(spans);
  const [changedWays, removedWayIds, thinWayIds] = [[], [], []];
  for (const [id, wayRanges] of ranges) {
    const way = ground.ways.get(id);
    const visits = addVisits([...way.visits], wayRanges, -1);
    const kept = way.passes.kept.filter((pass) => pass.key !== key);
    const isThin =
      way.passes.hasDropped && kept.length < Math.min(way.passes.kept.length, POOL.maxPasses / 2);
    if (visits.every((count) => count === 0)) {
      ground.ways.delete(id);
      removedWayIds.push(id);
      continue;
    }
    if (isThin) thinWayIds.push(id);
    const trimmed = trimWay({ ...way, visits, passes: { hasDropped: way.passes.hasDropped && !isThin } });
    changedWays.push(ground.change(trimmed, visits, kept));
    yield;
  }
  const removedHills = hillsMet(known.hills, spans);
  const addedHills = withoutRepeats(yield* judgeAll(removedHills, ground));
  return { changedWays, removedWayIds, addedHills, removedHills, thinWayIds };
}

export const createMemory = () => ({ ways: new Map(), hills: [], nextWayId: 1 });

/** Applies changes to a memory that is kept whole, as the replay command and the demo keep theirs. */
export function changeMemory(memory, { changedWays, removedWayIds, addedHills, removedHills }) {
  const ways = new Map([...memory.ways, ...changedWays.map((way) => [way.id, way])]);
  removedWayIds.forEach((id) => ways.delete(id));
  return {
    ways,
    hills: [...memory.hills.filter((hill) => !removedHills.includes(hill)), ...addedHills],
    nextWayId: changedWays.reduce((next, { id }) => Math.max(next, id + 1), memory.nextWayId),
  };
}

/** Learns a trip, `{ key, t, points }`, into such a memory. Gives `{ memory, spans }`. */
export function rememberTrip(memory, trip) {
  const traced = runAtOnce(traceTrip(memory.ways, trip.points, memory.nextWayId));
  return { memory: changeMemory(memory, runAtOnce(learnTrip(memory, traced, trip))), spans: traced.spans };
}

export const memoryOf = (trips) =>
  trips.reduce((memory, trip, key) => rememberTrip(memory, { ...trip, key }).memory, createMemory());
