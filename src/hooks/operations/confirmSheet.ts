import type { AppThunk } from '../app/RootState';
import { selectIndex } from '../fileIndex/indexSlice';
import { releaseLock, takeLock } from '../work/lock';
import { OperationRun } from './OperationRun';
import { operationStarted, planProposed, sheetClosed } from './operationSlice';
import type { ConfirmedOperation } from './rules/operations';
import { planOf, type PlanItem, type Proposal } from './rules/Plan';
import { runOperation } from './runOperation';

/** It holds the lock, so that nothing changes under its plan. It does not open while files are being read. */
export function openConfirmSheet<Item extends PlanItem>(proposal: Proposal<Item>): AppThunk<void> {
  return (dispatch, getState) => {
    const index = selectIndex(getState());
    if (!index || proposal.items.length === 0 || getState().operation.phase !== 'idle') return;
    if (dispatch(takeLock('operation'))) dispatch(planProposed(planOf(index, proposal)));
  };
}

/** Carries out the plan on the sheet. */
export function confirm(name: ConfirmedOperation): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { now } }) => {
    const { operation } = getState();
    // The phase moves on before anything is awaited, so a second tap finds nothing to confirm.
    if (operation.phase !== 'confirming') return;
    const { plan } = operation;
    if (name === 'bin' && plan.bin !== 'open') return;
    const run = new OperationRun(name, plan.origin, plan.items.length, now);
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
