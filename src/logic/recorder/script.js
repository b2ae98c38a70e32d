import { decodeFrame } from '../monitor/frame.js';

/** A ride script's event as the recorder takes it. Frames are decoded first, so the key never enters its state. */
export function fromScript(event, { monitorKey, device }) {
  if (event.type === 'start') return { device, ...event };
  if (event.type === 'look') return { type: 'tick', t: event.t };
  if (event.type !== 'frame') return event;
  return { type: 'readout', t: event.t, readout: decodeFrame(event.data, monitorKey) };
}

// The rider's own words and the app's bookkeeping are no part of the readings.
const UNSCRIPTED = ['clock', 'draft', 'editObservation'];
const withoutWords = (key, value) => (key === 'text' ? '' : value);

/** A journal's pages as one line that `npm run replay` reads, in pieces. */
export async function* writeRideScript(pages) {
  let separator = '';
  yield '{"events":[';
  for await (const { events } of pages) {
    const scripted = events.filter(({ type }) => !UNSCRIPTED.includes(type));
    if (scripted.length === 0) continue;
    yield separator + JSON.stringify(scripted, withoutWords).slice(1, -1);
    separator = ',';
  }
  yield ']}\n';
}
