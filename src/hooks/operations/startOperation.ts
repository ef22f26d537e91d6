import type { AppThunk } from '../app/RootState';
import { listFiles } from '../fileIndex/refreshIndex';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import { obtainPhotoLocations } from '../permissions/permissionsSlice';
import { inSlices } from '../work/inSlices';
import { waitForLock } from '../work/lock';
import type { Work } from '../work/rules/Work';
import { wayBack } from './filing/rules/wayBack';
import { OperationRun, type Request } from './OperationRun';
import { operationEnded, operationStarted, selectIsStopping } from './operationSlice';
import { copiesPhotoOrVideo } from './rules/copiesPhotoOrVideo';
import { findIn, type FileAtPlace } from './rules/FileAtPlace';
import { OPERATIONS, type DirectOperation } from './rules/operations';
import { planOf, type Plan, type PlanItem, type Proposal } from './rules/Plan';
import { NO_TRANSFER, type PlannedTransfer } from './rules/Transfer';
import { runOperation } from './runOperation';

type Planned = Pick<Proposal, 'items' | 'transfer'> & { missing: readonly PlanItem[] };

/** Starts an operation that needs no confirm. It waits for the lock, and only then looks its files up in the index. */
function startOperation(
  request: Request<DirectOperation>,
  planIn: (index: FileIndex) => Work<Planned>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage, now } }) => {
    const { phase } = getState().operation;
    if (phase === 'running' || phase === 'confirming') return;
    const { name, origin, fileCount } = request;
    const run = new OperationRun(request, now);
    dispatch(operationStarted({ name, fileCount }));

    async function makePlan(): Promise<Plan> {
      const known = getState().fileIndex.index;
      const index = known?.status === 'done' ? known : await dispatch(listFiles());
      const { missing, ...planned } = await inSlices(planIn(index), storage.nextTask);
      // A copy without its location would pass the comparison, since Android blanks it in every read.
      // No file goes then, so that folders and companions stay together.
      if (planned.transfer && copiesPhotoOrVideo(name, planned.transfer)) {
        run.lacksPhotoLocations = !(await dispatch(obtainPhotoLocations()));
        if (run.lacksPhotoLocations)
          return planOf(index, { origin, items: [], transfer: NO_TRANSFER });
      }
      run.refuse(missing, index.access.allFiles ? 'missing' : 'unreachable');
      return planOf(index, { origin, ...planned });
    }

    if (await dispatch(waitForLock('operation', () => selectIsStopping(getState())))) {
      await dispatch(runOperation(run, makePlan));
    } else {
      run.hasEnded = true;
      dispatch(operationEnded({ run, freeSpace: [] }));
    }
  };
}

export function startRestore(
  files: readonly FileAtPlace[],
  request: Pick<Request, 'origin' | 'undone'>,
): AppThunk<Promise<void>> {
  if (files.length === 0) return async () => {};
  return startOperation(
    { ...request, name: 'restore', fileCount: files.length },
    function* (index) {
      const { found, missing } = yield* findIn(index, files);
      return { items: found, missing };
    },
  );
}

export function startTransfer(
  request: Request<DirectOperation>,
  planIn: (index: FileIndex) => Work<PlannedTransfer>,
): AppThunk<Promise<void>> {
  return startOperation(request, function* (index) {
    const { transfer, missing } = yield* planIn(index);
    return { items: transfer.routes.map(route => route.item), transfer, missing };
  });
}

/** Takes back the operation whose summary is open. */
export function undo(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { operation } = getState();
    if (operation.phase !== 'done') return;
    const { name, origin, arrivals, transfer, record: undone } = operation.run;
    const { undoneBy } = OPERATIONS[name];
    if (undoneBy === 'restore') await dispatch(startRestore(arrivals, { origin, undone }));
    if (undoneBy !== 'moveBack' || !transfer) return;
    const request = { name: undoneBy, origin, undone, fileCount: arrivals.length };
    await dispatch(startTransfer(request, index => wayBack(index, transfer, arrivals)));
  };
}
