import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Fact } from '../device/deviceFacts';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import { FileSet } from '../fileIndex/rules/FileSet';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { tallyOf, type Tally } from '../fileIndex/rules/Tally';
import { useIndexOnDemand, useKnownIndex } from '../fileIndex/useIndex';
import { useFileList, type FileListState } from '../lists/useFileList';
import { useAppDispatch, useAppSelector, useServices } from '../store/useStore';
import type { Work } from '../work/rules/Work';
import { useSliced } from '../work/useSliced';
import { deleteFromBin, restore } from './binActions';
import { binEntriesOf, type BinEntry } from './rules/BinEntry';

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

export function useBinList(): FileListState<BinEntry> {
  const index = useKnownIndex();
  return useFileList(
    useCallback(() => entriesIn(index), [index]),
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

/** Has the index built if the bin holds anything, so that its size shows before any scan. */
export function useBinListed(): void {
  const { storage } = useServices();
  const canSee = useAppSelector(({ permissions }) => permissions.access?.allFiles === true);
  const [isFilled, setIsFilled] = useState(false);
  useEffect(() => {
    if (canSee) storage.isBinFilled().then(setIsFilled, () => {});
  }, [storage, canSee]);
  useIndexOnDemand(canSee && isFilled);
}

interface BinActions {
  restore(files: readonly IndexedFile[]): void;
  remove(files: readonly IndexedFile[]): void;
}

export function useBinActions(): BinActions {
  const dispatch = useAppDispatch();
  return {
    restore: files => dispatch(restore(files)),
    remove: files => dispatch(deleteFromBin(files)),
  };
}
