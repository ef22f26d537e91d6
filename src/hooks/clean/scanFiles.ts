import union from 'lodash/union';
import type { AppThunk } from '../app/RootState';
import { selectIndex } from '../fileIndex/indexSlice';
import { listFiles } from '../fileIndex/refreshIndex';
import { isSameRevision, type FileIndex } from '../fileIndex/rules/FileIndex';
import { scanFinished } from '../launch/launchSlice';
import { obtainAnyAccess } from '../permissions/permissionsSlice';
import { selectSettings } from '../settings/settingsSlice';
import { inSlices } from '../work/inSlices';
import { PAUSE, until, type Work } from '../work/rules/Work';
import { runJob, type JobControl, type Reading } from '../work/runJob';
import { rowsFound, rowsReleased, type CleanState } from './cleanSlice';
import { findSimilar } from '../similar/findSimilar';
import { classify, sortRows, type Classified } from '../scan/rules/classify';
import { criteriaAt, hasThresholds, type Criteria } from '../scan/rules/Criteria';
import { resultsOf } from './rules/resultsOf';
import type { ScanResults } from './rules/ScanResults';
import { runScan, type ScanOutcome } from '../scan/runScan';

function scan(
  classified: Classified,
  reading: Reading,
  control: JobControl,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const foundBefore = getState().clean.results?.foundIn;
    async function publish({ found, readings }: ScanOutcome): Promise<void> {
      const foundIn = union(found.foundIn, foundBefore);
      const { choices, handKeptIds } = getState().clean;
      const results = await inSlices(
        resultsOf({ ...found, foundIn }, choices, handKeptIds),
        storage.nextTask,
      );
      // Drawing the results is a long task by itself.
      await storage.nextTask();
      dispatch(rowsFound({ results, readings }));
    }
    const earlier = getState().clean.readings;
    await publish(
      await runScan({ storage, classified, earlier, reading, control, onInterim: publish }),
    );
  };
}

/** Up to this many files, the results of two scans fit in memory together. */
const MOST_FILES_HELD = 250_000;

const resultsToHold = ({ results }: CleanState): ScanResults | null =>
  results && results.filesChecked <= MOST_FILES_HELD ? results : null;

function* classifiedAhead(
  known: FileIndex | null,
  criteria: Criteria,
  control: JobControl,
): Work<Classified | null> {
  if (!known) return null;
  yield PAUSE;
  const classified = yield* classify(known, criteria, null);
  yield* sortRows(classified, control.isCancelled);
  return classified;
}

/** "Scan": lists the files, and looks at all of them anew. */
export const scanFiles = (): AppThunk<Promise<void>> =>
  runJob({
    name: 'scan',
    mayStart: obtainAnyAccess(),
    run:
      control =>
      async (dispatch, getState, { services: { storage, now } }) => {
        const { readings } = getState().clean;
        const earlier = resultsToHold(getState().clean);
        const givesUp = (): boolean => earlier !== null && control.isCancelled();
        dispatch(rowsReleased());
        const criteria = criteriaAt(now(), selectSettings(getState()));
        // The known files are classified while the engine looks for changes, which is most of a scan.
        const [ahead, index] = await Promise.all([
          inSlices(
            until(givesUp, classifiedAhead(getState().fileIndex.index, criteria, control)),
            storage.nextTask,
          ).catch(() => null),
          dispatch(listFiles(control.isCancelled)),
        ]);
        // It has found nothing new, so the earlier results stand.
        if (earlier && givesUp() && isSameRevision(earlier.classified.index, index)) {
          dispatch(rowsFound({ results: earlier, readings }));
          return;
        }
        const classified = await inSlices(classify(index, criteria, ahead), storage.nextTask);
        await dispatch(scan(classified, 'all', control));
        if (control.isCancelled()) return;
        dispatch(scanFinished(new Date(now()).toISOString()));
        if (getState().launch.findsSimilar) dispatch(findSimilar());
      },
  });

/** Follows a change of the index or of the thresholds. It does not take up a scan that its owner has cancelled. */
export const catchUpScan = (): AppThunk<Promise<void>> =>
  runJob({
    name: 'scan',
    isCatchingUp: true,
    run:
      control =>
      async (dispatch, getState, { services: { storage, now } }) => {
        const [index, settings] = [selectIndex(getState()), selectSettings(getState())];
        if (!index) return;
        const reading = getState().clean.results?.status === 'cancelled' ? 'none' : 'new';
        const known = getState().clean.results?.classified.criteria;
        const criteria =
          known && hasThresholds(known, settings) ? known : criteriaAt(now(), settings);
        if (criteria !== known) dispatch(rowsReleased());
        const work = classify(index, criteria, getState().clean.results?.classified ?? null);
        await dispatch(scan(await inSlices(work, storage.nextTask), reading, control));
      },
  });
