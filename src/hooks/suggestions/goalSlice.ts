import { createAction, type UnknownAction } from '@reduxjs/toolkit';

/** How much the owner needs to have free on internal storage. It lasts until the app is closed. */
export interface GoalState {
  bytes: number | null;
}

export const goalSet = createAction<number | null>('goal/set');

export const goalReducer = (
  state: GoalState = { bytes: null },
  action: UnknownAction,
): GoalState => (goalSet.match(action) ? { bytes: action.payload } : state);
