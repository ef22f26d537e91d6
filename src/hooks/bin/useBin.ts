import { useCallback, useEffect, useMemo, useState } from 'react';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import { FileSet } from '../fileIndex/rules/FileSet';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { tallyOf, type Tally } from '../fileIndex/rules/Tally';
import type { Work } from '../fileIndex/rules/Work';
import { useFileList, type FileListState } from '../fileIndex/useFileList';
import { useKnownIndex } from '../fileIndex/useIndex';
import { useSliced } from '../fileIndex/useSliced';
import { useAppDispatch, useAppSelector, useServices } from '../store/useStore';
import { deleteFromBin, restore, undoMove } from './binActions';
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
    'day',
  );
}

/** Null where the bin cannot be seen. Without a whole index, the engine measures the bin alone. */
export function useBinTotal(): Tally | null {
  const { storage } = useServices();
  const index = useKnownIndex();
  const entries = useBinEntries();
  const canSee = useAppSelector(({ permissions }) => permissions.access?.allFiles === true);
  const readAtMs = useAppSelector(({ device }) => device.takenAtMs);
  const isListed = index?.access.allFiles === true && index.status === 'done';
  const [measured, setMeasured] = useState<Tally | null>(null);
  useEffect(() => {
    if (canSee && !isListed) storage.measureBin().then(setMeasured, () => setMeasured(null));
  }, [storage, canSee, isListed, readAtMs]);
  const listed = useMemo(() => entries && tallyOf(entries), [entries]);
  if (!canSee) return null;
  return isListed ? listed : measured;
}

interface BinActions {
  restore(files: readonly IndexedFile[]): void;
  remove(files: readonly IndexedFile[]): void;
  undoMove(): void;
}

export function useBinActions(): BinActions {
  const dispatch = useAppDispatch();
  return {
    restore: files => dispatch(restore(files)),
    remove: files => dispatch(deleteFromBin(files)),
    undoMove: () => dispatch(undoMove()),
  };
}
