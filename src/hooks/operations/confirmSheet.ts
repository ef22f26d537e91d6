import difference from 'lodash/difference';
import type { AppThunk } from '../app/RootState';
import { selectIndex } from '../fileIndex/indexSlice';
import { noteFavourites } from '../fileIndex/noteFavourites';
import { asRestored, isBinned } from '../fileIndex/rules/binPlace';
import type { FileIndex } from '../fileIndex/rules/FileIndex';
import { selectKeepList } from '../keepList/keepListSlice';
import type { KeepList } from '../keepList/rules/KeepList';
import { ticksSet } from '../selection/selectionReducer';
import { inSlices } from '../work/inSlices';
import { releaseLock, takeLock, waitForLock } from '../work/lock';
import { answerWithin, SYSTEM_PATIENCE_MS } from '../work/within';
import { OperationRun } from './OperationRun';
import { operationStarted, planProposed, sheetClosed } from './operationSlice';
import { CAUTION } from './rules/cautions';
import { withEvidenceStaying } from './rules/evidence';
import { findIn } from './rules/FileAtPlace';
import { rowOf, type ConfirmedOperation } from './rules/operationTable';
import { planOf, type Plan, type PlanItem, type Proposal } from './rules/Plan';
import { runOperation } from './runOperation';

/** It leaves out what cannot go. A binned file whose own place is on the Keep list is named as kept. */
function planFor<Item extends PlanItem>(
  index: FileIndex,
  proposal: Proposal<Item>,
  list: KeepList,
  newFavourites: readonly Item[] = [],
): Plan {
  const marked = (item: Item): Item =>
    isBinned(item) && list.has(asRestored(item))
      ? { ...item, cautions: item.cautions | CAUTION.onKeepList }
      : item;
  const wanted =
    newFavourites.length > 0 ? difference(proposal.items, newFavourites) : proposal.items;
  const items = withEvidenceStaying(wanted);
  return planOf(index, {
    ...proposal,
    items: list.entries.length > 0 ? items.map(marked) : items,
    leftOut: { withEvidence: wanted.length - items.length, favourites: newFavourites.length },
  });
}

/** Shows the sheet at once, and then takes out the files that have become favourites since they were listed. */
function propose<Item extends PlanItem>(
  index: FileIndex,
  proposal: Proposal<Item>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage } }) => {
    const list = selectKeepList(getState());
    const plan = planFor(index, proposal, list);
    dispatch(planProposed({ plan, isReadingFavourites: true }));
    const shown = getState().operation;
    // If the system does not answer, the favourites of the listing hold.
    const ids = await answerWithin(SYSTEM_PATIENCE_MS, storage.readFavourites(index.indexId));
    if (getState().operation !== shown) return;
    const newIds = new Set(ids?.filter(id => !index.favouriteIds.has(id)));
    const files = newIds.size > 0 ? proposal.items.filter(({ id }) => newIds.has(id)) : [];
    if (ids) dispatch(noteFavourites(ids));
    if (files.length > 0 && proposal.origin !== 'safety')
      dispatch(ticksSet({ tab: proposal.origin, files, isTicked: false }));
    dispatch(
      planProposed({
        plan: files.length > 0 ? planFor(index, proposal, list, files) : plan,
        isReadingFavourites: false,
      }),
    );
  };
}

/** It holds the lock, so that nothing changes under its plan. It does not open while files are being read. */
export function openConfirmSheet<Item extends PlanItem>(proposal: Proposal<Item>): AppThunk<void> {
  return (dispatch, getState) => {
    const index = selectIndex(getState());
    if (!index || proposal.items.length === 0 || getState().operation.phase !== 'idle') return;
    if (dispatch(takeLock('operation'))) dispatch(propose(index, proposal));
  };
}

/** Carries out the plan that was on the sheet at the tap, and no other. */
export function confirm(name: ConfirmedOperation): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { now }, nextChange }) => {
    const tapped = getState().operation;
    if (tapped.phase !== 'confirming') return;
    while (tapped.isReadingFavourites && getState().operation === tapped) await nextChange();
    const { operation } = getState();
    // From here the phase moves on before anything is awaited, so a second tap finds nothing to confirm.
    if (operation.phase !== 'confirming' || operation.plan !== tapped.plan) return;
    const { takes, isPossible } = rowOf(name);
    const { items } = operation.plan;
    if (items.length === 0 || isPossible?.(operation.plan) === false) return;
    const plan = takes ? { ...operation.plan, items: items.filter(takes) } : operation.plan;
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
      await dispatch(
        propose(index, {
          origin: 'bin',
          items: files.found,
          parts: [{ id: 'ownBin', subject: null, files: files.found }],
        }),
      );
    else dispatch(releaseLock());
  };
}
