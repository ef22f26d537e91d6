import type { AppThunk } from '../app/RootState';
import { listFiles } from '../fileIndex/refreshIndex';
import { DAY_MS } from '../fileIndex/rules/dates';
import type { Folder } from '../fileIndex/rules/Folder';
import { releaseLock, waitForLock } from '../work/lock';
import { messageOf } from '../work/messageOf';
import { EMPTY_FOR_DAYS } from './rules/emptyFolders/emptyTrees';

/** Those that stayed have gained something since, or the system refused. */
export interface Removal {
  removedCount: number;
  failureCause: string | null;
}

export function removeEmptyFolders(
  indexId: string,
  folders: readonly Folder[],
): AppThunk<Promise<Removal>> {
  return async (dispatch, _, { services: { storage, now } }) => {
    await dispatch(waitForLock('operation', () => false));
    try {
      const ids = folders.map(({ id }) => id);
      const removed = await storage.removeEmptyFolders(
        indexId,
        ids,
        now() - EMPTY_FOR_DAYS * DAY_MS,
      );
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
