import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/cards/Card';
import { IndexNotices } from '../../components/status/IndexNotices';
import { layout } from '../../components/theme/layout';
import { ButtonRow } from '../../components/screen/ScrollBody';
import { Note } from '../../components/theme/Typography';
import { VolumesUse } from '../../components/meters/VolumesUse';
import { useScan } from '../../hooks/clean/useScan';
import { useKnownIndex } from '../../hooks/fileIndex/useIndex';
import { useStorageUse } from '../../hooks/files/useStorageUse';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useLastScanMs } from '../../hooks/launch/useLaunch';

interface Props {
  onOpenPlan(): void;
  onOpenFiles(): void;
}

export function StorageCard({ onOpenPlan, onOpenFiles }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { volumes, breakdownOf } = useStorageUse();
  const index = useKnownIndex();
  const scan = useScan().start;
  const lastScanMs = useLastScanMs();
  return (
    <Card>
      <VolumesUse {...{ volumes, breakdownOf, format }} leads />
      {index?.status === 'incomplete' && <IndexNotices {...index} unreadable={0} />}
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
