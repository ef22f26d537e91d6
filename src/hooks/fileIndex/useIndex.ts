import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';
import { accessCovers, hasAnyAccess } from '../permissions/accessRules';
import type { RootState } from '../store/createStore';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import type { ListingProgress } from './indexSlice';
import { selectLockHolder, type Holder } from './lock';
import { refreshIndex } from './refreshIndex';
import type { FileIndex } from './rules/FileIndex';

/** Null also once the access that it was made with has gone. */
export function selectIndex({
  fileIndex: { index },
  permissions: { access },
}: RootState): FileIndex | null {
  return index && access && !accessCovers(access, index.access) ? null : index;
}

export const useKnownIndex = (): FileIndex | null => useAppSelector(selectIndex);

export const useLockHolder = (): Holder | null => useAppSelector(selectLockHolder);

/** Apart from `useIndex`, so that progress redraws only the part that shows it. */
export const useListingProgress = (): ListingProgress | null =>
  useAppSelector(({ fileIndex }) => fileIndex.progress);

function selectNeedsIndex(
  { fileIndex, permissions: { access } }: RootState,
  need: 'any' | 'whole',
): boolean {
  if (!access || !hasAnyAccess(access) || fileIndex.failureCause !== null) return false;
  const isPartial = need === 'whole' && fileIndex.index?.status === 'cancelled';
  return fileIndex.reader === null && (isPartial || !isEqual(fileIndex.index?.access, access));
}

interface IndexAccess {
  index: FileIndex | null;
  isRefreshing: boolean;
  failureCause: string | null;
  refresh(): void;
}

/** While `isWanted`, builds the index if there is none for the present access. `whole` also finishes one that was cancelled. */
export function useIndexOnDemand(isWanted: boolean, need: 'any' | 'whole' = 'any'): void {
  const dispatch = useAppDispatch();
  const needsIndex = useAppSelector(state => selectNeedsIndex(state, need));
  useEffect(() => {
    if (isWanted && needsIndex) dispatch(refreshIndex());
  }, [isWanted, needsIndex, dispatch]);
}

export function useIndex(): IndexAccess {
  const dispatch = useAppDispatch();
  return {
    index: useKnownIndex(),
    isRefreshing: useAppSelector(({ fileIndex }) => fileIndex.progress !== null),
    failureCause: useAppSelector(({ fileIndex }) => fileIndex.failureCause),
    refresh: () => dispatch(refreshIndex()),
  };
}

export const useFlaggedIds = (): ReadonlySet<number> =>
  useAppSelector(({ fileIndex }) => fileIndex.flaggedIds);
