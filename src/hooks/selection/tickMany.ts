import type { AppThunk, RootState } from '../app/RootState';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { selectIsKeepListInDoubt, selectKeepList } from '../keepList/keepListSlice';
import { keepSheetChanged } from '../keepList/keepSheetSlice';
import { EMPTY_KEEP_LIST, type KeepList } from '../keepList/rules/KeepList';
import { ticksSet, type Tab } from './selectionReducer';

/** The Keep list does not reach into the bin. */
export const selectKeepListOf = (state: RootState, tab: Tab): KeepList =>
  tab === 'bin' ? EMPTY_KEEP_LIST : selectKeepList(state);

/** Every bulk selection goes through here. It leaves out what is on the Keep list. */
export function tickMany(tab: Tab, wanted: readonly IndexedFile[]): AppThunk<void> {
  return (dispatch, getState) => {
    if (tab !== 'bin' && selectIsKeepListInDoubt(getState())) {
      dispatch(keepSheetChanged({ phase: 'bulkRefused' }));
      return;
    }
    const list = selectKeepListOf(getState(), tab);
    const files = list.entries.length === 0 ? wanted : wanted.filter(file => !list.has(file));
    dispatch(ticksSet({ tab, files, isTicked: true, leftOutCount: wanted.length - files.length }));
  };
}
