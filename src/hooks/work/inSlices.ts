import { PAUSE, type Work } from './rules/Work';

const SLICE_MS = 14;
const SHORT_MS = 5;

export function runSlice<T>(work: Work<T>): ReturnType<Work<T>['next']> {
  const endMs = Date.now() + SLICE_MS;
  for (;;) {
    const step = work.next();
    if (step.done || step.value === PAUSE || Date.now() >= endMs) return step;
  }
}

/** Runs work to its end. Between two slices the screen can draw and take taps. */
export async function inSlices<T>(work: Work<T>, nextTask: () => Promise<unknown>): Promise<T> {
  for (;;) {
    const startMs = Date.now();
    const step = runSlice(work);
    // What follows a last slice would add to it.
    if (!step.done || Date.now() - startMs >= SHORT_MS) await nextTask();
    if (step.done) return step.value;
  }
}
