import { useCallback, useEffect } from 'react';
import type { RootState } from '../app/RootState';
import { hasAnyAccess, hasSameReach } from '../permissions/accessRules';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { selectFavouriteIds, selectIndex, type ListingProgress } from './indexSlice';
import { refreshIndex, refreshKnownIndex } from './refreshIndex';
import type { FileIndex } from './rules/FileIndex';

export const useKnownIndex = (): FileIndex | null => useAppSelector(selectIndex);

/** Apart from `useListed`, so that progress redraws only the part that shows it. */
export const useListingProgress = (): ListingProgress | null =>
  useAppSelector(({ fileIndex }) => fileIndex.progress);

function selectNeedsIndex(
  { fileIndex, work, permissions: { access } }: RootState,
  need: 'any' | 'whole',
): boolean {
  if (!access || !hasAnyAccess(access) || fileIndex.failureCause !== null) return false;
  const isPartial = need === 'whole' && fileIndex.index?.status === 'cancelled';
  const fitsAccess = fileIndex.index !== null && hasSameReach(fileIndex.index.access, access);
  return work.holder === null && (isPartial || !fitsAccess);
}

/** How the listing behind a screen stands. */
export interface Listed {
  isRefreshing: boolean;
  /** It was made with access to media only. */
  isLimited: boolean;
  /** Of the last refresh. */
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

export function useListed(): Listed {
  const dispatch = useAppDispatch();
  return {
    isLimited: useAppSelector(state => selectIndex(state)?.access.allFiles === false),
    isRefreshing: useAppSelector(({ fileIndex }) => fileIndex.progress !== null),
    failureCause: useAppSelector(({ fileIndex }) => fileIndex.failureCause),
    refresh: () => dispatch(refreshIndex()),
  };
}

/** The result refreshes the index if there is one, and no other work is about to. */
export function useRefreshKnownIndex(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(refreshKnownIndex()), [dispatch]);
}

export const useFavouriteIds = (): ReadonlySet<number> => useAppSelector(selectFavouriteIds);
