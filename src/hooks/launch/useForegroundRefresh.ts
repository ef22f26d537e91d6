import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshDevice } from '../device/deviceSlice';
import { refreshAccess } from '../permissions/permissionsSlice';
import { retrySaving } from '../store/retrySaving';
import { useAppDispatch } from '../store/useStore';

/** Reads again, on each return to the foreground, all that can change behind the app's back. */
export function useForegroundRefresh(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    // At the start, the Dashboard reads the device itself.
    dispatch(refreshAccess());
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      dispatch(refreshAccess());
      dispatch(refreshDevice());
      dispatch(retrySaving());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
