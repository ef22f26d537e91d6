import type { AppThunk } from '../app/RootState';
import { selectFavouriteIds } from '../fileIndex/indexSlice';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { selectKeepList } from '../keepList/keepListSlice';
import { openConfirmSheet } from './confirmSheet';
import { CAUTION, cautionsOfPlace } from './rules/cautions';
import { plainItem } from './rules/Plan';

/** Opens the confirm sheet. Files and Safety have compared nothing, so any file may be an only copy. */
export function deleteFiles(
  files: readonly IndexedFile[],
  folderIds?: readonly number[],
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
    dispatch(openConfirmSheet({ origin, items, folderIds }));
  };
}
