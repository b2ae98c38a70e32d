// What the rider can do to the open trip.
import { demoRideScript } from '../../logic/demo/demoRide';
import { countingAmendment, uncountedM } from '../../logic/recorder/pausedRide';
import { utcOffsetMinAt } from '../../utils/dates';
import { now } from '../clock';
import { listDevices } from '../devices';
import { newId } from '../ids';
import { askLocationAccess } from '../location/access';
import { discardRecording, getRecorder, record, saveRecording } from './recorder';
import { checkSources, openWithUpdates } from './sources';

export { reopenTrip } from './recorder';

async function act(type, fields) {
  // The clock comes back with the stored trip.
  await getRecorder();
  await record([{ type, t: now(), ...fields }]);
}

const begin = (fields) => act('start', { id: newId(), utcOffsetMin: utcOffsetMinAt(now()), ...fields });

const asRidden = ({ type, topSpeedMps, isPhoneMounted, capacityAh }) => ({
  type,
  topSpeedMps,
  isPhoneMounted,
  capacityAh,
});

/** Gives what is wrong with location access, in which case no trip was started, or else null. */
export async function startTrip() {
  const trouble = await askLocationAccess();
  if (trouble) return trouble;
  const device = (await listDevices()).find(({ isActive }) => isActive);
  await openWithUpdates(() => begin(device && { deviceId: device.id, device: asRidden(device) }));
  return null;
}

export const startDemoTrip = () => begin({ isDemo: true, device: demoRideScript().device });

export const pauseTrip = () => act('pause');

export const resumeTrip = () => act('resume');

export const stopTrip = () => act('stop');

/** Counts what was ridden in the pause that Resume last ended. */
export async function countPausedStretch() {
  const { state } = await getRecorder();
  if (state.trip && uncountedM(state) !== null) await record([countingAmendment(state, now())]);
}

export const dismissPausedStretch = () => act('dismissPausedRide');

/** It is placed where the rider was at `t`, which is now unless given. Gives its id. */
export async function addObservation({ t, category, text }) {
  const id = newId();
  // The clock may have come back from a leap while the note was typed.
  await act('observation', { id, category, text, ...(t < now() && { t }) });
  return id;
}

export const editObservation = (id, { category, text }) => act('editObservation', { id, category, text });

export const deleteObservation = (id) => act('deleteObservation', { id });

/** Keeps what is filled in on the save sheet, for as long as the trip is open. */
export const keepSaveDraft = (draft) => act('draft', { draft });

const closing = (close) => async (details) => {
  const tripId = await close(details);
  await checkSources();
  return tripId;
};

export const saveTrip = closing(saveRecording);

export const discardTrip = closing(discardRecording);

/** Asks again for location access for the open trip. */
export async function restoreLocationAccess() {
  await askLocationAccess();
  await checkSources();
}
