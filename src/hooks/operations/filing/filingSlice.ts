import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Folder } from '../../fileIndex/rules/Folder';
import { operationStarted } from '../operationSlice';
import type { FilesAndFolders } from '../transfer/rules/FilesAndFolders';

/** Those whose destination the owner picks. */
export type PickerOperation = 'move' | 'copy';

export type FilingSheet =
  { kind: 'more' | 'rename'; what: FilesAndFolders } | { kind: 'newFolder'; parent: Folder };

export interface Picking {
  name: PickerOperation;
  what: FilesAndFolders;
  /** Of the folder that the picker shows. With null it is the top of internal storage. */
  prefix: string | null;
}

/** What leads up to a move, a copy, a rename or a new folder. */
export interface FilingState {
  sheet: FilingSheet | null;
  picking: Picking | null;
}

export const filingSheetChanged = createAction<FilingSheet | null>('filing/sheetChanged');
export const pickingChanged = createAction<Picking | null>('filing/pickingChanged');
export const folderEntered = createAction<string>('filing/folderEntered');

const CLOSED: FilingState = { sheet: null, picking: null };

/** A plain reducer: a million files can be selected. */
export function filingReducer(state = CLOSED, action: UnknownAction): FilingState {
  if (filingSheetChanged.match(action)) return { ...state, sheet: action.payload };
  if (pickingChanged.match(action)) return { sheet: null, picking: action.payload };
  if (folderEntered.match(action) && state.picking)
    return { ...state, picking: { ...state.picking, prefix: action.payload } };
  return operationStarted.match(action) ? CLOSED : state;
}
