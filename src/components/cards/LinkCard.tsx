import compact from 'lodash/compact';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../theme/Icon';
import { InfoRow } from './InfoRow';
import { radius, space, useAppTheme } from '../theme/theme';
import { Touch } from '../controls/Touch';

interface Props extends Omit<ComponentProps<typeof InfoRow>, 'trailing'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A card that leads to a page. */
export function LinkCard({ onPress, style, ...row }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touch
      role="button"
      label={compact([row.title, row.body]).join(', ')}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface }, style]}
    >
      <InfoRow {...row} trailing={<Icon name="chevron-right" />} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, padding: space.lg },
});
