// The lines of the activity map, drawn from the ways in the memory of places. Each street is one line.
import { HEAT_LEVELS_FROM_TRIPS, MIN_COLOURED_NODES, OPENING } from '../../config/activity.js';
import { offsetFrom } from '../../utils/geo.js';
import { UNKNOWN_BAND } from '../places/pool.js';
import { addVisits, lineOn, middleOf, rangesByWay, riddenRuns } from '../places/way.js';

const heatLevel = (trips) => HEAT_LEVELS_FROM_TRIPS.findLastIndex((from) => trips >= from);

/** Gives a function of a way and a node, for each layer. A level of the `steep` layer is a grade band, or -1. */
const LEVEL_AT = {
  often: ({ visits }, node) => heatLevel(visits[node]),
  steep: ({ bands }, node) => (bands[node] === UNKNOWN_BAND ? -1 : Number(bands[node])),
  noted: () => 0,
};

function runsOn(way, layer) {
  const { visits, bands } = way;
  const runs = [];
  let run = null;
  for (let node = 0; node < visits.length; node++) {
    if (visits[node] === 0) run = null;
    else if (
      run &&
      visits[node] === visits[node - 1] &&
      (layer !== 'steep' || bands[node] === bands[node - 1])
    ) {
      run.toNode = node;
    } else {
      const level = LEVEL_AT[layer](way, node);
      if (run?.level === level) run.toNode = node;
      else runs.push((run = { level, fromNode: node, toNode: node }));
    }
  }
  return runs;
}

const isShort = ({ fromNode, toNode }) => toNode - fromNode + 1 < MIN_COLOURED_NODES;

function joinShortRuns(runs) {
  const joined = [];
  for (const run of runs) {
    const last = joined.at(-1);
    if (last?.toNode !== run.fromNode - 1 || (last.level !== run.level && !isShort(run) && !isShort(last))) {
      joined.push(run);
      continue;
    }
    if (isShort(last)) last.level = run.level;
    last.toNode = run.toNode;
  }
  return joined;
}

function linesOn(way, layer) {
  const { corners, visits } = way;
  const runs = runsOn(way, layer);
  // A ramp is worth its colour however short it is.
  return (layer === 'often' ? joinShortRuns(runs) : runs).flatMap(({ level, fromNode, toNode }) => {
    const first = fromNode === 0 ? corners[0][0] : fromNode - (visits[fromNode - 1] > 0 ? 1 : 0);
    const last = toNode === visits.length - 1 ? corners.at(-1)[0] : toNode;
    return first < last ? { level, positions: lineOn(way, first, last) } : [];
  });
}

/** The `{ level, positions }` of some ways, for the layer 'often', 'steep' or 'noted'. */
export function activityLines(ways, layer) {
  const lines = [];
  for (const way of ways) {
    for (const line of linesOn(way, layer)) {
      const last = lines.at(-1);
      const [end, start] = [last?.positions.at(-1), line.positions[0]];
      const goesOn = last?.level === line.level && end.lat === start.lat && end.lon === start.lon;
      if (goesOn) last.positions.push(...line.positions.slice(1));
      else lines.push(line);
    }
  }
  return lines;
}

/** Adds one trip's spans to `visitsByWay`, for a map of only some trips. */
export function countTrip(visitsByWay, ways, spans) {
  for (const [id, ranges] of rangesByWay(spans)) {
    if (!ways.has(id)) continue;
    if (!visitsByWay.has(id))
      visitsByWay.set(
        id,
        ways.get(id).visits.map(() => 0),
      );
    addVisits(visitsByWay.get(id), ranges, 1);
  }
}

/** The least of some `{ value, weight }` that has `share` of the weight at or below it. */
function weightedQuantile(items, share) {
  let left = share * items.reduce((sum, { weight }) => sum + weight, 0);
  return items.sort((a, b) => a.value - b.value).find(({ weight }) => (left -= weight) <= 0).value;
}

/** The positions to open the map on: where most of the riding is, without a day out far away. */
export function openingOf(ways) {
  if (ways.length === 0) return [];
  const weighed = ways.map((way) => ({
    way,
    position: middleOf(way),
    weight: way.visits.reduce((a, b) => a + b),
  }));
  const origin = weighed[0].position;
  const spots = weighed.map((spot) => ({ ...spot, ...offsetFrom(origin, spot.position) }));
  const quantile = (valueOf, share) =>
    weightedQuantile(
      spots.map((spot) => ({ value: valueOf(spot), weight: spot.weight })),
      share,
    );
  const nearestTo = ({ x, y }) =>
    spots.reduce((a, b) => (Math.hypot(b.x - x, b.y - y) < Math.hypot(a.x - x, a.y - y) ? b : a));
  const centre = nearestTo({ x: quantile(({ x }) => x, 0.5), y: quantile(({ y }) => y, 0.5) });
  const distanceM = ({ x, y }) => Math.hypot(x - centre.x, y - centre.y);
  // Riding that is shared between two towns opens on one of them.
  const mostM = Math.min(quantile(distanceM, OPENING.share), OPENING.reach * quantile(distanceM, 0.4));
  const reachM = Math.max(OPENING.minM, OPENING.reach * mostM);
  return spots
    .filter((spot) => distanceM(spot) <= reachM)
    .flatMap(({ way }) => riddenRuns(way).flatMap((run) => lineOn(way, ...run)));
}
