import partition from 'lodash/partition';
import throttle from 'lodash/throttle';
import type { AppCalls, UsageInterval, UsageRecord } from 'storage-module';
import type { AppThunk } from '../app/RootState';
import { refreshDevice, selectInternalFreeBytes } from '../device/deviceSlice';
import { DAY_MS } from '../fileIndex/rules/dates';
import { readUsageAccess, systemPageTried } from '../permissions/permissionsSlice';
import { fewAtOnce } from '../work/fewAtOnce';
import { messageOf } from '../work/messageOf';
import { answerWithin, SYSTEM_PATIENCE_MS, within } from '../work/within';
import {
  appsListed,
  appUninstalled,
  appVisited,
  listingFailed,
  readingBegan,
  sizesMeasured,
} from './appsSlice';
import { FOREGROUND_DAYS, insightsOf, type Usage } from './rules/AppInsight';
import { packagesInOrder, type AppBytes } from './rules/appOrder';

const USAGE_DAYS = 2 * 365;
const SIZES_AT_ONCE = 8;
/** Sizes come in batches, so that the list is not drawn for each. */
const SIZES_EVERY_MS = 250;
const LIST_PATIENCE_MS = 30_000;

/** Null when the system fails to answer. */
async function usageFrom(storage: AppCalls, nowMs: number): Promise<Usage | null> {
  const read = (interval: UsageInterval, days: number): Promise<UsageRecord[]> =>
    storage.readUsage(interval, nowMs - days * DAY_MS, nowMs);
  const reads = Promise.all([
    read('daily', FOREGROUND_DAYS),
    read('monthly', USAGE_DAYS),
    read('yearly', USAGE_DAYS),
  ]);
  const answers = await answerWithin(SYSTEM_PATIENCE_MS, reads);
  return answers && { days: answers[0], longer: [...answers[1], ...answers[2]] };
}

function measureApps(waiting: string[], isWanted: () => boolean): AppThunk<Promise<void>> {
  return async (dispatch, _, { services: { storage } }) => {
    const measured = new Map<string, AppBytes | null>();
    const report = throttle(() => isWanted() && dispatch(sizesMeasured(measured)), SIZES_EVERY_MS, {
      leading: false,
    });
    await fewAtOnce(SIZES_AT_ONCE, waiting, isWanted, async name => {
      const size = await answerWithin(LIST_PATIENCE_MS, storage.readAppSize(name));
      measured.set(
        name,
        size && { bytes: size.appBytes + size.dataBytes, cacheBytes: size.cacheBytes },
      );
      report();
    });
    report.flush();
  };
}

/** An app's own size is no promise of what its removal frees, so the gain is measured. */
function noteUninstalled(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { apps, visited, visit } = getState().apps;
    if (!visit || !apps || apps.some(app => app.packageName === visited)) return;
    await dispatch(refreshDevice());
    const freeBytes = selectInternalFreeBytes(getState());
    if (freeBytes !== null && getState().apps.visit === visit)
      dispatch(
        appUninstalled({
          label: visit.label,
          gainedBytes: Math.max(0, freeBytes - visit.freeBytes),
        }),
      );
  };
}

/** Reads the list, then the sizes that it lacks, and with `again` the others too. An old size shows until its new one comes. */
export function refreshApps(again: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage, now } }) => {
    dispatch(readingBegan());
    const { reading } = getState().apps;
    const isCurrent = (): boolean => getState().apps.reading === reading;
    const mayMeasure = (): boolean => isCurrent() && getState().permissions.hasUsageAccess === true;
    try {
      const [list, usage] = await Promise.all([
        within(LIST_PATIENCE_MS, storage.listApps(), 'late' as const),
        dispatch(readUsageAccess()).then(isGranted =>
          isGranted ? usageFrom(storage, now()) : null,
        ),
      ]);
      if (list === 'late') throw new Error('Android did not answer');
      if (!isCurrent()) return;
      const apps = list && insightsOf(list, mayMeasure() ? usage : null, now());
      dispatch(appsListed(apps));
      dispatch(noteUninstalled());
      const { sizes, visited } = getState().apps;
      const [known, unknown] = partition(packagesInOrder(apps ?? [], sizes, 'lastUse'), name =>
        sizes.has(name),
      );
      await dispatch(
        measureApps(
          again
            ? [
                ...known.filter(name => name === visited),
                ...unknown,
                ...known.filter(name => name !== visited),
              ]
            : unknown,
          mayMeasure,
        ),
      );
    } catch (error) {
      if (isCurrent()) dispatch(listingFailed(messageOf(error)));
    }
  };
}

/** On the system's page an app can be uninstalled, or lose its cache. */
export function openAppInfo(packageName: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const label =
      getState().apps.apps?.find(app => app.packageName === packageName)?.label ?? packageName;
    const freeBytes = selectInternalFreeBytes(getState());
    dispatch(
      appVisited({ visited: packageName, visit: freeBytes === null ? null : { label, freeBytes } }),
    );
    dispatch(systemPageTried(await storage.openAppInfo(packageName).catch(() => false)));
    await dispatch(refreshApps(false));
  };
}

export function clearAppCaches(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services: { storage } }) => {
    dispatch(systemPageTried(await storage.clearAppCaches().catch(() => false)));
    await Promise.all([dispatch(refreshDevice()), dispatch(refreshApps(true))]);
  };
}
