import { reportAsRow } from '../../logic/reports/definition';
import { insertValues, updateRow } from '../database/rows';
import { ensureActiveDevice } from '../devices';
import { replaceGpxCopy } from './gpxCopies';
import { RECORD_TABLES } from './library';
import { takeFileVersion } from './tripVersions';

const asRow = (type, record) => (type === 'report' ? reportAsRow(record) : record);

// The device that is active here stays so.
async function withOneActive(db, devices) {
  const hasActive = await db.getFirstAsync('SELECT 1 FROM devices WHERE isActive');
  const active = hasActive ? null : devices.find(({ isActive }) => isActive);
  return devices.map((device) => ({ ...device, isActive: Number(device === active) }));
}

async function addRecords(db, entries) {
  for (const [type, table] of Object.entries(RECORD_TABLES)) {
    const given = entries.filter((entry) => entry.type === type).map(({ record }) => asRow(type, record));
    if (given.length === 0) continue;
    const rows = type === 'device' ? await withOneActive(db, given) : given;
    const columns = Object.keys(rows[0]);
    const valueLists = rows.map((row) => columns.map((column) => row[column]));
    await insertValues(db, table, columns, valueLists);
  }
  await ensureActiveDevice(db);
}

function replaceRecord(db, { type, record, fields }) {
  const row = asRow(type, record);
  const changed = Object.fromEntries(fields.map((field) => [field, row[field]]));
  return updateRow(db, RECORD_TABLES[type], record.id, changed);
}

const revealTrips = (db, placements) =>
  db.runAsync(
    `UPDATE trips SET state = 'saved', deviceId = placed.value ->> 'deviceId', folderId = placed.value ->> 'folderId'
     FROM json_each(?) AS placed WHERE trips.id = placed.value ->> 'id'`,
    [JSON.stringify(placements)],
  );

/** Carries out an import's plan, inside one transaction. */
export async function publishImport(db, { records, knownTrips, newTrips, copies, joinedIds, takesFile }) {
  await addRecords(db, records.added);
  for (const [idInFile, idHere] of joinedIds) {
    await db.runAsync('UPDATE trips SET monitorDeviceId = ? WHERE monitorDeviceId = ?', [idHere, idInFile]);
  }
  await revealTrips(db, newTrips);
  for (const copy of copies) await replaceGpxCopy(db, copy, takesFile);
  for (const difference of takesFile ? records.differing : []) await replaceRecord(db, difference);
  for (const trip of knownTrips) {
    if (takesFile && trip.fields.length > 0) await takeFileVersion(db, trip);
    else if (trip.returned) await updateRow(db, 'trips', trip.here.id, trip.returned);
  }
}
