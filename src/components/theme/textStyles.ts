import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { StyleSheet, type TextStyle } from 'react-native';
import type { MD3TypescaleKey } from 'react-native-paper';
import { lightTheme } from './theme';

// A registered style is prepared once. One that is written inline is prepared for each text, and a screen has hundreds.
const registered = (style: TextStyle): TextStyle => StyleSheet.create({ style }).style;

/** Both themes have the same. */
export const fontStyles = mapValues<Record<`${MD3TypescaleKey}`, TextStyle>, TextStyle>(
  lightTheme.fonts,
  registered,
);

/** With the system's largest font, a heading grows to this and no further, so that its words still fit a line. */
const LARGEST_SCALED_FONT = 32;

export const mostScaleOf = (variant: `${MD3TypescaleKey}`): number =>
  Math.max(1, LARGEST_SCALED_FONT / lightTheme.fonts[variant].fontSize);

export const colorStyle = memoize((color: string) => registered({ color }));

export const sizeStyle = memoize((fontSize: number) => registered({ fontSize }));
