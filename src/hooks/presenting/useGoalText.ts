import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import { useIdleApps } from '../apps/useApps';
import { hasCheckbox } from '../suggestions/rules/Suggestion';
import { useScan } from '../clean/useScan';
import { useSimilarSearch } from '../similar/useSimilarPhotos';
import { useSuggestions } from '../suggestions/useSuggestions';
import { useGoal } from '../suggestions/useGoal';
import { useFormat } from '../language/useFormat';
import { useTranslate } from '../language/useTranslate';
import { useSuggestionTitle } from './useSuggestionTitle';

interface GoalText {
  hasGoal: boolean;
  isReached: boolean;
  /** The measured free space, against the goal if there is one. */
  standing: string;
  /** What could close the rest, or that nothing would. */
  advice: string | null;
}

export function useGoalText(): GoalText {
  const t = useTranslate();
  const format = useFormat();
  const titleOf = useSuggestionTitle();
  const { bytes, freeBytes } = useGoal();
  const { results, isCatchingUp } = useScan();
  const isSearching = useSimilarSearch().phase === 'searching';
  const suggestions = useSuggestions(true);
  const idleBytes = useIdleApps().bytes;
  const text = { hasGoal: bytes !== null, isReached: false, advice: null };
  if (freeBytes === null) return { ...text, standing: t('plan.freeUnknown') };
  const free = format.free(freeBytes);
  if (bytes === null) return { ...text, standing: t('plan.free', { free }) };
  const goal = format.size(bytes);
  if (freeBytes >= bytes)
    return { ...text, isReached: true, standing: t('plan.reached', { free, goal }) };

  const restBytes = bytes - freeBytes;
  const standing = t('plan.short', { free, goal, rest: format.size(restBytes) });
  if (!results || results.status === 'comparing' || isCatchingUp) return { ...text, standing };
  const allBytes = sumBy(suggestions, 'bytes') + idleBytes;
  const enough = suggestions.filter(each => each.bytes >= restBytes);
  const one = minBy(enough.filter(hasCheckbox), 'bytes') ?? minBy(enough, 'bytes');
  const size = format.size(one?.bytes ?? allBytes, 'down');
  const tooLittle = isSearching ? 'plan.tooLittleSoFar' : 'plan.tooLittle';
  const advice = one
    ? t('plan.oneWouldDo', { name: titleOf(one), size })
    : t(allBytes >= restBytes ? 'plan.allWouldDo' : tooLittle, { size });
  return { ...text, standing, advice };
}
