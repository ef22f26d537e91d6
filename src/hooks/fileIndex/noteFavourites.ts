import isEqual from 'lodash/isEqual';
import type { AppThunk } from '../app/RootState';
import { atOnce } from '../work/rules/Work';
import { indexChanged } from './indexSlice';
import { changeBetween } from './rules/IndexChange';

/** Tells every tab of favourites that were read since the last listing. The caller holds the lock. */
export function noteFavourites(ids: readonly number[]): AppThunk<void> {
  return (dispatch, getState) => {
    const { index: earlier, isInSyncWithEngine } = getState().fileIndex;
    const favouriteIds = new Set(ids);
    if (!earlier || !isInSyncWithEngine || isEqual(favouriteIds, earlier.favouriteIds)) return;
    const index = { ...earlier, favouriteIds, revision: earlier.revision + 1 };
    dispatch(indexChanged({ index, change: atOnce(changeBetween(earlier, index)) }));
  };
}
