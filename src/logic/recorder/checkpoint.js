// The recorder's state as text. It only saves replaying the journal, so any doubt about one sets it aside.
import { CHECKPOINT_VERSION } from '../../config/recording.js';
import { onStart } from './controls.js';
import { createRecorder } from './state.js';

function checksumOf(text) {
  let sum = 0;
  for (let i = 0; i < text.length; i++) sum = (Math.imul(sum, 31) + text.charCodeAt(i)) | 0;
  return sum;
}

// A new trip's state shows most changes of shape by itself. The number is for those that it does not.
const NEW_TRIP = onStart(createRecorder(), { t: 0, device: { isPhoneMounted: true } }).state;
export const CHECKPOINT_FORMAT = `${CHECKPOINT_VERSION}.${checksumOf(JSON.stringify(NEW_TRIP))}`;

export function packCheckpoint(content) {
  const json = JSON.stringify(content);
  return { version: CHECKPOINT_FORMAT, checksum: checksumOf(json), json };
}

/** What was packed, or null if it is damaged. */
export const unpackCheckpoint = ({ checksum, json }) =>
  checksum === checksumOf(json) ? JSON.parse(json) : null;
