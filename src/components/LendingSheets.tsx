import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lending } from '../hooks/fileIndex/useLending';
import { MessageSheet } from './MessageSheet';
import { QuestionSheet } from './QuestionSheet';

/** What handing a file to another app has to ask, or to report. */
export function LendingSheets({ lending }: { lending: Lending }): ReactElement | null {
  const { t } = useTranslation();
  const { question, failure } = lending;
  if (failure !== null) return <MessageSheet text={failure} onClose={lending.dismissFailure} />;
  return (
    question && (
      <QuestionSheet
        title={t('safety.lending.title', { count: question.flaggedCount })}
        body={t('safety.lending.body')}
        confirmLabel={t(`safety.lending.${question.action}`)}
        cancelLabel={t('common.cancel')}
        onConfirm={() => question.answer(true)}
        onCancel={() => question.answer(false)}
      />
    )
  );
}
