import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../theme/Icon';
import { layout } from '../theme/layout';
import { colorStyle } from '../theme/textStyles';
import { radius, space, TOUCH_TARGET, useAppTheme, type Tone } from '../theme/theme';
import { Touch } from './Touch';
import { Text } from '../theme/Typography';

interface Props {
  label: string;
  /** Where the label alone would not do for a screen reader. */
  spokenLabel?: string;
  icon?: IconName;
  /** Makes it a checkbox. */
  isOn?: boolean;
  tone?: Tone;
  onPress(): void;
}

export function Chip({ label, spokenLabel, icon, isOn, tone, onPress }: Props): ReactElement {
  const { colors, tints } = useAppTheme();
  const tint = tone || isOn ? tints[tone ?? 'primary'] : null;
  const ink = tint?.ink ?? colors.onSurfaceVariant;
  const borderColor = isOn ? ink : (tint?.ground ?? colors.outline);
  return (
    <Touch
      role={isOn === undefined ? 'button' : 'checkbox'}
      label={spokenLabel ?? label}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: tint?.ground, borderColor }]}>
        {icon && <Icon name={isOn ? 'check' : icon} size={18} color={ink} />}
        <Text variant="labelLarge" style={[layout.shrink, colorStyle(ink)]}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

/** One line of chips, which scrolls sideways. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: space.xs,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: space.lg, gap: space.sm },
});
