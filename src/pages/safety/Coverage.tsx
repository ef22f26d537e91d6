import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { Icon } from '../../components/theme/Icon';
import { layout } from '../../components/theme/layout';
import { space, TOUCH_TARGET } from '../../components/theme/theme';
import { Touch } from '../../components/controls/Touch';
import { Heading, Line, Note } from '../../components/theme/Typography';
import type { Scope } from '../../hooks/files/rules/Scope';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { ReviewResults } from '../../hooks/safety/runReview';
import { useUncheckedLines } from '../../hooks/safety/useUncheckedLines';

interface Props {
  results: ReviewResults;
  onOpenList(scope: Scope): void;
}

/** What a review checked, and what it did not. */
export function Coverage({ results, onOpenList }: Props): ReactElement {
  const t = useTranslate();
  const lines = useUncheckedLines(results);
  return (
    <Card style={styles.card}>
      <Heading>{t('safety.checked')}</Heading>
      <Note>{t(results.index.access.allFiles ? 'safety.scope' : 'safety.scopeLimited')}</Note>
      <Heading>{t('safety.notChecked')}</Heading>
      {lines.map(({ text, files }) => (
        <Touch
          key={text}
          role="button"
          label={text}
          onPress={() => onOpenList({ ids: files.map(file => file.id), about: 'unchecked' })}
          style={[layout.row, styles.line]}
        >
          <Line variant="bodyMedium" style={layout.fill}>
            {text}
          </Line>
          <Icon name="chevron-right" />
        </Touch>
      ))}
      <Note>{t('safety.neverChecked')}</Note>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginTop: space.md, gap: space.sm },
  line: { minHeight: TOUCH_TARGET },
});
