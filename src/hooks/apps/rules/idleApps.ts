import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { AppInsight } from './AppInsight';
import type { AppSizes } from './appOrder';

export interface IdleApps {
  /** Largest first. */
  apps: AppInsight[];
  /** Of those whose sizes are known. */
  bytes: number;
}

export function idleAppsOf(all: readonly AppInsight[], sizes: AppSizes): IdleApps {
  const bytesOf = ({ packageName }: AppInsight): number => sizes.get(packageName)?.bytes ?? 0;
  const apps = sortBy(
    all.filter(app => app.use?.isInactive),
    app => -bytesOf(app),
  );
  return { apps, bytes: sumBy(apps, bytesOf) };
}

/** Whether Android's records are too short to tell of some app that it is idle. */
export const hasTooFewRecords = (all: readonly AppInsight[]): boolean =>
  all.some(app => app.use?.isInactive === null);
