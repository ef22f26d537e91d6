import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshApps } from '../apps/refreshApps';
import { refreshDevice } from '../device/deviceSlice';
import { lookForChanges } from '../fileIndex/refreshIndex';
import { followAndroidLanguage } from '../language/languageActions';
import { readNotesOfEarlierRuns } from '../operations/notes/noteActions';
import { refreshAccess } from '../permissions/permissionsSlice';
import { retrySaving } from '../saving/retrySaving';
import { useAppDispatch } from '../store/useStore';

/** Reads again, on each return to the foreground, all that can change behind the app's back. */
export function useForegroundRefresh(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    // At the start, the Dashboard reads the device itself.
    dispatch(refreshAccess());
    dispatch(followAndroidLanguage());
    dispatch(readNotesOfEarlierRuns());
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      dispatch(refreshAccess()).then(() => dispatch(lookForChanges()));
      dispatch(refreshDevice());
      dispatch(followAndroidLanguage());
      dispatch(retrySaving());
      dispatch((_, getState) => getState().apps.reading > 0 && dispatch(refreshApps(true)));
    });
    return () => subscription.remove();
  }, [dispatch]);
}
