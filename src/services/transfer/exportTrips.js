import { FILE_TYPES } from '../../config/files';
import { writeExportFile } from '../../logic/files/exportFile';
import { writeGpx } from '../../logic/files/gpx/writer';
import { fileNameOf } from '../../logic/files/wording';
import { writeTripsCsv } from '../../logic/reports/csv';
import { dayAt } from '../../utils/dates';
import { countText } from '../../utils/words';
import { shareText } from '../files/share';
import { getPrefs } from '../prefs';
import { readLibrary, tripEntries } from './library';
import { checkNotCancelled, explainingFailure, pacedText, throttledProgress } from './task';

async function* watched(trips, types, { onProgress, signal }, options) {
  const tell = throttledProgress(onProgress);
  let begun = 0;
  for await (const entry of tripEntries(trips, types, options)) {
    checkNotCancelled(signal);
    if (entry.type === 'trip') tell(begun++ / trips.length);
    yield entry;
  }
  tell(1);
}

async function* libraryEntries({ records, trips }, task) {
  yield* records;
  yield* watched(trips, ['observation', 'points', 'samples'], task, { keepsLeftOut: true });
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
  const { trips: chosen, records } = await readLibrary(tripIds);
  if (chosen.length === 0 && (format !== 'export' || records.length === 0)) {
    throw new Error('There are no saved trips to export.');
  }
  const trips = format === 'gpx' ? chosen.filter(({ hasRoute }) => hasRoute) : chosen;
  const routeless = chosen.length - trips.length;
  if (routeless > 0 && trips.length === 0) {
    throw new Error(
      `${routeless === 1 ? 'This trip has' : 'These trips have'} no route to put in a GPX file.`,
    );
  }
  const { units } = await getPrefs();
  const type = FILE_TYPES[format === 'export' ? 'jsonl' : format];
  await shareText(nameOf(format, trips, tripIds), type, WRITERS[format]({ trips, records }, task, units));
  return {
    remark: routeless > 0 ? `The GPX file leaves out ${countText(routeless, 'trip')} with no route.` : null,
  };
}

/**
 * Shares saved trips as 'export', 'gpx' or 'csv', and may give a `{ remark }` for the rider. With null for `tripIds`,
 * the export file is a full backup.
 */
export const exportTrips = (format, tripIds, task = {}) => explainingFailure(share(format, tripIds, task));
