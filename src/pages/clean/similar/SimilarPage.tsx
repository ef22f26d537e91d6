import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { SortThroughButton } from '../../../components/fileList/SortThroughButton';
import { Hero } from '../../../components/status/Hero';
import { layout } from '../../../components/theme/layout';
import { LinkCard } from '../../../components/cards/LinkCard';
import { ListingNotices } from '../../../components/status/ListingNotices';
import { LongList } from '../../../components/screen/LongList';
import { Notice } from '../../../components/status/Notice';
import { Pinned } from '../../../components/screen/Pinned';
import { RefreshButton } from '../../../components/controls/RefreshButton';
import { Screen } from '../../../components/screen/Screen';
import { useHoldTaps } from '../../../components/controls/TapGuard';
import { MAX_CONTENT_WIDTH, space } from '../../../components/theme/theme';
import { Heading, Note } from '../../../components/theme/Typography';
import { withDays, type PhotoDay } from '../../../hooks/similar/rules/PhotoDay';
import {
  DARK_SHOTS_ID,
  isPhotoSection,
  type PhotoSection,
} from '../../../hooks/similar/rules/photoSections';
import { rowsOf, totalOf } from '../../../hooks/scan/rules/Section';
import { useSections } from '../../../hooks/clean/useCleanActions';
import { usePhotoActions, useSimilarSearch } from '../../../hooks/similar/useSimilarPhotos';
import { useListed } from '../../../hooks/fileIndex/useIndex';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useSelection } from '../../../hooks/selection/useSelection';
import type { PhotoSet } from '../../../hooks/similar/rules/SimilarPhotos';
import { useViewing, type ViewerLinks } from '../../../hooks/viewer/useViewer';
import { CleanSelectionBar } from '../CleanSelectionBar';
import { KeepBestButton } from './KeepBestButton';
import { NotCompared } from './NotCompared';
import { PhotoStrip } from './PhotoStrip';
import { SearchStatus } from './SearchStatus';

interface Props {
  /** Without it, both kinds and the dark shots. */
  kind?: PhotoSet['kind'];
  links: ViewerLinks;
  onBack(): void;
  onCompare(fileId: number): void;
  onOpenSections?(sectionIds: string[]): void;
}

const SMALLEST_TILE_DP = 92;

const typeOf = (entry: PhotoDay | PhotoSection): string => ('set' in entry ? 'group' : 'day');

/** The groups of similar photos by day, newest first. */
export function SimilarPage({
  kind,
  links,
  onBack,
  onCompare,
  onOpenSections,
}: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const all = useSections('similarPhoto');
  const sections = useMemo(
    () => all.filter(each => !kind || (isPhotoSection(each) && each.set.kind === kind)),
    [all, kind],
  );
  const { sortThrough } = useViewing(
    useMemo(() => sections.flatMap(rowsOf), [sections]),
    links,
  );
  const { phase } = useSimilarSearch();
  const ticks = useSelection('clean');
  const listed = useListed();
  const holdTaps = useHoldTaps();
  const { keepAll } = usePhotoActions();
  const [lastKept, setLastKept] = useState<{ count: number; undo(): void } | null>(null);
  const entries = useMemo(() => withDays(sections), [sections]);
  const dark = sections.slice(-1).filter(({ id }) => id === DARK_SHOTS_ID);
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * space.lg + space.xs;
  const tileDp = Math.floor(width / Math.max(3, Math.floor(width / SMALLEST_TILE_DP))) - space.xs;

  function onKeepAll({ set }: PhotoSection): void {
    holdTaps();
    setLastKept({ count: set.photos.length, undo: keepAll(set) });
  }

  function render(entry: PhotoDay | PhotoSection): ReactElement {
    if ('set' in entry)
      return <PhotoStrip group={entry} {...{ ticks, tileDp, onCompare, onKeepAll }} />;
    const day = format.date(entry.startMs);
    return (
      <View style={[layout.wrappingRow, layout.gutter, styles.day]}>
        <Heading>{day}</Heading>
        {entry.groups.length > 1 && (
          <KeepBestButton kind="tonal" groups={entry.groups} ticks={ticks} subject={day} />
        )}
      </View>
    );
  }

  const header = (
    <>
      <ListingNotices {...listed} />
      <View style={[layout.gutter, layout.tightStack]}>
        <SearchStatus />
        {entries.length > 0 && (
          <View style={layout.wrappingRow}>
            <Note style={layout.shrink}>{t('similar.hint')}</Note>
            <SortThroughButton disabled={false} onPress={sortThrough} />
          </View>
        )}
        {dark.length > 0 && (
          <LinkCard
            icon="brightness-3"
            title={t('similar.darkShots')}
            body={format.tally(totalOf(dark))}
            onPress={() => onOpenSections?.([DARK_SHOTS_ID])}
          />
        )}
      </View>
    </>
  );
  const footer = (
    <View style={layout.gutter}>
      {sections.length === 0 && phase === 'done' && (
        <Hero icon="check" title={t('results.noneLeft')} />
      )}
      <NotCompared />
    </View>
  );
  return (
    <Screen
      title={t(kind ? `suggestion.${kind}.title` : 'category.similarPhoto.title')}
      onBack={onBack}
      actions={<RefreshButton {...listed} />}
    >
      <LongList {...{ entries, render, typeOf, header, footer }} />
      {lastKept && (
        <Pinned>
          <Notice
            isCompact
            text={t('similar.keptAll', { count: lastKept.count })}
            action={
              <Button
                kind="text"
                label={t('bin.undo')}
                onPress={() => {
                  holdTaps();
                  lastKept.undo();
                  setLastKept(null);
                }}
              />
            }
          />
        </Pinned>
      )}
      <CleanSelectionBar />
    </Screen>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.md, paddingBottom: space.xs } });
