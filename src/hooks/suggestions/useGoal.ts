import { selectInternalFreeBytes } from '../device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { goalSet } from './goalSlice';

export interface Goal {
  bytes: number | null;
  /** As last measured. Null if the system does not tell. */
  freeBytes: number | null;
  set(bytes: number | null): void;
}

export function useGoal(): Goal {
  const dispatch = useAppDispatch();
  return {
    bytes: useAppSelector(({ goal }) => goal.bytes),
    freeBytes: useAppSelector(selectInternalFreeBytes),
    set: bytes => dispatch(goalSet(bytes)),
  };
}
