import { nanoid } from '@reduxjs/toolkit';
import type { OperationName, OperationStep, Outcome, Volume } from 'storage-module';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import { emptyRecord, withFiles, type CleanupRecord } from '../history/rules/CleanupRecord';
import type { Origin } from '../history/rules/Origin';
import type { FileAtPlace } from './rules/FileAtPlace';
import { OPERATIONS } from './rules/operations';
import type { Plan, PlanItem } from './rules/Plan';
import type { Transfer } from './rules/Transfer';

export interface Failure {
  item: PlanItem;
  outcome: Exclude<Outcome, 'ok'>;
}

export interface Request<Name extends OperationName = OperationName> {
  name: Name;
  origin: Origin;
  fileCount: number;
  /** For an Undo, which takes its files out of that record instead of making its own. */
  undone?: CleanupRecord | null;
}

/** What has become of an operation's files so far. */
export class OperationRun {
  readonly name: OperationName;
  readonly origin: Origin;
  /** The files that were deleted, moved or copied. */
  readonly handled: PlanItem[] = [];
  /** Where they went. Each `item` still has the folder and the name that it had. */
  readonly arrivals: FileAtPlace[] = [];
  /** Those of them whose name, or whose folder's, was taken. */
  readonly renames: FileAtPlace[] = [];
  readonly failures: Failure[] = [];
  transfer: Transfer | null = null;
  /** What became of the folders of a transfer. */
  folderOutcomes: Outcome[] = [];
  binnedMs: number | null = null;
  fileCount: number;
  bytes = 0;
  /** Files whose name was taken, and that the owner chose to skip. */
  skippedCount = 0;
  /** Deleted copies whose kept copy vanished or changed while the system's dialog was open. */
  lostKeptCopyCount = 0;
  /** Files that arrived on a volume that did not take their dates. */
  lostDateCount = 0;
  wasDeclined = false;
  /** It did nothing, because copies of its photos or videos might have lost their locations. */
  lacksPhotoLocations = false;
  hasEnded = false;
  /** Why it did not end. */
  failureCause: string | null = null;
  /** A file was not as listed. */
  isListingOutdated = false;
  private readonly undone: CleanupRecord | null;
  private counted: CleanupRecord | null;
  private internal: Volume | undefined;

  constructor(
    { name, origin, fileCount, undone = null }: Request,
    private readonly now: () => number,
  ) {
    [this.name, this.origin, this.fileCount, this.undone] = [name, origin, fileCount, undone];
    this.counted = undone;
  }

  /** As History should hold it, were the app killed now. */
  get record(): CleanupRecord | null {
    const { counted, undone, hasEnded } = this;
    if (!counted) return null;
    if (undone) return { ...counted, interrupted: undone.interrupted || !hasEnded };
    return { ...counted, itemsFailed: this.failures.length, interrupted: !hasEnded };
  }

  /** Files that were not tried because the owner stopped it, or declined the system's dialog. */
  get untouchedCount(): number {
    const triedCount = this.handled.length + this.failures.length + this.skippedCount;
    return this.hasEnded ? this.fileCount - triedCount : 0;
  }

  get hasDoneAnything(): boolean {
    return this.handled.length > 0 || this.folderOutcomes.includes('ok');
  }

  /** `binnedMs` names the folder of a move to the bin. */
  begin({ items, transfer, index }: Plan, binnedMs: number | null): void {
    this.binnedMs = binnedMs;
    this.transfer = transfer;
    this.fileCount = items.length + this.failures.length;
    this.internal = index.volumes.find(volume => volume.isPrimary);
    const asked = OPERATIONS[this.name].recordedAs;
    const gainsRoom = transfer?.routes.some(
      ({ item, prefix }) => item.folder.volume.isPrimary && this.crossesInternal(item, prefix),
    );
    if (asked && gainsRoom !== false)
      this.counted = { ...emptyRecord(nanoid(), this.now()), source: this.origin, asked, binnedMs };
  }

  add(step: OperationStep, itemsById: ReadonlyMap<number, PlanItem>): void {
    const renamedIds = new Set(step.renamedIds);
    const recorded: PlanItem[] = [];
    step.outcomes.forEach((outcome, at) => {
      const [item, absolutePath] = [itemsById.get(step.ids[at] ?? -1), step.arrivedPaths[at]];
      if (!item) return;
      if (outcome !== 'ok') return this.refuse([item], outcome);
      this.handled.push(item);
      this.bytes += item.sizeBytes;
      if (!this.transfer || this.crossesInternal(item, absolutePath ?? ''))
        recorded.push(item.countedAs ?? item);
      if (absolutePath) this.arrivals.push({ absolutePath, item });
      if (absolutePath && renamedIds.has(item.id)) this.renames.push({ absolutePath, item });
    });
    this.isListingOutdated ||= step.isListingOutdated;
    this.lostKeptCopyCount += step.keptCopiesLost;
    this.lostDateCount += step.datesLost;
    this.wasDeclined = step.declined;
    if (!this.counted) return;
    this.counted = withFiles(this.counted, recorded, this.undone ? -1 : 1);
    if (!this.undone) this.counted.finishedAt = new Date(this.now()).toISOString();
  }

  refuse(items: readonly PlanItem[], outcome: Failure['outcome']): void {
    if (outcome === 'nameTaken' && this.transfer?.onClash === 'skip')
      this.skippedCount += items.length;
    else items.forEach(item => this.failures.push({ item, outcome }));
  }

  /** An Undo knows a file by its size and date too, and a card may have rounded or refused that date. */
  noteArrivalsIn({ byId }: FileIndex): void {
    for (const arrival of this.transfer ? this.arrivals : []) {
      const { sizeBytes, modifiedMs } = byId[arrival.item.id] ?? arrival.item;
      if (modifiedMs !== arrival.item.modifiedMs)
        arrival.originalModifiedMs = arrival.item.modifiedMs ?? undefined;
      if (sizeBytes !== arrival.item.sizeBytes || modifiedMs !== arrival.item.modifiedMs)
        arrival.item = { ...arrival.item, sizeBytes, modifiedMs };
    }
  }

  /** Whether the file leaves internal storage for this path, or comes to it. */
  private crossesInternal(item: PlanItem, absolutePath: string): boolean {
    return item.folder.volume.isPrimary !== absolutePath.startsWith(`${this.internal?.root}/`);
  }
}
