import type { AppThunk } from '../app/RootState';
import { selectedAmong } from './rules/Selection';
import { selectionCleared, type Tab } from './selectionReducer';

export function clearSelection(tab: Tab): AppThunk<void> {
  return (dispatch, getState) => {
    const all = getState().fileIndex.index?.present.files ?? [];
    dispatch(selectionCleared({ tab, files: selectedAmong(getState()[tab].selection, all) }));
  };
}
