import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../app/RootState';
import { accessCovers } from '../permissions/accessRules';
import type { FileIndex } from './rules/FileIndex';
import type { Folder } from './rules/Folder';
import type { IndexChange } from './rules/IndexChange';

export interface ListingProgress {
  filesChecked: number;
  folder: Folder | null;
}

export interface IndexState {
  index: FileIndex | null;
  /** Set while files are being listed, for whichever tab. */
  progress: ListingProgress | null;
  /** Why the last listing failed. An earlier index stays. */
  failureCause: string | null;
  /** False from the start of a listing until it is in the index, and so also after one that was given up. */
  isInSyncWithEngine: boolean;
}

export const listingAdvanced = createAction<ListingProgress>('index/listingAdvanced');
/** With the cause of its failure, or null if it was cancelled. */
export const listingGivenUp = createAction<string | null>('index/listingGivenUp');
/** The one announcement of all that happened to files and folders. A new index has no `change`. */
export const indexChanged = createAction<{ index: FileIndex; change: IndexChange | null }>(
  'index/changed',
);
/** Every id is void. A new index follows. */
export const indexDropped = createAction('index/dropped');

const initialState: IndexState = {
  index: null,
  progress: null,
  failureCause: null,
  isInSyncWithEngine: true,
};

/** A plain reducer: `createSlice` would draft and freeze up to a million files. */
export function indexReducer(state = initialState, action: UnknownAction): IndexState {
  if (listingAdvanced.match(action))
    return { ...state, progress: action.payload, failureCause: null, isInSyncWithEngine: false };
  if (listingGivenUp.match(action))
    return { ...state, progress: null, failureCause: action.payload, isInSyncWithEngine: false };
  if (indexChanged.match(action)) return { ...initialState, index: action.payload.index };
  return indexDropped.match(action) ? { ...state, index: null } : state;
}

/** Null also once the access that it was made with has gone. */
export function selectIndex({
  fileIndex: { index },
  permissions: { access },
}: RootState): FileIndex | null {
  return index && access && !accessCovers(access, index.access) ? null : index;
}

const NO_IDS: ReadonlySet<number> = new Set();

export function selectFavouriteIds({ fileIndex: { index } }: RootState): ReadonlySet<number> {
  return index?.favouriteIds.size ? index.favouriteIds : NO_IDS;
}
