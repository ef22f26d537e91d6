import type { ReactElement } from 'react';
import { SelectionBar } from '../../components/fileList/SelectionBar';
import { IconButton } from '../../components/controls/IconButton';
import { MoreButton } from '../../components/controls/MoreButton';
import { useCleanActions, useHasOffer } from '../../hooks/clean/useCleanActions';
import { useScan } from '../../hooks/clean/useScan';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useFiling } from '../../hooks/operations/filing/useFiling';
import { useLostTicksNote } from '../../hooks/selection/useLostTicksNote';
import { useTabSelection } from '../../hooks/selection/useTabSelection';
import { useLockHolder } from '../../hooks/work/useJob';

/** The same on every page of Clean: it counts, and deletes, what is selected in all groups. */
export function CleanSelectionBar(): ReactElement | null {
  const t = useTranslate();
  const format = useFormat();
  const { isAccessLost, isCatchingUp } = useScan();
  const hasOffer = useHasOffer();
  const { openMore } = useFiling();
  const { ticks, total, selected } = useTabSelection('clean');
  const { count, bytes } = total;
  const { deleteSelected, keepSelected } = useCleanActions();
  const lockHolder = useLockHolder();
  const lostNote = useLostTicksNote('clean');
  if (!hasOffer) return null;
  return (
    <SelectionBar
      count={count}
      size={format.size(bytes)}
      lockHolder={lockHolder}
      isDisabled={isAccessLost}
      note={
        isAccessLost ? t('results.accessLost') : isCatchingUp ? t('results.catchingUp') : lostNote
      }
      onAction={deleteSelected}
      onClear={ticks.clear}
    >
      <IconButton
        icon="pin-outline"
        label={t('keepList.keep')}
        disabled={count === 0}
        onPress={keepSelected}
      />
      <MoreButton disabled={count === 0} onPress={() => openMore('clean', selected())} />
    </SelectionBar>
  );
}
