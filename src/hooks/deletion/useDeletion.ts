import { useAppDispatch, useAppSelector } from '../store/useStore';
import { deleteSelected, proposeDeletion } from './deleteSelected';
import { sheetClosed, stopRequested, type DeletionState } from './deletionSlice';

interface Deletion {
  state: DeletionState;
  propose(): void;
  confirm(): void;
  stop(): void;
  close(): void;
}

export function useDeletion(): Deletion {
  const dispatch = useAppDispatch();
  return {
    state: useAppSelector(({ deletion }) => deletion),
    propose: () => dispatch(proposeDeletion()),
    confirm: () => dispatch(deleteSelected()),
    stop: () => dispatch(stopRequested()),
    close: () => dispatch(sheetClosed()),
  };
}
