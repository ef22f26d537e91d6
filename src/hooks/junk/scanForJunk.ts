import throttle from 'lodash/throttle';
import { withLock } from '../fileIndex/lock';
import { listFiles, PROGRESS_INTERVAL_MS } from '../fileIndex/refreshIndex';
import { criteriaAt } from '../fileIndex/rules/Criteria';
import { scanFinished } from '../launch/launchSlice';
import { obtainAnyAccess } from '../permissions/permissionsSlice';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../store/createStore';
import { messageOf } from '../store/messageOf';
import { classifyAhead } from './classifyAhead';
import {
  accessRefused,
  comparisonAdvanced,
  quickResultsFound,
  scanCalledOff,
  scanEnded,
  scanFailed,
  scanStarted,
} from './junkSlice';
import { runScan } from './runScan';

export function scanForJunk(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage, now } }) => {
    if (getState().clean.scan.phase === 'scanning' || getState().deletion.phase !== 'idle') return;
    dispatch(scanStarted());

    function isCancelled(): boolean {
      const { scan } = getState().clean;
      return scan.phase === 'scanning' && scan.isCancelling;
    }

    async function scanNow(): Promise<void> {
      const { largeFileMB, oldFileDays, keep } = selectSettings(getState());
      const thresholds = { largeFileMB, oldFileDays };
      const builderFor = classifyAhead(
        getState().fileIndex.index,
        criteriaAt(now(), thresholds),
        storage.nextTask,
      );
      const index = await dispatch(listFiles(isCancelled));
      const chosenIds = getState().clean.results?.copyFacts.chosenIds ?? new Set<number>();
      const results = await runScan({
        storage,
        index,
        builder: await builderFor(index),
        keeping: { rule: keep, chosenIds },
        onQuickResults: quick => dispatch(quickResultsFound(quick)),
        thresholds,
        isCancelled,
        onCompared: throttle(
          fraction => dispatch(comparisonAdvanced(fraction)),
          PROGRESS_INTERVAL_MS,
          { trailing: false },
        ),
      });
      // Drawing the results is a long task by itself.
      await storage.nextTask();
      dispatch(scanEnded(results));
      if (results.status !== 'cancelled') dispatch(scanFinished(new Date(now()).toISOString()));
    }

    try {
      if (await dispatch(obtainAnyAccess())) await dispatch(withLock('scan', scanNow, isCancelled));
      else dispatch(accessRefused());
    } catch (error) {
      dispatch(scanFailed(messageOf(error)));
    }
    if (isCancelled()) dispatch(scanCalledOff());
  };
}
