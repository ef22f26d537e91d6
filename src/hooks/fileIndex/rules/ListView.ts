import sortedIndexBy from 'lodash/sortedIndexBy';
import moment from 'moment';
import { startsDescending, type FileSet, type Order } from './FileSet';
import type { IndexedFile } from './IndexedFile';
import { folded } from './names';
import { tallyOf } from './Tally';
import { eachOf, filtered, type Work } from './Work';

export const OLDER_THAN_MONTHS = [1, 6, 12, 24] as const;

/** What a list shows of its files, and in which order. */
export interface ListView {
  order: Order;
  isDescending: boolean;
  search: string;
  olderThanMonths: number | null;
}

export function viewBy(order: Order): ListView {
  return { order, isDescending: startsDescending(order), search: '', olderThanMonths: null };
}

/** The files from `start` up to `end` of those shown. `monthMs` is null for unknown dates. */
export interface Month {
  monthMs: number | null;
  start: number;
  end: number;
  bytes: number;
}

export interface Shown<File> {
  view: ListView;
  files: readonly File[];
  bytes: number;
  /** Empty unless sorted by date. */
  months: Month[];
}

/** Folded names by file id. Each list keeps its own, so that a keystroke only compares. */
export type FoldedNames = (string | undefined)[];

function* monthsOf(files: readonly IndexedFile[], isDescending: boolean): Work<Month[]> {
  const months: Month[] = [];
  const sign = isDescending ? -1 : 1;
  for (let start = 0; start < files.length;) {
    const dateMs = files[start]?.modifiedMs ?? null;
    const month = moment(dateMs ?? 0).startOf('month');
    const monthMs = dateMs === null ? null : month.valueOf();
    // The first date, in the list's direction, that lies outside this month.
    const beyondMs = isDescending
      ? (monthMs ?? 0) - 1
      : dateMs === null
        ? 1
        : month.add(1, 'month').valueOf();
    const end = sortedIndexBy<Pick<IndexedFile, 'modifiedMs'>>(
      files,
      { modifiedMs: beyondMs },
      file => sign * (file.modifiedMs ?? 0),
    );
    months.push({ monthMs, start, end, bytes: tallyOf(files.slice(start, end)).bytes });
    start = end;
    yield;
  }
  return months;
}

export function* show<File extends IndexedFile>(
  set: FileSet<File>,
  view: ListView,
  nowMs: number,
  names: FoldedNames = [],
): Work<Shown<File>> {
  let files = yield* set.inOrder(view.order);
  if (view.olderThanMonths !== null) {
    const beforeMs = moment(nowMs).subtract(view.olderThanMonths, 'months').valueOf();
    files = yield* filtered(files, file => file.modifiedMs !== null && file.modifiedMs < beforeMs);
  }
  for (const word of folded(view.search).split(/\s+/).filter(Boolean)) {
    files = yield* filtered(files, file => (names[file.id] ??= folded(file.name)).includes(word));
  }
  if (view.isDescending !== startsDescending(view.order)) files = files.slice().reverse();
  let bytes = 0;
  yield* eachOf(files, file => (bytes += file.sizeBytes));
  const months = view.order === 'date' ? yield* monthsOf(files, view.isDescending) : [];
  return { view, files, bytes, months };
}
