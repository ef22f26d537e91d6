import partition from 'lodash/partition';
import type { InstallerVersions } from 'storage-module';
import type { Criteria } from '../../fileIndex/rules/Criteria';
import type { FileIndex } from '../../fileIndex/rules/FileIndex';
import { largestFirst, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { withRoom } from '../../fileIndex/rules/unfinished';
import { eachOf, filtered, sorted, type Work } from '../../fileIndex/rules/Work';
import {
  asInstaller,
  asLargeOrOld,
  asTempDownload,
  asTrashed,
  mayBeCopy,
  prospectOf,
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
  readonly installers: IndexedFile[] = [];
  /** The files that may join a duplicate group. */
  readonly candidateIds: number[] = [];
  private readonly rows = byCategory(() => new Map<string, JunkItem[]>());
  private readonly leftovers: LeftoverFinder;

  constructor(private readonly criteria: Criteria) {
    this.leftovers = new LeftoverFinder(criteria);
  }

  *addFiles(index: FileIndex): Work<void> {
    yield* eachOf(index.present.files, file => {
      const prospect = prospectOf(file);
      if (prospect === 'other') this.addUnclaimed(file, asLargeOrOld(file, this.criteria));
      else if (prospect === 'installer') this.installers.push(file);
      else if (prospect === 'tempDownload')
        this.addRow(withRoom(index, asTempDownload(file, this.criteria)));
      else this.addRow(prospect === 'trashed' ? asTrashed(file) : this.leftovers.see(file));
    });
    this.leftovers.oldBackups().forEach(item => this.addRow(item));
  }

  addInstaller(file: IndexedFile, versions: InstallerVersions | null): void {
    const item = asInstaller(file, versions, this.criteria);
    if (item?.category === 'oldInstaller') this.addRow(item);
    else this.addUnclaimed(file, item);
  }

  /** Other categories than the `wanted` stay empty. */
  *build(
    wanted: readonly Category[],
    identical: readonly IndexedFile[][],
    facts: CopyFacts,
  ): Work<Findings> {
    const sections = byCategory((): Section[] => []);
    const groupedIds = new Set<number>();
    let groupCount = 0;
    for (const files of identical) {
      for (const copies of partition(files, file => file.kind === 'image').filter(
        some => some.length > 1,
      )) {
        yield* eachOf(copies, copy => groupedIds.add(copy.id));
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
        const items = yield* filtered(rows, item => !groupedIds.has(item.id));
        sections[category].push(
          ...sectionOf(`${category} ${key}`, yield* sorted(items, largestFirst)),
        );
        yield;
      }
      sections[category] = yield* sorted(sections[category], largestSectionFirst);
    }
    return sections;
  }

  private addUnclaimed(file: IndexedFile, largeOrOld: JunkItem | null): void {
    if (mayBeCopy(file)) this.candidateIds.push(file.id);
    this.addRow(largeOrOld);
  }

  private addRow(item: JunkItem | null): void {
    if (!item) return;
    const [rows, key] = [this.rows[item.category], sectionKeyOf(item)];
    const items = rows.get(key);
    if (items) items.push(item);
    else rows.set(key, [item]);
  }
}
