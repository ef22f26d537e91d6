import sumBy from 'lodash/sumBy';
import { CAUTIONS, hasCaution, type Caution } from '../junk/rules/cautions';
import { allSections, itemsWhere } from '../junk/rules/Findings';
import type { JunkItem } from '../junk/rules/JunkItem';
import { isSelected, type Selection } from '../junk/rules/Selection';
import type { ScanResults } from '../junk/runScan';

/** What the confirm sheet shows. The deletion takes this same object, so the two cannot differ. */
export interface DeletionPlan {
  scanId: string;
  items: JunkItem[];
  bytes: number;
  cautions: { caution: Caution; count: number }[];
  /** Large or old rows. */
  onlyCopyCount: number;
  isLimited: boolean;
}

export function planDeletion(results: ScanResults, selection: Selection): DeletionPlan {
  const items = itemsWhere(allSections(results.findings), item => isSelected(selection, item));
  const countByFlags = new Map<number, number>();
  items.forEach(item =>
    countByFlags.set(item.cautions, (countByFlags.get(item.cautions) ?? 0) + 1),
  );
  const cautions = CAUTIONS.map(caution => ({
    caution,
    count: sumBy([...countByFlags], ([flags, count]) => (hasCaution(flags, caution) ? count : 0)),
  }));
  return {
    scanId: results.scanId,
    items,
    bytes: sumBy(Object.values(selection.totals), 'bytes'),
    cautions: cautions.filter(({ count }) => count > 0),
    onlyCopyCount: selection.totals.largeOrOld.count,
    isLimited: !results.access.allFiles,
  };
}
