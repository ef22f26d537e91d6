import type { AppThunk } from '../app/RootState';
import { selectIndex } from '../fileIndex/indexSlice';
import { listFiles } from '../fileIndex/refreshIndex';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import { obtainAnyAccess } from '../permissions/permissionsSlice';
import { runJob, type JobControl, type Reading } from '../work/runJob';
import { followReview } from './followReview';
import { runReview } from './runReview';
import { reviewEnded } from './safetySlice';

function review(index: FileIndex, reading: Reading, control: JobControl): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const earlier = getState().safety.results;
    const { flaggedStamps } = getState().acceptedFindings;
    const results = await runReview({ storage, index, earlier, flaggedStamps, reading, control });
    dispatch(reviewEnded(results));
    await dispatch(followReview(results));
  };
}

/** "Review files": lists the files, and reads all that are in the review. */
export const reviewFiles = (): AppThunk<Promise<void>> =>
  runJob({
    name: 'review',
    mayStart: obtainAnyAccess(),
    run: control => async dispatch =>
      dispatch(review(await dispatch(listFiles(control.isCancelled)), 'all', control)),
  });

/** Follows a change of the index. It does not take up a review that its owner has cancelled. */
export const catchUpReview = (): AppThunk<Promise<void>> =>
  runJob({
    name: 'review',
    isCatchingUp: true,
    run: control => async (dispatch, getState) => {
      const index = selectIndex(getState());
      const wasCancelled = getState().safety.results?.status === 'cancelled';
      if (index) await dispatch(review(index, wasCancelled ? 'none' : 'new', control));
    },
  });
