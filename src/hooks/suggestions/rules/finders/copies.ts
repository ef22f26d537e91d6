import type { Folder } from '../../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { eachOf } from '../../../work/rules/Work';
import type { Draft, Finder } from '../Finder';

export const findExtraCopies: Finder = function* ({ copies }) {
  return [{ files: copies.extra }];
};

/** A part for each pair of folders: the one that would lose the copies, and the one that keeps the originals. */
export const findAlbumCopies: Finder = function* ({ copies, found }) {
  const pairs = new Map<string, Draft & { files: IndexedFile[] }>();
  yield* eachOf(copies.filed, row => {
    const keptIn: Folder = (found.classified.index.byId[row.keptCopyId ?? -1] ?? row).folder;
    const partKey = `${row.folder.prefix} ${keptIn.prefix}`;
    const pair = pairs.get(partKey) ?? { partKey, subject: row.folder.path, keptIn, files: [] };
    pairs.set(partKey, pair);
    pair.files.push(row);
  });
  return [{ parts: [...pairs.values()] }];
};
