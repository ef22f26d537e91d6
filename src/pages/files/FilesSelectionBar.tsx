import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectionBar } from '../../components/fileList/SelectionBar';
import { IconButton } from '../../components/IconButton';
import { SharingSheets } from '../../components/SharingSheets';
import type { Subfolder } from '../../hooks/files/rules/FolderContents';
import type { FilesSelection } from '../../hooks/files/useFiles';
import { useProposeKeeping } from '../../hooks/keepList/useKeepList';
import { useFormat } from '../../hooks/language/useFormat';
import { useDeleteFiles } from '../../hooks/operations/useOperation';
import { useSharing } from '../../hooks/sharing/useSharing';
import { useLockHolder } from '../../hooks/work/useJob';

interface Props {
  selection: FilesSelection;
  /** The folders that are selected whole, but for their protected files. */
  folders?(): Subfolder[];
}

/** Shows while anything is selected. Back then ends the selection, and not the page. */
export function FilesSelectionBar({ selection, folders = () => [] }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const sharing = useSharing();
  const deleteFiles = useDeleteFiles();
  const proposeKeeping = useProposeKeeping();
  const lockHolder = useLockHolder();
  const { ticks, total, leftOutCount, selected } = selection;
  usePreventRemove(useIsFocused() && total.count > 0, ticks.leave);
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
      note={leftOutCount > 0 ? t('select.leftOut', { count: leftOutCount }) : null}
      actionLabel={t('common.delete')}
      onAction={() => deleteFiles(selected(), emptiedIds())}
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
        onPress={() =>
          proposeKeeping(
            selected(),
            folders().map(({ folder }) => folder),
          )
        }
      />
      <SharingSheets sharing={sharing} />
    </SelectionBar>
  );
}
