import { useCallback } from 'react';
import type { RootState } from '../app/RootState';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { settledKeyOf, type PhotoSet, type SimilarPhotos } from '../similar/rules/SimilarPhotos';
import { photosSettled, settlingUndone } from '../similar/settledPhotosSlice';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { useJob } from '../work/useJob';
import { jobCancelled } from '../work/workSlice';
import { choicesChanged } from './cleanSlice';
import { findSimilar, selectIsSearchWhole } from './findSimilar';

/** `searching` includes a pause for other work. `needsScan`: the last scan was cancelled. */
type Phase = 'notStarted' | 'needsScan' | 'searching' | 'stopped' | 'failed' | 'done';

interface SimilarSearch {
  phase: Phase;
  failureCause: string | null;
  found: SimilarPhotos | null;
  start(): void;
  stop(): void;
}

function selectPhase(state: RootState): Phase {
  if (state.clean.results?.status === 'cancelled') return 'needsScan';
  if (state.work.jobs.similar.phase === 'failed') return 'failed';
  if (selectIsSearchWhole(state)) return 'done';
  if (state.similar.isWanted) return 'searching';
  return state.launch.findsSimilar ? 'stopped' : 'notStarted';
}

export function useSimilarSearch(): SimilarSearch {
  const dispatch = useAppDispatch();
  return {
    phase: useAppSelector(selectPhase),
    failureCause: useJob('similar').failureCause,
    found: useAppSelector(({ clean }) => clean.choices.similar),
    start: () => dispatch(findSimilar()),
    stop: () => dispatch(jobCancelled('similar')),
  };
}

/** Starts the search unless it is under way or up to date. */
export function useStartSearch(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => {
    dispatch((_, getState) => getState().similar.isWanted || dispatch(findSimilar()));
  }, [dispatch]);
}

interface PhotoActions {
  makeBest(set: PhotoSet, photo: IndexedFile): void;
  /** Returns what undoes it. */
  keepAll(set: PhotoSet): () => void;
}

export function usePhotoActions(): PhotoActions {
  const dispatch = useAppDispatch();
  return {
    makeBest: (set, photo) =>
      dispatch((_, getState) => {
        const bestIds = new Set(getState().clean.choices.bestIds);
        set.photos.forEach(({ id }) => bestIds.delete(id));
        dispatch(choicesChanged({ bestIds: bestIds.add(photo.id) }));
      }),
    keepAll: useCallback(
      set => {
        const { settledKeys } = dispatch((_, getState) => getState().clean.choices);
        const keys = set.photos.map(settledKeyOf).filter(key => !settledKeys.has(key));
        dispatch(photosSettled(keys));
        return () => dispatch(settlingUndone(keys));
      },
      [dispatch],
    ),
  };
}
