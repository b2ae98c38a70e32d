// When an event must be in storage.
import { JOURNAL, MOUNT_EVENTS } from '../../config/recording.js';
import { MOVING_MPS } from '../../config/track.js';
import { isParked } from './rest.js';

const READINGS = ['pressure', ...MOUNT_EVENTS, 'readout', 'tick', 'clock'];

// These change what the trip's own rows say.
const CHECKPOINT_EVENTS = [
  'start',
  'pause',
  'resume',
  'stop',
  'restart',
  'observation',
  'editObservation',
  'deleteObservation',
  'amend',
];

/** A replay looks up no places, so only a checkpoint remembers which of them were told. */
export const needsCheckpoint = ({ type }, sounds) =>
  CHECKPOINT_EVENTS.includes(type) || sounds.some(({ placeId }) => placeId !== undefined);

/** A tap, and any fix that may be part of the route, is stored at once. */
export function waitBeforeStoringMs(state, event) {
  const isReading = READINGS.includes(event.type);
  const isIdle = isReading || (event.type === 'fix' && !(event.speedMps >= MOVING_MPS));
  if (isIdle && isParked(state, event.t)) return JOURNAL.parkedWaitMs;
  return isReading ? JOURNAL.readingWaitMs : 0;
}
