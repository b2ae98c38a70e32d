import { ROWS_PER_TRANSACTION } from '../../config/files';
import {
  addPower,
  createPowerSeries,
  createSketch,
  extendSketch,
  finishSketch,
} from '../../logic/sketch/sketch';
import { read, writeQuietly } from '../database/database';
import { deleteRow, insertRow } from '../database/rows';
import { appendToTrip, storeSketch } from '../database/tripRows';

// One transaction around a whole file would hold the database for minutes. So its trips go in by many short ones,
// in the state 'importing', which no screen lists, and become 'saved' together at the end.

// A trip's own row and its sketch cost about as much as this many points.
const ROWS_PER_TRIP = 100;

export async function checkNoOpenTrip(db) {
  if (await db.getFirstAsync("SELECT 1 FROM trips WHERE state IN ('recording', 'paused')")) {
    throw new Error('A trip is being recorded. Save or discard it, then import.');
  }
}

/** Removes what a failed import, or one that the app was closed during, had staged. */
export async function discardStaged() {
  const staged = await read((db) => db.getAllAsync("SELECT id FROM trips WHERE state = 'importing'"));
  for (const { id } of staged) await writeQuietly((db) => deleteRow(db, 'trips', id));
}

/** Takes a file's trip entries in order. `finish` resolves once all of them are stored. */
export function createStage(knownTripIds) {
  const placements = [];
  let [writes, waitingRows, skipped] = [[], 0, 0];
  let current = null;

  function endTrip() {
    if (!current) return;
    const { id, sketch, power } = current;
    writes.push((db) => storeSketch(db, id, finishSketch(sketch, power)));
    current = null;
  }

  function beginTrip({ record: { deviceId, folderId, ...trip }, originalId }) {
    endTrip();
    if (knownTripIds.has(trip.id) || knownTripIds.has(originalId)) {
      skipped += 1;
      return;
    }
    knownTripIds.add(trip.id);
    placements.push({ id: trip.id, deviceId, folderId });
    writes.push((db) => insertRow(db, 'trips', { ...trip, state: 'importing' }));
    current = { id: trip.id, startedAt: trip.startedAt, sketch: createSketch(), power: createPowerSeries() };
  }

  function extendTrip({ type, record, rows }) {
    const { id } = current;
    if (type === 'points') current.sketch = extendSketch(current.sketch, rows);
    if (type === 'samples') current.power = addPower(current.power, rows, current.startedAt);
    writes.push((db) => appendToTrip(db, id, rows ? { [type]: rows } : { observations: [record] }));
  }

  // Runs while skipping known trips too, where waiting for the database is what lets the screen draw.
  function flush() {
    const due = writes;
    [writes, waitingRows] = [[], 0];
    return writeQuietly(async (db) => {
      await checkNoOpenTrip(db);
      for (const write of due) await write(db);
    });
  }

  return {
    async add(entry) {
      if (entry.type === 'trip') beginTrip(entry);
      else if (current) extendTrip(entry);
      waitingRows += entry.rows?.length ?? ROWS_PER_TRIP;
      if (waitingRows >= ROWS_PER_TRANSACTION) await flush();
    },
    async finish() {
      endTrip();
      await flush();
      return { placements, skipped };
    },
  };
}
