import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import { FileSet } from '../../fileIndex/rules/FileSet';
import type { Folder } from '../../fileIndex/rules/Folder';
import { arrivedIn, changeBetween, leftIn } from '../../fileIndex/rules/IndexChange';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { eachOf, until, type Work } from '../../work/rules/Work';
import {
  byCategory,
  CATEGORIES,
  COPY_FINDERS,
  FILE_FINDERS,
  layoutOf,
  type Category,
} from './categories';
import type { CleanRow } from './CleanRow';
import type { Criteria } from './Criteria';
import { isOrdinaryFile, isOrdinaryFolder, type FileFinder } from './Finder';
import { leftoverPlaceOf } from './leftovers/leftoverPlaces';

/** What the finders say of each file by itself. A file can still have a row in several categories. */
export interface Classified {
  index: FileIndex;
  criteria: Criteria;
  /** By the key of their section. */
  rows: Record<Category, ReadonlyMap<string, FileSet<CleanRow>>>;
  /** By id: 1 for the files that a finder of copies takes. */
  isPossibleCopy: Uint8Array;
}

export const sectionFolderOf = (row: CleanRow): Folder =>
  FILE_FINDERS.get(row.category)?.sectionFolderOf?.(row) ?? row.folder;

function sectionKeyOf(row: CleanRow): string {
  const layout = layoutOf(row.category);
  if (layout === 'bySource') return row.folder.source.key;
  return layout === 'byFolder' ? sectionFolderOf(row).prefix : '';
}

/** It also marks the possible copies among the files. */
function* rowsOfFiles(
  files: readonly IndexedFile[],
  criteria: Criteria,
  isPossibleCopy: Uint8Array,
): Work<Record<Category, Map<string, CleanRow[]>>> {
  const rows = byCategory(() => new Map<string, CleanRow[]>());
  const [fileFinders, copyFinders] = [[...FILE_FINDERS.values()], [...COPY_FINDERS.values()]];
  function sectionFor(row: CleanRow): CleanRow[] {
    const key = sectionKeyOf(row);
    const section = rows[row.category].get(key) ?? [];
    rows[row.category].set(key, section);
    return section;
  }

  // Neighbours mostly share their folder, and with it the finders that look there and each one's section.
  let folder: Folder | null = null;
  let finders: FileFinder[] = [];
  let sections: CleanRow[][] = [];
  let mayHoldCopies = false;
  yield* eachOf(files, file => {
    if (file.folder !== folder) {
      folder = file.folder;
      finders = fileFinders.filter(finder => finder.looksIn(file.folder));
      sections = [];
      // No kept copy may lie where it could be cleared as a leftover.
      mayHoldCopies = isOrdinaryFolder(folder) && !leftoverPlaceOf(folder);
    }
    for (let at = 0; at < finders.length; at++) {
      const row = finders[at]?.rowOf(file, criteria);
      if (row) (sections[at] ??= sectionFor(row)).push(row);
    }
    if (!mayHoldCopies || !isOrdinaryFile(file)) return;
    let taker = 0;
    while (taker < copyFinders.length && !copyFinders[taker]?.takes(file)) taker++;
    if (taker < copyFinders.length) isPossibleCopy[file.id] = 1;
  });
  return rows;
}

/** With an `earlier` result for the same index and criteria, only the files that have changed since are looked at. */
export function* classify(
  index: FileIndex,
  criteria: Criteria,
  earlier: Classified | null,
): Work<Classified> {
  const isComparable = earlier?.index.indexId === index.indexId && earlier.criteria === criteria;
  const change = isComparable ? yield* changeBetween(earlier.index, index) : null;
  // A row carries the cautions of its folder.
  const base = change?.folders.changed.length === 0 ? earlier : null;
  const [left, arrived] =
    base && change ? [leftIn(change), arrivedIn(change)] : [[], index.present.files];
  const hasLeft = new Uint8Array(left.length > 0 ? index.byId.length : 0);
  const isPossibleCopy = new Uint8Array(index.byId.length);
  if (base) isPossibleCopy.set(base.isPossibleCopy);
  for (const { id } of left) [hasLeft[id], isPossibleCopy[id]] = [1, 0];
  const stays = (row: CleanRow): boolean => hasLeft[row.id] === 0;

  const fresh = yield* rowsOfFiles(arrived, criteria, isPossibleCopy);
  const rows = byCategory(category => new Map(base?.rows[category]));
  for (const category of FILE_FINDERS.keys()) {
    const sections = rows[category];
    if (left.length > 0)
      for (const [key, set] of sections) sections.set(key, yield* set.where(stays));
    for (const [key, added] of fresh[category]) {
      sections.set(key, new FileSet(sections.get(key)?.files.concat(added) ?? added));
    }
  }
  return { index, criteria, rows, isPossibleCopy };
}

/** Puts the rows of these categories largest first. After Cancel it gives up: sorting is the longest part of what is left. */
export function* sortRows(
  { rows }: Classified,
  isCancelled: () => boolean,
  categories: readonly Category[] = CATEGORIES,
): Work<void> {
  for (const category of categories)
    for (const set of rows[category].values()) yield* until(isCancelled, set.onlyInOrder('size'));
}
