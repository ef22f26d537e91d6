import { useCallback, useLayoutEffect } from 'react';
import { FileSet } from '../fileIndex/rules/FileSet';
import { useFileList, type FileListState } from '../fileIndex/useFileList';
import { useKnownIndex } from '../fileIndex/useIndex';
import { isSelected } from '../selection/rules/Selection';
import { useOwnSelection, type Ticks } from '../selection/useSelection';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { keep, proposeKeeping } from './keepActions';
import { keepSheetChanged, type KeepSheetState } from './keepSheetSlice';
import { entriesRemoved, selectIsKeepListInDoubt, selectKeepList } from './keptSlice';
import type { KeepChoice } from './rules/KeepChoice';
import { KeepList, type KeptEntry } from './rules/KeepList';
import { keptRowsOf, type KeptRow } from './rules/KeptRow';

export const useKeepList = (): KeepList => useAppSelector(selectKeepList);

/** The result opens the Keep sheet. */
export function useProposeKeeping(): (...what: Parameters<typeof proposeKeeping>) => void {
  const dispatch = useAppDispatch();
  return (...what) => dispatch(proposeKeeping(...what));
}

interface KeepSheet {
  state: KeepSheetState;
  isInDoubt: boolean;
  keep(choice: KeepChoice): void;
  close(): void;
}

export function useKeepSheet(): KeepSheet {
  const dispatch = useAppDispatch();
  return {
    state: useAppSelector(({ keepSheet }) => keepSheet),
    isInDoubt: useAppSelector(selectIsKeepListInDoubt),
    keep: choice => dispatch(keep(choice)),
    close: () => dispatch(keepSheetChanged({ phase: 'closed' })),
  };
}

export const useIsKeepListUnread = (): boolean =>
  useAppSelector(({ saving }) => saving.kept.isUnread);

interface KeptRows {
  list: FileListState<KeptRow>;
  ticks: Ticks;
  selected: KeptEntry[];
  removeSelected(): void;
}

export function useKeptRows(): KeptRows {
  const dispatch = useAppDispatch();
  const keepList = useKeepList();
  const index = useKnownIndex();
  const ticks = useOwnSelection();
  // A row's id is its position.
  const { clear } = ticks;
  useLayoutEffect(() => clear, [clear, keepList]);
  const collect = useCallback(
    function* () {
      return new FileSet(yield* keptRowsOf(keepList, index));
    },
    [keepList, index],
  );
  const selected = keepList.entries.filter((_, id) => isSelected(ticks.selection, { id }));
  return {
    list: useFileList(collect, 'date'),
    ticks,
    selected,
    removeSelected: () => dispatch(entriesRemoved(selected)),
  };
}
