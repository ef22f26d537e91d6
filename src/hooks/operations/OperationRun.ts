import { nanoid } from '@reduxjs/toolkit';
import type { OperationStep, Outcome } from 'storage-module';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import {
  emptyRecord,
  shareOf,
  withShares,
  type CleanupRecord,
  type Share,
} from '../history/rules/CleanupRecord';
import type { Origin } from '../history/rules/Origin';
import type { KeepEntry } from '../keepList/rules/KeepList';
import type { FileAtPlace } from './rules/FileAtPlace';
import { rowOf, type OperationName } from './rules/operationTable';
import { isOnInternal, type Plan, type PlanItem } from './rules/Plan';

export interface Failure {
  item: PlanItem;
  outcome: Exclude<Outcome, 'ok'>;
}

/** What an Undo takes over from the operation that it takes back. */
export interface Undone {
  id: string;
  /** The Undo takes its files out of this record, instead of making its own. */
  record: CleanupRecord | null;
  keepEntries: readonly KeepEntry[];
}

export interface Request<Name extends OperationName = OperationName> {
  name: Name;
  origin: Origin;
  fileCount: number;
  undone?: Undone;
}

/** Why an operation did not start. */
export type Hindrance = 'photoLocations' | 'keepListUnread' | 'keepListUnsaved';

/** What has become of an operation's files so far. */
export class OperationRun {
  /** Of its note too. */
  readonly id = nanoid();
  readonly name: OperationName;
  readonly origin: Origin;
  readonly undone: Undone | null;
  /** The files that were deleted, moved or copied. */
  readonly handled: PlanItem[] = [];
  /** Where they went. Each `item` still has the folder and the name that it had. */
  readonly arrivals: FileAtPlace[] = [];
  /** Those of them whose name, or whose folder's, was taken. */
  readonly renames: FileAtPlace[] = [];
  readonly failures: Failure[] = [];
  /** Null until it has begun. */
  plan: Plan | null = null;
  /** Of those of the plan's folders that it got to. */
  folderOutcomes: Outcome[] = [];
  /** The Keep list as it was at the start. */
  keepEntries: readonly KeepEntry[] = [];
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
  hindrance: Hindrance | null = null;
  hasEnded = false;
  /** Why it did not end. */
  failureCause: string | null = null;
  /** A file was not as listed. */
  isListingOutdated = false;
  private counted: CleanupRecord | null;
  private readonly itemsById = new Map<number, PlanItem>();
  private readonly renamedIds = new Set<number>();

  constructor(
    { name, origin, fileCount, undone }: Request,
    private readonly now: () => number,
  ) {
    [this.name, this.origin, this.fileCount] = [name, origin, fileCount];
    this.undone = undone ?? null;
    this.counted = undone?.record ?? null;
  }

  /** As History should hold it, were the app killed now. */
  get record(): CleanupRecord | null {
    const { counted, undone, hasEnded } = this;
    if (!counted) return null;
    if (undone) return { ...counted, interrupted: counted.interrupted || !hasEnded };
    return { ...counted, itemsFailed: this.failures.length, interrupted: !hasEnded };
  }

  /** Files that were not tried because the owner stopped it, or declined the system's dialog. */
  get untouchedCount(): number {
    const triedCount = this.handled.length + this.failures.length + this.skippedCount;
    return this.hasEnded && !this.hindrance ? this.fileCount - triedCount : 0;
  }

  get hasDoneAnything(): boolean {
    return this.handled.length > 0 || this.folderOutcomes.includes('ok');
  }

  /** No file was left where it was. */
  get hasTakenAllFiles(): boolean {
    return this.hasEnded && !this.hindrance && this.handled.length === this.fileCount;
  }

  /** `binnedMs` names the folder of a move to the bin. */
  begin(plan: Plan, binnedMs: number | null): void {
    const { items, routes } = plan;
    [this.plan, this.binnedMs] = [plan, binnedMs];
    this.fileCount = items.length + this.failures.length + this.skippedCount;
    items.forEach(item => this.itemsById.set(item.id, item));
    routes.forEach(({ item, isRenamed }) => isRenamed && this.renamedIds.add(item.id));
    const { recordedAs: asked, counts } = rowOf(this.name);
    if (asked && (!counts || routes.some(({ item, prefix }) => this.counts(item, prefix))))
      this.counted = { ...emptyRecord(this.id, this.now()), source: this.origin, asked, binnedMs };
  }

  /** What its record is to hold of a file that goes to, or below, `absolutePath`, if anything. */
  shareOf(item: PlanItem, absolutePath: string | null): Share | null {
    return this.counted && this.counts(item, absolutePath) ? shareOf(item.countedAs ?? item) : null;
  }

  add(step: OperationStep): void {
    step.renamedIds.forEach(id => this.renamedIds.add(id));
    const shares: Share[] = [];
    step.outcomes.forEach((outcome, at) => {
      const item = this.itemsById.get(step.ids[at] ?? -1);
      if (!item) return;
      if (outcome !== 'ok') return this.refuse([item], outcome);
      const absolutePath = step.arrivedPaths[at] ?? null;
      const share = this.shareOf(item, absolutePath);
      this.handled.push(item);
      this.bytes += item.sizeBytes;
      if (share) shares.push(share);
      if (!absolutePath) return;
      this.arrivals.push({ absolutePath, item });
      if (this.renamedIds.has(item.id)) this.renames.push({ absolutePath, item });
    });
    this.isListingOutdated ||= step.isListingOutdated;
    this.lostKeptCopyCount += step.keptCopiesLost;
    this.lostDateCount += step.datesLost;
    this.wasDeclined = step.declined;
    if (!this.counted) return;
    this.counted = withShares(this.counted, shares, this.undone ? -1 : 1);
    if (!this.undone) this.counted.finishedAt = new Date(this.now()).toISOString();
  }

  refuse(items: readonly PlanItem[], outcome: Failure['outcome']): void {
    items.forEach(item => this.failures.push({ item, outcome }));
  }

  /** An Undo knows a file by its size and date too, and a card may have rounded or refused that date. */
  noteArrivalsIn({ byId }: FileIndex): void {
    for (const arrival of this.plan?.routes.length ? this.arrivals : []) {
      const { item } = arrival;
      const { sizeBytes, modifiedMs } = byId[item.keptCopyId ?? item.id] ?? item;
      if (modifiedMs !== item.modifiedMs) arrival.originalModifiedMs = item.modifiedMs ?? undefined;
      if (sizeBytes !== item.sizeBytes || modifiedMs !== item.modifiedMs)
        arrival.item = { ...item, sizeBytes, modifiedMs };
    }
  }

  private counts(item: PlanItem, absolutePath: string | null): boolean {
    const { counts } = rowOf(this.name);
    return !counts || counts(item, !!this.plan && isOnInternal(this.plan, absolutePath ?? ''));
  }
}

/** As a summary sees it. */
export type EndedRun = Readonly<
  Omit<OperationRun, 'begin' | 'add' | 'refuse' | 'shareOf' | 'noteArrivalsIn'>
>;
