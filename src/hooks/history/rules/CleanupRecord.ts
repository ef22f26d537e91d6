import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { isBinned } from '../../fileIndex/rules/binPlace';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { sumOf, type Tally } from '../../fileIndex/rules/Tally';
import type { Origin } from './Origin';
import { OTHER, sourceKeyOf } from './sourceKey';

/** What a cleanup can have been, with the fields that count its files and its bytes. A `move` is one off internal storage. */
export const RECORD_KINDS = {
  delete: {
    count: 'itemsDeleted',
    bytes: 'bytesFreed',
    fate: 'deleted',
    isInBin: false,
    icon: 'check',
  },
  bin: {
    count: 'itemsMoved',
    bytes: 'bytesMoved',
    fate: 'moved',
    isInBin: true,
    icon: 'delete-restore',
  },
  move: { count: 'itemsMoved', bytes: 'bytesFreed', fate: 'moved', isInBin: false, icon: 'sd' },
} as const;

export type RecordKind = keyof typeof RECORD_KINDS;

export type Totals = Readonly<Record<string, Tally>>;

/** With this many lines for its reasons, and as many for its sources, a year of records stays under a megabyte. */
const MOST_LINES = 10;

/** A cleanup as it is saved: totals only, never a file's name. */
export interface CleanupRecord {
  id: string;
  finishedAt: string;
  source: Origin;
  /** What the owner asked for, whatever came of it. */
  asked: RecordKind;
  itemsDeleted: number;
  itemsFailed: number;
  /** By a deletion, or on internal storage by a move off it. */
  bytesFreed: number;
  /** Of `bytesFreed`: what a deletion freed on other volumes than internal storage. */
  bytesOnCards: number;
  /** Of `bytesFreed`: what later moves onto internal storage have taken back of a move off it. */
  bytesReturned: number;
  /** Of a move to the bin: the files that were restored later. An Undo takes its files out of the record instead. */
  itemsRestored: number;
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
    bytesOnCards: 0,
    bytesReturned: 0,
    itemsRestored: 0,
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

/** A file, with the reason for which Clean offered it. */
export interface Counted extends IndexedFile {
  readonly reason?: string;
}

/** All that a record knows of one file. */
export interface Share {
  reason: string;
  source: string;
  sizeBytes: number;
  isOnCard: boolean;
}

export const shareOf = (file: Counted): Share => ({
  reason: file.reason ?? (isBinned(file) ? 'binned' : file.kind),
  source: sourceKeyOf(file),
  sizeBytes: file.sizeBytes,
  isOnCard: !file.folder.volume.isPrimary,
});

function counted(
  before: Totals,
  shares: readonly Share[],
  by: 'reason' | 'source',
  sign: 1 | -1,
): Totals {
  const after = { ...before };
  for (const share of shares) {
    const { count = 0, bytes = 0 } = after[share[by]] ?? {};
    after[share[by]] = { count: count + sign, bytes: bytes + sign * share.sizeBytes };
  }
  return pickBy(after, total => total.count > 0);
}

/** With these files counted in, or for an Undo counted out. */
export function withShares(
  record: CleanupRecord,
  shares: readonly Share[],
  sign: 1 | -1,
): CleanupRecord {
  const kind = RECORD_KINDS[record.asked];
  const byReason = counted(record.byReason, shares, 'reason', sign);
  const { count, bytes } = sumOf(Object.values(byReason));
  const cardBytes = sumBy(shares, each => (each.isOnCard && !kind.isInBin ? each.sizeBytes : 0));
  return {
    ...record,
    byReason,
    bySource: counted(record.bySource, shares, 'source', sign),
    bytesOnCards: record.bytesOnCards + sign * cardBytes,
    [kind.count]: count,
    [kind.bytes]: bytes,
  };
}

/** What is left of the room that it gained on internal storage. */
export const bytesGainedBy = ({ bytesFreed, bytesOnCards, bytesReturned }: CleanupRecord): number =>
  Math.max(bytesFreed - bytesOnCards - bytesReturned, 0);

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
