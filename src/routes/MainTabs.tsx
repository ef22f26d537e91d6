import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CleanPage } from '../pages/clean/CleanPage';
import { DashboardPage } from '../pages/dashboard/DashboardPage';
import { FilesPage } from '../pages/files/FilesPage';
import type { StackParams, TabParams } from './params';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export function MainTabs({
  navigation: stack,
}: NativeStackScreenProps<StackParams, 'Tabs'>): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Dashboard">
        {({ navigation }) => (
          <DashboardPage
            onOpenClean={() => navigation.navigate('Clean')}
            onOpenFiles={() => navigation.navigate('Files')}
            onOpenHistory={() => stack.navigate('History')}
            onOpenPermissions={() => stack.navigate('Permissions')}
            onOpenSettings={() => stack.navigate('Settings')}
          />
        )}
      </Tabs.Screen>
      <Tabs.Screen name="Clean">
        {() => <CleanPage onShowViewer={() => stack.navigate('Viewer', { tab: 'clean' })} />}
      </Tabs.Screen>
      <Tabs.Screen name="Files">
        {() => (
          <FilesPage
            onOpenList={scope => stack.navigate('FileList', { scope })}
            onOpenFolder={folderId => stack.navigate('Folder', { folderId })}
          />
        )}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
