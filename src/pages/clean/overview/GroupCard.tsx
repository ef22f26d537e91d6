import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { InfoRow } from '../../../components/InfoRow';
import { layout } from '../../../components/layout';
import { Mosaic } from '../../../components/Mosaic';
import { space, TOUCH_TARGET } from '../../../components/theme';
import { Touch } from '../../../components/Touch';
import { Note } from '../../../components/Typography';
import type { RowCounts } from '../../../hooks/clean/rules/bulkRules';
import {
  CATEGORY_TABLE,
  needsComparison,
  type Category,
} from '../../../hooks/clean/rules/categories';
import type { CleanRow } from '../../../hooks/clean/rules/CleanRow';
import type { ScanResults } from '../../../hooks/clean/rules/ScanResults';
import type { Section } from '../../../hooks/clean/rules/Section';
import { useSelectedTotal } from '../../../hooks/clean/useCleanActions';
import { sumOf } from '../../../hooks/fileIndex/rules/Tally';
import { useFormat } from '../../../hooks/language/useFormat';
import { offerTo } from '../../../hooks/lists/rules/Sample';
import { usePresenter } from '../../../hooks/presenting/usePresenter';
import { SelectAllButton } from '../SelectAllButton';

interface Props {
  category: Category;
  results: ScanResults;
  isCatchingUp: boolean;
  sections: readonly Section[];
  counts: RowCounts;
  onOpen(category: Category): void;
}

/** "None found" is a claim, and only a scan that could see everything may make it. */
function emptyText(
  category: Category,
  { status, access, filesChecked, foundIn }: ScanResults,
  isCatchingUp: boolean,
): 'catchingUp' | 'unseen' | 'waiting' | 'stopped' | 'unread' | 'none' | 'noneSeen' | 'noneLeft' {
  const { inMedia } = CATEGORY_TABLE[category];
  if (isCatchingUp) return 'catchingUp';
  if (foundIn.includes(category)) return 'noneLeft';
  if (!access.allFiles && inMedia === 'none') return 'unseen';
  if (status === 'comparing') return needsComparison(category) ? 'waiting' : 'none';
  if (status !== 'done') return 'stopped';
  if (filesChecked === 0) return 'unread';
  const sawAllOfIt = access.allFiles || (inMedia === 'all' && access.media === 'granted');
  return sawAllOfIt ? 'none' : 'noneSeen';
}

/** Of the largest rows of the largest sections. */
function sampleOf(sections: readonly Section[]): CleanRow[] {
  const sample: CleanRow[] = [];
  for (const { items } of sections.slice(0, 20))
    items.slice(0, 20).forEach(item => item.kind === 'image' && offerTo(sample, item, 4));
  return sample;
}

function SelectedNote({ sections }: Pick<Props, 'sections'>): ReactElement {
  const { t } = useTranslation();
  const { count } = useSelectedTotal(sections);
  return <Note variant="labelLarge">{t('select.count', { count })}</Note>;
}

export const GroupCard = memo(function Group({
  category,
  results,
  isCatchingUp,
  sections,
  counts,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const present = usePresenter();
  const sample = useMemo(() => sampleOf(sections), [sections]);
  const { safe, cautioned, originals, favourites } = counts;
  const total = sumOf([safe, cautioned, originals, favourites]);
  const title = t(`category.${category}.title`);
  if (total.count === 0) {
    return (
      <Card>
        <InfoRow
          {...CATEGORY_TABLE[category].look}
          title={title}
          body={t(`results.${emptyText(category, results, isCatchingUp)}`)}
        />
      </Card>
    );
  }
  const toLook = total.count - safe.count;
  const body = [
    format.tally(total),
    ...(toLook > 0 ? [t('results.needLook', { count: toLook })] : []),
  ].join(' · ');
  return (
    <Card style={styles.card}>
      <Touch
        role="button"
        label={`${title}, ${body}`}
        onPress={() => onOpen(category)}
        style={styles.head}
      >
        <InfoRow
          {...CATEGORY_TABLE[category].look}
          title={title}
          body={body}
          trailing={<Icon name="chevron-right" />}
        />
        {sample.length > 0 && <Mosaic files={sample.map(present)} height={72} />}
      </Touch>
      <View style={layout.wrappingRow}>
        <SelectedNote sections={sections} />
        <SelectAllButton category={category} sections={sections} hasSafeRows={safe.count > 0} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.xs },
  head: { gap: space.md, minHeight: TOUCH_TARGET },
});
