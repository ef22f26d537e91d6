import compact from 'lodash/compact';
import isNil from 'lodash/isNil';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../../components/theme/Icon';
import { layout } from '../../components/theme/layout';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../../components/theme/theme';
import { Touch } from '../../components/controls/Touch';
import { Line } from '../../components/theme/Typography';
import type { Fact } from '../../hooks/device/rules/Fact';
import { useDevice } from '../../hooks/device/useDevice';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';

const HALF_WIDTH = 120;

/** Battery and RAM in one row. It follows each reading by itself, so that the page is not drawn again for every one. */
export function Vitals({ onPress }: { onPress(): void }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { battery, ram } = useDevice();
  const { percent, charging, temperatureC } = battery;
  const known = compact([
    !isNil(percent) && t('common.percent', { value: percent }),
    charging && t(`battery.state.${charging}`),
    !isNil(temperatureC) && t('battery.celsius', { value: temperatureC }),
  ]);

  function half(icon: IconName, title: string, fact: Fact<string>): ReactElement {
    const text = fact ?? t(fact === null ? 'common.notAvailable' : 'common.reading');
    return (
      <Touch
        role="button"
        label={`${title}, ${text}`}
        onPress={onPress}
        style={[styles.half, { flexBasis: HALF_WIDTH * fontScale }]}
      >
        <Icon name={icon} size={20} />
        <View style={layout.fill}>
          <Line variant="labelLarge">{title}</Line>
          <Line isNote>{text}</Line>
        </View>
      </Touch>
    );
  }

  const { availableBytes } = ram;
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {half(
        'battery-outline',
        t('battery.title'),
        known.length > 0 || !isNil(percent) ? known.join(' · ') : percent,
      )}
      {half(
        'memory',
        t('memory.title'),
        isNil(availableBytes)
          ? availableBytes
          : t('memory.summary', { size: format.size(availableBytes) }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.lg,
    padding: space.md,
    columnGap: space.sm,
  },
  half: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
  },
});
