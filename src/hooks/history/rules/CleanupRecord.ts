import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import { isBinned } from '../../fileIndex/rules/binPlace';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { sumOf, type Tally } from '../../fileIndex/rules/Tally';
import type { Origin } from './Origin';
import { OTHER, sourceKeyOf } from './sourceKey';

/** A `move` is one off internal storage. */
export const ASKED = ['delete', 'bin', 'move'] as const;

export type Totals = Readonly<Record<string, Tally>>;

/** With this many lines for its reasons, and as many for its sources, a year of records stays under a megabyte. */
const MOST_LINES = 10;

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
  /** By Clean's reason, or else by the kind of file. */
  byReason: Totals;
  bySource: Totals;
  /** In place of those two, in the records of 0.2.0 and before. */
  byCategory: Totals;
  /** Names the folder in the bin that its files went to. */
  binnedMs: number | null;
  /** True while an operation on it is under way, so it stays true if the app is killed. */
  interrupted: boolean;
}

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
    byReason: {},
    bySource: {},
    byCategory: {},
    binnedMs: null,
    interrupted: true,
  };
}

export function isEmptyRecord(record: CleanupRecord): boolean {
  return record.itemsDeleted + record.itemsMoved + record.itemsFailed === 0;
}

/** A file as a record counts it. */
export interface Counted extends IndexedFile {
  readonly reason?: string;
}

function counted(
  before: Totals,
  files: readonly Counted[],
  keyOf: (file: Counted) => string,
  sign: 1 | -1,
): Totals {
  const after = { ...before };
  for (const file of files) {
    const key = keyOf(file);
    const { count = 0, bytes = 0 } = after[key] ?? {};
    after[key] = { count: count + sign, bytes: bytes + sign * file.sizeBytes };
  }
  return pickBy(after, total => total.count > 0);
}

/** With these files counted in, or for an Undo counted out. */
export function withFiles(
  record: CleanupRecord,
  files: readonly Counted[],
  sign: 1 | -1,
): CleanupRecord {
  const reasonOf = (file: Counted): string =>
    file.reason ?? (isBinned(file) ? 'binned' : file.kind);
  const byReason = counted(record.byReason, files, reasonOf, sign);
  const { count, bytes } = sumOf(Object.values(byReason));
  return {
    ...record,
    byReason,
    bySource: counted(record.bySource, files, sourceKeyOf, sign),
    [record.asked === 'delete' ? 'itemsDeleted' : 'itemsMoved']: count,
    [record.asked === 'bin' ? 'bytesMoved' : 'bytesFreed']: bytes,
  };
}

function shortened(all: Totals): Totals {
  const { [OTHER]: other, ...named } = all;
  const lines = sortBy(Object.entries(named), ([, total]) => -total.bytes);
  if (Object.keys(all).length <= MOST_LINES) return all;
  const rest = lines.splice(MOST_LINES - 1).map(([, total]) => total);
  return { ...Object.fromEntries(lines), [OTHER]: sumOf(other ? [other, ...rest] : rest) };
}

/** As it is saved: its smallest lines are joined. */
export const withFewLines = (record: CleanupRecord): CleanupRecord => ({
  ...record,
  byReason: shortened(record.byReason),
  bySource: shortened(record.bySource),
});
