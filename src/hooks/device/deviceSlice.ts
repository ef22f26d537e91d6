import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Vitals, VolumeUsage } from 'storage-module';
import type { AppThunk, RootState } from '../app/RootState';
import { indexChanged } from '../fileIndex/indexSlice';
import type { DeviceInfo } from '../store/Services';
import { answerWithin, SYSTEM_PATIENCE_MS } from '../work/within';

/** A reading is absent until it first comes, and null when it failed. */
export interface Readings {
  volumes?: VolumeUsage[] | null;
  vitals?: Vitals | null;
  power?: Awaited<ReturnType<DeviceInfo['getPowerState']>> | null;
  ramTotalBytes?: number | null;
}

export interface DeviceState extends Readings {
  /** When the last refresh ended. */
  takenAtMs?: number;
  /** The whole system's, where Android tells it apart from this app's. */
  systemLocale?: string;
}

const initialState: DeviceState = {};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceRead: (state, { payload }: PayloadAction<DeviceState>) => ({ ...state, ...payload }),
  },
  // Each listing and each operation measures the volumes at its end.
  extraReducers: builder =>
    builder.addCase(indexChanged, (state, { payload: { index } }) =>
      index.usage ? { ...state, volumes: index.usage } : state,
    ),
});

export const { deviceRead } = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;

/** Each reading shows as it comes: one that fails or hangs does not hide the others. */
export function refreshDevice(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services: { storage, deviceInfo, now } }) => {
    async function read<Name extends keyof Readings>(
      name: Name,
      reading: Promise<Readings[Name]>,
    ): Promise<void> {
      const value = await answerWithin(SYSTEM_PATIENCE_MS, reading);
      dispatch(deviceRead({ [name]: value }));
    }
    await Promise.all([
      read('volumes', storage.getVolumes()),
      read('vitals', storage.getVitals()),
      read('power', deviceInfo.getPowerState()),
      read('ramTotalBytes', deviceInfo.getTotalMemory()),
    ]);
    dispatch(deviceRead({ takenAtMs: now() }));
  };
}

export const selectInternalFreeBytes = ({ device }: RootState): number | null =>
  device.volumes?.find(volume => volume.isPrimary)?.freeBytes ?? null;
