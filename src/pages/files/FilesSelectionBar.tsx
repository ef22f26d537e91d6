import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { SelectionBar } from '../../components/fileList/SelectionBar';
import { IconButton } from '../../components/controls/IconButton';
import { MessageSheet } from '../../components/sheets/MessageSheet';
import { MoreButton } from '../../components/controls/MoreButton';
import { QuestionSheet } from '../../components/sheets/QuestionSheet';
import { SharingSheets } from '../../components/sheets/SharingSheets';
import type { Folder } from '../../hooks/fileIndex/rules/Folder';
import type { Subfolder } from '../../hooks/files/rules/FolderContents';
import type { FilesSelection } from '../../hooks/files/useFiles';
import { useProposeKeeping } from '../../hooks/keepList/useKeepList';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useFiling } from '../../hooks/operations/filing/useFiling';
import { useDeleteFiles } from '../../hooks/operations/useOperation';
import { useLostTicksNote } from '../../hooks/selection/useLostTicksNote';
import { useSharing } from '../../hooks/sharing/useSharing';
import { useLockHolder } from '../../hooks/work/useJob';

interface Props {
  selection: FilesSelection;
  /** The ticked folders. Their protected files have no ticks. */
  folders?(): Subfolder[];
}

const foldersOf = (subfolders: Subfolder[]): Folder[] => subfolders.map(({ folder }) => folder);

/** Shows while anything is selected. Back then ends the selection, and not the page. */
export function FilesSelectionBar({ selection, folders = () => [] }: Props): ReactElement | null {
  const t = useTranslate();
  const format = useFormat();
  const sharing = useSharing();
  const deleteFiles = useDeleteFiles();
  const proposeKeeping = useProposeKeeping();
  const { openMore } = useFiling();
  const lockHolder = useLockHolder();
  const [asked, setAsked] = useState<Folder[]>([]);
  const [failure, setFailure] = useState<string | null>(null);
  const { ticks, total, leftOutCount, selected } = selection;
  const lostNote = useLostTicksNote('files');
  // A folder counts by its ticked files, and as one where it has none.
  const count = total.count + folders().filter(({ files }) => !files.some(ticks.has)).length;
  usePreventRemove(useIsFocused() && count > 0, ticks.leave);
  if (count + leftOutCount === 0 && !lostNote) return null;
  const emptied = (): Folder[] =>
    foldersOf(folders().filter(({ files }) => files.every(ticks.has)));
  const hasOnlyProtected = total.count === 0 && folders().some(({ files }) => files.length > 0);

  async function removeAsked(): Promise<void> {
    setAsked([]);
    const { removedCount, failureCause } = await selection.removeEmptyFolders(asked);
    const leftCount = asked.length - removedCount;
    if (leftCount > 0) setFailure(failureCause ?? t('emptyFolders.left', { count: leftCount }));
  }

  function remove(): void {
    if (total.count === 0) setAsked(emptied());
    else deleteFiles(selected(), emptied());
  }

  return (
    <SelectionBar
      count={count}
      size={format.size(total.bytes)}
      lockHolder={lockHolder}
      note={leftOutCount > 0 ? t('select.leftOut', { count: leftOutCount }) : lostNote}
      actionLabel={t('common.delete')}
      isDisabled={hasOnlyProtected}
      onAction={remove}
      onClear={ticks.clear}
    >
      <IconButton
        icon="share-variant-outline"
        label={t('report.share')}
        disabled={total.count === 0}
        onPress={() => sharing.share(selected())}
      />
      <IconButton
        icon="pin-outline"
        label={t('keepList.keep')}
        disabled={total.count === 0}
        onPress={() => proposeKeeping(selected(), foldersOf(folders()))}
      />
      <MoreButton
        disabled={count === 0}
        onPress={() => openMore('files', selected(), foldersOf(folders()))}
      />
      <SharingSheets sharing={sharing} />
      {asked.length > 0 && (
        <QuestionSheet
          title={t('emptyFolders.question', { count: asked.length })}
          body={t('emptyFolders.terms')}
          confirmLabel={t('operation.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={removeAsked}
          onCancel={() => setAsked([])}
        />
      )}
      {failure !== null && <MessageSheet text={failure} onClose={() => setFailure(null)} />}
    </SelectionBar>
  );
}
