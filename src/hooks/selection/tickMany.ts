import { createSelector } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '../app/RootState';
import { selectFavouriteIds } from '../fileIndex/indexSlice';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { maySelectMany } from '../keepList/keepActions';
import { selectKeepList } from '../keepList/keepListSlice';
import { ticksSet, type Tab } from './selectionReducer';

type Test = (file: IndexedFile) => boolean;

const never: Test = () => false;

const selectIsProtected: (state: RootState) => Test = createSelector(
  selectKeepList,
  selectFavouriteIds,
  (keepList, favouriteIds): Test =>
    keepList.entries.length + favouriteIds.size === 0
      ? never
      : file => favouriteIds.has(file.id) || keepList.has(file),
);

/** The test for what no bulk selection takes: the Keep list and favourites. Neither reaches into the bin. */
export const selectIsProtectedIn = (state: RootState, tab: Tab): Test =>
  tab === 'bin' ? never : selectIsProtected(state);

/** Every bulk selection goes through here. */
export function tickMany(tab: Tab, wanted: readonly IndexedFile[]): AppThunk<void> {
  return (dispatch, getState) => {
    if (tab !== 'bin' && !dispatch(maySelectMany())) return;
    const isProtected = selectIsProtectedIn(getState(), tab);
    const files = isProtected === never ? wanted : wanted.filter(file => !isProtected(file));
    dispatch(ticksSet({ tab, files, isTicked: true, leftOutCount: wanted.length - files.length }));
  };
}
