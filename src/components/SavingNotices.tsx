import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  isUnread: boolean;
  wasDamaged: boolean;
  isUnsaved: boolean;
  onRetry(): void;
  onDismissDamage(): void;
}

export function SavingNotices(props: Props): ReactElement {
  const { t } = useTranslation();
  const retry = <Button kind="text" label={t('common.tryAgain')} onPress={props.onRetry} />;
  return (
    <>
      {props.isUnread && <Notice tone="error" text={t('saving.unread')} action={retry} />}
      {props.isUnsaved && <Notice tone="error" text={t('saving.unsaved')} action={retry} />}
      {props.wasDamaged && (
        <Notice
          tone="caution"
          text={t('saving.damaged')}
          action={<Button kind="text" label={t('common.ok')} onPress={props.onDismissDamage} />}
        />
      )}
    </>
  );
}
