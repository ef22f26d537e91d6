import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { Notice } from '../../components/status/Notice';
import { useGoalText } from '../../hooks/presenting/useGoalText';

/** The measured free space against the owner's goal, if there is one, and what could close the rest. */
export function GoalOutcome(): ReactElement | null {
  const { hasGoal, isReached, standing, advice } = useGoalText();
  if (!hasGoal) return null;
  return (
    <Notice tone={isReached ? 'neutral' : 'caution'} text={compact([standing, advice]).join(' ')} />
  );
}
