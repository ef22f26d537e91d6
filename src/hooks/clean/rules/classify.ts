import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import { FileSet } from '../../fileIndex/rules/FileSet';
import type { Folder } from '../../fileIndex/rules/Folder';
import { arrivedIn, changeBetween, leftIn } from '../../fileIndex/rules/IndexChange';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { eachOf, filtered, type Work } from '../../work/rules/Work';
import { byCategory, COPY_FINDERS, FILE_FINDERS, layoutOf, type Category } from './categories';
import type { CleanRow } from './CleanRow';
import type { Criteria } from './Criteria';
import { isOrdinaryFile, isOrdinaryFolder, type FileFinder } from './Finder';

/** What the finders say of each file by itself. A file can still have a row in several categories. */
export interface Classified {
  index: FileIndex;
  criteria: Criteria;
  /** By the key of their section. */
  rows: Record<Category, ReadonlyMap<string, FileSet<CleanRow>>>;
  /** The files that a finder of copies takes. */
  possibleCopyIds: readonly number[];
}

export const sectionFolderOf = (row: CleanRow): Folder =>
  FILE_FINDERS.get(row.category)?.sectionFolderOf?.(row) ?? row.folder;

function sectionKeyOf(row: CleanRow): string {
  const layout = layoutOf(row.category);
  if (layout === 'bySource') return row.folder.source.key;
  return layout === 'byFolder' ? sectionFolderOf(row).prefix : '';
}

interface FreshRows {
  rows: Record<Category, Map<string, CleanRow[]>>;
  possibleCopyIds: number[];
}

function* rowsOfFiles(files: readonly IndexedFile[], criteria: Criteria): Work<FreshRows> {
  const rows = byCategory(() => new Map<string, CleanRow[]>());
  const possibleCopyIds: number[] = [];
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
      mayHoldCopies = isOrdinaryFolder(folder);
    }
    for (let at = 0; at < finders.length; at++) {
      const row = finders[at]?.rowOf(file, criteria);
      if (row) (sections[at] ??= sectionFor(row)).push(row);
    }
    if (!mayHoldCopies || !isOrdinaryFile(file)) return;
    let taker = 0;
    while (taker < copyFinders.length && !copyFinders[taker]?.takes(file)) taker++;
    if (taker < copyFinders.length) possibleCopyIds.push(file.id);
  });
  return { rows, possibleCopyIds };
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
  left.forEach(file => (hasLeft[file.id] = 1));
  const stays = (row: CleanRow): boolean => hasLeft[row.id] === 0;

  const fresh = yield* rowsOfFiles(arrived, criteria);
  const rows = byCategory(category => new Map(base?.rows[category]));
  for (const category of FILE_FINDERS.keys()) {
    const sections = rows[category];
    if (left.length > 0)
      for (const [key, set] of sections) sections.set(key, yield* set.where(stays));
    for (const [key, added] of fresh.rows[category]) {
      sections.set(key, new FileSet(sections.get(key)?.files.concat(added) ?? added));
    }
  }
  const earlierIds = base?.possibleCopyIds ?? [];
  const stayingIds =
    left.length > 0 ? yield* filtered(earlierIds, id => hasLeft[id] === 0) : earlierIds;
  return { index, criteria, rows, possibleCopyIds: stayingIds.concat(fresh.possibleCopyIds) };
}

/** Sorts ahead of need, for a time in which the engine is busy. */
export function* sortRows({ rows }: Classified): Work<void> {
  for (const sections of Object.values(rows))
    for (const set of sections.values()) yield* set.inOrder('size');
}
