import type { SettingsPage } from 'storage-module';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import { changeAccess, type PermissionsState } from './permissionsSlice';

interface Permissions extends PermissionsState {
  askForMedia(): void;
  openSettings(page: SettingsPage): void;
}

export function usePermissions(): Permissions {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector(({ permissions }) => permissions),
    askForMedia: () => dispatch(changeAccess('mediaDialog')),
    openSettings: page => dispatch(changeAccess(page)),
  };
}
