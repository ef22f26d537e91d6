import type { Outcome } from 'storage-module';
import type { AppThunk } from '../app/RootState';
import { cleanupRecorded } from '../history/historySlice';
import { restoredWord } from '../language/useWording';
import type { OperationRun } from './OperationRun';
import { operationAdvanced, selectIsStopping } from './operationSlice';
import type { Plan, PlanItem } from './rules/Plan';
import { joinedRoutes, type Transfer } from './rules/Transfer';

/** It flushes by itself: redux-persist writes from a timer, and Android stops timers while the app is out of sight. */
export function saveRecord({ record }: OperationRun): AppThunk<Promise<void>> {
  return (dispatch, _, { savedData }) => {
    if (record) dispatch(cleanupRecorded(record));
    return savedData.flush();
  };
}

/** Renames the one folder, or lets the empty ones follow. A run that did not get through leaves those that would stay behind. */
function workOnFolders(run: OperationRun, transfer: Transfer): AppThunk<Promise<Outcome[]>> {
  return async (_, getState, { services: { storage } }) => {
    const { routes, folders, renamedFolder } = transfer;
    if (selectIsStopping(getState())) return [];
    if (renamedFolder)
      return [await storage.renameFolder(renamedFolder.from.id, renamedFolder.name)];
    if (routes.length > 0 && run.handled.length === 0) return [];
    const carried = folders.filter(({ staysBehind }) => !staysBehind || run.failures.length === 0);
    return storage.carryFolders(
      carried.map(({ from, prefix, staysBehind }) => ({
        id: staysBehind ? null : from.id,
        prefix,
      })),
    );
  };
}

/** The step loop of every operation. */
export function workInSteps(run: OperationRun, plan: Plan): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const { index, items, folderIds, transfer } = plan;
    const itemsById = new Map<number, PlanItem>();
    items.forEach(item => itemsById.set(item.id, item));
    const options = {
      atMs: run.binnedMs ?? 0,
      keepsBoth: transfer?.onClash === 'keepBoth',
      restoredWord: await dispatch(restoredWord()),
    };
    await storage.beginOperation(index.indexId, transfer ? [] : items, run.name, options);
    if (transfer) await storage.addRoutes(joinedRoutes(transfer.routes));
    for (let done = false; !done && !selectIsStopping(getState());) {
      const step = await storage.continueOperation();
      run.add(step, itemsById);
      if (step.ids.length > 0) dispatch(saveRecord(run));
      dispatch(operationAdvanced({ checked: step.checked, bytes: run.bytes }));
      done = step.done;
    }
    if (transfer) run.folderOutcomes = await dispatch(workOnFolders(run, transfer));
    await storage.finishOperation(folderIds);
  };
}
