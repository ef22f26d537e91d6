import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/language/useTranslate';
import { Button } from '../controls/Button';
import { useIsNarrow } from '../theme/layout';

export function SortThroughButton({
  disabled,
  onPress,
}: {
  disabled: boolean;
  onPress(): void;
}): ReactElement {
  const t = useTranslate();
  const isNarrow = useIsNarrow();
  return (
    <Button
      kind="text"
      icon={isNarrow ? undefined : 'gesture-swipe-horizontal'}
      label={t('sortThrough.title')}
      disabled={disabled}
      onPress={() => onPress()}
    />
  );
}
