import isEqual from 'lodash/isEqual';
import { useCallback } from 'react';
import type { VolumeUsage } from 'storage-module';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { batteryOf, ramOf, type Battery, type Ram } from './deviceFacts';
import type { Fact } from './rules/Fact';
import { refreshDevice } from './deviceSlice';

interface Device {
  volumes: Fact<VolumeUsage[]>;
  battery: Battery;
  ram: Ram;
  takenAtMs: number | undefined;
}

export function useDevice(): Device {
  const device = useAppSelector(state => state.device);
  return {
    volumes: device.volumes,
    battery: batteryOf(device),
    ram: ramOf(device),
    takenAtMs: device.takenAtMs,
  };
}

/** Apart from `useDevice`, so that a page that only asks for readings is not drawn again for each. */
export function useRefreshDevice(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(refreshDevice()), [dispatch]);
}

export const useVolumes = (): Fact<VolumeUsage[]> =>
  useAppSelector(({ device }) => device.volumes, isEqual);

/** Draws its caller again after each refresh, for what the system may have changed besides. */
export function useAfterEachRefresh(): void {
  useAppSelector(({ device }) => device.takenAtMs);
}
