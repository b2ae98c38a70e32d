import { LAST_SEEN_INTERVAL_MS } from '../../config/monitor';
import { read, write, writeQuietly } from '../database/database';
import { insertRow, updateRow } from '../database/rows';
import { newId } from '../ids';
import { logError } from '../log';
import { forgetMonitorKey, readMonitorKey, storeMonitorKey } from './keyStore';

/** `{ id, deviceId, bleAddress, name, productId, lastSeenAt, lowLevelsSounded }` or null. It never holds the key. */
export const getMonitorLink = (deviceId) =>
  read((db) => db.getFirstAsync('SELECT * FROM monitorLinks WHERE deviceId = ?', [deviceId]));

/** The other devices' links, as `{ deviceId, deviceName, bleAddress }`. */
export const listOtherLinks = (deviceId) =>
  read((db) =>
    db.getAllAsync(
      `SELECT deviceId, devices.name AS deviceName, bleAddress
       FROM monitorLinks JOIN devices ON devices.id = deviceId WHERE deviceId <> ?`,
      [deviceId],
    ),
  );

/** Null when the key is lost: a link can outlive it, and a reset keystore throws. */
export const findMonitorKey = (deviceId) =>
  readMonitorKey(deviceId).catch((error) => {
    logError('reading a monitor key', error);
    return null;
  });

/** For once the link has gone for certain. The other way round, a failed write would leave a link with no key. */
export const discardMonitorKey = (deviceId) =>
  forgetMonitorKey(deviceId).catch((error) => logError('removing a monitor key', error));

const deleteLink = (db, deviceId) => db.runAsync('DELETE FROM monitorLinks WHERE deviceId = ?', [deviceId]);

/** Replaces the device's link, and takes the monitor from any other device. If that fails, nothing changes. */
export async function linkMonitor(deviceId, { address, name, productId }, keyHex) {
  const owners = (await listOtherLinks(deviceId)).filter(({ bleAddress }) => bleAddress === address);
  const oldKeyHex = await findMonitorKey(deviceId);
  let isKeyStored = false;
  try {
    await write(async (db) => {
      for (const owner of [{ deviceId }, ...owners]) await deleteLink(db, owner.deviceId);
      const link = { id: newId(), deviceId, bleAddress: address, name, productId, lastSeenAt: Date.now() };
      await insertRow(db, 'monitorLinks', link);
      await storeMonitorKey(deviceId, keyHex);
      isKeyStored = true;
    });
  } catch (error) {
    if (isKeyStored) await (oldKeyHex ? storeMonitorKey(deviceId, oldKeyHex) : discardMonitorKey(deviceId));
    throw error;
  }
  for (const owner of owners) await discardMonitorKey(owner.deviceId);
}

/** Links a monitor with the key that another device holds for it. */
export async function moveMonitor(fromDeviceId, deviceId, monitor) {
  const keyHex = await findMonitorKey(fromDeviceId);
  if (!keyHex)
    throw new Error('This phone no longer holds the monitor’s key. Enter it below, then press Link.');
  await linkMonitor(deviceId, monitor, keyHex);
}

export async function unlinkMonitor(deviceId) {
  await write((db) => deleteLink(db, deviceId));
  await discardMonitorKey(deviceId);
}

/** Keeps `fields` with the link, without making any screen reload. */
export const noteOnLink = (linkId, fields) =>
  writeQuietly((db) => updateRow(db, 'monitorLinks', linkId, fields)).catch((error) =>
    logError('updating a monitor link', error),
  );

/** `heard()` is called for each reading and stores the time now and then. `end()` stores the last one. */
export function keepLastSeen(linkId) {
  let [heardT, storedT] = [null, null];
  function store() {
    if (heardT === storedT) return;
    storedT = heardT;
    noteOnLink(linkId, { lastSeenAt: heardT });
  }
  return {
    heard() {
      heardT = Date.now();
      if (storedT === null || Math.abs(heardT - storedT) >= LAST_SEEN_INTERVAL_MS) store();
    },
    end: store,
  };
}
