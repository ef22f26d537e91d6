import { useAppDispatch, useAppSelector } from '../store/useStore';
import { carryOutDeletion } from './carryOutDeletion';
import { sheetClosed, stopRequested, type DeletionState } from './deletionSlice';

interface Deletion {
  state: DeletionState;
  confirm(action: 'delete' | 'bin'): void;
  stop(): void;
  close(): void;
}

export function useDeletion(): Deletion {
  const dispatch = useAppDispatch();
  return {
    state: useAppSelector(({ deletion }) => deletion),
    confirm: action => dispatch(carryOutDeletion(action)),
    stop: () => dispatch(stopRequested()),
    close: () => dispatch(sheetClosed()),
  };
}
