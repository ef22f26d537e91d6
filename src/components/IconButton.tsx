import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { radius, TOUCH_TARGET } from './theme';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function IconButton({ icon, label, onPress }: Props): ReactElement {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      borderless
      style={styles.button}
    >
      <Icon name={icon} />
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
