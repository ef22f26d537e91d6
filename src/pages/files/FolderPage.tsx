import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/controls/ChoiceRow';
import { FileRow } from '../../components/fileList/FileRow';
import { HiddenTicks } from '../../components/fileList/HiddenTicks';
import { ListOfFiles } from '../../components/fileList/ListOfFiles';
import { SortThroughButton } from '../../components/fileList/SortThroughButton';
import { Hero } from '../../components/status/Hero';
import { IconButton } from '../../components/controls/IconButton';
import { layout } from '../../components/theme/layout';
import { RefreshButton } from '../../components/controls/RefreshButton';
import { Screen } from '../../components/screen/Screen';
import { Note } from '../../components/theme/Typography';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useListed } from '../../hooks/fileIndex/useIndex';
import {
  isSubfolder,
  type FolderEntry,
  type Subfolder,
} from '../../hooks/files/rules/FolderContents';
import { useFilesSelection, useFolder } from '../../hooks/files/useFiles';
import { useKeepList } from '../../hooks/keepList/useKeepList';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { isOpenFolder } from '../../hooks/operations/filing/rules/nameRules';
import { useFiling } from '../../hooks/operations/filing/useFiling';
import { useViewing, type ViewerLinks } from '../../hooks/viewer/useViewer';
import { AwaitingIndex } from './AwaitingIndex';
import { FilesSelectionBar } from './FilesSelectionBar';
import { FolderRow } from './FolderRow';
import { IndexKeeper } from './IndexKeeper';
import { useFilePresenter } from './useFilePresenter';

interface Props {
  /** Null for the list of volumes. */
  folderId: number | null;
  onBack(): void;
  onOpenFolder(folderId: number): void;
  links: ViewerLinks;
}

const typeOf = (entry: FolderEntry): string => (isSubfolder(entry) ? 'folder' : 'file');

const filesOf = (entry: FolderEntry): IndexedFile[] => (isSubfolder(entry) ? entry.files : [entry]);

/** One folder: its subfolders and its files, largest first. */
export function FolderPage({ folderId, onBack, onOpenFolder, links }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const present = useFilePresenter();
  const keepList = useKeepList();
  const { folder, isGone, contents, showsHidden, showHidden } = useFolder(folderId);
  const selection = useFilesSelection(contents?.subfolders);
  const { ticks } = selection;
  const { openSheet } = useFiling();
  const isSelecting = selection.total.count + selection.folders.length > 0;
  const { open, sortThrough, viewed } = useViewing(contents?.files, links);
  const listed = useListed();

  const render = (entry: FolderEntry): ReactElement =>
    !isSubfolder(entry) ? (
      <FileRow
        file={entry}
        present={present}
        isSelecting={isSelecting}
        isTicked={ticks.has(entry)}
        onTick={ticks.set}
        onOpen={open}
      />
    ) : (
      <FolderRow
        subfolder={entry}
        totalBytes={contents?.bytes ?? 0}
        isOnKeepList={keepList.hasFolder(entry.folder)}
        selection={selection}
        isSelecting={isSelecting}
        onOpen={() => onOpenFolder(entry.folder.id)}
      />
    );

  const tickedFolders = (): Subfolder[] =>
    (contents?.subfolders ?? []).filter(each => selection.folders.includes(each.folder));
  const title = folder?.parent
    ? format.name(folder.name)
    : folder
      ? format.volume(folder.volume)
      : t('files.folders');
  const actions = (
    <>
      {folder && !isGone && isOpenFolder(folder) && (
        <IconButton
          icon="folder-plus-outline"
          label={t('filing.newFolder')}
          onPress={() => openSheet({ kind: 'newFolder', parent: folder })}
        />
      )}
      <RefreshButton {...listed} />
    </>
  );
  return (
    <Screen title={title} onBack={onBack} actions={actions}>
      <IndexKeeper />
      {contents ? (
        <View style={layout.fill}>
          <ListOfFiles
            {...{ render, typeOf, filesOf, ticks, listed, viewed }}
            entries={contents.entries}
            header={
              <View style={layout.gutter}>
                <Note>
                  {[
                    ...(folder?.parent ? [format.folder(folder)] : []),
                    format.size(contents.bytes),
                  ].join(' · ')}
                </Note>
                <ChoiceRow
                  kind="switch"
                  label={t('files.showHidden', { count: contents.hiddenCount })}
                  isOn={showsHidden}
                  onPress={() => showHidden(!showsHidden)}
                />
                {contents.files.length > 0 && (
                  <SortThroughButton disabled={false} onPress={sortThrough} />
                )}
              </View>
            }
            footer={
              contents.entries.length + contents.hiddenCount === 0 ? (
                <Hero
                  icon="folder-open-outline"
                  title={t(isGone ? 'files.folderGone' : 'files.empty')}
                />
              ) : undefined
            }
          />
          <HiddenTicks
            count={ticks.totalOf(contents.unshownFiles).count}
            onDrop={() => ticks.set(contents.unshownFiles, false)}
          />
        </View>
      ) : (
        <AwaitingIndex />
      )}
      <FilesSelectionBar selection={selection} folders={tickedFolders} />
    </Screen>
  );
}
