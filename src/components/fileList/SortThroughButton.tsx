import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';

export function SortThroughButton({
  disabled,
  onPress,
}: {
  disabled: boolean;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      kind="text"
      icon="gesture-swipe-horizontal"
      label={t('sortThrough.title')}
      disabled={disabled}
      onPress={() => onPress()}
    />
  );
}
