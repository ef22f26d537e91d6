import type { KnownIndex, ListingBatch, ListingEnd } from 'storage-module';
import type { AppThunk } from '../app/RootState';
import { hasSameReach } from '../permissions/accessRules';
import { accessRead } from '../permissions/permissionsSlice';
import { inSlices } from '../work/inSlices';
import { selectLockHolder } from '../work/lock';
import { messageOf } from '../work/messageOf';
import { atReadablePace, runJob } from '../work/runJob';
import {
  indexChanged,
  indexDropped,
  listingAdvanced,
  listingGivenUp,
  selectIndex,
  type IndexState,
  type ListingProgress,
} from './indexSlice';
import { Listing } from './Listing';
import { knownDates } from './rules/dates';
import type { FileIndex } from './rules/FileIndex';
import { LISTING_RULES } from './rules/Folder';
import { changeBetween } from './rules/IndexChange';

function describeToEngine(
  { index, isInSyncWithEngine }: IndexState,
  nowMs: number,
): KnownIndex | null {
  const [, latestMs] = knownDates(nowMs);
  return (
    index && {
      indexId: index.indexId,
      fileCount: index.byId.length,
      folderCount: index.folders.length,
      isInSync: isInSyncWithEngine,
      // A date that lay ahead, and no longer does, is taken in anew.
      doubtedIds: [...index.datesAheadMs].flatMap(([id, ms]) => (ms <= latestMs ? id : [])),
    }
  );
}

function announce(index: FileIndex): AppThunk<Promise<FileIndex>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const earlier = getState().fileIndex.index;
    const change = earlier && (await inSlices(changeBetween(earlier, index), storage.nextTask));
    return dispatch(indexChanged({ index, change })).payload.index;
  };
}

/** Leaves the index as it was if `listing` fails, and throws on. */
function orGiveUp(listing: AppThunk<Promise<FileIndex>>): AppThunk<Promise<FileIndex>> {
  return dispatch =>
    dispatch(listing).catch((error: unknown) => {
      dispatch(listingGivenUp(messageOf(error)));
      throw error;
    });
}

/** Brings the index up to date with the disk. The caller holds the lock. */
export function listFiles(isCancelled = (): boolean => false): AppThunk<Promise<FileIndex>> {
  return orGiveUp(async (dispatch, getState, { services: { storage, now } }) => {
    const known = describeToEngine(getState().fileIndex, now());
    dispatch(listingAdvanced({ filesChecked: 0, folder: null }));
    const start = await storage.refreshIndex(known, LISTING_RULES);
    const { indexId } = start;
    dispatch(accessRead(start.access));
    if (known?.indexId !== indexId) dispatch(indexDropped());
    const earlier = getState().fileIndex.index;
    const listing = new Listing(start, earlier, now());
    const report = atReadablePace((progress: ListingProgress) =>
      dispatch(listingAdvanced(progress)),
    );
    let wasCancelled = false;
    async function nextBatch(): Promise<ListingBatch> {
      if (!wasCancelled && isCancelled()) {
        wasCancelled = true;
        await storage.cancelRefresh(indexId);
      }
      return storage.nextListing(indexId);
    }

    let batch = await nextBatch();
    while (!batch.end) {
      // The engine prepares the next batch while this one is read.
      const next = nextBatch();
      listing.add(batch);
      report({ filesChecked: batch.filesChecked, folder: listing.folders[batch.folderId] ?? null });
      batch = await next;
    }
    listing.add(batch);

    // A part of a listing is worth less than the whole one before it.
    if (wasCancelled && earlier?.status === 'done') {
      dispatch(listingGivenUp(null));
      return earlier;
    }
    return dispatch(announce(await listing.finish(storage, batch.end, wasCancelled)));
  });
}

/** Takes in what an operation has just done, with no walk if that can be avoided. The caller holds the lock. */
export function listOwnChanges(): AppThunk<Promise<FileIndex>> {
  return orGiveUp(async (dispatch, getState, { services: { storage, now } }) => {
    const { index: earlier, isInSyncWithEngine } = getState().fileIndex;
    if (!earlier || !isInSyncWithEngine) return dispatch(listFiles());
    const { indexId, access, volumes, status, listedAtMs } = earlier;
    const listing = new Listing({ indexId, access, volumes }, earlier, now());
    let end: ListingEnd | null = null;
    while (!end) {
      const batch = await storage.nextListing(indexId);
      listing.add(batch);
      end = batch.end;
    }
    const index = await listing.finish(storage, end, status === 'cancelled', listedAtMs);
    return dispatch(announce({ ...index, isUsageNewer: true }));
  });
}

export function refreshIndex(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const listedAtMs = getState().fileIndex.index?.listedAtMs;
    const run = (): AppThunk<Promise<unknown>> => async () => {
      const { index } = getState().fileIndex;
      // A listing that ended while this one waited for the lock has done its work.
      if (index?.status !== 'done' || index.listedAtMs === listedAtMs) await dispatch(listFiles());
    };
    return dispatch(runJob({ name: 'refresh', run }));
  };
}

/** Refreshes the index if there is one, and no other work is about to. */
export function refreshKnownIndex(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIndex(getState()) && !selectLockHolder(getState())) await dispatch(refreshIndex());
  };
}

/** On a return to the app. After a change of access, each tab lists anew when it is asked to. */
export function lookForChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const [index, { access }] = [selectIndex(getState()), getState().permissions];
    if (index && access && hasSameReach(index.access, access)) await dispatch(refreshKnownIndex());
  };
}
