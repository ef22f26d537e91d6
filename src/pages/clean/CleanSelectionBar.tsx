import { useMemo, type ReactElement } from 'react';
import { SelectionBar } from '../../components/fileList/SelectionBar';
import { useLockHolder } from '../../hooks/fileIndex/useIndex';
import { allSections } from '../../hooks/junk/rules/Findings';
import { useReview, useSelectedTotal } from '../../hooks/junk/useReview';
import { useScan } from '../../hooks/junk/useScan';
import { useFormat } from '../../hooks/language/useFormat';
import { useSelection } from '../../hooks/selection/useSelection';

/** The same on every page of Clean: it counts, and deletes, what is selected in all groups. */
export function CleanSelectionBar(): ReactElement | null {
  const format = useFormat();
  const { results, isAccessLost } = useScan();
  const sections = useMemo(() => (results ? allSections(results.findings) : []), [results]);
  const { count, bytes } = useSelectedTotal(sections);
  const { deleteSelected } = useReview();
  const { clear } = useSelection('clean');
  const lockHolder = useLockHolder();
  if (sections.length === 0) return null;
  return (
    <SelectionBar
      count={count}
      size={format.size(bytes)}
      lockHolder={lockHolder}
      isDisabled={isAccessLost}
      onDelete={deleteSelected}
      onClear={clear}
    />
  );
}
