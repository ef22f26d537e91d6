import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from '../theme/Icon';
import { useFirstTap } from './TapGuard';
import { radius, TOUCH_TARGET, useAppTheme } from '../theme/theme';

interface Props {
  icon: IconName;
  label: string;
  disabled?: boolean;
  /** Quick taps in a row each count, as when paging. */
  repeats?: boolean;
  onPress(): void;
}

export function IconButton({ icon, label, disabled, repeats, onPress }: Props): ReactElement {
  const { colors } = useAppTheme();
  const press = useFirstTap(onPress);
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      onPress={repeats ? () => onPress() : press}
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
