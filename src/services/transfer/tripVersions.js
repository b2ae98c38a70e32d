import { deleteRow, updateRow } from '../database/rows';
import { IN_FILE } from './staging';

// A saved trip beside the version of it that an import has staged.

// Enough of a note to show how it differs.
const NOTE_START = 100;

const observationsOf = (trip, prefix) =>
  `SELECT ${prefix} || id, category, text FROM observations WHERE tripId = ${trip}.id`;
const [OURS, THEIRS] = [observationsOf('here', '?1'), observationsOf('inFile', "''")];

const VERSIONS = `
  SELECT here.id, here.title, substr(here.notes, 1, ${NOTE_START}) AS notes, here.deviceId, here.folderId,
    inFile.title AS fileTitle, substr(inFile.notes, 1, ${NOTE_START}) AS fileNotes,
    here.notes <> inFile.notes AS hasOtherNotes,
    EXISTS (${OURS} EXCEPT ${THEIRS}) OR EXISTS (${THEIRS} EXCEPT ${OURS}) AS hasOtherObservations
  FROM trips AS here JOIN trips AS inFile ON inFile.id = ?1 || here.id`;

/** Each trip that is here and in the file, as `{ here, inFile, fields }`. `fields` is what differs, bar its placing. */
export async function selectVersions(db, staged) {
  const placements = new Map(staged.map((placement) => [placement.id, placement]));
  const rows = await db.getAllAsync(VERSIONS, [IN_FILE]);
  return rows.map(({ fileTitle, fileNotes, hasOtherNotes, hasOtherObservations, ...here }) => {
    const { deviceId, folderId, hasOtherRoute } = placements.get(here.id);
    const differs = {
      title: fileTitle !== here.title,
      notes: hasOtherNotes,
      observations: hasOtherObservations,
      route: hasOtherRoute,
    };
    return {
      here,
      inFile: { id: here.id, title: fileTitle, notes: fileNotes, deviceId, folderId },
      fields: Object.keys(differs).filter((field) => differs[field]),
    };
  });
}

const moveObservations = (db, id) =>
  db.runAsync(
    'UPDATE observations SET tripId = ?2, id = substr(id, length(?1) + 1) WHERE tripId = ?1 || ?2',
    [IN_FILE, id],
  );

// A correction's figures, rows and observations only make sense together, so the staged trip takes over whole.
async function takeWholeTrip(db, id) {
  await deleteRow(db, 'trips', id);
  await db.execAsync('PRAGMA defer_foreign_keys = ON');
  await updateRow(db, 'trips', IN_FILE + id, { id, state: 'saved' });
  await db.runAsync('UPDATE tripSketches SET tripId = ? WHERE tripId = ?', [id, IN_FILE + id]);
  await moveObservations(db, id);
}

/** Inside a transaction: makes a saved trip as the file has it. */
export async function takeFileVersion(db, { record: { id, deviceId, folderId }, fields }) {
  if (fields.includes('route')) {
    await takeWholeTrip(db, id);
  } else {
    await db.runAsync(
      `UPDATE trips SET title = inFile.title, notes = inFile.notes,
         monitorDeviceId = coalesce(trips.monitorDeviceId, inFile.monitorDeviceId)
       FROM trips AS inFile WHERE trips.id = ?2 AND inFile.id = ?1 || ?2`,
      [IN_FILE, id],
    );
    if (fields.includes('observations')) {
      await db.runAsync('DELETE FROM observations WHERE tripId = ?', [id]);
      await moveObservations(db, id);
    }
  }
  await updateRow(db, 'trips', id, { deviceId, folderId });
}
