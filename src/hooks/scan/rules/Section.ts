import sumBy from 'lodash/sumBy';
import { byPath } from '../../fileIndex/rules/IndexedFile';
import { summaryOf } from '../../fileIndex/rules/ListSummary';
import type { Tally } from '../../fileIndex/rules/Tally';
import { atOnce } from '../../work/rules/Work';
import { SHOWN_CATEGORIES, type Category } from './categories';
import type { CleanRow } from './CleanRow';

/** Rows that stay together: a duplicate group, a source, a folder, or a whole category. */
export interface Section {
  readonly id: string;
  /** What is offered for deletion. Never empty. */
  readonly items: readonly [CleanRow, ...CleanRow[]];
  readonly bytes: number;
  /** A duplicate group's kept copy. It is not among the items, so nothing can select or count it. */
  readonly keptCopy: CleanRow | null;
  /** Who put the kept copy in the place of the one that the rule keeps. */
  readonly keptBy?: 'owner' | 'card';
}

export type Sections = Readonly<Record<Category, readonly Section[]>>;

/** A list of one section, or of none if there are no items. */
export function sectionOf(
  id: string,
  items: readonly CleanRow[],
  keptCopy: CleanRow | null = null,
): Section[] {
  if (items.length === 0) return [];
  const { bytes } = atOnce(summaryOf(items));
  return [{ id, items: items as Section['items'], bytes, keptCopy }];
}

export const largestSectionFirst = (a: Section, b: Section): number =>
  b.bytes - a.bytes || byPath(a.items[0], b.items[0]);

export function allSections(sections: Sections): Section[] {
  return SHOWN_CATEGORIES.flatMap(category => sections[category]);
}

export function totalOf(sections: readonly Section[]): Tally {
  return {
    count: sumBy(sections, section => section.items.length),
    bytes: sumBy(sections, section => section.bytes),
  };
}

export function itemsWhere(
  sections: readonly Section[],
  test: (item: CleanRow) => boolean,
): CleanRow[] {
  const found: CleanRow[] = [];
  for (const { items } of sections) {
    items.forEach(item => {
      if (test(item)) found.push(item);
    });
  }
  return found;
}

/** Every row that a section shows: its kept copy, if any, then its items. */
export function rowsOf({ keptCopy, items }: Section): readonly CleanRow[] {
  return keptCopy ? [keptCopy, ...items] : items;
}
