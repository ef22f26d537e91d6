import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { space, useAppTheme } from '../../../components/theme';
import { Note } from '../../../components/Typography';
import type { Section } from '../../../hooks/junk/rules/Findings';
import { useFormat } from '../../../hooks/language/useFormat';

export function CopiesHeader({ section }: { section: Section }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const format = useFormat();
  return (
    <View style={[styles.header, { backgroundColor: colors.surface }]}>
      <Divider />
      <Note variant="labelLarge" style={styles.text}>
        {t('results.copies', { count: section.items.length + 1, size: format.size(section.bytes) })}
      </Note>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.sm },
  text: { paddingHorizontal: space.lg, paddingTop: space.md },
});
