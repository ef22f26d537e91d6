import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { COPY_CATEGORIES } from '../../scan/rules/categories';
import { isCleanRow } from '../../scan/rules/CleanRow';
import type { Found } from '../../scan/rules/Found';
import type { Sections } from '../../scan/rules/Section';
import { isSelected, type Selection } from '../../selection/rules/Selection';
import { narrowed, type Suggestion } from '../../suggestions/rules/Suggestion';

// A duplicate group goes by the id of its kept copy here.

/** The groups that these files are extra copies in, by where they were ticked. */
export function groupsOf(files: readonly IndexedFile[]): Record<'onCard' | 'byHand', Set<number>> {
  const groups = { onCard: new Set<number>(), byHand: new Set<number>() };
  for (const file of files) {
    if (isCleanRow(file) && file.reason === 'spareCopy' && file.keptCopyId !== null)
      groups[file.isOnCard ? 'onCard' : 'byHand'].add(file.keptCopyId);
  }
  return groups;
}

/** With `originalIds` in place of whichever other copies of their groups a card relied on before. */
export function withOriginals(
  cardKeptIds: ReadonlySet<number>,
  originalIds: ReadonlySet<number>,
  { assigned }: Found,
): ReadonlySet<number> {
  if ([...originalIds].every(id => cardKeptIds.has(id))) return cardKeptIds;
  const ids = new Set(cardKeptIds);
  for (const { copies } of COPY_CATEGORIES.flatMap(category => assigned.groups[category]))
    if (copies.some(({ id }) => originalIds.has(id))) copies.forEach(({ id }) => ids.delete(id));
  originalIds.forEach(id => ids.add(id));
  return ids;
}

/** Those of the groups that are still there, and still have a tick. It is the same set if all do. */
export function stillTicked(
  keptIds: ReadonlySet<number>,
  sections: Sections,
  selection: Selection,
): ReadonlySet<number> {
  if (keptIds.size === 0) return keptIds;
  const ids = new Set<number>();
  for (const category of COPY_CATEGORIES) {
    for (const { keptCopy, items } of sections[category])
      if (keptCopy && keptIds.has(keptCopy.id) && items.some(row => isSelected(selection, row)))
        ids.add(keptCopy.id);
  }
  return ids.size === keptIds.size ? keptIds : ids;
}

/** Without any copy of these groups. */
export function withoutGroups(
  suggestions: readonly Suggestion[],
  keptIds: ReadonlySet<number>,
  sections: Sections,
): readonly Suggestion[] {
  if (keptIds.size === 0) return suggestions;
  const memberIds = new Set(keptIds);
  for (const category of COPY_CATEGORIES) {
    for (const { keptCopy, items } of sections[category])
      if (keptCopy && keptIds.has(keptCopy.id)) items.forEach(row => memberIds.add(row.id));
  }
  return narrowed(suggestions, file => !memberIds.has(file.id));
}
