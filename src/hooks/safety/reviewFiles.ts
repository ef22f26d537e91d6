import throttle from 'lodash/throttle';
import { withLock } from '../fileIndex/lock';
import { listFiles, PROGRESS_INTERVAL_MS } from '../fileIndex/refreshIndex';
import { obtainAnyAccess } from '../permissions/permissionsSlice';
import type { AppThunk } from '../store/createStore';
import { messageOf } from '../store/messageOf';
import { listAsKept } from './keepFinding';
import { selectFindings } from './keptFindingsSlice';
import { runReview, type ReviewProgress } from './runReview';
import { reviewAdvanced, reviewEnded, reviewFailed, reviewStarted } from './safetySlice';

export function reviewFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    if (getState().safety.review.phase === 'reviewing') return;
    dispatch(reviewStarted());
    function isCancelled(): boolean {
      const { review } = getState().safety;
      return review.phase === 'reviewing' && review.isCancelling;
    }
    async function reviewNow(): Promise<void> {
      const index = await dispatch(listFiles(isCancelled));
      const onProgress = throttle(
        (progress: ReviewProgress) => dispatch(reviewAdvanced(progress)),
        PROGRESS_INTERVAL_MS,
        { trailing: false },
      );
      const earlier = getState().safety.results?.verdicts;
      dispatch(reviewEnded(await runReview({ storage, index, earlier, isCancelled, onProgress })));
      // Kept content can turn up under another name.
      dispatch(listAsKept(selectFindings(getState()).kept));
    }
    try {
      if (await dispatch(obtainAnyAccess()))
        await dispatch(withLock('review', reviewNow, isCancelled));
    } catch (error) {
      dispatch(reviewFailed(messageOf(error)));
    }
    dispatch(reviewEnded(null));
  };
}
