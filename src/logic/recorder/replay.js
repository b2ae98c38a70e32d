import { DEFAULT_PREFS } from '../../config/prefs.js';
import { placesOfRides } from '../places/nearby.js';
import { finishRecording } from './finish.js';
import { fromScript } from './script.js';
import { createRecorder } from './state.js';
import { stepRecorder } from './step.js';
import { viewRecorder } from './view.js';

/** Runs a ride script through the recorder, and gives all that would be stored, played and shown. */
export function replayRide(script, prefs = DEFAULT_PREFS) {
  const earlier = script.earlier?.map((ride) => replayRide(ride, prefs));
  const settings = earlier ? { ...prefs, places: placesOfRides(earlier, prefs.steepPct) } : prefs;
  let state = createRecorder();
  let lastT = -Infinity;
  const ride = { points: [], samples: [], sounds: [], looks: [] };
  function take(event) {
    const { state: next, ...output } = stepRecorder(state, fromScript(event, script), settings);
    state = next;
    for (const kind in output) ride[kind].push(...output[kind]);
    if (event.type === 'look') ride.looks.push({ t: event.t, ...viewRecorder(state, event.t) });
    if (event.t > lastT) lastT = event.t;
  }
  script.events.forEach(take);
  if (!state.trip) throw new Error('The script has no start event.');
  take({ type: 'stop', t: lastT });
  const { figures, points, sketch } = finishRecording(state);
  return { ...ride, points: [...ride.points, ...points], observations: state.observations, figures, sketch };
}
