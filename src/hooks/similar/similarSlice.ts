import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { indexDropped } from '../fileIndex/indexSlice';
import type { Assigned } from '../scan/rules/assignRows';
import { jobCancelled } from '../work/workSlice';

export interface SimilarState {
  /** From a tap or a scan until Stop. Meanwhile the search follows every change by itself. */
  isWanted: boolean;
  /** The duplicate groups of the scan that the last whole search followed. Each scan has its own. */
  searchedFor: Assigned['groups'] | null;
}

export const searchWanted = createAction('similar/wanted');
export const searchEnded = createAction<Assigned['groups']>('similar/ended');

export function similarReducer(
  state: SimilarState = { isWanted: false, searchedFor: null },
  action: UnknownAction,
): SimilarState {
  if (searchWanted.match(action)) return { isWanted: true, searchedFor: null };
  if (searchEnded.match(action)) return { ...state, searchedFor: action.payload };
  if (jobCancelled.match(action) && action.payload === 'similar')
    return { ...state, isWanted: false };
  return indexDropped.match(action) ? { ...state, searchedFor: null } : state;
}
