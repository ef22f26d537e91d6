import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { Sharing } from '../../hooks/sharing/useSharing';
import { MessageSheet } from './MessageSheet';
import { QuestionSheet } from './QuestionSheet';

/** What handing a file to another app has to ask, or to report. */
export function SharingSheets({ sharing }: { sharing: Sharing }): ReactElement | null {
  const t = useTranslate();
  const { question, failure } = sharing;
  if (failure !== null) return <MessageSheet text={failure} onClose={sharing.dismissFailure} />;
  return (
    question && (
      <QuestionSheet
        title={t('sharing.flagged.title', { count: question.flaggedCount })}
        body={t('sharing.flagged.body')}
        confirmLabel={t(`sharing.flagged.${question.action}`)}
        cancelLabel={t('common.cancel')}
        onConfirm={() => question.answer(true)}
        onCancel={() => question.answer(false)}
      />
    )
  );
}
