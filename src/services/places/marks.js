import { markOf } from '../../logic/places/places';
import { now } from '../clock';
import { write } from '../database/database';
import { deleteRow, insertRow } from '../database/rows';
import { newId } from '../ids';

/** Sets a place's `status` to 'silenced' or 'gone', or with null takes that back. */
export const markPlace = (place, status) =>
  write(async (db) => {
    for (const id of place.markIds) await deleteRow(db, 'placeMarks', id);
    if (status) await insertRow(db, 'placeMarks', { id: newId(), ...markOf(place, status, now()) });
  });
