import { useCallback, useMemo, useState } from 'react';
import { useServices } from '../store/useStore';
import { ORDERS, startsDescending, type FileSet, type Order } from './rules/FileSet';
import type { IndexedFile } from './rules/IndexedFile';
import {
  OLDER_THAN_MONTHS,
  show,
  viewBy,
  type ListView,
  type Shown,
  type Span,
} from './rules/ListView';
import { prepareSearch } from './rules/search';
import { PAUSE, type Work } from './rules/Work';
import { useSliced } from './useSliced';

export interface FileListState<File> {
  view: ListView;
  /** While a new view is worked out, the last one. Null before the first. */
  shown: Shown<File> | null;
  isWorking: boolean;
  choices: {
    orders: Pick<ListView, 'order' | 'isDescending'>[];
    olderThanMonths: readonly number[];
  };
  change(change: Partial<ListView>): void;
  /** The owner is about to search or to choose an order: does its slow part meanwhile. */
  expect(what: 'search' | 'sort'): void;
}

const CHOICES = {
  orders: ORDERS.flatMap(order =>
    [startsDescending(order), !startsDescending(order)].map(isDescending => ({
      order,
      isDescending,
    })),
  ),
  olderThanMonths: OLDER_THAN_MONTHS,
};

/** Search, sort and filters for the shared list. `collect` gives its files, and must be memoised. */
export function useFileList<File extends IndexedFile>(
  collect: () => Work<FileSet<File>>,
  firstOrder: Order,
  span?: Span,
): FileListState<File> {
  const { now } = useServices();
  const [view, setView] = useState(() => viewBy(firstOrder, span));
  const kept = useMemo(() => ({ collect, set: null as FileSet<File> | null }), [collect]);
  const { value, isWorking } = useSliced(
    useCallback(
      function* () {
        kept.set ??= yield* kept.collect();
        return yield* show(kept.set, view, now());
      },
      [kept, view, now],
    ),
  );
  const [expected, expect] = useState<'search' | 'sort' | null>(null);
  const isReady = value !== null;
  useSliced(
    useCallback(
      function* () {
        const { set } = kept;
        if (!isReady || !set || !expected) return;
        yield PAUSE;
        if (expected === 'search') yield* prepareSearch(yield* set.inOrder(view.order));
        else for (const order of ORDERS) yield* set.inOrder(order);
      },
      [kept, expected, isReady, view.order],
    ),
  );
  const change = useCallback(
    (some: Partial<ListView>) => setView(last => ({ ...last, ...some })),
    [],
  );
  return { view, shown: value, isWorking, choices: CHOICES, change, expect };
}
