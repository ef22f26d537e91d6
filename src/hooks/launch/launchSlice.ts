import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import * as v from 'valibot';
import { flatFormat, type Sound } from '../saving/SavedFormat';

const RECENT_PLACES = 4;

/** A folder, named as on the Keep list. */
const place = v.object({ volume: v.string(), path: v.string() });

const schemas = {
  onboardingDone: v.boolean(),
  lastScanAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  /** The owner has once asked for similar photos. */
  findsSimilar: v.boolean(),
  /** The folders that files were last moved or copied to, newest first. */
  recentPlaces: v.array(place),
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
    placeUsed(state, { payload }: PayloadAction<v.InferOutput<typeof place>>) {
      const places = uniqWith([payload, ...(state.recentPlaces ?? [])], isEqual);
      state.recentPlaces = places.slice(0, RECENT_PLACES);
    },
    placesCleared(state) {
      state.recentPlaces = [];
    },
    screenChanged(state, { payload }: PayloadAction<LaunchState['returnTo']>) {
      state.returnTo = payload;
    },
  },
});

export const {
  onboardingFinished,
  scanFinished,
  similarSearchChosen,
  placeUsed,
  placesCleared,
  screenChanged,
} = launchSlice.actions;
export const launchReducer = launchSlice.reducer;
export const launchFormat = flatFormat(schemas);
