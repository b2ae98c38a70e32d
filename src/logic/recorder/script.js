import { decodeFrame } from '../monitor/frame.js';

/** A ride script's event as the recorder takes it. Frames are decoded first, so the key never enters its state. */
export function fromScript(event, { monitorKey, device }) {
  if (event.type === 'start') return { device, ...event };
  if (event.type === 'look') return { type: 'tick', t: event.t };
  if (event.type !== 'frame') return event;
  return { type: 'readout', t: event.t, readout: decodeFrame(event.data, monitorKey) };
}
