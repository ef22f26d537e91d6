import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Fact } from '../device/rules/Fact';
import { usageAccessRead } from '../permissions/permissionsSlice';
import type { AppInsight } from './rules/AppInsight';
import type { AppOrder, AppSizes } from './rules/appOrder';

/** None of it is ever saved. */
export interface AppsState {
  /** Undefined until it first comes, and null where the system has no list to give. */
  apps: Fact<readonly AppInsight[]>;
  failureCause: string | null;
  sizes: AppSizes;
  /** The app whose page in the system was opened last. Its size is the first to be read again. */
  visited: string | null;
  /** That app, and internal storage's free space, as they were then. Null once it has gone. */
  visit: { label: string; freeBytes: number } | null;
  /** The apps that went on the system's page, each with the room that was measured as gained. */
  uninstalled: readonly { label: string; gainedBytes: number }[];
  order: AppOrder;
  /** Names the reading under way. What an older one still brings is dropped. */
  reading: number;
}

export const readingBegan = createAction('apps/readingBegan');
export const appVisited = createAction<Pick<AppsState, 'visited' | 'visit'>>('apps/visited');
export const appUninstalled = createAction<AppsState['uninstalled'][number]>('apps/uninstalled');
export const orderChosen = createAction<AppOrder>('apps/orderChosen');
export const appsListed = createAction<readonly AppInsight[] | null>('apps/listed');
export const listingFailed = createAction<string>('apps/listingFailed');
export const sizesMeasured = createAction<AppSizes>('apps/sizesMeasured');

const initialState: AppsState = {
  apps: undefined,
  failureCause: null,
  sizes: new Map(),
  visited: null,
  visit: null,
  uninstalled: [],
  order: 'lastUse',
  reading: 0,
};

export function appsReducer(state = initialState, action: UnknownAction): AppsState {
  if (readingBegan.match(action))
    return { ...state, reading: state.reading + 1, failureCause: null };
  if (appVisited.match(action)) return { ...state, ...action.payload };
  if (appUninstalled.match(action))
    return { ...state, visit: null, uninstalled: [...state.uninstalled, action.payload] };
  if (orderChosen.match(action)) return { ...state, order: action.payload };
  if (appsListed.match(action)) return { ...state, apps: action.payload };
  if (listingFailed.match(action))
    return { ...state, apps: undefined, failureCause: action.payload };
  if (sizesMeasured.match(action))
    return { ...state, sizes: new Map([...state.sizes, ...action.payload]) };
  if (usageAccessRead.match(action) && !action.payload) {
    return {
      ...state,
      apps: state.apps && state.apps.map(app => ({ ...app, use: null })),
      sizes: initialState.sizes,
    };
  }
  return state;
}
