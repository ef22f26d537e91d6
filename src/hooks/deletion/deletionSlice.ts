import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Outcome } from 'storage-module';
import type { CleanupRecord } from '../history/CleanupRecord';
import type { JunkItem } from '../junk/rules/JunkItem';
import type { DeletionPlan } from './DeletionPlan';

export interface DeletionProgress {
  checked: number;
  bytesFreed: number;
}

export interface Failure {
  item: JunkItem;
  outcome: Exclude<Outcome, 'ok'>;
}

export interface DeletionSummary {
  record: CleanupRecord;
  deleted: JunkItem[];
  failures: Failure[];
  /** Files that were not tried because the owner stopped the deletion, or declined the system's dialog. */
  untouchedCount: number;
  wasDeclined: boolean;
  /** Deleted copies whose kept copy vanished or changed while the system's dialog was open. */
  lostKeptCount: number;
}

export type DeletionState =
  | { phase: 'idle' }
  | { phase: 'confirming'; plan: DeletionPlan }
  | { phase: 'deleting'; plan: DeletionPlan; progress: DeletionProgress; isStopping: boolean }
  | { phase: 'done'; summary: DeletionSummary };

export const deletionProposed = createAction<DeletionPlan>('deletion/proposed');
export const deletionConfirmed = createAction('deletion/confirmed');
export const deletionAdvanced = createAction<DeletionProgress>('deletion/advanced');
export const stopRequested = createAction('deletion/stopRequested');
export const deletionEnded = createAction<DeletionSummary>('deletion/ended');
export const sheetClosed = createAction('deletion/sheetClosed');

/** A plain reducer, for the same reason as the junk reducer: a plan can hold a million rows. */
export function deletionReducer(
  state: DeletionState = { phase: 'idle' },
  action: UnknownAction,
): DeletionState {
  if (state.phase === 'deleting') {
    if (deletionAdvanced.match(action)) return { ...state, progress: action.payload };
    if (stopRequested.match(action)) return { ...state, isStopping: true };
    return deletionEnded.match(action) ? { phase: 'done', summary: action.payload } : state;
  }
  if (state.phase === 'idle' && deletionProposed.match(action)) {
    return { phase: 'confirming', plan: action.payload };
  }
  if (state.phase === 'confirming' && deletionConfirmed.match(action)) {
    const progress = { checked: 0, bytesFreed: 0 };
    return { phase: 'deleting', plan: state.plan, progress, isStopping: false };
  }
  return sheetClosed.match(action) ? { phase: 'idle' } : state;
}
