import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { FileIndex } from './rules/FileIndex';
import { FileSet } from './rules/FileSet';
import type { Folder } from './rules/Folder';

/** Work that reads files, and so must not overlap with other such work or with a deletion. */
export type Reader = 'refresh' | 'scan' | 'review';

export interface ListingProgress {
  filesChecked: number;
  folder: Folder | null;
}

export interface IndexState {
  index: FileIndex | null;
  /** Set while a refresh lists, for whichever tab. */
  progress: ListingProgress | null;
  /** Why there is no index. */
  failureCause: string | null;
  reader: Reader | null;
  /** What Safety has flagged, and its owner has not kept. No tab opens these unasked. */
  flaggedIds: ReadonlySet<number>;
}

export const readerChanged = createAction<Reader | null>('index/readerChanged');
export const listingAdvanced = createAction<ListingProgress>('index/listingAdvanced');
export const indexRefreshed = createAction<FileIndex>('index/refreshed');
export const filesFlagged = createAction<ReadonlySet<number>>('index/filesFlagged');
/** The one event for files that were deleted here, or found to be missing or changed. `present` is what they leave. */
export const filesGone = createAction<{ ids: ReadonlySet<number>; present: FileSet }>(
  'index/filesGone',
);
/** Files came back from the bin, so what was found before is no longer all there is. */
export const filesRestored = createAction('index/filesRestored');
/** Every id is void. Unless the engine failed, which the payload then names, a new index follows. */
export const indexDropped = createAction<string | null>('index/dropped');

const initialState: IndexState = {
  index: null,
  progress: null,
  failureCause: null,
  reader: null,
  flaggedIds: new Set(),
};

/** A plain reducer: `createSlice` would draft and freeze up to a million files. */
export function indexReducer(state = initialState, action: UnknownAction): IndexState {
  if (readerChanged.match(action)) return { ...state, reader: action.payload };
  if (filesFlagged.match(action)) return { ...state, flaggedIds: action.payload };
  if (listingAdvanced.match(action))
    return { ...state, progress: action.payload, failureCause: null };
  if (indexRefreshed.match(action)) return { ...state, index: action.payload, progress: null };
  if (indexDropped.match(action)) {
    const failureCause = action.payload;
    return {
      ...state,
      index: null,
      failureCause,
      progress: failureCause === null ? state.progress : null,
    };
  }
  if (filesGone.match(action) && state.index) {
    return { ...state, index: { ...state.index, present: action.payload.present } };
  }
  return state;
}
