import { nanoid } from '@reduxjs/toolkit';
import pick from 'lodash/pick';
import type { DeletionAction, VolumeUsage } from 'storage-module';
import { refreshDevice } from '../device/deviceSlice';
import { filesRestored, indexDropped } from '../fileIndex/indexSlice';
import { dropFiles, listArrivals, refreshIndex } from '../fileIndex/refreshIndex';
import { emptyRecord, type CleanupRecord } from '../history/CleanupRecord';
import { cleanupRecorded } from '../history/historySlice';
import { accessCovers } from '../permissions/accessRules';
import { readAccess } from '../permissions/permissionsSlice';
import { ticksSet } from '../selection/selectionReducer';
import type { AppThunk } from '../store/createStore';
import { messageOf } from '../store/messageOf';
import { retrySaving } from '../store/retrySaving';
import { PATIENCE_MS } from '../store/SavedValue';
import { within } from '../store/within';
import { DeletionRun } from './DeletionRun';
import {
  deletionAdvanced,
  deletionConfirmed,
  deletionEnded,
  type FreeSpace,
} from './deletionSlice';
import type { DeletionPlan } from './rules/DeletionPlan';

function measureVolumes(): AppThunk<Promise<VolumeUsage[]>> {
  return (_, __, { services }) =>
    within(PATIENCE_MS, services.storage.getVolumes(), []).catch(() => []);
}

/** For each volume that lost a file. */
function freeSpaceOf(
  { handled }: DeletionRun,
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

function deleteInSteps(
  { index, items, folderIds }: DeletionPlan,
  run: DeletionRun,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage, now }, savedData }) => {
    function isStopping(): boolean {
      const state = getState().deletion;
      return state.phase === 'deleting' && state.isStopping;
    }
    await storage.beginDeletion(index.indexId, items, run.action, now());
    for (let done = false; !done && !isStopping();) {
      const step = await storage.continueDeletion();
      run.add(step, now());
      if (step.ids.length > 0 && run.record) dispatch(cleanupRecorded(run.record));
      // redux-persist writes from a timer, and Android stops timers while the app is out of sight.
      savedData.flush();
      dispatch(deletionAdvanced({ checked: step.checked, bytes: run.bytes }));
      done = step.done;
    }
    await storage.finishDeletion(folderIds);
  };
}

/**
 * The only way in which the app deletes or moves files. It carries out the plan on the confirm sheet. `undone` is the
 * record of the move that a restore takes back.
 */
export function carryOutDeletion(
  action: DeletionAction = 'delete',
  undone: CleanupRecord | null = null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage, now }, savedData }) => {
    const { deletion } = getState();
    // The phase moves on before anything is awaited, so a second tap finds nothing to confirm.
    if (deletion.phase !== 'confirming') return;
    const { plan } = deletion;
    if (action === 'bin' && plan.bin !== 'open') return;
    dispatch(deletionConfirmed(action));
    const fresh = { ...emptyRecord(nanoid(), now()), source: plan.origin };
    const run = new DeletionRun(plan, action, action === 'restore' ? undone : fresh);
    const record = (): unknown => run.record && dispatch(cleanupRecorded(run.record));
    const before = dispatch(measureVolumes());

    storage.keepScreenOn(true);
    try {
      // On disk before the first file goes: if the app is killed, History still knows of this cleanup.
      record();
      const [access] = await Promise.all([dispatch(readAccess()), savedData.flush(), before]);
      if (accessCovers(access, plan.index.access)) await dispatch(deleteInSteps(plan, run));
      else run.refuseAll('unreachable');
      run.end(now());
      record();
      const refused = run.failures.map(({ item }) => item);
      if (plan.origin !== 'safety')
        dispatch(ticksSet({ tab: plan.origin, files: refused, isTicked: false }));
      await dispatch(dropFiles(run.goneIds));
      if (action !== 'delete' && run.handled.length > 0) await dispatch(listArrivals());
      if (action === 'restore' && run.handled.length > 0) dispatch(filesRestored());
    } catch (error) {
      dispatch(indexDropped(messageOf(error)));
    }
    storage.keepScreenOn(false);
    // On a full phone, this is the first moment at which there is room to save.
    const [after] = await Promise.all([dispatch(measureVolumes()), dispatch(retrySaving())]);
    const { lostKeptCount, failures, untouchedCount } = run;
    const freeSpace = action === 'delete' ? freeSpaceOf(run, await before, after) : [];
    const totals = pick(
      run,
      'action',
      'record',
      'handled',
      'arrivedIds',
      'bytes',
      'renamedCount',
      'hasEnded',
      'wasDeclined',
    );
    dispatch(deletionEnded({ ...totals, failures, lostKeptCount, untouchedCount, freeSpace }));
    // A file that changed left the index with the others, though it is still there.
    const hasChanges =
      lostKeptCount > 0 || failures.some(({ outcome }) => /^(changed|keptCopy)/.test(outcome));
    await Promise.all([dispatch(refreshDevice()), hasChanges && dispatch(refreshIndex())]);
  };
}
