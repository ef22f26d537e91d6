import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FileList } from '../../components/fileList/FileList';
import { ListScreen } from '../../components/fileList/ListScreen';
import { Hero } from '../../components/Hero';
import { IndexNotices } from '../../components/IndexNotices';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { WithoutIndex } from '../../components/WithoutIndex';
import type { BinEntry } from '../../hooks/bin/rules/BinEntry';
import { useBinList } from '../../hooks/bin/useBin';
import { binPlaceOf } from '../../hooks/fileIndex/rules/binPlace';
import { useIndexOnDemand, useKnownIndex } from '../../hooks/fileIndex/useIndex';
import { useFormat } from '../../hooks/language/useFormat';
import type { FileListState } from '../../hooks/lists/useFileList';
import { usePermissions } from '../../hooks/permissions/usePermissions';
import { useIndexStatus } from '../../hooks/presenting/useIndexStatus';
import { usePresenter } from '../../hooks/presenting/usePresenter';
import { useSelection } from '../../hooks/selection/useSelection';
import { useViewing, type ViewerLinks } from '../../hooks/viewer/useViewer';
import { BinBar } from './BinBar';

interface Props {
  onBack(): void;
  links: ViewerLinks;
}

function Entries({
  list,
  isGrid,
  links,
}: {
  list: FileListState<BinEntry>;
  isGrid: boolean;
  links: ViewerLinks;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const index = useKnownIndex();
  const presentFile = usePresenter();
  const present = useCallback(
    ({ file }: BinEntry) => ({
      ...presentFile(file),
      place: format.folder({ ...file.folder, path: binPlaceOf(file.folder)?.originalPath ?? '' }),
    }),
    [presentFile, format],
  );
  const shownFiles = useMemo(() => list.shown?.files.map(entry => entry.file), [list.shown]);
  const viewing = useViewing(shownFiles, links);
  const openFile = viewing.open;
  const open = useCallback((entry: BinEntry) => openFile(entry.file), [openFile]);
  const header = (
    <View style={[layout.gutter, layout.tightStack]}>
      <Notice text={t('bin.terms')} />
      {index && <IndexNotices {...index} />}
    </View>
  );
  return (
    <FileList
      {...{ list, format, present, isGrid, header, viewing }}
      isByDay
      ticks={useSelection('bin')}
      isSelecting
      onOpen={open}
      emptyText={t('bin.empty')}
    />
  );
}

/** What was moved to the bin, by the day of its move. */
export function BinPage({ onBack, links }: Props): ReactElement {
  const { t } = useTranslation();
  const { access } = usePermissions();
  const status = useIndexStatus();
  const index = useKnownIndex();
  const list = useBinList();
  const isClosed = access?.allFiles === false;
  useIndexOnDemand(!isClosed, 'whole');
  if (isClosed) {
    return (
      <Screen title={t('bin.title')} onBack={onBack}>
        <ScrollBody
          footer={<Button label={t('permissions.grantAllFiles')} onPress={status.askForAllFiles} />}
        >
          <Hero
            icon="folder-lock-outline"
            tone="caution"
            title={t('files.unseen')}
            body={t('bin.unseen')}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <ListScreen title={t('bin.title')} list={list} startsAs="rows" onBack={onBack}>
      {isGrid =>
        index?.access.allFiles ? (
          <>
            <Entries {...{ list, isGrid, links }} />
            <BinBar />
          </>
        ) : (
          <WithoutIndex {...status} />
        )
      }
    </ListScreen>
  );
}
