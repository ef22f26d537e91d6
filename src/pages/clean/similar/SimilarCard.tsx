import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { InfoRow } from '../../../components/InfoRow';
import { layout } from '../../../components/layout';
import { Mosaic } from '../../../components/Mosaic';
import { Touch } from '../../../components/Touch';
import { CATEGORY_TABLE } from '../../../hooks/clean/rules/categories';
import { rowsOf, totalOf } from '../../../hooks/clean/rules/Section';
import { useSections } from '../../../hooks/clean/useCleanActions';
import { useSimilarSearch } from '../../../hooks/clean/useSimilarPhotos';
import { useFormat } from '../../../hooks/language/useFormat';
import { usePresenter } from '../../../hooks/presenting/usePresenter';
import { NotCompared } from './NotCompared';
import { SearchStatus } from './SearchStatus';

export function SimilarCard({ onOpen }: { onOpen(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const present = usePresenter();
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
        <Touch
          role="button"
          label={`${head.title}, ${total}`}
          onPress={onOpen}
          style={layout.tightStack}
        >
          <InfoRow {...head} body={total} trailing={<Icon name="chevron-right" />} />
          <Mosaic
            files={sections.slice(0, 2).flatMap(rowsOf).slice(0, 4).map(present)}
            height={72}
          />
        </Touch>
      )}
      <SearchStatus />
      {sections.length === 0 && <NotCompared />}
    </Card>
  );
}
