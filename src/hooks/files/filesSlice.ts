import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { NO_SELECTION, type Selection } from '../selection/rules/Selection';
import { selectionReducer } from '../selection/selectionReducer';

export interface FilesState {
  selection: Selection;
  showsHidden: boolean;
}

export const hiddenShown = createAction<boolean>('files/hiddenShown');

const initialState: FilesState = { selection: NO_SELECTION, showsHidden: false };

export function filesReducer(state = initialState, action: UnknownAction): FilesState {
  // Hiding would leave ticks out of sight.
  if (hiddenShown.match(action))
    return {
      selection: action.payload ? state.selection : NO_SELECTION,
      showsHidden: action.payload,
    };
  const selection = selectionReducer('files', state.selection, action);
  return selection === state.selection ? state : { ...state, selection };
}
