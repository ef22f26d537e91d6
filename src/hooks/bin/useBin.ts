import { useCallback, useMemo } from 'react';
import type { Fact } from '../device/rules/Fact';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import { FileSet } from '../fileIndex/rules/FileSet';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { tallyOf, type Tally } from '../fileIndex/rules/Tally';
import { useKnownIndex } from '../fileIndex/useIndex';
import { useFileList, type FileListState } from '../lists/useFileList';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import type { Work } from '../work/rules/Work';
import { useSliced } from '../work/useSliced';
import { deleteFromBin, restore } from './binActions';
import { binEntriesOf, type BinEntry } from './rules/BinEntry';
import { cleanupsOf, type Cleanup } from './rules/Cleanup';

const entriesByIndex = new WeakMap<FileIndex, FileSet<BinEntry>>();

function* entriesIn(index: FileIndex | null): Work<FileSet<BinEntry>> {
  if (!index) return new FileSet<BinEntry>([]);
  const entries = entriesByIndex.get(index) ?? new FileSet(yield* binEntriesOf(index));
  entriesByIndex.set(index, entries);
  return entries;
}

/** Null while there is no index. */
export function useBinEntries(): readonly BinEntry[] | null {
  const index = useKnownIndex();
  const { value } = useSliced(useCallback(() => entriesIn(index), [index]));
  return (index && value?.files) ?? null;
}

/** Null while there is no index. */
export function useCleanups(): readonly Cleanup[] | null {
  const index = useKnownIndex();
  const records = useAppSelector(({ history }) => history.records);
  return useSliced(
    useCallback(
      function* () {
        return index && (yield* cleanupsOf((yield* entriesIn(index)).files, records));
      },
      [index, records],
    ),
  ).value;
}

/** The files of one cleanup, or with null of all. */
export function useBinList(binnedMs: number | null): FileListState<BinEntry> {
  const index = useKnownIndex();
  return useFileList(
    useCallback(
      function* () {
        const all = yield* entriesIn(index);
        return binnedMs === null ? all : yield* all.where(entry => entry.modifiedMs === binnedMs);
      },
      [index, binnedMs],
    ),
    'date',
  );
}

/** Null where the bin cannot be seen, and undefined until all of it has been listed. */
export function useBinTotal(): Fact<Tally> {
  const index = useKnownIndex();
  const entries = useBinEntries();
  const total = useMemo(() => (entries ? tallyOf(entries) : undefined), [entries]);
  if (index?.access.allFiles === false) return null;
  return index?.status === 'cancelled' ? undefined : total;
}

interface BinActions {
  restore(files: readonly IndexedFile[]): void;
  remove(...what: Parameters<typeof deleteFromBin>): void;
}

export function useBinActions(): BinActions {
  const dispatch = useAppDispatch();
  return {
    restore: files => dispatch(restore(files)),
    remove: (...what) => dispatch(deleteFromBin(...what)),
  };
}
