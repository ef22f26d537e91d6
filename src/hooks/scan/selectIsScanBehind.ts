import type { RootState } from '../app/RootState';
import { selectIndex } from '../fileIndex/indexSlice';
import { isSameRevision } from '../fileIndex/rules/FileIndex';
import { selectSettings } from '../settings/settingsSlice';
import { hasThresholds } from './rules/Criteria';

export function selectIsScanBehind(state: RootState): boolean {
  const [index, { results, followsIndex }] = [selectIndex(state), state.clean];
  if (!followsIndex || !index) return false;
  return (
    !results ||
    !isSameRevision(results.classified.index, index) ||
    !hasThresholds(results.classified.criteria, selectSettings(state))
  );
}
