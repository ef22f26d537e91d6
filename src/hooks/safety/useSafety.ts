import { selectIndex } from '../fileIndex/indexSlice';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { deleteFiles } from '../operations/deleteFiles';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { useJob, type JobStatus } from '../work/useJob';
import { selectFindings, selectFlaggedIds, type SortedFindings } from './acceptedFindingsSlice';
import { acceptFinding, undoKeep } from './acceptFinding';
import { reviewFiles } from './reviewFiles';
import type { ReviewResults } from './runReview';

interface Safety extends SortedFindings, JobStatus {
  /** Null also once the access that they were found with has gone. */
  results: ReviewResults | null;
  start(): void;
}

export function useSafety(): Safety {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector(selectFindings),
    ...useJob('review'),
    results: useAppSelector(state => selectIndex(state) && state.safety.results),
    start: () => dispatch(reviewFiles()),
  };
}

export const useFlaggedIds = (): ReadonlySet<number> => useAppSelector(selectFlaggedIds);

interface Decisions {
  keep(hash: string): void;
  undoKeep(hash: string): void;
  remove(file: IndexedFile): void;
}

export function useDecisions(): Decisions {
  const dispatch = useAppDispatch();
  return {
    keep: hash => dispatch(acceptFinding(hash)),
    undoKeep: hash => dispatch(undoKeep(hash)),
    remove: file => dispatch(deleteFiles([file], [], 'safety')),
  };
}
