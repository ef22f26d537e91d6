import chunk from 'lodash/chunk';

const SLICE_MS = 30;
const PIECE = 4096;

type Compare<T> = (a: T, b: T) => number;

/** Does long work in slices, between which the screen can draw and take taps. */
export class Pacer {
  private sliceStartMs = Date.now();

  constructor(private readonly nextTask: () => Promise<unknown>) {}

  /** Await this between pieces of work. It waits only when the slice is used up. */
  async pace(): Promise<void> {
    if (!this.isDue()) return;
    await this.nextTask();
    this.sliceStartMs = Date.now();
  }

  async forEach<T>(items: readonly T[], work: (item: T) => void): Promise<void> {
    for (const item of items) {
      work(item);
      if (this.isDue()) await this.pace();
    }
  }

  /** Sorts each list in place. */
  async sortEach<T>(lists: T[][], compare: Compare<T>): Promise<void> {
    await this.forEach(lists, list => list.length <= PIECE && list.sort(compare));
    for (const list of lists.filter(({ length }) => length > PIECE)) {
      const halves = chunk(list, Math.ceil(list.length / 2));
      await this.sortEach(halves, compare);
      await this.merge(halves, list, compare);
    }
  }

  private merge<T>(
    [left = [], right = []]: T[][],
    target: T[],
    compare: Compare<T>,
  ): Promise<void> {
    let [l, r] = [0, 0];
    const ends = Array.from({ length: Math.ceil(target.length / PIECE) }, (_, piece) =>
      Math.min((piece + 1) * PIECE, target.length),
    );
    return this.forEach(ends, end => {
      while (l + r < end) {
        const takesLeft =
          r === right.length || (l < left.length && compare(left[l] as T, right[r] as T) <= 0);
        target[l + r] = (takesLeft ? left[l++] : right[r++]) as T;
      }
    });
  }

  private isDue(): boolean {
    return Date.now() - this.sliceStartMs >= SLICE_MS;
  }
}
