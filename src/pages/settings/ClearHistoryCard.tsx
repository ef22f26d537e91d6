import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/cards/Card';
import { QuestionSheet } from '../../components/sheets/QuestionSheet';
import { Heading, Note } from '../../components/theme/Typography';
import { useHistory, useHistoryClearing } from '../../hooks/history/useHistory';
import { useTranslate } from '../../hooks/language/useTranslate';

export function ClearHistoryCard(): ReactElement {
  const t = useTranslate();
  const { records, isUnread } = useHistory();
  const { canClear, isUnsaved, clear } = useHistoryClearing();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Card>
      <Heading>{t('history.title')}</Heading>
      <Note>
        {isUnread
          ? t('common.notAvailable')
          : t(isUnsaved ? 'settings.history.unsaved' : 'settings.history.count', {
              count: records.length,
            })}
      </Note>
      <Button
        kind="tonal"
        label={t('settings.history.clear')}
        disabled={!canClear}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <QuestionSheet
          title={t('settings.history.question')}
          body={t('settings.history.body')}
          confirmLabel={t('settings.history.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={() => {
            setIsAsking(false);
            clear();
          }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
