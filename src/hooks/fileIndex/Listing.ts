import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import type { ListingBatch, ListingEnd, RefreshStart, StorageModule } from 'storage-module';
import { inSlices } from '../work/inSlices';
import { filtered, type Work } from '../work/rules/Work';
import { answerWithin } from '../work/within';
import { ownNameOf } from './rules/binPlace';
import { knownDates } from './rules/dates';
import { required, type FileIndex } from './rules/FileIndex';
import { FileSet } from './rules/FileSet';
import { childFolder, markFolders, rootFolder, type Folder } from './rules/Folder';
import type { IndexedFile } from './rules/IndexedFile';
import { kindOf, type Kind } from './rules/kinds';
import { hasUnfinishedName } from './rules/unfinished';

const USAGE_PATIENCE_MS = 1000;

/** Besides the files and the folders themselves, these make a new revision. */
const REVISED_FIELDS = [
  'status',
  'unreadable',
  'limits',
  'goneFolderIds',
  'markedFolderIds',
  'favouriteIds',
] as const;

/** Applies the engine's batches to the index that was there before, and leaves that one as it is. */
export class Listing {
  readonly folders: Folder[];
  /** Null until a batch changes a file, so that an unchanged phone costs no copy. */
  private changedById: (IndexedFile | undefined)[] | null = null;
  private hasLostFiles = false;
  private hasMovedFiles = false;
  private readonly earliestMs: number;
  private readonly latestMs: number;
  private readonly datesAheadMs: Map<number, number>;
  /** A torrent reserves its full length long before it fills it. */
  private readonly unfinishedIds: number[] = [];

  constructor(
    private readonly start: RefreshStart,
    private readonly earlier: FileIndex | null,
    private readonly nowMs: number,
  ) {
    this.folders = earlier?.folders.slice() ?? [];
    [this.earliestMs, this.latestMs] = knownDates(nowMs);
    this.datesAheadMs = new Map(earlier?.datesAheadMs);
  }

  add(batch: ListingBatch): void {
    const { folders } = this;
    batch.folderNames.forEach((name, row) => {
      const parent = folders[required(batch.parentIds[row])];
      folders.push(parent ? childFolder(folders.length, parent, name) : this.rootAt(name));
    });
    if (batch.names.length > 0) this.addFiles(batch);
    batch.movedIds.forEach((id, row) => this.move(id, batch, row));
    for (const id of batch.goneIds) {
      this.byId[id] = undefined;
      this.datesAheadMs.delete(id);
      this.hasLostFiles = true;
    }
  }

  async finish(
    storage: StorageModule,
    end: ListingEnd,
    wasCancelled: boolean,
    listedAtMs = this.nowMs,
  ): Promise<FileIndex> {
    const [usage, rooms] = await Promise.all([
      answerWithin(USAGE_PATIENCE_MS, storage.getVolumes()),
      storage.readRoom(this.start.indexId, this.unfinishedIds),
    ]);
    this.unfinishedIds.forEach((id, at) => {
      const [file, room] = [this.byId[id], rooms[at] ?? Infinity];
      if (file && room < file.sizeBytes) this.byId[id] = { ...file, sizeBytes: room };
    });
    const { earlier, folders } = this;
    const present = await inSlices(this.presentFiles(), storage.nextTask);
    markFolders(folders, end.markedFolderIds);
    const isCutShort = end.limits.some(limit => limit.kind !== 'depth');
    const index: FileIndex = {
      ...this.start,
      ...end,
      markedFolderIds: end.markedFolderIds.map(ids => sortBy(ids)),
      favouriteIds: new Set(end.favouriteIds),
      revision: earlier?.revision ?? 0,
      usage,
      folders,
      byId: this.changedById ?? earlier?.byId ?? [],
      present,
      datesAheadMs: this.datesAheadMs,
      status: wasCancelled ? 'cancelled' : isCutShort ? 'incomplete' : 'done',
      listedAtMs,
    };
    const isAsBefore =
      !this.changedById &&
      folders.length === earlier?.folders.length &&
      isEqual(pick(index, REVISED_FIELDS), pick(earlier, REVISED_FIELDS));
    return isAsBefore ? index : { ...index, revision: index.revision + 1 };
  }

  private get byId(): (IndexedFile | undefined)[] {
    return (this.changedById ??= this.earlier?.byId.slice() ?? []);
  }

  /** The one loop that runs for every file of a listing, so it calls as little as it can. */
  private addFiles({ firstId, folderIds, names, sizesBytes, modifiedMs }: ListingBatch): void {
    const { folders, byId } = this;
    let folder: Folder | undefined;
    for (let row = 0; row < names.length; row++) {
      if (!folder || folder.id !== folderIds[row]) folder = required(folders[folderIds[row] ?? -1]);
      const name = names[row] ?? '';
      const sizeBytes = sizesBytes[row] ?? 0;
      const kind = kindOf(name, sizeBytes);
      byId.push(this.fileOf(firstId + row, name, folder, sizeBytes, modifiedMs[row] ?? 0, kind));
    }
  }

  /** A move can be told twice. */
  private move(id: number, batch: ListingBatch, row: number): void {
    const folder = required(this.folders[required(batch.movedToFolderIds[row])]);
    const name = required(batch.movedToNames[row]);
    const earlier = this.byId[id];
    if (!earlier || (earlier.folder === folder && earlier.name === name)) return;
    const sizeBytes = required(batch.movedSizesBytes[row]);
    const kind = name === earlier.name ? earlier.kind : kindOf(name, sizeBytes);
    const dateMs = required(batch.movedModifiedMs[row]);
    this.byId[id] = this.fileOf(id, name, folder, sizeBytes, dateMs, kind);
    this.hasMovedFiles = true;
  }

  private fileOf(
    id: number,
    name: string,
    folder: Folder,
    sizeBytes: number,
    dateMs: number,
    kind: Kind,
  ): IndexedFile {
    const isDated = dateMs >= this.earliestMs && dateMs <= this.latestMs;
    const file = { id, name, folder, sizeBytes, modifiedMs: isDated ? dateMs : null, kind };
    if (dateMs > this.latestMs) this.datesAheadMs.set(id, dateMs);
    const mayBeUnfinished = kind === 'other' || name[0] === '.' || folder.isHidden;
    if (mayBeUnfinished && hasUnfinishedName(ownNameOf(file))) this.unfinishedIds.push(id);
    return file;
  }

  private *presentFiles(): Work<FileSet> {
    const { earlier, changedById: byId } = this;
    if (!byId) return earlier?.present ?? new FileSet([]);
    // What only lost files keeps the orders that it was sorted in.
    if (earlier?.byId.length === byId.length && !this.hasMovedFiles)
      return yield* earlier.present.where(file => byId[file.id] === file);
    const hasGaps = earlier !== null || this.hasLostFiles;
    const files = hasGaps ? yield* filtered(byId, file => file !== undefined) : byId;
    return new FileSet(files as IndexedFile[]);
  }

  /** A root can come late, after its card has left again. */
  private rootAt(root: string): Folder {
    const volume = this.start.volumes.find(each => each.root === root);
    return rootFolder(this.folders.length, volume ?? { root, label: null, isPrimary: false });
  }
}
