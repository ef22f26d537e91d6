import throttle from 'lodash/throttle';
import { scanFinished } from '../launch/launchSlice';
import { hasAnyAccess } from '../permissions/accessRules';
import { askForMediaAccess, readAccess } from '../permissions/permissionsSlice';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk, RootState } from '../store/createStore';
import { messageOf } from '../store/messageOf';
import {
  accessRefused,
  accessRequested,
  engineFailed,
  scanAdvanced,
  scanEnded,
  scanStarted,
} from './junkSlice';
import { runScan, type ScanProgress } from './runScan';

const PROGRESS_INTERVAL_MS = 100;

function isBusy({ junk, deletion }: RootState): boolean {
  return junk.phase === 'asking' || junk.phase === 'scanning' || deletion.phase !== 'idle';
}

export function scanForJunk(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage, now } }) => {
    if (isBusy(getState())) return;
    dispatch(scanStarted());
    const onProgress = throttle(
      (progress: ScanProgress) => dispatch(scanAdvanced(progress)),
      PROGRESS_INTERVAL_MS,
    );
    try {
      if (!hasAnyAccess(await dispatch(readAccess()))) {
        dispatch(accessRequested());
        const isGranted = hasAnyAccess(await dispatch(askForMediaAccess()));
        dispatch(isGranted ? scanStarted() : accessRefused());
        if (!isGranted) return;
      }
      storage.keepScreenOn(true);
      const { largeFileMB, oldFileDays } = selectSettings(getState());
      const results = await runScan({
        storage,
        nowMs: now(),
        thresholds: { largeFileMB, oldFileDays },
        onProgress,
        isCancelled: () => {
          const state = getState().junk;
          return state.phase === 'scanning' && state.isCancelling;
        },
      });
      // Drawing the results is a long task by itself.
      await storage.nextTask();
      dispatch(scanEnded(results));
      if (results.status !== 'cancelled') dispatch(scanFinished(new Date(now()).toISOString()));
    } catch (error) {
      dispatch(engineFailed(messageOf(error)));
    } finally {
      onProgress.cancel();
      storage.keepScreenOn(false);
    }
  };
}
