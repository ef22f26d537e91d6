import isNil from 'lodash/isNil';
import type { ReactElement } from 'react';
import type { Battery } from '../../hooks/device/deviceFacts';
import { useTranslate } from '../../hooks/language/useTranslate';
import { FactsCard } from './FactsCard';
import { Meter } from '../../components/meters/Meter';

export function BatteryCard({ battery }: { battery: Battery }): ReactElement {
  const t = useTranslate();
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
  return (
    <FactsCard icon="battery-outline" title={t('battery.title')} facts={facts}>
      {!isNil(percent) && <Meter fraction={percent / 100} label={t('battery.title')} />}
    </FactsCard>
  );
}
