import { isSameName } from '../../../utils/names.js';
import { distinctDeviceName } from '../../records/device.js';
import { packRecord } from '../recordSchemas.js';

// How a file's small records meet those that are already here. Both come as lists of entries.

// Which device is active is this phone's own choice.
const OWN_FIELDS = ['id', 'createdAt', 'isActive'];

const recordsOf = (entries, type) =>
  entries.filter((entry) => entry.type === type).map(({ record }) => record);

const keyOf = ({ type, record }) => `${type} ${record.id}`;

/** The fields in which two versions of a record differ, as a file would hold them. */
export function differingFields(type, here, inFile, ignored = []) {
  const [ours, theirs] = [here, inFile].map((record) => packRecord(type, record));
  return Object.keys(ours).filter(
    (field) =>
      !OWN_FIELDS.includes(field) &&
      !ignored.includes(field) &&
      JSON.stringify(ours[field]) !== JSON.stringify(theirs[field]),
  );
}

/** The pairs `{ inFile, here }` of devices that have different ids and the same name, and so may be one. */
export function namesakeDevices(entries, hereEntries) {
  const [inFile, here] = [entries, hereEntries].map((list) => recordsOf(list, 'device'));
  const notIn = (others) => (device) => !others.some(({ id }) => id === device.id);
  const unmatched = here.filter(notIn(inFile));
  return inFile.filter(notIn(here)).flatMap((device) => {
    const index = unmatched.findIndex(({ name }) => isSameName(name, device.name));
    return index < 0 ? [] : [{ inFile: device, here: unmatched.splice(index, 1)[0] }];
  });
}

function freeName(type, { name }, here, others) {
  if (here && (here.name === name || type === 'folder')) {
    return others.some((other) => isSameName(other.name, name)) ? here.name : name;
  }
  return type === 'device' ? distinctDeviceName(name, others) : name;
}

/**
 * Gives the `added` entries, the `differing` ones as `{ type, here, record, fields }`, and `idHere(type, id)` for
 * the file's devices and folders. `joinedIds` maps a file's device to one here. With `takesFile`, differing records
 * are about to be replaced, which frees their names.
 */
export function mergeRecords(entries, hereEntries, joinedIds, takesFile) {
  const known = new Map(hereEntries.map((entry) => [keyOf(entry), entry.record]));
  const named = { device: recordsOf(hereEntries, 'device'), folder: recordsOf(hereEntries, 'folder') };
  const movedIds = { device: joinedIds, folder: new Map() };
  const idHere = (type, id) => movedIds[type]?.get(id) ?? id;
  const [added, differing, seen] = [[], [], new Set()];

  const hereOf = ({ type, record }) => known.get(`${type} ${idHere(type, record.id)}`);

  function asStoredHere({ type, record: inFile }, here) {
    const record = { ...inFile, id: idHere(type, inFile.id) };
    if (inFile.deviceId) record.deviceId = idHere('device', inFile.deviceId);
    if (!named[type]) return record;
    const others = named[type].filter(({ id }) => id !== record.id);
    record.name = freeName(type, inFile, here, others);
    if (!here || takesFile) named[type] = [...others, record];
    return record;
  }

  const [repeats, fresh] = [entries.filter(hereOf), entries.filter((entry) => !hereOf(entry))];
  for (const entry of [...repeats, ...fresh]) {
    if (seen.has(keyOf(entry))) continue;
    seen.add(keyOf(entry));
    const { type, lacks } = entry;
    const here = hereOf(entry);
    const namesake =
      !here && type === 'folder' && named.folder.find(({ name }) => isSameName(name, entry.record.name));
    if (namesake) {
      movedIds.folder.set(entry.record.id, namesake.id);
    } else if (here) {
      const record = asStoredHere(entry, here);
      const fields = differingFields(type, here, record, lacks);
      if (fields.length > 0) differing.push({ type, here, record, fields });
    } else {
      added.push({ type, record: asStoredHere(entry) });
    }
  }
  return { added, differing, idHere, isKnown: (type, id) => known.has(`${type} ${id}`) };
}
