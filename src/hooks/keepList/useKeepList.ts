import { useAppDispatch, useAppSelector } from '../store/useStore';
import { keep, maySelectMany, proposeKeeping } from './keepActions';
import { selectIsKeepListInDoubt, selectKeepList } from './keepListSlice';
import { keepSheetChanged, type KeepSheetState } from './keepSheetSlice';
import type { KeepChoice } from './rules/KeepChoice';
import { KeepList } from './rules/KeepList';

export const useKeepList = (): KeepList => useAppSelector(selectKeepList);

/** The result opens the Keep sheet. */
export function useProposeKeeping(): (...what: Parameters<typeof proposeKeeping>) => void {
  const dispatch = useAppDispatch();
  return (...what) => dispatch(proposeKeeping(...what));
}

interface KeepSheet {
  state: KeepSheetState;
  isInDoubt: boolean;
  keep(choice: KeepChoice): void;
  close(): void;
}

export function useKeepSheet(): KeepSheet {
  const dispatch = useAppDispatch();
  return {
    state: useAppSelector(({ keepSheet }) => keepSheet),
    isInDoubt: useAppSelector(selectIsKeepListInDoubt),
    keep: choice => dispatch(keep(choice)),
    close: () => dispatch(keepSheetChanged({ phase: 'closed' })),
  };
}

/** The result says whether a bulk selection may run, and if not tells the owner why. */
export function useMaySelectMany(): () => boolean {
  const dispatch = useAppDispatch();
  return () => dispatch(maySelectMany());
}

export const useIsKeepListUnread = (): boolean =>
  useAppSelector(({ saving }) => saving.keepList.isUnread);
