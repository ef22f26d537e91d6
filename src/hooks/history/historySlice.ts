import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import unionBy from 'lodash/unionBy';
import * as v from 'valibot';
import type { SavedFormat } from '../store/SavedValue';
import { cleanupRecordSchema, type CleanupRecord } from './CleanupRecord';

const MAX_RECORDS = 365;

export interface HistoryState {
  /** Newest first, in the order of saving: a clock that was set back cannot push a new record out. */
  records: CleanupRecord[];
}

const initialState: HistoryState = { records: [] };

function joined(newer: CleanupRecord[], older: CleanupRecord[]): HistoryState {
  return { records: unionBy(newer, older, 'id').slice(0, MAX_RECORDS) };
}

const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    cleanupRecorded: (state, { payload }: PayloadAction<CleanupRecord>) =>
      joined([payload], state.records),
    historyCleared: () => initialState,
  },
});

export const { cleanupRecorded, historyCleared } = historySlice.actions;
export const historyReducer = historySlice.reducer;

export const historyFormat: SavedFormat<HistoryState> = {
  schema: v.object({ records: v.array(cleanupRecordSchema) }),
  salvage: damaged => ({
    records: v.is(v.object({ records: v.array(v.unknown()) }), damaged)
      ? damaged.records.filter(record => v.is(cleanupRecordSchema, record))
      : [],
  }),
  merge: (saved, current) => joined(current.records, saved.records),
};
