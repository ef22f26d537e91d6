import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { indexDropped } from '../fileIndex/indexSlice';
import { jobCancelled } from '../work/workSlice';

export interface SimilarState {
  /** From a tap or a scan until Stop. Meanwhile the search follows every change by itself. */
  isWanted: boolean;
  /** What the candidates of the last whole search were worked out from. */
  searchedFor: readonly unknown[] | null;
}

export const searchWanted = createAction('similar/wanted');
export const searchEnded = createAction<readonly unknown[]>('similar/ended');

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
