import type { DeletionAction, DeletionStep, Outcome } from 'storage-module';
import { withFiles, type CleanupRecord } from '../history/CleanupRecord';
import type { DeletionPlan, PlanItem } from './rules/DeletionPlan';

export interface Failure {
  item: PlanItem;
  outcome: Exclude<Outcome, 'ok'>;
}

/** What has become of a plan's files so far. */
export class DeletionRun {
  /** The files that were deleted, binned or restored. */
  readonly handled: PlanItem[] = [];
  /** For each of those: its id in the place to which it was moved, or -1. */
  readonly arrivedIds: number[] = [];
  readonly failures: Failure[] = [];
  /** Also files that were only found to be missing or changed. */
  readonly goneIds = new Set<number>();
  bytes = 0;
  renamedCount = 0;
  /** Deleted copies whose kept copy vanished or changed while the system's dialog was open. */
  lostKeptCount = 0;
  wasDeclined = false;
  hasEnded = false;
  private readonly itemsById = new Map<number, PlanItem>();

  /** A restore has no record of its own. As an Undo, it takes its files out of the record of their move. */
  constructor(
    private readonly plan: DeletionPlan,
    readonly action: DeletionAction,
    public record: CleanupRecord | null,
  ) {
    plan.items.forEach(item => this.itemsById.set(item.id, item));
  }

  /** Files that were not tried because the owner stopped the deletion, or declined the system's dialog. */
  get untouchedCount(): number {
    return this.hasEnded ? this.plan.items.length - this.handled.length - this.failures.length : 0;
  }

  add(step: DeletionStep, nowMs: number): void {
    const handledBefore = this.handled.length;
    step.outcomes.forEach((outcome, at) => {
      const item = this.itemsById.get(step.ids[at] ?? -1);
      if (item && outcome === 'ok') {
        this.handled.push(item);
        this.arrivedIds.push(step.arrivedIds[at] ?? -1);
        this.bytes += item.sizeBytes;
      } else if (item && outcome !== 'ok') this.failures.push({ item, outcome });
    });
    step.goneIds.forEach(id => this.goneIds.add(id));
    this.renamedCount += step.renamed;
    this.lostKeptCount += step.keptCopiesLost;
    this.wasDeclined = step.declined;
    this.record &&= withFiles(this.record, this.handled.slice(handledBefore), this.action);
    this.stamp(nowMs);
  }

  refuseAll(outcome: Failure['outcome']): void {
    this.plan.items.forEach(item => this.failures.push({ item, outcome }));
  }

  end(nowMs: number): void {
    this.hasEnded = true;
    this.stamp(nowMs);
  }

  private stamp(nowMs: number): void {
    if (!this.record || this.action === 'restore') return;
    const finishedAt = new Date(nowMs).toISOString();
    this.record = {
      ...this.record,
      finishedAt,
      itemsFailed: this.failures.length,
      interrupted: !this.hasEnded,
    };
  }
}
