import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../components/theme/theme';
import { Note } from '../../components/theme/Typography';
import type { DayTotal } from '../../hooks/history/lastSevenDays';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';

/** A column for each day. One on which nothing was freed has a grey line. */
export function WeekChart({ days }: { days: DayTotal[] }): ReactElement {
  const t = useTranslate();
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
      style={styles.chart}
    >
      {days.map(({ startMs, bytesFreed }) => (
        <View key={startMs} style={styles.day}>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                bytesFreed === 0
                  ? { backgroundColor: colors.outlineVariant }
                  : { height: `${(bytesFreed / most) * 100}%`, backgroundColor: colors.primary },
              ]}
            />
          </View>
          <Note variant="labelSmall">{format.weekday(startMs, 'narrow')}</Note>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  track: { height: 30, width: '60%', justifyContent: 'flex-end' },
  bar: { minHeight: 3, borderRadius: 2 },
});
