import type { AppThunk } from '../app/RootState';
import { selectIsKeepListInDoubt } from '../keepList/keepListSlice';
import { obtainPhotoLocations } from '../permissions/permissionsSlice';
import { waitForLock } from '../work/lock';
import { OperationRun, type EndedRun, type Hindrance, type Request } from './OperationRun';
import { operationEnded, operationStarted, selectIsStopping } from './operationSlice';
import { planAfresh, type PlanIn, type PlannedIn } from './planAfresh';
import {
  hasSheet,
  rowOf,
  type ConfirmedOperation,
  type OperationName,
} from './rules/operationTable';
import { planOf, type Plan, type Planned } from './rules/Plan';
import type { FolderRoute, Route } from './rules/Route';
import { runOperation } from './runOperation';
import { isPhotoOrVideo } from './transfer/rules/nameParts';

/** No file goes then, so that folders and companions stay together. */
function hindranceOf(
  name: OperationName,
  { routes }: Planned,
): AppThunk<Promise<Hindrance | null>> {
  return async (dispatch, getState) => {
    const { movesKeepEntries, keepsSource } = rowOf(name);
    if (movesKeepEntries && selectIsKeepListInDoubt(getState())) return 'keepListUnread';
    // A copy without its location would pass the comparison, since Android blanks it in every read. A rename reads no byte.
    const readsMedia = ({ item: { kind, folder }, prefix }: Route): boolean =>
      isPhotoOrVideo(kind) && (keepsSource || !prefix.startsWith(`${folder.volume.root}/`));
    const lacksLocations = routes?.some(readsMedia) && !(await dispatch(obtainPhotoLocations()));
    return lacksLocations ? 'photoLocations' : null;
  };
}

/** The dates are read first, since a folder gets a new one with each file that leaves it. */
function withFolderDates({ index, planned }: PlannedIn): AppThunk<Promise<FolderRoute[]>> {
  return async (_, __, { services: { storage } }) => {
    const { folders = [] } = planned;
    if (!planned.routes || folders.length === 0) return [...folders];
    const ids = folders.map(({ from }) => from.id);
    const dates = await storage.readFolderDates(index.indexId, ids);
    return folders.map((each, at) => ({
      ...each,
      modifiedMs: each.modifiedMs ?? dates[at] ?? null,
    }));
  };
}

/**
 * Carries out an operation that needs no confirm sheet. It waits for the lock, and only then plans, unless `fresh` was
 * planned from the index that is current then. It resolves to null if another operation is under way.
 */
export function startOperation(
  request: Request<Exclude<OperationName, ConfirmedOperation>>,
  planIn: PlanIn,
  fresh?: PlannedIn,
): AppThunk<Promise<EndedRun | null>> {
  return async (dispatch, getState, { services: { now } }) => {
    const { phase } = getState().operation;
    if (phase === 'running' || phase === 'confirming') return null;
    const { name, origin, fileCount } = request;
    const run = new OperationRun(request, now);
    if (hasSheet(name)) dispatch(operationStarted({ name, fileCount }));

    async function makePlan(): Promise<Plan> {
      const isFresh = fresh && fresh.index === getState().fileIndex.index;
      const { index, planned } = isFresh ? fresh : await dispatch(planAfresh(planIn));
      run.hindrance = await dispatch(hindranceOf(name, planned));
      if (run.hindrance) return planOf(index, { origin, items: [] });
      run.refuse(planned.missing ?? [], index.access.allFiles ? 'missing' : 'unreachable');
      run.refuse(planned.clashing ?? [], 'nameTaken');
      run.skippedCount = planned.skippedCount ?? 0;
      const folders = await dispatch(withFolderDates({ index, planned }));
      return planOf(index, { ...planned, origin, folders });
    }

    if (await dispatch(waitForLock('operation', () => selectIsStopping(getState())))) {
      await dispatch(runOperation(run, makePlan));
    } else {
      run.hasEnded = true;
      dispatch(operationEnded({ run, freeSpace: [] }));
    }
    return run;
  };
}
