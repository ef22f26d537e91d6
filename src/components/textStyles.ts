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

export const colorStyle = memoize((color: string) => registered({ color }));

export const sizeStyle = memoize((fontSize: number) => registered({ fontSize }));
