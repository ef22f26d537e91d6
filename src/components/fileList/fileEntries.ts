import chunk from 'lodash/chunk';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import type { Shown } from '../../hooks/lists/rules/ListView';
import type { Period } from '../../hooks/lists/rules/Period';

/** A header, a row, or a line of tiles. A row is the file itself, so that a long list makes no object for each. */
export type FileEntry<File> = Period<File> | File | File[];

export interface FileEntries<File> {
  entries: readonly FileEntry<File>[];
  /** For each month, the index of its first entry. */
  monthIndexes: number[];
}

export const isPeriod = <File extends IndexedFile>(entry: FileEntry<File>): entry is Period<File> =>
  'span' in entry;

export function filesOfEntry<File extends IndexedFile>(entry: FileEntry<File>): readonly File[] {
  return Array.isArray(entry) ? entry : isPeriod(entry) ? [] : [entry];
}

/** Lines differ by their count of tiles: a tile that went under a dragging finger would take the touch with it. */
export function typeOfEntry<File extends IndexedFile>(entry: FileEntry<File>): string | number {
  return Array.isArray(entry) ? entry.length : isPeriod(entry) ? entry.span : 'row';
}

/** With `columns` the files come as lines of tiles, and without as rows. */
export function fileEntries<File extends IndexedFile>(
  { files, months }: Pick<Shown<File>, 'files' | 'months'>,
  columns: number | null,
  headers: { month: boolean; day: boolean },
): FileEntries<File> {
  const cellsOf = (some: readonly File[]): readonly FileEntry<File>[] =>
    columns ? chunk(some, columns) : some;
  if (months.length === 0) return { entries: cellsOf(files), monthIndexes: [] };
  const runs: (readonly FileEntry<File>[])[] = [];
  const monthIndexes: number[] = [];
  let count = 0;
  function add(run: readonly FileEntry<File>[]): void {
    runs.push(run);
    count += run.length;
  }
  for (const month of months) {
    monthIndexes.push(count);
    const days = headers.day ? month.days : [];
    if (headers.month || days.length === 0) add([month]);
    if (days.length === 0) add(cellsOf(month.files));
    for (const day of days) {
      add([day]);
      add(cellsOf(day.files));
    }
  }
  return { entries: ([] as FileEntry<File>[]).concat(...runs), monthIndexes };
}
