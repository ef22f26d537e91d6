import type { ListingBatch, ListingEnd, RefreshStart, StorageModule } from 'storage-module';
import { inSlices } from './inSlices';
import { knownDates } from './rules/Criteria';
import { required, type FileIndex } from './rules/FileIndex';
import { FileSet } from './rules/FileSet';
import { childFolder, markFolders, rootFolder, type Folder } from './rules/Folder';
import type { IndexedFile } from './rules/IndexedFile';
import { kindsInTurn } from './rules/kinds';
import { hasUnfinishedName, mayHoldUnfinished } from './rules/unfinished';
import type { Work } from './rules/Work';

/** Applies the batches of one refresh to the index that was there before, and leaves that one as it is. */
export class Listing {
  readonly goneIds = new Set<number>();
  readonly folders: Folder[];
  private readonly files: IndexedFile[];
  private readonly roomBytes: Map<number, number>;
  private readonly datesAheadMs: Map<number, number>;
  private readonly unmeasured: IndexedFile[] = [];
  private readonly earlier: FileIndex | null;

  constructor(
    private readonly start: RefreshStart,
    known: FileIndex | null,
    private readonly nowMs: number,
  ) {
    this.earlier = known?.indexId === start.indexId ? known : null;
    this.folders = this.earlier?.folders.slice() ?? [];
    this.roomBytes = new Map(this.earlier?.roomBytes);
    this.datesAheadMs = new Map(this.earlier?.datesAheadMs);
    this.files = this.earlier?.everListed.slice() ?? [];
  }

  add(batch: ListingBatch): void {
    const { folders } = this;
    batch.folderNames.forEach((name, row) => {
      const parent = folders[required(batch.parentIds[row])];
      folders.push(parent ? childFolder(folders.length, parent, name) : this.rootAt(name));
    });
    this.addFiles(batch);
    for (const id of batch.goneIds) {
      this.goneIds.add(id);
      this.datesAheadMs.delete(id);
    }
  }

  /** The one loop that runs for every file of a listing, so it calls as little as it can. */
  private addFiles({ firstId, folderIds, names, sizesBytes, modifiedMs }: ListingBatch): void {
    const { folders, files, unmeasured } = this;
    const [earliestMs, latestMs] = knownDates(this.nowMs);
    const kindOfNext = kindsInTurn();
    let folder: Folder | undefined;
    let mayHoldDownloads = false;
    for (let row = 0; row < names.length; row++) {
      if (!folder || folder.id !== folderIds[row]) {
        folder = required(folders[folderIds[row] ?? -1]);
        mayHoldDownloads = mayHoldUnfinished(folder);
      }
      const name = names[row] ?? '';
      const sizeBytes = sizesBytes[row] ?? 0;
      const dateMs = modifiedMs[row] ?? 0;
      const file = {
        id: firstId + row,
        name,
        folder,
        sizeBytes,
        modifiedMs: dateMs < earliestMs || dateMs > latestMs ? null : dateMs,
        kind: kindOfNext(name, sizeBytes),
      };
      files.push(file);
      if (dateMs > latestMs) this.datesAheadMs.set(file.id, dateMs);
      if (mayHoldDownloads && hasUnfinishedName(name)) unmeasured.push(file);
    }
  }

  async finish(
    storage: StorageModule,
    end: ListingEnd,
    wasCancelled: boolean,
    listedAtMs = this.nowMs,
  ): Promise<FileIndex> {
    const rooms = await storage.readRoom(
      this.start.indexId,
      this.unmeasured.map(file => file.id),
    );
    this.unmeasured.forEach(({ id, sizeBytes }, at) => {
      const room = rooms[at] ?? sizeBytes;
      if (room < sizeBytes) this.roomBytes.set(id, room);
    });
    return inSlices(this.toIndex(end, wasCancelled, listedAtMs), storage.nextTask);
  }

  private *toIndex(end: ListingEnd, wasCancelled: boolean, listedAtMs: number): Work<FileIndex> {
    const { earlier, files, folders, goneIds } = this;
    markFolders(folders, end.markedFolderIds);
    let present = earlier?.present ?? new FileSet(files);
    if (earlier && files.length > earlier.everListed.length) {
      present = new FileSet(present.files.concat(files.slice(earlier.everListed.length)));
    }
    if (goneIds.size > 0) present = yield* present.where(file => !goneIds.has(file.id));
    const isCutShort = end.limits.some(limit => limit.kind !== 'depth');
    return {
      ...this.start,
      folders,
      everListed: files,
      present,
      roomBytes: this.roomBytes,
      datesAheadMs: this.datesAheadMs,
      status: wasCancelled ? 'cancelled' : isCutShort ? 'incomplete' : 'done',
      unreadable: end.unreadable,
      limits: end.limits,
      listedAtMs,
    };
  }

  /** A root can come late, after its card has left again. */
  private rootAt(root: string): Folder {
    const volume = this.start.volumes.find(each => each.root === root);
    return rootFolder(this.folders.length, volume ?? { root, label: null, isPrimary: false });
  }
}
