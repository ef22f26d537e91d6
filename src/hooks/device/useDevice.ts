import { useCallback } from 'react';
import type { VolumeUsage } from 'storage-module';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { batteryOf, ramOf, type Battery, type Fact, type Ram } from './deviceFacts';
import { refreshDevice } from './deviceSlice';

interface Device {
  volumes: Fact<VolumeUsage[]>;
  battery: Battery;
  ram: Ram;
  takenAtMs: number | undefined;
  refresh(): Promise<void>;
}

export function useDevice(): Device {
  const dispatch = useAppDispatch();
  const device = useAppSelector(state => state.device);
  return {
    volumes: device.volumes,
    battery: batteryOf(device),
    ram: ramOf(device),
    takenAtMs: device.takenAtMs,
    refresh: useCallback(() => dispatch(refreshDevice()), [dispatch]),
  };
}
