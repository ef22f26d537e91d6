import type { UnknownAction } from '@reduxjs/toolkit';
import { NO_SELECTION, type Selection } from '../selection/rules/Selection';
import { selectionReducer } from '../selection/selectionReducer';

export interface BinState {
  selection: Selection;
}

export function binReducer(
  state: BinState = { selection: NO_SELECTION },
  action: UnknownAction,
): BinState {
  const selection = selectionReducer('bin', state.selection, action);
  return selection === state.selection ? state : { selection };
}
