import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import partition from 'lodash/partition';
import unionBy from 'lodash/unionBy';
import * as v from 'valibot';
import type { RootState } from '../app/RootState';
import { entriesRemoved } from '../keepList/keepListSlice';
import { soundEntries, type SavedFormat } from '../saving/SavedFormat';
import type { Finding } from './rules/Finding';

const entrySchema = v.object({
  hash: v.pipe(v.string(), v.hexadecimal(), v.length(64)),
  keptAtMs: v.fallback(v.number(), 0),
});

/** The content of the findings on which the owner chose Keep. */
export interface AcceptedFindingsState {
  entries: v.InferOutput<typeof entrySchema>[];
}

const initialState: AcceptedFindingsState = { entries: [] };

const joined = (
  newer: AcceptedFindingsState,
  older: AcceptedFindingsState,
): AcceptedFindingsState => ({
  entries: unionBy(newer.entries, older.entries, 'hash'),
});

const slice = createSlice({
  name: 'acceptedFindings',
  initialState,
  reducers: {
    findingAccepted: (
      state,
      { payload }: PayloadAction<AcceptedFindingsState['entries'][number]>,
    ) => joined({ entries: [payload] }, state),
    acceptanceUndone: ({ entries }, { payload }: PayloadAction<string>) => ({
      entries: entries.filter(({ hash }) => hash !== payload),
    }),
  },
  // Otherwise the next review would put the file on the Keep list again.
  extraReducers: builder =>
    builder.addCase(entriesRemoved, ({ entries }, { payload: removed }) => ({
      entries: entries.filter(({ hash }) => !removed.some(entry => entry.hash === hash)),
    })),
});

export const { findingAccepted, acceptanceUndone } = slice.actions;
export const acceptedFindingsReducer = slice.reducer;

export const acceptedFindingsFormat: SavedFormat<AcceptedFindingsState> = {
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
  accepted: readonly Finding[];
}

const selectAcceptedHashes: (state: RootState) => ReadonlySet<string | null> = createSelector(
  (state: RootState) => state.acceptedFindings.entries,
  entries => new Set(entries.map(({ hash }) => hash)),
);

export const selectFindings: (state: RootState) => SortedFindings = createSelector(
  (state: RootState) => state.safety.results?.findings,
  selectAcceptedHashes,
  (findings, hashes) => {
    const [accepted, pending] = partition(findings, finding => hashes.has(finding.fileHash));
    return { pending, accepted };
  },
);

/** No tab opens these files unasked. */
export const selectFlaggedIds: (state: RootState) => ReadonlySet<number> = createSelector(
  (state: RootState) => state.safety.results?.flagged,
  selectAcceptedHashes,
  (flagged, hashes) =>
    new Set(flagged?.filter(({ fileHash }) => !hashes.has(fileHash)).map(({ file }) => file.id)),
);
