import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import type { ListingBatch, Volume } from 'storage-module';
import { knownDate, type Criteria } from './rules/Criteria';
import { childFolder, rootFolder, type Folder } from './rules/Folder';
import type { ScannedFile } from './rules/JunkItem';

function required<T>(value: T | undefined): T {
  if (value === undefined)
    throw new Error('The engine named a file or folder that it never listed');
  return value;
}

/** The batches of one scan, read as files. They stay in columns; only listed files are kept as objects. */
export class Listing {
  fileCount = 0;
  private readonly folders: Folder[] = [];
  readonly batches: ListingBatch[] = [];

  constructor(
    private readonly volumes: Volume[],
    private readonly criteria: Criteria,
  ) {}

  add(batch: ListingBatch): ScannedFile[] {
    for (const { parentId, name } of batch.folders) {
      const id = this.folders.length;
      this.folders.push(
        parentId === null
          ? rootFolder(id, required(this.volumes[id]))
          : childFolder(id, required(this.folders[parentId]), name),
      );
    }
    this.batches.push(batch);
    this.fileCount += batch.names.length;
    return batch.names.map((_, row) => this.fileIn(batch, row));
  }

  /** `markedFolderIds` follows the marker names: `.nomedia` first, then those of sync apps. */
  mark([noMediaIds, ...syncedIds]: number[][]): void {
    const [noMedia, synced] = [new Set(noMediaIds), new Set(syncedIds.flat())];
    for (const folder of this.folders) {
      folder.isSynced = synced.has(folder.id) || folder.parent?.isSynced === true;
      folder.isBelowNoMedia = noMedia.has(folder.id) || folder.parent?.isBelowNoMedia === true;
    }
  }

  file(id: number): ScannedFile {
    const next = sortedLastIndexBy<{ firstId: number }>(this.batches, { firstId: id }, 'firstId');
    const batch = required(this.batches[next - 1]);
    return this.fileIn(batch, id - batch.firstId);
  }

  private fileIn(batch: ListingBatch, row: number): ScannedFile {
    return {
      id: batch.firstId + row,
      name: required(batch.names[row]),
      folder: required(this.folders[required(batch.folderIds[row])]),
      sizeBytes: required(batch.sizesBytes[row]),
      modifiedMs: knownDate(required(batch.modifiedMs[row]), this.criteria),
    };
  }
}
