import type { AppThunk, RootState } from '../app/RootState';
import { holderChanged, type Holder } from './workSlice';

/** One lock keeps jobs and operations apart. Browsing never takes it. */
export const selectLockHolder = ({ work }: RootState): Holder | null => work.holder;

/** Returns whether the lock was free. */
export function takeLock(holder: Holder): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectLockHolder(getState())) return false;
    dispatch(holderChanged(holder));
    return true;
  };
}

/** Resolves to whether it took the lock before it was called off. */
export function waitForLock(
  holder: Holder,
  isCalledOff: () => boolean,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { nextChange }) => {
    while (!isCalledOff()) {
      if (dispatch(takeLock(holder))) return true;
      await nextChange();
    }
    return false;
  };
}

export const releaseLock = (): ReturnType<typeof holderChanged> => holderChanged(null);
