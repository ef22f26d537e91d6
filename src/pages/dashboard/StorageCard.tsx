import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VolumeUsage } from 'storage-module';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { ButtonRow } from '../../components/ScrollBody';
import { Heading, Note } from '../../components/Typography';
import { VolumeUse } from '../../components/VolumeUse';
import type { Fact } from '../../hooks/device/deviceFacts';
import { useBreakdownOf, useOverview } from '../../hooks/files/useFiles';
import { useScan } from '../../hooks/junk/useScan';
import { useFormat } from '../../hooks/language/useFormat';
import { useLastScanMs } from '../../hooks/launch/useLaunch';

interface Props {
  volumes: Fact<VolumeUsage[]>;
  onOpenClean(): void;
  onOpenFiles(): void;
}

export function StorageCard({ volumes, onOpenClean, onOpenFiles }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const breakdownOf = useBreakdownOf(useOverview());
  const scan = useScan().start;
  const lastScanMs = useLastScanMs();
  return (
    <Card>
      {volumes?.map(volume => (
        <VolumeUse
          key={volume.root}
          volume={volume}
          breakdown={breakdownOf(volume)}
          format={format}
          isLead={volume.isPrimary}
        />
      ))}
      {!volumes?.length && (
        <View style={layout.tightStack}>
          <Heading>{t('volume.internal')}</Heading>
          <Note>{t(volumes === undefined ? 'common.reading' : 'common.notAvailable')}</Note>
        </View>
      )}
      <ButtonRow>
        <Button
          icon="broom"
          label={t('dashboard.freeUp')}
          onPress={() => {
            scan();
            onOpenClean();
          }}
          style={layout.grow}
        />
        <Button
          kind="tonal"
          label={t('dashboard.seeFiles')}
          onPress={onOpenFiles}
          style={layout.grow}
        />
      </ButtonRow>
      <Note variant="bodySmall" style={layout.centredText}>
        {lastScanMs === null
          ? t('dashboard.neverScanned')
          : t('dashboard.lastScan', { date: format.dateTime(lastScanMs) })}
      </Note>
    </Card>
  );
}
