import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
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
  ...rest
}: Props & { isNote?: boolean }): ReactElement {
  const Kind = isNote ? Note : Text;
  return <Kind variant={variant} {...rest}>{`${children} `}</Kind>;
}
