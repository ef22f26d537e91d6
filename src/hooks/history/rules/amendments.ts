import clamp from 'lodash/clamp';
import countBy from 'lodash/countBy';
import { binPlaceOf } from '../../fileIndex/rules/binPlace';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import type { CleanupRecord } from './CleanupRecord';

// What a later operation changes in earlier records. Each function returns only those that change.

/** `files` are as they lay in the bin. */
export function afterRestoring(
  records: readonly CleanupRecord[],
  files: readonly Pick<IndexedFile, 'folder'>[],
): CleanupRecord[] {
  const counts = countBy(files, ({ folder }) => binPlaceOf(folder)?.binnedMs);
  return records.flatMap(record => {
    const count = counts[record.binnedMs ?? -1];
    return count ? { ...record, itemsRestored: record.itemsRestored + count } : [];
  });
}

/** Bytes that come onto internal storage are set against the latest moves off it. An Undo passes them as a negative number. */
export function afterReturning(records: readonly CleanupRecord[], bytes: number): CleanupRecord[] {
  let rest = bytes;
  return records.flatMap(record => {
    const { asked, bytesFreed, bytesReturned } = record;
    const part = asked === 'move' ? clamp(rest, -bytesReturned, bytesFreed - bytesReturned) : 0;
    rest -= part;
    return part === 0 || bytes === 0 ? [] : { ...record, bytesReturned: bytesReturned + part };
  });
}
