import { useAppDispatch, useAppSelector } from '../store/useStore';
import { closeSheet, confirm, freeWhatWasMoved } from './confirmSheet';
import { deleteFiles } from './deleteFiles';
import { stopRequested, type OperationState } from './operationSlice';
import type { ConfirmedOperation } from './rules/operations';
import { undo } from './startOperation';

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

export const useIsOperationSheetOpen = (): boolean =>
  useAppSelector(({ operation }) => operation.phase !== 'idle');

export function useDeleteFiles(): (...what: Parameters<typeof deleteFiles>) => void {
  const dispatch = useAppDispatch();
  return (...what) => dispatch(deleteFiles(...what));
}
