import { useAppDispatch, useAppSelector } from '../store/useStore';
import { acknowledgeDamage } from './acknowledgeDamage';
import { retrySaving } from './retrySaving';
import type { SavedStatus } from './SavedValue';
import { SAVED_KEYS } from './savingSlice';

interface Saving extends SavedStatus {
  onRetry(): void;
  onDismissDamage(): void;
}

/** The state of all saved data taken together. */
export function useSaving(): Saving {
  const dispatch = useAppDispatch();
  const saving = useAppSelector(state => state.saving);
  const any = (problem: keyof SavedStatus): boolean => SAVED_KEYS.some(key => saving[key][problem]);
  return {
    isUnread: any('isUnread'),
    wasDamaged: any('wasDamaged'),
    isUnsaved: any('isUnsaved'),
    onRetry: () => dispatch(retrySaving()),
    onDismissDamage: () => dispatch(acknowledgeDamage()),
  };
}
