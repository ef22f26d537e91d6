import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Volume } from 'storage-module';
import type { RootState } from '../app/RootState';
import type { EndedRun } from './OperationRun';
import type { OperationWithSheet } from './rules/operationTable';
import type { Plan } from './rules/Plan';

export interface OperationProgress {
  checked: number;
  bytes: number;
}

/** As the system measured it. */
export interface FreeSpace {
  volume: Volume;
  beforeBytes: number;
  afterBytes: number;
}

export interface RunningOperation {
  phase: 'running';
  name: OperationWithSheet;
  fileCount: number;
  progress: OperationProgress;
  isStopping: boolean;
}

export interface OperationSummary {
  run: EndedRun;
  freeSpace: FreeSpace[];
}

export type OperationState =
  | { phase: 'idle' }
  // The plan can still lose files while the favourites are being read.
  | { phase: 'confirming'; plan: Plan; isReadingFavourites: boolean }
  | RunningOperation
  | ({ phase: 'done' } & OperationSummary);

export const planProposed = createAction<{ plan: Plan; isReadingFavourites: boolean }>(
  'operation/proposed',
);
export const operationStarted =
  createAction<Pick<RunningOperation, 'name' | 'fileCount'>>('operation/started');
export const operationAdvanced = createAction<OperationProgress>('operation/advanced');
export const stopRequested = createAction('operation/stopRequested');
export const operationEnded = createAction<OperationSummary>('operation/ended');
export const sheetClosed = createAction('operation/sheetClosed');

/** A plain reducer, for the same reason as the index's: a plan can hold a million rows. */
export function operationReducer(
  state: OperationState = { phase: 'idle' },
  action: UnknownAction,
): OperationState {
  if (state.phase === 'running') {
    if (operationAdvanced.match(action)) return { ...state, progress: action.payload };
    if (stopRequested.match(action)) return { ...state, isStopping: true };
    // One without a sheet can end while this one waits for the lock.
    const hasEnded = operationEnded.match(action) && action.payload.run.name === state.name;
    return hasEnded ? { phase: 'done', ...action.payload } : state;
  }
  if (planProposed.match(action)) return { phase: 'confirming', ...action.payload };
  if (operationStarted.match(action)) {
    const progress = { checked: 0, bytes: 0 };
    return { phase: 'running', ...action.payload, progress, isStopping: false };
  }
  return sheetClosed.match(action) ? { phase: 'idle' } : state;
}

export const selectIsStopping = ({ operation }: RootState): boolean =>
  operation.phase === 'running' && operation.isStopping;
