import sortBy from 'lodash/sortBy';
import { folded, naturalKey } from '../../fileIndex/rules/names';
import { hasAll, searchWords } from '../../lists/rules/search';
import type { AppInsight } from './AppInsight';

export const APP_ORDERS = ['lastUse', 'size', 'name'] as const;
export type AppOrder = (typeof APP_ORDERS)[number];

export interface AppBytes {
  /** The app and its data, with the cache. */
  bytes: number;
  cacheBytes: number;
}

/** By package. Null is a size that the system withholds; one that is absent has not come yet. */
export type AppSizes = ReadonlyMap<string, AppBytes | null>;

export const appsByName = (apps: readonly AppInsight[]): AppInsight[] =>
  sortBy(apps, app => naturalKey(folded(app.label)), 'packageName');

/** Longest unused first, or largest first. Ties keep their order, as all do for 'name'. */
export function packagesInOrder(
  apps: readonly AppInsight[],
  sizes: AppSizes,
  order: AppOrder,
): string[] {
  const rankOf = ({ packageName, use }: AppInsight): number => {
    if (order === 'size') return -(sizes.get(packageName)?.bytes ?? -1);
    // An app that is merely never opened, such as a keyboard, must not lead the idle ones.
    return order === 'lastUse' ? (use?.lastUsedMs ?? (use?.isInactive ? 0 : Infinity)) : 0;
  };
  return sortBy(apps, rankOf).map(app => app.packageName);
}

/** Those whose name or package holds every word of `text`. */
export function searchApps(apps: readonly AppInsight[], text: string): readonly AppInsight[] {
  if (text === '') return apps;
  const words = searchWords(text);
  return apps.filter(({ label, packageName }) => hasAll(folded(`${label} ${packageName}`), words));
}
