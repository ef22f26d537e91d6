import pickBy from 'lodash/pickBy';
import sumBy from 'lodash/sumBy';
import * as v from 'valibot';
import { sumOf, type Tally } from '../fileIndex/rules/Tally';
import { isFields, soundFields } from '../saving/SavedFormat';
import { ORIGINS, type Origin } from './rules/Origin';

/** A `move` is one off internal storage. */
const ASKED = ['delete', 'bin', 'move'] as const;

/** A cleanup as it is saved: totals only, never a file's name. */
export interface CleanupRecord {
  id: string;
  finishedAt: string;
  source: Origin;
  /** What the owner asked for, whatever came of it. */
  asked: (typeof ASKED)[number];
  itemsDeleted: number;
  itemsFailed: number;
  /** By a deletion, or on internal storage by a move off it. */
  bytesFreed: number;
  /** To the bin, or off internal storage. */
  itemsMoved: number;
  /** To the bin, which frees nothing. */
  bytesMoved: number;
  /** Only the categories that it has. */
  byCategory: Readonly<Record<string, Tally>>;
  /** True while an operation on it is under way, so it stays true if the app is killed. */
  interrupted: boolean;
}

const amount = v.pipe(v.number(), v.integer(), v.minValue(0));
const tally = v.object({ count: amount, bytes: amount });

const schemas = {
  id: v.string(),
  finishedAt: v.pipe(v.string(), v.isoTimestamp()),
  source: v.picklist(ORIGINS),
  asked: v.picklist(ASKED),
  itemsDeleted: amount,
  itemsFailed: amount,
  bytesFreed: amount,
  itemsMoved: amount,
  bytesMoved: amount,
  byCategory: v.record(v.string(), v.unknown()),
  interrupted: v.boolean(),
};

export function emptyRecord(id: string, nowMs: number): CleanupRecord {
  return {
    id,
    finishedAt: new Date(nowMs).toISOString(),
    source: 'clean',
    asked: 'delete',
    itemsDeleted: 0,
    itemsFailed: 0,
    bytesFreed: 0,
    itemsMoved: 0,
    bytesMoved: 0,
    byCategory: {},
    interrupted: true,
  };
}

export function isEmptyRecord(record: CleanupRecord): boolean {
  return record.itemsDeleted + record.itemsMoved + record.itemsFailed === 0;
}

/** Null for a record without its id or its time. Any other bad field costs only itself. */
export function readRecord(saved: unknown, onDamage: () => void): CleanupRecord | null {
  const fields = soundFields(schemas, isFields(saved) ? saved : {}, onDamage);
  if (fields.id === undefined || fields.finishedAt === undefined) return null;
  const byCategory: Record<string, Tally> = {};
  for (const [category, total] of Object.entries(fields.byCategory ?? {})) {
    if (v.is(tally, total)) byCategory[category] = total;
    else onDamage();
  }
  const totals = fields.itemsMoved ? [] : Object.values(byCategory);
  return {
    ...emptyRecord(fields.id, 0),
    itemsDeleted: sumBy(totals, 'count'),
    bytesFreed: sumBy(totals, 'bytes'),
    interrupted: false,
    ...fields,
    byCategory,
  };
}

/** With these files counted in, or for an Undo counted out. */
export function withFiles(
  record: CleanupRecord,
  items: readonly { category: string; sizeBytes: number }[],
  sign: 1 | -1,
): CleanupRecord {
  const totals = { ...record.byCategory };
  for (const { category, sizeBytes } of items) {
    const { count = 0, bytes = 0 } = totals[category] ?? {};
    totals[category] = { count: count + sign, bytes: bytes + sign * sizeBytes };
  }
  const byCategory = pickBy(totals, total => total.count > 0);
  const { count, bytes } = sumOf(Object.values(byCategory));
  return {
    ...record,
    byCategory,
    [record.asked === 'delete' ? 'itemsDeleted' : 'itemsMoved']: count,
    [record.asked === 'bin' ? 'bytesMoved' : 'bytesFreed']: bytes,
  };
}
