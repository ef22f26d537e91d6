import type { StorageModule } from 'storage-module';
import { inSlices } from '../work/inSlices';
import { SYSTEM_PATIENCE_MS, within } from '../work/within';
import type { Classified } from './rules/classify';
import { daysBefore } from './rules/Criteria';
import { isOfInstalledApp } from './rules/forgotten/isOfInstalledApp';
import {
  FORGOTTEN_DAYS,
  treesOfOldFiles,
  type FolderTree,
} from './rules/forgotten/treesOfOldFiles';
import type { Readings } from './rules/Readings';

/** Those in which no folder has changed either, and whose app is not installed. */
async function forgottenAmong(
  storage: StorageModule,
  indexId: string,
  trees: readonly FolderTree[],
  beforeMs: number,
): Promise<FolderTree[]> {
  const ids = trees.flatMap(tree => tree.folders.map(folder => folder.id));
  const dates = ids.length > 0 ? await storage.readFolderDates(indexId, ids) : [];
  const changedIds = new Set(ids.filter((_, at) => (dates[at] ?? Infinity) >= beforeMs));
  const unchanged = trees.filter(tree => !tree.folders.some(({ id }) => changedIds.has(id)));
  if (unchanged.length === 0) return [];
  const list = await within(SYSTEM_PATIENCE_MS, storage.listApps(), false as const).catch(
    () => false as const,
  );
  // Without an answer, any of their apps may be installed.
  if (list === false) return [];
  const isInUse = isOfInstalledApp(list?.apps ?? []);
  return unchanged.filter(({ top }) => !isInUse(top));
}

/**
 * Finds the forgotten folders. An `earlier` verdict stands while its folder has gained no file: clearing a part of a
 * folder changes its date, and the rest must not vanish from the page for that.
 */
export async function readForgotten(
  storage: StorageModule,
  { index, criteria }: Classified,
  earlier: Readings['forgotten'],
): Promise<{ trees: FolderTree[]; verdicts: Readings['forgotten'] }> {
  const beforeMs = daysBefore(criteria.nowMs, FORGOTTEN_DAYS);
  const trees = await inSlices(treesOfOldFiles(index, beforeMs), storage.nextTask);
  const unjudged = trees.filter(({ top, files }) => {
    const heldIds = earlier.get(top.id);
    return heldIds === undefined || (heldIds !== null && files.some(({ id }) => !heldIds.has(id)));
  });
  const verdicts = new Map(earlier);
  for (const { top } of unjudged) verdicts.set(top.id, null);
  for (const { top, files } of await forgottenAmong(storage, index.indexId, unjudged, beforeMs))
    verdicts.set(top.id, new Set(files.map(file => file.id)));
  return { trees: trees.filter(({ top }) => verdicts.get(top.id)), verdicts };
}
