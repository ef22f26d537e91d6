import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import type { Month, Shown } from '../../hooks/fileIndex/rules/ListView';

export type FileEntry<File> =
  | { type: 'month'; month: Month<File> }
  | { type: 'row'; file: File }
  | { type: 'tiles'; files: readonly File[] };

/** With `columns` the files come as lines of tiles, and without as rows. */
export function* fileEntries<File extends IndexedFile>(
  { files, months }: Pick<Shown<File>, 'files' | 'months'>,
  columns: number | null,
): Generator<FileEntry<File>> {
  for (const month of months.length > 0 ? months : [null]) {
    if (month) yield { type: 'month', month };
    const run = month?.files ?? files;
    for (let at = 0; at < run.length; at += columns ?? 1) {
      const file = run[at] as File;
      yield columns ? { type: 'tiles', files: run.slice(at, at + columns) } : { type: 'row', file };
    }
  }
}
