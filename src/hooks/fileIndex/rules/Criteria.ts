import moment from 'moment';

export interface Thresholds {
  largeFileMB: number;
  oldFileDays: number;
}

/** The cut-offs of one scan, worked out once so that each file needs only comparisons of numbers. */
export interface Criteria {
  largeBytes: number;
  oldBeforeMs: number;
  recentAfterMs: number;
  twoDaysAgoMs: number;
}

const BYTES_PER_MB = 1_000_000;
export const DAY_MS = 24 * 60 * 60 * 1000;
const EARLIEST_KNOWN_MS = Date.UTC(1981, 0, 1);

export function criteriaAt(nowMs: number, thresholds: Thresholds): Criteria {
  return {
    largeBytes: thresholds.largeFileMB * BYTES_PER_MB,
    oldBeforeMs: moment(nowMs).subtract(thresholds.oldFileDays, 'days').valueOf(),
    recentAfterMs: nowMs - DAY_MS,
    twoDaysAgoMs: nowMs - 2 * DAY_MS,
  };
}

/** Cameras without a clock write 1970 or 1980, and some apps write dates far ahead. */
export function knownDates(nowMs: number): [earliestMs: number, latestMs: number] {
  return [EARLIEST_KNOWN_MS, nowMs + DAY_MS];
}
