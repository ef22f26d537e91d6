import { DAY_MS } from './fileState';

/** Builders for the system's raw records, with times in days before `nowMs`. */
export function appRecords(nowMs) {
  const ago = days => nowMs - days * DAY_MS;
  return {
    ago,
    app: (label, installedDays = 400, more = {}) => ({
      label,
      packageName: `org.${label}`,
      installedMs: ago(installedDays),
      isSystem: false,
      ...more,
    }),
    record: (label, periodDays, more = {}) => ({
      packageName: `org.${label}`,
      periodStartMs: ago(periodDays),
      lastUsedMs: 0,
      lastVisibleMs: 0,
      lastServiceMs: 0,
      foregroundMs: 0,
      ...more,
    }),
  };
}
