import { UNASSIGNED_NAME } from '../../../config/devices.js';
import { dayText, periodText } from '../../../utils/dates.js';
import { countText, listText, numberText, shortened } from '../../../utils/words.js';
import { tripTitle } from '../../records/trip.js';

const MAX_NAMED_RECORDS = 3;
const MAX_SHOWN_LENGTH = 60;

const NOUNS = {
  trip: 'trip',
  device: 'device',
  batteryEvent: 'battery event',
  serviceRecord: 'service record',
  folder: 'folder',
  report: 'report',
  placeMark: 'silenced place',
};

const quoted = (text) => `“${shortened(text, MAX_SHOWN_LENGTH)}${text.length > MAX_SHOWN_LENGTH ? '…' : ''}”`;

const RECORD_NAMES = {
  trip: (trip) => `Trip ${quoted(tripTitle(trip))}`,
  device: ({ name }) => `Device ${quoted(name)}`,
  batteryEvent: ({ day }) => `Battery event of ${dayText(day)}`,
  serviceRecord: ({ day }) => `Service record of ${dayText(day)}`,
  folder: ({ name }) => `Folder ${quoted(name)}`,
  report: (report) => `Report for ${periodText(report)}`,
  placeMark: () => 'A silenced place',
};

const withUnit = (unit) => (number) => `${number} ${unit}`;

// Each field's label, and how to show its value where that helps the rider to choose.
const FIELDS = {
  title: ['Title', quoted],
  name: ['Name', quoted],
  notes: ['Notes', quoted],
  note: ['Note', quoted],
  provider: ['Provider', quoted],
  make: ['Make', quoted],
  model: ['Model', quoted],
  serial: ['Serial number', quoted],
  cost: ['Cost', (cost) => cost.toFixed(2)],
  day: ['Date', dayText],
  nextDueDay: ['Next due', dayText],
  nominalVoltage: ['Voltage', withUnit('V')],
  restingVoltage: ['Resting voltage', withUnit('V')],
  capacityAh: ['Capacity', withUnit('Ah')],
  deviceId: ['Device', (id, nameOf) => quoted(nameOf('device', id))],
  folderId: ['Folder', (id, nameOf) => quoted(nameOf('folder', id))],
  type: ['Type'],
  kind: ['Kind'],
  category: ['Category'],
  batteryChemistry: ['Battery type'],
  topSpeedMps: ['Top speed'],
  isPhoneMounted: ['Phone mount'],
  isDueSettled: ['Whether its due date is done'],
  observations: ['Observations'],
  route: ['The part of the route that counts'],
};

function changeText(field, { here, record }, nameOf) {
  const [label, show] = FIELDS[field] ?? ['Other details'];
  if (!show) return `${label}: not the same`;
  const none = field === 'deviceId' ? UNASSIGNED_NAME : 'none';
  const [ours, theirs] = [here[field], record[field]].map((value) =>
    value === null || value === '' ? none : show(value, nameOf),
  );
  return ours === theirs ? `${label}: not the same` : `${label}: ${ours} here, ${theirs} in the file`;
}

/** A differing record as `{ name, changes }`, for the rider. `nameOf(type, id)` names a device or a folder. */
export const describeDifference = (difference, nameOf) => ({
  name: RECORD_NAMES[difference.type](difference.here),
  changes: [...new Set(difference.fields.map((field) => changeText(field, difference, nameOf)))],
});

function differencesText(differences, takesFile) {
  const names = differences.slice(0, MAX_NAMED_RECORDS).map(({ type, here }) => RECORD_NAMES[type](here));
  const rest = differences.length - names.length;
  const list = listText(rest > 0 ? [...names, `${numberText(rest)} more`] : names);
  const records = countText(differences.length, 'record');
  return takesFile
    ? `Took the file’s version of ${records}: ${list}.`
    : `Kept your version of ${records} that the file has differently: ${list}.`;
}

/** What an import did. `added` counts records by their type. */
export function importSummary({ added, joinedNames, returned, completed, differences, takesFile, skipped }) {
  const counts = Object.keys(NOUNS)
    .filter((type) => added[type] > 0)
    .map((type) => countText(added[type], NOUNS[type]));
  const sentences = [
    counts.length > 0 && `Added ${listText(counts)}.`,
    joinedNames.length > 0 && `Joined ${listText(joinedNames.map(quoted))} with what was here.`,
    returned > 0 &&
      `Put ${countText(returned, 'trip')} back with ${returned === 1 ? 'its' : 'their'} device or folder.`,
    completed > 0 && `Replaced ${countText(completed, 'GPX route')} with the full recording.`,
    differences.length > 0 && differencesText(differences, takesFile),
  ].filter(Boolean);
  if (sentences.length === 0) return 'Nothing new: everything in it is already here.';
  if (skipped > 0) sentences.push(`Skipped ${countText(skipped, 'trip')} already here.`);
  return sentences.join(' ');
}
