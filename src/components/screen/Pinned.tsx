import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme/theme';

/** Notices that stay in view however far the content has scrolled. With large text they scroll by themselves. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} style={styles.pinned} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pinned: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
});
