import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useFirstTap } from './TapGuard';

interface Props extends Omit<
  PressableProps,
  'style' | 'aria-label' | 'role' | 'onPress' | 'onLongPress'
> {
  role: 'button' | 'checkbox' | 'radio' | 'tab';
  label: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  /** A long press selects. */
  onLongPress?(): void;
}

const LONG_PRESS = [{ name: 'longpress' }];

/** A target that is cheap enough for every row of a list. */
export function Touch({ label, style, onPress, ...rest }: Props): ReactElement {
  const firstTap = useFirstTap(onPress);
  const { role, onLongPress } = rest;
  return (
    <Pressable
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={role === 'button' ? firstTap : () => onPress()}
      // TalkBack learns of a long press only in this way.
      accessibilityActions={onLongPress && LONG_PRESS}
      onAccessibilityAction={onLongPress}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
