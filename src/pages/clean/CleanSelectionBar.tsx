import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectionBar } from '../../components/fileList/SelectionBar';
import { IconButton } from '../../components/IconButton';
import {
  useAllSections,
  useCleanActions,
  useSelectedTotal,
} from '../../hooks/clean/useCleanActions';
import { useScan } from '../../hooks/clean/useScan';
import { useFormat } from '../../hooks/language/useFormat';
import { useSelection } from '../../hooks/selection/useSelection';
import { useLockHolder } from '../../hooks/work/useJob';

/** The same on every page of Clean: it counts, and deletes, what is selected in all groups. */
export function CleanSelectionBar(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { isAccessLost, isCatchingUp } = useScan();
  const sections = useAllSections();
  const { count, bytes } = useSelectedTotal(sections);
  const { deleteSelected, keepSelected } = useCleanActions();
  const { clear } = useSelection('clean');
  const lockHolder = useLockHolder();
  if (sections.length === 0) return null;
  return (
    <SelectionBar
      count={count}
      size={format.size(bytes)}
      lockHolder={lockHolder}
      isDisabled={isAccessLost}
      note={isAccessLost ? t('results.accessLost') : isCatchingUp ? t('results.catchingUp') : null}
      onAction={deleteSelected}
      onClear={clear}
    >
      <IconButton
        icon="pin-outline"
        label={t('keepList.keep')}
        disabled={count === 0}
        onPress={keepSelected}
      />
    </SelectionBar>
  );
}
