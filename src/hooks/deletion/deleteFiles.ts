import { proposeDeletion } from '../deletion/proposeDeletion';
import { CAUTION, cautionsOfPlace } from '../deletion/rules/cautions';
import { plainItem } from '../deletion/rules/DeletionPlan';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { selectKeepList } from '../kept/keptSlice';
import type { AppThunk } from '../store/createStore';

/** Opens the confirm sheet. Files and Safety have compared nothing, so any file may be an only copy. */
export function deleteFiles(
  files: readonly IndexedFile[],
  folderIds?: readonly number[],
  origin: 'files' | 'safety' = 'files',
): AppThunk<void> {
  return (dispatch, getState) => {
    const keepList = selectKeepList(getState());
    const items = files.map(file =>
      plainItem(file, cautionsOfPlace(file.folder) + (keepList.has(file) ? CAUTION.kept : 0)),
    );
    dispatch(proposeDeletion({ origin, items, mayBeOnlyCopy: () => true, folderIds }));
  };
}
