import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/language/useTranslate';
import { Button } from '../controls/Button';
import { Notice } from '../status/Notice';
import { ScrollBody } from '../screen/ScrollBody';
import { Sheet } from './Sheet';

/** Says that what was just tapped did not work, wherever on the screen that was. */
export function MessageSheet({ text, onClose }: { text: string; onClose(): void }): ReactElement {
  const t = useTranslate();
  return (
    <Sheet label={text} onDismiss={onClose}>
      <ScrollBody isInSheet footer={<Button label={t('common.ok')} onPress={onClose} />}>
        <Notice tone="error" text={text} />
      </ScrollBody>
    </Sheet>
  );
}
