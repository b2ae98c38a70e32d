import { correctRecording, pausesAfterErasing } from '../logic/corrections/correct';
import { openRecording } from '../logic/corrections/recording';
import { correctionOf, sampleRunsIn } from '../logic/corrections/stored';
import { read, write } from './database/database';
import { updateRow } from './database/rows';
import { keepOnlyRows, readRows, storeSketch } from './database/tripRows';
import { clearOutbox } from './files/outbox';
import { letScreenDraw } from './transfer/task';

const GONE = 'This trip has been deleted.';
const WORK_BETWEEN_DRAWS_MS = 30;

// The first release did not note whose monitor it heard. An Unassigned trip's can only be guessed, if there is one.
const TRIP = `
  SELECT *, coalesce(monitorDeviceId, deviceId, (SELECT max(deviceId) FROM monitorLinks HAVING count(*) = 1)) AS heardFrom
  FROM trips WHERE id = ? AND state = 'saved'`;

async function runSteps(steps) {
  for (let drawnAt = performance.now(); ;) {
    const { done, value } = steps.next();
    if (done) return value;
    if (performance.now() - drawnAt < WORK_BETWEEN_DRAWS_MS) continue;
    await letScreenDraw();
    drawnAt = performance.now();
  }
}

async function readAllRows(tripId, type) {
  const rows = [];
  for (let hasMore = true; hasMore;) {
    const found = await read((db) => readRows(db, tripId, type, rows.length));
    if (!found) throw new Error(GONE);
    rows.push(...found.rows);
    hasMore = found.hasMore;
  }
  return rows;
}

/** A saved trip with all of its rows, ready to be corrected. */
export async function readRecording(tripId) {
  const trip = await read((db) => db.getFirstAsync(TRIP, [tripId]));
  if (!trip) throw new Error(GONE);
  const points = await readAllRows(tripId, 'points');
  const samples = await readAllRows(tripId, 'samples');
  const observations = await read((db) =>
    db.getAllAsync('SELECT * FROM observations WHERE tripId = ?', [tripId]),
  );
  return runSteps(openRecording({ trip, points, samples, observations, monitorDeviceId: trip.heardFrom }));
}

async function erase(db, recording, { fields }, leftOut) {
  const { id } = recording.trip;
  const { keptPoints, readingTimes } = correctionOf(fields);
  await keepOnlyRows(db, id, 'points', keptPoints);
  await keepOnlyRows(db, id, 'samples', sampleRunsIn(readingTimes, recording.samples));
  await db.runAsync('DELETE FROM observations WHERE tripId = ? AND isLeftOut', [id]);
  await db.runAsync('DELETE FROM keptReadings WHERE tripId = ?', [id]);
  await updateRow(db, 'trips', id, { correction: null, pauses: pausesAfterErasing(recording, leftOut) });
}

/** Stores the rider's `{ leftOut, deviceId }`. With `erases`, what is left out goes for good. */
export async function correctTrip(recording, choice, { erases = false } = {}) {
  const { id } = recording.trip;
  const corrected = await runSteps(correctRecording(recording, choice));
  await write(async (db) => {
    const { changes } = await updateRow(db, 'trips', id, corrected.fields);
    if (changes === 0) throw new Error(GONE);
    await db.runAsync(
      'UPDATE observations SET isLeftOut = id IN (SELECT value FROM json_each(?)) WHERE tripId = ?',
      [JSON.stringify(corrected.leftOutIds), id],
    );
    await storeSketch(db, id, corrected.sketch);
    if (erases && corrected.fields.correction) await erase(db, recording, corrected, choice.leftOut);
  });
  clearOutbox();
}
