import { fixesOf } from '../../logic/recorder/fixes';
import { now, shiftOfFixes } from '../clock';
import { withElevation } from '../elevationSource';
import { receiveLocations } from '../location/updates';
import { logError } from '../log';
import { getRecorder, record } from './recorder';
import { wakeSources } from './sources';

async function recordLocations(locations) {
  // The clock comes back with the stored trip.
  const { gps } = (await getRecorder()).state;
  const stamps = locations.map(({ timestamp }) => Math.round(timestamp));
  const shiftMs = shiftOfFixes(stamps, gps.newestT);
  await record(await withElevation(fixesOf(locations, now(), shiftMs)));
  await wakeSources();
}

// This can run with no React tree, in a runtime that the system may end once it returns: every write is awaited.
receiveLocations(async (locations) => {
  if (locations.length > 0) await recordLocations(locations).catch((error) => logError('a fix', error));
});
