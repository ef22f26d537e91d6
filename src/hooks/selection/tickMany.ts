import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { keepSheetChanged } from '../kept/keepSheetSlice';
import { selectIsKeepListInDoubt, selectKeepList } from '../kept/keptSlice';
import { NOTHING_KEPT, type KeepList } from '../kept/rules/KeepList';
import type { AppThunk, RootState } from '../store/createStore';
import { ticksSet, type Tab } from './selectionReducer';

/** The Keep list does not reach into the bin. */
export const selectKeepListOf = (state: RootState, tab: Tab): KeepList =>
  tab === 'bin' ? NOTHING_KEPT : selectKeepList(state);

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
