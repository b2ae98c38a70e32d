// How a file's trips meet those that are already here.

/**
 * What differs between a trip `here` and its version `inFile`, as `{ type, here, record, fields, returned }`.
 * `returned`, if not null, holds the device or folder that the trip goes back to unasked, because the file restores it.
 */
export function mergeTrip({ here, inFile, fields: textFields }, { idHere, isKnown }) {
  const record = {
    ...inFile,
    deviceId: idHere('device', inFile.deviceId),
    folderId: idHere('folder', inFile.folderId),
  };
  const fields = [...textFields];
  let returned = null;
  // Trips are filed on the desktop, so a phone's file that has a trip in no folder says nothing about it.
  record.folderId ??= here.folderId;
  for (const [type, field] of [
    ['device', 'deviceId'],
    ['folder', 'folderId'],
  ]) {
    if (record[field] === here[field]) continue;
    if (here[field] === null && !isKnown(type, inFile[field]))
      returned = { ...returned, [field]: record[field] };
    else fields.push(field);
  }
  return { type: 'trip', here, record, fields, returned };
}

/** Whether the file's device was joined to the one here before: some record that it owns there is owned by that one. */
export const wereJoined = ({ inFile, here }, versions) =>
  versions.some((pair) => pair.inFile.deviceId === inFile.id && pair.here.deviceId === here.id);
