import { nanoid } from '@reduxjs/toolkit';
import type { OperationName, OperationStep, Outcome } from 'storage-module';
import { emptyRecord, withFiles, type CleanupRecord } from '../history/CleanupRecord';
import type { Origin } from '../history/rules/Origin';
import type { FileAtPlace } from './rules/FileAtPlace';
import { OPERATIONS } from './rules/operations';
import type { PlanItem } from './rules/Plan';

export interface Failure {
  item: PlanItem;
  outcome: Exclude<Outcome, 'ok'>;
}

/** What has become of an operation's files so far. */
export class OperationRun {
  /** The files that were deleted or moved. */
  readonly handled: PlanItem[] = [];
  /** Where the moved ones went. */
  readonly arrivals: FileAtPlace[] = [];
  readonly failures: Failure[] = [];
  bytes = 0;
  renamedCount = 0;
  /** Deleted copies whose kept copy vanished or changed while the system's dialog was open. */
  lostKeptCopyCount = 0;
  wasDeclined = false;
  hasEnded = false;
  /** Why it did not end. */
  failureCause: string | null = null;
  /** A file was not as listed. */
  isListingOutdated = false;
  private counted: CleanupRecord | null;

  /** With `undone` it is an Undo, and takes its files out of that record instead of making its own. */
  constructor(
    readonly name: OperationName,
    readonly origin: Origin,
    readonly fileCount: number,
    private readonly now: () => number,
    private readonly undone: CleanupRecord | null = null,
  ) {
    const asked = OPERATIONS[name].recordedAs;
    this.counted = undone ?? (asked && { ...emptyRecord(nanoid(), now()), source: origin, asked });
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
    return this.hasEnded ? this.fileCount - this.handled.length - this.failures.length : 0;
  }

  add(step: OperationStep, itemsById: ReadonlyMap<number, PlanItem>): void {
    const handledBefore = this.handled.length;
    step.outcomes.forEach((outcome, at) => {
      const [item, absolutePath] = [itemsById.get(step.ids[at] ?? -1), step.arrivedPaths[at]];
      if (!item) return;
      if (outcome !== 'ok') return this.refuse([item], outcome);
      this.handled.push(item);
      this.bytes += item.sizeBytes;
      if (absolutePath) this.arrivals.push({ absolutePath, item });
    });
    this.isListingOutdated ||= step.isListingOutdated;
    this.renamedCount += step.renamed;
    this.lostKeptCopyCount += step.keptCopiesLost;
    this.wasDeclined = step.declined;
    if (!this.counted) return;
    this.counted = withFiles(this.counted, this.handled.slice(handledBefore), this.undone ? -1 : 1);
    if (!this.undone) this.counted.finishedAt = new Date(this.now()).toISOString();
  }

  refuse(items: readonly PlanItem[], outcome: Failure['outcome']): void {
    items.forEach(item => this.failures.push({ item, outcome }));
  }
}
