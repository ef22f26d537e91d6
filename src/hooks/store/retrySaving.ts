import { REHYDRATE } from 'redux-persist';
import type { AppThunk } from './createStore';
import { SAVED_KEYS } from './savingSlice';

/** Reads what could not be read, then writes what could not be written. */
export function retrySaving(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { savedData }) => {
    for (const key of SAVED_KEYS) {
      if (!getState().saving[key].isUnread) continue;
      dispatch({ type: REHYDRATE, key, payload: await savedData.values[key].read() });
    }
    await savedData.flush();
  };
}
