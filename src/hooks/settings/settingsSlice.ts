import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { RootState } from '../app/RootState';
import { flatFormat, type Sound } from '../saving/SavedFormat';
import { LANGUAGE_CHOICES } from './rules/languages';
import { KEEP_RULES, THRESHOLD_RANGES, type Range } from './settingRules';

const within = ({ min, max }: Range): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const schemas = {
  largeFileMB: within(THRESHOLD_RANGES.largeFileMB),
  oldFileDays: within(THRESHOLD_RANGES.oldFileDays),
  language: v.picklist(LANGUAGE_CHOICES),
  /** Android's language for this app when it was last seen. Null until then. */
  appLocale: v.nullable(v.string()),
  keep: v.picklist(KEEP_RULES),
};

export type SettingsState = Sound<typeof schemas>;
export type Settings = Required<SettingsState>;

const initialState: SettingsState = {};
export const DEFAULT_SETTINGS: Settings = {
  largeFileMB: 100,
  oldFileDays: 180,
  language: 'system',
  appLocale: null,
  keep: 'newest',
};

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
export const settingsFormat = flatFormat(schemas);

export const selectSettings: (state: RootState) => Settings = createSelector(
  (state: RootState) => state.settings,
  settings => ({ ...DEFAULT_SETTINGS, ...settings }),
);
