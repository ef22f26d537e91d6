import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useAppTheme } from '../theme/theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  height?: number;
}

export function Meter({ fraction, label, height = 8 }: Props): ReactElement {
  const { colors } = useAppTheme();
  const share = clamp(fraction, 0, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={[styles.meter, { height }]}
    >
      <View style={[styles.part, { flex: share, backgroundColor: colors.primary }]} />
      <View style={[styles.part, { flex: 1 - share, backgroundColor: colors.surfaceVariant }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: space.xs, alignSelf: 'stretch' },
  part: { borderRadius: radius.pill },
});
