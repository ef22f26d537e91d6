import type { AppThunk } from '../app/RootState';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { selectIsKeepListInDoubt } from '../keepList/keepListSlice';
import { isSelected } from '../selection/rules/Selection';
import { selectIsProtectedIn, tickMany } from '../selection/tickMany';
import { foldersTicked } from './filesSlice';
import type { Subfolder } from './rules/FolderContents';

/** A folder is ticked once all its files are, however that came about. Files that then turn up in it are ticked too. */
export function followFolderTicks(subfolders: readonly Subfolder[]): AppThunk<void> {
  return (dispatch, getState) => {
    const { files: ticks, fileIndex } = getState();
    const ticked = new Set(ticks.folders);
    const isProtected = selectIsProtectedIn(getState(), 'files');
    const isTicked = (file: IndexedFile): boolean => isSelected(ticks.selection, file);
    const isMissed = (file: IndexedFile): boolean => !isTicked(file) && !isProtected(file);
    const whole = subfolders.filter(
      ({ folder, files }) => !ticked.has(folder) && !files.some(isMissed) && files.some(isTicked),
    );
    if (whole.length > 0) dispatch(foldersTicked(whole.map(({ folder }) => folder)));
    // The page's list can lag a moment behind the index.
    const arrived = subfolders
      .flatMap(({ folder, files }) => (ticked.has(folder) ? files.filter(isMissed) : []))
      .filter(file => fileIndex.index?.byId[file.id] === file);
    if (arrived.length > 0 && !selectIsKeepListInDoubt(getState()))
      dispatch(tickMany('files', arrived));
  };
}
