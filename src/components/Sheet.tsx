import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from './layout';
import { radius, space, useAppTheme } from './theme';

interface Props {
  label: string;
  /** Called for the system's back gesture and for a tap outside the sheet. */
  onDismiss(): void;
  children: ReactNode;
}

/** A modal bottom sheet, shown while it is mounted. */
export function Sheet({ label, onDismiss, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <View style={[layout.fill, { backgroundColor: colors.backdrop }]}>
        <View
          style={[layout.fill, { minHeight: insets.top + space.xl }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        <View
          style={[
            layout.column,
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + space.xs },
          ]}
        >
          {children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    paddingTop: space.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
