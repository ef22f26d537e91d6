import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Presented } from '../../hooks/presenting/usePresenter';
import { Mosaic } from '../pictures/Mosaic';
import { radius, space, useAppTheme } from '../theme/theme';
import { Touch } from '../controls/Touch';
import { Line } from '../theme/Typography';

interface Props {
  title: string;
  total: string;
  sample: Presented[];
  style: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A place, by its pictures. */
export function SourceCard({ title, total, sample, style, onPress }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touch
      role="button"
      label={`${title}, ${total}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface }, style]}
    >
      <Mosaic files={sample} height={84} />
      <View style={styles.words}>
        <Line variant="titleSmall">{title}</Line>
        <Line isNote>{total}</Line>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, borderRadius: radius.lg },
  words: { padding: space.xs, paddingTop: space.sm },
});
