import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../theme/IconBadge';
import { useAppTheme } from '../theme/theme';

/** Has no words: it shows before the saved language is known. */
export function Splash(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.splash, { backgroundColor: colors.background }]}>
      <IconBadge icon="broom" size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
