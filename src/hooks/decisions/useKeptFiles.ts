import { useCallback } from 'react';
import { isBinned } from '../fileIndex/rules/binPlace';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { useKnownIndex } from '../fileIndex/useIndex';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { filtered } from '../work/rules/Work';
import { useSliced } from '../work/useSliced';
import { decisionsCleared, selectDecisions } from './decisionsSlice';

interface KeptFiles {
  /** Those of the index that the owner chose to keep, by "Keep all", "Make this the best" or Sort through. */
  files: readonly IndexedFile[];
  offerAgain(): void;
}

export function useKeptFiles(): KeptFiles {
  const dispatch = useAppDispatch();
  const decisions = useAppSelector(selectDecisions);
  const index = useKnownIndex();
  const files = useSliced(
    useCallback(
      () =>
        filtered(
          index && !decisions.isEmpty ? index.present.files : [],
          file => decisions.isKeptOrTwin(file) && !isBinned(file),
        ),
      [index, decisions],
    ),
  ).value;
  return { files: files ?? [], offerAgain: () => dispatch(decisionsCleared()) };
}
