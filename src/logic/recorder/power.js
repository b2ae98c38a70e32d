import { createLink, stepLink } from '../monitor/link.js';
import { stepUsage } from '../monitor/usage.js';
import { addPower } from '../sketch/sketch.js';
import { onTrackReading } from './sensors.js';

export function feedUsage(state, event) {
  const { usage, samples } = stepUsage(state.usage, event);
  const powerSeries = addPower(state.powerSeries, samples, state.trip.startedAt);
  return { state: { ...state, usage, powerSeries }, samples };
}

export function onReadout(state, event, settings) {
  const { link, reading } = stepLink(state.link, event);
  const next = { ...state, link };
  if (!state.trip || !reading) return { state: next };
  const heard = { type: 'reading', t: event.t, reading };
  const tracked = onTrackReading(next, heard, settings);
  return { ...tracked, ...feedUsage(tracked.state, heard) };
}

export const onRelink = (state) => ({ state: { ...state, link: createLink() } });
