import { HEAT_CELL_M, MAX_STEPS_PER_TRIP } from '../../config/activity.js';
import { haversineM, METRES_PER_DEGREE, wrapLon } from '../../utils/geo.js';

const CELLS_PER_DEGREE = METRES_PER_DEGREE / HEAT_CELL_M;
const ROW = Math.ceil(360 * CELLS_PER_DEGREE);

// One width for a whole degree of latitude keeps the columns straight.
const COLUMNS_PER_DEGREE = Array.from(
  { length: 91 },
  (_, lat) => CELLS_PER_DEGREE * Math.cos((lat * Math.PI) / 180),
);

/** A number for the grid square at a position, or at `shift` squares north-east of it. */
export const cellAt = (lat, lon, shift = 0) =>
  Math.floor(lat * CELLS_PER_DEGREE + shift) * ROW +
  Math.floor(lon * COLUMNS_PER_DEGREE[Math.round(Math.abs(lat))] + shift);

/** The four nearest squares, so that a street along the edge of one is not counted as two quieter streets. */
export function cellsAround({ lat, lon }) {
  const southWest = cellAt(lat, lon, -0.5);
  return [southWest, southWest + 1, southWest + ROW, southWest + ROW + 1];
}

const legLengthsM = (line) => line.slice(1).map((to, i) => haversineM(line[i], to));

function walkLine(line, lengthsM, stepM) {
  const steps = [];
  const add = (lat, lon, isCorner) => steps.push({ lat, lon, isCorner, cell: cellAt(lat, lon) });
  add(line[0].lat, line[0].lon, true);
  lengthsM.forEach((lengthM, leg) => {
    const [from, to] = [line[leg], line[leg + 1]];
    const count = Math.ceil(lengthM / stepM);
    const [latStep, lonStep] = [(to.lat - from.lat) / count, wrapLon(to.lon - from.lon) / count];
    for (let i = 1; i <= count; i++)
      add(from.lat + i * latStep, wrapLon(from.lon + i * lonStep), i === count);
  });
  return steps;
}

/** A trip's lines, each as steps about one square apart: `{ lat, lon, cell, isCorner }`. */
export function walkTrip(lines) {
  const lengthsM = lines.map(legLengthsM);
  const totalM = lengthsM.flat().reduce((sum, lengthM) => sum + lengthM, 0);
  const stepM = Math.max(HEAT_CELL_M, totalM / MAX_STEPS_PER_TRIP);
  return lines.map((line, i) => walkLine(line, lengthsM[i], stepM));
}
