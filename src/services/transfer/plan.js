import { mergeRecords, namesakeDevices } from '../../logic/files/merge/records';
import { mergeTrip, wereJoined } from '../../logic/files/merge/trips';
import { describeDifference } from '../../logic/files/merge/wording';
import { read } from '../database/database';
import { selectGpxCopies } from './gpxCopies';
import { selectRecords } from './library';
import { selectVersions } from './tripVersions';

const readWhatIsHere = (staged) =>
  read(async (db) => ({
    hereEntries: await selectRecords(db),
    versions: await selectVersions(db, staged),
    ...(await selectGpxCopies(db)),
  }));

const byKey = (entries) => new Map(entries.map(({ type, record }) => [`${type} ${record.id}`, record]));

function checkOwners(entries, staged, hereEntries) {
  const held = byKey([...entries, ...hereEntries]);
  for (const { deviceId, folderId } of [...entries.map(({ record }) => record), ...staged]) {
    for (const [type, id] of Object.entries({ device: deviceId, folder: folderId })) {
      if (id && !held.has(`${type} ${id}`)) throw new Error(`It refers to a ${type} that it does not hold.`);
    }
  }
}

async function chooseJoins(entries, { hereEntries, versions }, ask) {
  const known = byKey(hereEntries);
  const recordVersions = entries
    .map(({ type, record }) => ({ inFile: record, here: known.get(`${type} ${record.id}`) }))
    .filter(({ here }) => here);
  const [joinedIds, joinedNames] = [new Map(), []];
  for (const pair of namesakeDevices(entries, hereEntries)) {
    if (!wereJoined(pair, [...versions, ...recordVersions])) {
      if (!(await ask({ kind: 'join', deviceName: pair.here.name }))) continue;
      joinedNames.push(pair.here.name);
    }
    joinedIds.set(pair.inFile.id, pair.here.id);
  }
  return { joinedIds, joinedNames };
}

/**
 * Decides what a file's small `entries` and `staged` trips change, asking the rider where only they can know:
 * `ask({ kind: 'join', deviceName })` and `ask({ kind: 'replace', differences })` each resolve to yes or no.
 */
export async function planImport(entries, staged, ask) {
  const found = await readWhatIsHere(staged);
  const { hereEntries, versions, copies, surplusIds } = found;
  checkOwners(entries, staged, hereEntries);
  const { joinedIds, joinedNames } = await chooseJoins(entries, found, ask);

  function planFor(takesFile) {
    const records = mergeRecords(entries, hereEntries, joinedIds, takesFile);
    const knownTrips = versions.map((version) => mergeTrip(version, records));
    const differences = [...knownTrips, ...copies, ...records.differing].filter(
      ({ fields }) => fields.length > 0,
    );
    const newTrips = staged
      .filter(({ id, isKnown }) => !isKnown && !surplusIds.includes(id))
      .map(({ id, deviceId, folderId }) => ({
        id,
        deviceId: records.idHere('device', deviceId),
        folderId: records.idHere('folder', folderId),
      }));
    return { records, knownTrips, newTrips, copies, differences, takesFile, joinedIds, joinedNames };
  }

  const taking = planFor(true);
  if (taking.differences.length === 0) return taking;
  const named = byKey([...hereEntries, ...taking.records.added]);
  const nameOf = (type, id) => named.get(`${type} ${id}`).name;
  const differences = taking.differences.map((difference) => describeDifference(difference, nameOf));
  return (await ask({ kind: 'replace', differences })) ? taking : planFor(false);
}
