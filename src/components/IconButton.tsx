import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { radius, TOUCH_TARGET, useAppTheme } from './theme';

interface Props {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({ icon, label, disabled, onPress }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      borderless
      style={styles.button}
    >
      <Icon name={icon} color={disabled ? colors.onSurfaceDisabled : undefined} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
