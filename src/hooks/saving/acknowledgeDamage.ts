import type { AppThunk } from '../app/RootState';
import { SAVED_KEYS, type SavedKey } from './savingSlice';

export function acknowledgeDamage(): AppThunk<void> {
  return (_, getState, { savedData }) => {
    const acknowledge = <Key extends SavedKey>(key: Key): void =>
      savedData.values[key].acknowledgeDamage(getState()[key]);
    SAVED_KEYS.forEach(acknowledge);
  };
}
