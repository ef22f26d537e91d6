import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Volume } from 'storage-module';
import { BinCard } from '../../components/cards/BinCard';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/cards/Card';
import { categoryLooks } from '../../components/theme/categoryLooks';
import { IndexNotices } from '../../components/status/IndexNotices';
import { layout } from '../../components/theme/layout';
import { Live } from '../../components/status/Live';
import { Notice } from '../../components/status/Notice';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { SourceCard } from '../../components/cards/SourceCard';
import { space } from '../../components/theme/theme';
import { Heading, Note } from '../../components/theme/Typography';
import { VolumesUse } from '../../components/meters/VolumesUse';
import { UndoNotices } from '../../components/status/UndoNotices';
import { useBinTotal } from '../../hooks/bin/useBin';
import { useVolumes } from '../../hooks/device/useDevice';
import { presentFolders } from '../../hooks/fileIndex/rules/FileIndex';
import type { Folder } from '../../hooks/fileIndex/rules/Folder';
import { breakdownIn, type Breakdown } from '../../hooks/files/rules/Breakdown';
import { FILE_CATEGORIES, needsAllFiles, type Scope } from '../../hooks/files/rules/Scope';
import { useSortedAhead, type IndexOverview } from '../../hooks/files/useFiles';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { usePermissions } from '../../hooks/permissions/usePermissions';
import { usePresenter } from '../../hooks/presenting/usePresenter';
import { useUndoOffers } from '../../hooks/presenting/useUndoOffers';
import { useLockHolder } from '../../hooks/work/useJob';
import { CategoryTile } from './CategoryTile';

export interface FilesLinks {
  onOpenBin(): void;
  onOpenList(scope: Scope): void;
  /** Null for the list of volumes. */
  onOpenFolder(folderId: number | null): void;
}

interface Props extends FilesLinks, Pick<Required<ComponentProps<typeof ScrollBody>>, 'pull'> {
  overview: IndexOverview;
  /** Of the last refresh. */
  failureCause: string | null;
}

const SOURCES_SHOWN = 12;

export function FilesOverview({
  overview,
  failureCause,
  pull,
  onOpenBin,
  onOpenList,
  onOpenFolder,
}: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const present = usePresenter();
  const reading = useVolumes();
  const { openSettings } = usePermissions();
  const { index } = overview;
  const volumes = index.usage ?? reading;
  const breakdownOf = (volume: Volume): Breakdown | null => breakdownIn(index, overview, volume);
  const holder = useLockHolder();
  const binTotal = useBinTotal();
  const undoOffers = useUndoOffers();
  useSortedAhead();
  const roots = (): Folder[] => [...presentFolders(index).values()].filter(({ parent }) => !parent);
  const updated = t('dashboard.updated', { time: format.time(index.listedAtMs) });
  return (
    <ScrollBody pull={pull}>
      <Live>
        <Note variant="bodySmall">
          {pull.refreshing
            ? t('files.listing')
            : holder === 'scan' || holder === 'review'
              ? `${updated} · ${t(`lock.${holder}`)}`
              : updated}
        </Note>
      </Live>
      {failureCause !== null && (
        <Notice tone="error" title={t('files.refreshFailed')} text={failureCause} />
      )}
      <IndexNotices {...index} />
      <UndoNotices offers={undoOffers.slice(0, 1)} />
      {!index.access.allFiles && (
        <Notice
          title={t('coverage.title')}
          text={t('files.limited')}
          action={
            <Button
              kind="text"
              label={t('permissions.grantAllFiles')}
              onPress={() => openSettings('allFiles')}
            />
          }
        />
      )}
      <Card>
        <VolumesUse {...{ volumes, breakdownOf, format }} />
        <Button
          kind="tonal"
          icon="folder-outline"
          label={t('files.folders')}
          onPress={() => onOpenFolder(index.volumes.length === 1 ? (roots()[0]?.id ?? null) : null)}
        />
      </Card>
      {overview.sources.length > 0 && <Heading>{t('files.sources')}</Heading>}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.sources}
      >
        {overview.sources.slice(0, SOURCES_SHOWN).map(total => (
          <SourceCard
            key={total.source.key}
            style={styles.source}
            title={format.source(total.source)}
            total={format.tally(total)}
            sample={total.sample.map(present)}
            onPress={() => onOpenList({ source: total.source })}
          />
        ))}
      </ScrollView>
      <Heading>{t('files.categories')}</Heading>
      <View style={layout.cards}>
        {FILE_CATEGORIES.map(category => {
          const total = overview.categories[category];
          const isUnseen = !index.access.allFiles && needsAllFiles(category) && total.count === 0;
          return (
            <CategoryTile
              key={category}
              {...categoryLooks[category]}
              title={t(`category.${category}.title`)}
              lines={
                isUnseen
                  ? [t('files.unseen')]
                  : [format.size(total.bytes), t('common.files', { count: total.count })]
              }
              onPress={() => onOpenList({ category })}
            />
          );
        })}
      </View>
      <BinCard total={binTotal} format={format} alwaysShows onPress={onOpenBin} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  sources: { paddingHorizontal: space.lg, gap: space.sm },
  source: { width: 164 },
});
