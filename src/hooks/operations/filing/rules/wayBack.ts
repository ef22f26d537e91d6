import { presentFolders, type FileIndex } from '../../../fileIndex/rules/FileIndex';
import { caseless } from '../../../fileIndex/rules/names';
import { mapped, type Work } from '../../../work/rules/Work';
import { findIn, type FileAtPlace } from '../../rules/FileAtPlace';
import {
  NO_TRANSFER,
  prefixAfterRename,
  type PlannedTransfer,
  type Transfer,
} from '../../rules/Transfer';

/** Undoes `done`. Its files and folders are found by where they went. A folder that it merged into stays. */
export function* wayBack(
  index: FileIndex,
  done: Transfer,
  arrivals: readonly FileAtPlace[],
): Work<PlannedTransfer> {
  const present = presentFolders(index);
  if (done.renamedFolder) {
    const from = present.get(prefixAfterRename(done.renamedFolder));
    const renamedFolder = from ? { from, name: done.renamedFolder.from.name } : null;
    return { transfer: { ...NO_TRANSFER, renamedFolder }, missing: [] };
  }
  const { found, missing } = yield* findIn(index, arrivals);
  const originalDates = new Map(
    yield* mapped(arrivals, each => [each.item.id, each.originalModifiedMs] as const),
  );
  const routes = yield* mapped(found, item => {
    const { id, folder, name } = item.countedAs ?? item;
    const modifiedMs = originalDates.get(id);
    return { item, prefix: folder.prefix, name: name === item.name ? null : name, modifiedMs };
  });
  const there = done.folders.length > 0 ? [...present.values()] : [];
  const byKey = new Map(yield* mapped(there, folder => [caseless(folder.prefix), folder] as const));
  const folders = done.folders.flatMap(({ from: home, prefix, merges }) => {
    const from = present.get(prefix) ?? byKey.get(caseless(prefix));
    return from ? [{ from, prefix: home.prefix, staysBehind: merges, merges: false }] : [];
  });
  return { transfer: { ...NO_TRANSFER, routes, folders, onClash: 'keepBoth' }, missing };
}
