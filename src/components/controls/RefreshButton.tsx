import type { ReactElement } from 'react';
import type { Listed } from '../../hooks/fileIndex/useIndex';
import { useTranslate } from '../../hooks/language/useTranslate';
import { IconButton } from './IconButton';

export function RefreshButton({ isRefreshing, refresh }: Listed): ReactElement {
  const t = useTranslate();
  return (
    <IconButton
      icon="refresh"
      label={t('dashboard.refresh')}
      disabled={isRefreshing}
      onPress={refresh}
    />
  );
}
