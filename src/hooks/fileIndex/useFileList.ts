import { useCallback, useMemo, useState } from 'react';
import { useServices } from '../store/useStore';
import { ORDERS, startsDescending, type FileSet, type Order } from './rules/FileSet';
import type { IndexedFile } from './rules/IndexedFile';
import {
  OLDER_THAN_MONTHS,
  show,
  viewBy,
  type FoldedNames,
  type ListView,
  type Shown,
} from './rules/ListView';
import type { Work } from './rules/Work';
import { useKnownIndex } from './useIndex';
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
): FileListState<File> {
  const { now } = useServices();
  const [view, setView] = useState(() => viewBy(firstOrder));
  const idCount = useKnownIndex()?.everListed.length ?? 0;
  const kept = useMemo(
    () => ({
      collect,
      set: null as FileSet<File> | null,
      names: new Array(idCount) as FoldedNames,
    }),
    [collect, idCount],
  );
  const { value, isWorking } = useSliced(
    useCallback(
      function* () {
        kept.set ??= yield* kept.collect();
        return yield* show(kept.set, view, now(), kept.names);
      },
      [kept, view, now],
    ),
  );
  const change = useCallback(
    (some: Partial<ListView>) => setView(last => ({ ...last, ...some })),
    [],
  );
  return { view, shown: value, isWorking, choices: CHOICES, change };
}
