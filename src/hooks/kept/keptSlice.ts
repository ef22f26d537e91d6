import { createAction, createSelector, type UnknownAction } from '@reduxjs/toolkit';
import differenceBy from 'lodash/differenceBy';
import unionBy from 'lodash/unionBy';
import * as v from 'valibot';
import type { RootState } from '../store/createStore';
import { isFields, soundEntries, soundFields, type SavedFormat } from '../store/SavedFormat';
import { KeepList, keyOf, type KeptEntry } from './rules/KeepList';

export interface KeptState {
  entries: readonly KeptEntry[];
}

export const entriesAdded = createAction<KeptEntry[]>('kept/added');
export const entriesRemoved = createAction<readonly KeptEntry[]>('kept/removed');
/** Follows every change of the entries, also one that a late read brings. */
export const keepListChanged = createAction<KeepList>('kept/listChanged');

const joined = (newer: readonly KeptEntry[], older: readonly KeptEntry[]): KeptState => ({
  entries: unionBy(newer, older, keyOf),
});

export function keptReducer(state: KeptState = { entries: [] }, action: UnknownAction): KeptState {
  if (entriesAdded.match(action)) return joined(action.payload, state.entries);
  if (entriesRemoved.match(action))
    return { entries: differenceBy(state.entries, action.payload, keyOf) };
  return state;
}

const schemas = {
  volume: v.string(),
  path: v.string(),
  isFolder: v.boolean(),
  keptAtMs: v.pipe(v.number(), v.minValue(0), v.maxValue(1e15)),
  hash: v.string(),
};

/** Its volume and path are all that an entry needs to protect its files. */
function readEntry(saved: unknown, onDamage: () => void): KeptEntry | null {
  const { volume, path, ...rest } = soundFields(schemas, isFields(saved) ? saved : {}, onDamage);
  if (volume === undefined || path === undefined) return null;
  return { volume, path, isFolder: false, keptAtMs: 0, ...rest };
}

export const keptFormat: SavedFormat<KeptState> = {
  migrations: [],
  read: ({ entries }, onDamage) => ({
    entries: soundEntries(entries, onDamage, entry => readEntry(entry, onDamage)),
  }),
  merge: (saved, current) => joined(current.entries, saved.entries),
};

export const selectKeepList: (state: RootState) => KeepList = createSelector(
  (state: RootState) => state.kept.entries,
  entries => new KeepList(entries),
);

/** Entries may be missing: the list could not be read, or its owner has yet to hear that it was damaged. */
export const selectIsKeepListInDoubt = ({ saving }: RootState): boolean =>
  saving.kept.isUnread || saving.kept.wasDamaged;
