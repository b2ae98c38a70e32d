import { reportAsRow } from '../../logic/reports/definition';
import { insertValues } from '../database/rows';
import { ensureActiveDevice } from '../devices';
import { RECORD_TABLES } from './tables';

export async function idsIn(db, table) {
  const rows = await db.getAllAsync(`SELECT id FROM ${table}`);
  return new Set(rows.map(({ id }) => id));
}

function checkOwner(knownIds, id, kind) {
  if (id != null && !knownIds.has(id)) throw new Error(`It refers to a ${kind} that it does not hold.`);
}

function withoutKnown(records, knownIds) {
  return records.filter(({ id }) => {
    const isNew = !knownIds.has(id);
    knownIds.add(id);
    return isNew;
  });
}

// The device that is active here stays so.
async function withOneActive(db, devices) {
  const hasActive = await db.getFirstAsync('SELECT 1 FROM devices WHERE isActive');
  const active = hasActive ? null : devices.find(({ isActive }) => isActive);
  return devices.map((device) => ({ ...device, isActive: Number(device === active) }));
}

async function insertRecords(db, type, records) {
  if (records.length === 0) return;
  let rows = records;
  if (type === 'device') rows = await withOneActive(db, records);
  if (type === 'report') rows = records.map(reportAsRow);
  const columns = Object.keys(rows[0]);
  await insertValues(
    db,
    RECORD_TABLES[type],
    columns,
    rows.map((row) => columns.map((column) => row[column])),
  );
}

/** Inside one transaction: adds the records that are new and reveals the staged trips. Gives the counts added. */
export async function publishImport(db, entries, placements) {
  const knownIds = {};
  const added = { trip: placements.length };
  for (const [type, table] of Object.entries(RECORD_TABLES)) {
    knownIds[type] = await idsIn(db, table);
    const records = entries.filter((entry) => entry.type === type).map(({ record }) => record);
    const fresh = withoutKnown(records, knownIds[type]);
    for (const { deviceId } of fresh) checkOwner(knownIds.device, deviceId, 'device');
    await insertRecords(db, type, fresh);
    added[type] = fresh.length;
  }
  await ensureActiveDevice(db);
  for (const { deviceId, folderId } of placements) {
    checkOwner(knownIds.device, deviceId, 'device');
    checkOwner(knownIds.folder, folderId, 'folder');
  }
  await db.runAsync(
    `UPDATE trips SET state = 'saved', deviceId = placed.value ->> 'deviceId', folderId = placed.value ->> 'folderId'
     FROM json_each(?) AS placed WHERE trips.id = placed.value ->> 'id'`,
    [JSON.stringify(placements)],
  );
  return added;
}
