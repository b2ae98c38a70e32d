import { read, write } from './database/database';
import { deleteRow, insertRow, updateRow } from './database/rows';
import { newId } from './ids';

const insertEntry = (db, table, deviceId, fields) =>
  insertRow(db, table, { ...fields, id: newId(), deviceId, createdAt: Date.now() });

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
  add: (deviceId, fields) => write((db) => insertEntry(db, table, deviceId, fields)),
  edit: (id, fields) => write((db) => updateRow(db, table, id, fields)),
  remove: (id) => write((db) => deleteRow(db, table, id)),
});

export const batteryEvents = historyIn('batteryEvents');

const settle = (db, id) => updateRow(db, 'serviceRecords', id, { isDueSettled: true });

export const serviceRecords = {
  ...historyIn('serviceRecords'),
  /** `settledIds` are the records whose due dates the new one settles. */
  add: (deviceId, fields, settledIds = []) =>
    write(async (db) => {
      await insertEntry(db, 'serviceRecords', deviceId, fields);
      for (const id of settledIds) await settle(db, id);
    }),
};

export const settleDueDate = (recordId) => write((db) => settle(db, recordId));

export const listActiveDeviceRecords = () =>
  read((db) =>
    db.getAllAsync('SELECT * FROM serviceRecords WHERE deviceId = (SELECT id FROM devices WHERE isActive)'),
  );
