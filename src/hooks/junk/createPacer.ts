const SLICE_MS = 30;

export function nextTask(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Await the result between pieces of long work: now and then it lets the screen draw and take taps. */
export function createPacer(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < SLICE_MS) return;
    await nextTask();
    sliceStartMs = Date.now();
  };
}
