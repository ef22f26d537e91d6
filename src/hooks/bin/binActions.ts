import { carryOutDeletion } from '../deletion/carryOutDeletion';
import { sheetClosed } from '../deletion/deletionSlice';
import { proposeDeletion } from '../deletion/proposeDeletion';
import { plainItem, type PlanItem } from '../deletion/rules/DeletionPlan';
import { selectLockHolder } from '../fileIndex/lock';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { selectIndex } from '../fileIndex/useIndex';
import type { AppThunk } from '../store/createStore';

const propose = (items: readonly PlanItem[]): AppThunk<boolean> =>
  proposeDeletion({
    origin: 'bin',
    items,
    mayBeOnlyCopy: () => true,
  });

const itemsOf = (files: readonly IndexedFile[]): PlanItem[] =>
  files.map(file => plainItem(file, 0));

/** Opens the confirm sheet. */
export const deleteFromBin = (files: readonly IndexedFile[]): AppThunk<boolean> =>
  propose(itemsOf(files));

/** It can lose nothing, so it asks nothing. */
export function restore(files: readonly IndexedFile[]): AppThunk<Promise<void>> {
  return async dispatch => {
    if (dispatch(propose(itemsOf(files)))) await dispatch(carryOutDeletion('restore'));
  };
}

/** Restores the files of the move whose summary is open. */
export function undoMove(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { deletion } = getState();
    const index = selectIndex(getState());
    if (deletion.phase !== 'done' || deletion.summary.action !== 'bin' || !index) return;
    if (selectLockHolder(getState())) return;
    const { handled, arrivedIds, record } = deletion.summary;
    // With the category under which the record counted them.
    const items = handled.flatMap(({ category }, at) => {
      const file = index.everListed[arrivedIds[at] ?? -1];
      return file ? [plainItem(file, 0, category)] : [];
    });
    dispatch(sheetClosed());
    if (dispatch(propose(items))) await dispatch(carryOutDeletion('restore', record));
  };
}
