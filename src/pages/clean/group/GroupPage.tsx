import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { checkedOf } from '../../../components/controls/CheckMark';
import { Chip } from '../../../components/controls/Chip';
import { Hero } from '../../../components/status/Hero';
import { layout } from '../../../components/theme/layout';
import { ListingNotices } from '../../../components/status/ListingNotices';
import { LongList } from '../../../components/screen/LongList';
import { RefreshButton } from '../../../components/controls/RefreshButton';
import { Screen } from '../../../components/screen/Screen';
import { useHoldTaps } from '../../../components/controls/TapGuard';
import { space } from '../../../components/theme/theme';
import { Note } from '../../../components/theme/Typography';
import { isTakenInBulk, rowCountsOf } from '../../../hooks/scan/rules/bulkRules';
import { bundlesOf, type Bundle } from '../../../hooks/scan/rules/Bundle';
import { layoutOf, type Category } from '../../../hooks/scan/rules/categories';
import { totalOf } from '../../../hooks/scan/rules/Section';
import { useCleanActions, useSections } from '../../../hooks/clean/useCleanActions';
import { useScan } from '../../../hooks/clean/useScan';
import { useListed } from '../../../hooks/fileIndex/useIndex';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useSelection } from '../../../hooks/selection/useSelection';
import { KEEP_RULES } from '../../../hooks/settings/settingRules';
import { BundleRow } from '../BundleRow';
import { CleanSelectionBar } from '../CleanSelectionBar';
import { SelectAllButton } from '../SelectAllButton';
import { Cautions } from './Cautions';
import { useEmptyText } from './useEmptyText';

interface Props {
  category: Category;
  onBack(): void;
  onOpenSections(sectionIds: string[]): void;
}

function KeepRuleChoice(): ReactElement {
  const t = useTranslate();
  const { chooseKeepRule } = useCleanActions();
  const holdTaps = useHoldTaps();
  const rule = useScan().results?.choices.rule;
  return (
    <View style={styles.rules}>
      <Note variant="labelLarge">{t('keptCopy.label')}</Note>
      {KEEP_RULES.map(each => (
        <Chip
          key={each}
          label={t(`keptCopy.${each}`)}
          isOn={each === rule}
          onPress={() => {
            holdTaps();
            chooseKeepRule(each);
          }}
        />
      ))}
    </View>
  );
}

function SelectableBundle({ bundle, onOpen }: { bundle: Bundle; onOpen(): void }): ReactElement {
  const ticks = useSelection('clean');
  const takeable = useMemo(() => {
    const { originals, favourites } = rowCountsOf([bundle]);
    return originals.count + favourites.count === 0
      ? bundle.items
      : bundle.items.filter(isTakenInBulk);
  }, [bundle]);
  const isFull = ticks.totalOf(takeable).count === takeable.length;
  const checked =
    takeable.length === 0
      ? null
      : checkedOf(ticks.totalOf(bundle.items).count, bundle.items.length);
  return (
    <BundleRow
      bundle={bundle}
      checked={checked}
      onCheck={() => (isFull ? ticks.set(bundle.items, false) : ticks.setMany(takeable))}
      onOpen={onOpen}
    />
  );
}

/** A group by its sources, its folders, or its pairs of folders. */
export function GroupPage({ category, onBack, onOpenSections }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const sections = useSections(category);
  const thresholds = useScan().results?.classified.criteria.thresholds;
  const emptyText = useEmptyText();
  const counts = useMemo(() => rowCountsOf(sections), [sections]);
  const bundles = useMemo(() => bundlesOf(sections), [sections]);
  const listed = useListed();
  const header = (
    <View style={layout.tightStack}>
      <ListingNotices {...listed} />
      <View style={[layout.gutter, layout.tightStack]}>
        {thresholds && <Note>{t(`category.${category}.rule`, { ...thresholds })}</Note>}
        {layoutOf(category) === 'byPair' && <KeepRuleChoice />}
      </View>
      <Cautions
        sections={sections}
        counts={counts}
        offersRest={layoutOf(category) !== 'bySource'}
      />
      <View style={[layout.wrappingRow, styles.total]}>
        <Note>{format.tally(totalOf(sections))}</Note>
        {sections.length > 0 && (
          <SelectAllButton
            category={category}
            sections={sections}
            hasSafeRows={counts.safe.count > 0}
          />
        )}
      </View>
    </View>
  );
  return (
    <Screen
      title={t(`category.${category}.title`)}
      onBack={onBack}
      actions={<RefreshButton {...listed} />}
    >
      <LongList
        entries={bundles}
        header={header}
        render={bundle => (
          <SelectableBundle bundle={bundle} onOpen={() => onOpenSections(bundle.sectionIds)} />
        )}
        footer={bundles.length === 0 ? <Hero icon="check" title={emptyText} /> : undefined}
      />
      <CleanSelectionBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rules: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  total: { paddingStart: space.lg, paddingEnd: space.xs },
});
