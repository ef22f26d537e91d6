import { presentFolders } from '../../fileIndex/rules/FileIndex';
import type { Folder } from '../../fileIndex/rules/Folder';
import { useKnownIndex } from '../../fileIndex/useIndex';
import { useAppDispatch, useAppSelector } from '../../store/useStore';
import { settledClosed, type Settled } from './notesSlice';
import { canGoOn, goOn } from './settleNote';

interface SettledSheet extends Settled {
  /** The folder that the owner had picked. */
  destination: Folder | null;
  /** Null where nothing is left that could go on. */
  goOn: (() => void) | null;
  close(): void;
}

/** Null unless there is an operation that was cut short to tell of. */
export function useSettled(): SettledSheet | null {
  const dispatch = useAppDispatch();
  const index = useKnownIndex();
  const settled = useAppSelector(({ notes, operation }) =>
    operation.phase === 'idle' ? notes.settled : null,
  );
  if (!settled) return null;
  const { note, leftCount, bothCount } = settled;
  return {
    ...settled,
    destination: (index && presentFolders(index).get(note.target ?? '')) ?? null,
    goOn: canGoOn(note) && leftCount + bothCount > 0 ? () => dispatch(goOn()) : null,
    close: () => dispatch(settledClosed()),
  };
}
