import type { ReactElement } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import { Text, type MD3TypescaleKey } from 'react-native-paper';
import { useAppTheme } from './theme';

interface Props extends TextProps {
  children: string;
  variant?: `${MD3TypescaleKey}`;
}

export function Heading({ variant = 'titleMedium', ...rest }: Props): ReactElement {
  return <Text role="heading" variant={variant} {...rest} />;
}

/** Secondary text. */
export function Note({ variant = 'bodyMedium', style, ...rest }: Props): ReactElement {
  const { colors } = useAppTheme();
  return <Text variant={variant} style={[{ color: colors.onSurfaceVariant }, style]} {...rest} />;
}

/** One of several lines inside a control. It ends in a space, as assistive tools join such lines directly. */
export function Line({
  children,
  isNote,
  variant = 'bodySmall',
  style,
  ...rest
}: Props & { isNote?: boolean }): ReactElement {
  // Paper's Text costs twice as much, and every row of a list has several of these.
  const { colors, fonts } = useAppTheme();
  const color = isNote ? colors.onSurfaceVariant : colors.onSurface;
  return (
    <PlainText style={[fonts[variant], { color }, style]} {...rest}>{`${children} `}</PlainText>
  );
}
