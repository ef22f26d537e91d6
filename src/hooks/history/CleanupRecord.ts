import sumBy from 'lodash/sumBy';
import * as v from 'valibot';
import { byCategory } from '../junk/rules/Findings';
import type { JunkItem } from '../junk/rules/JunkItem';

const amount = v.pipe(v.number(), v.integer(), v.minValue(0));

/** A cleanup as it is saved: totals only, never a file's name. */
export const cleanupRecordSchema = v.object({
  id: v.string(),
  finishedAt: v.pipe(v.string(), v.isoTimestamp()),
  itemsDeleted: amount,
  itemsFailed: amount,
  bytesFreed: amount,
  byCategory: v.object(byCategory(() => v.object({ count: amount, bytes: amount }))),
  /** True until the deletion has ended, so it stays true if the app is killed. */
  interrupted: v.boolean(),
});

export type CleanupRecord = v.InferOutput<typeof cleanupRecordSchema>;

export function emptyRecord(id: string, nowMs: number): CleanupRecord {
  return {
    id,
    finishedAt: new Date(nowMs).toISOString(),
    itemsDeleted: 0,
    itemsFailed: 0,
    bytesFreed: 0,
    byCategory: byCategory(() => ({ count: 0, bytes: 0 })),
    interrupted: true,
  };
}

export function withOutcomes(
  record: CleanupRecord,
  newlyDeleted: JunkItem[],
  itemsFailed: number,
  nowMs: number,
): CleanupRecord {
  return {
    ...record,
    finishedAt: new Date(nowMs).toISOString(),
    itemsDeleted: record.itemsDeleted + newlyDeleted.length,
    itemsFailed,
    bytesFreed: record.bytesFreed + sumBy(newlyDeleted, 'sizeBytes'),
    byCategory: byCategory(category => {
      const items = newlyDeleted.filter(item => item.category === category);
      const { count, bytes } = record.byCategory[category];
      return { count: count + items.length, bytes: bytes + sumBy(items, 'sizeBytes') };
    }),
  };
}
