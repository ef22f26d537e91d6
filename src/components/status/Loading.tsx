import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { Live } from './Live';
import { space, useAppTheme } from '../theme/theme';
import { Heading } from '../theme/Typography';

/** Fills the room that is left, and says what the screen waits for. */
export function Loading({
  label,
  children,
}: {
  label: string;
  children?: ReactNode;
}): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.centre}>
      <ActivityIndicator size={64} color={colors.primary} aria-label={label} />
      <Live>
        <Heading variant="headlineSmall" style={layout.centredText}>
          {label}
        </Heading>
      </Live>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
});
