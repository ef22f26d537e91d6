import type { AppThunk } from '../app/RootState';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { selectSettings, settingsChanged, type Settings } from './settingsSlice';

export function saveSettings(change: Partial<Settings>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { savedData }) => {
    dispatch(settingsChanged(change));
    await savedData.flush();
    const { isUnread, isUnsaved } = getState().saving.settings;
    return !isUnread && !isUnsaved;
  };
}

interface SettingsAccess {
  settings: Settings;
  /** The change applies at once. Resolves to whether it also reached the disk. */
  save(change: Partial<Settings>): Promise<boolean>;
}

export function useSettings(): SettingsAccess {
  const dispatch = useAppDispatch();
  return {
    settings: useAppSelector(selectSettings),
    save: change => dispatch(saveSettings(change)),
  };
}
