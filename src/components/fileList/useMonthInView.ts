import sortedLastIndex from 'lodash/sortedLastIndex';
import { useCallback, useLayoutEffect, useRef, type RefObject } from 'react';
import type { LongListHandle } from '../screen/LongList';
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
      const flashList = list.current?.flashList();
      const isAtEnd =
        flashList?.computeVisibleIndices().endIndex === (flashList?.props.data?.length ?? 0) - 1;
      const atTop = sortedLastIndex(monthIndexes, index) - 1;
      // The last months cannot reach the top, so there the one that was chosen counts.
      chosen.current = isAtEnd ? Math.max(chosen.current, atTop) : atTop;
      bar.current?.show(chosen.current);
    },
  };
}
