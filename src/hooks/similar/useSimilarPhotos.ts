import { useCallback } from 'react';
import type { RootState } from '../app/RootState';
import { keepFiles, makeBest } from '../decisions/decisionActions';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { useJob } from '../work/useJob';
import { jobCancelled } from '../work/workSlice';
import { findSimilar, selectIsSearchWhole } from './findSimilar';
import type { PhotoSet, SimilarPhotos } from './rules/SimilarPhotos';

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
    makeBest: (set, photo) => dispatch(makeBest(photo, set.photos)),
    keepAll: set => dispatch(keepFiles(set.photos)),
  };
}
