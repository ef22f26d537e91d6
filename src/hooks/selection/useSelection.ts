import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useReducer, useRef, useState } from 'react';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import type { Tally } from '../fileIndex/rules/Tally';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { clearSelection } from './clearSelection';
import {
  isSelected,
  NO_SELECTION,
  selectedTotal,
  withTicks,
  type Selection,
} from './rules/Selection';
import { selectionLeft, ticksSet, type Tab } from './selectionReducer';
import { selectIsProtectedIn, tickMany } from './tickMany';

export interface Ticks {
  selection: Selection;
  has(file: IndexedFile): boolean;
  /** Of those among `files` that are ticked. */
  totalOf(files: readonly IndexedFile[]): Tally;
  set(files: readonly IndexedFile[], isTicked: boolean): void;
  /** A bulk selection, which leaves out what is protected. */
  setMany(files: readonly IndexedFile[]): void;
  /** On the Keep list, or a favourite. */
  isProtected(file: IndexedFile): boolean;
  clear(): void;
  /** Ends the selection because its page is being left. */
  leave(): void;
}

/** The result is new whenever the ticks are. A tick does not renew the functions that change them. */
export function useSelection(tab: Tab): Ticks {
  const dispatch = useAppDispatch();
  // A page that is covered catches up when it shows again. Until then each tick would draw it for nothing.
  const navigation = useNavigation();
  const [, catchUp] = useReducer((count: number) => count + 1, 0);
  useEffect(() => navigation.addListener('focus', catchUp), [navigation]);
  const last = useRef<Selection | null>(null);
  const selection = useAppSelector(
    state => (navigation.isFocused() ? null : last.current) ?? state[tab].selection,
  );
  last.current = selection;
  const clear = useCallback(() => {
    dispatch(clearSelection(tab));
  }, [dispatch, tab]);
  const leave = useCallback(() => {
    dispatch(selectionLeft(tab));
  }, [dispatch, tab]);
  const isProtected = useAppSelector(state => selectIsProtectedIn(state, tab));
  const changes = useMemo<Changes>(
    () => ({
      isProtected,
      set: (files, isTicked) => dispatch(ticksSet({ tab, files, isTicked })),
      setMany: files => dispatch(tickMany(tab, files)),
      clear,
      leave,
    }),
    [dispatch, tab, isProtected, clear, leave],
  );
  return useTicks(selection, changes);
}

/** For rows that are no files of the index. It ends with its page. */
export function useOwnSelection(): Ticks {
  const [selection, setSelection] = useState(NO_SELECTION);
  const changes = useMemo<Changes>(() => {
    const set: Ticks['set'] = (files, isTicked) =>
      setSelection(last => withTicks(last, files, isTicked));
    const clear = (): void => setSelection(NO_SELECTION);
    return {
      set,
      isProtected: () => false,
      setMany: files => set(files, true),
      clear,
      leave: clear,
    };
  }, []);
  return useTicks(selection, changes);
}

type Changes = Pick<Ticks, 'set' | 'setMany' | 'isProtected' | 'clear' | 'leave'>;

function useTicks(selection: Selection, changes: Changes): Ticks {
  return useMemo(
    () => ({
      ...changes,
      selection,
      has: file => isSelected(selection, file),
      totalOf: files => selectedTotal(selection, files),
    }),
    [selection, changes],
  );
}
