import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../hooks/language/useTranslate';
import { BatteryCard } from './BatteryCard';
import { Card } from '../../components/cards/Card';
import type { IconName } from '../../components/theme/Icon';
import { InfoRow } from '../../components/cards/InfoRow';
import { layout } from '../../components/theme/layout';
import { LinkCard } from '../../components/cards/LinkCard';
import { MemoryCard } from './MemoryCard';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Heading, Note } from '../../components/theme/Typography';
import { IDLE_DAYS } from '../../hooks/apps/rules/AppInsight';
import type { Advice } from '../../hooks/apps/rules/guidance';
import { useGuidance } from '../../hooks/apps/useApps';
import { useDevice } from '../../hooks/device/useDevice';
import { useFormat } from '../../hooks/language/useFormat';
import { usePermissions } from '../../hooks/permissions/usePermissions';

interface Props {
  onShowInactive(): void;
  onOpenLarge(): void;
}

function AdviceCard({
  advice,
  onShowInactive,
  onOpenLarge,
}: Props & { advice: Advice }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { openSettings } = usePermissions();
  const openBattery = (): void => openSettings('battery');
  function describe(): [icon: IconName, title: string, onPress: () => void] {
    switch (advice.type) {
      case 'hot':
        return [
          'thermometer-alert',
          t('guidance.hot.title', { value: advice.temperatureC }),
          openBattery,
        ];
      case 'health':
        return [
          'battery-alert-variant-outline',
          t('guidance.health.title', { health: t(`battery.condition.${advice.health}`) }),
          openBattery,
        ];
      case 'lowSpace':
        return [
          'harddisk',
          t('guidance.lowSpace.title', {
            volume: format.volume(advice.volume),
            size: format.free(advice.freeBytes),
            percent: advice.percent,
          }),
          onOpenLarge,
        ];
      case 'idleApps':
        return [
          'sleep',
          t('guidance.idleApps.title', { count: advice.count, days: IDLE_DAYS }),
          onShowInactive,
        ];
    }
  }
  const [icon, title, onPress] = describe();
  return (
    <LinkCard
      {...{ icon, title, onPress }}
      tone="caution"
      body={t(
        advice.type === 'hot' && advice.isCharging
          ? 'guidance.hot.bodyCharging'
          : `guidance.${advice.type}.body`,
      )}
    />
  );
}

/** Guidance, then the battery and the memory. */
export function DevicePart(links: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { battery, ram } = useDevice();
  const { advice, unchecked } = useGuidance();
  return (
    <ScrollBody>
      <Heading>{t('guidance.title')}</Heading>
      {advice.map((each, at) => (
        <AdviceCard key={at} advice={each} {...links} />
      ))}
      {advice.length === 0 && (
        <Card>
          <InfoRow icon="check" title={t('guidance.nothing')} body={t('guidance.nothingBody')} />
        </Card>
      )}
      {unchecked.length > 0 && (
        <Note>
          {t('guidance.unchecked', {
            rules: unchecked.map(type => t(`guidance.${type}.rule`)).join(', '),
          })}
        </Note>
      )}
      <View style={layout.pair}>
        <BatteryCard battery={battery} />
        <MemoryCard ram={ram} format={format} />
      </View>
      <Note variant="bodySmall">{t('guidance.noBoost')}</Note>
    </ScrollBody>
  );
}
