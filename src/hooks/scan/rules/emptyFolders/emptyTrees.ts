import type { FileIndex } from '../../../fileIndex/rules/FileIndex';
import { isAndroidsOwn, type Folder } from '../../../fileIndex/rules/Folder';
import { standingOf } from '../../../fileIndex/rules/Standing';
import { keyOf, volumeNameOf, type KeepList } from '../../../keepList/rules/KeepList';
import { eachOf, filtered, type Work } from '../../../work/rules/Work';

export const EMPTY_FOR_DAYS = 7;

const mayBeRemoved = (folder: Folder): boolean =>
  folder.parent !== null &&
  !folder.isHidden &&
  !folder.isSynced &&
  folder.area !== 'android' &&
  folder.area !== 'appMedia' &&
  !isAndroidsOwn(folder) &&
  standingOf(folder) !== 'camera';

/** The tops of the trees in which the index lists no file, and no folder that has to stay. Only a whole walk can tell. */
export function* emptyTrees({
  access,
  status,
  folders,
  goneFolderIds,
  present,
}: FileIndex): Work<Folder[]> {
  if (!access.allFiles || status !== 'done') return [];
  const isNeeded = new Uint8Array(folders.length);
  function need(start: Folder): void {
    for (
      let folder: Folder | null = start;
      folder && isNeeded[folder.id] === 0;
      folder = folder.parent
    )
      isNeeded[folder.id] = 1;
  }
  let last: Folder | null = null;
  yield* eachOf(present.files, ({ folder }) => folder === last || need((last = folder)));
  const gone = new Set(goneFolderIds);
  const isFree = ({ id }: Folder): boolean => isNeeded[id] === 0 && !gone.has(id);
  yield* eachOf(folders, folder => isFree(folder) && !mayBeRemoved(folder) && need(folder));
  return yield* filtered(
    folders,
    folder => isFree(folder) && isNeeded[folder.parent?.id ?? -1] === 1,
  );
}

/** Without those that the Keep list covers, or has an entry in. */
export function notKept(trees: readonly Folder[], keepList: KeepList): Folder[] {
  const keys = keepList.entries.map(keyOf);
  return trees.filter(tree => {
    const start = `${keyOf({ volume: volumeNameOf(tree.volume), path: tree.path })}/`;
    return !keepList.hasFolder(tree) && !keys.some(key => key.startsWith(start));
  });
}
