import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BinCard } from '../../components/cards/BinCard';
import { IconButton } from '../../components/controls/IconButton';
import { Live } from '../../components/status/Live';
import { SavingNotices } from '../../components/status/SavingNotices';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { space } from '../../components/theme/theme';
import { Note } from '../../components/theme/Typography';
import { useBinTotal } from '../../hooks/bin/useBin';
import { useDevice, useRefreshDevice } from '../../hooks/device/useDevice';
import { useRefreshKnownIndex } from '../../hooks/fileIndex/useIndex';
import type { Scope } from '../../hooks/files/rules/Scope';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useSaving } from '../../hooks/saving/useSaving';
import { NewCard } from './NewCard';
import { StorageCard } from './StorageCard';
import { Vitals } from './Vitals';
import { WeekCard } from './WeekCard';

interface Props {
  onOpenBin(): void;
  onOpenPlan(): void;
  onOpenDevice(): void;
  onOpenFiles(): void;
  onOpenHistory(): void;
  onOpenList(scope: Scope): void;
  onOpenPermissions(): void;
  onOpenSettings(): void;
}

/** A reading takes moments, too few to show that it ran. */
const VISIBLE_MS = 500;

/** It follows each reading by itself, so that the page is not drawn again for every one. */
function Updated({ isRefreshing }: { isRefreshing: boolean }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { takenAtMs } = useDevice();
  return (
    <Live style={styles.updated}>
      <Note variant="bodySmall">
        {isRefreshing || takenAtMs === undefined
          ? t('common.reading')
          : t('dashboard.updated', { time: format.time(takenAtMs) })}
      </Note>
    </Live>
  );
}

export function DashboardPage(props: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const binTotal = useBinTotal();
  const saving = useSaving();
  const refresh = useRefreshDevice();
  const refreshListing = useRefreshKnownIndex();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh]),
  );

  async function refreshVisibly(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([
      refresh(),
      refreshListing(),
      new Promise<void>(resolve => setTimeout(resolve, VISIBLE_MS)),
    ]);
    setIsRefreshing(false);
  }

  return (
    <Screen
      isTab
      title={t('dashboard.title')}
      actions={
        <>
          <IconButton icon="refresh" label={t('dashboard.refresh')} onPress={refreshVisibly} />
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
      <Updated isRefreshing={isRefreshing} />
      <SavingNotices {...saving} />
      <ScrollBody>
        <StorageCard onOpenPlan={props.onOpenPlan} onOpenFiles={props.onOpenFiles} />
        <NewCard onOpenList={props.onOpenList} />
        <BinCard total={binTotal} format={format} onPress={props.onOpenBin} />
        <WeekCard onOpenHistory={props.onOpenHistory} />
        <Vitals onPress={props.onOpenDevice} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  updated: { paddingHorizontal: space.lg, paddingBottom: space.sm, marginTop: -space.sm },
});
