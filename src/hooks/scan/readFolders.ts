import type { StorageModule } from 'storage-module';
import { DAY_MS } from '../fileIndex/rules/dates';
import { required } from '../fileIndex/rules/FileIndex';
import type { Folder } from '../fileIndex/rules/Folder';
import { ZIP_LIMITS } from '../fileIndex/rules/zipLimits';
import { inSlices } from '../work/inSlices';
import { filtered } from '../work/rules/Work';
import type { JobControl } from '../work/runJob';
import { isLastingFolder } from './rules/archives/unpackedFinder';
import type { Classified } from './rules/classify';
import { EMPTY_FOR_DAYS, emptyTrees } from './rules/emptyFolders/emptyTrees';
import type { Readings } from './rules/Readings';

// What a scan asks the engine about whole folders. A change to any file can change the answers, so it always asks anew.

/** `isWhole` is false if it was cancelled. */
export async function readUnpacked(
  storage: StorageModule,
  { index, rows }: Classified,
  control: JobControl,
): Promise<{ unpacked: Readings['unpacked']; bytesRead: number; isWhole: boolean }> {
  const ids = [...rows.unpackedArchive.values()].flatMap(set => set.files.map(row => row.id));
  const unpacked = new Map<number, { folder: Folder; fileIds: number[] }>();
  let [bytesRead, done] = [0, 0];
  if (ids.length > 0 && !control.isCancelled()) {
    const closed = await inSlices(
      filtered(index.folders, folder => !isLastingFolder(folder)),
      storage.nextTask,
    );
    await storage.findUnpacked(
      index.indexId,
      ids,
      closed.map(({ id }) => id),
      ZIP_LIMITS,
      batch => {
        batch.facts.forEach((found, at) => {
          const folder = index.folders[found?.folderId ?? -1];
          if (found && folder)
            unpacked.set(required(batch.ids[at]), { folder, fileIds: found.fileIds });
        });
        bytesRead += batch.bytesRead;
        done += batch.ids.length;
        if (!batch.done) control.report({ stage: 'archives', done, total: ids.length });
        return !control.isCancelled();
      },
    );
  }
  return { unpacked, bytesRead, isWhole: done === ids.length };
}

export async function readEmptyFolders(
  storage: StorageModule,
  { index, criteria }: Classified,
): Promise<Folder[]> {
  const trees = await inSlices(emptyTrees(index), storage.nextTask);
  const dates =
    trees.length > 0
      ? await storage.readEmptySince(
          index.indexId,
          trees.map(({ id }) => id),
        )
      : [];
  return trees.filter(
    (_, at) => (dates[at] ?? Infinity) < criteria.nowMs - EMPTY_FOR_DAYS * DAY_MS,
  );
}
