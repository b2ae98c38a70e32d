import { AppState } from 'react-native';
import { fixesOf } from '../../logic/recorder/fixes';
import { now, shiftOfFixes } from '../clock';
import { withElevation } from '../elevationSource';
import { receiveLocations } from '../location/updates';
import { checkSources, reopenTrip } from './controls';
import { getRecorder, record } from './recorder';

// This can run with no React tree, in a runtime that ends soon after it returns: every write is awaited.
receiveLocations(async (locations) => {
  if (locations.length === 0) return;
  const isInFront = AppState.currentState !== 'background';
  // As the app opens, a fix can come before the screen does, and would hide how long the trip lay dead.
  if (isInFront) await reopenTrip();
  // The clock comes back with the stored trip.
  await getRecorder();
  const shiftMs = shiftOfFixes(locations.reduce((newest, { timestamp }) => Math.max(newest, timestamp), 0));
  const t = now();
  const fixes = await withElevation(fixesOf(locations, t, shiftMs));
  await record(isInFront ? fixes : [{ type: 'screen', t, isOn: false }, ...fixes]);
  // The task's registration outlives a kill that came just after Save.
  if (!(await getRecorder()).state.trip) await checkSources();
});
