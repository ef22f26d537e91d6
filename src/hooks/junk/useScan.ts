import { useEffect } from 'react';
import { accessCovers, hasAnyAccess } from '../permissions/accessRules';
import { selectSettings } from '../settings/settingsSlice';
import type { RootState } from '../store/createStore';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { cancelRequested, type ScanState } from './junkSlice';
import type { ScanResults } from './rules/ScanResults';
import { scanForJunk } from './scanForJunk';

interface Scan {
  phase: ScanState['phase'];
  results: ScanResults | null;
  failureCause: string | null;
  /** The thresholds were changed after these results were found. */
  isOutdated: boolean;
  /** The access that these results were found with has gone. */
  isAccessLost: boolean;
  start(): void;
}

function selectIsAccessLost({ clean: { results }, permissions: { access } }: RootState): boolean {
  return results !== null && access !== null && !accessCovers(access, results.access);
}

function selectIsOutdated(state: RootState): boolean {
  const [used, now] = [state.clean.results?.thresholds, selectSettings(state)];
  return (
    used !== undefined &&
    (used.largeFileMB !== now.largeFileMB || used.oldFileDays !== now.oldFileDays)
  );
}

/** A refusal stands only until access is granted, wherever that happens. */
function selectPhase({ clean: { scan }, permissions: { access } }: RootState): ScanState['phase'] {
  return scan.phase === 'noAccess' && access && hasAnyAccess(access) ? 'idle' : scan.phase;
}

export function useScan(): Scan {
  const dispatch = useAppDispatch();
  return {
    phase: useAppSelector(selectPhase),
    results: useAppSelector(state =>
      selectPhase(state) === 'idle' || state.clean.results?.status === 'comparing'
        ? state.clean.results
        : null,
    ),
    failureCause: useAppSelector(({ clean: { scan } }) =>
      scan.phase === 'failed' ? scan.cause : null,
    ),
    isOutdated: useAppSelector(selectIsOutdated),
    isAccessLost: useAppSelector(selectIsAccessLost),
    start: () => dispatch(scanForJunk()),
  };
}

export const useIsScanBehind = (): boolean => useAppSelector(({ clean }) => clean.isBehind);

/** While `isInView`, scans again as soon as the results lack files that have come back. */
export function useCatchingUp(isInView: boolean): void {
  const dispatch = useAppDispatch();
  const isDue = useAppSelector(
    ({ clean, deletion }) =>
      clean.isBehind && clean.scan.phase === 'idle' && deletion.phase === 'idle',
  );
  useEffect(() => {
    if (isInView && isDue) dispatch(scanForJunk());
  }, [isInView, isDue, dispatch]);
}

interface RunningScan {
  compared: number | null;
  isCancelling: boolean;
  cancel(): void;
}

/** Apart from `useScan`, so that progress redraws only the part that shows it. */
export function useRunningScan(): RunningScan | null {
  const dispatch = useAppDispatch();
  const scan = useAppSelector(({ clean }) => (clean.scan.phase === 'scanning' ? clean.scan : null));
  return scan && { ...scan, cancel: () => dispatch(cancelRequested()) };
}
