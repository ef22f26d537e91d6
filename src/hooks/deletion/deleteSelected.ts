import { nanoid } from '@reduxjs/toolkit';
import { refreshDevice } from '../device/deviceSlice';
import { emptyRecord, withOutcomes } from '../history/CleanupRecord';
import { cleanupRecorded } from '../history/historySlice';
import { engineFailed, filesGone, itemsUnticked } from '../junk/junkSlice';
import type { JunkItem } from '../junk/rules/JunkItem';
import { selectIsAccessLost } from '../junk/useScan';
import { readAccess } from '../permissions/permissionsSlice';
import type { AppThunk } from '../store/createStore';
import { messageOf } from '../store/messageOf';
import { retrySaving } from '../store/retrySaving';
import { planDeletion } from './DeletionPlan';
import {
  deletionAdvanced,
  deletionConfirmed,
  deletionEnded,
  deletionProposed,
  type Failure,
} from './deletionSlice';

export function proposeDeletion(): AppThunk<void> {
  return (dispatch, getState) => {
    const { junk } = getState();
    if (junk.phase !== 'review' || selectIsAccessLost(getState())) return;
    const plan = planDeletion(junk.results, junk.selection);
    if (plan.items.length > 0) dispatch(deletionProposed(plan));
  };
}

/** The files that a failure shows to be gone or changed. When two copies differ, either may be the one that changed. */
function idsGoneIn({ item: { id, keptId }, outcome }: Failure): number[] {
  if (outcome === 'missing' || outcome === 'changed') return [id];
  if (keptId === null || !outcome.startsWith('keptCopy')) return [];
  return outcome === 'keptCopyDifferent' ? [id, keptId] : [keptId];
}

/** The only way in which the app deletes files. */
export function deleteSelected(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage, now }, savedData }) => {
    const { deletion } = getState();
    // The phase moves on before anything is awaited, so a second tap finds nothing to confirm.
    if (deletion.phase !== 'confirming') return;
    dispatch(deletionConfirmed());
    const { scanId, items } = deletion.plan;
    const itemsById = new Map(items.map(item => [item.id, item]));
    const deleted: JunkItem[] = [];
    const failures: Failure[] = [];
    let lostKeptIds: number[] = [];
    let wasDeclined = false;
    let record = emptyRecord(nanoid(), now());

    function isStopping(): boolean {
      const state = getState().deletion;
      return state.phase === 'deleting' && state.isStopping;
    }

    async function deleteInSteps(): Promise<void> {
      await storage.beginDeletion(scanId, items);
      while (!isStopping()) {
        const step = await storage.continueDeletion();
        const { ids, outcomes, checked, done } = step;
        lostKeptIds = lostKeptIds.concat(step.lostKeptIds);
        wasDeclined = step.declined;
        const deletedBefore = deleted.length;
        outcomes.forEach((outcome, index) => {
          const item = itemsById.get(ids[index] ?? -1);
          if (item && outcome === 'ok') deleted.push(item);
          else if (item && outcome !== 'ok') failures.push({ item, outcome });
        });
        record = withOutcomes(record, deleted.slice(deletedBefore), failures.length, now());
        if (ids.length > 0) dispatch(cleanupRecorded(record));
        // redux-persist writes from a timer, and Android stops timers while the app is out of sight.
        savedData.flush();
        dispatch(deletionAdvanced({ checked, bytesFreed: record.bytesFreed }));
        if (done) return;
      }
    }

    storage.keepScreenOn(true);
    try {
      // On disk before the first file goes: if the app is killed, History still knows of this cleanup.
      dispatch(cleanupRecorded(record));
      await Promise.all([savedData.flush(), dispatch(readAccess())]);
      if (selectIsAccessLost(getState())) {
        items.forEach(item => failures.push({ item, outcome: 'unreachable' }));
      } else {
        await deleteInSteps();
      }
      record = { ...withOutcomes(record, [], failures.length, now()), interrupted: false };
      dispatch(cleanupRecorded(record));
      dispatch(itemsUnticked(failures.map(({ item }) => item)));
      const deletedIds = deleted.map(({ id }) => id);
      dispatch(filesGone(new Set(deletedIds.concat(failures.flatMap(idsGoneIn), lostKeptIds))));
    } catch (error) {
      dispatch(engineFailed(messageOf(error)));
    }
    storage.keepScreenOn(false);
    // On a full phone, this is the first moment at which there is room to save.
    await dispatch(retrySaving());
    const untouchedCount = record.interrupted ? 0 : items.length - deleted.length - failures.length;
    const lostKeptCount = lostKeptIds.length;
    dispatch(
      deletionEnded({ record, deleted, failures, untouchedCount, wasDeclined, lostKeptCount }),
    );
    await dispatch(refreshDevice());
  };
}
