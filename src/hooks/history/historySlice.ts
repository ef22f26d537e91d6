import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import omitBy from 'lodash/omitBy';
import unionBy from 'lodash/unionBy';
import { isFields, soundEntries, type Fields, type SavedFormat } from '../saving/SavedFormat';
import { readRecord } from './readRecord';
import { isEmptyRecord, withFewLines, type CleanupRecord } from './rules/CleanupRecord';

const MAX_RECORDS = 365;

export interface HistoryState {
  /** Newest first, in the order of saving: a clock that was set back cannot push a new record out. */
  records: CleanupRecord[];
}

const initialState: HistoryState = { records: [] };

function joined(newer: CleanupRecord[], older: CleanupRecord[], limit = MAX_RECORDS): HistoryState {
  return { records: unionBy(newer, older, 'id').slice(0, limit) };
}

const replaced = (records: CleanupRecord[], newer: CleanupRecord[]): CleanupRecord[] =>
  records.map(record => newer.find(({ id }) => id === record.id) ?? record);

const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    /** A run in which nothing has gone or failed pushes no record out, and leaves none when it ends. */
    cleanupRecorded({ records }, { payload: record }: PayloadAction<CleanupRecord>) {
      const isKnown = records.some(({ id }) => id === record.id);
      if (isKnown && !isEmptyRecord(record))
        return { records: replaced(records, [withFewLines(record)]).slice(0, MAX_RECORDS) };
      if (!isEmptyRecord(record)) return joined([withFewLines(record)], records);
      if (record.interrupted) return joined([record], records, MAX_RECORDS + 1);
      return { records: records.filter(({ id }) => id !== record.id) };
    },
    recordsAmended: ({ records }, { payload }: PayloadAction<CleanupRecord[]>) => ({
      records: replaced(records, payload),
    }),
    historyCleared: () => initialState,
  },
});

export const { cleanupRecorded, recordsAmended, historyCleared } = historySlice.actions;
export const historyReducer = historySlice.reducer;

/** In version 1 every record came from Clean, and listed all four categories. */
function toVersion2(history: Fields): Fields {
  if (!Array.isArray(history.records)) return history;
  const records = history.records.map((record: unknown) => {
    if (!isFields(record) || !isFields(record.byCategory)) return record;
    const byCategory = omitBy(record.byCategory, total => isFields(total) && total.count === 0);
    return { source: 'clean', ...record, byCategory };
  });
  return { records };
}

/** Version 2 did not save what was asked. A move in which every file failed cannot be told from a deletion. */
function toVersion3(history: Fields): Fields {
  if (!Array.isArray(history.records)) return history;
  const records = history.records.map((record: unknown) =>
    isFields(record) ? { asked: record.itemsMoved ? 'bin' : 'delete', ...record } : record,
  );
  return { records };
}

export const historyFormat: SavedFormat<HistoryState> = {
  migrations: [toVersion2, toVersion3],
  read: ({ records }, onDamage) => ({
    records: soundEntries(records, onDamage, record => readRecord(record, onDamage)),
  }),
  merge: (saved, current) => joined(current.records, saved.records),
};
