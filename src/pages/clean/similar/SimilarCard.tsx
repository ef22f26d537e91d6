import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { Icon } from '../../../components/theme/Icon';
import { InfoRow } from '../../../components/cards/InfoRow';
import { TOUCH_TARGET } from '../../../components/theme/theme';
import { Touch } from '../../../components/controls/Touch';
import { CATEGORY_TABLE } from '../../../hooks/scan/rules/categories';
import { totalOf } from '../../../hooks/scan/rules/Section';
import { useSections } from '../../../hooks/clean/useCleanActions';
import { useSimilarSearch } from '../../../hooks/similar/useSimilarPhotos';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { NotCompared } from './NotCompared';
import { SearchStatus } from './SearchStatus';

export function SimilarCard({ onOpen }: { onOpen(): void }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const sections = useSections('similarPhoto');
  const { phase, found } = useSimilarSearch();
  const head = { ...CATEGORY_TABLE.similarPhoto.look, title: t('category.similarPhoto.title') };
  const total = format.tally(totalOf(sections));
  const withoutAny =
    phase === 'done'
      ? t('similar.none', { count: found?.comparedCount ?? 0 })
      : t('category.similarPhoto.rule');
  return (
    <Card>
      {sections.length === 0 ? (
        <InfoRow {...head} body={withoutAny} />
      ) : (
        <Touch role="button" label={`${head.title}, ${total}`} onPress={onOpen} style={styles.head}>
          <InfoRow {...head} body={total} trailing={<Icon name="chevron-right" />} />
        </Touch>
      )}
      <SearchStatus />
      {sections.length === 0 && <NotCompared />}
    </Card>
  );
}

const styles = StyleSheet.create({ head: { minHeight: TOUCH_TARGET } });
