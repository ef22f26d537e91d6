import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { RECORD_KINDS, type CleanupRecord } from '../../history/rules/CleanupRecord';
import { eachOf, sorted, type Work } from '../../work/rules/Work';
import type { BinEntry } from './BinEntry';

/** What is left in the bin of one move to it. */
export interface Cleanup {
  binnedMs: number;
  files: IndexedFile[];
  bytes: number;
  /** Null once History has forgotten it. */
  record: CleanupRecord | null;
}

const LONGEST_MOVE_MS = 10 * 60_000;

/** A record of 0.2.0 does not name its folder. That was made after the record before it ended, and before it did itself. */
function isOfOldRecord(
  { binnedMs }: Cleanup,
  record: CleanupRecord,
  before: CleanupRecord | undefined,
): boolean {
  const earliestMs = before
    ? Date.parse(before.finishedAt)
    : Date.parse(record.finishedAt) - LONGEST_MOVE_MS;
  return binnedMs > earliestMs && binnedMs <= Date.parse(record.finishedAt);
}

/** Newest first, as `records` are. */
export function* cleanupsOf(
  entries: readonly BinEntry[],
  records: readonly CleanupRecord[],
): Work<Cleanup[]> {
  const byMs = new Map<number, Cleanup>();
  yield* eachOf(entries, ({ file, modifiedMs }) => {
    const binnedMs = modifiedMs ?? 0;
    const cleanup = byMs.get(binnedMs) ?? { binnedMs, files: [], bytes: 0, record: null };
    byMs.set(binnedMs, cleanup);
    cleanup.files.push(file);
    cleanup.bytes += file.sizeBytes;
  });
  const cleanups = yield* sorted([...byMs.values()], (a, b) => b.binnedMs - a.binnedMs);
  for (const [at, record] of records.entries()) {
    if (!RECORD_KINDS[record.asked].isInBin) continue;
    const cleanup =
      record.binnedMs === null
        ? cleanups.find(each => !each.record && isOfOldRecord(each, record, records[at + 1]))
        : byMs.get(record.binnedMs);
    if (cleanup) cleanup.record = record;
    if (record.binnedMs === null) yield;
  }
  return cleanups;
}
