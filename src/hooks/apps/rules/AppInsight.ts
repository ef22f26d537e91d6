import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import type { AppList, InstalledApp, UsageRecord } from 'storage-module';
import { DAY_MS, knownDates } from '../../fileIndex/rules/dates';

export const IDLE_DAYS = 30;
export const FOREGROUND_DAYS = 7;

export interface Usage {
  /** The periods of one day, which alone give foreground time. */
  days: readonly UsageRecord[];
  longer: readonly UsageRecord[];
}

export interface AppUse {
  /** Null when no use is recorded. */
  lastUsedMs: number | null;
  /** Null when the system kept no day at all. */
  foregroundMs: number | null;
  /** Null when the records do not reach back far enough to tell. */
  isInactive: boolean | null;
}

export interface AppInsight {
  packageName: string;
  label: string;
  /** Null without usage data. */
  use: AppUse | null;
}

/** Each package once, with its records merged and judged. */
export function insightsOf(list: AppList, usage: Usage | null, nowMs: number): AppInsight[] {
  const records = usage ? [...usage.days, ...usage.longer] : [];
  // A phone that starts without a clock dates records in 1970. A date ahead is a use all the same.
  const [earliestMs] = knownDates(nowMs);
  const dated = (ms: number): number | null => (ms < earliestMs ? null : Math.min(ms, nowMs));
  const idleBeforeMs = nowMs - IDLE_DAYS * DAY_MS;
  const reachesBack = records.some(
    ({ periodStartMs }) => (dated(periodStartMs) ?? nowMs) <= idleBeforeMs,
  );
  const byPackage = groupBy(records, 'packageName');
  // The system returns whole periods, so the one that began earlier would add an eighth day.
  const week = (usage?.days ?? []).filter(
    day => day.periodStartMs > nowMs - FOREGROUND_DAYS * DAY_MS,
  );
  const weekByPackage = groupBy(week, 'packageName');
  const inUseUnopened = new Set([...list.keyboards, ...list.launchers]);

  function judge({ packageName, installedMs, isSystem }: InstalledApp): AppUse {
    const times = (byPackage[packageName] ?? []).flatMap(each => [
      each.lastUsedMs,
      each.lastVisibleMs,
      each.lastServiceMs,
    ]);
    const lastUsedMs = dated(Math.max(0, ...times));
    const isOld = (dated(installedMs) ?? nowMs) < idleBeforeMs;
    const isIdle =
      isOld && !isSystem && !inUseUnopened.has(packageName) && (lastUsedMs ?? 0) <= idleBeforeMs;
    return {
      lastUsedMs,
      foregroundMs: week.length === 0 ? null : sumBy(weekByPackage[packageName], 'foregroundMs'),
      isInactive: isIdle && !reachesBack ? null : isIdle,
    };
  }
  return uniqBy(list.apps, 'packageName').map(app => ({
    packageName: app.packageName,
    label: app.label,
    use: usage && judge(app),
  }));
}
