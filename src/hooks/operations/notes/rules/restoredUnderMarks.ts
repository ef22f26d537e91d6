import { isBinned } from '../../../fileIndex/rules/binPlace';
import type { FileIndex } from '../../../fileIndex/rules/FileIndex';
import { folderAt } from '../../../fileIndex/rules/Folder';
import type { BeforeAndAfter } from '../../../fileIndex/rules/IndexChange';
import { pathOf } from '../../../fileIndex/rules/IndexedFile';
import { prefixAbove } from '../../rules/Route';
import type { NotedFile } from './Note';

/** Pairs the files that have left the bin with those of their size and date that have `restoredWord` in their paths. */
export function restoredUnderMarks(
  { present }: FileIndex,
  done: readonly NotedFile[],
  restoredWord: string,
): BeforeAndAfter[] {
  const mark = ` (${restoredWord}`;
  const marked = present.files.filter(file => !isBinned(file) && pathOf(file).includes(mark));
  return marked.flatMap(after => {
    const { volume } = after.folder;
    return done.flatMap(({ from, sizeBytes, modifiedMs }) => {
      if (sizeBytes !== after.sizeBytes || modifiedMs !== after.modifiedMs) return [];
      const prefix = prefixAbove(from);
      const folder = folderAt(volume, prefix.slice(volume.root.length + 1, -1));
      return { before: { ...after, folder, name: from.slice(prefix.length) }, after };
    });
  });
}
