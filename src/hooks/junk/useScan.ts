import { accessCovers, hasAnyAccess } from '../permissions/accessRules';
import { selectSettings } from '../settings/settingsSlice';
import type { RootState } from '../store/createStore';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { cancelRequested, type JunkState } from './junkSlice';
import type { ScanProgress, ScanResults } from './runScan';
import { scanForJunk } from './scanForJunk';

interface Scan {
  phase: JunkState['phase'];
  results: ScanResults | null;
  failureCause: string | null;
  /** The thresholds were changed after these results were found. */
  isOutdated: boolean;
  /** The access that these results were found with has gone. */
  isAccessLost: boolean;
  start(): void;
}

export function selectIsAccessLost({ junk, permissions: { access } }: RootState): boolean {
  return junk.phase === 'review' && access !== null && !accessCovers(access, junk.results.access);
}

function selectIsOutdated(state: RootState): boolean {
  const [junk, settings] = [state.junk, selectSettings(state)];
  if (junk.phase !== 'review') return false;
  const { largeFileMB, oldFileDays } = junk.results.thresholds;
  return largeFileMB !== settings.largeFileMB || oldFileDays !== settings.oldFileDays;
}

/** A refusal stands only until access is granted, wherever that happens. */
function selectPhase({ junk, permissions: { access } }: RootState): JunkState['phase'] {
  return junk.phase === 'noAccess' && access && hasAnyAccess(access) ? 'idle' : junk.phase;
}

export function useScan(): Scan {
  const dispatch = useAppDispatch();
  return {
    phase: useAppSelector(selectPhase),
    results: useAppSelector(({ junk }) => (junk.phase === 'review' ? junk.results : null)),
    failureCause: useAppSelector(({ junk }) => (junk.phase === 'failed' ? junk.cause : null)),
    isOutdated: useAppSelector(selectIsOutdated),
    isAccessLost: useAppSelector(selectIsAccessLost),
    start: () => dispatch(scanForJunk()),
  };
}

interface RunningScan {
  progress: ScanProgress;
  isCancelling: boolean;
  cancel(): void;
}

/** Apart from `useScan`, so that progress redraws only the part that shows it. */
export function useRunningScan(): RunningScan | null {
  const dispatch = useAppDispatch();
  const scan = useAppSelector(({ junk }) => (junk.phase === 'scanning' ? junk : null));
  return scan && { ...scan, cancel: () => dispatch(cancelRequested()) };
}
