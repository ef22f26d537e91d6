import { createAction, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import xor from 'lodash/xor';
import { indexChanged } from '../fileIndex/indexSlice';
import { operationEnded } from '../operations/operationSlice';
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
  /** Ticked folders in which no file could be ticked: they are empty, or all that they hold is protected. */
  folderIds: readonly number[];
  /** Files on the Keep list that the last change of the selection passed over. */
  leftOutCount: number;
  showsHidden: boolean;
}

export const hiddenShown = createAction<boolean>('files/hiddenShown');

export const folderToggled = createAction<number>('files/folderToggled');

const initialState: FilesState = {
  selection: NO_SELECTION,
  folderIds: [],
  leftOutCount: 0,
  showsHidden: false,
};

function folderIdsAfter(ids: readonly number[], action: UnknownAction): readonly number[] {
  if (folderToggled.match(action)) return xor(ids, [action.payload]);
  if (ids.length === 0) return ids;
  if (indexChanged.match(action)) return difference(ids, action.payload.index.goneFolderIds);
  const isOver =
    endsSelection('files', action) ||
    (operationEnded.match(action) && action.payload.run.transfer !== null);
  return isOver ? [] : ids;
}

export function filesReducer(state = initialState, action: UnknownAction): FilesState {
  if (hiddenShown.match(action)) return { ...state, showsHidden: action.payload };
  const selection = selectionReducer('files', state.selection, action);
  const folderIds = folderIdsAfter(state.folderIds, action);
  const leftOutCount = ticksSet.match(action) ? (action.payload.leftOutCount ?? 0) : 0;
  const isAsBefore =
    selection === state.selection &&
    folderIds === state.folderIds &&
    !isAnyOf(ticksSet, selectionCleared, selectionLeft)(action);
  return isAsBefore ? state : { ...state, selection, folderIds, leftOutCount };
}
