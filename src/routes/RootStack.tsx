import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useEffect, type ReactElement } from 'react';
import { DirectionContext } from '../components/theme/Direction';
import { useHoldTaps, useHoldTapsOn } from '../components/controls/TapGuard';
import { useAppTheme } from '../components/theme/theme';
import { useLaunch } from '../hooks/launch/useLaunch';
import { useIsPicking } from '../hooks/operations/filing/useFiling';
import { EmptyFoldersPage } from '../pages/clean/suggestions/EmptyFoldersPage';
import { PickerPage } from '../pages/filing/PickerPage';
import { FindingPage } from '../pages/finding/FindingPage';
import { HistoryPage } from '../pages/history/HistoryPage';
import { OnboardingPage } from '../pages/onboarding/OnboardingPage';
import { PermissionsPage } from '../pages/permissions/PermissionsPage';
import { ReportPage } from '../pages/report/ReportPage';
import { SettingsPage } from '../pages/settings/SettingsPage';
import { CleanGroupRoute, CompareRoute, PlanRoute, SuggestionRoute } from './cleanRoutes';
import {
  BinFilesRoute,
  BinRoute,
  FileListRoute,
  FolderRoute,
  KeepListRoute,
  SortThroughRoute,
  ViewerRoute,
} from './fileRoutes';
import { MainTabs } from './MainTabs';
import type { StackParams } from './params';

const Stack = createNativeStackNavigator<StackParams>();

const AT_PERMISSIONS: InitialState = { routes: [{ name: 'Tabs' }, { name: 'Permissions' }] };

export function RootStack(): ReactElement {
  const { dark, colors } = useAppTheme();
  const { needsOnboarding, returnTo, setReturnTo } = useLaunch();
  const holdTaps = useHoldTaps();
  useHoldTapsOn(needsOnboarding);
  const container = useNavigationContainerRef<StackParams>();
  // A sheet asks for the picker, and sheets lie outside navigation.
  const isPicking = useIsPicking();
  useEffect(() => {
    if (isPicking && container.isReady()) container.navigate('Picker');
  }, [isPicking, container]);
  return (
    <NavigationContainer
      ref={container}
      direction={useContext(DirectionContext)}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      documentTitle={{ enabled: false }}
      initialState={returnTo ? AT_PERMISSIONS : undefined}
      onStateChange={state =>
        setReturnTo(state?.routes.at(-1)?.name === 'Permissions' ? 'permissions' : null)
      }
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ blur: holdTaps, beforeRemove: holdTaps }}
      >
        {needsOnboarding ? (
          <Stack.Screen name="Onboarding" component={OnboardingPage} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="CleanGroup" component={CleanGroupRoute} />
            <Stack.Screen name="Suggestion" component={SuggestionRoute} />
            <Stack.Screen name="EmptyFolders">
              {({ navigation }) => <EmptyFoldersPage onBack={navigation.goBack} />}
            </Stack.Screen>
            <Stack.Screen name="Plan" component={PlanRoute} />
            <Stack.Screen name="Compare" component={CompareRoute} />
            <Stack.Screen name="FileList" component={FileListRoute} />
            <Stack.Screen name="Folder" component={FolderRoute} />
            <Stack.Screen name="Picker">
              {({ navigation }) => <PickerPage onClose={navigation.goBack} />}
            </Stack.Screen>
            <Stack.Screen name="Viewer" component={ViewerRoute} />
            <Stack.Screen name="SortThrough" component={SortThroughRoute} />
            <Stack.Screen name="Bin" component={BinRoute} />
            <Stack.Screen name="BinFiles" component={BinFilesRoute} />
            <Stack.Screen name="KeepList" component={KeepListRoute} />
            <Stack.Screen name="Finding">
              {({ navigation, route }) => (
                <FindingPage fileId={route.params.fileId} onBack={navigation.goBack} />
              )}
            </Stack.Screen>
            <Stack.Screen name="Permissions">
              {({ navigation }) => <PermissionsPage onBack={navigation.goBack} />}
            </Stack.Screen>
            <Stack.Screen name="Settings">
              {({ navigation }) => (
                <SettingsPage
                  onBack={navigation.goBack}
                  onOpenKeepList={() => navigation.navigate('KeepList')}
                />
              )}
            </Stack.Screen>
            <Stack.Screen name="History">
              {({ navigation }) => (
                <HistoryPage
                  onBack={navigation.goBack}
                  onOpenRecord={recordId => navigation.navigate('Report', { recordId })}
                />
              )}
            </Stack.Screen>
            <Stack.Screen name="Report">
              {({ navigation, route }) => (
                <ReportPage
                  recordId={route.params.recordId}
                  onBack={navigation.goBack}
                  onOpenBinned={binnedMs => navigation.navigate('BinFiles', { binnedMs })}
                />
              )}
            </Stack.Screen>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
