import type { AppThunk } from '../app/RootState';
import { listFiles } from '../fileIndex/refreshIndex';
import type { CleanupRecord } from '../history/CleanupRecord';
import type { Origin } from '../history/rules/Origin';
import { inSlices } from '../work/inSlices';
import { waitForLock } from '../work/lock';
import { OperationRun } from './OperationRun';
import { operationEnded, operationStarted, selectIsStopping } from './operationSlice';
import { findIn, type FileAtPlace } from './rules/FileAtPlace';
import { OPERATIONS, type DirectOperation } from './rules/operations';
import { planOf, type Plan } from './rules/Plan';
import { runOperation } from './runOperation';

/** Starts an operation that needs no confirm. It waits for the lock, and only then looks its files up in the index. */
export function startOperation(
  name: DirectOperation,
  origin: Origin,
  files: readonly FileAtPlace[],
  undone: CleanupRecord | null = null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage, now } }) => {
    const { phase } = getState().operation;
    if (phase === 'running' || phase === 'confirming' || files.length === 0) return;
    const run = new OperationRun(name, origin, files.length, now, undone);
    dispatch(operationStarted({ name, fileCount: run.fileCount }));

    async function makePlan(): Promise<Plan> {
      const known = getState().fileIndex.index;
      const index = known?.status === 'done' ? known : await dispatch(listFiles());
      const { found, missing } = await inSlices(findIn(index, files), storage.nextTask);
      run.refuse(missing, index.access.allFiles ? 'missing' : 'unreachable');
      return planOf(index, { origin, items: found });
    }

    if (await dispatch(waitForLock('operation', () => selectIsStopping(getState())))) {
      await dispatch(runOperation(run, makePlan));
    } else {
      run.hasEnded = true;
      dispatch(operationEnded({ run, freeSpace: [] }));
    }
  };
}

/** Takes back the operation whose summary is open. */
export function undo(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { operation } = getState();
    if (operation.phase !== 'done') return;
    const { name, origin, arrivals, record } = operation.run;
    const { undoneBy } = OPERATIONS[name];
    if (undoneBy) await dispatch(startOperation(undoneBy, origin, arrivals, record));
  };
}
