import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import type { Tab } from '../selection/selectionReducer';
import type { KeepChoice } from './rules/KeepChoice';

export type KeepSheetState =
  | { phase: 'closed' | 'unsaved' | 'bulkRefused' }
  | { phase: 'asking'; tab: Tab; selected: readonly IndexedFile[]; choices: KeepChoice[] }
  | { phase: 'tooMany'; wanted: number; room: number };

export const keepSheetChanged = createAction<KeepSheetState>('kept/sheetChanged');

export function keepSheetReducer(
  state: KeepSheetState = { phase: 'closed' },
  action: UnknownAction,
): KeepSheetState {
  return keepSheetChanged.match(action) ? action.payload : state;
}
