// One trip's raw readings, kept when the rider asks, so that an engineer can replay what went wrong.
import { FILE_TYPES } from '../../config/files';
import { writeRideScript } from '../../logic/recorder/script';
import { read, write } from '../database/database';
import { clearOutbox } from '../files/outbox';
import { shareText } from '../files/share';
import { journalOf } from './journal';

/** The `{ title, day }` of the trip whose readings are kept, or null. */
export const getKeptRide = () =>
  read((db) =>
    db.getFirstAsync('SELECT title, day FROM trips WHERE id = (SELECT tripId FROM keptReadings LIMIT 1)'),
  );

export const shareKeptRide = () =>
  shareText(
    'Ride readings',
    FILE_TYPES.json,
    writeRideScript(journalOf({ table: 'keptReadings' }).pagesFrom(0)),
  );

export async function deleteKeptRide() {
  await write((db) => db.runAsync('DELETE FROM keptReadings'));
  clearOutbox();
}
