import pickBy from 'lodash/pickBy';
import sumBy from 'lodash/sumBy';
import * as v from 'valibot';
import type { Tally } from '../fileIndex/rules/Tally';
import { isFields, soundFields } from '../saving/SavedFormat';
import {
  emptyRecord,
  RECORD_KINDS,
  type RecordKind,
  type CleanupRecord,
  type Totals,
} from './rules/CleanupRecord';
import { ORIGINS } from './rules/Origin';

const amount = v.pipe(v.number(), v.integer(), v.minValue(0));
const tally = v.object({ count: amount, bytes: amount });

const totals = v.record(v.string(), v.unknown());

const schemas = {
  id: v.string(),
  finishedAt: v.pipe(v.string(), v.isoTimestamp()),
  source: v.picklist(ORIGINS),
  asked: v.picklist(Object.keys(RECORD_KINDS) as RecordKind[]),
  itemsDeleted: amount,
  itemsFailed: amount,
  bytesFreed: amount,
  bytesOnCards: amount,
  bytesReturned: amount,
  itemsRestored: amount,
  itemsMoved: amount,
  bytesMoved: amount,
  byReason: totals,
  bySource: totals,
  byCategory: totals,
  binnedMs: v.nullable(amount),
  interrupted: v.boolean(),
};

/** Null for a record without its id or its time. Any other bad field costs only itself. */
export function readRecord(saved: unknown, onDamage: () => void): CleanupRecord | null {
  const fields = soundFields(schemas, isFields(saved) ? saved : {}, onDamage);
  if (fields.id === undefined || fields.finishedAt === undefined) return null;
  function soundTotals(lines: Record<string, unknown> = {}): Totals {
    const sound = pickBy(lines, total => v.is(tally, total)) as Totals;
    if (Object.keys(sound).length < Object.keys(lines).length) onDamage();
    return sound;
  }
  const [byReason, byCategory] = [soundTotals(fields.byReason), soundTotals(fields.byCategory)];
  const deleted = fields.itemsMoved ? [] : [byReason, byCategory].flatMap(Object.values<Tally>);
  return {
    ...emptyRecord(fields.id, 0),
    itemsDeleted: sumBy(deleted, 'count'),
    bytesFreed: sumBy(deleted, 'bytes'),
    interrupted: false,
    ...fields,
    byReason,
    bySource: soundTotals(fields.bySource),
    byCategory,
  };
}
