import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/language/useTranslate';
import { Button } from '../controls/Button';
import { Notice } from './Notice';
import { Pinned } from '../screen/Pinned';

interface Props {
  isUnread: boolean;
  wasDamaged: boolean;
  isUnsaved: boolean;
  onRetry(): void;
  onDismissDamage(): void;
}

export function SavingNotices(props: Props): ReactElement | null {
  const t = useTranslate();
  const retry = <Button kind="text" label={t('common.tryAgain')} onPress={props.onRetry} />;
  if (!props.isUnread && !props.isUnsaved && !props.wasDamaged) return null;
  return (
    <Pinned>
      {props.isUnread && <Notice tone="error" text={t('saving.unread')} action={retry} />}
      {props.isUnsaved && <Notice tone="error" text={t('saving.unsaved')} action={retry} />}
      {props.wasDamaged && (
        <Notice
          tone="caution"
          text={t('saving.damaged')}
          action={<Button kind="text" label={t('common.ok')} onPress={props.onDismissDamage} />}
        />
      )}
    </Pinned>
  );
}
