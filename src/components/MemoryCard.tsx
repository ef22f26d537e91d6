import isNil from 'lodash/isNil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ram } from '../hooks/device/deviceFacts';
import type { Format } from '../hooks/language/useFormat';
import { FactsCard } from './FactsCard';
import { Meter } from './Meter';

interface Props {
  ram: Ram;
  format: Format;
  onPress?(): void;
}

export function MemoryCard({ ram, format, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { totalBytes: total, availableBytes: available, usedBytes: used } = ram;
  const facts = Object.entries({
    [t('memory.used')]: used,
    [t('memory.available')]: available,
    [t('memory.total')]: total,
  }).map(([name, bytes]) => ({ name, value: isNil(bytes) ? bytes : format.size(bytes) }));
  const summary = isNil(available)
    ? available
    : t('memory.summary', { size: format.size(available) });
  return (
    <FactsCard
      icon="memory"
      title={t('memory.title')}
      facts={facts}
      summary={summary}
      onPress={onPress}
    >
      {!isNil(used) && !isNil(total) && <Meter fraction={used / total} label={t('memory.title')} />}
    </FactsCard>
  );
}
