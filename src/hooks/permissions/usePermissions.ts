import type { SettingsPage } from 'storage-module';
import { useAppDispatch, useAppSelector } from '../store/useStore';
import {
  changeAccess,
  failureAcknowledged,
  refreshAccess,
  type PermissionsState,
} from './permissionsSlice';

interface Permissions extends PermissionsState {
  refresh(): void;
  dismissFailure(): void;
  askForMedia(): void;
  openSettings(page: SettingsPage): void;
}

export function usePermissions(): Permissions {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector(({ permissions }) => permissions),
    refresh: () => dispatch(refreshAccess()),
    dismissFailure: () => dispatch(failureAcknowledged()),
    askForMedia: () => dispatch(changeAccess('mediaDialog')),
    openSettings: page => dispatch(changeAccess(page)),
  };
}
