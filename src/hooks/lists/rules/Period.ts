import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import type { Work } from '../../work/rules/Work';

export type Span = 'month' | 'day';

/** The files of one month or day. */
export interface Period<File> {
  span: Span;
  /** Null for unknown dates. */
  startMs: number | null;
  files: readonly File[];
}

export interface Month<File> extends Period<File> {
  days: Period<File>[];
}

type Dated = Pick<IndexedFile, 'modifiedMs'>;

/** From its first moment to the first of the next. Unknown dates count as 0. `Date` is many times quicker than moment. */
function boundsOf(dateMs: number | null, span: Span): [fromMs: number, toMs: number] {
  if (dateMs === null) return [0, 1];
  const date = new Date(dateMs);
  const [year, month, day] = [date.getFullYear(), date.getMonth(), date.getDate()];
  const startOf = (ahead: number): number =>
    (span === 'day' ? new Date(year, month, day + ahead) : new Date(year, month + ahead)).getTime();
  return [startOf(0), startOf(1)];
}

/** `files` are sorted by date, either way. */
function periodsOf<File extends Dated>(files: readonly File[], span: Span): Period<File>[] {
  const periods: Period<File>[] = [];
  for (let start = 0; start < files.length;) {
    const dateMs = files[start]?.modifiedMs ?? null;
    const [fromMs, toMs] = boundsOf(dateMs, span);
    // Halves the rest until the period's end is found.
    let [end, beyond] = [start + 1, files.length];
    while (end < beyond) {
      const middle = Math.floor((end + beyond) / 2);
      const middleMs = files[middle]?.modifiedMs ?? 0;
      if (middleMs >= fromMs && middleMs < toMs) end = middle + 1;
      else beyond = middle;
    }
    periods.push({
      span,
      startMs: dateMs === null ? null : fromMs,
      files: files.slice(start, end),
    });
    start = end;
  }
  return periods;
}

export function* monthsOf<File extends Dated>(files: readonly File[]): Work<Month<File>[]> {
  const months: Month<File>[] = [];
  for (const month of periodsOf(files, 'month')) {
    months.push({ ...month, days: month.startMs === null ? [] : periodsOf(month.files, 'day') });
    yield;
  }
  return months;
}
