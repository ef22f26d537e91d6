import { useCallback, type ReactElement } from 'react';
import type { Tab } from '../hooks/selection/selectionReducer';
import { BinPage } from '../pages/bin/BinPage';
import { FileListPage } from '../pages/files/FileListPage';
import { FolderPage } from '../pages/files/FolderPage';
import { KeepListPage } from '../pages/keepList/KeepListPage';
import { ViewerPage } from '../pages/viewer/ViewerPage';
import type { RouteProps } from './params';

/** It stays the same, as every row of a list depends on it. */
export function useShowViewer(
  navigation: Pick<RouteProps<'Tabs'>['navigation'], 'navigate'>,
  tab: Tab | null,
): () => void {
  return useCallback(() => navigation.navigate('Viewer', { tab }), [navigation, tab]);
}

export function FileListRoute({ navigation, route }: RouteProps<'FileList'>): ReactElement {
  return (
    <FileListPage
      scope={route.params.scope}
      onBack={navigation.goBack}
      onShowViewer={useShowViewer(navigation, 'files')}
    />
  );
}

export function FolderRoute({ navigation, route }: RouteProps<'Folder'>): ReactElement {
  return (
    <FolderPage
      folderId={route.params.folderId}
      onBack={navigation.goBack}
      onOpenFolder={folderId => navigation.push('Folder', { folderId })}
      onShowViewer={useShowViewer(navigation, 'files')}
    />
  );
}

export function ViewerRoute({ navigation, route }: RouteProps<'Viewer'>): ReactElement {
  return (
    <ViewerPage
      tab={route.params.tab}
      onBack={navigation.goBack}
      onOpenKeepList={() => navigation.replace('KeepList')}
    />
  );
}

export function BinRoute({ navigation }: RouteProps<'Bin'>): ReactElement {
  return <BinPage onBack={navigation.goBack} onShowViewer={useShowViewer(navigation, 'bin')} />;
}

export function KeepListRoute({ navigation }: RouteProps<'KeepList'>): ReactElement {
  return <KeepListPage onBack={navigation.goBack} onShowViewer={useShowViewer(navigation, null)} />;
}
