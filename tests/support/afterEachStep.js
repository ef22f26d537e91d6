/** `storage`, with `afterStep` run on each step of a deletion before the app sees it. */
export const afterEachStep = (storage, afterStep) => ({
  ...storage,
  async continueDeletion() {
    const step = await storage.continueDeletion();
    await afterStep(step);
    return step;
  },
});
