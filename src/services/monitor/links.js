import { read, write, writeQuietly } from '../database/database';
import { insertRow, updateRow } from '../database/rows';
import { newId } from '../ids';
import { forgetMonitorKey, readMonitorKey, storeMonitorKey } from './keyStore';

/** `{ id, deviceId, bleAddress, name, productId, lastSeenAt }` or null. It never holds the key. */
export const getMonitorLink = (deviceId) =>
  read((db) => db.getFirstAsync('SELECT * FROM monitorLinks WHERE deviceId = ?', [deviceId]));

/** Null when the key is lost: a link can outlive it, and a reset keystore throws. */
export const findMonitorKey = (deviceId) => readMonitorKey(deviceId).catch(() => null);

const deleteLink = (db, deviceId) => db.runAsync('DELETE FROM monitorLinks WHERE deviceId = ?', [deviceId]);

/** Replaces any link that the device has. If the key cannot be stored, nothing changes. */
export const linkMonitor = (deviceId, { address, name, productId }, keyHex) =>
  write(async (db) => {
    await deleteLink(db, deviceId);
    const link = { id: newId(), deviceId, bleAddress: address, name, productId, lastSeenAt: Date.now() };
    await insertRow(db, 'monitorLinks', link);
    await storeMonitorKey(deviceId, keyHex);
  });

export const unlinkMonitor = (deviceId) =>
  write(async (db) => {
    await deleteLink(db, deviceId);
    await forgetMonitorKey(deviceId);
  });

export const noteLinkSeen = (linkId, t) =>
  writeQuietly((db) => updateRow(db, 'monitorLinks', linkId, { lastSeenAt: t }));
