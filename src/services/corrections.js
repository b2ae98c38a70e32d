import { correctRecording, pausesAfterErasing } from '../logic/corrections/correct';
import { openRecording } from '../logic/corrections/recording';
import { correctionOf, sampleRunsIn } from '../logic/corrections/stored';
import { runWithPauses } from '../utils/slices';
import { read, write } from './database/database';
import { updateRow } from './database/rows';
import { keepOnlyRows, readAllRows, storeSketch } from './database/tripRows';
import { clearOutbox } from './files/outbox';
import { createPause } from './transfer/task';

const GONE = 'This trip has been deleted.';

// The first release did not note whose monitor it heard. An Unassigned trip's can only be guessed, if there is one.
const TRIP = `
  SELECT *, coalesce(monitorDeviceId, deviceId, (SELECT max(deviceId) FROM monitorLinks HAVING count(*) = 1)) AS heardFrom
  FROM trips WHERE id = ? AND state = 'saved'`;

const runSteps = (work) => runWithPauses(work, createPause());

async function rowsOf(tripId, type) {
  const rows = await readAllRows(tripId, type, { pause: createPause() });
  if (!rows) throw new Error(GONE);
  return rows;
}

/** A saved trip, ready to be corrected. Its samples, which are most of its rows, are not needed until it is saved. */
export async function readRecording(tripId) {
  const trip = await read((db) => db.getFirstAsync(TRIP, [tripId]));
  if (!trip) throw new Error(GONE);
  const points = await rowsOf(tripId, 'points');
  const observations = await read((db) =>
    db.getAllAsync('SELECT * FROM observations WHERE tripId = ?', [tripId]),
  );
  return runSteps(openRecording({ trip, points, observations, monitorDeviceId: trip.heardFrom }));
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
export async function correctTrip(opened, choice, { erases = false } = {}) {
  const { id } = opened.trip;
  const recording = { ...opened, samples: await rowsOf(id, 'samples') };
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
