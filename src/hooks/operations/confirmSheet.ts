import type { UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../app/RootState';
import { selectIndex } from '../fileIndex/indexSlice';
import { asRestored, isBinned } from '../fileIndex/rules/binPlace';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import { selectKeepList } from '../keepList/keepListSlice';
import type { KeepList } from '../keepList/rules/KeepList';
import { inSlices } from '../work/inSlices';
import { releaseLock, takeLock, waitForLock } from '../work/lock';
import { OperationRun } from './OperationRun';
import { operationStarted, planProposed, sheetClosed } from './operationSlice';
import { CAUTION } from './rules/cautions';
import { findIn } from './rules/FileAtPlace';
import type { ConfirmedOperation } from './rules/operations';
import { planOf, type PlanItem, type Proposal } from './rules/Plan';
import { runOperation } from './runOperation';

/** A binned file whose own place is on the Keep list is named as kept. */
function proposed<Item extends PlanItem>(
  index: FileIndex,
  proposal: Proposal<Item>,
  list: KeepList,
): UnknownAction {
  const marked = (item: Item): Item =>
    isBinned(item) && list.has(asRestored(item))
      ? { ...item, cautions: item.cautions | CAUTION.onKeepList }
      : item;
  const items = list.entries.length > 0 ? proposal.items.map(marked) : proposal.items;
  return planProposed(planOf(index, { ...proposal, items }));
}

/** It holds the lock, so that nothing changes under its plan. It does not open while files are being read. */
export function openConfirmSheet<Item extends PlanItem>(proposal: Proposal<Item>): AppThunk<void> {
  return (dispatch, getState) => {
    const index = selectIndex(getState());
    if (!index || proposal.items.length === 0 || getState().operation.phase !== 'idle') return;
    if (dispatch(takeLock('operation')))
      dispatch(proposed(index, proposal, selectKeepList(getState())));
  };
}

/** Carries out the plan on the sheet. */
export function confirm(name: ConfirmedOperation): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { now } }) => {
    const { operation } = getState();
    // The phase moves on before anything is awaited, so a second tap finds nothing to confirm.
    if (operation.phase !== 'confirming') return;
    if (name === 'bin' && operation.plan.bin !== 'open') return;
    const { items } = operation.plan;
    const plan =
      name === 'bin'
        ? { ...operation.plan, items: items.filter(item => !isBinned(item)) }
        : operation.plan;
    const run = new OperationRun({ name, origin: plan.origin, fileCount: plan.items.length }, now);
    dispatch(operationStarted({ name, fileCount: run.fileCount }));
    await dispatch(runOperation(run, async () => plan));
  };
}

/** Closes the confirm sheet or a summary. A running operation keeps its sheet. */
export function closeSheet(): AppThunk<void> {
  return (dispatch, getState) => {
    const holdsLock = getState().operation.phase === 'confirming';
    dispatch(sheetClosed());
    if (holdsLock) dispatch(releaseLock());
  };
}

/** From the summary of a move to the bin: asks whether to delete what it moved. */
export function freeWhatWasMoved(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const { operation } = getState();
    const isStillOpen = (): boolean => getState().operation === operation;
    if (
      operation.phase !== 'done' ||
      !(await dispatch(waitForLock('operation', () => !isStillOpen())))
    )
      return;
    const index = selectIndex(getState());
    const files =
      index && (await inSlices(findIn(index, operation.run.arrivals), storage.nextTask));
    if (index && files?.found.length && isStillOpen())
      dispatch(
        proposed(
          index,
          {
            origin: 'bin',
            items: files.found,
            parts: [{ id: 'ownBin', subject: null, files: files.found }],
          },
          selectKeepList(getState()),
        ),
      );
    else dispatch(releaseLock());
  };
}
