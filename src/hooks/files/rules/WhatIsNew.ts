import { DAY_MS } from '../../fileIndex/rules/dates';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import type { Source } from '../../fileIndex/rules/Source';
import { countIn, emptyTally, sumOf, type Tally } from '../../fileIndex/rules/Tally';
import type { CleanupRecord } from '../../history/rules/CleanupRecord';
import { eachOf, type Work } from '../../work/rules/Work';
import { isNew, RECENT_DAYS } from './Scope';

export interface Since {
  sinceMs: number;
  /** Otherwise it is seven days ago. */
  isLastCleanup: boolean;
}

export interface WhatIsNew extends Since, Tally {
  /** Largest first. */
  sources: (Tally & { source: Source })[];
}

/**
 * Only a cleanup in Clean counts: a file that is deleted in Files, or an emptied bin, leaves the others as new as they were.
 * A run in which nothing went is none, and nor is one that a wrong clock has put in the future.
 */
export function sinceOf(records: readonly CleanupRecord[], nowMs: number): Since {
  const times = records
    .filter(record => record.source === 'clean' && record.itemsDeleted + record.itemsMoved > 0)
    .map(record => Date.parse(record.finishedAt))
    .filter(ms => ms <= nowMs);
  return times.length > 0
    ? { sinceMs: Math.max(...times), isLastCleanup: true }
    : { sinceMs: nowMs - RECENT_DAYS * DAY_MS, isLastCleanup: false };
}

/** By the files' own dates, so it needs no memory of an earlier listing. */
export function* whatIsNew(files: readonly IndexedFile[], since: Since): Work<WhatIsNew> {
  const byKey = new Map<string, WhatIsNew['sources'][number]>();
  yield* eachOf(files, file => {
    if (!isNew(file, since.sinceMs)) return;
    const { source } = file.folder;
    const total = byKey.get(source.key) ?? { ...emptyTally(), source };
    byKey.set(source.key, total);
    countIn(total, file);
  });
  const sources = [...byKey.values()].sort((a, b) => b.bytes - a.bytes);
  return { ...since, ...sumOf(sources), sources };
}
