import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { space } from '../../components/theme';
import { Heading, Note } from '../../components/Typography';
import type { ReviewResults } from '../../hooks/safety/runReview';
import { useUncheckedLines } from '../../hooks/safety/useUncheckedLines';

/** What a review checked, and what it did not. */
export function Coverage({ results }: { results: ReviewResults }): ReactElement {
  const { t } = useTranslation();
  const lines = useUncheckedLines(results);
  return (
    <Card style={styles.card}>
      <Heading>{t('safety.checked')}</Heading>
      <Note>{t(results.access.allFiles ? 'safety.scope' : 'safety.scopeLimited')}</Note>
      <Heading>{t('safety.notChecked')}</Heading>
      {lines.map(line => (
        <Note key={line}>{line}</Note>
      ))}
      <Note>{t('safety.neverChecked')}</Note>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginTop: space.md, gap: space.sm },
});
