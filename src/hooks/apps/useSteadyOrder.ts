import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';
import type { AppInsight } from './rules/AppInsight';
import { appsByName, packagesInOrder, type AppOrder, type AppSizes } from './rules/appOrder';

interface SteadyOrder {
  sorted: AppInsight[];
  /** Sorting again would move rows. */
  isBehind: boolean;
  sortAgain(): void;
}

/** The apps in the order that they had when it was chosen. What comes later moves no row, and new apps go to the end. */
export function useSteadyOrder(
  apps: readonly AppInsight[],
  sizes: AppSizes,
  order: AppOrder,
): SteadyOrder {
  const sortSizes = order === 'size' ? sizes : null;
  const byName = useMemo(() => appsByName(apps), [apps]);
  const fresh = useMemo(
    () => packagesInOrder(byName, sortSizes ?? new Map(), order),
    [byName, sortSizes, order],
  );
  const [held, hold] = useState({ order, packages: fresh });
  const sortAgain = (): void => hold({ order, packages: fresh });
  if (held.order !== order) sortAgain();
  const sorted = useMemo(() => {
    const places = new Map(held.packages.map((name, at) => [name, at]));
    return sortBy(apps, app => places.get(app.packageName) ?? Infinity);
  }, [apps, held]);
  return { sorted, isBehind: sorted.some((app, at) => app.packageName !== fresh[at]), sortAgain };
}
