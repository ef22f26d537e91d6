import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import union from 'lodash/union';
import { soundEntries, type SavedFormat } from '../saving/SavedFormat';

/** The photos on which the owner chose "Keep all", newest choice first. */
export interface SettledPhotosState {
  keys: string[];
}

/** So that the saved value stays under 1 MB. */
const MAX_KEYS = 50_000;

const joined = (newer: string[], older: string[]): SettledPhotosState => ({
  keys: union(newer, older).slice(0, MAX_KEYS),
});

const initialState: SettledPhotosState = { keys: [] };

const slice = createSlice({
  name: 'settledPhotos',
  initialState,
  reducers: {
    photosSettled: ({ keys }, { payload }: PayloadAction<string[]>) => joined(payload, keys),
    settlingUndone: ({ keys }, { payload }: PayloadAction<string[]>) => ({
      keys: difference(keys, payload),
    }),
  },
});

export const { photosSettled, settlingUndone } = slice.actions;
export const settledPhotosReducer = slice.reducer;

export const settledPhotosFormat: SavedFormat<SettledPhotosState> = {
  migrations: [],
  read: ({ keys }, onDamage) => ({
    keys: soundEntries(keys, onDamage, key => (typeof key === 'string' ? key : null)),
  }),
  merge: (saved, current) => joined(current.keys, saved.keys),
};
