// Work on a long list is a generator that yields between slices, so that its caller can let the screen draw.

const SLICE_LENGTH = 2000;

export function* visitInSlices(list, visit, sliceLength = SLICE_LENGTH) {
  for (let i = 0; i < list.length; i += 1) {
    visit(list[i], i);
    if (i % sliceLength === sliceLength - 1) yield;
  }
}

/** The result of sliced work, done without a break. */
export function runAtOnce(work) {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

/** The result of sliced work, awaiting `pause()` after each slice. */
export async function runWithPauses(work, pause) {
  for (;;) {
    const { done, value } = work.next();
    await pause();
    if (done) return value;
  }
}
