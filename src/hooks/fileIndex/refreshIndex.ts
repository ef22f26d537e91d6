import throttle from 'lodash/throttle';
import type { ListingEnd } from 'storage-module';
import { accessRead } from '../permissions/permissionsSlice';
import type { AppThunk } from '../store/createStore';
import {
  filesGone,
  indexDropped,
  indexRefreshed,
  listingAdvanced,
  type ListingProgress,
} from './indexSlice';
import { inSlices } from './inSlices';
import { Listing } from './Listing';
import { withLock } from './lock';
import { knownDates } from './rules/Criteria';
import type { FileIndex } from './rules/FileIndex';
import { LISTING_RULES } from './rules/Folder';

export const PROGRESS_INTERVAL_MS = 100;

/** Brings the index up to date with the disk. The caller holds the lock. */
export function listFiles(isCancelled = (): boolean => false): AppThunk<Promise<FileIndex>> {
  return async (dispatch, getState, { services: { storage, now } }) => {
    dispatch(listingAdvanced({ filesChecked: 0, folder: null }));
    const known = getState().fileIndex.index;
    const [, latestMs] = knownDates(now());
    const nowDatedIds = [...(known?.datesAheadMs ?? [])].flatMap(([id, ms]) =>
      ms <= latestMs ? id : [],
    );
    const start = await storage.refreshIndex(known?.indexId ?? null, LISTING_RULES, nowDatedIds);
    const { indexId } = start;
    dispatch(accessRead(start.access));
    if (getState().fileIndex.index?.indexId !== indexId) dispatch(indexDropped(null));
    const listing = new Listing(start, getState().fileIndex.index, now());
    const report = throttle(
      (progress: ListingProgress) => dispatch(listingAdvanced(progress)),
      PROGRESS_INTERVAL_MS,
      { trailing: false },
    );
    let wasCancelled = false;

    let batch = await storage.nextListing(indexId);
    while (!batch.end) {
      if (!wasCancelled && isCancelled()) {
        wasCancelled = true;
        await storage.cancelRefresh(indexId);
      }
      // The engine prepares the next batch while this one is read.
      const next = storage.nextListing(indexId);
      listing.add(batch);
      report({ filesChecked: batch.filesChecked, folder: listing.folders[batch.folderId] ?? null });
      batch = await next;
    }
    listing.add(batch);

    const index = await listing.finish(storage, batch.end, wasCancelled);
    if (listing.goneIds.size > 0)
      dispatch(filesGone({ ids: listing.goneIds, present: index.present }));
    dispatch(indexRefreshed(index));
    return index;
  };
}

/** Takes files out of the index, and so out of every tab. The caller holds the lock. */
export function dropFiles(ids: ReadonlySet<number>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const known = getState().fileIndex.index;
    if (!known || ids.size === 0) return;
    const present = await inSlices(
      known.present.where(file => !ids.has(file.id)),
      storage.nextTask,
    );
    await storage.nextTask();
    dispatch(filesGone({ ids, present }));
  };
}

/** Adds the files that the app has just moved, with no walk. The caller holds the lock. */
export function listArrivals(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage, now } }) => {
    const known = getState().fileIndex.index;
    if (!known) return;
    const listing = new Listing(known, known, now());
    let end: ListingEnd | null = null;
    while (!end) {
      const batch = await storage.nextListing(known.indexId);
      listing.add(batch);
      end = batch.end;
    }
    const wasCancelled = known.status === 'cancelled';
    dispatch(indexRefreshed(await listing.finish(storage, end, wasCancelled, known.listedAtMs)));
  };
}

export function refreshIndex(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const known = getState().fileIndex.index;
    // A listing that began or ended while this one waited has done its work.
    const isDone = (): boolean => {
      const { index, progress } = getState().fileIndex;
      return (
        progress !== null || (index?.status === 'done' && index.listedAtMs !== known?.listedAtMs)
      );
    };
    await dispatch(withLock('refresh', () => dispatch(listFiles()), isDone));
  };
}
