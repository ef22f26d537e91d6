import type { ReactElement } from 'react';
import { Hero } from '../../components/Hero';
import { LongList } from '../../components/LongList';
import { SavingNotices } from '../../components/SavingNotices';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useHistory } from '../../hooks/history/useHistory';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useSaving } from '../../hooks/saving/useSaving';
import { RecordRow } from './RecordRow';

interface Props {
  onBack(): void;
  onOpenRecord(recordId: string): void;
}

export function HistoryPage({ onBack, onOpenRecord }: Props): ReactElement {
  const t = useTranslate();
  const { records, isUnread } = useHistory();
  return (
    <Screen title={t('history.title')} onBack={onBack}>
      <SavingNotices {...useSaving()} />
      {records.length === 0 ? (
        <ScrollBody>
          {!isUnread && (
            <Hero icon="history" title={t('history.empty')} body={t('history.emptyBody')} />
          )}
        </ScrollBody>
      ) : (
        <LongList
          entries={records}
          render={record => <RecordRow record={record} onPress={() => onOpenRecord(record.id)} />}
        />
      )}
    </Screen>
  );
}
