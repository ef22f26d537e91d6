import type { Findings, Section } from '../../../hooks/junk/rules/Findings';
import { CATEGORIES, type Category, type JunkItem } from '../../../hooks/junk/rules/JunkItem';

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
function* allEntries(findings: Findings, open: ReadonlySet<string>): Generator<ListEntry> {
  for (const category of CATEGORIES) {
    yield { kind: 'category', category };
    for (const section of open.has(category) ? findings[category] : []) {
      if (section.kept) yield* [{ kind: 'copies', section }, section.kept];
      if (category === 'largeOrOld') yield { kind: 'folder', section };
      if (category !== 'largeOrOld' || open.has(section.id)) yield* section.items;
    }
    yield { kind: 'categoryEnd', category };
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
