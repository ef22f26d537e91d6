import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { FileRow, RowLines } from '../../../components/fileList/FileRow';
import { ListOfFiles } from '../../../components/fileList/ListOfFiles';
import { SortThroughButton } from '../../../components/fileList/SortThroughButton';
import { Hero } from '../../../components/status/Hero';
import { Icon } from '../../../components/theme/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import { layout } from '../../../components/theme/layout';
import { RefreshButton } from '../../../components/controls/RefreshButton';
import { Screen } from '../../../components/screen/Screen';
import { useHoldTaps } from '../../../components/controls/TapGuard';
import { space, useAppTheme } from '../../../components/theme/theme';
import { Thumbnail } from '../../../components/pictures/Thumbnail';
import { Touch } from '../../../components/controls/Touch';
import { Line, Note } from '../../../components/theme/Typography';
import { isTakenInBulk, rowCountsOf } from '../../../hooks/scan/rules/bulkRules';
import { isCleanRow, isOffered, type CleanRow } from '../../../hooks/scan/rules/CleanRow';
import { rowsOf, type Section } from '../../../hooks/scan/rules/Section';
import { useCleanActions, useSections } from '../../../hooks/clean/useCleanActions';
import type { IndexedFile } from '../../../hooks/fileIndex/rules/IndexedFile';
import { useListed } from '../../../hooks/fileIndex/useIndex';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useSelection } from '../../../hooks/selection/useSelection';
import { useViewing } from '../../../hooks/viewer/useViewer';
import { CleanSelectionBar } from '../CleanSelectionBar';
import { useRowPresenter } from '../useRowPresenter';
import { Cautions } from './Cautions';
import type { SectionsProps } from './SectionPage';
import { useEmptyText } from './useEmptyText';

/** Without a row, it is the group's heading. */
interface Entry {
  group: Section;
  row?: CleanRow;
}

const entriesOf = (group: Section): Entry[] => [
  { group },
  ...rowsOf(group).map(row => ({ group, row })),
];

const typeOf = ({ row }: Entry): string =>
  !row ? 'heading' : isOffered(row) ? 'copy' : 'keptCopy';

const filesOf = ({ row }: Entry): CleanRow[] => (row ? [row] : []);

const isDraggable = (file: IndexedFile): boolean =>
  isCleanRow(file) && isOffered(file) && isTakenInBulk(file);

function GroupHeading({ group }: { group: Section }): ReactElement {
  const { items, bytes, keptCopy, keptBy } = group;
  const t = useTranslate();
  const format = useFormat();
  const { chooseKeptCopy } = useCleanActions();
  const holdTaps = useHoldTaps();
  return (
    <View style={styles.copies}>
      <Note variant="labelLarge">
        {t('results.copies', { count: items.length + 1, size: format.size(bytes) })}
      </Note>
      {keptCopy && keptBy && (
        <View style={layout.wrappingRow}>
          <Note style={layout.shrink}>{t(`keptCopy.by.${keptBy}`)}</Note>
          <Button
            kind="text"
            label={t('keptCopy.takeBack')}
            subject={format.name(keptCopy.name)}
            onPress={() => {
              holdTaps();
              chooseKeptCopy(group, null);
            }}
          />
        </View>
      )}
    </View>
  );
}

/** The duplicate groups of a pair of folders. Each has its kept copy first, without a checkbox. */
export function CopiesPage({ category, sectionIds, onBack, links }: SectionsProps): ReactElement {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const present = useRowPresenter();
  const ticks = useSelection('clean');
  const { chooseKeptCopy } = useCleanActions();
  const holdTaps = useHoldTaps();
  const groups = useSections(category, sectionIds);
  const emptyText = useEmptyText();
  const counts = useMemo(() => rowCountsOf(groups), [groups]);
  const entries = useMemo(() => groups.flatMap(entriesOf), [groups]);
  const listed = useListed();
  const { open, sortThrough, viewed } = useViewing(
    useMemo(() => groups.flatMap(rowsOf), [groups]),
    links,
  );

  function render({ group, row }: Entry): ReactElement {
    if (!row) return <GroupHeading group={group} />;
    const text = present(row);
    if (row.reason === 'keptCopy') {
      return (
        <View style={[layout.row, layout.gutter, styles.keptCopy]}>
          <Touch role="button" label={text.viewLabel} onPress={() => open(row)}>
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
      chooseKeptCopy(group, row);
    };
    return (
      <FileRow
        file={row}
        present={present}
        isSelecting
        isTicked={ticks.has(row)}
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
      <Note style={layout.gutter}>{t('keptCopy.hint')}</Note>
      <Cautions sections={groups} counts={counts} offersRest={false} />
      <SortThroughButton disabled={groups.length === 0} onPress={sortThrough} />
    </View>
  );
  return (
    <Screen
      title={t(`category.${category}.title`)}
      onBack={onBack}
      actions={<RefreshButton {...listed} />}
    >
      <ListOfFiles
        {...{ entries, render, header, typeOf, filesOf, isDraggable, ticks, listed, viewed }}
        footer={groups.length === 0 ? <Hero icon="check" title={emptyText} /> : undefined}
      />
      <CleanSelectionBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  copies: { paddingHorizontal: space.lg, paddingTop: space.lg },
  keptCopy: { paddingVertical: space.sm },
  badge: { alignItems: 'center', maxWidth: '30%' },
});
