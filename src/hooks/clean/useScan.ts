import type { RootState } from '../app/RootState';
import { accessCovers, hasAnyAccess } from '../permissions/accessRules';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { useJob, type JobStatus } from '../work/useJob';
import { selectScanResults } from './cleanSlice';
import type { ScanResults } from './rules/ScanResults';
import { scanFiles } from './scanFiles';

interface Scan extends JobStatus {
  results: ScanResults | null;
  /** The access that these results were found with has gone. */
  isAccessLost: boolean;
  start(): void;
}

function selectIsAccessLost({ clean: { found }, permissions: { access } }: RootState): boolean {
  return found !== null && access !== null && !accessCovers(access, found.access);
}

export function useScan(): Scan {
  const dispatch = useAppDispatch();
  const job = useJob('scan');
  const results = useAppSelector(selectScanResults);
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
