import sortedIndexBy from 'lodash/sortedIndexBy';
import moment from 'moment';
import { startsDescending, type FileSet, type Order } from '../../fileIndex/rules/FileSet';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { eachOf, filtered, type Work } from '../../work/rules/Work';
import { search } from './search';

export const OLDER_THAN_MONTHS = [1, 6, 12, 24] as const;

export type Span = 'month' | 'day';

/** What a list shows of its files, and in which order. */
export interface ListView {
  order: Order;
  isDescending: boolean;
  search: string;
  olderThanMonths: number | null;
  /** What a header spans, when sorted by date. */
  span: Span;
}

export function viewBy(order: Order, span: Span = 'month'): ListView {
  return { order, isDescending: startsDescending(order), search: '', olderThanMonths: null, span };
}

/** `startMs` is null for unknown dates. */
export interface Period<File> {
  startMs: number | null;
  files: readonly File[];
}

export interface Shown<File> {
  view: ListView;
  files: readonly File[];
  bytes: number;
  /** Empty unless sorted by date. */
  periods: Period<File>[];
}

const bytesByList = new WeakMap<readonly IndexedFile[], number>();

function* bytesOf(files: readonly IndexedFile[]): Work<number> {
  let bytes = bytesByList.get(files) ?? 0;
  if (bytes === 0) yield* eachOf(files, file => (bytes += file.sizeBytes));
  bytesByList.set(files, bytes);
  return bytes;
}

function* periodsOf<File extends IndexedFile>(
  files: readonly File[],
  { isDescending, span }: ListView,
): Work<Period<File>[]> {
  const periods: Period<File>[] = [];
  const sign = isDescending ? -1 : 1;
  for (let start = 0; start < files.length;) {
    const dateMs = files[start]?.modifiedMs ?? null;
    const period = moment(dateMs ?? 0).startOf(span);
    const startMs = dateMs === null ? null : period.valueOf();
    // The first date, in the list's direction, that lies outside this period.
    const beyondMs = isDescending
      ? (startMs ?? 0) - 1
      : dateMs === null
        ? 1
        : period.add(1, span).valueOf();
    const end = sortedIndexBy<Pick<IndexedFile, 'modifiedMs'>>(
      files,
      { modifiedMs: beyondMs },
      file => sign * (file.modifiedMs ?? 0),
    );
    periods.push({ startMs, files: files.slice(start, end) });
    start = end;
    yield;
  }
  return periods;
}

export function* show<File extends IndexedFile>(
  set: FileSet<File>,
  view: ListView,
  nowMs: number,
): Work<Shown<File>> {
  let files = yield* set.inOrder(view.order);
  let bytes: number | null = null;
  if (view.search.trim() !== '') ({ files, bytes } = yield* search(files, view.search));
  if (view.olderThanMonths !== null) {
    const beforeMs = moment(nowMs).subtract(view.olderThanMonths, 'months').valueOf();
    files = yield* filtered(files, file => file.modifiedMs !== null && file.modifiedMs < beforeMs);
    bytes = null;
  }
  if (view.isDescending !== startsDescending(view.order)) files = files.slice().reverse();
  const periods = view.order === 'date' ? yield* periodsOf(files, view) : [];
  return { view, files, bytes: bytes ?? (yield* bytesOf(files)), periods };
}
