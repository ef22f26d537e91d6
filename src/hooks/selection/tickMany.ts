import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { keepSheetChanged } from '../kept/keepSheetSlice';
import { selectIsKeepListInDoubt, selectKeepList } from '../kept/keptSlice';
import { NOTHING_KEPT } from '../kept/rules/KeepList';
import type { AppThunk } from '../store/createStore';
import { ticksSet, type Tab } from './selectionReducer';

/** Every bulk selection goes through here. It leaves out what is on the Keep list, which the bin's files never are. */
export function tickMany(tab: Tab, wanted: readonly IndexedFile[]): AppThunk<void> {
  return (dispatch, getState) => {
    if (tab !== 'bin' && selectIsKeepListInDoubt(getState())) {
      dispatch(keepSheetChanged({ phase: 'bulkRefused' }));
      return;
    }
    const list = tab === 'bin' ? NOTHING_KEPT : selectKeepList(getState());
    const files = list.entries.length === 0 ? wanted : wanted.filter(file => !list.has(file));
    dispatch(ticksSet({ tab, files, isTicked: true, leftOutCount: wanted.length - files.length }));
  };
}
