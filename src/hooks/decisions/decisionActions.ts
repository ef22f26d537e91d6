import difference from 'lodash/difference';
import type { AppThunk, RootState } from '../app/RootState';
import { filesWithIds } from '../fileIndex/rules/FileIndex';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { decisionsMade, decisionsUndone, selectDecisions } from './decisionsSlice';
import { contentKeyOf, type DecisionKeys } from './rules/Decisions';

/** The identical copies that the last scan knows of. */
function twinsOf(
  { clean, fileIndex: { index } }: RootState,
  files: readonly IndexedFile[],
): DecisionKeys['twins'] {
  const keysById = new Map(files.map(file => [file.id, contentKeyOf(file)]));
  return clean.readings.identical.flatMap(({ ids }) => {
    const key = keysById.get(ids.find(id => keysById.has(id)) ?? -1);
    if (key === undefined || !index) return [];
    const twinKeys = difference(filesWithIds(index, ids).map(contentKeyOf), [key]);
    return twinKeys.map(twinKey => [twinKey, key] as const);
  });
}

/** No card offers them from now on. Returns what undoes it. */
export function keepFiles(files: readonly IndexedFile[]): AppThunk<() => void> {
  return (dispatch, getState) => {
    const keys = difference(files.map(contentKeyOf), getState().decisions.keys);
    dispatch(decisionsMade({ keys, twins: twinsOf(getState(), files) }));
    return () => dispatch(decisionsUndone({ keys }));
  };
}

/** It takes the place of any other of `photos` that was made the best. */
export function makeBest(photo: IndexedFile, photos: readonly IndexedFile[]): AppThunk<void> {
  return (dispatch, getState) => {
    const decisions = selectDecisions(getState());
    const others = photos.filter(({ id }) => id !== photo.id);
    dispatch(
      decisionsMade({ bestKeys: [contentKeyOf(photo)], twins: twinsOf(getState(), [photo]) }),
    );
    const bestKeys = others.filter(decisions.isBest).flatMap(other => decisions.keysOf(other));
    if (bestKeys.length > 0) dispatch(decisionsUndone({ bestKeys }));
  };
}
