import { PAUSE, type Work } from './rules/Work';

const SLICE_MS = 20;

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
    const step = runSlice(work);
    if (step.done) return step.value;
    await nextTask();
  }
}
