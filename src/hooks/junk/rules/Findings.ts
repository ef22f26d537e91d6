import sumBy from 'lodash/sumBy';
import { byPath } from '../../fileIndex/rules/IndexedFile';
import { recordOf, type Tally } from '../../fileIndex/rules/Tally';
import { CATEGORIES, type Category, type JunkItem } from './JunkItem';

/** Rows that stay together: a duplicate group, a source, a folder of leftovers, or a whole category. */
export interface Section {
  readonly id: string;
  /** What is offered for deletion. Never empty. */
  readonly items: readonly [JunkItem, ...JunkItem[]];
  readonly bytes: number;
  /** A duplicate group's kept copy. It is not among the items, so nothing can select or count it. */
  readonly kept: JunkItem | null;
}

export type Findings = Readonly<Record<Category, readonly Section[]>>;

export function byCategory<T>(valueOf: (category: Category) => T): Record<Category, T> {
  return recordOf(CATEGORIES, valueOf);
}

/** A list of one section, or of none if there are no items. */
export function sectionOf(id: string, items: JunkItem[], kept: JunkItem | null = null): Section[] {
  if (items.length === 0) return [];
  const bytes = items.reduce((sum, item) => sum + item.sizeBytes, 0);
  return [{ id, items: items as [JunkItem, ...JunkItem[]], bytes, kept }];
}

/** Duplicate groups go by the size of their rows, the others by their total. */
export function largestSectionFirst(a: Section, b: Section): number {
  return (
    (b.kept?.sizeBytes ?? b.bytes) - (a.kept?.sizeBytes ?? a.bytes) ||
    byPath(a.kept ?? a.items[0], b.kept ?? b.items[0])
  );
}

export function allSections(findings: Findings): Section[] {
  return CATEGORIES.flatMap(category => findings[category]);
}

export function totalOf(sections: readonly Section[]): Tally {
  return {
    count: sumBy(sections, section => section.items.length),
    bytes: sumBy(sections, section => section.bytes),
  };
}

export function itemsWhere(
  sections: readonly Section[],
  test: (item: JunkItem) => boolean,
): JunkItem[] {
  const found: JunkItem[] = [];
  for (const { items } of sections) {
    items.forEach(item => {
      if (test(item)) found.push(item);
    });
  }
  return found;
}

/** Every row that a section shows: its kept copy, if any, then its items. */
export function rowsOf({ kept, items }: Section): readonly JunkItem[] {
  return kept ? [kept, ...items] : items;
}
