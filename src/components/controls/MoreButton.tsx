import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/language/useTranslate';
import { IconButton } from './IconButton';

/** Leads to "Move to", "Copy to" and "Rename". */
export function MoreButton(props: { disabled?: boolean; onPress(): void }): ReactElement {
  const t = useTranslate();
  return <IconButton icon="dots-vertical" label={t('filing.more')} {...props} />;
}
