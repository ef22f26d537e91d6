import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/language/useTranslate';
import { Button } from './Button';

/** Opens Android's dialog, which clears only a part of the caches. So it names no size. */
export function ClearCachesButton({ onPress }: { onPress(): void }): ReactElement {
  const t = useTranslate();
  return <Button kind="text" icon="cached" label={t('apps.clearCaches')} onPress={onPress} />;
}
