import { read, write } from './database/database';
import { deleteRow, insertRow, updateRow } from './database/rows';
import { newId } from './ids';

// Battery events and service records differ only in their fields.
const historyIn = (table) => ({
  /** Newest first. */
  list: (deviceId) =>
    read((db) =>
      db.getAllAsync(
        `SELECT * FROM ${table} WHERE deviceId = ? ORDER BY day DESC, createdAt DESC, rowid DESC`,
        [deviceId],
      ),
    ),
  add: (deviceId, fields) =>
    write((db) => insertRow(db, table, { ...fields, id: newId(), deviceId, createdAt: Date.now() })),
  edit: (id, fields) => write((db) => updateRow(db, table, id, fields)),
  remove: (id) => write((db) => deleteRow(db, table, id)),
});

export const batteryEvents = historyIn('batteryEvents');
export const serviceRecords = historyIn('serviceRecords');

export const listActiveDeviceRecords = () =>
  read((db) =>
    db.getAllAsync('SELECT * FROM serviceRecords WHERE deviceId = (SELECT id FROM devices WHERE isActive)'),
  );
