import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { OpenSheets } from './src/components/OpenSheets';
import { Splash } from './src/components/Splash';
import { DOUBLE_TAP_MS, TapGuard } from './src/components/TapGuard';
import { ThemeProvider } from './src/components/ThemeProvider';
import { useForegroundRefresh } from './src/hooks/app/useForegroundRefresh';
import { useLoadedStore } from './src/hooks/app/useLoadedStore';
import { useI18n } from './src/hooks/language/useI18n';
import type { Services } from './src/hooks/store/Services';
import { RootStack } from './src/routes/RootStack';
import { Sheets } from './src/routes/Sheets';

function Running({ children }: { children: ReactNode }): ReactElement {
  useForegroundRefresh();
  return <I18nextProvider i18n={useI18n()}>{children}</I18nextProvider>;
}

export function App({ services }: { services: Services }): ReactElement {
  const store = useLoadedStore(services);
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        {store ? (
          <Provider store={store}>
            <Running>
              <TapGuard holdMs={DOUBLE_TAP_MS}>
                <OpenSheets>
                  <RootStack />
                  <Sheets />
                </OpenSheets>
              </TapGuard>
            </Running>
          </Provider>
        ) : (
          <Splash />
        )}
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
