// For an open trip with no journal to replay: the first release's, or one whose journal has lost its beginning.
import { carryOverEvent } from '../../logic/recorder/carryOver';
import { writeQuietly } from '../database/database';
import { readAllRows } from '../database/tripRows';
import { appendToJournal, countJournal } from './journal';

async function storeCarryOver(db, trip, points, samples) {
  const parts = await db.getFirstAsync("SELECT json FROM checkpoints WHERE version = '1'");
  // What is left of a journal takes over from the last point, which lags behind the last sample.
  const untilT = (await countJournal(db)) > 0 ? (points.at(-1)?.t ?? trip.startedAt) : Infinity;
  const event = carryOverEvent({
    trip,
    points,
    samples: samples.filter(({ t }) => t <= untilT),
    observations: await db.getAllAsync(
      'SELECT id, t, lat, lon, category, text, isApproximate FROM observations WHERE tripId = ? ORDER BY rowid',
      [trip.id],
    ),
    firstReleaseParts: parts?.json,
  });
  await db.runAsync('DELETE FROM checkpoints');
  await db.runAsync('DELETE FROM journal WHERE ordinal = 0 OR t <= ?', [event.t]);
  await appendToJournal(db, 0, [event]);
}

/** Begins the journal with all that is stored of the trip. */
export async function salvageTrip(trip) {
  const [points, samples] = [await readAllRows(trip.id, 'points'), await readAllRows(trip.id, 'samples')];
  await writeQuietly((db) => storeCarryOver(db, trip, points, samples));
}
