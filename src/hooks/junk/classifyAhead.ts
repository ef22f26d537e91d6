import { inSlices } from '../fileIndex/inSlices';
import type { Criteria } from '../fileIndex/rules/Criteria';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import { PAUSE, type Work } from '../fileIndex/rules/Work';
import { FindingsBuilder } from './rules/FindingsBuilder';

/**
 * Classifies the files that are `known` while the engine looks for changes, which is most of a scan. The result takes the
 * refreshed index, and has only what came and went left to do.
 */
export function classifyAhead(
  known: FileIndex | null,
  criteria: Criteria,
  nextTask: () => Promise<unknown>,
): (index: FileIndex) => Promise<FindingsBuilder> {
  const early = new FindingsBuilder(criteria);
  const wasSynced = known?.folders.map(folder => folder.isSynced) ?? [];
  function* work(): Work<void> {
    if (!known) return;
    yield PAUSE;
    yield* early.addFiles(known);
    yield* early.sortRows();
  }
  const isReady = inSlices(work(), nextTask).then(
    () => true,
    () => false,
  );
  return async index => {
    // A row carries the cautions of its folder.
    const stands =
      (await isReady) &&
      index.indexId === known?.indexId &&
      wasSynced.every((isSynced, id) => index.folders[id]?.isSynced === isSynced);
    const builder = stands ? early : new FindingsBuilder(criteria);
    await inSlices(builder.addFiles(index), nextTask);
    await inSlices(builder.close(index.present.files), nextTask);
    return builder;
  };
}
