import { filtered, sortedByRank, type Work } from '../../work/rules/Work';
import { byPath, sortedBySize, type IndexedFile } from './IndexedFile';
import { sortedByName } from './sortedByName';

export const ORDERS = ['date', 'size', 'name'] as const;

export type Order = (typeof ORDERS)[number];

/** Newest first, largest first, and names from A to Z. */
export const startsDescending = (order: Order): boolean => order !== 'name';

function newestFirst(a: IndexedFile, b: IndexedFile): number {
  return (b.modifiedMs ?? 0) - (a.modifiedMs ?? 0) || byPath(a, b);
}

/** Files that remember each order they were put in. A subset inherits those orders, since filtering is cheap and sorting is not. */
export class FileSet<File extends IndexedFile = IndexedFile> {
  private readonly sorts: Partial<Record<Order, Work<File[]>>> = {};

  constructor(
    private unordered: readonly File[],
    private readonly orders = new Map<Order, readonly File[]>(),
  ) {}

  /** In no promised order. */
  get files(): readonly File[] {
    return this.unordered;
  }

  /** As `inOrder`, for a set that needs no other order: it then holds one array instead of two. */
  *onlyInOrder(order: Order): Work<readonly File[]> {
    return (this.unordered = yield* this.inOrder(order));
  }

  /** In the direction in which the order starts. Callers that overlap share one sort. */
  *inOrder(order: Order): Work<readonly File[]> {
    for (;;) {
      const known = this.orders.get(order);
      if (known) return known;
      const step = (this.sorts[order] ??= this.sort(order)).next();
      if (step.done) {
        this.orders.set(order, step.value);
        // A generator that has ended still holds its keys.
        delete this.sorts[order];
      } else yield;
    }
  }

  *where(test: (file: File) => boolean): Work<FileSet<File>> {
    const orders = new Map<Order, readonly File[]>();
    for (const [order, files] of [...this.orders]) orders.set(order, yield* filtered(files, test));
    const [any] = orders.values();
    const files = any ?? (yield* filtered(this.files, test));
    return files.length === this.files.length ? this : new FileSet(files, orders);
  }

  private sort(order: Order): Work<File[]> {
    if (order === 'name') return sortedByName(this.files);
    if (order === 'size') return sortedBySize(this.files);
    return sortedByRank(this.files, file => file.modifiedMs ?? 0, newestFirst);
  }
}
