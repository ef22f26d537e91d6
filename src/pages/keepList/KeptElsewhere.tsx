import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/status/Notice';
import { QuestionSheet } from '../../components/sheets/QuestionSheet';
import { useKeptFiles } from '../../hooks/decisions/useKeptFiles';
import { useTranslate } from '../../hooks/language/useTranslate';

/** Counts the files that the owner kept among similar photos or in Sort through, which have no entry on the list. */
export function KeptElsewhere(): ReactElement | null {
  const t = useTranslate();
  const { files, offerAgain } = useKeptFiles();
  const [isAsking, setIsAsking] = useState(false);
  if (files.length === 0) return null;
  const text = t('keepList.decided', { count: files.length });
  return (
    <>
      <Notice
        text={text}
        action={
          <Button kind="text" label={t('keepList.offerAgain')} onPress={() => setIsAsking(true)} />
        }
      />
      {isAsking && (
        <QuestionSheet
          title={t('keepList.offerAgainQuestion')}
          body={text}
          confirmLabel={t('keepList.offerAgain')}
          cancelLabel={t('common.cancel')}
          onConfirm={() => {
            setIsAsking(false);
            offerAgain();
          }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
