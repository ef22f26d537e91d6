import type { AppThunk } from '../app/RootState';
import { selectFavouriteIds, selectIndex } from '../fileIndex/indexSlice';
import { presentFolders, type FileIndex } from '../fileIndex/rules/FileIndex';
import type { Folder } from '../fileIndex/rules/Folder';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { selectKeepList } from '../keepList/keepListSlice';
import { openConfirmSheet } from './confirmSheet';
import { CAUTION, cautionsOfPlace } from './rules/cautions';
import { plainItem } from './rules/Plan';
import { folderRoute, type FolderRoute } from './rules/Route';
import { hasFixedName } from './filing/rules/nameRules';

/** A folder that Android expects to find stays, so its subfolders go in its place. */
function removalsOf(index: FileIndex, folders: readonly Folder[]): FolderRoute[] {
  return folders.flatMap(folder => {
    if (!hasFixedName(folder)) return folderRoute(folder);
    const subfolders = [...presentFolders(index).values()].filter(
      ({ parent }) => parent === folder,
    );
    return removalsOf(index, subfolders);
  });
}

/** Opens the confirm sheet. Files and Safety have compared nothing, so any file may be an only copy. `folders` go once they are empty. */
export function deleteFiles(
  files: readonly IndexedFile[],
  folders: readonly Folder[] = [],
  origin: 'files' | 'safety' = 'files',
): AppThunk<void> {
  return (dispatch, getState) => {
    const keepList = selectKeepList(getState());
    const favouriteIds = selectFavouriteIds(getState());
    const items = files.map(file =>
      plainItem(
        file,
        cautionsOfPlace(file.folder) +
          (keepList.has(file) ? CAUTION.onKeepList : 0) +
          (favouriteIds.has(file.id) ? CAUTION.favourite : 0),
      ),
    );
    const index = selectIndex(getState());
    if (index) dispatch(openConfirmSheet({ origin, items, folders: removalsOf(index, folders) }));
  };
}
