import type { InstallerVersions } from 'storage-module';
import type { Criteria } from '../../fileIndex/rules/Criteria';
import type { Folder } from '../../fileIndex/rules/Folder';
import { largestFirst, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { eachOf, sorted, type Work } from '../../fileIndex/rules/Work';
import { asInstaller, asLargeOrOld, asTempDownload, prospectOf } from './classify';
import { bestKeptFirst, duplicateGroup, type CopyFacts } from './duplicateGroups';
import {
  byCategory,
  largestSectionFirst,
  sectionOf,
  type Findings,
  type Section,
} from './Findings';
import { CATEGORIES, type Category, type JunkItem } from './JunkItem';

/** Gives each file of a scan at most one row. */
export class FindingsBuilder {
  /** They get their rows once their versions are known. */
  readonly installers: IndexedFile[] = [];
  /** The images that may join a duplicate group. */
  readonly candidateIds: number[] = [];
  /** The rows of each section: by folder for large or old files, otherwise by category. */
  private readonly rows = new Map<Folder | Category, JunkItem[]>();

  constructor(private readonly criteria: Criteria) {}

  addFile(file: IndexedFile): void {
    const prospect = prospectOf(file);
    if (prospect === 'image') this.candidateIds.push(file.id);
    if (prospect === 'installer') this.installers.push(file);
    else if (prospect === 'tempDownload') this.addRow(asTempDownload(file, this.criteria));
    else if (prospect !== 'excluded') this.addRow(asLargeOrOld(file, this.criteria));
  }

  addInstaller(file: IndexedFile, versions: InstallerVersions | null): void {
    this.addRow(asInstaller(file, versions, this.criteria));
  }

  *build(groups: IndexedFile[][], facts: CopyFacts): Work<Findings> {
    const sections = byCategory((): Section[] => []);
    const groupedIds = new Set<number>();
    for (const copies of groups) {
      yield* eachOf(copies, copy => groupedIds.add(copy.id));
      const id = `group-${sections.duplicateImage.length + 1}`;
      sections.duplicateImage.push(
        ...duplicateGroup(id, yield* sorted(copies, bestKeptFirst), facts),
      );
      yield;
    }
    for (const [key, rows] of this.rows) {
      // A copy's row is in its group, and a kept copy must not be offered as large or old.
      const items = yield* sorted(
        rows.filter(item => !groupedIds.has(item.id)),
        largestFirst,
      );
      if (typeof key === 'string') sections[key].push(...sectionOf(key, items));
      else sections.largeOrOld.push(...sectionOf(`folder-${key.id}`, items));
      yield;
    }
    for (const category of CATEGORIES)
      sections[category] = yield* sorted(sections[category], largestSectionFirst);
    return sections;
  }

  private addRow(item: JunkItem | null): void {
    if (!item) return;
    const key = item.category === 'largeOrOld' ? item.folder : item.category;
    const items = this.rows.get(key);
    if (items) items.push(item);
    else this.rows.set(key, [item]);
  }
}
