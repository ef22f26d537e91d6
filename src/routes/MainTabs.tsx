import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabScreenProps,
} from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { CleanPage } from '../pages/clean/CleanPage';
import { DashboardPage } from '../pages/dashboard/DashboardPage';
import { FilesPage } from '../pages/files/FilesPage';
import { InsightsPage } from '../pages/insights/InsightsPage';
import { SafetyPage } from '../pages/safety/SafetyPage';
import { openLargestVideos, useOpenSuggestion } from './cleanRoutes';
import type { RouteProps, TabParams } from './params';
import { TabBar } from './TabBar';

type TabProps<Name extends keyof TabParams = keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  RouteProps<'Tabs'>
>;

const Tabs = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

function DashboardTab({ navigation }: TabProps): ReactElement {
  return (
    <DashboardPage
      onOpenBin={() => navigation.navigate('Bin')}
      onOpenPlan={() => navigation.navigate('Plan')}
      onOpenDevice={() => navigation.navigate('Insights', { part: 'device' })}
      onOpenFiles={() => navigation.navigate('Files')}
      onOpenHistory={() => navigation.navigate('History')}
      onOpenList={scope => navigation.navigate('FileList', { scope })}
      onOpenPermissions={() => navigation.navigate('Permissions')}
      onOpenSettings={() => navigation.navigate('Settings')}
    />
  );
}

function CleanTab({ navigation }: TabProps): ReactElement {
  return (
    <CleanPage
      onOpenBin={() => navigation.navigate('Bin')}
      onOpenEmptyFolders={() => navigation.navigate('EmptyFolders')}
      onOpenGroup={useCallback(
        category => navigation.navigate('CleanGroup', { category }),
        [navigation],
      )}
      onOpenLargestVideos={() => openLargestVideos(navigation)}
      onOpenPlan={() => navigation.navigate('Plan')}
      onOpenSuggestion={useOpenSuggestion(navigation, false)}
    />
  );
}

function FilesTab({ navigation }: TabProps): ReactElement {
  return (
    <FilesPage
      onOpenBin={() => navigation.navigate('Bin')}
      onOpenList={scope => navigation.navigate('FileList', { scope })}
      onOpenFolder={folderId => navigation.navigate('Folder', { folderId })}
    />
  );
}

function InsightsTab({ navigation, route }: TabProps<'Insights'>): ReactElement {
  return (
    <InsightsPage
      part={route.params.part}
      onChangePart={part => navigation.setParams({ part })}
      onOpenFiles={useCallback(scope => navigation.navigate('FileList', { scope }), [navigation])}
    />
  );
}

function SafetyTab({ navigation }: TabProps): ReactElement {
  return (
    <SafetyPage
      onOpenFinding={fileId => navigation.navigate('Finding', { fileId })}
      onOpenList={scope => navigation.navigate('FileList', { scope })}
    />
  );
}

/** Each tab is a component of its own, which navigation does not draw again when another screen comes or goes. */
export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Dashboard" component={DashboardTab} />
      <Tabs.Screen name="Clean" component={CleanTab} />
      <Tabs.Screen name="Files" component={FilesTab} />
      <Tabs.Screen name="Insights" component={InsightsTab} initialParams={{ part: 'apps' }} />
      <Tabs.Screen name="Safety" component={SafetyTab} />
    </Tabs.Navigator>
  );
}
