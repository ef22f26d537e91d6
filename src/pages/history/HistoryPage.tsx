import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Hero } from '../../components/Hero';
import { SavingNotices } from '../../components/SavingNotices';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { space } from '../../components/theme';
import { useHistory } from '../../hooks/history/useHistory';
import { useSaving } from '../../hooks/store/useSaving';
import { RecordRow } from './RecordRow';

interface Props {
  onBack(): void;
  onOpenRecord(recordId: string): void;
}

export function HistoryPage({ onBack, onOpenRecord }: Props): ReactElement {
  const { t } = useTranslation();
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
        <FlashList
          data={records}
          keyExtractor={record => record.id}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <RecordRow record={item} onPress={() => onOpenRecord(item.id)} />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
