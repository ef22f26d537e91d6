import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectionBar } from '../../components/fileList/SelectionBar';
import { IconButton } from '../../components/IconButton';
import { useLockHolder } from '../../hooks/fileIndex/useIndex';
import { allSections } from '../../hooks/junk/rules/Findings';
import { useReview, useSelectedTotal } from '../../hooks/junk/useReview';
import { useIsScanBehind, useScan } from '../../hooks/junk/useScan';
import { useFormat } from '../../hooks/language/useFormat';
import { useSelection } from '../../hooks/selection/useSelection';

/** The same on every page of Clean: it counts, and deletes, what is selected in all groups. */
export function CleanSelectionBar(): ReactElement | null {
  const { t } = useTranslation();
  const isBehind = useIsScanBehind();
  const format = useFormat();
  const { results, isAccessLost } = useScan();
  const sections = useMemo(() => (results ? allSections(results.findings) : []), [results]);
  const { count, bytes } = useSelectedTotal(sections);
  const { deleteSelected, keepSelected } = useReview();
  const { clear } = useSelection('clean');
  const lockHolder = useLockHolder();
  if (sections.length === 0 && !isBehind) return null;
  return (
    <SelectionBar
      count={count}
      size={format.size(bytes)}
      lockHolder={lockHolder}
      isDisabled={isAccessLost}
      note={isAccessLost ? t('results.accessLost') : isBehind ? t('results.behind') : null}
      onAction={deleteSelected}
      onClear={clear}
    >
      <IconButton
        icon="pin-outline"
        label={t('kept.keep')}
        disabled={count === 0}
        onPress={keepSelected}
      />
    </SelectionBar>
  );
}
