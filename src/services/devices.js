import { read, write } from './database/database';
import { deleteRow, insertRow, updateRow } from './database/rows';
import { clearOutbox } from './files/outbox';
import { newId } from './ids';
import { discardMonitorKey } from './monitor/links';

const MONITOR_NAME = '(SELECT name FROM monitorLinks WHERE deviceId = devices.id) AS monitorName';

const asDevice = (row) => ({
  ...row,
  isActive: Boolean(row.isActive),
  isPhoneMounted: Boolean(row.isPhoneMounted),
});

/** Oldest first, so that a device keeps its place when another becomes active. `monitorName` may be null. */
export async function listDevices() {
  const rows = await read((db) =>
    db.getAllAsync(`SELECT *, ${MONITOR_NAME} FROM devices ORDER BY createdAt, rowid`),
  );
  return rows.map(asDevice);
}

/** A device with its `tripCount`, its `distanceM` and the `monitorName` of its link, or null. */
export async function getDevice(id) {
  const row = await read((db) =>
    db.getFirstAsync(
      `SELECT devices.*, count(trips.id) AS tripCount, total(trips.distanceM) AS distanceM,
         ${MONITOR_NAME}
       FROM devices LEFT JOIN trips ON trips.deviceId = devices.id AND state = 'saved' AND NOT isDemo
       WHERE devices.id = ? GROUP BY devices.id`,
      [id],
    ),
  );
  return row && asDevice(row);
}

/** Inside a transaction: gives the marker to the newest device if none has it. */
export const ensureActiveDevice = (db) =>
  db.runAsync(
    `UPDATE devices SET isActive = 1
     WHERE id = (SELECT id FROM devices ORDER BY createdAt DESC, rowid DESC LIMIT 1)
       AND NOT EXISTS (SELECT 1 FROM devices WHERE isActive)`,
  );

/** Resolves to the new id. */
export function addDevice(fields) {
  const id = newId();
  return write(async (db) => {
    await insertRow(db, 'devices', { ...fields, id, createdAt: Date.now() });
    await ensureActiveDevice(db);
    return id;
  });
}

export const editDevice = (id, fields) => write((db) => updateRow(db, 'devices', id, fields));

export const makeDeviceActive = (id) =>
  write(async (db) => {
    await db.runAsync('UPDATE devices SET isActive = 0');
    await updateRow(db, 'devices', id, { isActive: 1 });
    await ensureActiveDevice(db);
  });

/** Its records, reports and monitor link go with it. An open trip always stays, as Unassigned. */
export async function deleteDevice(id, { keepTrips }) {
  await write(async (db) => {
    if (!keepTrips) await db.runAsync("DELETE FROM trips WHERE deviceId = ? AND state = 'saved'", [id]);
    await deleteRow(db, 'devices', id);
    await ensureActiveDevice(db);
  });
  await discardMonitorKey(id);
  clearOutbox();
}
