import type { VolumeUsage } from 'storage-module';
import type { AppThunk, RootState } from '../app/RootState';
import { listFiles, listOwnChanges } from '../fileIndex/refreshIndex';
import { binPlaceOf } from '../fileIndex/rules/binPlace';
import { isPartOfMarker } from '../fileIndex/rules/Folder';
import { absolutePathOf, isHidden } from '../fileIndex/rules/IndexedFile';
import { accessCovers } from '../permissions/accessRules';
import { readAccess } from '../permissions/permissionsSlice';
import { retrySaving } from '../saving/retrySaving';
import { PATIENCE_MS } from '../saving/SavedValue';
import { ticksSet } from '../selection/selectionReducer';
import { releaseLock } from '../work/lock';
import { messageOf } from '../work/messageOf';
import { answerWithin } from '../work/within';
import { keepAhead } from './keepAhead';
import type { OperationRun } from './OperationRun';
import { operationEnded, type FreeSpace } from './operationSlice';
import { OPERATIONS } from './rules/operations';
import type { Plan } from './rules/Plan';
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

function touchesMarker({ handled, arrivals, transfer }: OperationRun): boolean {
  const { folders = [], renamedFolder } = transfer ?? {};
  const names = renamedFolder ? [renamedFolder.from.name, renamedFolder.name] : [];
  return (
    handled.some(file => isHidden(file) && isPartOfMarker(absolutePathOf(file))) ||
    arrivals.some(({ absolutePath }) => transfer && isPartOfMarker(absolutePath)) ||
    folders.some(({ prefix }) => isPartOfMarker(prefix)) ||
    names.some(name => isPartOfMarker(`/${name}`))
  );
}

/** Tells the index, and through it every tab. Only a walk can tell what lies where a file was not as listed. */
function updateIndex(run: OperationRun): AppThunk<Promise<unknown>> {
  const needsWalk =
    !run.hasEnded ||
    run.isListingOutdated ||
    run.failures.some(({ outcome }) => outcome === 'stale') ||
    run.folderOutcomes.some(outcome => outcome !== 'ok' && outcome !== 'notMoved') ||
    touchesMarker(run);
  // A listing that fails says so itself.
  return dispatch => dispatch(needsWalk ? listFiles() : listOwnChanges()).catch(() => {});
}

/** The only way in which the app deletes or moves files. The caller has taken the lock, and this releases it. */
export function runOperation(
  run: OperationRun,
  makePlan: () => Promise<Plan>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage, now }, holdScreenOn }) => {
    const before = answerWithin(PATIENCE_MS, storage.getVolumes());
    const releaseScreen = holdScreenOn();
    const { indexId } = getState().fileIndex.index ?? {};
    let settleKeepList = (): void => {};
    try {
      const plan = await makePlan();
      run.begin(plan, run.name === 'bin' ? unusedMs(getState(), now()) : null);
      settleKeepList = dispatch(keepAhead(run));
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
    if (run.origin !== 'safety' && (OPERATIONS[run.name].needsConfirm || run.name === 'copy')) {
      const files = run.name === 'copy' ? run.handled : run.failures.map(({ item }) => item);
      dispatch(ticksSet({ tab: run.origin, files, isTicked: false }));
    }
    // On a full phone, this is the first moment at which there is room to save.
    await Promise.all([dispatch(updateIndex(run)), dispatch(retrySaving())]);
    releaseScreen();
    const { index, hasAllThatWasSent } = getState().fileIndex;
    if (index && index.indexId === indexId) run.noteArrivalsIn(index);
    settleKeepList();
    const isMeasured = OPERATIONS[run.name].freesRoom && run.record && hasAllThatWasSent;
    const freeSpace = isMeasured ? freeSpaceOf(run, (await before) ?? [], index?.usage ?? []) : [];
    dispatch(operationEnded({ run, freeSpace }));
    dispatch(releaseLock());
  };
}
