import { refusalText } from './wording.js';

// Points and samples are nearly all of an export file, so each is a bare list of values in these orders.
// They are checked here rather than by a schema, which would take longer than the rest of an import.

// About 300 years.
const MAX_OFFSET_MS = 1e13;

const HEIGHT_SOURCES = ['gps', 'barometer', 'tilt'];

const column = (name, limit, isRequired = false) => ({
  name,
  holds: (value) => (value === null ? !isRequired : typeof value === 'number' && Math.abs(value) <= limit),
});

// `t` is written as milliseconds since the trip's start.
export const ROW_COLUMNS = {
  points: [
    column('t', MAX_OFFSET_MS),
    column('lat', 90, true),
    column('lon', 180, true),
    column('altM', Number.MAX_SAFE_INTEGER),
    column('accuracyM', Number.MAX_SAFE_INTEGER),
    column('speedMps', Number.MAX_SAFE_INTEGER),
    column('gradePct', Number.MAX_SAFE_INTEGER),
    column('segment', Number.MAX_SAFE_INTEGER, true),
    column('levelM', Number.MAX_SAFE_INTEGER),
    { name: 'heightSource', holds: (value) => value === null || HEIGHT_SOURCES.includes(value) },
    column('heightErrorM', Number.MAX_SAFE_INTEGER),
  ],
  samples: [
    column('t', MAX_OFFSET_MS, true),
    column('volts', Number.MAX_SAFE_INTEGER),
    column('amps', Number.MAX_SAFE_INTEGER),
    column('watts', Number.MAX_SAFE_INTEGER),
    column('consumedAh', Number.MAX_SAFE_INTEGER),
    column('midpointDevPct', Number.MAX_SAFE_INTEGER),
    column('socPct', Number.MAX_SAFE_INTEGER),
  ],
};

// The start is written to the whole millisecond.
const originOf = ({ startedAt }) => Math.trunc(startedAt ?? 0);

export function packRows(type, rows, trip) {
  const originT = originOf(trip);
  return rows.map((row) =>
    ROW_COLUMNS[type].map(({ name }) =>
      name === 't' && row.t !== null ? row.t - originT : (row[name] ?? null),
    ),
  );
}

function unpackRow(columns, values, originT) {
  if (!Array.isArray(values) || values.length !== columns.length) {
    throw new Error(`a row must be a list of ${columns.length} values`);
  }
  const row = {};
  columns.forEach(({ name, holds }, i) => {
    if (!holds(values[i])) throw new Error(refusalText(name, values[i]));
    row[name] = values[i];
  });
  if (row.t !== null) row.t += originT;
  return row;
}

export function unpackRows(type, valueLists, trip) {
  if (!Array.isArray(valueLists)) throw new Error('its rows are missing');
  const originT = originOf(trip);
  return valueLists.map((values) => unpackRow(ROW_COLUMNS[type], values, originT));
}
