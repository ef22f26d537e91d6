import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useIsRightToLeft } from './Direction';
import { colorStyle, sizeStyle } from './textStyles';
import { useAppTheme } from './theme';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** These point along the line of text. */
const DIRECTED = /-(left|right)$|^(undo|sort|toggle-switch.*)$/;

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 24, color }: Props): ReactElement {
  const { colors } = useAppTheme();
  const isMirrored = useIsRightToLeft() && DIRECTED.test(name);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.icon,
        sizeStyle(size),
        colorStyle(color ?? colors.onSurfaceVariant),
        isMirrored && styles.mirrored,
      ]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: 'MaterialDesignIcons' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
