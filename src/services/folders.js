import { compareNames } from '../utils/names';
import { read, write } from './database/database';
import { deleteRow, insertRow, updateRow } from './database/rows';
import { newId } from './ids';

/** `folders` by name, each with its `tripCount`, and the counts of all trips and of those in no folder. */
export function getFolderIndex() {
  return read(async (db) => {
    const folders = await db.getAllAsync('SELECT * FROM folders');
    const groups = await db.getAllAsync(
      "SELECT folderId, count(*) AS tripCount FROM trips WHERE state = 'saved' GROUP BY folderId",
    );
    const counts = new Map(groups.map(({ folderId, tripCount }) => [folderId, tripCount]));
    return {
      folders: folders
        .map((folder) => ({ ...folder, tripCount: counts.get(folder.id) ?? 0 }))
        .sort((a, b) => compareNames(a.name, b.name)),
      tripCount: groups.reduce((sum, { tripCount }) => sum + tripCount, 0),
      unfiledCount: counts.get(null) ?? 0,
    };
  });
}

export async function addFolder({ name }) {
  const id = newId();
  await write((db) => insertRow(db, 'folders', { id, name }));
  return id;
}

export const renameFolder = (id, { name }) => write((db) => updateRow(db, 'folders', id, { name }));

/** Its trips are kept, in no folder. */
export const deleteFolder = (id) => write((db) => deleteRow(db, 'folders', id));

/** A `folderId` of null takes the trips out of their folders. */
export const moveTrips = (tripIds, folderId) =>
  write((db) =>
    db.runAsync('UPDATE trips SET folderId = ? WHERE id IN (SELECT value FROM json_each(?))', [
      folderId,
      JSON.stringify(tripIds),
    ]),
  );

/** The ids of the trips in a folder: null is no folder, and undefined is the whole library. */
export async function listTripIdsIn(folderId) {
  const rows = await read((db) =>
    db.getAllAsync("SELECT id FROM trips WHERE state = 'saved' AND (? OR folderId IS ?)", [
      Number(folderId === undefined),
      folderId ?? null,
    ]),
  );
  return rows.map(({ id }) => id);
}
