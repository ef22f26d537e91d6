import type { Outcome } from 'storage-module';
import type { AppThunk } from '../app/RootState';
import { presentFolders } from '../fileIndex/rules/FileIndex';
import type { Folder } from '../fileIndex/rules/Folder';
import { folderRoute } from './rules/Route';
import { startOperation } from './startOperation';

/** Those that stayed have gained something since, or the system refused. */
export interface Removal {
  removedCount: number;
  failureCause: string | null;
}

export function makeFolder(parent: Folder, name: string): AppThunk<Promise<Outcome>> {
  return async dispatch => {
    const run = await dispatch(
      startOperation({ name: 'newFolder', origin: 'files', fileCount: 0 }, index => {
        const from = presentFolders(index).get(parent.prefix);
        return { items: [], folders: from ? [folderRoute(from, `${from.prefix}${name}/`)] : [] };
      }),
    );
    return run?.folderOutcomes[0] ?? (run?.plan?.folders.length === 0 ? 'missing' : 'system');
  };
}

/** A folder stays if it holds a file, or if anything in it has changed since `unchangedSinceMs`. */
export function removeEmptyFolders(
  folders: readonly Folder[],
  unchangedSinceMs?: number,
): AppThunk<Promise<Removal>> {
  return async dispatch => {
    const run = await dispatch(
      startOperation({ name: 'removeFolders', origin: 'files', fileCount: 0 }, index => ({
        items: [],
        folders: folders
          .flatMap(({ prefix }) => presentFolders(index).get(prefix) ?? [])
          .map(folder => folderRoute(folder)),
        terms: { unchangedSinceMs: unchangedSinceMs && Math.floor(unchangedSinceMs) },
      })),
    );
    return {
      removedCount: run?.folderOutcomes.filter(outcome => outcome === 'ok').length ?? 0,
      failureCause: run?.failureCause ?? null,
    };
  };
}
