import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Volume } from 'storage-module';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { ButtonRow } from '../../components/ScrollBody';
import { Note } from '../../components/Typography';
import { VolumesUse } from '../../components/VolumesUse';
import { useScan } from '../../hooks/clean/useScan';
import { useVolumes } from '../../hooks/device/useDevice';
import { breakdownIn, type Breakdown } from '../../hooks/files/rules/Breakdown';
import { useOverview } from '../../hooks/files/useFiles';
import { useFormat } from '../../hooks/language/useFormat';
import { useLastScanMs } from '../../hooks/launch/useLaunch';

interface Props {
  onOpenPlan(): void;
  onOpenFiles(): void;
}

export function StorageCard({ onOpenPlan, onOpenFiles }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const volumes = useVolumes();
  const overview = useOverview();
  const breakdownOf = (volume: Volume): Breakdown | null =>
    overview && breakdownIn(overview.index, overview, volume);
  const scan = useScan().start;
  const lastScanMs = useLastScanMs();
  return (
    <Card>
      <VolumesUse {...{ volumes, breakdownOf, format }} leads />
      <ButtonRow>
        <Button
          icon="broom"
          label={t('dashboard.freeUp')}
          onPress={() => {
            scan();
            onOpenPlan();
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
