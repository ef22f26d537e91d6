import differenceBy from 'lodash/differenceBy';
import { NO_SELECTION, type Selection } from '../../selection/rules/Selection';
import type { CleanRow } from './CleanRow';
import { allSections, type Sections } from './Section';

const isAlike = (a: CleanRow, b: CleanRow): boolean =>
  a.category === b.category && a.keptCopyId === b.keptCopyId && a.cautions === b.cautions;

/** A tick was set with a category, a kept copy and cautions in view. It stands only while they do. */
export function ticksThatStand(selection: Selection, before: Sections, after: Sections): Selection {
  if (selection === NO_SELECTION) return selection;
  const [old, fresh] = [allSections(before), allSections(after)];
  const flags = selection.slice();
  // By id. Far quicker than a Map, for the 100,000 rows that can be ticked.
  const tickedRows = new Array<CleanRow | undefined>(flags.length);
  for (const { items } of differenceBy(old, fresh, 'items')) {
    items.forEach(row => {
      if (flags[row.id] === 1) tickedRows[row.id] = row;
      flags[row.id] = 0;
    });
  }
  for (const { items } of differenceBy(fresh, old, 'items')) {
    items.forEach(row => {
      const was = tickedRows[row.id];
      if (was && (was === row || isAlike(was, row))) flags[row.id] = 1;
    });
  }
  return flags;
}
