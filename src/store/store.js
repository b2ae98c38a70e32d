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

let isRecordInFront = true;
let unmirrored = null;

// Drawing what nobody sees drains the battery. Android also queues all that is drawn with the screen off,
// and would replay hours of it at the next unlock.
function mirrorIfSeen(recorder) {
  const { view, writeError } = store.getState().recorder;
  const { isScreenOn } = recorder.state;
  const isSeen = isScreenOn && (isRecordInFront || recorder.writeError !== writeError);
  unmirrored = isSeen || isScreenOn !== view.isScreenOn ? null : recorder;
  if (!unmirrored) mirrorRecorder(recorder);
}

/** Only Record draws the recorder, so the mirror rests while another screen is in front. */
export function setRecordInFront(isInFront) {
  isRecordInFront = isInFront;
  if (unmirrored) mirrorIfSeen(unmirrored);
}

onPrefsChange(mirrorPrefs);
onRecorderChange(mirrorIfSeen);
onRecordsChange(() => store.dispatch(reloadQueries()));

/** Opens the database and fills the store. It rejects if that fails, and may be called again. */
export async function fillStore() {
  mirrorPrefs(await getPrefs());
  mirrorRecorder(await getRecorder());
}
