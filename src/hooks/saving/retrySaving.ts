import { REHYDRATE } from 'redux-persist';
import type { AppThunk } from '../app/RootState';
import { within } from '../work/within';
import { PATIENCE_MS } from './SavedValue';
import { SAVED_KEYS } from './savingSlice';

/** Reads what could not be read, then writes what could not be written. */
export function retrySaving(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { savedData }) => {
    const reads = SAVED_KEYS.filter(key => getState().saving[key].isUnread).map(async key =>
      dispatch({ type: REHYDRATE, key, payload: await savedData.values[key].read() }),
    );
    await within(PATIENCE_MS, Promise.all(reads), null);
    await savedData.flush();
  };
}
