import { deleteRow } from '../database/rows';
import { IN_FILE } from './staging';

// A GPX file holds less than the recording that it was made from, so where both arrive the recording stays.
// They are one ride if the recording passes the copy's first and last points at the very same times.

export const isFromGpx = (trip) => `${trip}.id LIKE 'gpx-%'`;

// About 10 cm. Other apps round what they pass on.
const SAME_DEGREES = 1e-6;

const passesEnd = (order) => `EXISTS (
  SELECT 1 FROM (SELECT t, lat, lon FROM trackPoints WHERE tripSerial = copy.serial ORDER BY ordinal ${order} LIMIT 1) AS tip
  CROSS JOIN trackPoints AS point
  WHERE point.tripSerial = recording.serial AND abs(point.t - tip.t) < 1000
    AND abs(point.lat - tip.lat) < ${SAME_DEGREES} AND abs(point.lon - tip.lon) < ${SAME_DEGREES})`;

// No recording is longer. The bound lets the index on the start time do the search.
const LONGEST_TRIP_MS = 7 * 24 * 3_600_000;

const COPIES = `
  SELECT copy.id AS copyId, copy.state = 'saved' AS isCopyHere, copy.title AS copyTitle, copy.notes AS copyNotes,
    copy.deviceId, copy.folderId, recording.id, recording.title, recording.notes
  FROM trips AS copy CROSS JOIN trips AS recording
  WHERE ${isFromGpx('copy')} AND NOT ${isFromGpx('recording')} AND recording.id NOT LIKE '${IN_FILE}%'
    AND copy.state <> recording.state
    AND recording.startedAt BETWEEN copy.startedAt - ${LONGEST_TRIP_MS} AND copy.endedAt
    AND recording.endedAt >= copy.startedAt AND ${passesEnd('ASC')} AND ${passesEnd('DESC')}
  GROUP BY copy.id`;

/**
 * The GPX copies that meet their recordings in this import, each as `{ type, here, record, fields }`: `here` is the
 * copy, and `fields` the text in which it differs. Those that only now arrive are given as `surplusIds`.
 */
export async function selectGpxCopies(db) {
  const rows = await db.getAllAsync(COPIES);
  const copies = rows
    .filter(({ isCopyHere }) => isCopyHere)
    .map(({ copyId, copyTitle, copyNotes, deviceId, folderId, id, title, notes }) => {
      const here = { id: copyId, title: copyTitle, notes: copyNotes, deviceId, folderId };
      const record = { id, title, notes };
      const fields = ['title', 'notes'].filter((field) => here[field] && here[field] !== record[field]);
      return { type: 'trip', here, record, fields };
    });
  return { copies, surplusIds: rows.filter(({ isCopyHere }) => !isCopyHere).map(({ copyId }) => copyId) };
}

/** Inside a transaction: deletes a copy, once its recording has what the rider gave the copy. */
export async function replaceGpxCopy(db, { here, record, fields }, takesFile) {
  const textOf = (field) => (fields.includes(field) && !takesFile ? here[field] : record[field]);
  await db.runAsync(
    `UPDATE trips SET title = ?, notes = ?, deviceId = coalesce(deviceId, ?), folderId = coalesce(folderId, ?)
     WHERE id = ?`,
    [textOf('title'), textOf('notes'), here.deviceId, here.folderId, record.id],
  );
  await db.runAsync(
    `UPDATE observations AS own SET tripId = ?1 WHERE tripId = ?2 AND NOT EXISTS (
       SELECT 1 FROM observations WHERE tripId = ?1 AND abs(t - own.t) < 1000 AND text = own.text)`,
    [record.id, here.id],
  );
  await deleteRow(db, 'trips', here.id);
}
