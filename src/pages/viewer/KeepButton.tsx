import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useKeepList, useProposeKeeping } from '../../hooks/kept/useKept';
import type { Tab } from '../../hooks/selection/selectionReducer';

interface Props {
  tab: Tab;
  file: IndexedFile;
  onOpenKept(): void;
}

/** For a file that is on the Keep list already, it leads to that list: the entry may be a folder's. */
export function KeepButton({ tab, file, onOpenKept }: Props): ReactElement {
  const { t } = useTranslation();
  const proposeKeeping = useProposeKeeping();
  return useKeepList().has(file) ? (
    <IconButton icon="pin" label={t('caution.kept.row')} onPress={onOpenKept} />
  ) : (
    <IconButton
      icon="pin-outline"
      label={t('kept.keep')}
      onPress={() => proposeKeeping(tab, [file])}
    />
  );
}
