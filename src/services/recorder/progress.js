// The open trip as far as it has been taken: the recorder's `state`, how many points and samples were `stored` with
// the last checkpoint, and the `rows` made since.
import { createRecorder } from '../../logic/recorder/state';
import { stepRecorder } from '../../logic/recorder/step';
import { logError } from '../log';

export const progressAt = (state = createRecorder(), stored = { points: 0, samples: 0 }) => ({
  state,
  stored,
  rows: { points: [], samples: [] },
});

/** Takes `progress` through one event, and gives its sounds. An event that throws is null, and costs only itself. */
export function advance(progress, event, settings) {
  try {
    const { state, points, samples, sounds } = stepRecorder(progress.state, event, settings);
    progress.state = state;
    for (const point of points) progress.rows.points.push(point);
    for (const sample of samples) progress.rows.samples.push(sample);
    return sounds;
  } catch (error) {
    logError(`recording a ${event.type}`, error);
    return null;
  }
}

export const storedAndNewCounts = ({ stored, rows }) => ({
  points: stored.points + rows.points.length,
  samples: stored.samples + rows.samples.length,
});
