import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { KeepChoice } from './rules/KeepChoice';

export type KeepSheetState =
  | { phase: 'closed' | 'unsaved' | 'bulkRefused' }
  | { phase: 'asking'; choices: KeepChoice[] }
  | { phase: 'tooMany'; wanted: number; room: number };

export const keepSheetChanged = createAction<KeepSheetState>('keepList/sheetChanged');

export function keepSheetReducer(
  state: KeepSheetState = { phase: 'closed' },
  action: UnknownAction,
): KeepSheetState {
  return keepSheetChanged.match(action) ? action.payload : state;
}
