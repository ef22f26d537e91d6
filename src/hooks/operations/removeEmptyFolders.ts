import type { AppThunk } from '../app/RootState';
import { listFiles } from '../fileIndex/refreshIndex';
import type { Folder } from '../fileIndex/rules/Folder';
import { releaseLock, waitForLock } from '../work/lock';
import { messageOf } from '../work/messageOf';

/** Those that stayed have gained something since, or the system refused. */
export interface Removal {
  removedCount: number;
  failureCause: string | null;
}

/** A folder stays if anything in it has changed after `beforeMs`. */
export function removeEmptyFolders(
  indexId: string,
  folders: readonly Folder[],
  beforeMs = Number.MAX_SAFE_INTEGER,
): AppThunk<Promise<Removal>> {
  return async (dispatch, _, { services: { storage } }) => {
    await dispatch(waitForLock('operation', () => false));
    try {
      const ids = folders.map(({ id }) => id);
      const removed = await storage.removeEmptyFolders(indexId, ids, beforeMs);
      // A listing that fails says so itself.
      await dispatch(listFiles()).catch(() => {});
      return { removedCount: removed.length, failureCause: null };
    } catch (error) {
      return { removedCount: 0, failureCause: messageOf(error) };
    } finally {
      dispatch(releaseLock());
    }
  };
}
