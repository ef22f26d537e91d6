const SLICE_MS = 30;

/** Await the result between pieces of long work: now and then it lets the screen draw and take taps. */
export function createPacer(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < SLICE_MS) return;
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  };
}
