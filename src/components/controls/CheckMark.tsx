import type { ReactElement } from 'react';
import { Icon } from '../theme/Icon';
import { useAppTheme } from '../theme/theme';

export type Checked = boolean | 'mixed';

export function checkedOf(tickedCount: number, count: number): Checked {
  return tickedCount > 0 && (tickedCount === count || 'mixed');
}

export function CheckMark({ checked }: { checked: Checked }): ReactElement {
  const { colors } = useAppTheme();
  if (!checked) return <Icon name="checkbox-blank-outline" />;
  return (
    <Icon name={checked === 'mixed' ? 'minus-box' : 'checkbox-marked'} color={colors.primary} />
  );
}
