import memoize from 'lodash/memoize';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { AppCalls } from 'storage-module';
import { useDevice } from '../device/useDevice';
import { useKnownIndex } from '../fileIndex/useIndex';
import { useAppDispatch, useAppSelector, useServices } from '../store/useStore';
import { PAUSE } from '../work/rules/Work';
import { useSliced } from '../work/useSliced';
import { orderChosen, type AppsState } from './appsSlice';
import { clearAppCaches, openAppInfo, refreshApps } from './refreshApps';
import { appMediaOf } from './rules/appMedia';
import type { AppOrder, AppSizes } from './rules/appOrder';
import { guidanceOf, type Guidance } from './rules/guidance';
import { idleAppsOf, type IdleApps } from './rules/idleApps';

interface Apps extends Pick<AppsState, 'apps' | 'failureCause' | 'uninstalled' | 'order'> {
  chooseOrder(order: AppOrder): void;
  clearCaches(): void;
  refresh(): void;
  openInfo(packageName: string): void;
}

export function useApps(): Apps {
  const dispatch = useAppDispatch();
  return {
    apps: useAppSelector(({ apps }) => apps.apps),
    failureCause: useAppSelector(({ apps }) => apps.failureCause),
    uninstalled: useAppSelector(({ apps }) => apps.uninstalled),
    order: useAppSelector(({ apps }) => apps.order),
    chooseOrder: order => dispatch(orderChosen(order)),
    clearCaches: () => dispatch(clearAppCaches()),
    refresh: () => dispatch(refreshApps(true)),
    openInfo: useCallback(packageName => dispatch(openAppInfo(packageName)), [dispatch]),
  };
}

/** Reads the apps whenever `isInView` or Usage Access begins. */
export function useAppsOnDemand(isInView: boolean): void {
  const dispatch = useAppDispatch();
  const isGranted = useAppSelector(({ permissions }) => permissions.hasUsageAccess === true);
  useEffect(() => {
    if (isInView) dispatch(refreshApps(false));
  }, [dispatch, isInView, isGranted]);
}

export const useAppSizes = (): AppSizes => useAppSelector(({ apps }) => apps.sizes);

export function useIdleApps(): IdleApps {
  const apps = useAppSelector(state => state.apps.apps);
  const sizes = useAppSizes();
  return useMemo(() => idleAppsOf(apps ?? [], sizes), [apps, sizes]);
}

export function useAppMedia(): ReadonlyMap<string, number> | null {
  const index = useKnownIndex();
  return useSliced(
    useCallback(
      function* () {
        yield PAUSE;
        return index && (yield* appMediaOf(index));
      },
      [index],
    ),
  ).value;
}

const iconsOf = memoize((storage: AppCalls) =>
  memoize((packageName: string) => storage.readAppIcon(packageName).catch(() => null)),
);

/** Null until it has come, and if it cannot. */
export function useAppIcon(packageName: string): string | null {
  const { storage } = useServices();
  const [icon, setIcon] = useState<{ packageName: string; uri: string } | null>(null);
  useEffect(() => {
    let isWanted = true;
    iconsOf(storage)(packageName).then(uri => isWanted && uri && setIcon({ packageName, uri }));
    return () => {
      isWanted = false;
    };
  }, [storage, packageName]);
  return icon?.packageName === packageName ? icon.uri : null;
}

export function useGuidance(): Guidance {
  const { battery, volumes } = useDevice();
  return guidanceOf({ ...battery, volumes, apps: useApps().apps ?? null });
}
