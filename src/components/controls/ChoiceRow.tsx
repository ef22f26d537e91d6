import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from '../theme/Icon';
import { layout } from '../theme/layout';
import { radius, TOUCH_TARGET, useAppTheme } from '../theme/theme';
import { Text } from '../theme/Typography';

const ICONS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank', size: 24 },
  switch: { on: 'toggle-switch', off: 'toggle-switch-off-outline', size: 48 },
} satisfies Record<string, { on: IconName; off: IconName; size: number }>;

interface Props {
  kind: keyof typeof ICONS;
  label: string;
  isOn: boolean;
  onPress(): void;
}

/** A radio button or a switch whose whole row is the target. */
export function ChoiceRow({ kind, label, isOn, onPress }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { on, off, size } = ICONS[kind];
  return (
    <TouchableRipple
      role={kind}
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      borderless
      style={styles.target}
    >
      <View style={layout.row}>
        <Text variant="bodyLarge" style={layout.fill}>
          {label}
        </Text>
        <Icon name={isOn ? on : off} size={size} color={isOn ? colors.primary : undefined} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.sm },
});
