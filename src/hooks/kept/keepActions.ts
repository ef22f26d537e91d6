import type { UnknownAction } from '@reduxjs/toolkit';
import type { Folder } from '../fileIndex/rules/Folder';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { ticksSet, type Tab } from '../selection/selectionReducer';
import type { AppThunk } from '../store/createStore';
import { keepSheetChanged } from './keepSheetSlice';
import { entriesAdded, selectKeepList } from './keptSlice';
import { entriesFor, keepChoicesOf, type KeepChoice } from './rules/KeepChoice';
import { KeepList, MAX_KEPT_ENTRIES, type KeptEntry } from './rules/KeepList';

/** Opens the Keep sheet. `folders` were selected whole. */
export function proposeKeeping(
  tab: Tab,
  selected: readonly IndexedFile[],
  folders: readonly Folder[] = [],
): UnknownAction {
  return keepSheetChanged({
    phase: 'asking',
    tab,
    selected,
    choices: keepChoicesOf(selected, folders),
  });
}

/** All or nothing: half a choice would look kept and not be. Returns whether there was room. */
export function addToKeepList(entries: KeptEntry[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const room = Math.max(MAX_KEPT_ENTRIES - getState().kept.entries.length, 0);
    if (entries.length > room) {
      dispatch(keepSheetChanged({ phase: 'tooMany', wanted: entries.length, room }));
      return false;
    }
    dispatch(entriesAdded(entries));
    // A folder's entry also covers files that were ticked before, elsewhere on the list.
    const covered = getState().fileIndex.index?.present.files.filter(new KeepList(entries).has);
    dispatch(ticksSet({ tab: 'files', files: covered ?? [], isTicked: false }));
    return true;
  };
}

/** Carries out the choice on the Keep sheet. */
export function keep(choice: KeepChoice): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, savedData }) => {
    const sheet = getState().keepSheet;
    if (sheet.phase !== 'asking') return;
    const entries = entriesFor(choice, selectKeepList(getState()), services.now());
    if (!dispatch(addToKeepList(entries))) return;
    dispatch(ticksSet({ tab: sheet.tab, files: sheet.selected, isTicked: false }));
    dispatch(keepSheetChanged({ phase: 'closed' }));
    await savedData.flush();
    const { isUnread, isUnsaved } = getState().saving.kept;
    if (isUnread || isUnsaved) dispatch(keepSheetChanged({ phase: 'unsaved' }));
  };
}
