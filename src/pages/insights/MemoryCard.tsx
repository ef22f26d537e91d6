import isNil from 'lodash/isNil';
import type { ReactElement } from 'react';
import type { Ram } from '../../hooks/device/deviceFacts';
import type { Format } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { FactsCard } from './FactsCard';
import { Meter } from '../../components/meters/Meter';

interface Props {
  ram: Ram;
  format: Format;
}

export function MemoryCard({ ram, format }: Props): ReactElement {
  const t = useTranslate();
  const { totalBytes: total, availableBytes: available, usedBytes: used } = ram;
  const facts = Object.entries({
    [t('memory.used')]: used,
    [t('memory.available')]: available,
    [t('memory.total')]: total,
  }).map(([name, bytes]) => ({ name, value: isNil(bytes) ? bytes : format.size(bytes) }));
  return (
    <FactsCard icon="memory" title={t('memory.title')} facts={facts}>
      {!isNil(used) && !isNil(total) && <Meter fraction={used / total} label={t('memory.title')} />}
    </FactsCard>
  );
}
