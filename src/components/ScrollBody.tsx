import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { space } from './theme';

interface Props {
  children: ReactNode;
  /** The main actions. They stay in view below the content. */
  footer?: ReactNode;
  isInSheet?: boolean;
}

export function ScrollBody({ children, footer, isInSheet }: Props): ReactElement {
  return (
    <>
      <ScrollView
        tabIndex={0}
        style={isInSheet && layout.snug}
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

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
