import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import { byPath, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { isTrashedName } from '../../fileIndex/rules/names';
import { eachOf, inPieces, sorted, type Work } from '../../work/rules/Work';
import { isSafe } from './bulkRules';
import {
  byCategory,
  CATEGORIES,
  COPY_FINDERS,
  FILE_FINDERS,
  needsComparison,
  type Category,
} from './categories';
import type { Classified } from './classify';
import type { CleanRow } from './CleanRow';
import { newestFirst, type CopyGroup } from './duplicates/CopyGroup';
import type { CopyFinder } from './Finder';
import { leftoverPlaceOf } from './leftovers/leftoverPlaces';
import type { Readings } from './Readings';
import {
  allSections,
  largestSectionFirst,
  sectionOf,
  type Section,
  type Sections,
} from './Section';

/** Each file in the first category that takes it. The Keep list and the choice of kept copies are not applied yet. */
export interface Assigned {
  /** Of the categories that find files one by one. */
  sections: Sections;
  groups: Record<Category, readonly CopyGroup[]>;
}

/** By id: the row that an earlier category has given the file, or 0. */
type Taken = Uint8Array;

const [OTHER_ROW, SAFE_ROW] = [1, 2];

export const EARLY_CATEGORIES = CATEGORIES.filter(each => !needsComparison(each));

/** The categories that need no comparison. The others are empty. */
export interface EarlyAssigned extends Assigned {
  taken: Taken;
  /** By id: 1 for the possible copies that none of these categories has. */
  isCandidate: Uint8Array;
}

/** The same list if none is taken. */
function* notTaken(rows: readonly CleanRow[], taken: Taken): Work<readonly CleanRow[]> {
  const free: CleanRow[] = [];
  yield* inPieces(rows.length, (start, end) => {
    for (let at = start; at < end; at++) {
      const row = rows[at] as CleanRow;
      if (taken[row.id] === 0) free.push(row);
    }
  });
  return free.length === rows.length ? rows : free;
}

function* sectionsOf(
  category: Category,
  classified: Classified,
  readings: Readings,
  taken: Taken,
): Work<Section[]> {
  const { criteria, index } = classified;
  const facts = {
    ...readings,
    criteria,
    isListingWhole: index.status === 'done',
    isDisposable(id: number): boolean {
      const file = index.byId[id];
      if (!file || taken[id] === SAFE_ROW) return true;
      return isTrashedName(file.name) || leftoverPlaceOf(file.folder) !== null;
    },
  };
  const sections: Section[] = [];
  for (const [key, { files: all }] of classified.rows[category]) {
    const rows = yield* notTaken(all, taken);
    const settled = FILE_FINDERS.get(category)?.settle?.(rows, facts) ?? rows;
    if (category !== CATEGORIES.at(-1))
      yield* eachOf(settled, row => (taken[row.id] = isSafe(row) ? SAFE_ROW : OTHER_ROW));
    sections.push(...sectionOf(`${category} ${key}`, settled));
    yield;
  }
  return yield* sorted(sections, largestSectionFirst);
}

const largestGroupFirst = ({ copies: [a] }: CopyGroup, { copies: [b] }: CopyGroup): number =>
  b.sizeBytes - a.sizeBytes || byPath(a, b);

function* groupsOf(
  [category, finder]: [Category, CopyFinder],
  { byId }: FileIndex,
  { identical }: Readings,
  isCandidate: Uint8Array,
  taken: Taken,
): Work<CopyGroup[]> {
  const groups: CopyGroup[] = [];
  const isFree = (file: IndexedFile | undefined): file is IndexedFile =>
    file !== undefined && isCandidate[file.id] === 1 && taken[file.id] === 0 && finder.takes(file);
  for (const { label, ids } of identical) {
    const files = ids.map(id => byId[id]).filter(isFree);
    if (files.length < 2) continue;
    const copies = (yield* sorted(files, newestFirst)) as CopyGroup['copies'];
    copies.forEach(copy => (taken[copy.id] = OTHER_ROW));
    groups.push({ category, label, copies });
    yield;
  }
  return yield* sorted(groups, largestGroupFirst);
}

export function* assignEarly(classified: Classified, readings: Readings): Work<EarlyAssigned> {
  const taken = new Uint8Array(classified.index.byId.length);
  const sections = byCategory((): Section[] => []);
  for (const category of EARLY_CATEGORIES)
    sections[category] = yield* sectionsOf(category, classified, readings, taken);
  const isCandidate = classified.isPossibleCopy.slice();
  for (const { items } of allSections(sections)) items.forEach(row => (isCandidate[row.id] = 0));
  return { sections, groups: byCategory(() => []), taken, isCandidate };
}

export function* withLateCategories(
  early: EarlyAssigned,
  classified: Classified,
  readings: Readings,
): Work<Assigned> {
  const [sections, groups, taken] = [
    { ...early.sections },
    { ...early.groups },
    early.taken.slice(),
  ];
  for (const category of CATEGORIES.filter(needsComparison)) {
    const finder = COPY_FINDERS.get(category);
    if (finder)
      groups[category] = yield* groupsOf(
        [category, finder],
        classified.index,
        readings,
        early.isCandidate,
        taken,
      );
    else sections[category] = yield* sectionsOf(category, classified, readings, taken);
  }
  return { sections, groups };
}
