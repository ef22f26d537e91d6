import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../theme/Icon';
import { layout } from '../theme/layout';
import { space } from '../theme/theme';
import { Touch } from './Touch';
import { Line } from '../theme/Typography';

interface Props {
  icon: IconName;
  label: string;
  trailing?: ReactNode;
  onPress(): void;
}

/** One line of a menu. */
export function ActionRow({ icon, label, trailing, onPress }: Props): ReactElement {
  return (
    <Touch role="button" label={label} onPress={onPress} style={[layout.row, styles.row]}>
      <Icon name={icon} />
      <Line variant="bodyLarge" style={layout.fill}>
        {label}
      </Line>
      {trailing}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
