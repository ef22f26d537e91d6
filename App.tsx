import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Directed, DirectionContext } from './src/components/theme/Direction';
import { OpenSheets } from './src/components/sheets/OpenSheets';
import { Splash } from './src/components/screen/Splash';
import { DOUBLE_TAP_MS, TapGuard } from './src/components/controls/TapGuard';
import { ThemeProvider } from './src/components/theme/ThemeProvider';
import { useForegroundRefresh } from './src/hooks/app/useForegroundRefresh';
import { useLoadedStore } from './src/hooks/app/useLoadedStore';
import { FormatContext } from './src/hooks/language/useFormat';
import { TranslateContext } from './src/hooks/language/useTranslate';
import { useWording } from './src/hooks/language/useWording';
import { rowOf } from './src/hooks/settings/rules/languages';
import type { Services } from './src/hooks/store/Services';
import { RootStack } from './src/routes/RootStack';
import { Sheets } from './src/routes/Sheets';

function Running({ children }: { children: ReactNode }): ReactElement {
  useForegroundRefresh();
  const wording = useWording();
  if (!wording) return <Splash />;
  const { locale, t, format } = wording;
  return (
    <TranslateContext value={t}>
      <FormatContext value={format}>
        <DirectionContext value={rowOf(locale.language).isRightToLeft ? 'rtl' : 'ltr'}>
          <Directed language={locale.language}>{children}</Directed>
        </DirectionContext>
      </FormatContext>
    </TranslateContext>
  );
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
