import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listed } from '../hooks/fileIndex/useIndex';
import { IconButton } from './IconButton';

export function RefreshButton({ isRefreshing, refresh }: Listed): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="refresh"
      label={t('dashboard.refresh')}
      disabled={isRefreshing}
      onPress={refresh}
    />
  );
}
