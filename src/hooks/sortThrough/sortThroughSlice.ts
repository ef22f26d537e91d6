import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import { shallowEqual } from 'react-redux';
import { indexDropped } from '../fileIndex/indexSlice';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { isSelected, NO_SELECTION, withTicks, type Selection } from '../selection/rules/Selection';
import { selectionLeft, selectionReducer, ticksSet, type Tab } from '../selection/selectionReducer';

/** What the owner has decided in one tab. It goes by file, so that no list of the tab asks about a file twice. */
export interface Decisions {
  /** In the order in which they were decided. */
  ids: readonly number[];
  /** It loses a file when the selection does, unless the selection ends only because its page was left. */
  discarded: Selection;
}

export type SortThroughState = Record<Tab, Decisions>;

export const fileDecided = createAction<{ tab: Tab; file: IndexedFile; isDiscarded: boolean }>(
  'sortThrough/decided',
);
export const decisionsTakenBack = createAction<{ tab: Tab; files: readonly IndexedFile[] }>(
  'sortThrough/takenBack',
);

const NONE: Decisions = { ids: [], discarded: NO_SELECTION };
const initialState: SortThroughState = { clean: NONE, files: NONE, bin: NONE };

function decisionsReducer(tab: Tab, state: Decisions, action: UnknownAction): Decisions {
  if (fileDecided.match(action) && action.payload.tab === tab) {
    const { file, isDiscarded } = action.payload;
    return {
      ids: [...state.ids, file.id],
      discarded: withTicks(state.discarded, [file], isDiscarded),
    };
  }
  if (decisionsTakenBack.match(action) && action.payload.tab === tab) {
    const takenBack = withTicks(NO_SELECTION, action.payload.files, true);
    return { ...state, ids: state.ids.filter(id => !isSelected(takenBack, { id })) };
  }
  if (selectionLeft.match(action) || (ticksSet.match(action) && action.payload.isTicked))
    return state;
  const discarded = selectionReducer(tab, state.discarded, action);
  return discarded === state.discarded ? state : { ...state, discarded };
}

export function sortThroughReducer(state = initialState, action: UnknownAction): SortThroughState {
  if (indexDropped.match(action)) return initialState;
  const next = mapValues(state, (decisions, tab) =>
    decisionsReducer(tab as Tab, decisions, action),
  );
  return shallowEqual(next, state) ? state : next;
}
