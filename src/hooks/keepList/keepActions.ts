import type { UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../app/RootState';
import type { Folder } from '../fileIndex/rules/Folder';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { entriesAdded, selectIsKeepListInDoubt, selectKeepList } from './keepListSlice';
import { keepSheetChanged } from './keepSheetSlice';
import { entriesFor, keepChoicesOf, type KeepChoice } from './rules/KeepChoice';
import { KeepList, MAX_KEEP_ENTRIES, type KeepEntry } from './rules/KeepList';

/** Opens the Keep sheet. `folders` were selected whole. */
export function proposeKeeping(
  selected: readonly IndexedFile[],
  folders: readonly Folder[] = [],
): UnknownAction {
  return keepSheetChanged({
    phase: 'asking',
    choices: keepChoicesOf(selected, folders),
  });
}

/** All or nothing: half a choice would look kept and not be. Returns whether there was room. */
export function addToKeepList(entries: KeepEntry[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const room = Math.max(MAX_KEEP_ENTRIES - getState().keepList.entries.length, 0);
    if (entries.length > room) {
      dispatch(keepSheetChanged({ phase: 'tooMany', wanted: entries.length, room }));
      return false;
    }
    const files = getState().fileIndex.index?.present.files.filter(new KeepList(entries).has) ?? [];
    dispatch(entriesAdded({ entries, files }));
    return true;
  };
}

/** False while entries may be missing, and the Keep sheet then says so. */
export function maySelectMany(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isInDoubt = selectIsKeepListInDoubt(getState());
    if (isInDoubt) dispatch(keepSheetChanged({ phase: 'bulkRefused' }));
    return !isInDoubt;
  };
}

/** Carries out the choice on the Keep sheet. */
export function keep(choice: KeepChoice): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, savedData }) => {
    const sheet = getState().keepSheet;
    if (sheet.phase !== 'asking') return;
    const entries = entriesFor(choice, selectKeepList(getState()), services.now());
    if (!dispatch(addToKeepList(entries))) return;
    dispatch(keepSheetChanged({ phase: 'closed' }));
    await savedData.flush();
    const { isUnread, isUnsaved } = getState().saving.keepList;
    if (isUnread || isUnsaved) dispatch(keepSheetChanged({ phase: 'unsaved' }));
  };
}
