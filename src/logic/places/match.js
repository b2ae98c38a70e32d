// Follows a trip's steps along the ways that are known, and lays new ways over the rest.
import RBush from 'rbush';
import { NODE_M, WAYS } from '../../config/places.js';
import { offsetFrom, RADIANS } from '../../utils/geo.js';
import { clamp } from '../../utils/numbers.js';
import { cornerPosition, layWay, positionOn } from './way.js';

const MIN_ALIGNMENT = Math.cos(WAYS.matchDeg * RADIANS);
const STEPS_PER_YIELD = 200;

function legsOf(way, origin) {
  const { corners, visits } = way;
  const isLaidNow = way.bands === '';
  const isRidden = (node) => visits[node] > 0 || (isLaidNow && node in visits);
  return corners.slice(1).flatMap((corner, i) => {
    const [fromNode, toNode] = [corners[i][0], corner[0]];
    if (![fromNode, fromNode + 1, toNode].every(isRidden)) return [];
    const [from, to] = [corners[i], corner].map((end) => offsetFrom(origin, cornerPosition(end)));
    const lengthM = Math.hypot(to.x - from.x, to.y - from.y) || NODE_M;
    return {
      minX: Math.min(from.x, to.x),
      maxX: Math.max(from.x, to.x),
      minY: Math.min(from.y, to.y),
      maxY: Math.max(from.y, to.y),
      eastward: (to.x - from.x) / lengthM,
      northward: (to.y - from.y) / lengthM,
      isFirst: !isRidden(fromNode - 1),
      isLast: !isRidden(toNode + 1),
      ...{ way, from, lengthM, fromNode, toNode },
    };
  });
}

function matchLeg(leg, step) {
  const alignment = leg.eastward * step.eastward + leg.northward * step.northward;
  if (Math.abs(alignment) < MIN_ALIGNMENT) return null;
  const [x, y] = [step.x - leg.from.x, step.y - leg.from.y];
  const alongM = x * leg.eastward + y * leg.northward;
  const onLegM = clamp(alongM, 0, leg.lengthM);
  const isPastEnd = Math.abs(alongM - onLegM) > NODE_M / 2 && (alongM < 0 ? leg.isFirst : leg.isLast);
  const offM = Math.hypot(alongM - onLegM, x * leg.northward - y * leg.eastward);
  if (isPastEnd || offM > WAYS.stayM) return null;
  const node = Math.round(leg.fromNode + (onLegM / leg.lengthM) * (leg.toNode - leg.fromNode));
  return { way: leg.way, node, direction: Math.sign(alignment), offM };
}

function goesOn(shared, { way, node, direction }) {
  if (shared?.way !== way || shared.direction !== direction) return false;
  const advance = direction * (node - shared.toNode);
  return advance >= -1 && advance <= 2 * WAYS.maxStrayNodes;
}

// Where GPS error once laid a second way beside a street, the street's passes must not be shared out between the two.
function bestMatch(legs, step, shared) {
  const { x, y } = step;
  const box = { minX: x - WAYS.stayM, maxX: x + WAYS.stayM, minY: y - WAYS.stayM, maxY: y + WAYS.stayM };
  let [best, bestCostM] = [null, Infinity];
  for (const leg of legs.search(box)) {
    const match = matchLeg(leg, step);
    if (!match) continue;
    const isOnIt = goesOn(shared, match);
    if (!isOnIt && match.offM > WAYS.matchM) continue;
    const habitM = Math.min(WAYS.matchM, WAYS.habitM * Math.log2(1 + leg.way.visits[match.node]));
    const costM = match.offM - habitM - (isOnIt ? WAYS.matchM / 2 : 0);
    if (costM < bestCostM) [best, bestCostM] = [match, costM];
  }
  return best;
}

function hasTurnedBack(steps) {
  const [before, now] = [steps.at(-4), steps.at(-1)];
  return before && before.eastward * now.eastward + before.northward * now.northward < -0.7;
}

/**
 * Gives a generator function that takes the steps of one stretch, and returns its `{ span, steps }` in order.
 * New ways are added to the `ways` map, with ids from `nextWayId` up.
 */
export function createMatcher(ways, nextWayId, origin) {
  const legs = new RBush().load([...ways.values()].flatMap((way) => legsOf(way, origin)));
  let id = nextWayId;

  return function* matchSteps(steps) {
    const ridden = [];
    // In the order ridden: steps on new ground, then along a known way, then off it for now.
    let [fresh, shared, strays] = [[], null, []];

    function lay(count, after) {
      const laid = fresh.splice(0, count);
      if (laid.length <= WAYS.maxStrayNodes) return;
      const [lastId, , lastNode] = ridden.at(-1)?.span ?? [];
      const before = ridden.length > 0 && positionOn(ways.get(lastId), lastNode);
      const way = layWay(id++, laid, origin, { before, after });
      ways.set(way.id, way);
      legs.load(legsOf(way, origin));
      ridden.push({ span: [way.id, 0, laid.length - 1], steps: laid });
    }

    function endShared() {
      if (!shared) return;
      const { way, fromNode, toNode, direction } = shared;
      if (direction * (toNode - fromNode) + 1 >= WAYS.minSharedNodes) {
        lay(fresh.length, positionOn(way, fromNode));
        ridden.push({ span: [way.id, fromNode, toNode], steps: shared.steps });
      } else fresh.push(...shared.steps);
      [fresh, shared, strays] = [[...fresh, ...strays], null, []];
    }

    for (const [i, step] of steps.entries()) {
      const match = bestMatch(legs, step, shared);
      if (match && goesOn(shared, match)) {
        shared.steps.push(...strays.splice(0), step);
        shared.toNode = match.node;
      } else if (match) {
        endShared();
        shared = { ...match, fromNode: match.node, toNode: match.node, steps: [step] };
      } else {
        (shared ? strays : fresh).push(step);
        if (strays.length > WAYS.maxStrayNodes) endShared();
      }
      // What is left over must be long enough to be laid in its turn.
      if (fresh.length > WAYS.maxNodes + WAYS.maxStrayNodes) lay(WAYS.maxNodes);
      else if (fresh.length > WAYS.maxStrayNodes && hasTurnedBack(fresh)) lay(fresh.length);
      if (i % STEPS_PER_YIELD === 0) yield;
    }
    endShared();
    lay(fresh.length);
    return ridden;
  };
}
