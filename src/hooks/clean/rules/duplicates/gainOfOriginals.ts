import sumBy from 'lodash/sumBy';
import { isSafe } from '../bulkRules';
import type { Category } from '../categories';
import type { CleanRow } from '../CleanRow';
import type { ScanResults } from '../ScanResults';
import type { Section } from '../Section';
import { isPlainExtraCopy } from '../suggestions/fromRows';
import { duplicateGroup } from './duplicateGroup';

/** The extra copies of these groups that can go with no loss: the safe ones, and those of "Extra copies". */
export const copiesThatCanGo = (
  groups: readonly Section[],
  { surroundings, classified }: ScanResults,
): CleanRow[] =>
  groups
    .flatMap(({ items, keptCopy }) =>
      items.filter(row => isSafe(row) || isPlainExtraCopy(row, keptCopy, surroundings)),
    )
    .filter(({ id }) => !classified.index.favouriteIds.has(id));

export interface Gain {
  safeBytes: number;
  /** With the safe ones. */
  bytes: number;
}

/** How much more of these categories could go if Originals were kept. Null if nothing. */
export function gainOfOriginals(
  results: ScanResults,
  categories: readonly Category[],
): Gain | null {
  const { assigned, choices, surroundings, sections } = results;
  if (choices.rule === 'originals') return null;
  const facts = { ...choices, ...surroundings, rule: 'originals' as const };
  const [now = [], then = []] = [
    categories.flatMap(category => sections[category]),
    categories.flatMap(category =>
      assigned.groups[category].flatMap(group => duplicateGroup(group, facts)),
    ),
  ].map(groups => copiesThatCanGo(groups, results));
  const gainIn = (test: (row: CleanRow) => boolean): number =>
    Math.max(0, sumBy(then.filter(test), 'sizeBytes') - sumBy(now.filter(test), 'sizeBytes'));
  const [safeBytes, bytes] = [gainIn(isSafe), gainIn(() => true)];
  return safeBytes + bytes > 0 ? { safeBytes, bytes: Math.max(bytes, safeBytes) } : null;
}
