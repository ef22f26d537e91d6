/** Starts `work` on the items in their order, `count` at a time, for as long as `isWanted`. */
export async function fewAtOnce<T>(
  count: number,
  items: readonly T[],
  isWanted: () => boolean,
  work: (item: T) => Promise<unknown>,
): Promise<void> {
  let taken = 0;
  async function takeTurns(): Promise<void> {
    while (taken < items.length && isWanted()) await work(items[taken++] as T);
  }
  await Promise.all(Array.from({ length: count }, takeTurns));
}
