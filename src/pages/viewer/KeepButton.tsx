import type { ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useKeepList, useProposeKeeping } from '../../hooks/keepList/useKeepList';
import { useTranslate } from '../../hooks/language/useTranslate';

interface Props {
  file: IndexedFile;
  onOpenKeepList(): void;
}

/** For a file that is on the Keep list already, it leads to that list: the entry may be a folder's. */
export function KeepButton({ file, onOpenKeepList }: Props): ReactElement {
  const t = useTranslate();
  const proposeKeeping = useProposeKeeping();
  return useKeepList().has(file) ? (
    <IconButton icon="pin" label={t('caution.onKeepList.row')} onPress={onOpenKeepList} />
  ) : (
    <IconButton
      icon="pin-outline"
      label={t('keepList.keep')}
      onPress={() => proposeKeeping([file])}
    />
  );
}
