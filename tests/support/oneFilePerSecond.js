/** `storage`, with a deletion that takes a second for each file. */
export function oneFilePerSecond(storage) {
  let batch;
  return {
    ...storage,
    async beginDeletion(scanId, targets) {
      batch = { scanId, targets, checked: 0 };
    },
    async continueDeletion() {
      await new Promise(resolve => setTimeout(resolve, 1000));
      await storage.beginDeletion(batch.scanId, [batch.targets[batch.checked++]]);
      const step = await storage.continueDeletion();
      return { ...step, checked: batch.checked, done: batch.checked === batch.targets.length };
    },
  };
}
