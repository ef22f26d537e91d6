import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { useTranslate } from '../../hooks/language/useTranslate';
import { IconButton } from '../controls/IconButton';
import { layout, useIsNarrow } from '../theme/layout';
import { space, useAppTheme } from '../theme/theme';
import { Heading } from '../theme/Typography';

interface Props {
  title?: string;
  /** The title is a file's name, which can be of any length. */
  isName?: boolean;
  onBack?(): void;
  actions?: ReactNode;
  /** The tab bar already keeps clear of the system's navigation. */
  isTab?: boolean;
  children: ReactNode;
}

const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

export function Screen({ title, isName, onBack, actions, isTab, children }: Props): ReactElement {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const isNarrow = useIsNarrow();
  return (
    <SafeAreaView
      edges={isTab ? TAB_EDGES : undefined}
      style={[layout.fill, { backgroundColor: colors.background }]}
    >
      <View style={[layout.fill, layout.column]}>
        {title && (
          <View style={styles.header}>
            <View style={[styles.lead, isName && layout.fill]}>
              {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
              <Heading
                variant={isName || (onBack && isNarrow) ? 'titleMedium' : 'titleLarge'}
                numberOfLines={3}
                style={[styles.title, !onBack && styles.indented]}
              >
                {title}
              </Heading>
            </View>
            <View style={styles.actions}>{actions}</View>
          </View>
        )}
        {children}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  // The actions drop to a line of their own before they squeeze the title.
  header: {
    minHeight: 64,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    padding: space.xs,
  },
  lead: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center', marginStart: 'auto', maxWidth: '100%' },
  title: { flexShrink: 1, marginHorizontal: space.xs },
  indented: { marginStart: space.md },
});
