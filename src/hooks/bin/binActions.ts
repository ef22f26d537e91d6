import orderBy from 'lodash/orderBy';
import type { AppThunk } from '../app/RootState';
import { binPlaceOf } from '../fileIndex/rules/binPlace';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { openConfirmSheet } from '../operations/confirmSheet';
import { atItsPlace } from '../operations/rules/FileAtPlace';
import { plainItem } from '../operations/rules/Plan';
import { startOperation } from '../operations/startOperation';
import { planRestore } from '../operations/transfer/rules/planUndo';

/** Opens the confirm sheet. `unshownCount` of the files are not on the page. */
export const deleteFromBin = (files: readonly IndexedFile[], unshownCount = 0): AppThunk<void> =>
  openConfirmSheet({ origin: 'bin', items: files.map(file => plainItem(file, 0)), unshownCount });

/** Of two versions of one file the newer goes first, and so gets the real name. */
export function restore(files: readonly IndexedFile[]): AppThunk<Promise<unknown>> {
  if (files.length === 0) return async () => {};
  const binnedMsOf = ({ folder }: IndexedFile): number => binPlaceOf(folder)?.binnedMs ?? 0;
  const moves = new Set(
    [...new Set(files.map(file => file.folder))].map(folder => binPlaceOf(folder)?.binnedMs),
  );
  const inOrder =
    moves.size > 1
      ? orderBy(files, [file => file.modifiedMs ?? 0, binnedMsOf], ['desc', 'desc'])
      : files;
  const arrivals = inOrder.map(atItsPlace);
  return startOperation({ name: 'restore', origin: 'bin', fileCount: files.length }, index =>
    planRestore(index, { arrivals }),
  );
}
