import { useMemo } from 'react';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import type { Tally } from '../fileIndex/rules/Tally';
import { useAppSelector } from '../store/useStore';
import { selectedAmong } from './rules/Selection';
import type { Tab } from './selectionReducer';
import { useSelection, type Ticks } from './useSelection';

export interface TabSelection {
  ticks: Ticks;
  total: Tally;
  selected(): IndexedFile[];
}

const NO_FILES: readonly IndexedFile[] = [];

/** All that is ticked in a tab, whichever list shows it. */
export function useTabSelection(tab: Tab): TabSelection {
  const ticks = useSelection(tab);
  const files = useAppSelector(({ fileIndex }) => fileIndex.index?.present.files ?? NO_FILES);
  const total = useMemo(() => ticks.totalOf(files), [ticks, files]);
  return { ticks, total, selected: () => selectedAmong(ticks.selection, files) };
}
