import hash from '@emotion/hash';
import { createAction, createSelector, type UnknownAction } from '@reduxjs/toolkit';
import differenceBy from 'lodash/differenceBy';
import unionBy from 'lodash/unionBy';
import * as v from 'valibot';
import type { RootState } from '../app/RootState';
import { indexChanged } from '../fileIndex/indexSlice';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import {
  isFields,
  soundEntries,
  soundFields,
  type Fields,
  type SavedFormat,
} from '../saving/SavedFormat';
import type { EntryChanges } from './rules/changesAfterMove';
import { entriesAfterRestore } from './rules/entriesAfterRestore';
import { KeepList, keyOf, type KeepEntry } from './rules/KeepList';

export interface KeepListState {
  entries: readonly KeepEntry[];
}

/** `files` are the listed files that the entries cover. */
export const entriesAdded = createAction<{ entries: KeepEntry[]; files: readonly IndexedFile[] }>(
  'keepList/added',
);
export const entriesRemoved = createAction<readonly KeepEntry[]>('keepList/removed');
/** For files that the app moves. Unlike a removal, it takes back no choice of the owner's. */
export const entriesMoved = createAction<EntryChanges>('keepList/moved');

const joined = (newer: readonly KeepEntry[], older: readonly KeepEntry[]): KeepListState => ({
  entries: unionBy(newer, older, keyOf),
});

export function keepListReducer(
  state: KeepListState = { entries: [] },
  action: UnknownAction,
): KeepListState {
  if (entriesAdded.match(action)) return joined(action.payload.entries, state.entries);
  if (entriesRemoved.match(action))
    return { entries: differenceBy(state.entries, action.payload, keyOf) };
  if (entriesMoved.match(action))
    return joined(action.payload.added, differenceBy(state.entries, action.payload.removed, keyOf));
  if (indexChanged.match(action)) {
    const followers = entriesAfterRestore(state.entries, action.payload.change?.moved ?? []);
    if (followers.length > 0) return joined(followers, state.entries);
  }
  return state;
}

export const entrySchemas = {
  volume: v.string(),
  path: v.string(),
  isFolder: v.boolean(),
  keptAtMs: v.pipe(v.number(), v.minValue(0), v.maxValue(1e15)),
  hash: v.string(),
};

/** Its volume and path are all that an entry needs to protect its files. */
function readEntry(saved: unknown, onDamage: () => void): KeepEntry | null {
  const { volume, path, ...rest } = soundFields(
    entrySchemas,
    isFields(saved) ? saved : {},
    onDamage,
  );
  if (volume === undefined || path === undefined) return null;
  return { volume, path, isFolder: false, keptAtMs: 0, ...rest };
}

const checksumOf = (entries: unknown): string => hash(JSON.stringify(entries ?? null));

/** Version 1 had no checksum, but always had its entries. */
const toVersion2 = (list: Fields): Fields => ({
  checksum: list.entries && checksumOf(list.entries),
  ...list,
});

/** One changed letter in a path would end a protection, and no schema could tell. */
export const keepListFormat: SavedFormat<KeepListState> = {
  migrations: [toVersion2],
  write: ({ entries }) => ({ entries, checksum: checksumOf(entries) }),
  read({ entries, checksum }, onDamage) {
    if (checksum !== checksumOf(entries)) onDamage();
    return { entries: soundEntries(entries, onDamage, entry => readEntry(entry, onDamage)) };
  },
  merge: (saved, current) => joined(current.entries, saved.entries),
};

export const selectKeepList: (state: RootState) => KeepList = createSelector(
  (state: RootState) => state.keepList.entries,
  entries => new KeepList(entries),
);

/** Entries may be missing: the list could not be read, or its owner has yet to hear that it was damaged. */
export const selectIsKeepListInDoubt = ({ saving }: RootState): boolean =>
  saving.keepList.isUnread || saving.keepList.wasDamaged;
