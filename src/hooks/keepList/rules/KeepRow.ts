import { asRestored, isBinned } from '../../fileIndex/rules/binPlace';
import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import { folderAt } from '../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { kindOf } from '../../fileIndex/rules/kinds';
import { tallyOf } from '../../fileIndex/rules/Tally';
import { eachOf, mapped, type Work } from '../../work/rules/Work';
import { INTERNAL, KeepList, volumeNameOf, type KeepEntry } from './KeepList';

/** An entry as a list sees it. Its id is its position, its size that of all it covers, and its date that of its keeping. */
export interface KeepRow extends IndexedFile {
  readonly entry: KeepEntry;
  /** The listed files that it covers. */
  readonly files: IndexedFile[];
  /** Those that it will cover again if they are restored. */
  readonly binned: IndexedFile[];
  /** The entry of a folder above it, which would go on covering its files. */
  readonly coveredBy: KeepEntry | null;
}

function rowOf(
  list: KeepList,
  entry: KeepEntry,
  id: number,
  { files, binned }: Pick<KeepRow, 'files' | 'binned'>,
  index: FileIndex | null,
): KeepRow {
  const mounted = index?.volumes.find(volume => volumeNameOf(volume) === entry.volume);
  const volume = mounted ?? {
    root: entry.volume,
    label: null,
    isPrimary: entry.volume === INTERNAL,
  };
  const names = entry.path.split('/');
  const name = names.pop() ?? '';
  const folder = folderAt(volume, names.join('/'));
  const { bytes } = tallyOf(files);
  return {
    id,
    name,
    folder,
    sizeBytes: bytes,
    modifiedMs: entry.keptAtMs || null,
    kind: entry.isFolder ? 'other' : kindOf(name, bytes),
    entry,
    files,
    binned,
    coveredBy: list.entriesOfFolder(folder).find(each => each !== entry) ?? null,
  };
}

export function* keepRowsOf(list: KeepList, index: FileIndex | null): Work<KeepRow[]> {
  const covered = new Map<KeepEntry, Pick<KeepRow, 'files' | 'binned'>>(
    list.entries.map(entry => [entry, { files: [], binned: [] }]),
  );
  yield* eachOf(index?.present.files ?? [], file => {
    for (const entry of list.entriesOf(asRestored(file)))
      covered.get(entry)?.[isBinned(file) ? 'binned' : 'files'].push(file);
  });
  return yield* mapped([...covered], ([entry, files], id) => rowOf(list, entry, id, files, index));
}
