import type { AppThunk } from '../app/RootState';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { openConfirmSheet } from '../operations/confirmSheet';
import { atItsPlace } from '../operations/rules/FileAtPlace';
import { plainItem } from '../operations/rules/Plan';
import { startRestore } from '../operations/startOperation';

/** Opens the confirm sheet. */
export const deleteFromBin = (files: readonly IndexedFile[]): AppThunk<void> =>
  openConfirmSheet({ origin: 'bin', items: files.map(file => plainItem(file, 0)) });

export const restore = (files: readonly IndexedFile[]): AppThunk<Promise<void>> =>
  startRestore(files.map(atItsPlace), { origin: 'bin' });
