import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Meter } from '../../components/Meter';
import type { DeviceSnapshot } from '../../hooks/device/DeviceSnapshot';
import { useFormat } from '../../hooks/language/useFormat';
import { FactsCard } from './FactsCard';

export function MemoryCard({ snapshot }: { snapshot: DeviceSnapshot }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { ramTotalBytes: total, ramAvailableBytes: available } = snapshot;
  const used = total === null || available === null ? null : total - available;
  const facts = Object.entries({
    [t('memory.used')]: used,
    [t('memory.available')]: available,
    [t('memory.total')]: total,
  }).map(([name, bytes]) => ({ name, value: bytes === null ? null : format.size(bytes) }));
  return (
    <FactsCard icon="memory" title={t('memory.title')} facts={facts}>
      {used !== null && total !== null && (
        <Meter fraction={used / total} label={t('memory.title')} />
      )}
    </FactsCard>
  );
}
