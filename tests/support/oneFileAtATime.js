/** `storage`, with a deletion that waits at `gate` before each file. */
export function oneFileAtATime(storage, gate) {
  let batch;
  return {
    ...storage,
    async beginOperation(scanId, targets) {
      batch = { scanId, targets, checked: 0 };
    },
    continueOperation: gate.before(async () => {
      await storage.beginOperation(batch.scanId, [batch.targets[batch.checked++]]);
      let step;
      do step = await storage.continueOperation();
      while (!step.done);
      return { ...step, checked: batch.checked, done: batch.checked === batch.targets.length };
    }),
  };
}
