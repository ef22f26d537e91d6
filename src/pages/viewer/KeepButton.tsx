import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useKeepList, useProposeKeeping } from '../../hooks/keepList/useKeepList';

interface Props {
  file: IndexedFile;
  onOpenKeepList(): void;
}

/** For a file that is on the Keep list already, it leads to that list: the entry may be a folder's. */
export function KeepButton({ file, onOpenKeepList }: Props): ReactElement {
  const { t } = useTranslation();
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
