import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../components/controls/Button';
import { isTakenInBulk } from '../../../hooks/scan/rules/bulkRules';
import { itemsWhere, type Section } from '../../../hooks/scan/rules/Section';
import { useTranslate } from '../../../hooks/language/useTranslate';
import type { Ticks } from '../../../hooks/selection/useSelection';

interface Props {
  groups: readonly Section[];
  ticks: Ticks;
  /** What it acts on, for screen readers. */
  subject: string;
  kind: 'text' | 'tonal';
}

/** Ticks all but the best of each group. It stays in its place once they are ticked. */
export function KeepBestButton({ groups, ticks, ...button }: Props): ReactElement {
  const t = useTranslate();
  const rest = useMemo(() => itemsWhere(groups, isTakenInBulk), [groups]);
  const isDone = rest.every(ticks.has);
  return (
    <Button
      {...button}
      icon={isDone && rest.length > 0 ? 'check' : undefined}
      label={t('similar.keepBest')}
      disabled={isDone}
      onPress={() => ticks.setMany(rest)}
    />
  );
}
