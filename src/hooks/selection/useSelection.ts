import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import type { Tally } from '../fileIndex/rules/Tally';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { isSelected, selectedTotal, type Selection } from './rules/Selection';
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
  // A page that is covered catches up when it shows again. Until then each tick would draw it for nothing.
  const isInView = useIsFocused();
  const last = useRef<Selection | null>(null);
  const selection = useAppSelector(
    state => (isInView ? null : last.current) ?? state[tab].selection,
  );
  last.current = selection;
  const set = useCallback<Ticks['set']>(
    (files, isTicked) => dispatch(ticksSet({ tab, files, isTicked })),
    [dispatch, tab],
  );
  const clear = useCallback(() => {
    dispatch(selectionCleared(tab));
  }, [dispatch, tab]);
  return useMemo(() => {
    const has = (file: IndexedFile): boolean => isSelected(selection, file);
    const totalOf: Ticks['totalOf'] = files => selectedTotal(selection, files);
    return { selection, has, totalOf, set, clear };
  }, [selection, set, clear]);
}
