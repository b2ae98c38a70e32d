import { configureStore } from '@reduxjs/toolkit';
import { now } from '../services/clock';
import { onRecordsChange } from '../services/database/database';
import { getPrefs, onPrefsChange } from '../services/prefs';
import { getRecorder, onRecorderChange } from '../services/recorder/recorder';
import { prefsSlice } from './prefs';
import { queries, reloadQueries } from './queries';
import { mirrorOf, recorderSlice } from './recorder';

export const store = configureStore({
  reducer: { prefs: prefsSlice.reducer, recorder: recorderSlice.reducer, queries: queries.reducer },
  // The development checks would walk a whole route every second.
  middleware: (defaults) =>
    defaults({ immutableCheck: false, serializableCheck: false }).concat(queries.middleware),
});

const mirrorPrefs = (prefs) => store.dispatch(prefsSlice.actions.changed(prefs));
const mirrorRecorder = (recorder) => store.dispatch(recorderSlice.actions.changed(mirrorOf(recorder, now())));

onPrefsChange(mirrorPrefs);
onRecorderChange(mirrorRecorder);
onRecordsChange(() => store.dispatch(reloadQueries()));

/** Opens the database and fills the store. It rejects if that fails, and may be called again. */
export async function fillStore() {
  mirrorPrefs(await getPrefs());
  mirrorRecorder(await getRecorder());
}
