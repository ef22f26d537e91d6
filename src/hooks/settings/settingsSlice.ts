import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { flatFormat } from '../store/SavedValue';
import { LANGUAGE_CHOICES, THRESHOLD_RANGES, type Range } from './settingRules';

const within = ({ min, max }: Range): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const schema = v.object({
  largeFileMB: within(THRESHOLD_RANGES.largeFileMB),
  oldFileDays: within(THRESHOLD_RANGES.oldFileDays),
  language: v.picklist(LANGUAGE_CHOICES),
});

export type Settings = v.InferOutput<typeof schema>;

const initialState: Settings = { largeFileMB: 100, oldFileDays: 180, language: 'system' };

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
export const settingsFormat = flatFormat(schema, initialState);
