import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Access, SettingsPage } from 'storage-module';
import type { AppThunk } from '../app/RootState';
import { answerWithin, SYSTEM_PATIENCE_MS } from '../work/within';
import { hasAnyAccess } from './accessRules';

export interface PermissionsState {
  /** Null until the system has answered. */
  access: Access | null;
  /** Null until the system has answered, and when it fails to. */
  hasUsageAccess: boolean | null;
  /** The last reading of access failed, or is overdue. */
  hasReadingFailed: boolean;
  /** The last system page or dialog could not be opened. */
  hasOpeningFailed: boolean;
}

const initialState: PermissionsState = {
  access: null,
  hasUsageAccess: null,
  hasReadingFailed: false,
  hasOpeningFailed: false,
};

const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    accessRead(state, { payload }: PayloadAction<Access>) {
      state.access = payload;
      state.hasReadingFailed = false;
    },
    usageAccessRead(state, { payload }: PayloadAction<boolean | null>) {
      state.hasUsageAccess = payload;
    },
    readingFailed(state) {
      state.hasReadingFailed = true;
    },
    failureAcknowledged(state) {
      state.hasOpeningFailed = false;
    },
    systemPageTried(state, { payload: didOpen }: PayloadAction<boolean>) {
      state.hasOpeningFailed = !didOpen;
    },
  },
});

const { readingFailed } = permissionsSlice.actions;
export const { accessRead, usageAccessRead, systemPageTried, failureAcknowledged } =
  permissionsSlice.actions;
export const permissionsReducer = permissionsSlice.reducer;

/** Android can take access away at any time, so each scan and each deletion reads it anew. */
export function readAccess(): AppThunk<Promise<Access>> {
  return async (dispatch, _, { services }) =>
    dispatch(accessRead(await services.storage.getAccess())).payload;
}

/** Never rejects. */
export function readUsageAccess(): AppThunk<Promise<boolean | null>> {
  return async (dispatch, _, { services }) => {
    const answer = await answerWithin(SYSTEM_PATIENCE_MS, services.storage.hasUsageAccess());
    return dispatch(usageAccessRead(answer)).payload;
  };
}

/** For the screens. Never rejects. */
export function refreshAccess(): AppThunk<Promise<void>> {
  return async dispatch => {
    const [access] = await Promise.all([
      answerWithin(SYSTEM_PATIENCE_MS, dispatch(readAccess())),
      dispatch(readUsageAccess()),
    ]);
    if (!access) dispatch(readingFailed());
  };
}

/** Asks for media access if the app has none at all. Resolves to whether it has some now. */
export function obtainAnyAccess(): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { services }) => {
    if (hasAnyAccess(await dispatch(readAccess()))) return true;
    await services.storage.requestMediaAccess();
    return hasAnyAccess(await dispatch(readAccess()));
  };
}

/** Asks for the locations of photos and videos if the app lacks them. Resolves to whether it may read them now. */
export function obtainPhotoLocations(): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { services }) => {
    if ((await dispatch(readAccess())).photoLocations) return true;
    await services.storage.requestPhotoLocations();
    return (await dispatch(readAccess())).photoLocations;
  };
}

/** Lets the owner change access in the system's media dialog, or on one of its pages. */
export function changeAccess(where: SettingsPage | 'mediaDialog'): AppThunk<Promise<void>> {
  return async (dispatch, _, { services, savedData }) => {
    // Android kills the app when access is revoked.
    await savedData.flush();
    try {
      if (where === 'mediaDialog') await services.storage.requestMediaAccess();
      const didOpen = where === 'mediaDialog' || (await services.storage.openSettings(where));
      dispatch(systemPageTried(didOpen));
    } catch {
      dispatch(systemPageTried(false));
    }
    await dispatch(refreshAccess());
  };
}
