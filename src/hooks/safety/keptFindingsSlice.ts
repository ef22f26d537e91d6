import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import partition from 'lodash/partition';
import unionBy from 'lodash/unionBy';
import * as v from 'valibot';
import { entriesRemoved } from '../kept/keptSlice';
import type { RootState } from '../store/createStore';
import { soundEntries, type SavedFormat } from '../store/SavedFormat';
import type { Finding } from './rules/Finding';

const entrySchema = v.object({
  hash: v.pipe(v.string(), v.hexadecimal(), v.length(64)),
  keptAtMs: v.fallback(v.number(), 0),
});

export interface KeptFindingsState {
  entries: v.InferOutput<typeof entrySchema>[];
}

const initialState: KeptFindingsState = { entries: [] };

const joined = (newer: KeptFindingsState, older: KeptFindingsState): KeptFindingsState => ({
  entries: unionBy(newer.entries, older.entries, 'hash'),
});

const slice = createSlice({
  name: 'keptFindings',
  initialState,
  reducers: {
    findingKept: (state, { payload }: PayloadAction<KeptFindingsState['entries'][number]>) =>
      joined({ entries: [payload] }, state),
    keepUndone: ({ entries }, { payload }: PayloadAction<string>) => ({
      entries: entries.filter(({ hash }) => hash !== payload),
    }),
  },
  // Otherwise the next review would put the file on the Keep list again.
  extraReducers: builder =>
    builder.addCase(entriesRemoved, ({ entries }, { payload: removed }) => ({
      entries: entries.filter(({ hash }) => !removed.some(entry => entry.hash === hash)),
    })),
});

export const { findingKept, keepUndone } = slice.actions;
export const keptFindingsReducer = slice.reducer;

export const keptFindingsFormat: SavedFormat<KeptFindingsState> = {
  migrations: [],
  read: ({ entries }, onDamage) => ({
    entries: soundEntries(entries, onDamage, entry =>
      v.is(entrySchema, entry) ? v.parse(entrySchema, entry) : null,
    ),
  }),
  merge: (saved, current) => joined(current, saved),
};

export interface SortedFindings {
  pending: readonly Finding[];
  kept: readonly Finding[];
}

export const selectFindings: (state: RootState) => SortedFindings = createSelector(
  (state: RootState) => state.safety.results?.findings,
  (state: RootState) => state.keptFindings.entries,
  (findings, entries) => {
    const hashes = new Set<string | null>(entries.map(({ hash }) => hash));
    const [kept, pending] = partition(findings, finding => hashes.has(finding.fileHash));
    return { pending, kept };
  },
);

export const selectFlaggedIds: (state: RootState) => ReadonlySet<number> = createSelector(
  selectFindings,
  ({ pending }) => new Set(pending.map(({ file }) => file.id)),
);
