import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { refreshDevice } from './deviceSlice';
import type { DeviceSnapshot } from './DeviceSnapshot';

export function useDevice(): { snapshot: DeviceSnapshot | null; refresh(): void } {
  const dispatch = useAppDispatch();
  return {
    snapshot: useAppSelector(({ device }) => device.snapshot),
    refresh: useCallback(() => {
      dispatch(refreshDevice());
    }, [dispatch]),
  };
}
