import sumBy from 'lodash/sumBy';
import { isSafe } from '../bulkRules';
import type { Category } from '../categories';
import type { CleanRow } from '../CleanRow';
import type { ScanResults } from '../ScanResults';
import { isPlainExtraCopy } from '../suggestions/fromRows';
import type { Choices } from '../Choices';
import { duplicateGroup } from './duplicateGroup';

/** The copies that a page shows. */
export interface CopyScope {
  categories: readonly Category[];
  isInternalOnly: boolean;
}

/** What could go with no loss under `rule`: the safe copies, and the others of "Extra copies". */
function copiesUnder(
  rule: Choices['rule'],
  results: ScanResults,
  scope: CopyScope,
): Record<'safe' | 'extra', CleanRow[]> {
  const { assigned, choices, surroundings, classified } = results;
  const facts = { ...choices, ...surroundings, rule };
  const rows = scope.categories
    .flatMap(category => assigned.groups[category].flatMap(group => duplicateGroup(group, facts)))
    .flatMap(({ items, keptCopy }) =>
      items.filter(row => isSafe(row) || isPlainExtraCopy(row, keptCopy, surroundings)),
    )
    .filter(
      ({ id, folder }) =>
        !classified.index.favouriteIds.has(id) &&
        (folder.volume.isPrimary || !scope.isInternalOnly),
    );
  return { safe: rows.filter(isSafe), extra: rows.filter(row => !isSafe(row)) };
}

export interface Gain {
  safeBytes: number;
  extraBytes: number;
  /** What its button selects: the safe copies, or the extra ones if none is safe. */
  copies: CleanRow[];
}

/** How much more could go if Originals were kept. Null if nothing. */
export function gainOfOriginals(results: ScanResults, scope: CopyScope): Gain | null {
  if (results.choices.rule === 'originals') return null;
  const [now, then] = [
    copiesUnder('newest', results, scope),
    copiesUnder('originals', results, scope),
  ];
  const gainIn = (sort: 'safe' | 'extra'): number =>
    Math.max(0, sumBy(then[sort], 'sizeBytes') - sumBy(now[sort], 'sizeBytes'));
  const [safeBytes, extraBytes] = [gainIn('safe'), gainIn('extra')];
  return safeBytes + extraBytes > 0
    ? { safeBytes, extraBytes, copies: then.safe.length > 0 ? then.safe : then.extra }
    : null;
}
