import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { rowsFound } from '../clean/cleanSlice';
import { indexChanged, indexDropped } from '../fileIndex/indexSlice';
import { ticksLost } from '../selection/lostTicksSlice';
import { selectedCount } from '../selection/rules/Selection';
import { TABS } from '../selection/selectionReducer';
import type { RootState } from './RootState';

const isNewListing = isAnyOf(indexChanged, indexDropped, rowsFound);

/** Notices the ticks that a listing takes away. What an operation does to them, its summary says. */
export const countLostTicks: Middleware = store => next => action => {
  const before: RootState = store.getState();
  const result = next(action);
  if (!isNewListing(action) || before.work.holder === 'operation') return result;
  const after: RootState = store.getState();
  for (const tab of TABS) {
    const [earlier, later] = [before[tab].selection, after[tab].selection];
    const count = earlier === later ? 0 : selectedCount(earlier) - selectedCount(later);
    if (count > 0) store.dispatch(ticksLost({ tab, count }));
  }
  return result;
};
