import {
  HOTTEST_LEVEL,
  MAX_COUNTED_TRIPS,
  MAX_LINES_PER_WARM_LEVEL,
  MAX_ROUTE_LINES,
  MIN_HOTTEST_VISITS,
  MIN_WARM_STEPS,
} from '../../config/activity.js';
import { decodeOutline } from '../sketch/sketch.js';
import { cellAt, cellsAround, walkTrip } from './cells.js';

const best = (candidates, count) => candidates.sort((a, b) => b.worth - a.worth).slice(0, count);

// When there are too many lines, those go that mostly repeat others, so that a single day out elsewhere stays.
function routeLines(lines) {
  const seen = new Set();
  const candidates = lines.map((positions) => {
    const seenBefore = seen.size;
    for (let i = 1; i < positions.length; i++) {
      const from = positions[i - 1];
      seen.add(cellAt((from.lat + positions[i].lat) / 2, (from.lon + positions[i].lon) / 2));
    }
    return { positions, worth: (seen.size - seenBefore) / positions.length };
  });
  return best(candidates, MAX_ROUTE_LINES).map(({ positions }) => ({ level: 0, positions }));
}

// Steps of the golden ratio spread evenly, yet never fall in with a weekly or there-and-back routine.
function fairSample(trips) {
  if (trips.length <= MAX_COUNTED_TRIPS) return trips;
  const goldenRatio = (1 + Math.sqrt(5)) / 2;
  const picked = new Set();
  for (let i = 0; picked.size < MAX_COUNTED_TRIPS; i++) {
    picked.add(trips[Math.floor(((i * goldenRatio) % 1) * trips.length)]);
  }
  return [...picked];
}

function addCellsAround(cells, steps) {
  for (const step of steps) for (const cell of cellsAround(step)) cells.add(cell);
}

/** How many trips passed each square. */
function countVisits(walkedTrips) {
  const visits = new Map();
  for (const walks of walkedTrips) {
    const passed = new Set();
    addCellsAround(passed, walks.flat());
    for (const cell of passed) visits.set(cell, (visits.get(cell) ?? 0) + 1);
  }
  return visits;
}

function stretchesWhere(steps, isWarm) {
  const stretches = [[]];
  for (const step of steps) {
    if (isWarm(step)) stretches.at(-1).push(step);
    else if (stretches.at(-1).length > 0) stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length >= MIN_WARM_STEPS);
}

const cornersOf = (stretch) =>
  stretch
    .filter((step, i) => step.isCorner || i === 0 || i === stretch.length - 1)
    .map(({ lat, lon }) => ({ lat, lon }));

function warmLines(walks, level, isWarm) {
  const stretches = walks.flatMap((steps) => stretchesWhere(steps, isWarm));
  const drawn = new Set();
  const candidates = [];
  for (const stretch of stretches.sort((a, b) => b.length - a.length)) {
    const undrawn = stretch.filter(({ cell }) => !drawn.has(cell));
    if (undrawn.length === 0) continue;
    addCellsAround(drawn, undrawn);
    candidates.push({ stretch, worth: undrawn.length });
  }
  return best(candidates, MAX_LINES_PER_WARM_LEVEL).map(({ stretch }) => ({
    level,
    positions: cornersOf(stretch),
  }));
}

/** The heat of the trips with these outlines, as lines `{ level, positions }` to draw in order. */
export function heatLines(outlines) {
  const trips = outlines.map(decodeOutline);
  const walkedTrips = fairSample(trips).map(walkTrip);
  const visits = countVisits(walkedTrips);
  const mostVisits = [...visits.values()].reduce((most, count) => Math.max(most, count), MIN_HOTTEST_VISITS);

  const lines = routeLines(trips.flat());
  for (let level = 1; level <= HOTTEST_LEVEL; level++) {
    // Each level takes a fixed multiple of the one below, since the street outside home outnumbers all others.
    const moreThan = mostVisits ** ((level - 1) / HOTTEST_LEVEL);
    lines.push(...warmLines(walkedTrips.flat(), level, ({ cell }) => visits.get(cell) > moreThan));
  }
  return lines;
}
