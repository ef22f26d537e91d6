import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { filesGone, filesRestored, indexDropped } from '../fileIndex/indexSlice';
import type { ReviewProgress, ReviewResults } from './runReview';

export type ReviewState =
  | { phase: 'idle' }
  /** `progress` is null while the files are being listed. */
  | { phase: 'reviewing'; progress: ReviewProgress | null; isCancelling: boolean }
  | { phase: 'failed'; cause: string };

export interface SafetyState {
  review: ReviewState;
  /** Of the last review. They stay through the next, so that no flagged file loses its mark meanwhile. */
  results: ReviewResults | null;
  /** Files were restored after the review. */
  isBehind: boolean;
}

export const reviewStarted = createAction('safety/reviewStarted');
export const reviewAdvanced = createAction<ReviewProgress>('safety/reviewAdvanced');
export const reviewCancelled = createAction('safety/reviewCancelled');
/** Null when it never got to run. */
export const reviewEnded = createAction<ReviewResults | null>('safety/reviewEnded');
export const reviewFailed = createAction<string>('safety/reviewFailed');

const initialState: SafetyState = { review: { phase: 'idle' }, results: null, isBehind: false };

export function safetyReducer(state = initialState, action: UnknownAction): SafetyState {
  const { review, results } = state;
  if (reviewStarted.match(action))
    return { ...state, review: { phase: 'reviewing', progress: null, isCancelling: false } };
  if (review.phase === 'reviewing') {
    if (reviewAdvanced.match(action))
      return { ...state, review: { ...review, progress: action.payload } };
    if (reviewCancelled.match(action))
      return { ...state, review: { ...review, isCancelling: true } };
    if (reviewEnded.match(action))
      return action.payload
        ? { ...initialState, results: action.payload }
        : { ...state, review: { phase: 'idle' } };
    if ((reviewFailed.match(action) || indexDropped.match(action)) && action.payload !== null) {
      return { ...initialState, review: { phase: 'failed', cause: action.payload } };
    }
  }
  if (!results) return state;
  if (indexDropped.match(action)) return { ...initialState, review };
  if (filesRestored.match(action)) return { ...state, isBehind: true };
  if (!filesGone.match(action)) return state;
  const findings = results.findings.filter(({ file }) => !action.payload.ids.has(file.id));
  return findings.length === results.findings.length
    ? state
    : { ...state, results: { ...results, findings } };
}
