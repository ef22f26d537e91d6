import { useCallback, useMemo, type ReactElement } from 'react';
import type { Tab } from '../hooks/selection/selectionReducer';
import type { ViewerLinks } from '../hooks/viewer/useViewer';
import { BinFilesPage } from '../pages/bin/BinFilesPage';
import { BinPage } from '../pages/bin/BinPage';
import { FileListPage } from '../pages/files/FileListPage';
import { FolderPage } from '../pages/files/FolderPage';
import { KeepListPage } from '../pages/keepList/KeepListPage';
import { SortThroughPage } from '../pages/viewer/sortThrough/SortThroughPage';
import { ViewerPage } from '../pages/viewer/ViewerPage';
import type { RouteProps } from './params';

export function useViewerLinks(
  navigation: Pick<RouteProps<'Tabs'>['navigation'], 'navigate'>,
  tab: Tab,
): ViewerLinks {
  return useMemo(
    () => ({
      showViewer: () => navigation.navigate('Viewer', { tab }),
      showSortThrough: onlyIds => navigation.navigate('SortThrough', { tab, onlyIds }),
    }),
    [navigation, tab],
  );
}

export function FileListRoute({ navigation, route }: RouteProps<'FileList'>): ReactElement {
  return (
    <FileListPage
      scope={route.params.scope}
      onBack={navigation.goBack}
      links={useViewerLinks(navigation, 'files')}
    />
  );
}

export function FolderRoute({ navigation, route }: RouteProps<'Folder'>): ReactElement {
  return (
    <FolderPage
      folderId={route.params.folderId}
      onBack={navigation.goBack}
      onOpenFolder={folderId => navigation.push('Folder', { folderId })}
      links={useViewerLinks(navigation, 'files')}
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

export function SortThroughRoute({ navigation, route }: RouteProps<'SortThrough'>): ReactElement {
  return <SortThroughPage {...route.params} onBack={navigation.goBack} />;
}

export function BinRoute({ navigation }: RouteProps<'Bin'>): ReactElement {
  return (
    <BinPage
      onBack={navigation.goBack}
      onOpenFiles={binnedMs => navigation.navigate('BinFiles', { binnedMs })}
    />
  );
}

export function BinFilesRoute({ navigation, route }: RouteProps<'BinFiles'>): ReactElement {
  return (
    <BinFilesPage
      {...route.params}
      onBack={navigation.goBack}
      links={useViewerLinks(navigation, 'bin')}
    />
  );
}

export function KeepListRoute({ navigation }: RouteProps<'KeepList'>): ReactElement {
  const showViewer = useCallback(() => navigation.navigate('Viewer', { tab: null }), [navigation]);
  return <KeepListPage onBack={navigation.goBack} onShowViewer={showViewer} />;
}
