import moment from 'moment';
import { useEffect, useReducer } from 'react';
import { useDevice } from '../device/useDevice';
import type { AppThunk } from '../store/createStore';
import { useAppDispatch, useAppSelector, useServices } from '../store/useStore';
import type { CleanupRecord } from './CleanupRecord';
import { historyCleared } from './historySlice';
import { lastSevenDays, type DayTotal } from './lastSevenDays';

function clearHistory(): AppThunk<Promise<void>> {
  return async (dispatch, _, { savedData }) => {
    savedData.values.history.discard();
    dispatch(historyCleared());
    await savedData.flush();
  };
}

interface History {
  records: CleanupRecord[];
  /** The saved records could not be read, so an empty list does not mean that there are none. */
  isUnread: boolean;
  clear(): Promise<void>;
}

export function useHistory(): History {
  const dispatch = useAppDispatch();
  return {
    records: useAppSelector(({ history }) => history.records),
    isUnread: useAppSelector(({ saving }) => saving.history.isUnread),
    clear: () => dispatch(clearHistory()),
  };
}

/** Follows midnight by itself, and a new time zone at the next reading of the device. */
export function useLastSevenDays(): DayTotal[] {
  const { now } = useServices();
  const records = useAppSelector(({ history }) => history.records);
  useDevice();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const nowMs = now();
  useEffect(() => {
    const timer = setTimeout(redraw, moment(nowMs).endOf('day').diff(nowMs) + 1);
    return () => clearTimeout(timer);
  });
  return lastSevenDays(records, nowMs);
}
