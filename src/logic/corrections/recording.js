// A "recording" is a saved trip with all of its points, as if nothing were left out.
import { MAX_PREVIEW_POINTS } from '../../config/corrections.js';
import { GPX_WAYPOINT_SLACK_MS } from '../../config/files.js';
import { offsetFrom } from '../../utils/geo.js';
import { visitInSlices } from '../../utils/slices.js';
import { batteryFiguresOf } from '../monitor/storedTrip.js';
import { ROUTE_FIGURES } from './figures.js';
import { pausesOf } from './pauses.js';
import { makeRuler } from './ruler.js';
import { correctionOf } from './stored.js';
import { findStretches } from './stretches.js';

const OBSERVATIONS_PER_SLICE = 20;

export const noBatteryFigures = () => batteryFiguresOf({ samples: [], points: [], ranges: [] });

// The names come from the code, never from the stored text, which an imported file may have written.
function wholeFiguresOf(trip) {
  const stored = { ...trip, ...correctionOf(trip)?.whole };
  return Object.fromEntries(
    [...ROUTE_FIGURES, ...Object.keys(noBatteryFigures())].map((name) => [name, stored[name]]),
  );
}

function nearestAt({ points, at }, position, stride) {
  let nearest = { at: null, squared: Infinity };
  for (let i = 0; i < points.length; i += stride) {
    const { x, y } = offsetFrom(position, points[i]);
    if (x * x + y * y < nearest.squared) nearest = { at: at[i], squared: x * x + y * y };
  }
  return nearest.at;
}

// A waypoint of an imported route may have no time, or the time when it was typed in at home.
function placeOnRuler(ruler, observation, stride) {
  const { t, lat } = observation;
  const isTimed = ruler.kind === 'time' && t !== null;
  if (isTimed && t >= ruler.from && t <= ruler.to) return t;
  const isJustAfter = isTimed && t > ruler.to && t - ruler.to <= GPX_WAYPOINT_SLACK_MS;
  if (isJustAfter) return ruler.to;
  return lat === null ? null : nearestAt(ruler, observation, stride);
}

/** Yields now and then. `monitorDeviceId` is the device whose monitor was heard, or null if that is not known. */
export function* openRecording({ trip, points, observations, monitorDeviceId }) {
  const whole = wholeFiguresOf(trip);
  const ruler = yield* makeRuler(whole, points);
  const stretches = findStretches(ruler);
  const stride = Math.ceil(points.length / MAX_PREVIEW_POINTS);
  const placed = [];
  const place = (observation) =>
    placed.push({ ...observation, at: placeOnRuler(ruler, observation, stride) });
  yield* visitInSlices(observations, place, OBSERVATIONS_PER_SLICE);
  return {
    trip,
    whole,
    ruler,
    stretches,
    monitorDeviceId,
    observations: placed,
    pauses: ruler.kind === 'time' ? pausesOf(trip, whole, ruler) : [],
    saved: { leftOut: correctionOf(trip)?.leftOut ?? [], deviceId: trip.deviceId },
  };
}
