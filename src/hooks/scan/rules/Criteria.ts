import moment from 'moment';
import { DAY_MS } from '../../fileIndex/rules/dates';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import type { Thresholds } from '../../settings/settingRules';

/** The cut-offs of one scan, worked out once so that each file needs only comparisons of numbers. */
export interface Criteria {
  thresholds: Thresholds;
  largeBytes: number;
  oldBeforeMs: number;
  recentAfterMs: number;
  nowMs: number;
}

const BYTES_PER_MB = 1_000_000;

export const daysBefore = (nowMs: number, days: number): number =>
  moment(nowMs).subtract(days, 'days').valueOf();

export function criteriaAt(nowMs: number, { largeFileMB, oldFileDays }: Thresholds): Criteria {
  return {
    thresholds: { largeFileMB, oldFileDays },
    largeBytes: largeFileMB * BYTES_PER_MB,
    oldBeforeMs: daysBefore(nowMs, oldFileDays),
    recentAfterMs: nowMs - DAY_MS,
    nowMs,
  };
}

export const hasThresholds = ({ thresholds }: Criteria, wanted: Thresholds): boolean =>
  thresholds.largeFileMB === wanted.largeFileMB && thresholds.oldFileDays === wanted.oldFileDays;

export const isOld = ({ modifiedMs }: IndexedFile, criteria: Criteria): boolean =>
  modifiedMs !== null && modifiedMs < criteria.oldBeforeMs;

export const isOlderThan = (
  days: number,
  { modifiedMs }: IndexedFile,
  { nowMs }: Criteria,
): boolean => modifiedMs !== null && modifiedMs < nowMs - days * DAY_MS;

export const isRecent = ({ modifiedMs }: IndexedFile, criteria: Criteria): boolean =>
  modifiedMs !== null && modifiedMs > criteria.recentAfterMs;
