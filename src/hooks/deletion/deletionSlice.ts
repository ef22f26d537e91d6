import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { DeletionAction, Volume } from 'storage-module';
import type { DeletionRun } from './DeletionRun';
import type { DeletionPlan } from './rules/DeletionPlan';

export interface DeletionProgress {
  checked: number;
  bytes: number;
}

/** As the system measured it. */
export interface FreeSpace {
  volume: Volume;
  beforeBytes: number;
  afterBytes: number;
}

export interface DeletionSummary extends Pick<
  DeletionRun,
  | 'action'
  | 'record'
  | 'handled'
  | 'arrivedIds'
  | 'bytes'
  | 'renamedCount'
  | 'hasEnded'
  | 'failures'
  | 'untouchedCount'
  | 'wasDeclined'
  | 'lostKeptCount'
> {
  freeSpace: FreeSpace[];
}

export type DeletionState =
  | { phase: 'idle' }
  | { phase: 'confirming'; plan: DeletionPlan }
  | {
      phase: 'deleting';
      action: DeletionAction;
      plan: DeletionPlan;
      progress: DeletionProgress;
      isStopping: boolean;
    }
  | { phase: 'done'; summary: DeletionSummary };

export const deletionProposed = createAction<DeletionPlan>('deletion/proposed');
export const deletionConfirmed = createAction<DeletionAction>('deletion/confirmed');
export const deletionAdvanced = createAction<DeletionProgress>('deletion/advanced');
export const stopRequested = createAction('deletion/stopRequested');
export const deletionEnded = createAction<DeletionSummary>('deletion/ended');
export const sheetClosed = createAction('deletion/sheetClosed');

/** A plain reducer, for the same reason as the index's: a plan can hold a million rows. */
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
    const progress = { checked: 0, bytes: 0 };
    return {
      phase: 'deleting',
      action: action.payload,
      plan: state.plan,
      progress,
      isStopping: false,
    };
  }
  return sheetClosed.match(action) ? { phase: 'idle' } : state;
}
