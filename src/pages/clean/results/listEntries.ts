import type { Findings, Section } from '../../../hooks/junk/rules/Findings';
import { CATEGORIES, type Category, type JunkItem } from '../../../hooks/junk/rules/JunkItem';

/** File rows are the items themselves, so opening a huge folder makes no new objects. */
export type ListEntry =
  | JunkItem
  | { kind: 'category' | 'categoryEnd'; category: Category }
  | { kind: 'folder' | 'copies'; section: Section };

export function typeOf(entry: ListEntry): string {
  return 'kind' in entry ? entry.kind : 'file';
}

export function keyOf(entry: ListEntry): string {
  if (!('kind' in entry)) return String(entry.id);
  return 'section' in entry ? entry.section.id : `${entry.kind}-${entry.category}`;
}

/** `open` holds the categories and the ids of the folders that are expanded. */
export function listEntries(findings: Findings, open: ReadonlySet<string>): ListEntry[] {
  const entries: ListEntry[] = [];
  for (const category of CATEGORIES) {
    entries.push({ kind: 'category', category });
    for (const section of open.has(category) ? findings[category] : []) {
      if (section.kept) entries.push({ kind: 'copies', section }, section.kept);
      if (category === 'largeOrOld') {
        entries.push({ kind: 'folder', section });
        if (!open.has(section.id)) continue;
      }
      section.items.forEach(item => entries.push(item));
    }
    entries.push({ kind: 'categoryEnd', category });
  }
  return entries;
}
