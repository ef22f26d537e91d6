import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { flatFormat, type Sound } from '../saving/SavedFormat';

const schemas = {
  onboardingDone: v.boolean(),
  lastScanAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  /** The owner has once asked for similar photos. */
  findsSimilar: v.boolean(),
  /** The screen to reopen: Android kills the app when its owner revokes access. */
  returnTo: v.nullable(v.literal('permissions')),
};

/** What one launch leaves for the next. */
export type LaunchState = Sound<typeof schemas>;

const initialState: LaunchState = {};

const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    onboardingFinished(state) {
      state.onboardingDone = true;
    },
    scanFinished(state, { payload }: PayloadAction<string>) {
      state.lastScanAt = payload;
    },
    similarSearchChosen(state) {
      state.findsSimilar = true;
    },
    screenChanged(state, { payload }: PayloadAction<LaunchState['returnTo']>) {
      state.returnTo = payload;
    },
  },
});

export const { onboardingFinished, scanFinished, similarSearchChosen, screenChanged } =
  launchSlice.actions;
export const launchReducer = launchSlice.reducer;
export const launchFormat = flatFormat(schemas);
