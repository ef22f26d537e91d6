import type { RootState } from '../app/RootState';
import { accessCovers, hasAnyAccess } from '../permissions/accessRules';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { useJob, type JobStatus } from '../work/useJob';
import type { ScanResults } from './rules/ScanResults';
import { scanFiles } from './scanFiles';

interface Scan extends JobStatus {
  results: ScanResults | null;
  /** The access that these results were found with has gone. */
  isAccessLost: boolean;
  start(): void;
}

function selectIsAccessLost({ clean: { results }, permissions: { access } }: RootState): boolean {
  return results !== null && access !== null && !accessCovers(access, results.access);
}

export function useScan(): Scan {
  const dispatch = useAppDispatch();
  const job = useJob('scan');
  const results = useAppSelector(({ clean }) => clean.results);
  const hasAccess = useAppSelector(
    ({ permissions: { access } }) => access !== null && hasAnyAccess(access),
  );
  // A refusal stands only until access is granted, wherever that happens.
  const phase = job.phase === 'refused' && hasAccess ? 'idle' : job.phase;
  const hasResultsInView =
    phase === 'running' ? job.isCatchingUp || results?.status === 'comparing' : phase === 'idle';
  return {
    ...job,
    phase,
    results: hasResultsInView ? results : null,
    isAccessLost: useAppSelector(selectIsAccessLost),
    start: () => dispatch(scanFiles()),
  };
}
