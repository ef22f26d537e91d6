import { useCallback, useMemo } from 'react';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { emptyTally, tallyOf, type Tally } from '../fileIndex/rules/Tally';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { isSelected, NO_SELECTION, type Selection } from './rules/Selection';
import { selectionCleared, ticksSet, type Tab } from './selectionReducer';

export interface Ticks {
  selection: Selection;
  has(file: IndexedFile): boolean;
  /** Of those among `files` that are ticked. */
  totalOf(files: readonly IndexedFile[]): Tally;
  set(files: readonly IndexedFile[], isTicked: boolean): void;
  clear(): void;
}

/** The result is new whenever the ticks are. `set` and `clear` stay the same. */
export function useSelection(tab: Tab): Ticks {
  const dispatch = useAppDispatch();
  const selection = useAppSelector(state => state[tab].selection);
  const set = useCallback<Ticks['set']>(
    (files, isTicked) => dispatch(ticksSet({ tab, files, isTicked })),
    [dispatch, tab],
  );
  const clear = useCallback(() => {
    dispatch(selectionCleared(tab));
  }, [dispatch, tab]);
  return useMemo(() => {
    const has = (file: IndexedFile): boolean => isSelected(selection, file);
    const totalOf: Ticks['totalOf'] = files =>
      selection === NO_SELECTION ? emptyTally() : tallyOf(files, has);
    return { selection, has, totalOf, set, clear };
  }, [selection, set, clear]);
}
