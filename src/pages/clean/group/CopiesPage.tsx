import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FileRow, RowLines } from '../../../components/fileList/FileRow';
import { Hero } from '../../../components/Hero';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { LongList } from '../../../components/LongList';
import { Screen } from '../../../components/Screen';
import { useHoldTaps } from '../../../components/TapGuard';
import { space, useAppTheme } from '../../../components/theme';
import { Thumbnail } from '../../../components/Thumbnail';
import { Touch } from '../../../components/Touch';
import { Line, Note } from '../../../components/Typography';
import { visibleName } from '../../../hooks/fileIndex/rules/names';
import { makeupOf } from '../../../hooks/junk/rules/bulkRules';
import { rowsOf, type Section } from '../../../hooks/junk/rules/Findings';
import type { JunkItem } from '../../../hooks/junk/rules/JunkItem';
import { useReview, useSections } from '../../../hooks/junk/useReview';
import { useScan } from '../../../hooks/junk/useScan';
import { useFormat } from '../../../hooks/language/useFormat';
import { useSelection } from '../../../hooks/selection/useSelection';
import { useOpenInViewer } from '../../../hooks/viewer/useViewer';
import { CleanSelectionBar } from '../CleanSelectionBar';
import { useJunkPresenter } from '../useJunkPresenter';
import { Cautions } from './Cautions';
import type { SectionsProps } from './SectionPage';

function* entriesOf(groups: readonly Section[]): Generator<Section | JunkItem> {
  for (const group of groups) {
    yield group;
    yield* rowsOf(group);
  }
}

function GroupHeading({ group: { items, bytes, kept } }: { group: Section }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { takeChoiceBack } = useReview();
  const holdTaps = useHoldTaps();
  const chosenIds = useScan().results?.copyFacts.chosenIds;
  return (
    <View style={styles.copies}>
      <Note variant="labelLarge">
        {t('results.copies', { count: items.length + 1, size: format.size(bytes) })}
      </Note>
      {kept && chosenIds?.has(kept.id) && (
        <View style={layout.wrappingRow}>
          <Note style={layout.shrink}>{t('keep.chosen')}</Note>
          <Button
            kind="text"
            label={t('keep.takeBack')}
            subject={visibleName(kept.name)}
            onPress={() => {
              holdTaps();
              takeChoiceBack(kept);
            }}
          />
        </View>
      )}
    </View>
  );
}

/** The duplicate groups of a pair of folders. Each has its kept copy first, without a checkbox. */
export function CopiesPage({
  category,
  sectionIds,
  onBack,
  onShowViewer,
}: SectionsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const present = useJunkPresenter();
  const ticks = useSelection('clean');
  const { keepInstead } = useReview();
  const holdTaps = useHoldTaps();
  const groups = useSections(category, sectionIds);
  const makeup = useMemo(() => makeupOf(groups), [groups]);
  const entries = useCallback(() => entriesOf(groups), [groups]);
  const open = useOpenInViewer(
    useMemo(() => groups.flatMap(rowsOf), [groups]),
    onShowViewer,
  );

  function render(entry: Section | JunkItem): ReactElement {
    if ('items' in entry) {
      return <GroupHeading group={entry} />;
    }
    const text = present(entry);
    if (entry.reason === 'keptCopy') {
      return (
        <View style={[layout.row, layout.gutter, styles.kept]}>
          <Touch role="button" label={text.viewLabel} onPress={() => open(entry)}>
            <Thumbnail file={text} />
          </Touch>
          <RowLines text={text} />
          <View style={styles.badge}>
            <Icon name="shield-check" color={colors.primary} />
            <Line variant="labelSmall">{t('row.keep')}</Line>
          </View>
        </View>
      );
    }
    const swap = (): void => {
      holdTaps();
      keepInstead(entry);
    };
    return (
      <FileRow
        file={entry}
        present={present}
        isSelecting
        isTicked={ticks.has(entry)}
        onTick={ticks.set}
        onOpen={open}
        trailing={
          <IconButton
            icon="shield-outline"
            label={`${t('row.keepInstead')}: ${text.place}/${text.name}`}
            onPress={swap}
          />
        }
      />
    );
  }

  const header = (
    <View style={layout.tightStack}>
      <Note style={layout.gutter}>{t('keep.hint')}</Note>
      <Cautions sections={groups} makeup={makeup} offersRest={false} />
    </View>
  );
  return (
    <Screen title={t(`category.${category}.title`)} onBack={onBack}>
      <LongList
        entries={entries}
        render={render}
        header={header}
        footer={
          groups.length === 0 ? <Hero icon="check" title={t('results.noneLeft')} /> : undefined
        }
      />
      <CleanSelectionBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  copies: { paddingHorizontal: space.lg, paddingTop: space.lg },
  kept: { paddingVertical: space.sm },
  badge: { alignItems: 'center', maxWidth: '30%' },
});
