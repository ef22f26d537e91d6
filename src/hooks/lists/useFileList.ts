import { useCallback, useMemo, useState } from 'react';
import { ORDERS, startsDescending, type FileSet, type Order } from '../fileIndex/rules/FileSet';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { useListed, type Listed } from '../fileIndex/useIndex';
import { useServices } from '../store/useStore';
import { PAUSE, type Work } from '../work/rules/Work';
import { useSliced } from '../work/useSliced';
import { show, viewBy, type ListView, type Shown } from './rules/ListView';
import { prepareSearch } from './rules/search';

export interface FileListState<File> {
  view: ListView;
  /** While a new view is worked out, the last one. Null before the first. */
  shown: Shown<File> | null;
  isWorking: boolean;
  orders: Pick<ListView, 'order' | 'isDescending'>[];
  listed: Listed;
  change(change: Partial<ListView>): void;
  /** The owner is about to search or to choose an order: does its slow part meanwhile. */
  expect(what: 'search' | 'sort'): void;
}

const BOTH_WAYS = ORDERS.flatMap(order =>
  [startsDescending(order), !startsDescending(order)].map(isDescending => ({
    order,
    isDescending,
  })),
);

/** Search, sort and filters for the shared list. `collect` gives its files, and must be memoised. */
export function useFileList<File extends IndexedFile>(
  collect: () => Work<FileSet<File>>,
  firstOrder: Order,
): FileListState<File> {
  const { now } = useServices();
  const [view, setView] = useState(() => viewBy(firstOrder));
  const collected = useMemo(() => ({ collect, set: null as FileSet<File> | null }), [collect]);
  const { value, isWorking } = useSliced(
    useCallback(
      function* () {
        collected.set ??= yield* collected.collect();
        return yield* show(collected.set, view, now());
      },
      [collected, view, now],
    ),
  );
  const [expected, expect] = useState<'search' | 'sort' | null>(null);
  const isReady = value !== null;
  useSliced(
    useCallback(
      function* () {
        const { set } = collected;
        if (!isReady || !set || !expected) return;
        yield PAUSE;
        if (expected === 'search') yield* prepareSearch(yield* set.inOrder(view.order));
        else for (const order of ORDERS) yield* set.inOrder(order);
      },
      [collected, expected, isReady, view.order],
    ),
  );
  const change = useCallback(
    (some: Partial<ListView>) => setView(last => ({ ...last, ...some })),
    [],
  );
  return { view, shown: value, isWorking, orders: BOTH_WAYS, listed: useListed(), change, expect };
}
