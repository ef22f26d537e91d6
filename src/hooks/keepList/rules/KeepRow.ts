import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import { childFolder, rootFolder } from '../../fileIndex/rules/Folder';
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
}

function rowOf(
  entry: KeepEntry,
  id: number,
  files: IndexedFile[],
  index: FileIndex | null,
): KeepRow {
  const mounted = index?.volumes.find(volume => volumeNameOf(volume) === entry.volume);
  const root = rootFolder(
    -1,
    mounted ?? { root: entry.volume, label: null, isPrimary: entry.volume === INTERNAL },
  );
  const names = entry.path.split('/');
  const name = names.pop() ?? '';
  const { bytes } = tallyOf(files);
  return {
    id,
    name,
    folder: names.reduce((parent, each) => childFolder(-1, parent, each), root),
    sizeBytes: bytes,
    modifiedMs: entry.keptAtMs || null,
    kind: entry.isFolder ? 'other' : kindOf(name, bytes),
    entry,
    files,
  };
}

export function* keepRowsOf(list: KeepList, index: FileIndex | null): Work<KeepRow[]> {
  const covered = new Map(list.entries.map(entry => [entry, [] as IndexedFile[]]));
  yield* eachOf(index?.present.files ?? [], file =>
    list.entriesOf(file).forEach(entry => covered.get(entry)?.push(file)),
  );
  return yield* mapped([...covered], ([entry, files], id) => rowOf(entry, id, files, index));
}
