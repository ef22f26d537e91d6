import { useCallback, useLayoutEffect } from 'react';
import { FileSet } from '../fileIndex/rules/FileSet';
import { useKnownIndex } from '../fileIndex/useIndex';
import { entriesRemoved } from '../keepList/keepListSlice';
import type { KeepEntry } from '../keepList/rules/KeepList';
import { keepRowsOf, type KeepRow } from '../keepList/rules/KeepRow';
import { useKeepList } from '../keepList/useKeepList';
import { useFileList, type FileListState } from '../lists/useFileList';
import { useAppDispatch } from '../store/useStore';
import { isSelected } from './rules/Selection';
import { useOwnSelection, type Ticks } from './useSelection';

interface KeepRows {
  list: FileListState<KeepRow>;
  ticks: Ticks;
  selected: KeepEntry[];
  removeSelected(): void;
}

/** The Keep list's own page: its entries as rows, with a selection of them. */
export function useKeepRows(): KeepRows {
  const dispatch = useAppDispatch();
  const keepList = useKeepList();
  const index = useKnownIndex();
  const ticks = useOwnSelection();
  // A row's id is its position.
  const { clear } = ticks;
  useLayoutEffect(() => clear, [clear, keepList]);
  const collect = useCallback(
    function* () {
      return new FileSet(yield* keepRowsOf(keepList, index));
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
