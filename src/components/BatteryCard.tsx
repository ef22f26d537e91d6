import compact from 'lodash/compact';
import isNil from 'lodash/isNil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Battery } from '../hooks/device/deviceFacts';
import { FactsCard } from './FactsCard';
import { Meter } from './Meter';

export function BatteryCard({
  battery,
  onPress,
}: {
  battery: Battery;
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { percent, charging, temperatureC, health } = battery;
  const facts = [
    {
      name: t('battery.level'),
      value: isNil(percent) ? percent : t('common.percent', { value: percent }),
    },
    { name: t('battery.charging'), value: charging && t(`battery.state.${charging}`) },
    {
      name: t('battery.temperature'),
      value: isNil(temperatureC) ? temperatureC : t('battery.celsius', { value: temperatureC }),
    },
    { name: t('battery.health'), value: health && t(`battery.condition.${health}`) },
  ];
  const known = compact(facts.slice(0, 3).map(fact => fact.value));
  const summary = known.length > 0 ? known.join(' · ') : facts[0]?.value;
  return (
    <FactsCard
      icon="battery-outline"
      title={t('battery.title')}
      facts={facts}
      summary={summary}
      onPress={onPress}
    >
      {!isNil(percent) && <Meter fraction={percent / 100} label={t('battery.title')} />}
    </FactsCard>
  );
}
