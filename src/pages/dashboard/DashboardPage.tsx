import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { SavingNotices } from '../../components/SavingNotices';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { space } from '../../components/theme';
import { Note } from '../../components/Typography';
import { useDevice } from '../../hooks/device/useDevice';
import { useFormat } from '../../hooks/language/useFormat';
import { useSaving } from '../../hooks/store/useSaving';
import { BatteryCard } from './BatteryCard';
import { MemoryCard } from './MemoryCard';
import { StorageCard } from './StorageCard';
import { WeekCard } from './WeekCard';

interface Props {
  onOpenClean(): void;
  onOpenHistory(): void;
  onOpenPermissions(): void;
  onOpenSettings(): void;
}

export function DashboardPage(props: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const saving = useSaving();
  const { snapshot, refresh } = useDevice();
  useFocusEffect(refresh);
  return (
    <Screen
      isTab
      title={t('dashboard.title')}
      actions={
        <>
          <IconButton icon="refresh" label={t('dashboard.refresh')} onPress={refresh} />
          <IconButton
            icon="shield-key-outline"
            label={t('permissions.title')}
            onPress={props.onOpenPermissions}
          />
          <IconButton
            icon="cog-outline"
            label={t('settings.title')}
            onPress={props.onOpenSettings}
          />
        </>
      }
    >
      {snapshot && (
        <ScrollBody>
          <SavingNotices {...saving} />
          <StorageCard volumes={snapshot.volumes} onOpenClean={props.onOpenClean} />
          <WeekCard onOpenHistory={props.onOpenHistory} />
          <View style={styles.pair}>
            <BatteryCard snapshot={snapshot} />
            <MemoryCard snapshot={snapshot} />
          </View>
          <Note variant="bodySmall" aria-live="polite" style={layout.centredText}>
            {t('dashboard.updated', { time: format.time(snapshot.takenAtMs) })}
          </Note>
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
