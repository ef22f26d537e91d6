import moment from 'moment';
import { useEffect, useReducer, useState } from 'react';
import type { AppThunk } from '../app/RootState';
import { useAfterEachRefresh } from '../device/useDevice';
import { placesCleared } from '../launch/launchSlice';
import { useAppDispatch, useAppSelector, useServices } from '../store/useStore';
import type { CleanupRecord } from './rules/CleanupRecord';
import { historyCleared } from './historySlice';
import { lastSevenDays, type DayTotal } from './lastSevenDays';

function clearHistory(): AppThunk<Promise<void>> {
  return async (dispatch, _, { savedData }) => {
    savedData.values.history.discard();
    dispatch(historyCleared());
    dispatch(placesCleared());
    await savedData.flush();
  };
}

interface History {
  records: CleanupRecord[];
  /** The saved records could not be read, so an empty list does not mean that there are none. */
  isUnread: boolean;
}

export function useHistory(): History {
  return {
    records: useAppSelector(({ history }) => history.records),
    isUnread: useAppSelector(({ saving }) => saving.history.isUnread),
  };
}

interface HistoryClearing {
  /** Something is stored, be it only damaged data, or a clearing that did not reach the disk. */
  canClear: boolean;
  isUnsaved: boolean;
  clear(): Promise<void>;
}

export function useHistoryClearing(): HistoryClearing {
  const dispatch = useAppDispatch();
  const { records } = useHistory();
  const { isUnread, isUnsaved } = useAppSelector(({ saving }) => saving.history);
  const hasPlaces = useAppSelector(({ launch }) => Boolean(launch.recentPlaces?.length));
  const [holdsDamagedData, setHoldsDamagedData] = useState(false);
  useEffect(() => {
    dispatch((_, __, { savedData }) => savedData.values.history.holdsDamagedData()).then(
      setHoldsDamagedData,
    );
  }, [dispatch]);
  return {
    canClear: records.length > 0 || hasPlaces || isUnread || isUnsaved || holdsDamagedData,
    isUnsaved,
    async clear() {
      setHoldsDamagedData(false);
      await dispatch(clearHistory());
    },
  };
}

/** Follows midnight by itself, and a clock that was set at the next reading of the device. */
export function useLastSevenDays(): DayTotal[] {
  const { now } = useServices();
  const records = useAppSelector(({ history }) => history.records);
  useAfterEachRefresh();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const nowMs = now();
  useEffect(() => {
    const timer = setTimeout(redraw, moment(nowMs).endOf('day').diff(nowMs) + 1);
    return () => clearTimeout(timer);
  });
  return lastSevenDays(records, nowMs);
}
