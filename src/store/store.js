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

// Android queues all that is drawn with the screen off, and would replay hours of it at the next unlock.
function mirrorUnlessDark(recorder) {
  const staysDark = !recorder.state.isScreenOn && !store.getState().recorder.view.isScreenOn;
  if (!staysDark) mirrorRecorder(recorder);
}

onPrefsChange(mirrorPrefs);
onRecorderChange(mirrorUnlessDark);
onRecordsChange(() => store.dispatch(reloadQueries()));

/** Opens the database and fills the store. It rejects if that fails, and may be called again. */
export async function fillStore() {
  mirrorPrefs(await getPrefs());
  mirrorRecorder(await getRecorder());
}
