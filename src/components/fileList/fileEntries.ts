import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import type { Month, Shown } from '../../hooks/fileIndex/rules/ListView';

export type FileEntry<File> = { key: string } & (
  | { type: 'month'; month: Month }
  | { type: 'row'; file: File }
  | { type: 'tiles'; files: readonly File[] }
);

/** With `columns` the files come as lines of tiles, and without as rows. */
export function* fileEntries<File extends IndexedFile>(
  { files, months }: Pick<Shown<File>, 'files' | 'months'>,
  columns: number | null,
): Generator<FileEntry<File>> {
  for (const month of months.length > 0 ? months : [null]) {
    if (month) yield { key: `month ${month.monthMs}`, type: 'month', month };
    const end = month?.end ?? files.length;
    for (let at = month?.start ?? 0; at < end; at += columns ?? 1) {
      const file = files[at] as File;
      const key = `${columns} ${file.id}`;
      yield columns
        ? { key, type: 'tiles', files: files.slice(at, Math.min(at + columns, end)) }
        : { key, type: 'row', file };
    }
  }
}
