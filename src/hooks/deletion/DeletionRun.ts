import type { DeletionStep, Outcome } from 'storage-module';
import { withOutcomes, type CleanupRecord } from '../history/CleanupRecord';
import type { DeletionPlan, PlanItem } from './rules/DeletionPlan';

export interface Failure {
  item: PlanItem;
  outcome: Exclude<Outcome, 'ok'>;
}

/** What has become of a plan's files so far. */
export class DeletionRun {
  readonly deleted: PlanItem[] = [];
  readonly failures: Failure[] = [];
  /** Also files that were only found to be missing or changed. */
  readonly goneIds = new Set<number>();
  /** Deleted copies whose kept copy vanished or changed while the system's dialog was open. */
  lostKeptCount = 0;
  wasDeclined = false;
  private readonly itemsById = new Map<number, PlanItem>();

  constructor(
    private readonly plan: DeletionPlan,
    public record: CleanupRecord,
  ) {
    plan.items.forEach(item => this.itemsById.set(item.id, item));
  }

  /** Files that were not tried because the owner stopped the deletion, or declined the system's dialog. */
  get untouchedCount(): number {
    if (this.record.interrupted) return 0;
    return this.plan.items.length - this.deleted.length - this.failures.length;
  }

  add(step: DeletionStep, nowMs: number): void {
    const deletedBefore = this.deleted.length;
    step.outcomes.forEach((outcome, at) => {
      const item = this.itemsById.get(step.ids[at] ?? -1);
      if (item && outcome === 'ok') this.deleted.push(item);
      else if (item && outcome !== 'ok') this.failures.push({ item, outcome });
    });
    step.goneIds.forEach(id => this.goneIds.add(id));
    this.lostKeptCount += step.keptCopiesLost;
    this.wasDeclined = step.declined;
    this.record = withOutcomes(
      this.record,
      this.deleted.slice(deletedBefore),
      this.failures.length,
      nowMs,
    );
  }

  refuseAll(outcome: Failure['outcome']): void {
    this.plan.items.forEach(item => this.failures.push({ item, outcome }));
  }

  end(nowMs: number): void {
    this.record = {
      ...withOutcomes(this.record, [], this.failures.length, nowMs),
      interrupted: false,
    };
  }
}
