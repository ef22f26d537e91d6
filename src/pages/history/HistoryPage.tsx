import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Hero } from '../../components/status/Hero';
import { layout } from '../../components/theme/layout';
import { LongList } from '../../components/screen/LongList';
import { SavingNotices } from '../../components/status/SavingNotices';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { UndoNotices } from '../../components/status/UndoNotices';
import { useHistory } from '../../hooks/history/useHistory';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useUndoOffers } from '../../hooks/presenting/useUndoOffers';
import { useSaving } from '../../hooks/saving/useSaving';
import { RecordRow } from './RecordRow';

interface Props {
  onBack(): void;
  onOpenRecord(recordId: string): void;
}

export function HistoryPage({ onBack, onOpenRecord }: Props): ReactElement {
  const t = useTranslate();
  const { records, isUnread } = useHistory();
  const undoOffers = useUndoOffers();
  return (
    <Screen title={t('history.title')} onBack={onBack}>
      <SavingNotices {...useSaving()} />
      {records.length === 0 ? (
        <ScrollBody>
          <UndoNotices offers={undoOffers} />
          {!isUnread && (
            <Hero icon="history" title={t('history.empty')} body={t('history.emptyBody')} />
          )}
        </ScrollBody>
      ) : (
        <LongList
          entries={records}
          header={
            <View style={[layout.gutter, layout.tightStack]}>
              <UndoNotices offers={undoOffers} />
            </View>
          }
          render={record => <RecordRow record={record} onPress={() => onOpenRecord(record.id)} />}
        />
      )}
    </Screen>
  );
}
