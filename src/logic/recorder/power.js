import { MOVING_MPS } from '../../config/track.js';
import { createLink, stepLink } from '../monitor/link.js';
import { stepUsage, viewUsage } from '../monitor/usage.js';
import { followWayBack, viewWayBack } from '../monitor/wayBack.js';
import { addPower } from '../sketch/sketch.js';
import { unsettledPoints, viewTrack } from '../track/track.js';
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

/** After a fix: tells the battery's figures that the chair is rolling, and where. */
export function followRide(state, t) {
  if (!state.trip) return state;
  const { distanceM, speedMps } = viewTrack(state.track, t);
  if (!(speedMps >= MOVING_MPS) && distanceM <= state.usage.tally.way.distanceM) return state;
  const { usage } = stepUsage(state.usage, { type: 'moved', t, distanceM });
  const points = unsettledPoints(state.track);
  if (points.length === 0) return { ...state, usage };
  // The newest points have no height yet.
  const altM = points.findLast((point) => point.altM !== null)?.altM ?? null;
  return { ...state, usage, wayBack: followWayBack(state.wayBack, { ...points.at(-1), altM }, distanceM) };
}

/** The device whose monitor the open trip's readings came from. */
export const heardDeviceIdOf = ({ usage, trip }) => usage.deviceId ?? trip.deviceId;

export const viewPower = (state, t) => ({
  heardDeviceId: heardDeviceIdOf(state),
  ...viewUsage(state.usage, t),
  ...viewWayBack(state.wayBack, state.usage.tally, state.trip.device?.capacityAh),
});

export const onRelink = (state) => ({ state: { ...state, link: createLink() } });
