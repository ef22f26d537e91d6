import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import type { Period, Shown } from '../../hooks/lists/rules/ListView';

export type FileEntry<File> =
  | { type: 'period'; period: Period<File> }
  | { type: 'row'; file: File }
  | { type: 'tiles'; files: readonly File[] };

/** With `columns` the files come as lines of tiles, and without as rows. */
export function* fileEntries<File extends IndexedFile>(
  { files, periods }: Pick<Shown<File>, 'files' | 'periods'>,
  columns: number | null,
): Generator<FileEntry<File>> {
  for (const period of periods.length > 0 ? periods : [null]) {
    if (period) yield { type: 'period', period };
    const run = period?.files ?? files;
    for (let at = 0; at < run.length; at += columns ?? 1) {
      const file = run[at] as File;
      yield columns ? { type: 'tiles', files: run.slice(at, at + columns) } : { type: 'row', file };
    }
  }
}
