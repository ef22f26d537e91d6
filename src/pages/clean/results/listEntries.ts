import type { Findings, Section } from '../../../hooks/junk/rules/Findings';
import { CATEGORIES, type Category, type JunkItem } from '../../../hooks/junk/rules/JunkItem';

export type ListEntry =
  | JunkItem
  | { part: 'category' | 'categoryEnd'; category: Category }
  | { part: 'folder' | 'copies'; section: Section };

export function typeOf(entry: ListEntry): string {
  return 'part' in entry ? entry.part : 'file';
}

export function keyOf(entry: ListEntry): string {
  if (!('part' in entry)) return String(entry.id);
  return 'section' in entry ? entry.section.id : `${entry.part}-${entry.category}`;
}

/** `open` holds the categories and the ids of the folders that are expanded. */
function* allEntries(findings: Findings, open: ReadonlySet<string>): Generator<ListEntry> {
  for (const category of CATEGORIES) {
    yield { part: 'category', category };
    for (const section of open.has(category) ? findings[category] : []) {
      if (section.kept) yield* [{ part: 'copies', section }, section.kept];
      if (category === 'largeOrOld') yield { part: 'folder', section };
      if (category !== 'largeOrOld' || open.has(section.id)) yield* section.items;
    }
    yield { part: 'categoryEnd', category };
  }
}

/** The first `limit` entries of the list. */
export function listEntries(
  findings: Findings,
  open: ReadonlySet<string>,
  limit: number,
): ListEntry[] {
  const entries: ListEntry[] = [];
  for (const entry of allEntries(findings, open)) {
    if (entries.push(entry) === limit) break;
  }
  return entries;
}
