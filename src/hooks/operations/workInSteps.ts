import type { FolderTarget } from 'storage-module';
import type { AppThunk } from '../app/RootState';
import { cleanupRecorded } from '../history/historySlice';
import { restoredWord } from '../language/useWording';
import type { OperationRun } from './OperationRun';
import { operationAdvanced, selectIsStopping } from './operationSlice';
import { rowOf } from './rules/operationTable';
import type { Plan } from './rules/Plan';
import { joinedRoutes } from './rules/Route';

/** It flushes by itself: redux-persist writes from a timer, and Android stops timers while the app is out of sight. */
export function saveRecord({ record }: OperationRun): AppThunk<Promise<void>> {
  return (dispatch, _, { savedData }) => {
    if (record) dispatch(cleanupRecorded(record));
    return savedData.flush();
  };
}

/** None where no file got through. After a failure, none that would only be made at its destination. */
function foldersToTake({ handled, failures }: OperationRun, plan: Plan): FolderTarget[] {
  if (plan.items.length > 0 && handled.length === 0) return [];
  return plan.folders
    .filter(({ staysBehind }) => !staysBehind || failures.length === 0)
    .map(({ from, prefix, staysBehind, merges, modifiedMs }) => ({
      id: from.id,
      prefix,
      staysBehind,
      modifiedMs: merges ? null : modifiedMs,
    }));
}

/** The step loop of every operation. */
export function workInSteps(run: OperationRun, plan: Plan): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const { engine, terms } = rowOf(run.name);
    await storage.beginOperation(plan.index.indexId, plan.items, engine, {
      noteId: run.id,
      atMs: run.binnedMs ?? undefined,
      restoredWord: await dispatch(restoredWord()),
      ...terms,
      ...plan.terms,
    });
    await storage.addRoutes(joinedRoutes(plan.routes));
    for (let done = plan.items.length === 0; !done && !selectIsStopping(getState());) {
      const step = await storage.continueOperation();
      run.add(step);
      if (step.ids.length > 0) dispatch(saveRecord(run));
      dispatch(operationAdvanced({ checked: step.checked, bytes: run.bytes }));
      done = step.done;
    }
    if (!selectIsStopping(getState()))
      run.folderOutcomes = await storage.takeFolders(foldersToTake(run, plan));
    await storage.finishOperation();
  };
}
