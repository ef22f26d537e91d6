import type { VolumeUsage } from 'storage-module';
import type { AppThunk } from '../app/RootState';
import { listFiles, listOwnChanges } from '../fileIndex/refreshIndex';
import { isPartOfMarker } from '../fileIndex/rules/Folder';
import { cleanupRecorded } from '../history/historySlice';
import { accessCovers } from '../permissions/accessRules';
import { readAccess } from '../permissions/permissionsSlice';
import { retrySaving } from '../saving/retrySaving';
import { PATIENCE_MS } from '../saving/SavedValue';
import { ticksSet } from '../selection/selectionReducer';
import { releaseLock } from '../work/lock';
import { messageOf } from '../work/messageOf';
import { answerWithin } from '../work/within';
import type { OperationRun } from './OperationRun';
import {
  operationAdvanced,
  operationEnded,
  selectIsStopping,
  type FreeSpace,
} from './operationSlice';
import { OPERATIONS } from './rules/operations';
import type { Plan, PlanItem } from './rules/Plan';

/** For each volume that lost a file. */
function freeSpaceOf(
  { handled }: OperationRun,
  before: VolumeUsage[],
  after: VolumeUsage[],
): FreeSpace[] {
  return after.flatMap(volume => {
    const beforeBytes = before.find(({ root }) => root === volume.root)?.freeBytes ?? null;
    const afterBytes = volume.freeBytes;
    if (beforeBytes === null || afterBytes === null) return [];
    return handled.some(item => item.folder.volume.root === volume.root)
      ? [{ volume, beforeBytes, afterBytes }]
      : [];
  });
}

/** It flushes by itself: redux-persist writes from a timer, and Android stops timers while the app is out of sight. */
function saveRecord({ record }: OperationRun): AppThunk<Promise<void>> {
  return (dispatch, _, { savedData }) => {
    if (record) dispatch(cleanupRecorded(record));
    return savedData.flush();
  };
}

function workInSteps(
  run: OperationRun,
  { index, items, folderIds }: Plan,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage, now } }) => {
    const itemsById = new Map<number, PlanItem>();
    items.forEach(item => itemsById.set(item.id, item));
    await storage.beginOperation(index.indexId, items, run.name, now());
    for (let done = false; !done && !selectIsStopping(getState());) {
      const step = await storage.continueOperation();
      run.add(step, itemsById);
      if (step.ids.length > 0) dispatch(saveRecord(run));
      dispatch(operationAdvanced({ checked: step.checked, bytes: run.bytes }));
      done = step.done;
    }
    await storage.finishOperation(folderIds);
  };
}

/** Tells the index, and through it every tab. Only a walk can tell what lies where a file was not as listed. */
function updateIndex(run: OperationRun): AppThunk<Promise<unknown>> {
  const needsWalk =
    !run.hasEnded ||
    run.isListingOutdated ||
    run.failures.some(({ outcome }) => outcome === 'stale') ||
    run.handled.some(isPartOfMarker);
  // A listing that fails says so itself.
  return dispatch => dispatch(needsWalk ? listFiles() : listOwnChanges()).catch(() => {});
}

/** The only way in which the app deletes or moves files. The caller has taken the lock, and this releases it. */
export function runOperation(
  run: OperationRun,
  makePlan: () => Promise<Plan>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const before = answerWithin(PATIENCE_MS, storage.getVolumes());
    storage.keepScreenOn(true);
    try {
      const plan = await makePlan();
      // The record is on disk before the first file goes: if the app is killed, History still knows.
      const [access] = await Promise.all([
        dispatch(readAccess()),
        dispatch(saveRecord(run)),
        before,
      ]);
      if (accessCovers(access, plan.index.access)) await dispatch(workInSteps(run, plan));
      else run.refuse(plan.items, 'unreachable');
      run.hasEnded = true;
      dispatch(saveRecord(run));
    } catch (error) {
      run.failureCause = messageOf(error);
    }
    if (run.origin !== 'safety' && OPERATIONS[run.name].needsConfirm) {
      const files = run.failures.map(({ item }) => item);
      dispatch(ticksSet({ tab: run.origin, files, isTicked: false }));
    }
    // On a full phone, this is the first moment at which there is room to save.
    await Promise.all([dispatch(updateIndex(run)), dispatch(retrySaving())]);
    storage.keepScreenOn(false);
    const after = getState().fileIndex.index?.usage;
    const isMeasured = OPERATIONS[run.name].freesRoom && getState().fileIndex.hasAllThatWasSent;
    const freeSpace = isMeasured ? freeSpaceOf(run, (await before) ?? [], after ?? []) : [];
    dispatch(operationEnded({ run, freeSpace }));
    dispatch(releaseLock());
  };
}
