import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { categoryLooks } from '../../../components/categoryLooks';
import { Icon } from '../../../components/Icon';
import { InfoRow } from '../../../components/InfoRow';
import { layout } from '../../../components/layout';
import { Mosaic } from '../../../components/Mosaic';
import { space, TOUCH_TARGET } from '../../../components/theme';
import { Touch } from '../../../components/Touch';
import { Note } from '../../../components/Typography';
import { offerTo } from '../../../hooks/fileIndex/rules/Sample';
import { sumOf } from '../../../hooks/fileIndex/rules/Tally';
import { usePresenter } from '../../../hooks/fileIndex/usePresenter';
import type { Makeup } from '../../../hooks/junk/rules/bulkRules';
import type { Section } from '../../../hooks/junk/rules/Findings';
import { needsComparison, type Category, type JunkItem } from '../../../hooks/junk/rules/JunkItem';
import { useSelectedTotal } from '../../../hooks/junk/useReview';
import type { ScanResults } from '../../../hooks/junk/rules/ScanResults';
import { useFormat } from '../../../hooks/language/useFormat';
import { SelectAllButton } from '../SelectAllButton';

interface Props {
  category: Category;
  results: ScanResults;
  sections: readonly Section[];
  makeup: Makeup;
  onOpen(category: Category): void;
}

/** "None found" is a claim, and only a scan that could see everything may make it. */
function emptyText(
  category: Category,
  { status, access, filesChecked, foundIn }: ScanResults,
): 'unseen' | 'waiting' | 'stopped' | 'unread' | 'none' | 'noneSeen' | 'noneLeft' {
  if (foundIn.includes(category)) return 'noneLeft';
  if (!access.allFiles && (category === 'tempDownload' || category === 'oldInstaller'))
    return 'unseen';
  if (status === 'comparing') return needsComparison(category) ? 'waiting' : 'none';
  if (status !== 'done') return 'stopped';
  if (filesChecked === 0) return 'unread';
  const sawAllOfIt =
    access.allFiles || (category === 'duplicateImage' && access.media === 'granted');
  return sawAllOfIt ? 'none' : 'noneSeen';
}

/** Of the largest rows of the largest sections. */
function sampleOf(sections: readonly Section[]): JunkItem[] {
  const sample: JunkItem[] = [];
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
  sections,
  makeup,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const present = usePresenter();
  const sample = useMemo(() => sampleOf(sections), [sections]);
  const { safe, cautioned, originals } = makeup;
  const total = sumOf([safe, cautioned, originals]);
  const title = t(`category.${category}.title`);
  if (total.count === 0) {
    return (
      <Card>
        <InfoRow
          {...categoryLooks[category]}
          title={title}
          body={t(`results.${emptyText(category, results)}`)}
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
          {...categoryLooks[category]}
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
