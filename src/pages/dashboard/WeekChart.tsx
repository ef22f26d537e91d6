import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout } from '../../components/layout';
import { radius, space, useAppTheme } from '../../components/theme';
import { Note } from '../../components/Typography';
import type { DayTotal } from '../../hooks/history/lastSevenDays';
import { useFormat } from '../../hooks/language/useFormat';

const TALLEST_BAR = 72;
const SHORTEST_BAR = 6;
const ZERO_BAR = 2;

export function WeekChart({ days }: { days: DayTotal[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const format = useFormat();
  const most = Math.max(...days.map(day => day.bytesFreed));
  const inWords = days
    .map(day => `${format.weekday(day.startMs, 'long')} ${format.size(day.bytesFreed)}`)
    .join('; ');
  return (
    <View accessible role="img" aria-label={t('dashboard.chart', { days: inWords })}>
      <View style={styles.bars}>
        {days.map(({ startMs, bytesFreed }) => {
          const bar =
            bytesFreed === 0
              ? { height: ZERO_BAR, backgroundColor: colors.outline }
              : {
                  height: Math.max(SHORTEST_BAR, (bytesFreed / most) * TALLEST_BAR),
                  backgroundColor: colors.primary,
                };
          return (
            <View key={startMs} style={styles.day}>
              <Text variant="labelSmall" style={layout.centredText}>
                {format.size(bytesFreed)}
              </Text>
              <View style={[styles.bar, bar]} />
            </View>
          );
        })}
      </View>
      <View style={styles.names}>
        {days.map(({ startMs }) => (
          <Note key={startMs} variant="labelSmall" style={[layout.fill, layout.centredText]}>
            {format.weekday(startMs, 'short')}
          </Note>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', minHeight: TALLEST_BAR },
  day: { flex: 1, gap: space.xs },
  bar: {
    width: '60%',
    alignSelf: 'center',
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
  },
  names: { flexDirection: 'row', paddingTop: space.xs },
});
