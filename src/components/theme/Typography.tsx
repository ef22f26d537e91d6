import type { ReactElement } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import type { MD3TypescaleKey } from 'react-native-paper';
import { colorStyle, fontStyles, mostScaleOf } from './textStyles';
import { useAppTheme } from './theme';

interface Props extends TextProps {
  variant?: `${MD3TypescaleKey}`;
}

/** Paper's own costs twice as much, and takes its direction from React Native and not from the app's language. */
export function Text({ variant = 'bodyMedium', style, ...rest }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PlainText
      maxFontSizeMultiplier={mostScaleOf(variant)}
      style={[fontStyles[variant], colorStyle(colors.onSurface), style]}
      {...rest}
    />
  );
}

export function Heading({ variant = 'titleMedium', ...rest }: Props): ReactElement {
  return <Text role="heading" variant={variant} {...rest} />;
}

/** Secondary text. */
export function Note({ style, ...rest }: Props): ReactElement {
  const { colors } = useAppTheme();
  return <Text style={[colorStyle(colors.onSurfaceVariant), style]} {...rest} />;
}

/** One of several lines inside a control. It ends in a space, as assistive tools join such lines directly. */
export function Line({
  children,
  isNote,
  variant = 'bodySmall',
  style,
  ...rest
}: Props & { children: string; isNote?: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const color = isNote ? colors.onSurfaceVariant : colors.onSurface;
  return (
    <PlainText
      style={[fontStyles[variant], colorStyle(color), style]}
      {...rest}
    >{`${children} `}</PlainText>
  );
}
