import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { recordOf } from '../work/rules/recordOf';
import type { SavedStatus } from './SavedValue';

/** The parts of the state that are saved. Each has a key of its own, so that damage to one cannot touch another. */
export const STORAGE_KEYS = {
  history: 'history',
  settings: 'settings',
  launch: 'launch',
  keepList: 'kept',
  acceptedFindings: 'keptFindings',
  decisions: 'settledPhotos',
  sortThrough: 'sortThrough',
} as const;

export type SavedKey = keyof typeof STORAGE_KEYS;

export const SAVED_KEYS = Object.keys(STORAGE_KEYS) as SavedKey[];

const sound: SavedStatus = { isUnread: false, wasDamaged: false, isUnsaved: false };

const initialState = recordOf(SAVED_KEYS, () => sound);

const savingSlice = createSlice({
  name: 'saving',
  initialState,
  reducers: {
    statusChanged(
      state,
      { payload }: PayloadAction<{ key: SavedKey; change: Partial<SavedStatus> }>,
    ) {
      Object.assign(state[payload.key], payload.change);
    },
  },
});

export const { statusChanged } = savingSlice.actions;
export const savingReducer = savingSlice.reducer;
