import type { StorageModule } from 'storage-module';
import { inSlices } from '../work/inSlices';
import { filesWithIds, type FileIndex } from './rules/FileIndex';
import { withCompanions } from './rules/withCompanions';

/** Those of the files that have a companion. Null when the listing was cut short, so that any of them may. */
export async function findCompanions(
  storage: StorageModule,
  index: FileIndex,
  ids: readonly number[],
): Promise<ReadonlySet<number> | null> {
  if (index.status !== 'done') return null;
  const namesakes = filesWithIds(index, await storage.findNamesakes(index.indexId, ids));
  return inSlices(withCompanions(filesWithIds(index, ids), namesakes), storage.nextTask);
}
