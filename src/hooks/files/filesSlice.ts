import { createAction, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { NO_SELECTION, type Selection } from '../selection/rules/Selection';
import {
  selectionCleared,
  selectionLeft,
  selectionReducer,
  ticksSet,
} from '../selection/selectionReducer';

export interface FilesState {
  selection: Selection;
  /** Files on the Keep list that the last change of the selection passed over. */
  leftOutCount: number;
  showsHidden: boolean;
}

export const hiddenShown = createAction<boolean>('files/hiddenShown');

const initialState: FilesState = { selection: NO_SELECTION, leftOutCount: 0, showsHidden: false };

export function filesReducer(state = initialState, action: UnknownAction): FilesState {
  if (hiddenShown.match(action)) return { ...state, showsHidden: action.payload };
  const selection = selectionReducer('files', state.selection, action);
  const leftOutCount = ticksSet.match(action) ? (action.payload.leftOutCount ?? 0) : 0;
  const isAsBefore =
    selection === state.selection && !isAnyOf(ticksSet, selectionCleared, selectionLeft)(action);
  return isAsBefore ? state : { ...state, selection, leftOutCount };
}
