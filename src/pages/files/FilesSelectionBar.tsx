import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectionBar } from '../../components/fileList/SelectionBar';
import { IconButton } from '../../components/IconButton';
import { LendingFailure } from '../../components/LendingFailure';
import { useLockHolder } from '../../hooks/fileIndex/useIndex';
import { useLending } from '../../hooks/fileIndex/useLending';
import { useDeleteFiles, type FilesSelection } from '../../hooks/files/useFiles';
import { useFormat } from '../../hooks/language/useFormat';

interface Props {
  selection: FilesSelection;
  /** The folders that are selected whole. */
  folderIds?(): number[];
}

/** Shows while anything is selected. Back then ends the selection, and not the page. */
export function FilesSelectionBar({ selection, folderIds }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const lending = useLending();
  const deleteFiles = useDeleteFiles();
  const lockHolder = useLockHolder();
  const { ticks, total, selected } = selection;
  usePreventRemove(useIsFocused() && total.count > 0, ticks.clear);
  if (total.count === 0) return null;
  return (
    <SelectionBar
      count={total.count}
      size={format.size(total.bytes)}
      lockHolder={lockHolder}
      deleteLabel={t('common.delete')}
      onDelete={() => deleteFiles(selected(), folderIds?.())}
      onClear={ticks.clear}
    >
      <IconButton
        icon="share-variant-outline"
        label={t('report.share')}
        onPress={() => lending.share(selected())}
      />
      <LendingFailure lending={lending} />
    </SelectionBar>
  );
}
