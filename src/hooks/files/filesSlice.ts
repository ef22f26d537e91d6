import { createAction, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { indexChanged } from '../fileIndex/indexSlice';
import type { Folder } from '../fileIndex/rules/Folder';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { entriesAdded } from '../keepList/keepListSlice';
import { operationEnded } from '../operations/operationSlice';
import { hasSheet } from '../operations/rules/operationTable';
import { NO_SELECTION, type Selection } from '../selection/rules/Selection';
import {
  endsSelection,
  selectionCleared,
  selectionLeft,
  selectionReducer,
  ticksSet,
} from '../selection/selectionReducer';

export interface FilesState {
  selection: Selection;
  /** Each stays ticked, whatever comes into it or leaves it, until one of its files is unticked. */
  folders: readonly Folder[];
  /** Files on the Keep list that the last change of the selection passed over. */
  leftOutCount: number;
  showsHidden: boolean;
}

export const hiddenShown = createAction<boolean>('files/hiddenShown');

export const folderToggled = createAction<Folder>('files/folderToggled');

export const foldersTicked = createAction<readonly Folder[]>('files/foldersTicked');

const initialState: FilesState = {
  selection: NO_SELECTION,
  folders: [],
  leftOutCount: 0,
  showsHidden: false,
};

function withoutHolders(folders: readonly Folder[], files: readonly IndexedFile[]): Folder[] {
  const above = new Set<Folder>();
  for (const file of files)
    for (let at: Folder | null = file.folder; at && !above.has(at); at = at.parent) above.add(at);
  return folders.filter(folder => !above.has(folder));
}

function foldersAfter(folders: readonly Folder[], action: UnknownAction): readonly Folder[] {
  if (folderToggled.match(action)) return xor(folders, [action.payload]);
  if (foldersTicked.match(action)) return union(folders, action.payload);
  if (folders.length === 0) return folders;
  if (indexChanged.match(action))
    return folders.filter(({ id }) => !action.payload.index.goneFolderIds.includes(id));
  const isUntick =
    ticksSet.match(action) && action.payload.tab === 'files' && !action.payload.isTicked;
  if (isUntick || entriesAdded.match(action)) return withoutHolders(folders, action.payload.files);
  const run = operationEnded.match(action) ? action.payload.run : null;
  const isDone =
    run && hasSheet(run.name) && run.hasDoneAnything && run.hasTakenAllFiles && !run.undone;
  return isDone || endsSelection('files', action) ? [] : folders;
}

export function filesReducer(state = initialState, action: UnknownAction): FilesState {
  if (hiddenShown.match(action)) return { ...state, showsHidden: action.payload };
  const selection = selectionReducer('files', state.selection, action);
  const folders = foldersAfter(state.folders, action);
  const leftOutCount = ticksSet.match(action) ? (action.payload.leftOutCount ?? 0) : 0;
  const isAsBefore =
    selection === state.selection &&
    folders === state.folders &&
    !isAnyOf(ticksSet, selectionCleared, selectionLeft)(action);
  return isAsBefore ? state : { ...state, selection, folders, leftOutCount };
}
