import type { AppThunk, RootState } from '../store/createStore';
import { messageOf } from '../store/messageOf';
import { indexDropped, readerChanged, type Reader } from './indexSlice';

export type Holder = Reader | 'deletion';

/** The one lock. A deletion holds it from its confirm sheet on, so that nothing changes under its plan. */
export function selectLockHolder({ fileIndex, deletion }: RootState): Holder | null {
  const isDeleting = deletion.phase === 'confirming' || deletion.phase === 'deleting';
  return isDeleting ? 'deletion' : fileIndex.reader;
}

/** Waits for the lock, then runs `work`, unless it is called off first. A failure of the work drops the index. */
export function withLock(
  reader: Reader,
  work: () => Promise<unknown>,
  isCalledOff = (): boolean => false,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage }, nextChange }) => {
    while (selectLockHolder(getState()) && !isCalledOff()) await nextChange();
    if (isCalledOff()) return;
    dispatch(readerChanged(reader));
    storage.keepScreenOn(true);
    try {
      await work();
    } catch (error) {
      dispatch(indexDropped(messageOf(error)));
    }
    storage.keepScreenOn(false);
    dispatch(readerChanged(null));
  };
}
