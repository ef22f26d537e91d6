import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectionBar } from '../../components/fileList/SelectionBar';
import { IconButton } from '../../components/IconButton';
import { LendingSheets } from '../../components/LendingSheets';
import { useLockHolder } from '../../hooks/fileIndex/useIndex';
import { useLending } from '../../hooks/fileIndex/useLending';
import type { Subfolder } from '../../hooks/files/rules/FolderContents';
import { useDeleteFiles, type FilesSelection } from '../../hooks/files/useFiles';
import { useProposeKeeping } from '../../hooks/kept/useKept';
import { useFormat } from '../../hooks/language/useFormat';

interface Props {
  selection: FilesSelection;
  /** The folders that are selected whole, but for their files on the Keep list. */
  folders?(): Subfolder[];
}

/** Shows while anything is selected. Back then ends the selection, and not the page. */
export function FilesSelectionBar({ selection, folders = () => [] }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const lending = useLending();
  const deleteFiles = useDeleteFiles();
  const proposeKeeping = useProposeKeeping();
  const lockHolder = useLockHolder();
  const { ticks, total, leftOutCount, selected } = selection;
  usePreventRemove(useIsFocused() && total.count > 0, ticks.clear);
  if (total.count + leftOutCount === 0) return null;
  const emptiedIds = (): number[] =>
    folders()
      .filter(({ files }) => files.every(ticks.has))
      .map(({ folder }) => folder.id);
  return (
    <SelectionBar
      count={total.count}
      size={format.size(total.bytes)}
      lockHolder={lockHolder}
      note={leftOutCount > 0 ? t('kept.leftOut', { count: leftOutCount }) : null}
      actionLabel={t('common.delete')}
      onAction={() => deleteFiles(selected(), emptiedIds())}
      onClear={ticks.clear}
    >
      <IconButton
        icon="share-variant-outline"
        label={t('report.share')}
        disabled={total.count === 0}
        onPress={() => lending.share(selected())}
      />
      <IconButton
        icon="pin-outline"
        label={t('kept.keep')}
        disabled={total.count === 0}
        onPress={() =>
          proposeKeeping(
            'files',
            selected(),
            folders().map(({ folder }) => folder),
          )
        }
      />
      <LendingSheets lending={lending} />
    </SelectionBar>
  );
}
