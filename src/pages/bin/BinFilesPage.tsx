import { useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { FileList } from '../../components/fileList/FileList';
import { ListScreen } from '../../components/fileList/ListScreen';
import { IndexNotices } from '../../components/status/IndexNotices';
import { layout } from '../../components/theme/layout';
import { Note } from '../../components/theme/Typography';
import type { BinEntry } from '../../hooks/bin/rules/BinEntry';
import { useBinList } from '../../hooks/bin/useBin';
import { asRestored } from '../../hooks/fileIndex/rules/binPlace';
import { useKnownIndex } from '../../hooks/fileIndex/useIndex';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { FileListState } from '../../hooks/lists/useFileList';
import { usePresenter } from '../../hooks/presenting/usePresenter';
import { useSelection } from '../../hooks/selection/useSelection';
import { useViewing, type ViewerLinks } from '../../hooks/viewer/useViewer';
import { BinBar } from './BinBar';
import { WithBin } from './WithBin';

interface Props {
  binnedMs: number | null;
  onBack(): void;
  links: ViewerLinks;
}

function Entries({
  list,
  isGrid,
  links,
  emptyText,
}: {
  emptyText: string;
  list: FileListState<BinEntry>;
  isGrid: boolean;
  links: ViewerLinks;
}): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const index = useKnownIndex();
  const presentFile = usePresenter();
  const present = useCallback(
    ({ file, modifiedMs }: BinEntry) => ({
      ...presentFile(file),
      date: t('bin.binnedOn', { date: format.date(modifiedMs ?? 0) }),
      place: format.folder(asRestored(file).folder),
    }),
    [presentFile, format, t],
  );
  const shownFiles = useMemo(() => list.shown?.files.map(entry => entry.file), [list.shown]);
  const viewing = useViewing(shownFiles, links);
  const openFile = viewing.open;
  const open = useCallback((entry: BinEntry) => openFile(entry.file), [openFile]);
  const header = (
    <View style={[layout.gutter, layout.tightStack]}>
      <Note variant="bodySmall">{t('bin.dates')}</Note>
      {index && <IndexNotices {...index} />}
    </View>
  );
  return (
    <FileList
      {...{ list, format, present, isGrid, header, viewing, emptyText }}
      isByDay
      ticks={useSelection('bin')}
      isSelecting
      onOpen={open}
    />
  );
}

/** The files of one cleanup or of all, by the day of their move. */
export function BinFilesPage({ binnedMs, onBack, links }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const list = useBinList(binnedMs);
  const title =
    binnedMs === null ? t('bin.title') : t('bin.place', { folder: format.date(binnedMs) });
  return (
    <ListScreen title={title} list={list} startsAs="rows" onBack={onBack}>
      {isGrid => (
        <WithBin>
          <Entries
            {...{ list, isGrid, links }}
            emptyText={t(binnedMs === null ? 'bin.empty' : 'results.noneLeft')}
          />
          <BinBar shownCount={list.shown?.files.length} />
        </WithBin>
      )}
    </ListScreen>
  );
}
