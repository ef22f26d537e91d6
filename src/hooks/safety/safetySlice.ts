import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../app/RootState';
import { indexChanged, indexDropped, selectIndex } from '../fileIndex/indexSlice';
import { isSameRevision } from '../fileIndex/rules/FileIndex';
import type { ReviewResults } from './runReview';

export interface SafetyState {
  /** Of the last review. They stay through the next, so that no flagged file loses its mark meanwhile. */
  results: ReviewResults | null;
  /** From the first review on, the results follow the index, also into a new one. */
  followsIndex: boolean;
}

export const reviewEnded = createAction<ReviewResults>('safety/reviewEnded');

const initialState: SafetyState = { results: null, followsIndex: false };

export function safetyReducer(state = initialState, action: UnknownAction): SafetyState {
  if (reviewEnded.match(action)) return { results: action.payload, followsIndex: true };
  const { results } = state;
  if (!results) return state;
  if (indexDropped.match(action)) return { ...state, results: null };
  if (!indexChanged.match(action) || !action.payload.change?.changed.length) return state;
  // A flagged file that has changed stays flagged until it has been read again.
  const changed = new Map(
    action.payload.change.changed.map(({ before, after }) => [before.id, after]),
  );
  const flagged = results.flagged.map(finding => {
    const file = changed.get(finding.file.id);
    return file ? { ...finding, file, fileHash: null } : finding;
  });
  return { ...state, results: { ...results, flagged } };
}

export function selectIsReviewBehind(state: RootState): boolean {
  const [index, { results, followsIndex }] = [selectIndex(state), state.safety];
  return followsIndex && index !== null && !isSameRevision(results?.index, index);
}
