import { nanoid } from '@reduxjs/toolkit';
import { refreshDevice } from '../device/deviceSlice';
import { emptyRecord, withOutcomes } from '../history/CleanupRecord';
import { cleanupRecorded } from '../history/historySlice';
import { engineFailed, itemsGone, itemsUnticked } from '../junk/junkSlice';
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

/** Rows whose file is gone leave the list. A refused row loses its tick, unless its owner only said "not now". */
function updateRows(deleted: JunkItem[], failures: Failure[]): AppThunk<void> {
  return dispatch => {
    const missing = failures.filter(({ outcome }) => outcome === 'missing');
    const refused = failures.filter(({ outcome }) => outcome !== 'declined');
    dispatch(itemsUnticked(refused.map(({ item }) => item)));
    dispatch(itemsGone(deleted.concat(missing.map(({ item }) => item))));
  };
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
    let record = emptyRecord(nanoid(), now());

    function isStopping(): boolean {
      const state = getState().deletion;
      return state.phase === 'deleting' && state.isStopping;
    }

    async function deleteInSteps(): Promise<void> {
      const targets = items.map(({ id, keptId }) => ({ id, keptId }));
      await storage.beginDeletion(scanId, targets);
      while (!isStopping()) {
        const { ids, outcomes, checked, done } = await storage.continueDeletion();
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
      dispatch(updateRows(deleted, failures));
    } catch (error) {
      dispatch(engineFailed(messageOf(error)));
    }
    storage.keepScreenOn(false);
    // On a full phone, this is the first moment at which there is room to save.
    await dispatch(retrySaving());
    const untouchedCount = record.interrupted ? 0 : items.length - deleted.length - failures.length;
    dispatch(deletionEnded({ record, deleted, failures, untouchedCount }));
    await dispatch(refreshDevice());
  };
}
