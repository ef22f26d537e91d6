import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'aria-label' | 'role'> {
  role: 'button' | 'checkbox' | 'radio' | 'tab';
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A target that is cheap enough for every row of a list. */
export function Touch({ label, style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
