import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import partition from 'lodash/partition';
import union from 'lodash/union';
import unionBy from 'lodash/unionBy';
import * as v from 'valibot';
import type { RootState } from '../app/RootState';
import { entriesRemoved } from '../keepList/keepListSlice';
import { soundEntries, type SavedFormat } from '../saving/SavedFormat';
import type { Finding } from './rules/Finding';

const entrySchema = v.object({
  hash: v.pipe(v.string(), v.hexadecimal(), v.length(64)),
  keptAtMs: v.fallback(v.number(), 0),
  /** Its files have been put on the Keep list, so an entry that is missing there was removed by the owner. */
  isListed: v.fallback(v.optional(v.boolean()), undefined),
});

/** The content of the findings on which the owner chose Keep. */
export interface AcceptedFindingsState {
  entries: v.InferOutput<typeof entrySchema>[];
  /** Of the files that have been flagged, newest first. A review takes these in wherever they lie. */
  flaggedStamps: string[];
}

const MOST_STAMPS = 1000;

const initialState: AcceptedFindingsState = { entries: [], flaggedStamps: [] };

const joined = (
  newer: Partial<AcceptedFindingsState>,
  older: AcceptedFindingsState,
): AcceptedFindingsState => ({
  entries: unionBy(newer.entries, older.entries, 'hash'),
  flaggedStamps: union(newer.flaggedStamps, older.flaggedStamps).slice(0, MOST_STAMPS),
});

const slice = createSlice({
  name: 'acceptedFindings',
  initialState,
  reducers: {
    findingAccepted: (
      state,
      { payload }: PayloadAction<AcceptedFindingsState['entries'][number]>,
    ) => joined({ entries: [payload] }, state),
    acceptanceUndone(state, { payload }: PayloadAction<string>) {
      state.entries = state.entries.filter(({ hash }) => hash !== payload);
    },
    isListedChanged(state, { payload }: PayloadAction<{ hashes: string[]; isListed: boolean }>) {
      for (const entry of state.entries)
        if (payload.hashes.includes(entry.hash)) entry.isListed = payload.isListed;
    },
    stampsFlagged: (state, { payload }: PayloadAction<string[]>) =>
      joined({ flaggedStamps: payload }, state),
  },
  // Otherwise the next review would put the file on the Keep list again.
  extraReducers: builder =>
    builder.addCase(entriesRemoved, (state, { payload: removed }) => {
      state.entries = state.entries.filter(({ hash }) => !removed.some(each => each.hash === hash));
    }),
});

export const { findingAccepted, acceptanceUndone, isListedChanged, stampsFlagged } = slice.actions;
export const acceptedFindingsReducer = slice.reducer;

export const acceptedFindingsFormat: SavedFormat<AcceptedFindingsState> = {
  migrations: [],
  read: ({ entries, flaggedStamps }, onDamage) => ({
    flaggedStamps: soundEntries(flaggedStamps, onDamage, each =>
      typeof each === 'string' ? each : null,
    ),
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
