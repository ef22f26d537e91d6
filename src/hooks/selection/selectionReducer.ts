import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { indexChanged, indexDropped } from '../fileIndex/indexSlice';
import { leftIn } from '../fileIndex/rules/IndexChange';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { entriesAdded } from '../keepList/keepListSlice';
import { NO_SELECTION, withTicks, type Selection } from './rules/Selection';

/** The tabs and pages that have a selection. Each keeps its own, in the part of the state with this name. */
export const TABS = ['clean', 'files', 'bin'] as const;

export type Tab = (typeof TABS)[number];

interface Ticks {
  tab: Tab;
  files: readonly IndexedFile[];
  isTicked: boolean;
  /** Protected files that a bulk selection passed over. */
  leftOutCount?: number;
}

export const ticksSet = createAction<Ticks>('selection/ticksSet');
/** `files` are those that were ticked. */
export const selectionCleared = createAction<Pick<Ticks, 'tab' | 'files'>>('selection/cleared');
/** Its page is being left. Unlike a clearing, that does not take back what Sort through discarded. */
export const selectionLeft = createAction<Tab>('selection/left');

export const endsSelection = (tab: Tab, action: UnknownAction): boolean =>
  (selectionCleared.match(action) && action.payload.tab === tab) ||
  (selectionLeft.match(action) && action.payload === tab) ||
  indexDropped.match(action);

export function selectionReducer(tab: Tab, selection: Selection, action: UnknownAction): Selection {
  if (ticksSet.match(action) && action.payload.tab === tab) {
    return withTicks(selection, action.payload.files, action.payload.isTicked);
  }
  if (selection === NO_SELECTION) return selection;
  if (indexChanged.match(action) && action.payload.change)
    return withTicks(selection, leftIn(action.payload.change), false);
  // A folder's entry also covers files that were ticked before, elsewhere on the list.
  if (entriesAdded.match(action)) return withTicks(selection, action.payload.files, false);
  return endsSelection(tab, action) ? NO_SELECTION : selection;
}
