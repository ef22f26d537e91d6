/** `storage`, with `afterStep` run on each step of a deletion before the app sees it. */
export const afterEachStep = (storage, afterStep) => ({
  ...storage,
  async continueOperation() {
    const step = await storage.continueOperation();
    await afterStep(step);
    return step;
  },
});
