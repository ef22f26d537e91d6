import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { space } from '../../../components/theme';

export interface DisclosureState {
  isOpen: boolean;
  onToggle(): void;
}

interface Props extends DisclosureState {
  label: string;
  children: ReactNode;
}

export function Disclosure({ label, isOpen, onToggle, children }: Props): ReactElement {
  return (
    <TouchableRipple role="button" aria-label={label} aria-expanded={isOpen} onPress={onToggle}>
      <View style={[layout.row, styles.row]}>
        <View style={layout.fill}>{children}</View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
