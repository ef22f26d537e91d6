import type { FileIndex } from '../../../fileIndex/rules/FileIndex';
import { isAndroidsOwn, isTopFolder, type Folder } from '../../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';
import { eachOf, type Work } from '../../../work/rules/Work';

export const FORGOTTEN_DAYS = 365;

/** A top folder, or an app's folder of `Android/media`, with all that is below it. */
export interface FolderTree {
  top: Folder;
  folders: Folder[];
  files: IndexedFile[];
}

const canBeForgotten = (folder: Folder): boolean =>
  !folder.isHidden &&
  (folder.area === 'appMedia'
    ? folder.parent?.parent?.area === 'android' && folder.parent.area === 'appMedia'
    : isTopFolder(folder) && !isAndroidsOwn(folder));

/** The trees that hold files, none of which is synced or has changed since `beforeMs`. Only a whole walk can tell. */
export function* treesOfOldFiles(index: FileIndex, beforeMs: number): Work<FolderTree[]> {
  if (!index.access.allFiles || index.status !== 'done') return [];
  const goneIds = new Set(index.goneFolderIds);
  const trees = new Set<FolderTree>();
  const byFolderId: (FolderTree | undefined)[] = [];
  yield* eachOf(index.folders, folder => {
    const tree: FolderTree | undefined = canBeForgotten(folder)
      ? { top: folder, folders: [], files: [] }
      : byFolderId[folder.parent?.id ?? -1];
    byFolderId.push(tree);
    if (!tree || goneIds.has(folder.id)) return;
    if (tree.top === folder) trees.add(tree);
    if (folder.isSynced) trees.delete(tree);
    tree.folders.push(folder);
  });
  yield* eachOf(index.present.files, file => {
    const tree = byFolderId[file.folder.id];
    if (!tree || !trees.has(tree)) return;
    if ((file.modifiedMs ?? Infinity) < beforeMs) tree.files.push(file);
    else trees.delete(tree);
  });
  return [...trees].filter(tree => tree.files.length > 0);
}
