import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/ChoiceRow';
import { FileRow } from '../../components/fileList/FileRow';
import { Hero } from '../../components/Hero';
import { layout } from '../../components/layout';
import { LongList } from '../../components/LongList';
import { Screen } from '../../components/Screen';
import { Note } from '../../components/Typography';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { visibleName } from '../../hooks/fileIndex/rules/names';
import type { FolderContents, Subfolder } from '../../hooks/files/rules/FolderContents';
import { useFilesSelection, useFolder } from '../../hooks/files/useFiles';
import { useKeepList } from '../../hooks/keepList/useKeepList';
import { useFormat } from '../../hooks/language/useFormat';
import { useOpenInViewer } from '../../hooks/viewer/useViewer';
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
  onShowViewer(): void;
}

type Entry = { type: 'folder'; subfolder: Subfolder } | { type: 'file'; file: IndexedFile };

function* entriesOf({ subfolders, files }: FolderContents): Generator<Entry> {
  for (const subfolder of subfolders) yield { type: 'folder', subfolder };
  for (const file of files) yield { type: 'file', file };
}

/** One folder: its subfolders, then its files, each largest first. */
export function FolderPage({ folderId, onBack, onOpenFolder, onShowViewer }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const present = useFilePresenter();
  const keepList = useKeepList();
  const { folder, isGone, contents, showsHidden, showHidden } = useFolder(folderId);
  const selection = useFilesSelection();
  const { ticks } = selection;
  const isSelecting = selection.total.count > 0;
  const open = useOpenInViewer(contents?.files, onShowViewer);
  const entries = useCallback(() => (contents ? entriesOf(contents) : []), [contents]);

  const render = (entry: Entry): ReactElement =>
    entry.type === 'file' ? (
      <FileRow
        file={entry.file}
        present={present}
        isSelecting={isSelecting}
        isTicked={ticks.has(entry.file)}
        onTick={ticks.set}
        onOpen={open}
      />
    ) : (
      <FolderRow
        subfolder={entry.subfolder}
        totalBytes={contents?.bytes ?? 0}
        isOnKeepList={keepList.hasFolder(entry.subfolder.folder)}
        ticks={ticks}
        isSelecting={isSelecting}
        onOpen={() => onOpenFolder(entry.subfolder.folder.id)}
      />
    );

  const wholeFolders = (): Subfolder[] =>
    (contents?.subfolders ?? []).filter(
      ({ files }) =>
        files.some(ticks.has) && files.every(file => ticks.has(file) || keepList.has(file)),
    );
  const title = folder?.parent
    ? visibleName(folder.name)
    : folder
      ? format.volume(folder.volume)
      : t('files.folders');
  return (
    <Screen title={title} onBack={onBack}>
      <IndexKeeper />
      {contents ? (
        <View style={layout.fill}>
          <LongList
            entries={entries}
            render={render}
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
              </View>
            }
            footer={
              contents.subfolders.length + contents.files.length + contents.hiddenCount === 0 ? (
                <Hero
                  icon="folder-open-outline"
                  title={t(isGone ? 'files.folderGone' : 'files.empty')}
                />
              ) : undefined
            }
          />
        </View>
      ) : (
        <AwaitingIndex />
      )}
      <FilesSelectionBar selection={selection} folders={wholeFolders} />
    </Screen>
  );
}
