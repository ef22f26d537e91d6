import partition from 'lodash/partition';
import type { InstallerVersions } from 'storage-module';
import type { Criteria } from '../../fileIndex/rules/Criteria';
import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import type { Folder } from '../../fileIndex/rules/Folder';
import { sortedBySize, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { withRoom } from '../../fileIndex/rules/unfinished';
import { eachOf, filtered, sorted, type Work } from '../../fileIndex/rules/Work';
import {
  asInstaller,
  asLargeOrOld,
  asTempDownload,
  asTrashed,
  mayBeCopy,
  prospectOf,
  withRunningDownloads,
} from './classify';
import { duplicateGroup, newestFirst, type CopyFacts } from './duplicateGroups';
import {
  byCategory,
  largestSectionFirst,
  sectionOf,
  type Findings,
  type Section,
} from './Findings';
import { CATEGORIES, isBySource, type Category, type JunkItem } from './JunkItem';
import { LeftoverFinder, leftoverFolder } from './LeftoverFinder';

function sectionKeyOf(item: JunkItem): string {
  if (isBySource(item.category)) return item.folder.source.key;
  return item.category === 'leftover' ? leftoverFolder(item).prefix : '';
}

/** Gives each file of a scan at most one row. A file that has a row of its own joins no duplicate group. */
export class FindingsBuilder {
  /** They get their rows once the system has told their versions. */
  installers: IndexedFile[] = [];
  /** The files that may join a duplicate group. */
  candidateIds: number[] = [];
  private readonly unsorted = new Set<JunkItem[]>();
  /** By id: files that have gone since they were added. */
  private isGone = new Uint8Array();
  private readonly rows = byCategory(() => new Map<string, JunkItem[]>());
  private idCount = 0;
  private fileCount = 0;
  private last: { folder: Folder; category: Category; items: JunkItem[] } | null = null;
  private readonly leftovers: LeftoverFinder;

  constructor(private readonly criteria: Criteria) {
    this.leftovers = new LeftoverFinder(criteria);
  }

  /** Adds the files of `index` that it has not seen yet. Call it again with a refresh of the same index. */
  *addFiles(index: FileIndex): Work<void> {
    const { everListed, present } = index;
    const files = this.idCount === 0 ? present.files : everListed.slice(this.idCount);
    this.idCount = everListed.length;
    this.fileCount += files.length;
    yield* eachOf(files, file => {
      const prospect = prospectOf(file);
      if (prospect === 'other') this.addUnclaimed(file, asLargeOrOld(file, this.criteria));
      else if (prospect === 'installer') this.installers.push(file);
      else if (prospect === 'tempDownload')
        this.addRow(withRoom(index, asTempDownload(file, this.criteria)));
      else this.addRow(prospect === 'trashed' ? asTrashed(file) : this.leftovers.see(file));
    });
  }

  /** No more files follow. Forgets those that are no longer `present`. */
  *close(present: readonly IndexedFile[]): Work<void> {
    const isGone = (this.isGone = new Uint8Array(this.idCount));
    if (present.length < this.fileCount) {
      isGone.fill(1);
      yield* eachOf(present, file => (isGone[file.id] = 0));
      this.candidateIds = yield* filtered(this.candidateIds, id => isGone[id] === 0);
      this.installers = yield* filtered(this.installers, file => isGone[file.id] === 0);
    }
    this.leftovers.oldBackups(file => isGone[file.id] === 0).forEach(item => this.addRow(item));
  }

  addInstaller(file: IndexedFile, versions: InstallerVersions | null): void {
    const item = asInstaller(file, versions, this.criteria);
    if (item?.category === 'oldInstaller') this.addRow(item);
    else this.addUnclaimed(file, item);
  }

  /** Sorts the sections that have new rows. */
  *sortRows(): Work<void> {
    this.last = null;
    for (const rows of Object.values(this.rows)) {
      for (const [key, items] of rows) {
        if (!this.unsorted.delete(items)) continue;
        rows.set(key, yield* sortedBySize(items));
        yield;
      }
    }
  }

  /** Other categories than the `wanted` stay empty. */
  *build(
    wanted: readonly Category[],
    identical: readonly IndexedFile[][],
    facts: CopyFacts,
  ): Work<Findings> {
    const sections = byCategory((): Section[] => []);
    const hasNoRow = this.isGone.slice();
    let groupCount = 0;
    for (const files of identical) {
      for (const copies of partition(files, file => file.kind === 'image').filter(
        some => some.length > 1,
      )) {
        yield* eachOf(copies, copy => (hasNoRow[copy.id] = 1));
        const group = duplicateGroup(
          `group-${++groupCount}`,
          yield* sorted(copies, newestFirst),
          facts,
        );
        group.forEach(section => sections[section.items[0].category].push(section));
      }
      yield;
    }
    for (const category of CATEGORIES.filter(each => wanted.includes(each))) {
      for (const [key, rows] of this.rows[category]) {
        // A copy's row is in its group, and a kept copy must not be offered as large or old.
        const items = yield* filtered(rows, item => hasNoRow[item.id] === 0);
        const settled = category === 'tempDownload' ? withRunningDownloads(items) : items;
        sections[category].push(...sectionOf(`${category} ${key}`, settled));
        yield;
      }
      sections[category] = yield* sorted(sections[category], largestSectionFirst);
    }
    return sections;
  }

  private addUnclaimed(file: IndexedFile, largeOrOld: JunkItem | null): void {
    if (mayBeCopy(file)) this.candidateIds.push(file.id);
    if (largeOrOld) this.addRow(largeOrOld);
  }

  private addRow(item: JunkItem | null): void {
    if (!item) return;
    // Neighbours mostly share their section.
    const { folder, category } = item;
    if (this.last?.folder !== folder || this.last.category !== category) {
      const key = sectionKeyOf(item);
      const items = this.rows[category].get(key) ?? [];
      this.rows[category].set(key, items);
      this.unsorted.add(items);
      this.last = { folder, category, items };
    }
    this.last.items.push(item);
  }
}
