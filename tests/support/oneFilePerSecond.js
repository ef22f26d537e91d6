/** `storage`, with a deletion that takes a second for each file. */
export function oneFilePerSecond(storage) {
  let batch;
  return {
    ...storage,
    async beginOperation(scanId, targets) {
      batch = { scanId, targets, checked: 0 };
    },
    async continueOperation() {
      await new Promise(resolve => setTimeout(resolve, 1000));
      await storage.beginOperation(batch.scanId, [batch.targets[batch.checked++]]);
      const step = await storage.continueOperation();
      return { ...step, checked: batch.checked, done: batch.checked === batch.targets.length };
    },
  };
}
