import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { recordOf } from '../fileIndex/rules/Tally';
import type { SavedStatus } from './SavedValue';

/** Each has a key of its own, so that damage to one cannot touch another. */
export const SAVED_KEYS = ['history', 'settings', 'launch', 'kept', 'keptFindings'] as const;

export type SavedKey = (typeof SAVED_KEYS)[number];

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
