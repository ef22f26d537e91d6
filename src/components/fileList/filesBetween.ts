import range from 'lodash/range';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';

/** Where a finger is: on an entry, and in a grid on one of its columns. */
export interface Spot {
  index: number;
  column: number | null;
}

/** The files from one spot to the other in reading order, with those at both ends. */
export function filesBetween(
  a: Spot,
  b: Spot,
  filesAt: (index: number) => readonly IndexedFile[],
): IndexedFile[] {
  const isInOrder = (a.index - b.index || (a.column ?? 0) - (b.column ?? 0)) <= 0;
  const [first, last] = isInOrder ? [a, b] : [b, a];
  return range(first.index, last.index + 1).flatMap(index =>
    filesAt(index).slice(
      index === first.index ? (first.column ?? 0) : 0,
      index === last.index ? (last.column ?? Infinity) + 1 : Infinity,
    ),
  );
}
