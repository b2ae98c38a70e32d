import { createLink } from '../monitor/link.js';
import { createCues } from '../sounds/cues.js';
import { createAhead } from './ahead.js';
import { createGps } from './gps.js';

// The state is a flat set of plain-data parts. A step replaces only the parts that it changes,
// so that only those are redrawn.
export const createRecorder = () => ({
  isScreenOn: true,
  hearsMonitorWhileLocked: false,
  gps: createGps(),
  link: createLink(),
  cues: createCues(),
  ahead: createAhead(),
  trip: null,
  timeline: null,
  track: null,
  usage: null,
  wayBack: null,
  sketch: null,
  pointsSinceSketch: null,
  powerSeries: null,
  whereabouts: null,
  observations: null,
  pausedRide: null,
  rest: null,
  draft: null,
  clock: null,
});
