import { decodeFrame } from './frame.js';
import { createLink, isKeyProven, stepLink, viewLink } from './link.js';

// A trial listens to one monitor with one key, apart from the recorder, to see whether the two belong together.
export const createTrial = createLink;

export const stepTrial = (trial, data, keyHex, t) =>
  stepLink(trial, { t, readout: decodeFrame(data, keyHex) }).link;

/** Nothing is shown of a reading until the key is proven, since a wrong one can give a believable first frame. */
export function viewTrial(trial, t) {
  const { monitor, problem, ageSec, alarms } = viewLink(trial, t);
  const isShown = isKeyProven(trial) && monitor !== 'unavailable';
  return {
    monitor,
    problem,
    ageSec,
    goodFrames: trial.goodCounters.length,
    reading: isShown ? { ...trial.reading, alarms } : null,
    canLink: isShown && monitor === 'receiving',
  };
}
