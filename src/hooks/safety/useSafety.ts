import { deleteFiles } from '../deletion/deleteFiles';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { selectIndex } from '../fileIndex/useIndex';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { keepFinding, undoKeep } from './keepFinding';
import { selectFindings, type SortedFindings } from './keptFindingsSlice';
import { reviewFiles } from './reviewFiles';
import type { ReviewResults } from './runReview';
import { reviewCancelled, type ReviewState } from './safetySlice';

interface Safety extends SortedFindings {
  phase: ReviewState['phase'];
  failureCause: string | null;
  /** Null also once the access that they were found with has gone. */
  results: ReviewResults | null;
  isBehind: boolean;
  start(): void;
}

export function useSafety(): Safety {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector(selectFindings),
    phase: useAppSelector(({ safety }) => safety.review.phase),
    failureCause: useAppSelector(({ safety: { review } }) =>
      review.phase === 'failed' ? review.cause : null,
    ),
    results: useAppSelector(state => selectIndex(state) && state.safety.results),
    isBehind: useAppSelector(({ safety }) => safety.isBehind),
    start: () => dispatch(reviewFiles()),
  };
}

/** Apart from `useSafety`, so that progress redraws only the part that shows it. */
export function useRunningReview():
  (Extract<ReviewState, { phase: 'reviewing' }> & { cancel(): void }) | null {
  const dispatch = useAppDispatch();
  const review = useAppSelector(({ safety }) => safety.review);
  return review.phase === 'reviewing'
    ? { ...review, cancel: () => dispatch(reviewCancelled()) }
    : null;
}

interface Decisions {
  keep(hash: string): void;
  undoKeep(hash: string): void;
  remove(file: IndexedFile): void;
}

export function useDecisions(): Decisions {
  const dispatch = useAppDispatch();
  return {
    keep: hash => dispatch(keepFinding(hash)),
    undoKeep: hash => dispatch(undoKeep(hash)),
    remove: file => dispatch(deleteFiles([file], [], 'safety')),
  };
}
