import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { VolumeUsage } from 'storage-module';
import type { Fact } from '../../hooks/device/rules/Fact';
import type { Breakdown } from '../../hooks/files/rules/Breakdown';
import type { Format } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { BreakdownBar } from './BreakdownBar';
import { layout } from '../theme/layout';
import { Meter } from './Meter';
import { Heading, Note, Text } from '../theme/Typography';

interface Props {
  volume: VolumeUsage;
  /** Null before there is an index. */
  breakdown: Breakdown | null;
  format: Format;
  isLead?: boolean;
}

/** One volume's free and used space. */
function VolumeUse({ volume, breakdown, format, isLead }: Props): ReactElement {
  const t = useTranslate();
  const { totalBytes, freeBytes } = volume;
  const name = format.volume(volume);
  const isKnown = totalBytes !== null && freeBytes !== null;
  return (
    <View style={layout.tightStack}>
      <Heading>{name}</Heading>
      {isKnown && (
        <Text variant={isLead ? 'headlineLarge' : 'titleLarge'}>
          {t('dashboard.free', { size: format.free(freeBytes) })}
        </Text>
      )}
      <Note>
        {isKnown
          ? t('dashboard.used', {
              used: format.size(totalBytes - freeBytes),
              total: format.size(totalBytes),
            })
          : t('common.notAvailable')}
      </Note>
      {breakdown ? (
        <BreakdownBar breakdown={breakdown} freeBytes={freeBytes} format={format} />
      ) : (
        isKnown && <Meter fraction={1 - freeBytes / totalBytes} label={name} height={16} />
      )}
    </View>
  );
}

interface ListProps {
  volumes: Fact<VolumeUsage[]>;
  breakdownOf(volume: VolumeUsage): Breakdown | null;
  format: Format;
  /** Internal storage's free space is the screen's large figure. */
  leads?: boolean;
}

export function VolumesUse({ volumes, breakdownOf, format, leads }: ListProps): ReactNode {
  const t = useTranslate();
  if (volumes?.length) {
    return volumes.map(volume => (
      <VolumeUse
        key={volume.root}
        volume={volume}
        breakdown={breakdownOf(volume)}
        format={format}
        isLead={leads && volume.isPrimary}
      />
    ));
  }
  return (
    <View style={layout.tightStack}>
      <Heading>{t('volume.internal')}</Heading>
      <Note>{t(volumes === undefined ? 'common.reading' : 'common.notAvailable')}</Note>
    </View>
  );
}
