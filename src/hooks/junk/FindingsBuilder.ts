import type { InstallerVersions } from 'storage-module';
import { cautionsOfPlace } from './rules/cautions';
import { asInstaller, asLargeOrOld, asTempDownload, kindOf } from './rules/classify';
import { CompanionFinder } from './rules/CompanionFinder';
import type { Criteria } from './rules/Criteria';
import { bestKeptFirst, duplicateGroup, type CopyFacts } from './rules/duplicateGroups';
import {
  byCategory,
  largestSectionFirst,
  sectionOf,
  type Findings,
  type Section,
} from './rules/Findings';
import type { Folder } from './rules/Folder';
import {
  CATEGORIES,
  largestFirst,
  type Category,
  type JunkItem,
  type ScannedFile,
} from './rules/JunkItem';
import type { Pacer } from './Pacer';

/** Gives each file of a scan at most one row. */
export class FindingsBuilder {
  /** They get their rows once their versions are known. */
  readonly installers: ScannedFile[] = [];
  readonly companions = new CompanionFinder();
  /** The rows of each section: by folder for large or old files, otherwise by category. */
  private readonly rows = new Map<Folder | Category, JunkItem[]>();
  private readonly sections = byCategory((): Section[] => []);
  private readonly groups: ScannedFile[][] = [];
  private readonly groupedIds = new Set<number>();

  constructor(
    private readonly criteria: Criteria,
    private readonly pacer: Pacer,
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

  async addDuplicates(groups: ScannedFile[][]): Promise<void> {
    await this.pacer.sortEach(groups, bestKeptFirst);
    await this.pacer.forEach(groups, copies => {
      this.groups.push(copies);
      copies.forEach(copy => {
        this.groupedIds.add(copy.id);
        this.companions.lookFor(copy);
      });
    });
  }

  /** Call when all rows are in. It can run while the engine still compares. */
  sortRows(): Promise<void> {
    return this.pacer.sortEach([...this.rows.values()], largestFirst);
  }

  /** Call once, when the duplicates and the marked folders are known. */
  async build(facts: CopyFacts): Promise<Findings> {
    const { duplicateImage } = this.sections;
    await this.pacer.forEach(this.groups, copies => {
      duplicateImage.push(...duplicateGroup(`group-${duplicateImage.length + 1}`, copies, facts));
    });
    await this.pacer.forEach([...this.rows], ([key, rows]) => {
      // A copy's row is in its group, and a kept copy must not be offered as large or old.
      const items = rows.filter(item => !this.groupedIds.has(item.id));
      items.forEach(item => {
        item.cautions |= cautionsOfPlace(item.folder);
      });
      if (typeof key === 'string') this.sections[key].push(...sectionOf(key, items));
      else this.sections.largeOrOld.push(...sectionOf(`folder-${key.id}`, items));
    });
    await this.pacer.sortEach(
      CATEGORIES.map(category => this.sections[category]),
      largestSectionFirst,
    );
    return this.sections;
  }

  private addRow(item: JunkItem | null): void {
    if (!item) return;
    const key = item.category === 'largeOrOld' ? item.folder : item.category;
    const items = this.rows.get(key);
    if (items) items.push(item);
    else this.rows.set(key, [item]);
  }
}
