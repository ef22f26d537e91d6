import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { selectionCleared, selectionLeft, ticksSet, type Tab } from './selectionReducer';

/** For each tab: how many ticks listings have taken away since its owner last changed its selection. */
export type LostTicks = Readonly<Record<Tab, number>>;

export const ticksLost = createAction<{ tab: Tab; count: number }>('selection/ticksLost');

export function lostTicksReducer(
  state: LostTicks = { clean: 0, files: 0, bin: 0 },
  action: UnknownAction,
): LostTicks {
  const withCount = (tab: Tab, count: number): LostTicks =>
    state[tab] === count ? state : { ...state, [tab]: count };
  if (ticksLost.match(action))
    return withCount(action.payload.tab, state[action.payload.tab] + action.payload.count);
  if (ticksSet.match(action) || selectionCleared.match(action))
    return withCount(action.payload.tab, 0);
  return selectionLeft.match(action) ? withCount(action.payload, 0) : state;
}
