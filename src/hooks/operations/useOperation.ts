import { useAppDispatch, useAppSelector } from '../store/useStore';
import { closeSheet, confirm, freeWhatWasMoved } from './confirmSheet';
import { deleteFiles } from './deleteFiles';
import type { EndedRun } from './OperationRun';
import { stopRequested, type OperationState } from './operationSlice';
import type { ConfirmedOperation } from './rules/operationTable';
import { undo } from './undo/undo';

interface Operation {
  state: OperationState;
  confirm(name: ConfirmedOperation): void;
  stop(): void;
  undo(): void;
  freeWhatWasMoved(): void;
  close(): void;
}

export function useOperation(): Operation {
  const dispatch = useAppDispatch();
  return {
    state: useAppSelector(({ operation }) => operation),
    confirm: name => dispatch(confirm(name)),
    stop: () => dispatch(stopRequested()),
    undo: () => dispatch(undo()),
    freeWhatWasMoved: () => dispatch(freeWhatWasMoved()),
    close: () => dispatch(closeSheet()),
  };
}

/** The moves and renames that can still be undone, newest first. */
export function useUndoable(): { runs: readonly EndedRun[]; undo(run: EndedRun): void } {
  const dispatch = useAppDispatch();
  const runs = useAppSelector(({ undoable }) => undoable);
  // An open summary has its own Undo.
  const isIdle = useAppSelector(({ operation }) => operation.phase === 'idle');
  return { runs: isIdle ? runs : [], undo: run => dispatch(undo(run)) };
}

export const useIsOperationSheetOpen = (): boolean =>
  useAppSelector(({ operation, notes }) => operation.phase !== 'idle' || notes.settled !== null);

export function useDeleteFiles(): (...what: Parameters<typeof deleteFiles>) => void {
  const dispatch = useAppDispatch();
  return (...what) => dispatch(deleteFiles(...what));
}
