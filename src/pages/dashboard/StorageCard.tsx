import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import type { VolumeUsage } from 'storage-module';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Meter } from '../../components/Meter';
import { Heading, Note } from '../../components/Typography';
import type { Fact } from '../../hooks/device/deviceFacts';
import { useFormat } from '../../hooks/language/useFormat';
import { useLastScanMs } from '../../hooks/launch/useLaunch';

function VolumeBar({ volume }: { volume: VolumeUsage }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { totalBytes, freeBytes, isPrimary } = volume;
  const name = format.volume(volume);
  return (
    <View style={layout.tightStack}>
      <Heading>{name}</Heading>
      {totalBytes === null || freeBytes === null ? (
        <Note>{t('common.notAvailable')}</Note>
      ) : (
        <>
          <Text variant={isPrimary ? 'headlineLarge' : 'titleLarge'}>
            {t('dashboard.free', { size: format.size(freeBytes) })}
          </Text>
          <Meter fraction={1 - freeBytes / totalBytes} label={name} height={12} />
          <Note>
            {t('dashboard.used', {
              used: format.size(totalBytes - freeBytes),
              total: format.size(totalBytes),
            })}
          </Note>
        </>
      )}
    </View>
  );
}

interface Props {
  volumes: Fact<VolumeUsage[]>;
  onOpenClean(): void;
}

export function StorageCard({ volumes, onOpenClean }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lastScanMs = useLastScanMs();
  return (
    <Card>
      {volumes?.map(volume => (
        <VolumeBar key={volume.root} volume={volume} />
      ))}
      {!volumes?.length && (
        <View style={layout.tightStack}>
          <Heading>{t('volume.internal')}</Heading>
          <Note>{t(volumes === undefined ? 'common.reading' : 'common.notAvailable')}</Note>
        </View>
      )}
      <Button icon="broom" label={t('dashboard.freeUp')} onPress={onOpenClean} />
      <Note variant="bodySmall" style={layout.centredText}>
        {lastScanMs === null
          ? t('dashboard.neverScanned')
          : t('dashboard.lastScan', { date: format.dateTime(lastScanMs) })}
      </Note>
    </Card>
  );
}
