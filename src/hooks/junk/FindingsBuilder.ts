import type { InstallerVersions } from 'storage-module';
import { cautionsOfPlace } from './rules/cautions';
import { asInstaller, asLargeOrOld, asTempDownload, kindOf } from './rules/classify';
import type { Criteria } from './rules/Criteria';
import { duplicateGroup } from './rules/duplicateGroups';
import { findingsOf, sectionOf, type Findings, type Section } from './rules/Findings';
import type { Folder } from './rules/Folder';
import { largestFirst, type Category, type JunkItem, type ScannedFile } from './rules/JunkItem';

/** Gives each file of a scan at most one row. */
export class FindingsBuilder {
  /** They get their rows once their versions are known. */
  readonly installers: ScannedFile[] = [];
  /** The rows of each section: by folder for large or old files, otherwise by category. */
  private readonly rows = new Map<Folder | Category, JunkItem[]>();
  private readonly groups: Section[] = [];
  private readonly groupedIds = new Set<number>();

  constructor(
    private readonly criteria: Criteria,
    private readonly locationsHidden: boolean,
  ) {}

  /** Returns the ids of the images that may join a duplicate group. */
  addFiles(files: ScannedFile[]): number[] {
    const imageIds: number[] = [];
    files.forEach(file => {
      const kind = kindOf(file);
      if (kind === 'image') imageIds.push(file.id);
      if (kind === 'installer') this.installers.push(file);
      else if (kind === 'tempDownload') this.addRow(asTempDownload(file, this.criteria));
      else if (kind !== 'excluded') this.addRow(asLargeOrOld(file, this.criteria));
    });
    return imageIds;
  }

  addInstaller(file: ScannedFile, versions: InstallerVersions | null): void {
    this.addRow(asInstaller(file, versions, this.criteria));
  }

  addDuplicates(copies: ScannedFile[]): void {
    for (const copy of copies) this.groupedIds.add(copy.id);
    const id = `group-${this.groups.length + 1}`;
    this.groups.push(...duplicateGroup(id, copies, this.locationsHidden));
  }

  /** Call once, when all rows are in and the synced folders are known. */
  async arrangeRows(pace: () => Promise<void>): Promise<void> {
    for (const items of this.rows.values()) {
      items.forEach(item => {
        item.cautions |= cautionsOfPlace(item.folder);
      });
      items.sort(largestFirst);
      await pace();
    }
  }

  async build(pace: () => Promise<void>): Promise<Findings> {
    const sections = [...this.groups];
    for (const [key, items] of this.rows) {
      // A copy's row is in its group, and a kept copy must not be offered as large or old.
      const ungrouped = items.filter(item => !this.groupedIds.has(item.id));
      sections.push(...sectionOf(typeof key === 'string' ? key : `folder-${key.id}`, ungrouped));
      await pace();
    }
    return findingsOf(category => sections.filter(({ items }) => items[0].category === category));
  }

  private addRow(item: JunkItem | null): void {
    if (!item) return;
    const key = item.category === 'largeOrOld' ? item.folder : item.category;
    const items = this.rows.get(key);
    if (items) items.push(item);
    else this.rows.set(key, [item]);
  }
}
