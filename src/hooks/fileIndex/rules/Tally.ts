import type { IndexedFile } from './IndexedFile';

export interface Tally {
  count: number;
  bytes: number;
}

export const emptyTally = (): Tally => ({ count: 0, bytes: 0 });

export function countIn(tally: Tally, file: IndexedFile): void {
  tally.count++;
  tally.bytes += file.sizeBytes;
}

export function tallyOf<File extends IndexedFile>(
  files: readonly File[],
  test?: (file: File) => boolean,
): Tally {
  const tally = emptyTally();
  files.forEach(file => (!test || test(file)) && countIn(tally, file));
  return tally;
}

export function sumOf(tallies: readonly Tally[]): Tally {
  const sum = emptyTally();
  for (const { count, bytes } of tallies) {
    sum.count += count;
    sum.bytes += bytes;
  }
  return sum;
}
