import { binPlaceOf } from '../../fileIndex/rules/binPlace';
import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { eachOf, mapped, type Work } from '../../work/rules/Work';

/** A binned file as a list sees it: its date is that of its binning. */
export interface BinEntry extends IndexedFile {
  readonly file: IndexedFile;
}

/** The bin is whatever the index lists in its folders. */
export function* binEntriesOf(index: FileIndex): Work<BinEntry[]> {
  const places = yield* mapped(index.folders, binPlaceOf);
  const entries: BinEntry[] = [];
  if (places.every(place => place === null)) return entries;
  yield* eachOf(index.present.files, file => {
    const place = places[file.folder.id];
    if (!place) return;
    const { id, name, folder, sizeBytes, kind } = file;
    entries.push({ id, name, folder, sizeBytes, kind, modifiedMs: place.binnedMs, file });
  });
  return entries;
}
