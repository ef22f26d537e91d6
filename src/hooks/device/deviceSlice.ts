import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../store/createStore';
import { readSnapshot, type DeviceSnapshot } from './DeviceSnapshot';

export interface DeviceState {
  snapshot: DeviceSnapshot | null;
}

const initialState: DeviceState = { snapshot: null };

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceRead: (_, { payload }: PayloadAction<DeviceSnapshot>) => ({ snapshot: payload }),
  },
});

export const deviceReducer = deviceSlice.reducer;

export function refreshDevice(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    dispatch(deviceSlice.actions.deviceRead(await readSnapshot(services)));
  };
}
