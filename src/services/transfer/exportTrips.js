import { FILE_TYPES } from '../../config/files';
import { writeExportFile } from '../../logic/files/exportFile';
import { writeGpx } from '../../logic/files/gpx/writer';
import { fileNameOf } from '../../logic/files/wording';
import { writeTripsCsv } from '../../logic/reports/csv';
import { dayAt } from '../../utils/dates';
import { shareText } from '../files/share';
import { getPrefs } from '../prefs';
import { readLibrary, tripEntries } from './library';
import { checkNotCancelled, explainingFailure, pacedText, throttledProgress } from './task';

async function* watched(trips, types, { onProgress, signal }) {
  const tell = throttledProgress(onProgress);
  let begun = 0;
  for await (const entry of tripEntries(trips, types)) {
    checkNotCancelled(signal);
    if (entry.type === 'trip') tell(begun++ / trips.length);
    yield entry;
  }
  tell(1);
}

async function* libraryEntries({ records, trips }, task) {
  yield* records;
  yield* watched(trips, ['observation', 'points', 'samples'], task);
}

const WRITERS = {
  export: (library, task) => writeExportFile(libraryEntries(library, task), Date.now()),
  // The waypoints take a moment beside the points, so only those show progress.
  gpx: ({ trips }, task) =>
    writeGpx((type) => watched(trips, [type], type === 'points' ? task : { signal: task.signal })),
  csv: ({ trips }, task, units) => pacedText(writeTripsCsv(trips, units), trips.length, task),
};

function nameOf(format, trips, tripIds) {
  const today = dayAt(Date.now());
  if (!tripIds) return fileNameOf(format === 'export' ? 'trips backup' : 'trips', today);
  return trips.length === 1 ? fileNameOf(trips[0].day, trips[0].title || 'trip') : fileNameOf('trips', today);
}

async function share(format, tripIds, task) {
  const library = await readLibrary(tripIds);
  const { trips, records } = library;
  if (trips.length === 0 && (format !== 'export' || records.length === 0)) {
    throw new Error('There are no saved trips to export.');
  }
  const { units } = await getPrefs();
  const type = FILE_TYPES[format === 'export' ? 'jsonl' : format];
  await shareText(nameOf(format, trips, tripIds), type, WRITERS[format](library, task, units));
}

/** Shares saved trips as 'export', 'gpx' or 'csv'. With null for `tripIds`, the export file is a full backup. */
export const exportTrips = (format, tripIds, task = {}) => explainingFailure(share(format, tripIds, task));
