import union from 'lodash/union';
import type { AppThunk } from '../app/RootState';
import { selectIndex } from '../fileIndex/indexSlice';
import { listFiles } from '../fileIndex/refreshIndex';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import { scanFinished } from '../launch/launchSlice';
import { obtainAnyAccess } from '../permissions/permissionsSlice';
import { selectSettings } from '../settings/settingsSlice';
import { inSlices } from '../work/inSlices';
import { PAUSE, type Work } from '../work/rules/Work';
import { runJob, type JobControl, type Reading } from '../work/runJob';
import { rowsFound, rowsReleased } from './cleanSlice';
import { findSimilar } from './findSimilar';
import { classify, sortRows, type Classified } from './rules/classify';
import { criteriaAt, hasThresholds, type Criteria } from './rules/Criteria';
import { withOffer } from './rules/offer';
import { runScan, type ScanOutcome } from './runScan';

function scan(
  classified: Classified,
  reading: Reading,
  control: JobControl,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const foundBefore = getState().clean.results?.foundIn;
    async function publish({ found, readings }: ScanOutcome): Promise<void> {
      const foundIn = union(found.foundIn, foundBefore);
      const results = await inSlices(
        withOffer({ ...found, foundIn }, getState().clean.choices),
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

function* classifiedAhead(known: FileIndex | null, criteria: Criteria): Work<Classified | null> {
  if (!known) return null;
  yield PAUSE;
  const classified = yield* classify(known, criteria, null);
  yield* sortRows(classified);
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
        dispatch(rowsReleased());
        const criteria = criteriaAt(now(), selectSettings(getState()));
        // The known files are classified while the engine looks for changes, which is most of a scan.
        const [ahead, index] = await Promise.all([
          inSlices(classifiedAhead(getState().fileIndex.index, criteria), storage.nextTask).catch(
            () => null,
          ),
          dispatch(listFiles(control.isCancelled)),
        ]);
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
