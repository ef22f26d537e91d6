import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** Leads to "Move to", "Copy to" and "Rename". */
export function MoreButton(props: { disabled?: boolean; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="dots-vertical" label={t('filing.more')} {...props} />;
}
