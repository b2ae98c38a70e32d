import { ROWS_PER_TRANSACTION } from '../../config/files';
import { countedRows } from '../../logic/corrections/stored';
import { differingFields } from '../../logic/files/merge/records';
import {
  addPower,
  createPowerSeries,
  createSketch,
  extendSketch,
  finishSketch,
} from '../../logic/sketch/sketch';
import { read, write, writeQuietly } from '../database/database';
import { deleteRow, insertRow } from '../database/rows';
import { appendToTrip, storeSketch } from '../database/tripRows';

// One transaction around a whole file would hold the database for minutes. So its trips go in by many short ones,
// in the state 'importing', which no screen lists, and become 'saved' together at the end.

/** The file's version of a trip that is already here is staged beside it, with this before each of its ids. */
export const IN_FILE = 'in file: ';

// A trip's own row and its sketch cost about as much as this many points.
const ROWS_PER_TRIP = 100;

// Sketching is the slowest part of an import, so the screen gets a turn after this many rows.
const ROWS_PER_SKETCH_STEP = 256;

// Only a correction changes these. Other figures may have been worked out again by a later release.
const ROUTE_FIELDS = ['startedAt', 'endedAt', 'distanceM', 'correction'];

export async function checkNoOpenTrip(db) {
  if (await db.getFirstAsync("SELECT 1 FROM trips WHERE state IN ('recording', 'paused')")) {
    throw new Error('A trip is being recorded. Save or discard it, then import.');
  }
}

/** Removes what is left staged: by a failed import, one that the app was closed during, or a version not taken. */
export async function discardStaged() {
  const staged = await read((db) =>
    db.getAllAsync(
      `SELECT id, EXISTS (SELECT 1 FROM trackPoints WHERE tripSerial = serial) AS isLarge
       FROM trips WHERE state = 'importing'`,
    ),
  );
  if (staged.length === 0) return;
  for (const { id, isLarge } of staged) if (isLarge) await writeQuietly((db) => deleteRow(db, 'trips', id));
  await write((db) => db.runAsync("DELETE FROM trips WHERE state = 'importing'"));
}

async function hasOtherRoute(trip) {
  const here = await read((db) => db.getFirstAsync('SELECT * FROM trips WHERE id = ?', [trip.id]));
  return differingFields('trip', here, trip).some((field) => ROUTE_FIELDS.includes(field));
}

/**
 * Takes a file's trip entries in order. Once all are stored, `finish` gives the count of those `skipped`, and the
 * `staged` ones as `{ id, deviceId, folderId, isKnown, hasOtherRoute }`.
 */
export async function createStage(pause) {
  const rows = await read((db) => db.getAllAsync('SELECT id FROM trips'));
  const knownIds = new Set(rows.map(({ id }) => id));
  const staged = new Map();
  let [writes, waitingRows, skipped] = [[], 0, 0];
  let current = null;

  function endTrip() {
    if (current?.takesRows) {
      // Drawn now, so that a transaction has only writing to do.
      const [id, sketch] = [current.id, finishSketch(current.sketch, current.power)];
      writes.push((db) => storeSketch(db, id, sketch));
    }
    current = null;
  }

  async function beginTrip({ record, originalId, isFromGpx }) {
    endTrip();
    const { deviceId, folderId, ...trip } = record;
    const isKnown = knownIds.has(trip.id) || knownIds.has(originalId);
    // A GPX file is never a better version of a trip.
    if (staged.has(trip.id) || (isKnown && isFromGpx)) {
      skipped += 1;
      return;
    }
    const placement = { id: trip.id, deviceId, folderId, isKnown };
    placement.hasOtherRoute = isKnown && (await hasOtherRoute(record));
    staged.set(trip.id, placement);
    const prefix = isKnown ? IN_FILE : '';
    const id = prefix + trip.id;
    writes.push((db) => insertRow(db, 'trips', { ...trip, id, state: 'importing' }));
    current = {
      ...{ id, prefix, trip, takesRows: !isKnown || placement.hasOtherRoute },
      ...{ sketch: createSketch(), power: createPowerSeries(), rowCounts: { points: 0, samples: 0 } },
    };
  }

  function addObservation(observation) {
    const { id, prefix } = current;
    writes.push((db) =>
      appendToTrip(db, id, { observations: [{ ...observation, id: prefix + observation.id }] }),
    );
  }

  async function addRows({ type, rows }) {
    const { id, trip, rowCounts } = current;
    const counted = countedRows(trip, type, rows, rowCounts[type]);
    rowCounts[type] += rows.length;
    for (let from = 0; from < counted.length; from += ROWS_PER_SKETCH_STEP) {
      const slice = counted.slice(from, from + ROWS_PER_SKETCH_STEP);
      if (type === 'points') current.sketch = extendSketch(current.sketch, slice);
      else current.power = addPower(current.power, slice, trip.startedAt);
      await pause();
    }
    writes.push((db) => appendToTrip(db, id, { [type]: rows }));
  }

  function flush() {
    const due = writes;
    [writes, waitingRows] = [[], 0];
    return writeQuietly(async (db) => {
      await checkNoOpenTrip(db);
      for (const store of due) await store(db);
    });
  }

  return {
    async add(entry) {
      if (entry.type === 'trip') await beginTrip(entry);
      else if (current && entry.record) addObservation(entry.record);
      else if (current?.takesRows) await addRows(entry);
      waitingRows += entry.rows?.length ?? ROWS_PER_TRIP;
      if (waitingRows >= ROWS_PER_TRANSACTION) await flush();
    },
    async finish() {
      endTrip();
      await flush();
      return { staged: [...staged.values()], skipped, hadNoTrips: knownIds.size === 0 };
    },
  };
}
