import { causeOf } from '../../utils/failure';

// Long jobs take `{ onProgress, signal }`. `onProgress` gets `{ fraction }`, and an aborted signal stops the job.

const WORK_BETWEEN_DRAWS_MS = 30;

export function checkNotCancelled(signal) {
  if (signal?.aborted) throw new Error('It was cancelled.');
}

/** Lets the screen draw and take a tap on Cancel. */
export async function letScreenDraw(signal) {
  await new Promise((resolve) => setTimeout(resolve));
  checkNotCancelled(signal);
}

/** Gives a function to await often in long work, which lets the screen draw whenever it is time to. */
export function createPause(signal) {
  let drawnAt = performance.now();
  return async () => {
    if (performance.now() - drawnAt < WORK_BETWEEN_DRAWS_MS) return checkNotCancelled(signal);
    await letScreenDraw(signal);
    drawnAt = performance.now();
  };
}

/** Passes on only changes of a whole percent, so that a screen redraws at most a hundred times. */
export function throttledProgress(onProgress, details) {
  let toldPct = -1;
  return (fraction) => {
    const pct = Math.floor(100 * fraction);
    if (pct === toldPct) return;
    toldPct = pct;
    onProgress?.({ ...details, fraction });
  };
}

/** Gives an export's failure a message that is ready to show. */
export const explainingFailure = (exporting) =>
  exporting.catch((error) => {
    throw new Error(`Nothing was exported. ${causeOf(error)}`, { cause: error });
  });

/** The text of a writer's steps, with a pause after each batch of rows for the screen to draw. */
export async function* pacedText(steps, rowCount, { onProgress, signal }) {
  const tell = throttledProgress(onProgress);
  let written = 0;
  for (const { text, rows } of steps) {
    yield text;
    if (rows === 0) continue;
    written += rows;
    tell(written / rowCount);
    await letScreenDraw(signal);
  }
}
