import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Meter } from '../../components/Meter';
import type { DeviceSnapshot } from '../../hooks/device/DeviceSnapshot';
import { FactsCard } from './FactsCard';

export function BatteryCard({ snapshot }: { snapshot: DeviceSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { batteryPercent: percent, charging, temperatureC, health } = snapshot;
  const facts = [
    {
      name: t('battery.level'),
      value: percent === null ? null : t('common.percent', { value: percent }),
    },
    { name: t('battery.charging'), value: charging && t(`battery.state.${charging}`) },
    {
      name: t('battery.temperature'),
      value: temperatureC === null ? null : t('battery.celsius', { value: temperatureC }),
    },
    { name: t('battery.health'), value: health && t(`battery.condition.${health}`) },
  ];
  return (
    <FactsCard icon="battery-outline" title={t('battery.title')} facts={facts}>
      {percent !== null && <Meter fraction={percent / 100} label={t('battery.title')} />}
    </FactsCard>
  );
}
