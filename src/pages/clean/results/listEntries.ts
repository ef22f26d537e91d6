import type { Findings, Section } from '../../../hooks/junk/rules/Findings';
import { CATEGORIES, type Category, type JunkItem } from '../../../hooks/junk/rules/JunkItem';

export type ListEntry =
  | JunkItem
  | { part: 'category' | 'categoryEnd'; category: Category }
  | { part: 'folder' | 'copies'; section: Section };

/** `open` holds the categories and the ids of the folders that are expanded. */
export function* allEntries(findings: Findings, open: ReadonlySet<string>): Generator<ListEntry> {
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
