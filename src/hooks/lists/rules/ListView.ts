import { startsDescending, type FileSet, type Order } from '../../fileIndex/rules/FileSet';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { summaryOf } from '../../fileIndex/rules/ListSummary';
import { filtered, type Work } from '../../work/rules/Work';
import { filtersOffered, NO_FILTERS, testOf, type Filters, type OfferedFilters } from './Filters';
import { monthsOf, type Month } from './Period';
import { search } from './search';

/** What a list shows of its files, and in which order. */
export interface ListView extends Filters {
  order: Order;
  isDescending: boolean;
  search: string;
}

export function viewBy(order: Order): ListView {
  return { order, isDescending: startsDescending(order), search: '', ...NO_FILTERS };
}

export interface Shown<File> {
  view: ListView;
  files: readonly File[];
  bytes: number;
  /** Also those that the search and the filters hide. */
  allFiles: readonly File[];
  offered: OfferedFilters;
  /** Empty unless sorted by date. */
  months: Month<File>[];
}

export function* show<File extends IndexedFile>(
  set: FileSet<File>,
  view: ListView,
  nowMs: number,
): Work<Shown<File>> {
  const allFiles = yield* set.inOrder(view.order);
  const summary = yield* summaryOf(set.files);
  const offered = filtersOffered(summary);
  let files = allFiles;
  let { bytes } = summary;
  if (view.search.trim() !== '') ({ files, bytes } = yield* search(files, view.search));
  const test = testOf(view, offered, nowMs);
  if (test) {
    files = yield* filtered(files, test);
    ({ bytes } = yield* summaryOf(files));
  }
  if (view.isDescending !== startsDescending(view.order)) files = files.slice().reverse();
  const months = view.order === 'date' ? yield* monthsOf(files) : [];
  return { view, files, bytes, allFiles, offered, months };
}
