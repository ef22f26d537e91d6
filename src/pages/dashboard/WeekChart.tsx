import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout } from '../../components/layout';
import { radius, space, useAppTheme } from '../../components/theme';
import { Note } from '../../components/Typography';
import type { DayTotal } from '../../hooks/history/lastSevenDays';
import { useFormat } from '../../hooks/language/useFormat';

/** A row for each day. Seven columns would leave a size no room when the text is large. */
export function WeekChart({ days }: { days: DayTotal[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const format = useFormat();
  const most = Math.max(...days.map(day => day.bytesFreed));
  const inWords = days
    .map(day => `${format.weekday(day.startMs, 'long')} ${format.size(day.bytesFreed)}`)
    .join('; ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('dashboard.chart', { days: inWords })}
      style={layout.row}
    >
      <View>
        {days.map(({ startMs }) => (
          <Note key={startMs} variant="labelLarge">
            {format.weekday(startMs, 'short')}
          </Note>
        ))}
      </View>
      <View style={styles.bars}>
        {days.map(({ startMs, bytesFreed }) => (
          <View
            key={startMs}
            style={[
              styles.bar,
              bytesFreed === 0
                ? { backgroundColor: colors.outlineVariant }
                : { width: `${(bytesFreed / most) * 100}%`, backgroundColor: colors.primary },
            ]}
          />
        ))}
      </View>
      <View style={styles.sizes}>
        {days.map(({ startMs, bytesFreed }) => (
          <Text key={startMs} variant="labelLarge">
            {format.size(bytesFreed)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-around', alignItems: 'flex-start' },
  bar: { height: space.md, minWidth: space.xs, borderRadius: radius.sm },
  sizes: { alignItems: 'flex-end' },
});
