import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { space } from '../theme/theme';

interface Props {
  children: ReactNode;
  /** The main actions. They stay in view below the content. */
  footer?: ReactNode;
  isInSheet?: boolean;
  /** Pull to refresh. */
  pull?: { refreshing: boolean; onRefresh(): void };
}

export function ScrollBody({ children, footer, isInSheet, pull }: Props): ReactElement {
  return (
    <>
      <ScrollView
        tabIndex={0}
        style={isInSheet && layout.snug}
        refreshControl={pull && <RefreshControl {...pull} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}

export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

/** Buttons side by side where they fit, and one above the other where not. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.buttons}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
