import differenceBy from 'lodash/differenceBy';
import {
  isSelected,
  NO_SELECTION,
  withTicks,
  type Selection,
} from '../../selection/rules/Selection';
import type { CleanRow } from './CleanRow';
import { allSections, itemsWhere, type Sections } from './Section';

/** A tick was set with a category, a kept copy and cautions in view. It stands only while they do. */
export function ticksThatStand(selection: Selection, before: Sections, after: Sections): Selection {
  if (selection === NO_SELECTION) return selection;
  const [old, fresh] = [allSections(before), allSections(after)];
  const isTicked = (row: CleanRow): boolean => isSelected(selection, row);
  const ticked = itemsWhere(differenceBy(old, fresh, 'items'), isTicked);
  const byId = new Map<number, CleanRow>();
  ticked.forEach(row => byId.set(row.id, row));
  const standing = itemsWhere(differenceBy(fresh, old, 'items'), row => {
    const was = isTicked(row) ? byId.get(row.id) : undefined;
    return (
      was?.category === row.category &&
      was.keptCopyId === row.keptCopyId &&
      was.cautions === row.cautions
    );
  });
  return withTicks(withTicks(selection, ticked, false), standing, true);
}
