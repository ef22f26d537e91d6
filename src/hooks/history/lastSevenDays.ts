import sumBy from 'lodash/sumBy';
import moment from 'moment';
import { bytesGainedBy, type CleanupRecord } from './rules/CleanupRecord';

export interface DayTotal {
  startMs: number;
  bytesFreed: number;
}

/** The room gained on internal storage. Calendar days in local time, today last. A day can have 23 or 25 hours. */
export function lastSevenDays(records: readonly CleanupRecord[], nowMs: number): DayTotal[] {
  const startOfDay = (daysAgo: number): number =>
    moment(nowMs).subtract(daysAgo, 'days').startOf('day').valueOf();
  const cleanups = records.map(record => ({
    atMs: Date.parse(record.finishedAt),
    bytesFreed: bytesGainedBy(record),
  }));
  return [6, 5, 4, 3, 2, 1, 0].map(daysAgo => {
    const [startMs, endMs] = [startOfDay(daysAgo), startOfDay(daysAgo - 1)];
    const bytesFreed = sumBy(
      cleanups.filter(({ atMs }) => atMs >= startMs && atMs < endMs),
      'bytesFreed',
    );
    return { startMs, bytesFreed };
  });
}
