import isEqual from 'lodash/isEqual';
import { NO_SELECTION, type Selection } from '../../selection/rules/Selection';
import { isTakenInBulk } from '../../scan/rules/bulkRules';
import { isCleanRow, type CleanRow } from '../../scan/rules/CleanRow';
import { allSections, type Sections } from '../../scan/rules/Section';
import { innermostOf, type Suggestion } from '../../suggestions/rules/Suggestion';

const isAlike = (a: CleanRow, b: CleanRow): boolean =>
  a.category === b.category &&
  a.keptCopyId === b.keptCopyId &&
  a.cautions === b.cautions &&
  (a.evidence === b.evidence || isEqual(a.evidence, b.evidence));

/** It was ticked as a file that may be an only copy, and the search has since found a photo that stays in its place. */
const hasBecomeSimilar = (was: CleanRow, row: CleanRow): boolean =>
  was.category === 'largeOrOld' && row.category === 'similarPhoto' && isTakenInBulk(row);

/**
 * A tick was set with a category, its evidence and its cautions in view. It stands only while they do. One on a suggested
 * file that had no row stands while the file is suggested.
 */
export function ticksThatStand(
  selection: Selection,
  before: Sections,
  after: { sections: Sections; suggestions: readonly Suggestion[] },
): Selection {
  if (selection === NO_SELECTION) return selection;
  const flags = new Uint8Array(selection.length);
  // By id. Far quicker than a Map, for the 100,000 rows that can be ticked.
  const tickedRows = new Array<CleanRow | undefined>(flags.length);
  for (const { items } of allSections(before))
    items.forEach(row => selection[row.id] === 1 && (tickedRows[row.id] = row));
  for (const { files } of innermostOf(after.suggestions))
    files.forEach(file => {
      const { id } = file;
      if (selection[id] === 1 && !tickedRows[id] && !isCleanRow(file)) flags[id] = 1;
    });
  for (const { items } of allSections(after.sections)) {
    items.forEach(row => {
      const was = tickedRows[row.id];
      if (was && (was === row || isAlike(was, row) || hasBecomeSimilar(was, row)))
        flags[row.id] = 1;
    });
  }
  return flags;
}
