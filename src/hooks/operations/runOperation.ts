import type { VolumeUsage } from 'storage-module';
import type { AppThunk, RootState } from '../app/RootState';
import { binPlaceOf } from '../fileIndex/rules/binPlace';
import { recordsAmended } from '../history/historySlice';
import { RECORD_KINDS } from '../history/rules/CleanupRecord';
import type { Follower } from '../keepList/rules/Follower';
import { accessCovers } from '../permissions/accessRules';
import { readAccess } from '../permissions/permissionsSlice';
import { retrySaving } from '../saving/retrySaving';
import { PATIENCE_MS } from '../saving/SavedValue';
import { ticksSet } from '../selection/selectionReducer';
import { releaseLock } from '../work/lock';
import { messageOf } from '../work/messageOf';
import { answerWithin } from '../work/within';
import { followersOfPlan, mendKeepList, protectDestinations } from './followKeepEntries';
import { readNotes, writeNote } from './notes/noteActions';
import type { OperationRun } from './OperationRun';
import { operationEnded, type FreeSpace } from './operationSlice';
import { rowOf } from './rules/operationTable';
import type { Plan } from './rules/Plan';
import { takeInChanges } from './takeInChanges';
import { saveRecord, workInSteps } from './workInSteps';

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

/** A time that names no earlier move to the bin, whatever the clock says. */
function unusedMs({ fileIndex, history }: RootState, nowMs: number): number {
  const used = new Set([
    ...history.records.map(record => record.binnedMs),
    ...(fileIndex.index?.folders ?? []).flatMap(folder => binPlaceOf(folder)?.binnedMs ?? []),
  ]);
  let ms = Math.floor(nowMs);
  while (used.has(ms)) ms++;
  return ms;
}

/** The note, the record and the Keep list are on disk before the first file goes, so a kill costs none of them. */
function carryOut(
  run: OperationRun,
  plan: Plan,
  followers: readonly Follower[],
  volumesRead: Promise<unknown>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isNoted = await dispatch(writeNote(run, plan, followers));
    dispatch(protectDestinations(followers));
    const [access] = await Promise.all([
      dispatch(readAccess()),
      dispatch(saveRecord(run)),
      volumesRead,
    ]);
    if (!isNoted && followers.length > 0 && getState().saving.keepList.isUnsaved)
      run.hindrance = 'keepListUnsaved';
    else if (accessCovers(access, plan.index.access)) await dispatch(workInSteps(run, plan));
    else run.refuse(plan.items, 'unreachable');
    run.hasEnded = true;
    dispatch(saveRecord(run));
  };
}

/** Brings the ticks and the earlier records up to date, as the operation's row asks. */
function applyRow(run: OperationRun): AppThunk<void> {
  return (dispatch, getState) => {
    const { unticks, amends } = rowOf(run.name);
    const { origin: tab, plan, arrivals } = run;
    const files = unticks === 'handled' ? run.handled : run.failures.map(({ item }) => item);
    if (unticks && tab !== 'safety') dispatch(ticksSet({ tab, files, isTicked: false }));
    const others = getState().history.records.filter(({ id }) => id !== run.record?.id);
    const amended = plan && amends?.(others, { plan, arrivals });
    if (amended?.length) dispatch(recordsAmended(amended));
  };
}

/** The note stays where it is not yet known what became of every file. It is settled once that can be seen. */
function closeNote(run: OperationRun, followers: readonly Follower[]): AppThunk<Promise<unknown>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const { index, isInSyncWithEngine } = getState().fileIndex;
    const outcomes = [...run.failures.map(({ outcome }) => outcome), ...run.folderOutcomes];
    const hasLostVolume = run.plan?.index.volumes.length !== index?.volumes.length;
    if (!index || !isInSyncWithEngine || !run.hasEnded || outcomes.includes('unreachable'))
      return dispatch(readNotes());
    if (hasLostVolume && followers.length > 0) return dispatch(readNotes());
    const arrivedPaths = followers.length > 0 ? run.arrivals.map(each => each.absolutePath) : [];
    await dispatch(mendKeepList(followers, index, arrivedPaths));
    return storage.removeNote(run.id).catch(() => {});
  };
}

/** The only way in which the app changes a file or a folder. The caller has taken the lock, and this releases it. */
export function runOperation(
  run: OperationRun,
  makePlan: () => Promise<Plan>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage, now }, holdScreenOn }) => {
    const { recordedAs, summary } = rowOf(run.name);
    const before = answerWithin(PATIENCE_MS, storage.getVolumes());
    const releaseScreen = holdScreenOn();
    let followers: Follower[] = [];
    try {
      const plan = await makePlan();
      const goesToBin = recordedAs && RECORD_KINDS[recordedAs].isInBin;
      run.begin(plan, goesToBin ? unusedMs(getState(), now()) : null);
      followers = dispatch(followersOfPlan(run, plan));
      await dispatch(carryOut(run, plan, followers, before));
    } catch (error) {
      run.failureCause = messageOf(error);
    }
    dispatch(applyRow(run));
    // On a full phone, this is the first moment at which there is room to save.
    await Promise.all([dispatch(takeInChanges(run)), dispatch(retrySaving())]);
    await dispatch(closeNote(run, followers));
    releaseScreen();
    const { index, isInSyncWithEngine } = getState().fileIndex;
    if (index && index.indexId === run.plan?.index.indexId) run.noteArrivalsIn(index);
    const isMeasured = summary?.showsFreeSpace && run.record && isInSyncWithEngine;
    const freeSpace = isMeasured ? freeSpaceOf(run, (await before) ?? [], index?.usage ?? []) : [];
    dispatch(operationEnded({ run, freeSpace }));
    dispatch(releaseLock());
  };
}
