import sortedLastIndex from 'lodash/sortedLastIndex';
import { useCallback, useLayoutEffect, useRef, type RefObject } from 'react';
import type { LongListHandle } from '../LongList';
import type { MonthBarHandle } from './MonthBar';

interface MonthInView {
  bar: RefObject<MonthBarHandle | null>;
  jumpTo(nth: number): void;
  followTop(index: number): void;
}

/** Ties the month bar to its list. Scrolling then draws only the bar anew. */
export function useMonthInView<Entry>(
  list: RefObject<LongListHandle<Entry> | null>,
  monthIndexes: readonly number[],
  resetKey: unknown,
): MonthInView {
  const bar = useRef<MonthBarHandle>(null);
  const chosen = useRef(0);
  useLayoutEffect(() => bar.current?.show((chosen.current = 0)), [resetKey]);
  return {
    bar,
    jumpTo: useCallback(
      nth => {
        bar.current?.show((chosen.current = nth));
        list.current?.scrollTo(monthIndexes[nth] ?? 0);
      },
      [list, monthIndexes],
    ),
    followTop(index) {
      // The last months cannot reach the top, so the one that was chosen counts for as long as its header shows.
      const header = monthIndexes[chosen.current] ?? -1;
      const lastInView = list.current?.flashList()?.computeVisibleIndices().endIndex ?? -1;
      if (header < index || header > lastInView)
        chosen.current = sortedLastIndex(monthIndexes, index) - 1;
      bar.current?.show(chosen.current);
    },
  };
}
