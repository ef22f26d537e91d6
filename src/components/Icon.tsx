import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsRightToLeft } from './Direction';
import { useAppTheme } from './theme';

export type IconName = MaterialDesignIconsIconName;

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
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      style={isMirrored && styles.mirrored}
      color={color ?? colors.onSurfaceVariant}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
